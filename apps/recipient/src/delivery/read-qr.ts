import { decodeQR } from 'qr/decode.js';

/** A camera's photo has far more pixels than a code needs, and which size reads best depends on the distance. */
const LONGEST_SIDES = [1200, 2400, 600];

export async function readQr(photo: Blob): Promise<string | undefined> {
  const bitmap = await createImageBitmap(photo);
  for (const side of LONGEST_SIDES) {
    const scale = Math.min(1, side / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
    const canvas = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
    if (!canvas) return undefined;
    canvas.fillStyle = 'white';
    canvas.fillRect(0, 0, width, height);
    canvas.drawImage(bitmap, 0, 0, width, height);
    try {
      return decodeQR(canvas.getImageData(0, 0, width, height), { effort: Infinity, timeLimit: 1000 });
    } catch {
      continue;
    }
  }
  return undefined;
}
