import { isRefusal, newItemSchema, routes, type UploadState } from '@sealpost/contract';
import * as z from 'zod';
import type { Api } from '../api';

// Nothing here needs a key, so an upload can go on while the vault is locked.

export const UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;

/** Content on its way to the server. It holds only ciphertext, so it can wait on disk. */
export const uploadSchema = z.object({ item: newItemSchema, isNewVersion: z.boolean() });
export type Upload = z.infer<typeof uploadSchema>;

/** Takes room on the server, and tells how much it already has. Safe to repeat. */
export const reserveUpload = ({ call }: Pick<Api, 'call'>, { item, isNewVersion }: Upload) =>
  isNewVersion
    ? call(routes.createItemVersion, { params: { id: item.id }, body: item })
    : call(routes.createItem, { body: item });

export const chunkRequest = ({ item }: Upload, offset: number) => ({
  params: { id: item.id },
  query: { versionId: item.versionId, offset },
});

interface Transport {
  reserve(): Promise<UploadState>;
  /** Sends one stretch of the ciphertext. */
  sendFrom(offset: number): Promise<UploadState>;
}

/** Sends whatever the server lacks of a reserved upload. */
export async function sendUpload(reserved: UploadState, { item }: Upload, { reserve, sendFrom }: Transport) {
  let state = reserved;
  while (state.receivedBytes < item.sizeBytes) {
    state = await sendFrom(state.receivedBytes).catch((error: unknown) =>
      isRefusal(error, 'wrong_offset') ? reserve() : Promise.reject(error),
    );
  }
  return state;
}
