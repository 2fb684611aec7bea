// A restore must know what was stopped after its backup, so the journal goes off site as soon as it changes.
import { groupBy } from 'es-toolkit';
import * as z from 'zod';
import type { Context } from '../../../platform/context';
import { addEntries, beginJournal, entrySchema, readJournal } from '../../../platform/journal/files';
import { type SealedPlace, unlessBad } from '../../../platform/off-site/sealed-place';
import type { Settings } from '../../../platform/settings';

const copySchema = z.object({ id: z.string(), entries: z.array(entrySchema), isWhole: z.boolean() });

async function listCopies(place: SealedPlace) {
  return (await place.list('journals/')).flatMap(({ name }) => {
    const [prefix, id, time] = /^journals\/([^/]+)\/(\d+)\/(?=0$)/.exec(name) ?? [];
    return prefix ? { name, prefix, id, time: Number(time) } : [];
  });
}

/** Each copy has a new name, since a versioned bucket would keep whatever was overwritten. */
export async function copyJournal({ clock, settings }: Context, place: SealedPlace): Promise<void> {
  await beginJournal(settings);
  // Taken first, so that of two processes' copies the later one holds all of the earlier.
  const now = clock.now().getTime() + clock.setBackMs;
  const journal = await readJournal(settings);
  await place.putJson(`journals/${journal.id}/${now}/0`, journal);
  for (const { prefix, id, time } of await listCopies(place))
    if (id === journal.id && time < now) await place.removeAll(prefix);
}

/** The copy from a machine that is gone has nothing to add to backups that were made after it. */
export async function dropCopiesBefore(place: SealedPlace, createdAt: string): Promise<void> {
  for (const { prefix, time } of await listCopies(place))
    if (time < Date.parse(createdAt)) await place.removeAll(prefix);
}

/** Adds every copy to this machine's journal. A new journal takes the backup's id only if nothing of that one is lost. */
export async function fetchJournal(settings: Settings, place: SealedPlace, backupsId: string | undefined) {
  let [isFound, isWhole] = [false, true];
  for (const { name } of await listCopies(place)) {
    const stored = await unlessBad(place.getJson(name));
    const copy = stored === undefined ? undefined : copySchema.parse(stored);
    isWhole &&= copy?.isWhole ?? false;
    isFound ||= copy !== undefined && copy.id === backupsId;
    for (const [ownerId, theirs] of Object.entries(groupBy(copy?.entries ?? [], (entry) => entry.ownerId)))
      await addEntries(settings, ownerId, theirs);
  }
  if (isFound && isWhole) await beginJournal(settings, backupsId);
}
