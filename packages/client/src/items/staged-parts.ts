import type { Bytes } from '@sealpost/sealing';
import type { Staging } from './device';
import { UPLOAD_CHUNK_BYTES } from './upload';

interface Staged {
  id: string;
  sizeBytes: number;
}

export async function* intoParts(sealed: AsyncIterable<Bytes>) {
  let part = { chunks: [] as Bytes[], start: 0, end: 0 };
  for await (const chunk of sealed) {
    if (part.end - part.start >= UPLOAD_CHUNK_BYTES) {
      yield { ...part, last: false };
      part = { chunks: [], start: part.end, end: part.end };
    }
    part.chunks.push(chunk);
    part.end += chunk.length;
  }
  yield { ...part, last: true };
}

/** Writes ciphertext to the device part by part. `onStaged` hears how much can be sent. */
export async function stage(
  staging: Staging,
  { id, sizeBytes }: Staged,
  sealed: AsyncIterable<Bytes>,
  onStaged: (bytes: number) => void,
) {
  let writing = Promise.resolve();
  try {
    for await (const { chunks, start, end, last } of intoParts(sealed)) {
      await writing;
      if (last ? end !== sizeBytes : end >= sizeBytes)
        throw new Error('The file changed while it was being read.');
      // The next part is sealed while this one is written.
      writing = staging.write(id, start, chunks).then(() => onStaged(end));
      writing.catch(() => undefined);
    }
  } finally {
    await writing;
  }
}

export async function* readStaged(staging: Staging, { id, sizeBytes }: Staged) {
  for (let offset = 0; offset < sizeBytes;) {
    const bytes = await (await staging.partAt(id, offset)).bytes();
    if (bytes.length === 0) return;
    offset += bytes.length;
    yield bytes;
  }
}
