import { savedNameOf, type Item } from '@sealpost/client';
import { joinPieces, type Pieces } from '@sealpost/sealing';
import { makePlainCopy, saveFile } from './plainCopies';

// What a viewer can make of an item's decrypted bytes.

const fileOf = ({ type, title, meta, plainBytes }: Item) => ({
  fileName: savedNameOf({ type, title, fileName: meta.fileName }),
  mimeType: meta.mimeType,
  plainBytes,
});

export const asText = async (_: Item, plain: Pieces) => ({
  value: new TextDecoder().decode(await joinPieces(plain)),
});

export async function asCopy(item: Item, plain: Pieces) {
  const copy = await makePlainCopy(fileOf(item), plain);
  return { value: copy, wipe: copy.wipe };
}

export const asSavedFile = async (item: Item, plain: Pieces) => ({
  value: null,
  wipe: await saveFile(fileOf(item), plain),
});
