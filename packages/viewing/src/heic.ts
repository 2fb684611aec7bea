import pLimit from 'p-limit';
import { isHeic } from './heic-decoding';
import { LIBRARIES } from './libraries';

/** A 48-megapixel photo takes half a gigabyte to decode. */
const oneAtATime = pLimit(1);

/** Each photo has a worker of its own, since WebAssembly gives no memory back and that memory holds the picture. */
export const heicAsJpeg = (file: Blob): Promise<Blob> =>
  oneAtATime(() => {
    // Metro would take an address that is written out here for a module to bundle.
    const address = `${LIBRARIES}/heic-worker.js`;
    const worker = new Worker(address);
    return new Promise<Blob>((resolve, reject) => {
      const fail = () => reject(new Error('This photo could not be converted for this browser.'));
      worker.onmessage = ({ data }: MessageEvent<Blob | null>) => (data ? resolve(data) : fail());
      worker.onerror = fail;
      worker.postMessage(file);
    }).finally(() => worker.terminate());
  });

const browserDraws = (file: Blob) =>
  createImageBitmap(file).then(
    (bitmap) => (bitmap.close(), true),
    () => false,
  );

/** The picture itself, or a JPEG of it if it is HEIC, which only Safari draws. */
export async function showablePicture(file: Blob): Promise<Blob> {
  return (await isHeic(file)) && !(await browserDraws(file)) ? heicAsJpeg(file) : file;
}
