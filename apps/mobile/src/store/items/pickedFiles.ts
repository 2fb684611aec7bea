import type { OpenVault } from '@sealpost/client';
import { formatSize, MAX_FILE_BYTES } from '@sealpost/contract';
import { newId } from '@sealpost/sealing';
import { create } from 'zustand';
import { suggestedTitle } from '@/services/items/fileKinds';
import type { PickedFile } from '@/types/items';
import { enqueueFiles } from './uploadQueue';

export interface HeldFile {
  id: string;
  file: PickedFile;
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

export const holdPicked = (files: PickedFile[]) =>
  change((picks) => [
    ...picks,
    ...files.map((file) => ({ id: newId(), file, title: suggestedTitle(file.fileName) })),
  ]);

export const retitlePick = (id: string, title: string) =>
  change((picks) => picks.map((pick) => (pick.id === id ? { ...pick, title } : pick)));

function letGo(picks: HeldFile[]) {
  const gone = new Set(picks.map(({ id }) => id));
  change((held) => held.filter(({ id }) => !gone.has(id)));
}

export function discardPicks(picks = usePickedFiles.getState().picks) {
  letGo(picks);
  for (const { file } of picks) file.wipe();
}

/** Queues all of the picked files that are small enough, or none if the plan has no room. Gives their item ids. */
export async function addPicked(vault: OpenVault): Promise<string[]> {
  const { picks } = usePickedFiles.getState();
  discardPicks(picks.filter(({ file }) => problemWith(file)));
  const usable = picks.filter(({ file }) => !problemWith(file));
  const itemIds = await enqueueFiles(
    vault,
    usable.map(({ file, title }) => ({ ...file, title })),
  );
  // The queue wipes each one's copy once it has read it.
  letGo(usable);
  return itemIds;
}
