import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Blanks the app in the app switcher, and so also in screenshots and recordings. */
export async function hideFromAppSwitcher() {
  await preventScreenCaptureAsync();
  if (process.env.EXPO_OS === 'ios') await enableAppSwitcherProtectionAsync(1);
}
