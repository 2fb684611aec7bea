import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Gives Android's back button to a screen, for as long as it passes a function. */
export function useSystemBack(onBack: (() => void) | undefined) {
  const wanted = onBack !== undefined;
  const goBack = useLatestCallback(() => onBack?.());
  useEffect(() => {
    if (!wanted) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listening.remove();
  }, [wanted, goBack]);
}

/** On a phone, a `Modal` hears the back button itself. */
export const useBackCloses: (onClose: () => void) => void = () => undefined;
