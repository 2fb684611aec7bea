import type { DeliveredItem } from '@sealpost/client/recipient';
import { openRemoteFile } from '@sealpost/client/remote-file';
import { toBlob } from '@sealpost/saving';
import { joinPieces } from '@sealpost/sealing';
import { showablePicture } from '@sealpost/viewing/heic';
import { isHeic } from '@sealpost/viewing/heic-decoding';
import { quietly } from '../reading/viewing';

/** Enough to fill a screen. Every copy is held until the folder is written, and the original is there too. */
const LONGEST_SIDE = 2048;
const HEADER_BYTES = 128;

async function smallerJpeg(photo: Blob): Promise<Blob | null> {
  const bitmap = await createImageBitmap(await showablePicture(photo));
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  if (pen) Object.assign(pen, { imageSmoothingQuality: 'high' }).drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return pen && new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.85));
}

/**
 * A JPEG of a HEIC photo, made in Safari too, because the folder may be opened elsewhere. Null for any other photo, and
 * for one that cannot be decoded, which must not keep the rest from being saved.
 */
export async function jpegCopyOf(photo: DeliveredItem, signal: AbortSignal): Promise<Blob | null> {
  if (photo.sizeBytes < HEADER_BYTES) return null;
  const header = await joinPieces(
    openRemoteFile(photo.content, { signal, range: { start: 0, end: HEADER_BYTES } }),
  );
  if (!(await isHeic(new Blob([header])))) return null;
  return smallerJpeg(await toBlob(photo, 'image/heic', quietly(signal))).catch(() => null);
}
