import type { ItemType } from '@sealpost/contract/links';
import type { Transfer } from '@sealpost/saving';

export interface Savable {
  fileName: string;
  /** Once decrypted. */
  sizeBytes: number;
  /** Resolves once all of the file has been authenticated and saved, with where to find it if that is not the downloads. */
  save(transfer: Transfer): Promise<string | void>;
}

/** An item to show. Nothing in this folder makes a request: every byte comes through these functions. */
export interface ShownItem extends Savable {
  id: string;
  type: ItemType;
  title: string;
  /** As the sender's device gave it, so not to be trusted. */
  mimeType: string;
  /** The day that it was written, as a date or an instant. */
  writtenAt?: string;
  /** All of it, decrypted, as a blob of the given type. */
  blob(type: string, transfer: Transfer): Promise<Blob>;
  /** An address that plays a recording without holding it whole, good until `signal` aborts. Without one, `blob` is used. */
  stream?(
    type: string,
    playing: { signal: AbortSignal; onFailure(error: unknown): void },
  ): Promise<string | undefined>;
  /** A small JPEG of a photo or a video. */
  thumbnail?(signal: AbortSignal): Promise<Blob | undefined>;
  /** Turns this photo into one that the browser can draw. It is called only when the browser has failed to. */
  convert?(photo: Blob): Promise<Blob>;
}
