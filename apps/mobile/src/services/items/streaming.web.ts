import { IN_MEMORY_BYTES, save, streamingAddress, writeWhole } from '@sealpost/saving';
import { plainSize } from '@sealpost/sealing';
import { inertType } from './plainCopies.web';
import type * as onPhone from './streaming';

export const streamToPlayer: typeof onPhone.streamToPlayer = ({ mimeType }, download) =>
  streamingAddress(download.remote, inertType(mimeType), download);

export const streamToDisk: typeof onPhone.streamToDisk = async ({ fileName }, download) => {
  const file = { fileName, sizeBytes: plainSize(download.remote.sealedBytes), content: download.remote };
  if (file.sizeBytes <= IN_MEMORY_BYTES) return false;
  const chosen = await window.showSaveFilePicker?.({ suggestedName: fileName });
  await (chosen ? writeWhole(chosen, file, download) : save(file, download));
  return true;
};
