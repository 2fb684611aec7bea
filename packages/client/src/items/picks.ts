import { formatSize, MAX_FILE_BYTES } from '@sealpost/contract';
import { newId, randomKey } from '@sealpost/sealing';
import type { PickedFile } from './device';
import { suggestedTitle } from './file-kinds';
import type { FileSealing } from './file-sealing';
import type { HeldFile, IncomingFile, QueueState } from './queue-state';

export const problemWith = ({ plainBytes }: PickedFile) =>
  plainBytes > MAX_FILE_BYTES
    ? `A file can be at most ${formatSize(MAX_FILE_BYTES)}. This one is larger and will be left out.`
    : undefined;

/** Files from the picker, until they are added or left out. */
export function pickedFiles({ device, store }: QueueState, { sealCopy, thumbnailOf }: FileSealing) {
  const { intake, staging } = device;
  const change = (next: (picks: HeldFile[]) => HeldFile[]) =>
    store.setState(({ picks }) => ({ picks: next(picks) }));

  const offer = (files: IncomingFile[]) =>
    change((picks) => [
      ...picks,
      ...files.map((one) => ({ ...one, title: suggestedTitle(one.file.fileName) })),
    ]);

  /** A picker's copy is plaintext on disk, so it is sealed at once, before its title is asked for. */
  function receive(file: PickedFile, accountId: string): IncomingFile {
    const binding = { itemId: file.id, versionId: newId(), itemKey: randomKey() };
    const incoming: IncomingFile = { accountId, binding, file, leaving: new AbortController() };
    if (problemWith(file)) intake.wipeCopy(file.id);
    else incoming.thumbnail = thumbnailOf(incoming);
    if (!intake.hasCopy(file.id)) return incoming;
    // Without its note the file would not outlast a crash, but it can still be added.
    const noted = intake.remember(incoming).catch(() => undefined);
    return { ...incoming, sealed: noted.then(() => sealCopy(incoming)) };
  }

  function letGo(picks: HeldFile[]) {
    const gone = new Set(picks.map(({ file }) => file.id));
    change((held) => held.filter(({ file }) => !gone.has(file.id)));
  }

  return {
    letGo,

    hold: (files: PickedFile[], accountId: string) => offer(files.map((file) => receive(file, accountId))),

    retitle: (id: string, title: string) =>
      change((picks) => picks.map((pick) => (pick.file.id === id ? { ...pick, title } : pick))),

    discard(picks = store.getState().picks) {
      letGo(picks);
      for (const { file, sealed, leaving } of picks) {
        leaving.abort();
        intake.wipeCopy(file.id);
        void sealed?.then(() => staging.remove(file.id)).then(() => intake.forget(file.id));
      }
    },

    /** Goes on with what was being taken in when the app closed. Gives the files that had already been added. */
    async takeUpInterrupted(): Promise<IncomingFile[]> {
      const added: IncomingFile[] = [];
      for (const found of await intake.interrupted()) {
        const wasAdded = (await device.rows('uploads', found.accountId).read()).has(found.file.id);
        const incoming: IncomingFile = { ...found, leaving: new AbortController() };
        if (intake.hasCopy(found.file.id)) incoming.thumbnail = thumbnailOf(incoming);
        incoming.sealed = sealCopy(incoming);
        if (!wasAdded) offer([incoming]);
        else {
          added.push(incoming);
          void incoming.sealed.then(async () => {
            if (!incoming.leaving.signal.aborted) await intake.forget(found.file.id);
          });
        }
      }
      return added;
    },
  };
}
