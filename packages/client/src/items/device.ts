import type { Bytes, FileBinding, Pieces, Platform } from '@sealpost/sealing';
import type { Post } from '../http/api';
import type { ItemMeta } from './records';

export interface PickedFile extends ItemMeta {
  /** Of the item that it will become. */
  id: string;
  plainBytes: number;
  read(): Pieces;
  /** It was made in the app, so it has no original anywhere else. */
  recorded?: boolean;
  /** In a browser, the file itself, which a thumbnail is drawn from. */
  original?: Blob;
}

/** A picked file with its own key, which is all that sealing it takes. */
export interface NewFile {
  accountId: string;
  binding: FileBinding;
  file: PickedFile;
}

/** A stretch of an upload's ciphertext, kept on the device and sent in one request. */
export interface StagedPart {
  bytes(): Promise<Bytes>;
  post(signal: AbortSignal, onProgress: (sentBytes: number) => void): Post;
}

/** Where ciphertext waits until the server has it. */
export interface Staging {
  /** False if another tab is already looking after this upload. */
  claim(uploadId: string): Promise<boolean>;
  /** The chunks' buffers are given away. */
  write(uploadId: string, offset: number, chunks: Bytes[]): Promise<void>;
  /**
   * Rejects if no part starts at this offset. Where parts can be joined without copying, it is followed by
   * those that start before `joinUntil`, which must all be written.
   */
  partAt(uploadId: string, offset: number, joinUntil?: number): Promise<StagedPart>;
  remove(uploadId: string): Promise<void>;
}

/** The plaintext copies that a phone's pickers make, and the notes that let a start after a crash seal them. */
export interface Intake {
  hasCopy(itemId: string): boolean;
  wipeCopy(itemId: string): void;
  remember(file: NewFile): Promise<void>;
  /** Deletes both the copy and the note. */
  forget(itemId: string): Promise<void>;
  /** What was being taken in when the app last closed. */
  interrupted(): Promise<NewFile[]>;
}

/** For a device that reads the originals where they are, and loses sight of them when it closes. */
export const noIntake: Intake = {
  hasCopy: () => false,
  wipeCopy() {},
  async remember() {},
  async forget() {},
  interrupted: async () => [],
};

/** Rows of text that outlast a restart. Calls take effect in the order in which they were made. */
export interface StoredRows {
  read(): Promise<Map<string, string>>;
  /** A row given as undefined is removed. */
  change(rows: [string, string | undefined][]): Promise<void>;
}

/** All that the upload queue needs of the device that it runs on. */
export interface UploadDevice {
  aes: Platform['aes'];
  staging: Staging;
  intake: Intake;
  /** A JPEG of at most MAX_THUMBNAIL_BYTES, if the file has a picture. A picker's copy is kept until this has settled. */
  drawThumbnail?(file: PickedFile): Promise<Bytes | undefined>;
  rows(name: 'uploads' | 'cancelled-uploads', accountId: string): StoredRows;
}
