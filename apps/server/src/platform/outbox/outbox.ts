import { randomUUID } from 'node:crypto';
import { lockOwner } from '../../features/accounts/owner-lock';
import type { MailFailure, MailResult } from '../mail/mailer';
import type { Context, Database } from '../context';
import type { Blockable, Job } from '../feature';
import { later, MINUTE } from '../time';
import { capLiftsAt, overDailyCap } from '../../features/people/mail-cap';
import { layOut, type LetterContent, stopUrl } from '../mail/layout';
import { countFailure, usualRetryMinutes } from './retries';
import { stoppedAmong, stopTokenFor } from '../../features/people/mail-stops';

export interface Letter extends Pick<LetterContent, 'to' | 'subject' | 'heading' | 'blocks'> {
  /** Set for mail to someone else on an owner's behalf. Its reader can stop it. */
  sender?: { id: string; name: string };
}

export interface MailTry {
  outcome: MailResult['outcome'] | 'stopped';
  /** No further try will be made. */
  last: boolean;
  /** Since the try before this one; 0 for the first. */
  waitedMs: number;
}

/** `Data` is stored in the queue, so it holds ids and never a token or code. */
interface MailKind<Data> {
  /** Queued mail refers to its kind by this, so it must not change between releases. */
  name: string;
  /** Urgent mail never waits behind other mail, nor for the daily cap. */
  lane: keyof typeof lanes;
  /** Called at each try, which is when tokens and codes are made. Null if the mail is no longer needed. */
  write(context: Context, data: Data): Promise<Letter | null>;
  /** Minutes until the next try, or null to give up. */
  retryMinutes?(failures: number, outcome: MailFailure): number | null;
  /** Called after each try. If it throws, the mail is sent again. */
  tried?(context: Context, data: Data, result: MailTry): Promise<void>;
}

interface QueuedMail extends Blockable {
  kind: string;
  data: unknown;
  messageId: string;
  failures: number;
  triedAt?: number;
}

const kinds = new Map<string, MailKind<unknown>>();

async function clearanceFor(context: Context, ownerId: string, address: string, counts: boolean) {
  const reader = { ownerId, address };
  return context.db.transaction(async (tx) => {
    if (!(await lockOwner(tx, ownerId))) return 'erased';
    if ((await stoppedAmong(context, tx, [reader])).has(reader)) return 'stopped';
    return counts && (await overDailyCap(context, tx, [reader])).has(reader) ? 'capped' : 'clear';
  });
}

async function send(context: Context, queued: QueuedMail): Promise<void> {
  const kind = kinds.get(queued.kind);
  if (!kind) throw new Error(`No mail is called ${queued.kind}.`);
  const letter = await kind.write(context, queued.data);
  if (!letter) return;
  const { sender, to } = letter;
  const queueAgain = (at: Date, changes?: Partial<QueuedMail>) =>
    context.jobs.add(context.db, lanes[kind.lane], [{ ...queued, ...changes }], at);

  if (sender) {
    const clearance = await clearanceFor(
      context,
      sender.id,
      to,
      kind.lane === 'ordinary' && queued.failures === 0,
    );
    if (clearance === 'erased') return;
    if (clearance === 'stopped')
      return kind.tried?.(context, queued.data, { outcome: 'stopped', last: true, waitedMs: 0 });
    if (clearance === 'capped') return queueAgain(capLiftsAt(context.clock.now()));
  }

  const stopToken = sender && stopTokenFor(context, { ownerId: sender.id, address: to });
  const result = await context.mail.send(
    layOut({
      ...letter,
      messageId: queued.messageId,
      senderName: sender?.name,
      stopUrl: stopToken && stopUrl(context.settings.publicUrl, stopToken),
    }),
  );
  const { outcome } = result;
  const failures = countFailure(queued.failures, outcome);
  const minutes = outcome === 'accepted' ? null : (kind.retryMinutes ?? usualRetryMinutes)(failures, outcome);
  if (outcome !== 'accepted') context.log.warn({ mail: kind.name, ...result, failures }, 'mail not sent');
  const now = context.clock.now();
  const triedAt = now.getTime();
  const waitedMs = triedAt - (queued.triedAt ?? triedAt);
  await kind.tried?.(context, queued.data, { outcome, last: minutes === null, waitedMs });
  if (minutes === null) return;
  const blockedSince = outcome === 'unreachable' ? (queued.blockedSince ?? now.toISOString()) : undefined;
  await queueAgain(later(now, minutes * MINUTE), { failures, triedAt, blockedSince });
}

// One mail a job, so that one that throws or stalls is never repeated or waited for with another.
const lane = (name: string): Job<QueuedMail> => ({
  name,
  batchSize: 1,
  concurrency: 16,
  async run(context, batch) {
    for (const queued of batch) await send(context, queued);
  },
});

export const lanes = {
  urgent: { ...lane('urgent-mail'), runsWhileHeld: true },
  ordinary: lane('ordinary-mail'),
};

/** Declares a kind of mail. What is queued is sent at least once, if and only if the transaction commits. */
export function defineMail<Data>(kind: MailKind<Data>) {
  kinds.set(kind.name, kind);
  return {
    queue(context: Context, tx: Database, batch: Data[], startAfter?: Date): Promise<void> {
      const queued = batch.map((data) => ({ kind: kind.name, data, messageId: randomUUID(), failures: 0 }));
      return context.jobs.add(tx, lanes[kind.lane], queued, startAfter);
    },
  };
}
