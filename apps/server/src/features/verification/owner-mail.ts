// Mail to an owner who has been reported dead. Each has the link that cancels, and needs no sign-in to use it.
import { formatMoment } from '@sealpost/conditions';
import { and, eq } from 'drizzle-orm';
import { defineMailToOwner, ownerAddress, toEachMailbox, type ToOwner } from '../accounts/mailboxes';
import { lockOwner } from '../accounts/owner-lock';
import { hashToken, newToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import type { Block } from '../../platform/mail/layout';
import { defineMail, type Letter } from '../../platform/outbox/outbox';
import { addressesOf, storedPeople } from '../people/rows';
import { afterWarningTry, earliestEnd, GATHERING_DAYS, isOpen, warningRetryMinutes } from './stages';
import { passOnWaits, storeReports } from './store';
import { aliveLinks, type Report } from './tables';
import { unwarnedMailboxes } from './warning-tables';
import { daysInWords } from './wording';
import { standingReports } from './watched';

interface Warning {
  subject: string;
  paragraphs: string[];
}

async function toOwner(
  { db }: Context,
  reader: ToOwner,
  subject: string,
  blocks: Block[],
): Promise<Letter | null> {
  const to = await ownerAddress(db, reader);
  return to ? { to, subject, heading: subject, blocks } : null;
}

/** `compose` is given the open reports, and gives null if it has nothing to say of them any more. */
async function warn(context: Context, reader: ToOwner, compose: (open: Report[]) => Warning | null) {
  const { db, settings } = context;
  const { ownerId } = reader;
  const open = (await standingReports(db, ownerId)).filter(isOpen);
  const warning = open.length > 0 && compose(open);
  if (!warning) return null;

  const token = newToken();
  await db.insert(aliveLinks).values(open.map(({ id }) => ({ tokenHash: hashToken(token), reportId: id })));
  // Names are sealed, so addresses are all that the server can say of who answered.
  const addresses = addressesOf(await storedPeople(db, ownerId));
  const answers = (ids: string[], said: string) =>
    [...new Set(ids)].map((id) => `${addresses.get(id)} ${said}`);
  return toOwner(context, reader, warning.subject, [
    ...warning.paragraphs,
    { button: 'I’m alive: cancel this', url: `${settings.publicUrl}/alive/${token}` },
    {
      list: [
        ...answers(
          open.flatMap((report) => report.confirmedBy),
          'confirmed it.',
        ),
        ...answers(
          open.flatMap((report) => report.deniedBy),
          'said it is not true.',
        ),
      ],
    },
    {
      small:
        'You can also unlock Sealpost and press the same button there. Signing in alone cancels nothing.',
    },
    {
      small:
        'If you are reading this for someone who has died, we are sorry, and there is nothing you need to do.',
    },
  ]);
}

function deadline(waiting: Report[], now: Date) {
  const end = Math.min(...waiting.map((report) => earliestEnd(report, now).getTime()));
  const left = daysInWords(end - now.getTime());
  const moment = formatMoment(new Date(end), { timeZone: 'UTC' });
  return {
    left,
    sentence: `Unless you cancel within ${left}, by ${moment} UTC, your death counts as confirmed and what you prepared for it can be sent.`,
  };
}

function reminder(waiting: Report[], now: Date): Warning | null {
  if (waiting.length === 0) return null;
  const { left, sentence } = deadline(waiting, now);
  return {
    subject: `${left} left to cancel the report of your death`,
    paragraphs: ['Your death has been reported, and nothing has been sent because of it yet.', sentence],
  };
}

const defineWarning = (name: string, compose: (open: Report[], now: Date) => Warning | null) =>
  defineMailToOwner({
    name,
    lane: 'urgent',
    write: (context, reader) => warn(context, reader, (open) => compose(open, context.clock.now())),
  });

export const reportedMail = defineWarning('death-reported', () => ({
  subject: 'Someone has reported your death',
  paragraphs: [
    'One of the people you named as a verifier has told Sealpost that you have died. We are asking the others.',
    'Nothing has been sent. If this is a mistake, cancel it now.',
  ],
}));

export const deniedMail = defineWarning('death-denied', () => ({
  subject: 'A verifier says the report of your death is not true',
  paragraphs: ['Their answer does not cancel the report. Only you can do that.'],
}));

export const newAddressMail = defineWarning('death-new-address', () => ({
  subject: 'A report of your death is still open',
  paragraphs: ['The addresses of your account have changed, so here is a new link to cancel it with.'],
}));

export const reminderMail = defineWarning('death-reminder', (open, now) =>
  reminder(
    open.filter(({ stage }) => stage === 'waiting'),
    now,
  ),
);

function awaitedText(awaiting: Report[], now: Date): Warning | null {
  if (!awaiting.some(({ stage }) => stage === 'warning')) return reminder(awaiting, now);
  const { left, sentence } = deadline(awaiting, now);
  return {
    subject: `Your death has been reported: ${left} to cancel`,
    paragraphs: [
      'Enough of the people you named as verifiers have told Sealpost that you have died.',
      sentence,
    ],
  };
}

type AwaitedCopy = ToOwner & { warningId: string };

/** Stops waiting for one mailbox, and says whether it was the last. */
async function tickOff(db: Database, { warningId, mailbox = 'main' }: AwaitedCopy): Promise<boolean> {
  const ofWarning = eq(unwarnedMailboxes.warningId, warningId);
  await db.delete(unwarnedMailboxes).where(and(ofWarning, eq(unwarnedMailboxes.mailbox, mailbox)));
  return (await db.$count(unwarnedMailboxes, ofWarning)) === 0;
}

const awaitedCopy = defineMail<AwaitedCopy>({
  name: 'death-warning',
  lane: 'urgent',
  async write(context, copy) {
    const letter = await warn(context, copy, (open) =>
      awaitedText(
        open.filter((report) => report.warningId === copy.warningId),
        context.clock.now(),
      ),
    );
    if (!letter) await tickOff(context.db, copy);
    return letter;
  },
  // It never gives up by count: it ends when no report awaits it.
  retryMinutes: (failures, outcome) => (outcome === 'refused' ? null : warningRetryMinutes(failures)),
  tried: (context, copy, mailTry) =>
    context.db.transaction(async (tx) => {
      await context.clock.hold(tx);
      await lockOwner(tx, copy.ownerId);
      const moves = (await standingReports(tx, copy.ownerId))
        .filter((report) => report.warningId === copy.warningId)
        .map((before) => ({ before, after: afterWarningTry(before, mailTry, context.clock.now()) }));
      const isOutHere = moves.every(({ after }) => after.warningId === null);
      if (isOutHere && !(await tickOff(tx, copy))) return;
      await storeReports(tx, moves);
      await passOnWaits(context, tx, moves);
    }),
});

/**
 * The warning at quorum, and the last reminder. A report stands still until this mail is out at every one of the
 * owner's addresses, because a mailbox that they have lost still accepts mail.
 */
export const awaitedWarning = {
  async queue(
    context: Context,
    tx: Database,
    warnings: { ownerId: string; warningId: string }[],
  ): Promise<void> {
    const copies = await toEachMailbox(tx, warnings);
    await tx.insert(unwarnedMailboxes).values(copies);
    await awaitedCopy.queue(context, tx, copies);
  },
};

export const endedMail = defineMailToOwner<{ ownerId: string; ending: 'withdrawn' | 'lapsed' }>({
  name: 'death-report-ended',
  lane: 'ordinary',
  async write(context, { ending, ...reader }) {
    // It would be false comfort while another report stands.
    if ((await standingReports(context.db, reader.ownerId)).length > 0) return null;
    return toOwner(context, reader, 'The report of your death is closed', [
      ending === 'withdrawn' ? 'It was taken back.' : `It was not confirmed within ${GATHERING_DAYS} days.`,
      'Nothing will be sent because of it, and you don’t need to do anything.',
    ]);
  },
});
