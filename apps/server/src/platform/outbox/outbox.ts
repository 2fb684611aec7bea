// Mail that the vault writes itself and gives straight to the mail server.
import { randomUUID } from 'node:crypto';
import type { Context, Database } from '../context';
import { layOut, type LetterContent, stopUrl } from '../mail/layout';
import { stopTokenFor } from './stop-token';
import { defineLane, type Draft, type MailTry, type Queued } from './lane';
import { isPostponed, type RetryMinutes } from './retries';

export type { MailTry } from './lane';

export interface Letter extends Pick<LetterContent, 'to' | 'subject' | 'heading' | 'blocks'> {
  /** Set for mail to someone else on an owner's behalf. Its reader can stop it. */
  sender?: { id: string; name: string };
}

/** `Data` is stored in the queue, so it holds ids and never a token or code. */
interface MailKind<Data> {
  /** Queued mail refers to its kind by this, so it must not change between releases. */
  name: string;
  /** Urgent mail never waits behind other mail, nor for the daily cap. */
  lane: keyof typeof lanes;
  /** Called at each try, which is when tokens and codes are made. Null if the mail is no longer needed. */
  write(context: Context, data: Data): Promise<Letter | null>;
  retryMinutes?: RetryMinutes;
  /** Called after each try, with `context.db` the transaction that queues the next. */
  tried?(context: Context, data: Data, result: MailTry): Promise<void>;
}

interface QueuedLetter extends Queued {
  kind: string;
  data: unknown;
  messageId: string;
}

const kinds = new Map<string, MailKind<unknown>>();

export const mailKindNames = () => [...kinds.keys()];

async function draftOf(context: Context, { kind: name, data, messageId, failures }: QueuedLetter) {
  const kind = kinds.get(name);
  if (!kind) throw new Error(`No mail is called ${name}.`);
  const letter = await kind.write(context, data);
  if (!letter) return null;
  const unasked = letter.sender && {
    ownerId: letter.sender.id,
    address: letter.to,
    messageId,
    forChild: false,
    countsTowardCap: kind.lane === 'ordinary' && failures === 0,
  };
  const mail = layOut({
    ...letter,
    messageId,
    senderName: letter.sender?.name,
    stopUrl: unasked && stopUrl(context.settings.publicUrl, stopTokenFor(context, unasked)),
  });
  return { unasked, send: () => context.mail.send(mail) };
}

// One mail a job, so that a crash repeats no other with it.
const letterLane = (name: string, runsWhileHeld: boolean) =>
  defineLane<QueuedLetter>({
    name,
    runsWhileHeld,
    batchSize: 1,
    async prepare(context, batch) {
      const drafts = new Map<QueuedLetter, Draft>();
      for (const queued of batch) {
        const draft = await draftOf(context, queued);
        if (draft) drafts.set(queued, draft);
      }
      return drafts;
    },
    retryRule: ({ kind }) => kinds.get(kind)?.retryMinutes,
    async record(context, tx, tries) {
      for (const { mail, ...result } of tries.filter(({ outcome }) => !isPostponed(outcome)))
        await kinds.get(mail.kind)?.tried?.({ ...context, db: tx }, mail.data, result);
    },
  });

export const lanes = {
  urgent: letterLane('urgent-mail', true),
  ordinary: letterLane('ordinary-mail', false),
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
