import { createStore } from 'zustand/vanilla';
import type { Api } from '../http/api';
import type { Item } from '../vault/contents';
import type { OpenVault } from '../open-vault';
import type { NewFile, UploadDevice } from './device';
import type { Upload } from './upload';

export interface IncomingFile extends NewFile {
  /** Aborted once the file is left out, or leaves the queue. */
  leaving: AbortController;
  /** Set if sealing began before the file was added. Resolves to whether all of its ciphertext is on the device. */
  sealed?: Promise<boolean>;
  /** Its sealed thumbnail, if one can be drawn. It never rejects. */
  thumbnail?: Promise<string | undefined>;
}

export interface HeldFile extends IncomingFile {
  title: string;
}

export interface QueuedUpload {
  /** The item's id, or for an edit the new version's. */
  id: string;
  upload: Upload;
  accountId: string;
  queuedAt: string;
  /** Aborted once the upload leaves the queue. */
  leaving: AbortController;
  /** The latest request for room. The server may carry it out even after a cancellation. */
  reserving?: Promise<unknown>;
  thumbnail?: Promise<string | undefined>;
}

export type UploadStatus =
  | 'queued'
  | 'sending'
  // These three are tried again by themselves.
  | 'offline'
  | 'busy'
  | 'no-room'
  /** An edit of a message that was changed or deleted meanwhile. It waits for the owner's choice. */
  | 'conflict'
  /** Waits for the owner to try again. */
  | 'refused'
  /** It has no whole ciphertext, so it must be added afresh. */
  | 'lost';

export interface UploadProgress {
  /** How much of the ciphertext is on this device, ready to send. */
  stagedBytes: number;
  /** Runs ahead of `stagedBytes` for a file that is sent only once all of it is sealed. */
  sealedBytes?: number;
  sentBytes: number;
  status: UploadStatus;
  /** Why it is neither queued nor sending. */
  failure?: Error;
}

export interface Uploads {
  /** Oldest first, for every account that has been unlocked since the start. */
  queue: QueuedUpload[];
  /** By upload id. It is apart from the queue so that progress redraws one row, not the list. */
  progress: Record<string, UploadProgress | undefined>;
  /** Files that were chosen but not yet added. They outlast a lock, which a long visit to the picker brings about. */
  picks: HeldFile[];
  /** Items whose upload was cancelled, until the server has given their room back. */
  cancelledIds: string[];
  /** Whether what the signed-in account left on the device has been read. */
  resumed: boolean;
  /** Holds no key, so it outlasts a lock. */
  sender: { accountId: string; api: Api } | null;
  vault: OpenVault | null;
  /** Goes up whenever waiting uploads should try again at once. */
  nudges: number;
}

/** What the owner should hear of, whichever screen they are on. Only an unlocked vault has events. */
export interface QueueEvents {
  onNoRoom?(reason: string): void;
  onCancelledTooLate?(item: Item): void;
}

export type QueueState = ReturnType<typeof queueState>;

/** What the parts of the upload queue share. */
export function queueState(device: UploadDevice, events: QueueEvents) {
  const store = createStore<Uploads>(() => ({
    queue: [],
    progress: {},
    picks: [],
    cancelledIds: [],
    resumed: false,
    sender: null,
    vault: null,
    nudges: 0,
  }));

  const progressOf = ({ id }: QueuedUpload) => store.getState().progress[id];

  return {
    device,
    events,
    store,
    progressOf,
    /** The `leaving` of each upload that left because the server has all of it. */
    arrived: new WeakSet<AbortController>(),

    find: (id: string) => store.getState().queue.find((queued) => queued.id === id),

    /** The account's vault, if it is the one that is unlocked. */
    vaultOf({ accountId }: { accountId: string }) {
      const { vault, sender } = store.getState();
      return (sender?.accountId === accountId && vault) || undefined;
    },

    report(queued: QueuedUpload, change: Partial<UploadProgress>) {
      const before = progressOf(queued);
      // A call that was on its way when the upload stopped must not undo what is shown.
      if (!before || queued.leaving.signal.aborted) return;
      store.setState(({ progress }) => ({
        progress: { ...progress, [queued.id]: { ...before, ...change } },
      }));
    },

    nudge: () => store.setState(({ nudges }) => ({ nudges: nudges + 1 })),

    /** Waits until `find` gives something, and rejects if `signal` is aborted first. */
    until<Found>(signal: AbortSignal, find: (state: Uploads) => Found | false | null | undefined) {
      return new Promise<Found>((resolve, reject) => {
        function look() {
          const found = !signal.aborted && find(store.getState());
          if (!found && !signal.aborted) return;
          unsubscribe();
          signal.removeEventListener('abort', look);
          if (found) resolve(found);
          else reject(new Error('The upload was stopped.'));
        }
        const unsubscribe = store.subscribe(look);
        signal.addEventListener('abort', look);
        look();
      });
    },
  };
}
