// Mail to an owner who has been reported dead. Each has the link that cancels, and needs no sign-in to use it.
import { countOf, formatList, formatMoment, formatZone } from '@sealpost/conditions';
import type { DeathStanding, Verification } from '@sealpost/contract';
import { defineMailToOwner, ownerAddress, type ToOwner } from '../accounts/mailboxes';
import { findOwner } from '../accounts/account';
import { hashToken, newToken } from '../../platform/tokens';
import type { Context, Database } from '../../platform/context';
import type { Block } from '../../platform/mail/layout';
import type { Letter } from '../../platform/outbox/outbox';
import { addressesOf, storedPeople } from '../people/rows';
import { defineAwaitedWarning } from './awaited-warning';
import { addressesSentTo } from './sent';
import { GATHERING_DAYS } from './stages';
import { readStanding } from './standing';
import { passOnWaits, storeReports } from './store';
import { aliveLinks } from './tables';
import { timeInWords } from './wording';
import { standingReports } from './watched';

/** What is new. The rest of a warning is the standing, and is the same in all. */
interface News {
  subject: string;
  text: string;
}

/** `left` is the time until the next wait ends. Null if there is nothing to say any more. */
type Compose = (standing: DeathStanding, left: string | undefined) => News | null;

async function toOwner(
  { db }: Context,
  reader: ToOwner,
  subject: string,
  blocks: Block[],
): Promise<Letter | null> {
  const to = await ownerAddress(db, reader);
  return to ? { to, subject, heading: subject, blocks } : null;
}

// Names are sealed, so counts and addresses are all that the server can say of packages and people.
async function whatHasGone(db: Database, sent: Verification[]): Promise<string> {
  if (sent.length === 0) return 'Nothing has been sent because of it.';
  const addresses = await addressesSentTo(db, sent);
  return `${countOf(sent.length, 'package')} ${sent.length === 1 ? 'has' : 'have'} already been sent because of it, to ${formatList(addresses)}.`;
}

function whatComesNext(standing: DeathStanding, left: string | undefined, timeZone: string): string[] {
  const { deadlines, waitEnded, sent, shortfalls, isReported } = standing;
  const [next, ...others] = new Set(
    deadlines.map(({ at }) => `${formatMoment(new Date(at), { timeZone })} ${formatZone(timeZone)}`),
  );
  const lines = [];
  if (waitEnded && sent.length === 0)
    lines.push(
      'A wait has ended, so your death counts as confirmed, and what waited for it will be sent when its time comes.',
    );
  if (next) {
    const then =
      waitEnded || sent.length > 0
        ? 'more of what you prepared'
        : 'your death counts as confirmed and what you prepared for it';
    lines.push(`Unless you cancel within ${left}, by ${next}, ${then} can be sent.`);
  }
  if (others.length > 0) lines.push(`Other packages wait until ${formatList(others)}.`);
  if (isReported && shortfalls.length > 0)
    lines.push(
      `${countOf(shortfalls.length, 'package')} still ${shortfalls.length === 1 ? 'needs' : 'need'} more confirmations.`,
    );
  if (sent.some(({ liveLinks }) => liveLinks > 0))
    lines.push('When you cancel, you can also revoke the links that have gone.');
  return lines;
}

async function warn(context: Context, reader: ToOwner, compose: Compose) {
  const { db, settings, clock } = context;
  const { ownerId } = reader;
  const now = clock.now();
  const standing = await readStanding(db, ownerId, now);
  const [next] = standing.deadlines;
  const left = next && timeInWords(Date.parse(next.at) - now.getTime());
  const news = standing.reports.length > 0 && compose(standing, left);
  if (!news) return null;

  const token = newToken();
  await db
    .insert(aliveLinks)
    .values(standing.reports.map(({ id }) => ({ tokenHash: hashToken(token), reportId: id })));
  const { timeZone } = await findOwner(db, ownerId);
  const addresses = addressesOf(await storedPeople(db, ownerId));
  const answers = (ids: string[], said: string) =>
    ids.map((id) => `${addresses.get(id) ?? 'Someone whom you have since removed'} ${said}`);
  const list = [
    ...answers(standing.confirmedBy, 'confirmed it.'),
    ...answers(standing.deniedBy, 'said it is not true.'),
  ];
  return toOwner(context, reader, news.subject, [
    `${news.text} ${await whatHasGone(db, standing.sent)}`,
    ...whatComesNext(standing, left, timeZone ?? 'UTC'),
    { button: 'I’m alive: cancel this', url: `${settings.publicUrl}/alive/${token}` },
    ...(list.length > 0 ? [{ list }] : []),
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

const defineWarning = (name: string, compose: Compose) =>
  defineMailToOwner({ name, lane: 'urgent', write: (context, reader) => warn(context, reader, compose) });

export const reportedMail = defineWarning('death-reported', () => ({
  subject: 'Someone has reported your death',
  text: 'One of the people you named as a verifier has told Sealpost that you have died. If this is a mistake, cancel it now.',
}));

export const deniedMail = defineWarning('death-denied', () => ({
  subject: 'A verifier says the report of your death is not true',
  text: 'Their answer does not cancel the report. Only you can do that.',
}));

export const takenBackMail = defineWarning('death-taken-back', () => ({
  subject: 'A verifier has taken back their confirmation of your death',
  text: 'They did so after a wait had ended, too late to stop all that the report set going.',
}));

export const newAddressMail = defineWarning('death-new-address', ({ reports }) =>
  reports.some(({ state }) => state === 'open')
    ? {
        subject: 'A report of your death is still open',
        text: 'The addresses of your account have changed, so here is a new link to cancel the report with.',
      }
    : null,
);

export const newLinkMail = defineWarning('death-new-link', () => ({
  subject: 'Your link to cancel the report of your death',
  text: 'Here is the link that you asked for, to the report that is running now.',
}));

const reminder: Compose = (_, left) =>
  left
    ? { subject: `${left} left to cancel the report of your death`, text: 'Your death has been reported.' }
    : null;

export const reminderMail = defineWarning('death-reminder', reminder);

const quorumWarning: Compose = (_, left) =>
  left
    ? {
        subject: `Your death has been reported: ${left} to cancel`,
        text: 'Enough of the people you named as verifiers have told Sealpost that you have died.',
      }
    : null;

/** The warning at quorum, and the last reminder. */
export const awaitedWarning = defineAwaitedWarning({
  name: 'death-warning',
  waitsOf: standingReports,
  write: (context, reader, awaiting) =>
    warn(context, reader, awaiting.some(({ stage }) => stage === 'warning') ? quorumWarning : reminder),
  async store(context, tx, moves) {
    await storeReports(tx, moves);
    await passOnWaits(context, tx, moves);
  },
});

export const endedMail = defineMailToOwner<{ ownerId: string; ending: 'withdrawn' | 'lapsed' }>({
  name: 'death-report-ended',
  lane: 'ordinary',
  async write(context, { ending, ...reader }) {
    const { isReported, sent, toReview } = await readStanding(
      context.db,
      reader.ownerId,
      context.clock.now(),
    );
    // It would be false comfort while another report stands.
    if (isReported) return null;
    const gone = [...sent, ...toReview.filter(({ state, sends }) => state === 'rejected' && sends > 0)];
    return toOwner(context, reader, 'The report of your death is closed', [
      ending === 'withdrawn' ? 'It was taken back.' : `It was not confirmed within ${GATHERING_DAYS} days.`,
      gone.length > 0
        ? `${await whatHasGone(context.db, gone)} Nothing more will be. Unlock Sealpost to revoke the links that have gone.`
        : 'Nothing will be sent because of it, and you don’t need to do anything.',
    ]);
  },
});
