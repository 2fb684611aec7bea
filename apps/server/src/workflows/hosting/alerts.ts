import { isEqual } from 'es-toolkit';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { readFact, writeFact } from '../../platform/operations/facts';
import { takeLease } from '../../platform/operations/lease';
import { HOUR } from '../../platform/time';
import { mailOperator, problemBlocks } from './operator-mail';

/** A problem that comes back within this is the same one. */
const FORGET_AFTER_MS = HOUR;

/** Each problem that has been mailed, with the time at which it ended, or null while it lasts. */
const toldSchema = z.record(z.string(), z.number().nullable());
type Told = z.infer<typeof toldSchema>;

async function tellNewProblems(context: Context, before: Told): Promise<Told> {
  const problems = await context.problems();
  const news = problems.filter(({ name }) => !(name in before));
  if (news.length > 0) {
    await mailOperator(context, 'Sealpost needs your help', [
      ...problemBlocks(news),
      'We mail you once about each problem. Letters may be late until it is mended.',
    ]);
  }
  const now = context.clock.now().getTime();
  const recent = Object.entries(before)
    .map(([name, endedAt]) => [name, endedAt ?? now] as const)
    .filter(([, endedAt]) => Math.abs(now - endedAt) < FORGET_AFTER_MS);
  return Object.fromEntries([...recent, ...problems.map(({ name }) => [name, null])]);
}

/** Gives the function that mails the operator each new problem. It works without the database, which may be the problem. */
export function operatorAlerts(): (context: Context) => Promise<void> {
  let told: Told = {};
  let isSaved = true;
  return async (context) => {
    const { db } = context;
    const endLease = await takeLease(db, 'alerts').catch(() => async () => undefined);
    if (!endLease) return;
    try {
      const stored = isSaved && (await readFact(db, 'alerts').catch(() => undefined));
      const before = stored ? toldSchema.parse(JSON.parse(stored)) : told;
      told = await tellNewProblems(context, before);
      if (isSaved && isEqual(before, told)) return;
      isSaved = await writeFact(db, 'alerts', JSON.stringify(told)).then(
        () => true,
        () => false,
      );
    } finally {
      await endLease();
    }
  };
}

/** Whoever expects these calls raises the alarm when they stop, which covers a dead machine and a dead mail account. */
export async function beat(context: Context): Promise<void> {
  const { heartbeatUrl } = context.settings;
  if (heartbeatUrl && (await context.problems()).length === 0) await callHeartbeat(heartbeatUrl);
}

export async function callHeartbeat(url: string): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(10_000) });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The heartbeat address answered ${response.status}.`);
}
