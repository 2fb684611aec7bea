// The native half of expo-screen-capture.

const atStart = () => ({ window: { secure: false } as { secure: boolean } | null, blurred: false });

export const screenCapture = atStart();

export const resetScreenCapture = () => Object.assign(screenCapture, atStart());

export const ExpoScreenCapture = {
  async preventScreenCapture() {
    if (!screenCapture.window) throw new Error('The app has no key window yet.');
    screenCapture.window.secure = true;
  },
  async enableAppSwitcherProtection() {
    screenCapture.blurred = true;
  },
};
