import { disk, writeFile } from './disk';

// The native half of expo-contacts' picker.

export const addressBook = {
  permissionRequests: 0,
  allowed: true,
  /** Whom the person chooses next, as the library serialises them. */
  choice: undefined as object | undefined,
};

export const ExpoContacts = {
  async requestPermissionsAsync() {
    addressBook.permissionRequests++;
    return { granted: addressBook.allowed };
  },
  async presentContactPickerAsync() {
    if (!addressBook.choice) return undefined;
    if (process.env.EXPO_OS === 'ios') writeFile(`${disk.cacheDirectory}Contacts/photo.png`, 'a face');
    else if (!addressBook.allowed || addressBook.permissionRequests === 0)
      throw new Error('Permission Denial: reading ContactsProvider2 requires READ_CONTACTS');
    return addressBook.choice;
  },
};
