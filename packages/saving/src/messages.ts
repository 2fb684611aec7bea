// What pages and the relay say to each other.
import { Unreachable, type ReadOptions, type RemoteFile } from '@sealpost/client/remote-file';
import { isRefusal, Refusal } from '@sealpost/contract/links';
import { SealingError, type SealingFault } from '@sealpost/sealing';
import type { Content } from './content';

/** Addresses under this are answered by the relay, and never reach the server. */
export const RELAY_PATH = '/r/decrypted/';

/** The cache of the web app's own files, and the address under which it holds the app's one document. */
export const APP_CACHE = 'sealpost.app';
export const APP_DOCUMENT = '/';

/** From the relay to every open page, with a port for the rest. */
export interface FileWanted {
  url: string;
  range: string | null;
}

/** The reply of the one page that offered the file. Any later message from it stops the response. */
export interface Order {
  status: number;
  headers: Record<string, string>;
  body: { content: Content } | { file: RemoteFile; range: ReadOptions['range'] };
}

/** An error loses its class and fields in a message. */
type Failure = ReturnType<Refusal['toJSON']> | { fault: SealingFault; message: string } | 'unreachable';

/** Bytes done so far, then how it ended. `unwanted`: the download was cancelled, or the video was skipped in. */
export type Report = number | 'done' | 'unwanted' | { failure: Failure };

export function packFailure(error: unknown): Failure {
  if (isRefusal(error)) return error.toJSON();
  return error instanceof SealingError ? { fault: error.fault, message: error.message } : 'unreachable';
}

export function unpackFailure(failure: Failure): Error {
  if (failure === 'unreachable') return new Unreachable();
  return 'fault' in failure
    ? new SealingError(failure.fault, failure.message)
    : new Refusal(failure.code, failure.details, failure.message);
}
