import {
  chunkRequest,
  reserveUpload,
  sendUpload,
  Unreachable,
  UPLOAD_CHUNK_BYTES,
  type Api,
} from '@sealpost/client';
import { isRefusal, MAX_UPLOAD_CHUNK_BYTES, routes } from '@sealpost/contract';
import pLimit from 'p-limit';
import { staging } from '@/services/items/staging';
import { promptUpgrade } from '../prompts';
import { useSession } from '../session';
import { idOf, progressOf, report, untilUploads, useUploads, type QueuedUpload } from './uploads';

const SHORTEST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 60_000;
/** The line is idle while the server commits a request, and a cut wastes one. This length keeps both small. */
const REQUEST_MS = 1000;
/** Leaves room for the part that starts just inside it. */
const LONGEST_REACH_BYTES = MAX_UPLOAD_CHUNK_BYTES - 1.5 * UPLOAD_CHUNK_BYTES;

// Two at a time, so that a letter does not wait behind a film.
const inSendingTurn = pLimit(2);

function vaultOf({ accountId }: QueuedUpload) {
  const { vault } = useSession.getState();
  return vault?.contents.account.id === accountId ? vault : undefined;
}

const mayPass = (failure: unknown) =>
  failure instanceof Unreachable ||
  isRefusal(failure, 'signed_out', 'locked', 'rate_limited', 'server_error', 'unavailable');

async function sendOnce(queued: QueuedUpload, api: Api, signal: AbortSignal) {
  const { upload } = queued;
  const reserve = () => vaultOf(queued)?.items.reserve(upload) ?? reserveUpload(api, upload);

  let reachBytes = 0;

  async function sendFrom(offset: number) {
    report(queued, { status: 'sending', sentBytes: offset });
    const stagedBytes = await untilUploads(signal, () => {
      const staged = progressOf(queued)?.stagedBytes ?? 0;
      return staged > offset && staged;
    });
    const part = await staging.partAt(idOf(queued), offset, Math.min(offset + reachBytes, stagedBytes));
    const post = part.post(signal, (bytes) => report(queued, { sentBytes: offset + bytes }));
    const began = performance.now();
    const state = await api.postWith(routes.uploadChunk, chunkRequest(upload, offset), post, signal);
    const bytesPerMs = (state.receivedBytes - offset) / (performance.now() - began);
    reachBytes = Math.min(bytesPerMs * REQUEST_MS, LONGEST_REACH_BYTES);
    return state;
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
