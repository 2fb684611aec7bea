// A browser lets hundreds of megabytes of spent buffers pile up, and Node collects its whole heap for every few dozen.
// Moving one into a message that goes nowhere frees it at once. `ArrayBuffer.transfer` does not, as Chromium keeps a
// hold of its own. Not for the phone, which has no MessageChannel.
import type { Bytes } from './keys';

let nowhere: MessagePort | undefined;

/** Frees the buffer behind `bytes`, unless other bytes share it. `bytes` is empty afterwards. */
export function free(bytes: Bytes): void {
  if (bytes.length === 0 || bytes.length !== bytes.buffer.byteLength) return;
  if (!nowhere) {
    const { port1, port2 } = new MessageChannel();
    port2.close();
    nowhere = port1;
  }
  nowhere.postMessage(null, [bytes.buffer]);
}

/** Takes pieces in order, and frees each, or hands it to `onSpent`, once `lagBytes` more have come after it. */
export function freeBehind(lagBytes: number, onSpent = free): (piece: Bytes) => void {
  const recent: Bytes[] = [];
  let heldBytes = 0;
  return (piece) => {
    recent.push(piece);
    heldBytes += piece.length;
    for (let [oldest] = recent; oldest && heldBytes - oldest.length >= lagBytes; [oldest] = recent) {
      recent.shift();
      heldBytes -= oldest.length;
      onSpent(oldest);
    }
  };
}

/** Far more than the cipher holds of its input: a few chunks. */
const CIPHER_LAG_BYTES = 2 * 1024 * 1024;
const PIECE_BYTES = 512 * 1024;

/** Undefined where the streams of files and responses cannot fill a given buffer, as in Safari. */
function fillingReaderOf(stream: ReadableStream<Bytes>) {
  try {
    return stream.getReader({ mode: 'byob' });
  } catch {
    return undefined;
  }
}

/** Comes short only at the end of the stream. */
async function fill(reader: ReadableStreamBYOBReader, buffer: ArrayBuffer): Promise<Bytes> {
  let length = 0;
  while (length < buffer.byteLength) {
    const { done, value } = await reader.read(new Uint8Array(buffer, length));
    if (!value) throw new Error('The stream was cancelled.');
    ({ buffer } = value);
    length += value.length;
    if (done) break;
  }
  return new Uint8Array(buffer, 0, length);
}

/**
 * Reads one file's streams, one after another, for `sealFile` or `openFile`. Nothing else may keep the pieces:
 * their buffers are filled again, which halves the cost of reading, or else freed.
 */
export function cipherFeed(): (stream: ReadableStream<Bytes>) => AsyncGenerator<Bytes> {
  const spares: ArrayBuffer[] = [];
  const recycle = freeBehind(CIPHER_LAG_BYTES, ({ buffer }) => void spares.push(buffer));
  const free = freeBehind(CIPHER_LAG_BYTES);

  async function* refilling(reader: ReadableStreamBYOBReader) {
    for (let full = true; full;) {
      const piece = await fill(reader, spares.pop() ?? new ArrayBuffer(PIECE_BYTES));
      full = piece.length === PIECE_BYTES;
      if (piece.length > 0) yield piece;
      recycle(piece);
    }
  }

  async function* freeing(reader: ReadableStreamDefaultReader<Bytes>) {
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      yield piece.value;
      free(piece.value);
    }
  }

  return (stream) => {
    const reader = fillingReaderOf(stream);
    return reader ? refilling(reader) : freeing(stream.getReader());
  };
}
