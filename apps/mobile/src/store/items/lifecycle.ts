import type { OpenVault } from '@sealpost/client';
import { holdPageOpen } from '@/services/items/holdPageOpen';
import { mediaPickedWhileClosed, wipePickerCopies } from '@/services/items/picker';
import { wipePlainCopies } from '@/services/items/plainCopies';
import { storedAccount } from '@/services/storedAccount';
import { useConnection } from '../connection';
import { toast } from '../prompts';
import { onForget, onLock, useSession } from '../session';
import { discardPicks, haltPicks, holdPicked, keepOnlyPicksOf, takeUpInterrupted } from './pickedFiles';
import { forgetUploads, haltUploads, resumeUploads } from './uploadQueue';
import { idOf, nudgeUploads, useUploads } from './uploads';

function isSealing() {
  const { queue, progress } = useUploads.getState();
  return queue.some((queued) => {
    const { status, stagedBytes = 0 } = progress[idOf(queued)] ?? {};
    return status !== 'lost' && stagedBytes < queued.upload.item.sizeBytes;
  });
}

/** Deletes or seals the plaintext that a crash left behind. Gives the added files that were still to be sealed. */
async function tidyUp() {
  wipePlainCopies();
  wipePickerCopies();
  const unfinished = await takeUpInterrupted();
  const account = await storedAccount.load();
  if (account) holdPicked(await mediaPickedWhileClosed(), account.user.id);
  return unfinished;
}

function sayUnreadable() {
  toast.error('The uploads waiting on this device could not be read.');
  return [];
}

/** Ties uploads and decrypted files to the session. Call it once, at start; it gives back its undoing. */
export function watchOverFiles() {
  const tidied = tidyUp().catch(sayUnreadable);

  async function resume(vault: OpenVault) {
    const accountId = vault.contents.account.id;
    useUploads.setState({ sender: { accountId, api: vault.api } });
    nudgeUploads();
    const unfinished = await tidied;
    keepOnlyPicksOf(accountId);
    await resumeUploads(vault, unfinished);
  }

  const stops = [
    haltUploads,
    () => haltPicks(),
    () => void tidied.then((unfinished) => unfinished.forEach(({ leaving }) => leaving.abort())),
    onLock(wipePlainCopies),
    onForget(forgetUploads),
    holdPageOpen(isSealing),
    useConnection.subscribe((now, before) => now.online && !before.online && nudgeUploads()),
    useSession.subscribe(({ account, vault }, before) => {
      if (!account && before.account) {
        useUploads.setState({ sender: null });
        discardPicks();
      }
      if (vault && vault !== before.vault) resume(vault).catch(sayUnreadable);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
