import type { ItemMeta } from '@sealpost/client';
import { newId, type Pieces } from '@sealpost/sealing';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PlainCopy } from '@/types/items';

export const HAND_OVER = { label: 'Share or save', icon: 'share-outline' } as const;

const allCopies = () => new Directory(Paths.cache, 'decrypted');

function wipe(folder: Directory) {
  if (folder.exists) folder.delete();
}

export const wipePlainCopies = () => wipe(allCopies());

/** `fileName` must be safe to save under. If `pieces` fails, nothing is left behind. */
export async function makePlainCopy({ fileName, mimeType }: ItemMeta, pieces: Pieces): Promise<PlainCopy> {
  const folder = new Directory(allCopies(), newId());
  // The library's own escaping leaves brackets in an address, which Android refuses.
  const file = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const piece of pieces) handle.writeBytes(piece);
  } catch (error) {
    wipe(folder);
    throw error;
  } finally {
    handle.close();
  }
  return {
    uri: file.uri,
    handOver: () => shareAsync(file.uri, { mimeType: mimeType || undefined }),
    wipe: () => wipe(folder),
  };
}
