import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { cannotOpen } from './errors';
import { checkVersion, FORMAT_VERSION, NONCE_BYTES, TAG_BYTES } from './format';
import { deriveKey, randomBytes, type Bytes, type Key } from './keys';
import { intoChunks, type Chunk, type Pieces } from './pieces';
import type { Aes } from './platform';

/** One stored version of one item. */
export interface FileBinding {
  itemKey: Key;
  itemId: string;
  versionId: string;
}

export const CHUNK_BYTES = 256 * 1024;
const MAGIC = Uint8Array.of(0x53, 0x45, 0x41, 0x4c, 0x50, 0x53, 0x54); // "SEALPST"
const SALT_BYTES = 32;
const HEADER_BYTES = MAGIC.length + 1 + SALT_BYTES;
const CHUNKS_IN_FLIGHT = 8;

export const sealedSize = (plainBytes: number): number =>
  HEADER_BYTES + plainBytes + Math.max(1, Math.ceil(plainBytes / CHUNK_BYTES)) * TAG_BYTES;

export const plainSize = (sealedBytes: number): number =>
  sealedBytes -
  HEADER_BYTES -
  Math.ceil((sealedBytes - HEADER_BYTES) / (CHUNK_BYTES + TAG_BYTES)) * TAG_BYTES;

const fileKey = ({ itemKey, itemId, versionId }: FileBinding, header: Bytes) =>
  deriveKey(extract(sha256, itemKey, header), 'file', itemId, versionId);

/** The STREAM construction (Hoang, Reyhanitabar, Rogaway and Vizár, 2015): a counter, then a last-chunk flag. */
function chunkNonce(index: number, last: boolean): Bytes {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(NONCE_BYTES - 5, index);
  nonce[NONCE_BYTES - 1] = Number(last);
  return nonce;
}

/** Keeps a few chunks in the cipher at once, so that reading, AES and writing overlap. */
async function* throughCipher(
  chunks: AsyncIterable<Chunk>,
  apply: (nonce: Bytes, bytes: Bytes) => Promise<Bytes>,
) {
  const inFlight: Promise<Bytes>[] = [];
  let index = 0;
  for await (const { bytes, last } of chunks) {
    const result = apply(chunkNonce(index++, last), bytes);
    // A failure is thrown when its turn comes; until then it must not count as unhandled.
    result.catch(() => undefined);
    inFlight.push(result);
    const ready = inFlight.splice(0, last ? inFlight.length : inFlight.length - CHUNKS_IN_FLIGHT + 1);
    for (const next of ready) yield await next;
  }
}

/**
 * Yields the header and then each sealed chunk. Every call draws a new salt, so an interrupted upload
 * must resume from stored output or start again from its first byte.
 */
export async function* sealFile(aes: Aes, binding: FileBinding, plain: Pieces): AsyncGenerator<Bytes> {
  const header = concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), randomBytes(SALT_BYTES));
  const cipher = await aes(fileKey(binding, header));
  yield header;
  yield* throughCipher(intoChunks(plain, CHUNK_BYTES), (nonce, bytes) => cipher.seal(nonce, bytes));
}

/** Yields only authenticated chunks, but a file is whole only if this ends without throwing. */
export async function* openFile(aes: Aes, binding: FileBinding, sealed: Pieces): AsyncGenerator<Bytes> {
  const chunks = intoChunks(sealed, CHUNK_BYTES + TAG_BYTES, HEADER_BYTES);
  for await (const { bytes: header, last } of chunks) {
    if (last || !equalBytes(header.subarray(0, MAGIC.length), MAGIC)) throw cannotOpen();
    checkVersion(header[MAGIC.length]);
    const cipher = await aes(fileKey(binding, header));
    // This drains `chunks`, so the loop runs once; it is a loop so that a failure closes the source.
    yield* throughCipher(chunks, (nonce, bytes) =>
      cipher.open(nonce, bytes).catch(() => Promise.reject(cannotOpen())),
    );
  }
}
