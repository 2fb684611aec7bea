import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { maxFontScale, size } from '@/constants/theme';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isCrowded() {
  const { width, fontScale } = Dimensions.get('window');
  return width / Math.min(maxFontScale, fontScale) < size.crowdedWindow;
}

/** The text is so large for the window that decoration beside it would break words in two. */
export const useCrowded = () => useSyncExternalStore(subscribe, isCrowded);
