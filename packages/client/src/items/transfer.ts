import { isRefusal, MAX_UPLOAD_CHUNK_BYTES, routes, type UploadState } from '@sealpost/contract';
import pLimit from 'p-limit';
import { Unreachable, type Api } from '../http/api';
import type { QueuedUpload, QueueState } from './queue-state';
import { reserveUpload, UPLOAD_CHUNK_BYTES } from './upload';

/** The line is idle while the server commits a request, and a cut wastes one. This length keeps both small. */
const REQUEST_MS = 1000;
/** Leaves room for the part that starts just inside it. */
const LONGEST_REACH_BYTES = MAX_UPLOAD_CHUNK_BYTES - 1.5 * UPLOAD_CHUNK_BYTES;

export class EditConflict extends Error {
  override readonly name = 'EditConflict';

  constructor() {
    super('This message was changed or deleted on another device.');
  }
}

/** Gives a function that makes one try at sending whatever the server lacks of an upload. */
export function transfers({ device: { staging }, vaultOf, report, progressOf, until }: QueueState) {
  // Two at a time, so that a letter does not wait behind a film.
  const limit = pLimit(2);

  function reserve(queued: QueuedUpload, api: Api) {
    const { upload } = queued;
    const reserving = vaultOf(queued)?.items.reserve(upload) ?? reserveUpload(api, upload);
    queued.reserving = reserving;
    return reserving.catch((failure: unknown) => {
      throw upload.edit && isRefusal(failure, 'stale', 'not_found') ? new EditConflict() : failure;
    });
  }

  async function sendParts(queued: QueuedUpload, reserved: UploadState, api: Api, signal: AbortSignal) {
    const { id, versionId, sizeBytes } = queued.upload.item;
    let reachBytes = 0;

    async function sendFrom(offset: number) {
      const stagedBytes = await until(signal, () => {
        const staged = progressOf(queued)?.stagedBytes ?? 0;
        return staged > offset && staged;
      });
      report(queued, { status: 'sending', sentBytes: offset });
      const part = await staging.partAt(queued.id, offset, Math.min(offset + reachBytes, stagedBytes));
      const post = part.post(signal, (bytes) => report(queued, { sentBytes: offset + bytes }));
      const began = performance.now();
      const request = { params: { id }, query: { versionId, offset } };
      const state = await api.postWith(routes.uploadChunk, request, post, signal);
      const bytesPerMs = (state.receivedBytes - offset) / (performance.now() - began);
      reachBytes = Math.min(bytesPerMs * REQUEST_MS, LONGEST_REACH_BYTES);
      return state;
    }

    let state = reserved;
    while (state.receivedBytes < sizeBytes) {
      state = await sendFrom(state.receivedBytes).catch((failure: unknown) =>
        isRefusal(failure, 'wrong_offset') ? reserve(queued, api) : Promise.reject(failure),
      );
    }
    return state;
  }

  async function send(queued: QueuedUpload, api: Api, signal: AbortSignal): Promise<UploadState> {
    const { item, edit } = queued.upload;
    // Reserved before its turn comes, so that the item can go into a package at once.
    const reserved = await reserve(queued, api);
    report(queued, { status: 'queued', sentBytes: reserved.receivedBytes, failure: undefined });
    const sent = await limit(sendParts, queued, reserved, api, signal);
    if (!edit?.renames) return sent;
    const request = { params: { id: item.id }, body: { encTitle: item.encTitle } };
    return { ...sent, item: await api.call(routes.renameItem, request, { signal }) };
  }

  /** Waits until the upload's account is signed in, and ends early if it signs out or the upload is cancelled. */
  return async function transfer(queued: QueuedUpload): Promise<UploadState> {
    const { accountId, leaving } = queued;
    const { api } = await until(leaving.signal, ({ sender }) => sender?.accountId === accountId && sender);
    const attempt = new AbortController();
    const stop = () => attempt.abort();
    until(attempt.signal, ({ sender }) => sender?.accountId !== accountId).then(stop, stop);
    leaving.signal.addEventListener('abort', stop);
    try {
      return await send(queued, api, attempt.signal);
    } catch (failure) {
      throw attempt.signal.aborted ? new Unreachable(failure) : failure;
    } finally {
      leaving.signal.removeEventListener('abort', stop);
      stop();
    }
  };
}
