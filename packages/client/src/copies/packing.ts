// Lays out a copy's ZIP. The items' ciphertext stays on the server until the copy is downloaded.
import { COPY_KIT, MAX_JOINED_ITEMS, Refusal, routes } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';
import type { Api } from '../http/api';
import { savedNameOf } from '../items/file-names';
import type { Item } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { copyPieces, type RemoteCopy } from './download';
import {
  contentNameOf,
  FILES_FOLDER,
  MANIFEST_NAME,
  manifestText,
  SPARE_MANIFEST_NAME,
  thumbnailNameOf,
  type CopiedItem,
  type Manifest,
  type VaultContents,
} from './format';
import { zipParts, type ZipFile } from './zip/layout';
import { sizeOf, type Part } from './zip/parts';

export interface PreparedCopy {
  id: string;
  madeAt: string;
  fileName: string;
  sizeBytes: number;
  itemCount: number;
  leftOut: VaultContents['leftOut'];
  /** For a page or the relay, which download by themselves. */
  remote: RemoteCopy;
  /** The ZIP is whole only if this ends without throwing. */
  pieces(signal?: AbortSignal): AsyncGenerator<Bytes>;
}

/** A file to put in the ZIP as it is, unencrypted. */
export interface PlainFile {
  name: string;
  text: string;
}

const encode = (text: string) => new TextEncoder().encode(text);

const fetchKit = ({ call }: VaultSession): Promise<ZipFile[]> =>
  Promise.all(
    COPY_KIT.names.map(async (name) => {
      const path = COPY_KIT.folder + name;
      const file = { method: 'GET', path, access: 'public', summary: name, response: 'bytes' } as const;
      return { name, content: await call(file, {}) };
    }),
  );

/** What the server has to give. Call it before the refresh, so that the vault shows any damage that it finds. */
export async function fetchStock(session: VaultSession) {
  const [{ blobs }, kit] = await Promise.all([session.call(routes.listBlobs, {}), fetchKit(session)]);
  return { kit, checksums: new Map(blobs.map(({ versionId, crc32 }) => [versionId, crc32])) };
}

type Stock = Awaited<ReturnType<typeof fetchStock>>;

export const isCopyable = ({ uploaded, damaged }: Item) => uploaded && !damaged;

export const leftOutOf = (items: Item[]): VaultContents['leftOut'] =>
  items
    .filter((item) => !isCopyable(item))
    .map(({ id, title, uploaded }) => ({ id, title, why: uploaded ? 'damaged' : 'uploading' }));

export const copiedItem = ({ id, type, versionId, sizeBytes, encTitle, encMeta }: Item): CopiedItem => ({
  id,
  type,
  versionId,
  sizeBytes,
  encTitle,
  encMeta,
});

function contentFile({ versionId, sizeBytes }: Item, { checksums }: Stock): ZipFile {
  const crc32 = checksums.get(versionId);
  if (crc32 === undefined) throw new Refusal('stale', {}, 'Your vault has just changed. Please try again.');
  return {
    name: `${FILES_FOLDER}/${contentNameOf({ versionId })}`,
    content: { versionId, sizeBytes, crc32 },
  };
}

async function thumbnailFiles({ call }: VaultSession, items: Item[]): Promise<ZipFile[]> {
  const waiting = items.filter(({ hasThumbnail }) => hasThumbnail);
  const files: ZipFile[] = [];
  while (waiting.length > 0) {
    const asked = waiting.splice(0, MAX_JOINED_ITEMS);
    const query = { itemIds: asked.map(({ id }) => id).join() };
    for (const { itemId, encThumbnail } of (await call(routes.listThumbnails, { query })).thumbnails) {
      const item = asked.find(({ id }) => id === itemId);
      if (item)
        files.push({ name: `${FILES_FOLDER}/${thumbnailNameOf(item)}`, content: encode(encThumbnail) });
    }
  }
  return files;
}

/** It holds no key, so a long download can go on after the vault has locked. */
const downloadOf = (api: Api, parts: Part[]): Pick<PreparedCopy, 'remote' | 'pieces'> => ({
  remote: { url: api.urlOf(routes.getBlobs, { query: { versionIds: '' } }), headers: api.headers, parts },
  pieces: (signal) =>
    copyPieces(
      parts,
      ({ versionIds, range }, signal) =>
        api.call(routes.getBlobs, { query: { versionIds: versionIds.join() } }, { range, signal }),
      signal,
    ),
});

interface Packing {
  title: string;
  manifest: Manifest;
  items: Item[];
  stock: Stock;
  extras?: PlainFile[];
}

export async function pack(
  session: VaultSession,
  { title, manifest, items, stock, extras = [] }: Packing,
): Promise<PreparedCopy> {
  const { id, madeAt } = manifest;
  const manifestBytes = encode(manifestText(manifest));
  // Smallest first: a copy that is cut short then loses the fewest, and letters have the least time to be edited.
  const copied = items.filter(isCopyable).sort((a, b) => a.sizeBytes - b.sizeBytes);
  const parts = zipParts(
    [
      { name: MANIFEST_NAME, content: manifestBytes },
      ...stock.kit,
      ...extras.map(({ name, text }) => ({ name, content: encode(text) })),
      ...copied.map((item) => contentFile(item, stock)),
      ...(await thumbnailFiles(session, copied)),
      { name: SPARE_MANIFEST_NAME, content: manifestBytes },
    ],
    new Date(madeAt),
  );
  return {
    id,
    madeAt,
    fileName: savedNameOf({ type: 'file', title: `${title} ${madeAt.slice(0, 10)}.zip`, fileName: '' }),
    sizeBytes: parts.reduce((sum, part) => sum + sizeOf(part), 0),
    itemCount: copied.length,
    leftOut: leftOutOf(items),
    ...downloadOf(session.api, parts),
  };
}
