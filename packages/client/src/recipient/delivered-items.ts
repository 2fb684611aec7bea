import { linkRoutes, type ItemType, type LinkContents } from '@sealpost/contract/links';
import { joinPieces, openThumbnail, plainSize, unwrapKey, type Bytes, type Key } from '@sealpost/sealing';
import type { Api } from '../http/api';
import { distinctNames, savedNameOf } from '../items/file-names';
import { openItemMeta, openItemTitle } from '../items/records';
import { openRemoteFile, type RemoteFile } from '../items/remote-file';
import { mapYielding } from '../yielding';

export interface DeliveredItem {
  id: string;
  type: ItemType;
  title: string;
  /** Safe to save under, and distinct within the delivery. */
  fileName: string;
  mimeType: string;
  /** Of a letter: a date by its writer's calendar or, for an older one, the instant at which it was stored. */
  writtenAt?: string;
  /** Once decrypted. */
  sizeBytes: number;
  content: RemoteFile;
  bytes(): Promise<Bytes>;
  text(): Promise<string>;
  /** A small JPEG. Absent unless one of the sender's devices has made it. */
  thumbnail?: (signal?: AbortSignal) => Promise<Bytes>;
}

export function openItems(
  api: Api,
  token: string,
  packageKey: Key,
  rows: LinkContents['items'],
): Promise<DeliveredItem[]> {
  const distinct = distinctNames();

  return mapYielding(rows, (row) => {
    const { id, type, versionId, sizeBytes: sealedBytes } = row;
    const itemKey = unwrapKey(packageKey, 'packaged-item-key', id, row.wrappedItemKey);
    const binding = { itemKey, itemId: id, versionId };
    const title = openItemTitle(itemKey, row);
    const meta = openItemMeta(itemKey, row);

    const params = { token, itemId: id };
    const url = api.urlOf(linkRoutes.getLinkBlob, { params });
    const content = { url, headers: api.headers, binding, sealedBytes };
    const bytes = () => joinPieces(openRemoteFile(content));
    async function thumbnail(signal?: AbortSignal) {
      const { encThumbnail } = await api.call(linkRoutes.getLinkThumbnail, { params }, { signal });
      return openThumbnail(itemKey, id, encThumbnail);
    }
    return {
      id,
      type,
      title,
      fileName: distinct(savedNameOf({ type, title, fileName: meta.fileName })),
      mimeType: meta.mimeType,
      writtenAt: type === 'message' ? (meta.writtenOn ?? row.storedAt) : undefined,
      sizeBytes: plainSize(sealedBytes),
      content,
      bytes,
      thumbnail: row.hasThumbnail ? thumbnail : undefined,
      text: async () => new TextDecoder().decode(await bytes()),
    };
  });
}
