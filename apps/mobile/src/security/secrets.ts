import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Small values in the keychain or keystore, left out of backups. */
export const secrets = {
  read: (name: string) => SecureStore.getItemAsync(name, options),
  write: (name: string, value: string) => SecureStore.setItemAsync(name, value, options),
  remove: (name: string) => SecureStore.deleteItemAsync(name, options),
};
