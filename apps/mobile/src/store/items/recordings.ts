import type { OpenVault } from '@sealpost/client';
import { recordingsLeftBehind } from '@/services/recording/tapes';
import type { Recording } from '@/types/recording';
import { useSession } from '../session';
import { uploads } from './uploads';

/** Puts a recording among the picked files. Its spare stays until the queue has it safe, or the owner leaves it out. */
export function offerRecording({ file, spare }: Recording, accountId: string) {
  uploads.holdPicked([file], accountId);
  if (!spare) return;
  const stop = uploads.store.subscribe(({ picks, queue, progress, sender }) => {
    if (picks.some((pick) => pick.file.id === file.id)) return;
    const queued = queue.find(({ id }) => id === file.id);
    const { status, stagedBytes = 0 } = progress[file.id] ?? {};
    const lost = status === 'lost';
    if (queued && !lost && stagedBytes < queued.upload.item.sizeBytes) return;
    stop();
    // Signing out drops the picked files too, and a server can bring that about.
    const signedIn = sender?.accountId === accountId && useSession.getState().account?.user.id === accountId;
    if (lost || !(queued || signedIn)) spare.release();
    else spare.erase().catch(() => undefined);
  });
}

export async function offerRecordingsLeftBehind(vault: OpenVault) {
  for (const recording of await recordingsLeftBehind(vault)) {
    if (useSession.getState().vault === vault) offerRecording(recording, vault.contents.account.id);
    else recording.spare?.release();
  }
}
