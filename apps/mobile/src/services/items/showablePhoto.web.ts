import { showablePicture } from '@sealpost/viewing';
import type * as onPhone from './showablePhoto';

export const showablePhoto: typeof onPhone.showablePhoto = async (file, pieces) => {
  const blobs: Blob[] = [];
  for await (const piece of pieces) blobs.push(new Blob([piece]));
  const original = new Blob(blobs, { type: file.mimeType });
  // The viewer then says that it cannot be shown, and the original can still be saved.
  const shown = await showablePicture(original).catch(() => original);
  return { file: { ...file, mimeType: shown.type }, pieces: [new Uint8Array(await shown.arrayBuffer())] };
};
