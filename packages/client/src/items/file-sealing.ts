import { openFile, sealedSize, sealFile, sealThumbnail, type Bytes } from '@sealpost/sealing';
import pLimit from 'p-limit';
import type { NewFile } from './device';
import type { IncomingFile, QueueState } from './queue-state';
import { readStaged, stage } from './staged-parts';

const stagedAs = ({ file }: NewFile) => ({ id: file.id, sizeBytes: sealedSize(file.plainBytes) });

async function* unlessStopped(signal: AbortSignal, pieces: AsyncIterable<Bytes>) {
  for await (const piece of pieces) {
    if (signal.aborted) throw new Error('The upload was stopped.');
    yield piece;
  }
}

export type FileSealing = ReturnType<typeof fileSealing>;

/** Turns files into ciphertext on the device, two at a time. The vault may be locked. */
export function fileSealing({
  device: { aes, staging, intake, drawThumbnail },
  find,
  report,
  arrived,
}: QueueState) {
  const limit = pLimit(2);
  // A photo is decoded whole, which can take 200 MB.
  const drawing = pLimit(1);

  const stageFile = (incoming: IncomingFile, onStaged: (bytes: number) => void) =>
    stage(
      staging,
      stagedAs(incoming),
      unlessStopped(incoming.leaving.signal, sealFile(aes, incoming.binding, incoming.file.read())),
      onStaged,
    );

  /** A crash can leave ciphertext cut or damaged. Sent as it is, that would show only when a recipient opened it. */
  const opensWhole = (plain: AsyncIterable<Bytes>, signal: AbortSignal) =>
    limit(async () => {
      const pieces = unlessStopped(signal, plain);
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
        const queued = find(id);
        if (queued) report(queued, { sealedBytes });
      });
      return true;
    } finally {
      await incoming.thumbnail;
      if (!signal.aborted) intake.wipeCopy(id);
    }
  }

  return {
    opensWhole,

    /** A file that gives no thumbnail is stored all the same. */
    thumbnailOf: ({ file, binding, leaving }: IncomingFile) =>
      drawing(async () => {
        if (leaving.signal.aborted && !arrived.has(leaving)) return undefined;
        const jpeg = await drawThumbnail?.(file);
        return jpeg && sealThumbnail(binding.itemKey, file.id, jpeg);
      }).catch(() => undefined),

    /** A picked file's bytes, from its ciphertext once its copy has gone. */
    async *read(incoming: IncomingFile) {
      if (!incoming.sealed) return yield* incoming.file.read();
      await incoming.sealed;
      yield* openFile(aes, incoming.binding, readStaged(staging, stagedAs(incoming)));
    },

    sealOriginal: (incoming: IncomingFile, onStaged: (bytes: number) => void) =>
      limit(stageFile, incoming, onStaged),

    /** Replaces the picker's copy with ciphertext, or checks that an earlier run did. */
    sealCopy: (incoming: IncomingFile): Promise<boolean> =>
      intake.hasCopy(incoming.file.id)
        ? limit(replaceCopy, incoming).catch(() => false)
        : opensWhole(
            openFile(aes, incoming.binding, readStaged(staging, stagedAs(incoming))),
            incoming.leaving.signal,
          ),
  };
}
