import type { biometrics as onPhone } from './biometrics';

/** A browser unlocks by passphrase only. */
export const biometrics: typeof onPhone = {
  available: async () => false,
  keep: async () => false,
  recall: async () => 'declined',
  forget: async () => {},
};
