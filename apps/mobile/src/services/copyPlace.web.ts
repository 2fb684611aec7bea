import { IN_MEMORY_BYTES, save, writeWhole } from '@sealpost/saving';
import type * as onPhone from './copyPlace';
import { holdPageOpen } from './items/holdPageOpen';

export const KEEP_OPEN = 'Keep this tab open until it has finished.';

export const chooseCopyPlace: typeof onPhone.chooseCopyPlace = async ({ fileName, sizeBytes, remote }) => {
  const file = { fileName, sizeBytes, content: remote };
  if (sizeBytes <= IN_MEMORY_BYTES || !window.showSaveFilePicker) {
    return (transfer) => save(file, transfer).then(() => `Look for “${fileName}” in your downloads.`);
  }
  const picked = await window
    .showSaveFilePicker({ suggestedName: fileName })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));
  if (!picked) return undefined;
  return async (transfer) => {
    const letPageClose = holdPageOpen(() => true);
    await writeWhole(picked, file, transfer).finally(letPageClose);
    return `“${picked.name}” is where you chose to save it.`;
  };
};
