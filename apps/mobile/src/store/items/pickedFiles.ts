import type { OpenVault } from '@sealpost/client';
import { formatSize, MAX_FILE_BYTES } from '@sealpost/contract';
import { newId, randomKey } from '@sealpost/sealing';
import { create } from 'zustand';
import { suggestedTitle } from '@/services/items/fileKinds';
import { intake } from '@/services/items/intake';
import { staging } from '@/services/items/staging';
import type { PickedFile } from '@/types/items';
import { sealCopy, type IncomingFile } from './fileSealing';
import { enqueueFiles, storedUploads } from './uploadQueue';

export interface HeldFile extends IncomingFile {
  title: string;
}

/** Files that were chosen but not yet added. They outlast a lock, which a long visit to the picker brings about. */
export const usePickedFiles = create<{ picks: HeldFile[] }>(() => ({ picks: [] }));

const change = (next: (picks: HeldFile[]) => HeldFile[]) =>
  usePickedFiles.setState(({ picks }) => ({ picks: next(picks) }));

export const problemWith = ({ plainBytes }: PickedFile) =>
  plainBytes > MAX_FILE_BYTES
    ? `A file can be at most ${formatSize(MAX_FILE_BYTES)}. This one is larger and will be left out.`
    : undefined;

const hold = (files: IncomingFile[]) =>
  change((picks) => [
    ...picks,
    ...files.map((one) => ({ ...one, title: suggestedTitle(one.file.fileName) })),
  ]);

/** A picker's copy is plaintext on disk, so it is sealed at once, before its title is asked for. */
function receive(file: PickedFile, accountId: string): IncomingFile {
  const binding = { itemId: file.id, versionId: newId(), itemKey: randomKey() };
  const incoming = { accountId, binding, file, leaving: new AbortController() };
  if (problemWith(file)) intake.wipeCopy(file.id);
  if (!intake.hasCopy(file.id)) return incoming;
  // Without its note the file would not outlast a crash, but it can still be added.
  const noted = intake.remember(incoming).catch(() => undefined);
  return { ...incoming, sealed: noted.then(() => sealCopy(incoming)) };
}

export const holdPicked = (files: PickedFile[], accountId: string) =>
  hold(files.map((file) => receive(file, accountId)));

/** Goes on with what the app was taking in when it closed. Gives the files that had already been added. */
export async function takeUpInterrupted(): Promise<IncomingFile[]> {
  const added: IncomingFile[] = [];
  for (const found of await intake.interrupted()) {
    const wasAdded = (await storedUploads(found.accountId).read()).has(found.file.id);
    const incoming: IncomingFile = { ...found, leaving: new AbortController() };
    incoming.sealed = sealCopy(incoming);
    if (!wasAdded) hold([incoming]);
    else {
      added.push(incoming);
      void incoming.sealed.then(async () => {
        if (!incoming.leaving.signal.aborted) await intake.forget(found.file.id);
      });
    }
  }
  return added;
}

export const retitlePick = (id: string, title: string) =>
  change((picks) => picks.map((pick) => (pick.file.id === id ? { ...pick, title } : pick)));

function letGo(picks: HeldFile[]) {
  const gone = new Set(picks.map(({ file }) => file.id));
  change((held) => held.filter(({ file }) => !gone.has(file.id)));
}

/** Ends all work on the picks. What is on the device is taken up again at the next start. */
export function haltPicks(picks = usePickedFiles.getState().picks) {
  letGo(picks);
  for (const { leaving } of picks) leaving.abort();
}

export function discardPicks(picks = usePickedFiles.getState().picks) {
  haltPicks(picks);
  for (const { file, sealed } of picks) {
    intake.wipeCopy(file.id);
    void sealed?.then(() => staging.remove(file.id)).then(() => intake.forget(file.id));
  }
}

/** No account may add what was picked under another. */
export const keepOnlyPicksOf = (accountId: string) =>
  discardPicks(usePickedFiles.getState().picks.filter((pick) => pick.accountId !== accountId));

/** Queues all of the picked files that are small enough, or none if the plan has no room. Gives their item ids. */
export async function addPicked(vault: OpenVault): Promise<string[]> {
  const { picks } = usePickedFiles.getState();
  discardPicks(picks.filter(({ file }) => problemWith(file)));
  const usable = picks.filter(({ file }) => !problemWith(file));
  await enqueueFiles(vault, usable);
  letGo(usable);
  return usable.map(({ file }) => file.id);
}
