import type { ByteSource } from '@sealpost/client/copies';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { wipePickerCopies } from './items/picker';

/** Android's handle on a provider's file can be closed by the garbage collector, so none is kept between reads. */
function readRange(file: File, start: number, end: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** A ZIP that is read where it is, since it can be larger than the room left on the phone. Undefined if none is chosen. */
export async function pickCopy(): Promise<{ name: string; source: ByteSource } | undefined> {
  // Providers disagree on a ZIP's type, so every file is offered.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const [chosen] = assets ?? [];
  if (!chosen) return undefined;
  const file = new File(chosen.uri);
  return {
    name: chosen.name,
    source: { size: chosen.size ?? file.size, read: async (start, end) => readRange(file, start, end) },
  };
}

/** iOS always hands over a copy of its own. */
export const forgetPickedCopy = wipePickerCopies;
