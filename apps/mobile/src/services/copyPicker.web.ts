import { getDocumentAsync } from 'expo-document-picker';
import type * as onPhone from './copyPicker';

export const pickCopy: typeof onPhone.pickCopy = async () => {
  const { assets } = await getDocumentAsync({ type: ['.zip', 'application/zip'], base64: false });
  const [chosen] = assets ?? [];
  if (!chosen?.file) return undefined;
  URL.revokeObjectURL(chosen.uri);
  const { blobSource } = await import('@sealpost/client/copies');
  return { name: chosen.name, source: blobSource(chosen.file) };
};

/** A browser reads the original where it is. */
export function forgetPickedCopy() {}
