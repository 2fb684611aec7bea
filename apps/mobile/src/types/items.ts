import type { RemoteFile } from '@sealpost/client/remote-file';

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
