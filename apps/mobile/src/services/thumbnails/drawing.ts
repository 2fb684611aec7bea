import { savedNameOf, type PickedFile } from '@sealpost/client';
import { THUMBNAIL_PIXELS } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { copyOf } from '../items/intake';
import { clonePlainFile } from '../items/plainCopies';
import {
  bestThatFits,
  frameTimeOf,
  orGiveUp,
  pictureKindOf,
  thumbnailSize,
  type PictureKind,
} from './fitting';

async function shrunk(source: Parameters<typeof ImageManipulator.manipulate>[0]) {
  const context = ImageManipulator.manipulate(source);
  // Each holds a whole bitmap, which should not wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const whole = await context.renderAsync();
    held.push(whole);
    const small = await context.resize(thumbnailSize(whole)).renderAsync();
    held.push(small);
    return await bestThatFits(async (compress) => {
      // The library can only hand a picture over as a file.
      const saved = new File((await small.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return saved.bytes().finally(() => saved.delete());
    });
  } finally {
    held.forEach((one) => one.release());
  }
}

async function fromVideo(uri: string) {
  const player = createVideoPlayer(null);
  try {
    const loaded = new Promise<void>((resolve, reject) => {
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        if (status === 'error') reject(new Error(error?.message));
      });
    });
    await orGiveUp(Promise.all([loaded, player.replaceAsync(uri)]));
    const limits = { maxWidth: THUMBNAIL_PIXELS, maxHeight: THUMBNAIL_PIXELS };
    const [frame] = await orGiveUp(player.generateThumbnailsAsync([frameTimeOf(player.duration)], limits));
    return frame && (await shrunk(frame).finally(() => frame.release()));
  } finally {
    player.release();
  }
}

/** From a decrypted file on this device. The phone's PDF reader gives no page as a picture. */
export async function drawThumbnail(kind: PictureKind, uri: string): Promise<Bytes | undefined> {
  if (kind === 'pdf') return undefined;
  return kind === 'photo' ? shrunk(uri) : fromVideo(uri);
}

export async function drawPicked(file: PickedFile): Promise<Bytes | undefined> {
  const kind = pictureKindOf(file);
  if (kind !== 'video' || Platform.OS !== 'ios') return kind && drawThumbnail(kind, copyOf(file.id).uri);
  // iOS tells a video's format by its extension, and the picker's copy has none.
  const named = await clonePlainFile(copyOf(file.id), savedNameOf({ ...file, type: kind, title: kind }));
  return fromVideo(named.uri).finally(named.wipe);
}
