import { isPdf, itemTypeOf, type ItemMeta } from '@sealpost/client';
import { MAX_THUMBNAIL_BYTES, THUMBNAIL_PIXELS } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';

export type PictureKind = 'photo' | 'video' | 'pdf';

export function pictureKindOf(file: ItemMeta): PictureKind | undefined {
  const type = itemTypeOf(file);
  if (type === 'photo' || type === 'video') return type;
  return isPdf(file) ? 'pdf' : undefined;
}

/** The very first frame is often black. */
export const frameTimeOf = (seconds: number) => Math.min(1, seconds / 2) || 0;

export function thumbnailSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, THUMBNAIL_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Nearly every picture fits at the first quality. Leaves and gravel may not. */
export async function bestThatFits(encode: (quality: number) => Promise<Bytes>): Promise<Bytes | undefined> {
  for (const quality of [0.7, 0.45, 0.2]) {
    const jpeg = await encode(quality);
    if (jpeg.length <= MAX_THUMBNAIL_BYTES) return jpeg;
  }
  return undefined;
}

/** A video that a device cannot play may report neither a picture nor a failure. */
export function orGiveUp<Result>(waiting: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const tooLate = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The video gave no picture.')), 30_000);
  });
  return Promise.race([waiting, tooLate]).finally(() => clearTimeout(timer));
}
