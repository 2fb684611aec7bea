import { formatSize } from '@sealpost/contract';
import { getDocumentAsync } from 'expo-document-picker';
import type * as onPhone from './contacts';

export const CONTACT_SOURCE = { label: 'Use a contact card (.vcf)', icon: 'person-circle-outline' } as const;

/** The file is read on this device, and only the person who is then saved reaches the server. */
export const pickContacts: typeof onPhone.pickContacts = async () => {
  const { assets } = await getDocumentAsync({
    type: ['.vcf', '.vcard', 'text/vcard', 'text/x-vcard'],
    base64: false,
  });
  const [chosen] = assets ?? [];
  if (!chosen?.file) return [];
  URL.revokeObjectURL(chosen.uri);
  const { MAX_VCARD_BYTES, readVCards } = await import('@sealpost/client/vcard');
  if (chosen.file.size > MAX_VCARD_BYTES)
    throw new Error(`That file is over ${formatSize(MAX_VCARD_BYTES)}. Export only the people you need.`);
  return readVCards(new Uint8Array(await chosen.file.arrayBuffer()));
};
