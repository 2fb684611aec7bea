// One mechanism proves a mailbox for a sign-in, a new address, a delivery and a verifier.
// A subject names which, as in `link:<id>`.
import { CODE_MINUTES, CODE_TRIES, Refusal } from '@sealpost/contract';
import { and, eq, gt } from 'drizzle-orm';
import { createHmac, randomInt, randomUUID } from 'node:crypto';
import type { Context, Database } from '../../platform/context';
import { defineMail } from '../../platform/outbox/outbox';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY, HOUR, later, MINUTE } from '../../platform/time';
import { emailCodes } from './code-tables';

const ALLOWANCES = [
  { most: 5, within: HOUR, wait: 'in an hour' },
  { most: 15, within: DAY, wait: 'tomorrow' },
];

const hashCode = ({ codeKey }: Context, requestId: string, code: string) =>
  createHmac('sha256', codeKey).update(`code:${requestId}:${code}`).digest('base64url');

const expiryFrom = (now: Date) => later(now, CODE_MINUTES * MINUTE);

const ON_A_PAGE = {
  subject: 'Your Sealpost code',
  use: 'Enter this code on the page where you asked for it.',
};
/** By the first part of a subject. */
const IN_THE_APP: Partial<Record<string, typeof ON_A_PAGE>> = {
  'sign-in': { subject: 'Your Sealpost sign-in code', use: 'Enter this code in Sealpost to sign in.' },
  address: {
    subject: 'Your Sealpost address code',
    use: 'Enter this code in Sealpost’s Settings to use this address for your account.',
  },
};

const codeMail = defineMail<{ requestId: string }>({
  name: 'code',
  lane: 'urgent',
  async write(context, { requestId }) {
    const now = context.clock.now();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const [request] = await context.db
      .update(emailCodes)
      .set({ codeHash: hashCode(context, requestId, code), expiresAt: expiryFrom(now) })
      .where(and(eq(emailCodes.id, requestId), gt(emailCodes.expiresAt, now)))
      .returning();
    if (!request?.address) return null;
    const { subject, use } = IN_THE_APP[request.subject.replace(/:.*/, '')] ?? ON_A_PAGE;
    return {
      to: request.address,
      subject,
      heading: 'Your code',
      blocks: [
        use,
        { code },
        `It works for ${CODE_MINUTES} minutes. Don’t share it with anyone.`,
        { small: 'If you didn’t ask for a code, you can ignore this email.' },
      ],
    };
  },
  // Someone is waiting for it: after a few minutes they will have asked for another.
  retryMinutes: (failures, outcome) => (failures <= 3 && outcome !== 'refused' ? failures : null),
});

interface CodeRequest {
  subject: string;
  /** With null nothing is mailed, but limits and wrong tries are answered just as if it had been. */
  address: string | null;
  /** Whose link or account the code is for. Absent for a sign-in. */
  ownerId?: string;
}

/** Mails a new code, which ends any earlier one for the same subject. */
export function requestCode(context: Context, { subject, address, ownerId }: CodeRequest): Promise<void> {
  return context.db.transaction(async (tx) => {
    for (const { most, within, wait } of ALLOWANCES) {
      const { count } = await countUse(context, `codes:${within}:${subject}`, within, tx);
      if (count > most)
        throw new Refusal('rate_limited', {}, `Too many codes were asked for. Please try again ${wait}.`);
    }
    const fresh = {
      id: randomUUID(),
      address,
      codeHash: null,
      tries: 0,
      expiresAt: expiryFrom(context.clock.now()),
    };
    await tx
      .insert(emailCodes)
      .values({ ...fresh, subject, ownerId })
      .onConflictDoUpdate({ target: emailCodes.subject, set: fresh });
    await codeMail.queue(context, tx, [{ requestId: fresh.id }]);
  });
}

export async function endCode(db: Database, subject: string): Promise<void> {
  await db.delete(emailCodes).where(eq(emailCodes.subject, subject));
}

/** Uses up the subject's code unless told to `keep` it, or refuses. Tries take the row's lock in turn, so parallel guesses gain nothing. */
export async function redeemCode(
  context: Context,
  subject: string,
  code: string,
  { keep = false } = {},
): Promise<{ ownerId: string | null; address: string | null }> {
  // A refusal is returned and thrown later, because throwing here would roll the counted try back.
  const outcome = await context.db.transaction(async (tx) => {
    const ofSubject = eq(emailCodes.subject, subject);
    const [request] = await tx.select().from(emailCodes).where(ofSubject).for('update');
    if (!request || request.expiresAt <= context.clock.now()) return new Refusal('wrong_code');
    if (request.tries >= CODE_TRIES) return new Refusal('code_locked');
    if (request.address && request.codeHash === hashCode(context, request.id, code)) {
      if (!keep) await endCode(tx, subject);
      return request;
    }
    await tx
      .update(emailCodes)
      .set({ tries: request.tries + 1 })
      .where(ofSubject);
    const triesLeft = CODE_TRIES - request.tries - 1;
    return triesLeft > 0 ? new Refusal('wrong_code', { triesLeft }) : new Refusal('code_locked');
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
