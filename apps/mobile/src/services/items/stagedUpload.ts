import { UPLOAD_CHUNK_BYTES, type Upload } from '@sealpost/client';
import type { Bytes } from '@sealpost/sealing';
import { staging } from './staging';

type Staged = { item: Pick<Upload['item'], 'id' | 'sizeBytes'> };

async function* intoParts(sealed: AsyncIterable<Bytes>) {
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
  { item }: Staged,
  sealed: AsyncIterable<Bytes>,
  onStaged: (bytes: number) => void,
) {
  let writing = Promise.resolve();
  try {
    for await (const { chunks, start, end, last } of intoParts(sealed)) {
      await writing;
      if (last ? end !== item.sizeBytes : end >= item.sizeBytes)
        throw new Error('The file changed while it was being read.');
      // The next part is sealed while this one is written.
      writing = staging.write(item.id, start, chunks).then(() => onStaged(end));
      writing.catch(() => undefined);
    }
  } finally {
    await writing;
  }
}

export async function* readStaged({ item }: Staged) {
  for (let offset = 0; offset < item.sizeBytes;) {
    const bytes = await (await staging.partAt(item.id, offset)).bytes();
    if (bytes.length === 0) return;
    offset += bytes.length;
    yield bytes;
  }
}
