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

export function wipePlainCopies() {
  wipe(allCopies());
  // A thumbnail is there for a moment while it is drawn.
  wipe(new Directory(Paths.cache, 'ImageManipulator'));
}

function newPlace(fileName: string) {
  const folder = new Directory(allCopies(), newId());
  folder.create({ intermediates: true });
  // The library's own escaping leaves brackets in an address, which Android refuses.
  return { folder, file: new File(`${folder.uri}/${encodeURIComponent(fileName)}`) };
}

/** The same file under another name. On iOS the two share their blocks, so this takes no time or room. */
export async function clonePlainFile(original: File, fileName: string): Promise<Omit<PlainCopy, 'handOver'>> {
  const { folder, file } = newPlace(fileName);
  await original.copy(file);
  return { uri: file.uri, wipe: () => wipe(folder) };
}

/** `fileName` must be safe to save under. If `pieces` fails, nothing is left behind. */
export async function makePlainCopy({ fileName, mimeType }: ItemMeta, pieces: Pieces): Promise<PlainCopy> {
  const { folder, file } = newPlace(fileName);
  file.create();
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
