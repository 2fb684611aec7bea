import type { Staging } from '@sealpost/client';
import axios from 'axios';
import { partStore } from './partStore.web';

const PART_TIMEOUT_MS = 10 * 60_000;

const releases = new Map<string, () => void>();

export const staging: Staging = {
  claim: (uploadId) =>
    new Promise((claimed) => {
      void navigator.locks.request(`sealpost.upload.${uploadId}`, { ifAvailable: true }, (lock) => {
        claimed(lock !== null);
        return lock && new Promise<void>((release) => releases.set(uploadId, release));
      });
    }),

  write: async (uploadId, offset, chunks) => (await partStore).write(uploadId, offset, chunks),

  async partAt(uploadId, offset, joinUntil = 0) {
    const store = await partStore;
    const parts: Blob[] = [];
    do {
      const next = await store.read(uploadId, offset);
      if (next.size === 0) throw new Error('The staged part is empty.');
      parts.push(next);
      offset += next.size;
    } while (offset < joinUntil);
    const part = new Blob(parts);
    return {
      bytes: async () => new Uint8Array(await part.arrayBuffer()),
      post: (signal, onProgress) => (url, headers) =>
        axios.post<string>(url, part, {
          headers,
          signal,
          timeout: PART_TIMEOUT_MS,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ loaded }) => onProgress(loaded),
        }),
    };
  },

  async remove(uploadId) {
    await (await partStore).remove(uploadId);
    releases.get(uploadId)?.();
    releases.delete(uploadId);
  },
};
