// The journal remembers, outside the database, whatever was stopped. A restored backup knows nothing of that.
//   id                  made with the folder, so that a backup can tell the journal that was kept beside it
//   <account id>.jsonl  the latest entry of each kind about each subject; after an erasure, that alone
import { attempt, sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { createFileOnce, replaceFile, unlessMissing } from '../disk';
import type { Settings } from '../settings';
import type { JournalEntry } from './tables';

export const ERASURE = 'account_erased';

export const entrySchema = z.object({
  sequence: z.int(),
  ownerId: z.uuid(),
  kind: z.string(),
  subject: z.string(),
  detail: z.record(z.string(), z.unknown()),
});

export const journalFolder = ({ dataDir }: Settings) => join(dataDir, 'journal');
const idPath = (settings: Settings) => join(journalFolder(settings), 'id');

export const readJournalId = async (settings: Settings) =>
  (await unlessMissing(readFile(idPath(settings), 'utf8')))?.trim();

export async function beginJournal(settings: Settings, id: string = randomUUID()): Promise<void> {
  if (!(await readJournalId(settings))) await createFileOnce(idPath(settings), `${id}\n`);
}

async function readEntries(path: string) {
  const lines = ((await unlessMissing(readFile(path, 'utf8'))) ?? '').split('\n').filter(Boolean);
  const entries = lines.flatMap((line) => attempt(() => entrySchema.parse(JSON.parse(line)))[1] ?? []);
  return { entries, isWhole: entries.length === lines.length };
}

/** One account's entries, oldest first, without those that a later one supersedes. */
export function compacted(entries: JournalEntry[]): JournalEntry[] {
  const erasure = entries.find(({ kind }) => kind === ERASURE);
  if (erasure) return [erasure];
  const latest = new Map(
    sortBy(entries, ['sequence']).map((entry) => [`${entry.kind} ${entry.subject}`, entry]),
  );
  return sortBy([...latest.values()], ['sequence']);
}

/** Only one process may call it at a time. */
export async function addEntries(settings: Settings, ownerId: string, added: JournalEntry[]): Promise<void> {
  const path = join(journalFolder(settings), `${ownerId}.jsonl`);
  const { entries, isWhole } = await readEntries(path);
  const lines = compacted([...entries, ...added]).map((entry) => JSON.stringify(entry));
  // A restore must still be able to say that something was lost here.
  if (!isWhole) lines.unshift('unreadable');
  await replaceFile(path, `${lines.join('\n')}\n`);
}

/** Subfolders are read too: that is where the journals of other machines are gathered. */
export async function readJournal(settings: Settings) {
  const folder = journalFolder(settings);
  const names = (await unlessMissing(readdir(folder, { recursive: true }))) ?? [];
  const entries: JournalEntry[][] = [];
  let isWhole = true;
  for (const name of names.filter((one) => one.endsWith('.jsonl'))) {
    const file = await readEntries(join(folder, name));
    entries.push(file.entries);
    isWhole &&= file.isWhole;
  }
  return { id: await readJournalId(settings), entries: entries.flat(), isWhole };
}
