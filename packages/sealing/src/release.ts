// A browser lets hundreds of megabytes of spent buffers pile up before it collects them. Moving one into a
// message that goes nowhere frees it at once. Not for the phone, which has no MessageChannel.

let nowhere: MessagePort | undefined;

/** Frees the buffer behind `bytes`, unless other bytes share it. `bytes` is empty afterwards. */
export function release(bytes: Uint8Array<ArrayBuffer>): void {
  if (bytes.length === 0 || bytes.length !== bytes.buffer.byteLength) return;
  if (!nowhere) {
    const { port1, port2 } = new MessageChannel();
    port2.close();
    nowhere = port1;
  }
  nowhere.postMessage(null, [bytes.buffer]);
}

/** Takes pieces in order, and frees each once `lagBytes` more have come after it. */
export function releaseBehind(lagBytes: number): (piece: Uint8Array<ArrayBuffer>) => void {
  const recent: Uint8Array<ArrayBuffer>[] = [];
  let heldBytes = 0;
  return (piece) => {
    recent.push(piece);
    heldBytes += piece.length;
    for (let [oldest] = recent; oldest && heldBytes - oldest.length >= lagBytes; [oldest] = recent) {
      recent.shift();
      heldBytes -= oldest.length;
      release(oldest);
    }
  };
}

/** Far more than the cipher holds of its input: a few chunks. */
const CIPHER_LAG_BYTES = 4 * 1024 * 1024;

/** For `sealFile` and `openFile` to read from, when nothing else keeps the pieces. */
export async function* releasedOnceRead(pieces: AsyncIterable<Uint8Array<ArrayBuffer>>) {
  const done = releaseBehind(CIPHER_LAG_BYTES);
  for await (const piece of pieces) {
    yield piece;
    done(piece);
  }
}
