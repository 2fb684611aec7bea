import { THUMBNAIL_PIXELS } from '@sealpost/contract';
import { openPdf, showablePicture } from '@sealpost/viewing';
import type * as onPhone from './drawing';
import { bestThatFits, frameTimeOf, orGiveUp, pictureKindOf, thumbnailSize } from './fitting';

/** A photo or a PDF is read whole to be drawn. */
const LARGEST_BYTES = 100 * 1024 * 1024;

/** `size` is how much of the picture to take, from its top left. */
function shrunk(picture: CanvasImageSource, size: { width: number; height: number }) {
  const canvas = Object.assign(document.createElement('canvas'), thumbnailSize(size));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) return undefined;
  // A JPEG has no transparency.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  // A browser that resists fingerprinting reads a canvas back as noise, which would be stored for good.
  if (context.getImageData(0, 0, canvas.width, 1).data.some((value) => value < 250)) return undefined;
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, size.width, size.height, 0, 0, canvas.width, canvas.height);
  return bestThatFits(async (quality) => {
    const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    if (!jpeg) throw new Error('The picture has no size.');
    return new Uint8Array(await jpeg.arrayBuffer());
  });
}

async function fromPhoto(uri: string) {
  const photo = await showablePicture(await (await fetch(uri)).blob());
  // This much of the shrinking is done off the main thread.
  const bitmap = await createImageBitmap(photo, { resizeWidth: 2 * THUMBNAIL_PIXELS, resizeQuality: 'high' });
  try {
    return await shrunk(bitmap, bitmap);
  } finally {
    bitmap.close();
  }
}

async function fromVideo(uri: string) {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
  });
  try {
    await orGiveUp(
      new Promise((resolve, reject) => {
        video.onloadedmetadata = () => (video.currentTime = frameTimeOf(video.duration));
        video.onseeked = resolve;
        video.onerror = reject;
        video.src = uri;
      }),
    );
    // A browser without HEVC reports no error, only a picture of no width.
    const { videoWidth: width, videoHeight: height } = video;
    return width > 0 ? await shrunk(video, { width, height }) : undefined;
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

async function fromPdf(uri: string) {
  const closing = new AbortController();
  try {
    const first = await (await openPdf(uri, closing.signal)).page(1);
    const canvas = await first.draw(2 * THUMBNAIL_PIXELS);
    // A page is known by its head, which a square tile would otherwise cut off.
    return await shrunk(canvas, { width: canvas.width, height: Math.min(canvas.width, canvas.height) });
  } finally {
    closing.abort();
  }
}

const DRAWERS = { photo: fromPhoto, video: fromVideo, pdf: fromPdf };

export const drawThumbnail: typeof onPhone.drawThumbnail = (kind, uri) => DRAWERS[kind](uri);

export const drawPicked: typeof onPhone.drawPicked = async (file) => {
  const kind = pictureKindOf(file);
  if (!kind || !file.original || (kind !== 'video' && file.plainBytes > LARGEST_BYTES)) return undefined;
  const uri = URL.createObjectURL(file.original);
  return drawThumbnail(kind, uri).finally(() => URL.revokeObjectURL(uri));
};
