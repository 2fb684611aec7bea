// Mail to an owner who has been reported dead. Each has the link that cancels, and needs no sign-in to use it.
import { formatMoment } from '@sealpost/conditions';
import { eq } from 'drizzle-orm';
import { lockOwner } from '../accounts/owner-lock';
import { users } from '../accounts/tables';
import { hashToken, newToken } from '../../platform/tokens';
import type { Context } from '../../platform/context';
import type { Block } from '../../platform/mail/layout';
import { defineMail, type Letter } from '../../platform/outbox/outbox';
import { addressesOf, storedPeople } from '../people/rows';
import { afterWarningTry, earliestEnd, GATHERING_DAYS, isOpen, warningRetryMinutes } from './stages';
import { passOnWaits, storeReports } from './store';
import { aliveLinks, type Report } from './tables';
import { daysInWords } from './wording';
import { standingReports } from './watched';

interface Warning {
  subject: string;
  paragraphs: string[];
}

async function toOwner(
  { db }: Context,
  ownerId: string,
  subject: string,
  blocks: Block[],
): Promise<Letter | null> {
  const [owner] = await db.select({ email: users.email }).from(users).where(eq(users.id, ownerId));
  return owner ? { to: owner.email, subject, heading: subject, blocks } : null;
}

/** `compose` is given the open reports, and gives null if it has nothing to say of them any more. */
async function warn(context: Context, ownerId: string, compose: (open: Report[]) => Warning | null) {
  const { db, settings } = context;
  const open = (await standingReports(db, ownerId)).filter(isOpen);
  const warning = open.length > 0 && compose(open);
  if (!warning) return null;

  const token = newToken();
  await db.insert(aliveLinks).values(open.map(({ id }) => ({ tokenHash: hashToken(token), reportId: id })));
  // Names are sealed, so addresses are all that the server can say of who answered.
  const addresses = addressesOf(await storedPeople(db, ownerId));
  const answers = (ids: string[], said: string) =>
    [...new Set(ids)].map((id) => `${addresses.get(id)} ${said}`);
  return toOwner(context, ownerId, warning.subject, [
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
  defineMail<{ ownerId: string }>({
    name,
    lane: 'urgent',
    write: (context, { ownerId }) => warn(context, ownerId, (open) => compose(open, context.clock.now())),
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

export const reminderMail = defineWarning('death-reminder', (open, now) =>
  reminder(
    open.filter(({ stage }) => stage === 'waiting'),
    now,
  ),
);

/** The warning at quorum, and the last reminder. A report stands still until this mail is out. */
export const awaitedWarning = defineMail<{ ownerId: string; warningId: string }>({
  name: 'death-warning',
  lane: 'urgent',
  write: (context, { ownerId, warningId }) =>
    warn(context, ownerId, (open) => {
      const now = context.clock.now();
      const awaiting = open.filter((report) => report.warningId === warningId);
      if (!awaiting.some(({ stage }) => stage === 'warning')) return reminder(awaiting, now);
      const { left, sentence } = deadline(awaiting, now);
      return {
        subject: `Your death has been reported: ${left} to cancel`,
        paragraphs: [
          'Enough of the people you named as verifiers have told Sealpost that you have died.',
          sentence,
        ],
      };
    }),
  // It never gives up by count: it ends when no report awaits it.
  retryMinutes: (failures, outcome) => (outcome === 'refused' ? null : warningRetryMinutes(failures)),
  tried: (context, { ownerId, warningId }, mailTry) =>
    context.db.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      const moves = (await standingReports(tx, ownerId))
        .filter((report) => report.warningId === warningId)
        .map((before) => ({ before, after: afterWarningTry(before, mailTry, context.clock.now()) }));
      await storeReports(tx, moves);
      await passOnWaits(context, tx, moves);
    }),
});

export const endedMail = defineMail<{ ownerId: string; ending: 'withdrawn' | 'lapsed' }>({
  name: 'death-report-ended',
  lane: 'ordinary',
  async write(context, { ownerId, ending }) {
    // It would be false comfort while another report stands.
    if ((await standingReports(context.db, ownerId)).length > 0) return null;
    return toOwner(context, ownerId, 'The report of your death is closed', [
      ending === 'withdrawn' ? 'It was taken back.' : `It was not confirmed within ${GATHERING_DAYS} days.`,
      'Nothing will be sent because of it, and you don’t need to do anything.',
    ]);
  },
});
