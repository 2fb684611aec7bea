import { birthDateOf, type Contact } from '@sealpost/client';
// The newer API gives only an id, and reading that needs the whole address book on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const CONTACT_SOURCE = { label: 'Choose from contacts', icon: 'person-circle-outline' } as const;

/** iOS writes the chosen contact's photo there. */
function wipePhotos() {
  const photos = new Directory(Paths.cache, 'Contacts');
  if (photos.exists) photos.delete();
}

/** Empty if the owner chose nobody. iOS hands over the one contact with no permission; Android needs one to read it. */
export async function pickContacts(): Promise<Contact[] | 'refused'> {
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'refused';
  const chosen = await presentContactPickerAsync().finally(wipePhotos);
  if (!chosen) return [];
  const { name, firstName, middleName, lastName, company, emails = [], birthday } = chosen;
  const primaryFirst = [...emails].sort(
    (a, b) => Number(Boolean(b.isPrimary)) - Number(Boolean(a.isPrimary)),
  );
  return [
    {
      name: name || [firstName, middleName, lastName].filter(Boolean).join(' ') || company || '',
      emails: [...new Set(primaryFirst.flatMap(({ email }) => email || []))],
      // The library counts months from 0.
      birthDate: birthday && birthDateOf({ ...birthday, month: birthday.month + 1 }),
    },
  ];
}
