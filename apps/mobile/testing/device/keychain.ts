// The native halves of expo-local-authentication and expo-secure-store.

const entries = new Map();

export const biometrics = {
  hasHardware: true,
  enrolled: true,
  /** What the person does at a prompt: true to pass, false to cancel, or a promise to keep it open. */
  answer: true as boolean | Promise<boolean>,
  /** The text of each prompt shown so far. */
  prompts: [] as string[],
  /** Both systems then discard every key that biometrics guard. */
  addFingerprint() {
    for (const [name, entry] of entries) if (entry.guarded) entries.delete(name);
  },
};

export const keychain = {
  names: () => [...entries.keys()],
  values: () => [...entries.values()].map(({ value }) => value),
};

export function resetKeychain() {
  entries.clear();
  Object.assign(biometrics, { hasHardware: true, enrolled: true, answer: true, prompts: [] });
}

const usable = () => biometrics.hasHardware && biometrics.enrolled;

function prompt(text) {
  biometrics.prompts.push(text);
  return biometrics.answer;
}

async function demandBiometrics({ authenticationPrompt }) {
  if (!usable()) throw new Error('Could not Authenticate the user: No biometrics are currently enrolled');
  if (!(await prompt(authenticationPrompt))) throw new Error('User canceled the operation.');
}

export const ExpoLocalAuthentication = {
  hasHardwareAsync: async () => biometrics.hasHardware,
  isEnrolledAsync: async () => usable(),
  getEnrolledLevelAsync: async () => (usable() ? 3 : 1),
  supportedAuthenticationTypesAsync: async () => (biometrics.hasHardware ? [1] : []),
  async authenticateAsync({ promptMessage }) {
    if (!usable()) return { success: false, error: 'not_enrolled' };
    return (await prompt(promptMessage)) ? { success: true } : { success: false, error: 'user_cancel' };
  },
};

const nameOf = (key, { keychainService = 'app' }) => `${keychainService}/${key}`;

export const ExpoSecureStore = {
  canUseBiometricAuthentication: usable,
  async getValueWithKeyAsync(key, options) {
    const entry = entries.get(nameOf(key, options));
    if (entry?.guarded) await demandBiometrics(options);
    return entry?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, options) {
    const name = nameOf(key, options);
    const guarded = Boolean(options.requireAuthentication);
    // Android asks at every write; iOS only when it replaces a value.
    const asks = process.env.EXPO_OS === 'android' || entries.has(name) || !usable();
    if (guarded && asks) await demandBiometrics(options);
    entries.set(name, { value, guarded });
  },
  async deleteValueWithKeyAsync(key, options) {
    entries.delete(nameOf(key, options));
  },
};
