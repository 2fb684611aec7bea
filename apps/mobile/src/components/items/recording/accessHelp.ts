import { Linking } from 'react-native';
import type { Action } from '@/components/kit/SectionHeading';

/** How to take back a refusal. */
export const accessHelp: { text: string; action?: Action } = {
  text: 'It is used only while you record or take a photo. Allow it in Settings, or add a file that you made in another app.',
  action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
};
