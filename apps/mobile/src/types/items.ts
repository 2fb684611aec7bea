import type { ItemMeta, Post } from '@sealpost/client';
import type { Bytes, Pieces } from '@sealpost/sealing';

export interface PickedFile extends ItemMeta {
  plainBytes: number;
  read(): Pieces;
  /** Deletes the copy that the picker made, if it made one. */
  wipe(): void;
}

/** A decrypted file that a viewer or another app can read, until it is wiped. */
export interface PlainCopy {
  uri: string;
  /** Opens the share sheet, or starts the browser's download. */
  handOver(): Promise<void>;
  wipe(): void;
}

/** A stretch of an upload's ciphertext, kept on the device and sent in one request. */
export interface StagedPart {
  bytes(): Promise<Bytes>;
  post(signal: AbortSignal, onProgress: (sentBytes: number) => void): Post;
}

export interface Staging {
  /** False if another tab is already looking after this upload. */
  claim(itemId: string): Promise<boolean>;
  /** The chunks' buffers are given away. */
  write(itemId: string, offset: number, chunks: Bytes[]): Promise<void>;
  /** Rejects if no part starts at this offset. */
  partAt(itemId: string, offset: number): Promise<StagedPart>;
  remove(itemId: string): Promise<void>;
}
