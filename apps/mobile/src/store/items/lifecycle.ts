import { holdPageOpen } from '@/services/items/holdPageOpen';
import { mediaPickedWhileClosed, wipePickerCopies } from '@/services/items/picker';
import { wipePlainCopies } from '@/services/items/plainCopies';
import { askToPersistStorage } from '@/services/persistentStorage';
import { wipeRecorderCopies } from '@/services/recording/recorder';
import { forgetRecordings } from '@/services/recording/tapes';
import { storedAccount } from '@/services/storedAccount';
import { useConnection } from '../connection';
import { useDrafts } from '../drafts';
import { toast } from '../prompts';
import { onForget, onLock, useSession } from '../session';
import { offerRecordingsLeftBehind } from './recordings';
import { uploads } from './uploads';

function isSealing() {
  const { queue, progress } = uploads.store.getState();
  return queue.some(({ id, upload }) => {
    const { status, stagedBytes = 0 } = progress[id] ?? {};
    return status !== 'lost' && stagedBytes < upload.item.sizeBytes;
  });
}

/** Deletes or seals the plaintext that a crash left behind. */
async function tidyUp() {
  wipePlainCopies();
  wipeRecorderCopies();
  try {
    await uploads.start();
    const account = await storedAccount.load();
    if (account) uploads.holdPicked(await mediaPickedWhileClosed(), account.user.id);
  } finally {
    // Not sooner, since what Android's camera took while the app was closed lies among them.
    wipePickerCopies();
  }
}

const sayUnreadable = () => toast.error('The uploads waiting on this device could not be read.');

/** Ties uploads and decrypted files to the session. Call it once, at start; it gives back its undoing. */
export function watchOverFiles() {
  tidyUp().catch(sayUnreadable);
  const stops = [
    uploads.stop,
    onLock(wipePlainCopies),
    onForget(uploads.forget),
    onForget(forgetRecordings),
    holdPageOpen(isSealing),
    // Firefox puts this to the owner, so it waits until there is something to lose.
    uploads.store.subscribe(({ queue }) => queue.length > 0 && askToPersistStorage()),
    useDrafts.subscribe((drafts) => Object.values(drafts).some(Boolean) && askToPersistStorage()),
    useConnection.subscribe((now, before) => now.online && !before.online && uploads.nudge()),
    useSession.subscribe(({ account, vault }, before) => {
      if (!account && before.account) uploads.signOut();
      else if (!vault && before.vault) uploads.lock();
      else if (vault && vault !== before.vault)
        uploads
          .unlock(vault)
          .then(() => offerRecordingsLeftBehind(vault))
          .catch(sayUnreadable);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
