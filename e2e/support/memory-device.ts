import { noIntake, type UploadDevice } from '@sealpost/client';
import { joinPieces, type Bytes, type Platform } from '@sealpost/sealing';
import axios from 'axios';

/** A device for the upload queue that keeps everything in memory. */
export function memoryDevice(aes: Platform['aes']) {
  const parts = new Map<string, Map<number, Bytes>>();
  const tables = new Map<string, Map<string, string>>();

  const device: UploadDevice = {
    aes,
    intake: noIntake,
    staging: {
      claim: async () => true,
      async write(id, offset, chunks) {
        const part = await joinPieces(chunks);
        parts.set(id, (parts.get(id) ?? new Map()).set(offset, part));
      },
      async partAt(id, offset) {
        const part = parts.get(id)?.get(offset);
        if (!part) throw new Error('The staged part is missing.');
        return {
          bytes: async () => part.slice(),
          post: (signal) => (url, headers) =>
            axios.post<string>(url, part.buffer, {
              headers,
              signal,
              maxRedirects: 0,
              responseType: 'text',
              validateStatus: null,
            }),
        };
      },
      remove: async (id) => void parts.delete(id),
    },
    rows(name, accountId) {
      const table = tables.get(`${name}.${accountId}`) ?? new Map<string, string>();
      tables.set(`${name}.${accountId}`, table);
      return {
        read: async () => new Map(table),
        async change(rows) {
          for (const [key, text] of rows) {
            if (text === undefined) table.delete(key);
            else table.set(key, text);
          }
        },
      };
    },
  };
  return { ...device, parts };
}
