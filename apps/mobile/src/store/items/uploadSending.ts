import { chunkRequest, reserveUpload, sendUpload, Unreachable, type Api } from '@sealpost/client';
import { isRefusal, routes } from '@sealpost/contract';
import pLimit from 'p-limit';
import { staging } from '@/services/items/staging';
import { promptUpgrade } from '../prompts';
import { useSession } from '../session';
import { idOf, progressOf, report, untilUploads, useUploads, type QueuedUpload } from './uploads';

const SHORTEST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 60_000;

// Two at a time, so that a letter does not wait behind a film.
const inSendingTurn = pLimit(2);

export function vaultOf({ accountId }: QueuedUpload) {
  const { vault } = useSession.getState();
  return vault?.contents.account.id === accountId ? vault : undefined;
}

const mayPass = (failure: unknown) =>
  failure instanceof Unreachable ||
  isRefusal(failure, 'signed_out', 'locked', 'rate_limited', 'server_error', 'unavailable');

async function sendOnce(queued: QueuedUpload, api: Api, signal: AbortSignal) {
  const { upload } = queued;
  const reserve = () => vaultOf(queued)?.items.reserve(upload) ?? reserveUpload(api, upload);

  async function sendFrom(offset: number) {
    report(queued, { status: 'sending', sentBytes: offset });
    await untilUploads(signal, () => (progressOf(queued)?.stagedBytes ?? 0) > offset);
    const part = await staging.partAt(idOf(queued), offset);
    const post = part.post(signal, (bytes) => report(queued, { sentBytes: offset + bytes }));
    return api.postWith(routes.uploadChunk, chunkRequest(upload, offset), post, signal);
  }

  // Reserved before its turn comes, so that the item can go into a package at once.
  const reserved = await reserve();
  report(queued, { status: 'queued', sentBytes: reserved.receivedBytes });
  const finished = await inSendingTurn(() => sendUpload(reserved, upload, { reserve, sendFrom }));
  vaultOf(queued)?.items.remember(finished);
}

/** One try, which ends early if the upload is cancelled or its account signs out. */
async function sendWhileSignedIn(queued: QueuedUpload) {
  const { accountId, leaving } = queued;
  const { api } = await untilUploads(
    leaving.signal,
    ({ sender }) => sender?.accountId === accountId && sender,
  );
  const attempt = new AbortController();
  const stop = () => attempt.abort();
  untilUploads(attempt.signal, ({ sender }) => sender?.accountId !== accountId).then(stop, stop);
  leaving.signal.addEventListener('abort', stop);
  try {
    await sendOnce(queued, api, attempt.signal);
  } catch (failure) {
    throw attempt.signal.aborted ? new Unreachable(failure) : failure;
  } finally {
    leaving.signal.removeEventListener('abort', stop);
    stop();
  }
}

async function pause({ leaving }: QueuedUpload, milliseconds: number) {
  const { nudges } = useUploads.getState();
  // Without this, two failing uploads would nudge each other in a tight loop.
  await new Promise((resolve) => setTimeout(resolve, SHORTEST_PAUSE_MS));
  const over = new AbortController();
  const timer = setTimeout(() => over.abort(), milliseconds);
  await untilUploads(over.signal, (now) => now.nudges !== nudges || leaving.signal.aborted).catch(
    () => undefined,
  );
  clearTimeout(timer);
}

/** Keeps trying for as long as a failure may pass. Resolves to whether the server has it all. */
export async function keepSending(queued: QueuedUpload): Promise<boolean> {
  for (let failures = 0; ; failures++) {
    const sentBefore = progressOf(queued)?.sentBytes ?? 0;
    try {
      await sendWhileSignedIn(queued);
      return true;
    } catch (failure) {
      if (queued.leaving.signal.aborted) return false;
      if (!mayPass(failure)) {
        if (!isRefusal(failure)) throw failure;
        // Several uploads can meet the same limit together; one prompt is enough.
        const alreadyTold = Object.values(useUploads.getState().progress).some(
          (other) => other?.problem === failure.message,
        );
        report(queued, { status: 'refused', problem: failure.message });
        if (failure.status === 402 && !alreadyTold && vaultOf(queued)) void promptUpgrade(failure.message);
        return false;
      }
    }
    if ((progressOf(queued)?.sentBytes ?? 0) > sentBefore) failures = 0;
    report(queued, { status: 'waiting' });
    await pause(queued, Math.min(SHORTEST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS));
  }
}
