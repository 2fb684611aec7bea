import { randomUUID } from 'node:crypto';
import { disk, writeFile } from './disk';

// The native halves of expo-image-manipulator and of expo-video's frames. Only what `pictureOf` made can be decoded.

/** A photo or video of this size. `detail` is how many bytes a pixel of it takes in a JPEG of full quality. */
export const pictureOf = (width: number, height: number, detail = 0.1) =>
  Buffer.from(JSON.stringify({ width, height, detail, id: randomUUID() }));

const decode = (uri: string) => JSON.parse(Buffer.from(new disk.FileSystemFile(uri).bytesSync()).toString());

/** Bitmaps and players that have not been released. */
export const unreleased = new Set<object>();

function shared<Made extends object>(made: Made) {
  unreleased.add(made);
  return Object.assign(made, { release: () => unreleased.delete(made) });
}

const imageOf = ({ width, height, detail }) =>
  shared({
    width,
    height,
    detail,
    async saveAsync({ format, compress }) {
      const uri = `${disk.cacheDirectory}ImageManipulator/${randomUUID()}.jpg`;
      writeFile(
        uri,
        `${format} ${width}x${height} at ${compress};`.padEnd(width * height * detail * compress),
      );
      return { uri, width, height };
    },
  });

export const ExpoImageManipulator = {
  manipulate(source) {
    let size = {};
    const context = shared({
      resize: (to) => ((size = to), context),
      renderAsync: async () =>
        imageOf({ ...(typeof source === 'string' ? decode(source) : source), ...size }),
    });
    return context;
  },
};

export function createVideoPlayer() {
  let video;
  const player = Object.assign(new globalThis.expo.EventEmitter(), {
    duration: 8,
    async replaceAsync(uri: string) {
      try {
        if (process.env.EXPO_OS === 'ios' && !/\.\w+$/.test(uri)) throw new Error('Cannot Open');
        // Android's frame reader takes the address for a path, escapes and all.
        if (process.env.EXPO_OS === 'android' && uri.includes('%')) throw new Error('No such file');
        video = decode(uri);
        player.emit('statusChange', { status: 'readyToPlay' });
      } catch (error) {
        player.emit('statusChange', { status: 'error', error });
      }
    },
    generateThumbnailsAsync: async (times: number[]) => times.map(() => imageOf(video)),
  });
  return shared(player);
}
