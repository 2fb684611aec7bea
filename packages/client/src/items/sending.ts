import { isRefusal, type UploadState } from '@sealpost/contract';
import { Unreachable } from '../http/api';
import type { OpenVault } from '../open-vault';
import type { QueuedUpload, QueueState, UploadStatus } from './queue-state';
import { growthOf, lackOfRoom } from './room';
import { EditConflict, transfers } from './transfer';
import type { Upload } from './upload';

const SHORTEST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 60_000;

/** Whether the same request may well succeed later. */
export const mayPass = (failure: unknown) =>
  failure instanceof Unreachable ||
  isRefusal(failure, 'signed_out', 'locked') ||
  (isRefusal(failure) && (failure.status === 429 || failure.status >= 500));

/** Undefined for a failure of the device's own. */
function statusAfter(failure: unknown, { edit }: Upload): UploadStatus | undefined {
  if (failure instanceof EditConflict) return 'conflict';
  if (failure instanceof Unreachable) return 'offline';
  if (!isRefusal(failure)) return undefined;
  if (failure.status === 402) return 'no-room';
  // An edit gives way to one that another device began later. The next try shows whether that one was finished.
  if (edit && failure.code === 'not_found') return 'busy';
  return mayPass(failure) ? 'busy' : 'refused';
}

const lackFor = ({ upload }: QueuedUpload, { contents }: OpenVault) =>
  lackOfRoom(contents, contents.usage, growthOf(upload, contents));

/** Gives a function that keeps trying for as long as a failure may pass. It gives nothing if the upload stops short. */
export function sending(state: QueueState) {
  const { store, events, report, progressOf, vaultOf, until } = state;
  const transfer = transfers(state);

  async function pause({ leaving }: QueuedUpload, milliseconds: number) {
    const { nudges } = store.getState();
    // Without this, two failing uploads would nudge each other in a tight loop.
    await new Promise((resolve) => setTimeout(resolve, SHORTEST_PAUSE_MS));
    const over = new AbortController();
    const timer = setTimeout(() => over.abort(), milliseconds - SHORTEST_PAUSE_MS);
    await until(over.signal, (now) => now.nudges !== nudges || leaving.signal.aborted).catch(() => undefined);
    clearTimeout(timer);
  }

  async function waitForRoom(queued: QueuedUpload, announce: boolean) {
    await vaultOf(queued)
      ?.refresh()
      .catch(() => undefined);
    const unlocked = vaultOf(queued);
    const lack = unlocked && lackFor(queued, unlocked);
    if (lack && announce) events.onNoRoom?.(lack.message);
    await until(queued.leaving.signal, () => {
      const vault = vaultOf(queued);
      return vault && !lackFor(queued, vault);
    }).catch(() => undefined);
  }

  /** Several uploads can meet a limit together, and one prompt is enough. */
  const isAnyWaitingForRoom = ({ accountId }: QueuedUpload) =>
    store
      .getState()
      .queue.some((other) => other.accountId === accountId && progressOf(other)?.status === 'no-room');

  return async function keepSending(queued: QueuedUpload): Promise<UploadState | undefined> {
    let previous: UploadStatus | undefined;
    for (let failures = 0; !queued.leaving.signal.aborted; failures++) {
      const sentBefore = progressOf(queued)?.sentBytes ?? 0;
      try {
        return await transfer(queued);
      } catch (failure) {
        if (queued.leaving.signal.aborted) break;
        const status = statusAfter(failure, queued.upload);
        if (!status || !(failure instanceof Error)) throw failure;
        const announce = !isAnyWaitingForRoom(queued);
        report(queued, { status, failure });
        if (status === 'conflict' || status === 'refused') break;
        if (status === 'no-room') await waitForRoom(queued, announce);
        if (status !== previous || (progressOf(queued)?.sentBytes ?? 0) > sentBefore) failures = 0;
        previous = status;
      }
      await pause(queued, Math.min(SHORTEST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS));
    }
    return undefined;
  };
}
