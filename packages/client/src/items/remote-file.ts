import {
  nobleAes,
  openFile,
  openFileRange,
  webCryptoAes,
  type Bytes,
  type FileBinding,
} from '@sealpost/sealing';
import { resumingDownload } from '../http/resuming-download';

export { Unreachable } from '../http/api';

/** All that it takes to download and open one stored version of an item. It holds that item's key, and no other. */
export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  binding: FileBinding;
  sealedBytes: number;
}

export interface ReadOptions {
  signal?: AbortSignal;
  /** Of the decrypted file: from `start` up to, but not including, `end`. */
  range?: { start: number; end: number };
}

/**
 * Downloads and decrypts with flat memory, where `fetch` streams: not on the phone.
 * The bytes are whole only if this ends without throwing.
 */
export function openRemoteFile(
  { url, headers, binding, sealedBytes }: RemoteFile,
  { signal, range }: ReadOptions = {},
): AsyncGenerator<Bytes> {
  const aes = 'subtle' in globalThis.crypto ? webCryptoAes : nobleAes;
  const read = (start: number, end: number) => resumingDownload({ url, headers, signal }, start, end);
  return range
    ? openFileRange(aes, binding, { sealedBytes, read }, range.start, range.end)
    : openFile(aes, binding, read(0, sealedBytes));
}
