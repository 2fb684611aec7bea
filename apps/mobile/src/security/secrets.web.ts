import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain, so no key that opens the vault is ever put here. */
export const secrets = {
  read: (name: string) => AsyncStorage.getItem(name),
  write: (name: string, value: string) => AsyncStorage.setItem(name, value),
  remove: (name: string) => AsyncStorage.removeItem(name),
};
