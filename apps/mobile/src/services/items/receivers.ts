import { isPdf, savedNameOf, textOf, type Item, type ItemMeta } from '@sealpost/client';
import type { Pieces } from '@sealpost/sealing';
import type { Download } from '@/types/items';
import { makePlainCopy } from './plainCopies';
import { showablePhoto } from './showablePhoto';
import { streamToDisk, streamToPlayer } from './streaming';

// What a viewer can make of an item's decrypted bytes.

const fileOf = ({ type, title, meta }: Item) => ({
  fileName: savedNameOf({ type, title, fileName: meta.fileName }),
  mimeType: meta.mimeType,
});

export const asText = async (_: Item, plain: Pieces) => ({ value: await textOf(plain) });

export async function asAddress(item: Item, plain: Pieces, download: Download) {
  const streaming = item.type === 'video' && (await streamToPlayer(item.meta, download));
  if (streaming) return { value: streaming };
  const { fileName, mimeType } = fileOf(item);
  // Android's readers take an address for a path as it is, so the name must need no escaping. iOS goes by the extension.
  const extension = isPdf(item.meta) ? '.pdf' : (/\.\w+$/.exec(fileName)?.[0] ?? '');
  const stored = { file: { fileName: `${item.type}${extension}`, mimeType }, pieces: plain };
  const { file, pieces } = item.type === 'photo' ? await showablePhoto(stored.file, plain) : stored;
  const { uri, wipe } = await makePlainCopy(file, pieces);
  return { value: uri, wipe };
}

/** The copy outlives this call, because Android's share sheet returns before the other app has read it. */
export async function saveFile(file: ItemMeta, pieces: Pieces) {
  const copy = await makePlainCopy(file, pieces);
  await copy.handOver();
  return copy.wipe;
}

export async function asSavedFile(item: Item, plain: Pieces, download: Download) {
  const file = fileOf(item);
  return {
    value: null,
    wipe: (await streamToDisk(file, download)) ? undefined : await saveFile(file, plain),
  };
}
