import { newId } from '@sealpost/sealing';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Blanks the app's window in the app switcher, and so also in screenshots and recordings. */
export async function hideFromAppSwitcher() {
  if (process.env.EXPO_OS === 'ios') await enableAppSwitcherProtectionAsync(1);
  // The library skips a key that it has seen, and Android can open a new window for an app that is still in memory.
  await preventScreenCaptureAsync(newId());
}
