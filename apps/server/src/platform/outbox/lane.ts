// The way out for all mail: prepare it, ask the gate, hand it to its transport, record how it fared, queue a retry.
import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context, Transaction } from '../context';
import type { Blockable, Job } from '../feature';
import type { CourierResult } from '../mail/courier';
import type { UnaskedMail } from '../mail/readers';
import { isOurFault, isPostponed, nextTry, type Outcome, type RetryMinutes } from './retries';

/** What the outbox keeps in each queued mail. */
export interface Queued extends Blockable {
  failures: number;
  triedAt?: number;
}

/** A mail that is ready for its transport: the mail server, or the courier. */
export interface Draft {
  unasked?: UnaskedMail;
  /** Never rejects. */
  send(): Promise<CourierResult>;
}

export type Drafts<Mail> = Map<Mail, Draft>;

export interface MailTry {
  outcome: Outcome;
  reason?: string;
  /** Including this try. */
  failures: number;
  /** No further try will be made. */
  last: boolean;
  /** Since the try before this one; 0 for the first. */
  waitedMs: number;
}

export interface Lane<Mail extends Queued> extends Pick<Job, 'name' | 'batchSize' | 'runsWhileHeld'> {
  /**
   * Called at each try. A mail that is no longer needed gets no draft. A lane that writes as it drafts gives that
   * part as a function, which shares one transaction with the gate.
   */
  prepare(
    context: Context,
    batch: Mail[],
  ): Promise<Drafts<Mail> | ((tx: Transaction) => Promise<Drafts<Mail>>)>;
  /** Commits together with the retries. If it throws, the batch is sent again. */
  record(context: Context, tx: Transaction, tries: (MailTry & { mail: Mail })[]): Promise<void>;
  /** How many batches may be prepared side by side. One, unless given. */
  preparedAtOnce?: number;
  retryRule?(mail: Mail): RetryMinutes | undefined;
  /** True of a mail whose being stuck is no cause to fail the health check. */
  isDispensable?(mail: Mail): boolean;
}

type Ended<Mail> = Pick<MailTry, 'outcome' | 'reason'> & { mail: Mail };

/** Two full batches, so that a transport has work while the next is prepared. */
const MOST_UNDER_WAY = 200;
const RECORD_EVERY_MS = 1000;

async function settle<Mail extends Queued>(
  context: Context,
  tx: Transaction,
  lane: Lane<Mail> & Job<Mail>,
  ended: Ended<Mail>[],
) {
  if (ended.length === 0) return;
  const now = context.clock.now();
  const tries = ended.map(({ mail, ...result }) => {
    const { failures, retryAt } = nextTry(result.outcome, mail.failures, now, lane.retryRule?.(mail));
    const waitedMs = now.getTime() - (mail.triedAt ?? now.getTime());
    return { ...result, mail, failures, retryAt, waitedMs, last: retryAt === null };
  });
  await lane.record(context, tx, tries);

  const retries = tries.flatMap(({ mail, outcome, failures, retryAt }) => {
    const triedAt = isPostponed(outcome) ? mail.triedAt : now.getTime();
    const isBlocked = isOurFault(outcome) && !lane.isDispensable?.(mail);
    const blockedSince = isBlocked ? (mail.blockedSince ?? now.toISOString()) : undefined;
    return retryAt ? { at: retryAt.toISOString(), mail: { ...mail, failures, triedAt, blockedSince } } : [];
  });
  for (const [at, group] of Object.entries(groupBy(retries, (retry) => retry.at))) {
    const mails = group.map(({ mail }) => mail);
    await context.jobs.add(tx, lane, mails, new Date(at));
  }
}

/** The drafts that may leave. Those that may not are settled under the gate's lock, so allowing mail again finds them. */
async function cleared<Mail extends Queued>(context: Context, lane: Lane<Mail> & Job<Mail>, batch: Mail[]) {
  const unaskedIn = (drafts: Drafts<Mail>) => [...drafts.values()].flatMap((draft) => draft.unasked ?? []);
  const prepared = await lane.prepare(context, batch);
  if (prepared instanceof Map && unaskedIn(prepared).length === 0) return [...prepared];
  return context.db.transaction(async (tx) => {
    const drafts = prepared instanceof Map ? prepared : await prepared(tx);
    const bars = await context.mailGate(context, tx, unaskedIn(drafts));
    const barred: Ended<Mail>[] = [];
    for (const [mail, draft] of drafts) {
      const outcome = draft.unasked && bars.get(draft.unasked);
      if (outcome) drafts.delete(mail);
      if (outcome && outcome !== 'erased') barred.push({ mail, outcome });
    }
    await settle(context, tx, lane, barred);
    return [...drafts];
  });
}

export function defineLane<Mail extends Queued>(rules: Lane<Mail>): Job<Mail> {
  const underWay = pLimit(MOST_UNDER_WAY);
  const preparing = pLimit(rules.preparedAtOnce ?? 1);

  /** A batch that cannot be prepared is taken apart, so that only the mail at fault waits. */
  async function begin(context: Context, batch: Mail[], ended: Ended<Mail>[]): Promise<Promise<void>[]> {
    try {
      return (await cleared(context, lane, batch)).map(async ([mail, draft]) => {
        const result = await underWay(draft.send);
        if (result.outcome !== 'accepted') context.log.warn({ lane: lane.name, ...result }, 'mail not sent');
        ended.push({ ...result, mail });
      });
    } catch (err) {
      const sending = [];
      for (const mail of batch) {
        if (batch.length > 1) sending.push(...(await begin(context, [mail], ended)));
        else ended.push({ mail, outcome: 'unprepared' });
      }
      if (batch.length === 1) context.log.error({ err, lane: lane.name }, 'mail could not be prepared');
      return sending;
    }
  }

  const lane: Lane<Mail> & Job<Mail> = {
    ...rules,
    concurrency: 16,
    async run(context, batch) {
      const ended: Ended<Mail>[] = [];
      // A batch is prepared only once those before it are under way, so a revoke still stops mail that waits in a rush.
      const sending = await preparing(() => underWay(noop).then(() => begin(context, batch, ended)));
      const allSent = Promise.all(sending).then(() => true);
      // Outcomes are written in groups as they come, so an address that stalls keeps nobody else pending.
      for (let done = false; !done;) {
        done = await Promise.race([allSent, sleep(RECORD_EVERY_MS, false, { ref: false })]);
        if (ended.length > 0)
          await context.db.transaction((tx) => settle(context, tx, lane, ended.splice(0)));
      }
    },
  };
  return lane;
}
