import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const ENTRY = 'sealpost.biometric-key';

/** The system itself shows the prompt and withholds the entry until it passes, so there is no yes or no to forge. */
const guarded: SecureStore.SecureStoreOptions = {
  keychainService: 'sealpost.biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock your vault',
};

export const biometrics = {
  /** Whether a fingerprint or face strong enough to guard a key is enrolled. */
  async available(): Promise<boolean> {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
  },

  /** False if the owner backed out of the prompt. */
  async keep(key: string): Promise<boolean> {
    // Android prompts for the write itself; iOS would store it without ever seeing the owner's face or finger.
    if (process.env.EXPO_OS === 'ios') {
      const { success } = await LocalAuthentication.authenticateAsync({
        promptMessage: 'Turn on biometric unlock',
        disableDeviceFallback: true,
      });
      if (!success) return false;
    }
    await SecureStore.deleteItemAsync(ENTRY, guarded);
    try {
      await SecureStore.setItemAsync(ENTRY, key, guarded);
      return true;
    } catch (cause) {
      if (cause instanceof Error && /cancel/i.test(cause.message)) return false;
      throw new Error('This device could not set up biometric unlock. Your passphrase still works.', {
        cause,
      });
    }
  },

  /** `changed` when the system has destroyed the entry because a fingerprint or face was added. */
  async recall(): Promise<{ deviceKey: string } | 'changed' | 'declined'> {
    try {
      const deviceKey = await SecureStore.getItemAsync(ENTRY, guarded);
      return deviceKey === null ? 'changed' : { deviceKey };
    } catch {
      return 'declined';
    }
  },

  forget: () => SecureStore.deleteItemAsync(ENTRY, guarded),
};
