import { openFile, sealedSize, sealFile, type Bytes } from '@sealpost/sealing';
import pLimit from 'p-limit';
import { platform } from '@/security/platform';
import { intake } from '@/services/items/intake';
import { readStaged, stage } from '@/services/items/stagedUpload';
import { staging } from '@/services/items/staging';
import type { NewFile } from '@/types/items';
import { queuedWithId, report } from './uploads';

export interface IncomingFile extends NewFile {
  /** Aborted once the file is left out, or leaves the upload queue. */
  leaving: AbortController;
  /** Set if sealing began before the file was added. Resolves to whether all of its ciphertext is on the device. */
  sealed?: Promise<boolean>;
}

const inSealingTurn = pLimit(2);

const itemOf = ({ file }: NewFile) => ({ id: file.id, sizeBytes: sealedSize(file.plainBytes) });

async function* until(signal: AbortSignal, pieces: AsyncIterable<Bytes>) {
  for await (const piece of pieces) {
    if (signal.aborted) throw new Error('The upload was stopped.');
    yield piece;
  }
}

const stageFile = (incoming: IncomingFile, onStaged: (bytes: number) => void) =>
  stage(
    { item: itemOf(incoming) },
    until(incoming.leaving.signal, sealFile(platform.aes, incoming.binding, incoming.file.read())),
    onStaged,
  );

export const sealToDevice = (incoming: IncomingFile, onStaged: (bytes: number) => void) =>
  inSealingTurn(stageFile, incoming, onStaged);

/** A crash can leave ciphertext cut or damaged. Sent as it is, that would show only when a recipient opened it. */
export const opensWhole = (plain: AsyncIterable<Bytes>, signal: AbortSignal) =>
  inSealingTurn(async () => {
    const pieces = until(signal, plain);
    while (!(await pieces.next()).done);
    return true;
  }).catch(() => false);

async function replaceCopy(incoming: IncomingFile) {
  const { id } = incoming.file;
  const { signal } = incoming.leaving;
  if (signal.aborted) return false;
  try {
    // What an earlier run sealed has another salt. None of it was sent, as sending waits for the copy to go.
    await staging.remove(id);
    await stageFile(incoming, (sealedBytes) => {
      const queued = queuedWithId(id);
      if (queued) report(queued, { sealedBytes });
    });
    return true;
  } finally {
    if (!signal.aborted) intake.wipeCopy(id);
  }
}

/** Turns the picker's copy into ciphertext, or checks that an earlier run did. The vault may be locked. */
export const sealCopy = (incoming: IncomingFile): Promise<boolean> =>
  intake.hasCopy(incoming.file.id)
    ? inSealingTurn(replaceCopy, incoming).catch(() => false)
    : opensWhole(
        openFile(platform.aes, incoming.binding, readStaged({ item: itemOf(incoming) })),
        incoming.leaving.signal,
      );
