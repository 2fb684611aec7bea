import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Staging } from '@/types/items';

// Not the cache, which the system may empty while an upload waits for a connection.
const folderOf = (itemId: string) => new Directory(Paths.document, 'uploads-v1', itemId);
const fileOf = (itemId: string, offset: number) => new File(folderOf(itemId), String(offset));

export const staging: Staging = {
  claim: async () => true,

  async write(itemId, offset, chunks) {
    const file = fileOf(itemId, offset);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
  },

  async partAt(itemId, offset) {
    const file = fileOf(itemId, offset);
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

  async remove(itemId) {
    const folder = folderOf(itemId);
    if (folder.exists) folder.delete();
  },
};
