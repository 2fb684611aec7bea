import axios from 'axios';
import type { Staging } from '@/types/items';
import { partStore } from './partStore.web';

const PART_TIMEOUT_MS = 10 * 60_000;

const releases = new Map<string, () => void>();

export const staging: Staging = {
  claim: (itemId) =>
    new Promise((claimed) => {
      void navigator.locks.request(`sealpost.upload.${itemId}`, { ifAvailable: true }, (lock) => {
        claimed(lock !== null);
        return lock && new Promise<void>((release) => releases.set(itemId, release));
      });
    }),

  write: async (itemId, offset, chunks) => (await partStore).write(itemId, offset, chunks),

  async partAt(itemId, offset, joinUntil = 0) {
    const store = await partStore;
    const parts: Blob[] = [];
    do {
      const next = await store.read(itemId, offset);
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

  async remove(itemId) {
    await (await partStore).remove(itemId);
    releases.get(itemId)?.();
    releases.delete(itemId);
  },
};
