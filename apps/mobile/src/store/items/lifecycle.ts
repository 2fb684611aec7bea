import { holdPageOpen } from '@/services/items/holdPageOpen';
import { wipePickerCopies } from '@/services/items/picker';
import { wipePlainCopies } from '@/services/items/plainCopies';
import { useConnection } from '../connection';
import { toast } from '../prompts';
import { onForget, onLock, useSession } from '../session';
import { discardPicks } from './pickedFiles';
import { forgetUploads, haltUploads, resumeUploads } from './uploadQueue';
import { idOf, nudgeUploads, useUploads } from './uploads';

function isSealing() {
  const { queue, progress } = useUploads.getState();
  return queue.some((queued) => {
    const { status, stagedBytes = 0 } = progress[idOf(queued)] ?? {};
    return status !== 'lost' && stagedBytes < queued.upload.item.sizeBytes;
  });
}

/** Ties uploads and decrypted files to the session. Call it once, at start; it gives back its undoing. */
export function watchOverFiles() {
  // What a crash left behind.
  wipePlainCopies();
  wipePickerCopies();

  const stops = [
    haltUploads,
    onLock(wipePlainCopies),
    onForget(forgetUploads),
    holdPageOpen(isSealing),
    useConnection.subscribe((now, before) => now.online && !before.online && nudgeUploads()),
    useSession.subscribe(({ account, vault }, before) => {
      if (!account && before.account) {
        useUploads.setState({ sender: null });
        discardPicks();
      }
      if (vault && vault !== before.vault) {
        resumeUploads(vault).catch(() =>
          toast.error('The uploads waiting on this device could not be read.'),
        );
      }
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
