import { Refusal } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { groupBy, maxBy } from 'es-toolkit';
import * as z from 'zod';
import { defineOwnerMail } from '../../features/accounts/owner-mail';
import { users } from '../../features/accounts/tables';
import { packages } from '../../features/packages/tables';
import type { Context, Database } from '../../platform/context';
import { compacted, readJournal } from '../../platform/journal/files';
import { continueAfter } from '../../platform/journal/journal';
import type { JournalEntry } from '../../platform/journal/tables';
import { readFact, writeFact } from '../../platform/operations/facts';
import { counted } from '../../platform/operations/report';
import type { Manifest } from './format';
import { steps, type Replay } from './stop-again';

const replayedSchema = z.object({
  /** The journal was there and sound, and is the one that was kept beside this backup. */
  isComplete: z.boolean(),
  done: z.array(z.string()),
});

/** Stored with the restored rows, so that a restore which is cut short has its replay finished before any release. */
const stateSchema = z.union([replayedSchema, z.object({ id: z.string().optional(), position: z.int() })]);

export const awaitReplay = (db: Database, { journal = { position: 0 } }: Pick<Manifest, 'journal'>) =>
  writeFact(db, 'journal_replay', JSON.stringify(journal));

const reviewMail = defineOwnerMail('paused-by-restore', async ({ db }, ownerId) => {
  const paused = await db.$count(packages, and(eq(packages.ownerId, ownerId), eq(packages.state, 'paused')));
  if (paused === 0) return null;
  return {
    subject: 'Please look at your paused packages',
    blocks: [
      'Your vault had to be put back from a backup, and your latest changes to it are lost.',
      `Where a package, an address or a birth date had changed, we paused the package so that it does not go as it was before. You now have ${counted(paused, 'paused package')}.`,
      'A paused package is never sent. Make your changes again, and then resume it.',
    ],
  };
});

async function replayAccount(context: Context, ownerId: string, entries: JournalEntry[]): Promise<string[]> {
  const [owner] = await context.db.select().from(users).where(eq(users.id, ownerId));
  if (!owner) return [];
  const done: string[] = [];
  const replay: Replay = {
    context,
    ownerId,
    note: (line) => done.push(`${owner.email}  ${line}`),
    forReview: new Set(),
  };
  for (const [kind, step] of steps) {
    for (const entry of entries.filter((one) => one.kind === kind)) {
      await step(replay, entry).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
    }
  }
  if (replay.forReview.size > 0) await reviewMail.queue(context, context.db, [{ ownerId }]);
  return done;
}

/** Stops again what was stopped after the backup, unless that has been done. Gives what was done, by owner. */
export async function replayJournal(context: Context): Promise<z.infer<typeof replayedSchema>> {
  const { db, settings } = context;
  const stored = await readFact(db, 'journal_replay');
  // Release 0.1.0 restored this vault.
  if (!stored) return { isComplete: false, done: [] };
  const state = stateSchema.parse(JSON.parse(stored));
  if ('done' in state) return state;

  const { id, entries, isWhole } = await readJournal(settings);
  await continueAfter(db, maxBy(entries, ({ sequence }) => sequence)?.sequence ?? 0);
  const since = entries.filter(({ sequence }) => sequence > state.position);
  const done: string[] = [];
  for (const [ownerId, theirs] of Object.entries(groupBy(since, (entry) => entry.ownerId))) {
    done.push(...(await replayAccount(context, ownerId, compacted(theirs))));
  }
  const replayed = { isComplete: isWhole && id !== undefined && id === state.id, done };
  await writeFact(db, 'journal_replay', JSON.stringify(replayed));
  return replayed;
}
