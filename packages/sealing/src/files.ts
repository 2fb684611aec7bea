import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { cannotOpen } from './errors';
import { checkVersion, FORMAT_VERSION, NONCE_BYTES, TAG_BYTES } from './format';
import { deriveKey, randomBytes, type Bytes, type Key } from './keys';
import { CHUNKS_IN_FLIGHT, intoChunks, joinPieces, type Chunk, type Pieces } from './pieces';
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
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

export const sealedSize = (plainBytes: number): number =>
  HEADER_BYTES + plainBytes + Math.max(1, Math.ceil(plainBytes / CHUNK_BYTES)) * TAG_BYTES;

export const plainSize = (sealedBytes: number): number =>
  sealedBytes - HEADER_BYTES - Math.ceil((sealedBytes - HEADER_BYTES) / SEALED_CHUNK_BYTES) * TAG_BYTES;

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
async function* throughCipher(chunks: AsyncIterable<Chunk>, apply: (chunk: Chunk) => Promise<Bytes>) {
  const inFlight: Promise<Bytes>[] = [];
  for await (const chunk of chunks) {
    const result = apply(chunk);
    // A failure is thrown when its turn comes; until then it must not count as unhandled.
    result.catch(() => undefined);
    inFlight.push(result);
    const ready = inFlight.splice(0, chunk.last ? inFlight.length : inFlight.length - CHUNKS_IN_FLIGHT + 1);
    for (const next of ready) yield await next;
  }
}

/**
 * Yields the header and then each sealed chunk. Every call draws a new salt, so an interrupted upload
 * must resume from stored output or start again from its first byte. A given `salt` must never meet other content.
 */
export async function* sealFile(
  aes: Aes,
  binding: FileBinding,
  plain: Pieces,
  salt = randomBytes(SALT_BYTES),
): AsyncGenerator<Bytes> {
  const header = concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), salt);
  const cipher = await aes(fileKey(binding, header));
  let index = 0;
  yield header;
  yield* throughCipher(intoChunks(plain, CHUNK_BYTES), ({ bytes, last }) =>
    cipher.seal(chunkNonce(index++, last), bytes),
  );
}

async function chunkOpener(aes: Aes, binding: FileBinding, header: Bytes) {
  if (!equalBytes(header.subarray(0, MAGIC.length), MAGIC)) throw cannotOpen();
  checkVersion(header[MAGIC.length]);
  const cipher = await aes(fileKey(binding, header));
  return (index: number, { bytes, last }: Chunk) =>
    cipher.open(chunkNonce(index, last), bytes).catch(() => Promise.reject(cannotOpen()));
}

/** Yields only authenticated chunks, but a file is whole only if this ends without throwing. */
export async function* openFile(aes: Aes, binding: FileBinding, sealed: Pieces): AsyncGenerator<Bytes> {
  const chunks = intoChunks(sealed, SEALED_CHUNK_BYTES, HEADER_BYTES);
  // The body drains `chunks`, so it runs once; it is a loop so that a failure closes the source.
  for await (const header of chunks) {
    if (header.last) throw cannotOpen();
    const open = await chunkOpener(aes, binding, header.bytes);
    let index = 0;
    yield* throughCipher(chunks, (chunk) => open(index++, chunk));
  }
}

/** A sealed file that can be read from any offset. */
interface SeekableFile {
  sealedBytes: number;
  read(start: number, end: number): Pieces;
}

/** Yields the plaintext from `start` up to `end`, reading only the chunks that hold it. For seeking in a video. */
export async function* openFileRange(
  aes: Aes,
  binding: FileBinding,
  file: SeekableFile,
  start: number,
  end: number,
): AsyncGenerator<Bytes> {
  const open = await chunkOpener(aes, binding, await joinPieces(file.read(0, HEADER_BYTES)));
  const sealedOffset = (chunk: number) =>
    Math.min(HEADER_BYTES + chunk * SEALED_CHUNK_BYTES, file.sealedBytes);
  let index = Math.floor(start / CHUNK_BYTES);
  let at = index * CHUNK_BYTES;
  const sealed = file.read(sealedOffset(index), sealedOffset(Math.ceil(end / CHUNK_BYTES)));
  const opened = throughCipher(intoChunks(sealed, SEALED_CHUNK_BYTES), ({ bytes }) =>
    open(index, { bytes, last: sealedOffset(++index) === file.sealedBytes }),
  );
  for await (const plain of opened) {
    yield plain.subarray(Math.max(0, start - at), end - at);
    at += plain.length;
  }
  if (at < end) throw cannotOpen();
}
