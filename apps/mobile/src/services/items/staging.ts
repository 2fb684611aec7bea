import type { Staging } from '@sealpost/client';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Not the cache, which the system may empty while an upload waits for a connection.
const folderOf = (uploadId: string) => new Directory(Paths.document, 'uploads-v1', uploadId);
const fileOf = (uploadId: string, offset: number) => new File(folderOf(uploadId), String(offset));

export const staging: Staging = {
  claim: async () => true,

  async write(uploadId, offset, chunks) {
    const file = fileOf(uploadId, offset);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
  },

  async partAt(uploadId, offset) {
    const file = fileOf(uploadId, offset);
    if (!file.exists) throw new Error('The staged part is missing.');
    return {
      bytes: () => file.bytes(),
      post: (signal, onProgress) => async (url, headers) => {
        const { status, body } = await file.upload(url, {
          headers,
          signal,
          // A background session on iOS waits for a connection for days instead of failing.
          sessionType: 'foreground',
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        });
        return { status, data: body };
      },
    };
  },

  async remove(uploadId) {
    const folder = folderOf(uploadId);
    if (folder.exists) folder.delete();
  },
};
