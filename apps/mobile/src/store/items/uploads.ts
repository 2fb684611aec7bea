import type { Api, OpenVault, Upload } from '@sealpost/client';
import { create } from 'zustand';

export interface QueuedUpload {
  upload: Upload;
  accountId: string;
  queuedAt: string;
  /** Aborted once the upload leaves the queue. */
  leaving: AbortController;
}

export interface UploadProgress {
  /** How much of the ciphertext is on this device, ready to send. */
  stagedBytes: number;
  /** Runs ahead of `stagedBytes` for a file that is sent only once all of it is sealed. */
  sealedBytes?: number;
  sentBytes: number;
  /** A `refused` upload can be tried again. A `lost` one has no whole ciphertext, so it must be added afresh. */
  status: 'queued' | 'sending' | 'waiting' | 'refused' | 'lost';
  problem?: string;
}

interface Uploads {
  /** Oldest first, for every account that has been unlocked since the app started. */
  queue: QueuedUpload[];
  /** By item id. It is apart from the queue so that progress redraws one row, not the list. */
  progress: Record<string, UploadProgress | undefined>;
  /** Holds no key, so it outlasts a lock. */
  sender: { accountId: string; api: Api } | null;
  /** Goes up whenever waiting uploads should try again at once. */
  nudges: number;
}

export const useUploads = create<Uploads>(() => ({ queue: [], progress: {}, sender: null, nudges: 0 }));

export const idOf = ({ upload }: QueuedUpload) => upload.item.id;

export const queuedWithId = (itemId: string) =>
  useUploads.getState().queue.find((one) => idOf(one) === itemId);

export const uploadsOf = (vault: OpenVault) =>
  useUploads
    .getState()
    .queue.flatMap(({ upload, accountId }) => (accountId === vault.contents.account.id ? upload : []));

export const progressOf = (queued: QueuedUpload) => useUploads.getState().progress[idOf(queued)];

export function report(queued: QueuedUpload, change: Partial<UploadProgress>) {
  const before = progressOf(queued);
  // A call that was on its way when the upload stopped must not undo what is shown.
  if (!before || queued.leaving.signal.aborted) return;
  useUploads.setState(({ progress }) => ({
    progress: { ...progress, [idOf(queued)]: { ...before, ...change } },
  }));
}

export const nudgeUploads = () => useUploads.setState(({ nudges }) => ({ nudges: nudges + 1 }));

/** Waits until `find` gives something, and rejects if `signal` is aborted first. */
export function untilUploads<Found>(
  signal: AbortSignal,
  find: (state: Uploads) => Found | false | null,
): Promise<Found> {
  return new Promise((resolve, reject) => {
    function look() {
      const found = !signal.aborted && find(useUploads.getState());
      if (!found && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', look);
      if (found) resolve(found);
      else reject(new Error('The upload was stopped.'));
    }
    const unsubscribe = useUploads.subscribe(look);
    signal.addEventListener('abort', look);
    look();
  });
}
