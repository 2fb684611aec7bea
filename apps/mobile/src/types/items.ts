import type { ItemMeta, Post } from '@sealpost/client';
import type { RemoteFile } from '@sealpost/client/remote-file';
import type { Bytes, FileBinding, Pieces } from '@sealpost/sealing';

export interface PickedFile extends ItemMeta {
  /** Of the item that it will become. */
  id: string;
  plainBytes: number;
  read(): Pieces;
}

/** A picked file with its own key, which is all that sealing it takes. */
export interface NewFile {
  accountId: string;
  binding: FileBinding;
  file: PickedFile;
}

/** A decrypted file that a viewer or another app can read, until it is wiped. */
export interface PlainCopy {
  uri: string;
  /** Opens the share sheet, or starts the browser's download. */
  handOver(): Promise<void>;
  wipe(): void;
}

/** For reading an item outside the app's own code, as a browser's relay does. */
export interface Download {
  remote: RemoteFile;
  signal: AbortSignal;
  onProgress(bytes: number): void;
  /** For a failure after the receiver has answered, such as in the middle of a video. */
  onFailure(failure: unknown): void;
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
  /**
   * Rejects if no part starts at this offset. Where parts can be joined without copying, it is followed by
   * those that start before `joinUntil`, which must all be written.
   */
  partAt(itemId: string, offset: number, joinUntil?: number): Promise<StagedPart>;
  remove(itemId: string): Promise<void>;
}
