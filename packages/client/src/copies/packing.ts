// Orders a copy's ZIP. The items' ciphertext stays on the server until the copy is downloaded.
import { MANIFEST_PIECE_BYTES, routes } from '@sealpost/contract';
import CRC32 from 'crc-32';
import { savedNameOf } from '../items/file-names';
import type { Item } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { downloadOf, type CopyDownload } from './download';
import { manifestText, type CopiedItem, type Manifest, type VaultContents } from './format';

export interface PreparedCopy extends CopyDownload {
  id: string;
  madeAt: string;
  /** It can hold a person's name, so the server is never told it. */
  fileName: string;
  itemCount: number;
  leftOut: VaultContents['leftOut'];
}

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

export async function pack(
  session: VaultSession,
  { title, manifest, items }: { title: string; manifest: Manifest; items: Item[] },
): Promise<PreparedCopy> {
  const { id, madeAt } = manifest;
  const bytes = new TextEncoder().encode(manifestText(manifest));
  const versionIds = items.filter(isCopyable).map(({ versionId }) => versionId);
  const order = await session.call(routes.orderCopy, {
    body: { versionIds, manifest: { sizeBytes: bytes.length, crc32: CRC32.buf(bytes) >>> 0 } },
  });
  for (let piece = 0; piece * MANIFEST_PIECE_BYTES < bytes.length; piece++) {
    const body = bytes.subarray(piece * MANIFEST_PIECE_BYTES, (piece + 1) * MANIFEST_PIECE_BYTES);
    await session.call(routes.putCopyManifest, { params: { id: order.id }, query: { piece }, body });
  }
  return {
    id,
    madeAt,
    fileName: savedNameOf({ type: 'file', title: `${title} ${madeAt.slice(0, 10)}.zip`, fileName: '' }),
    itemCount: versionIds.length,
    leftOut: leftOutOf(items),
    ...downloadOf(session.api, order),
  };
}
