import { CONDITION_LIMITS, countOf } from '@sealpost/conditions';
import type { Block } from '../../platform/mail/layout';
import { defineMail } from '../../platform/outbox/outbox';
import { isPastQuickRetries, type RetryMinutes } from '../../platform/outbox/retries';
import { hashToken, newToken } from '../../platform/tokens';
import { type CheckIn, checkInLinks } from '../accounts/check-in-tables';
import { ownerAddress, type ToOwner } from '../accounts/mailboxes';
import { lockOwner } from '../accounts/owner-lock';
import { defineTrustedMail } from '../trusted/mail';
import { ASKING_DAYS, DAYS_BETWEEN_MAILS, mailedOut } from './stages';
import { readCheckIn, stakesOf, standingSilence, storeCheckIn } from './store';

const { lookInDays } = CONDITION_LIMITS;

/** A full mailbox is tried for three days. Our own failures are tried for ever, and no day counts meanwhile. */
const retryMinutes: RetryMinutes = (failures, outcome) => {
  if (outcome === 'refused') return null;
  if (outcome === 'unreachable' || !isPastQuickRetries(failures)) return 60;
  return isPastQuickRetries(failures - 4) ? null : 24 * 60;
};

function question({ stage, days }: CheckIn, sends: boolean): { subject: string; blocks: Block[] } {
  if (stage === 'looking_in') {
    return {
      subject: `Still there? In ${lookInDays} days your silence counts`,
      blocks: [
        `Three emails to you have gone unanswered. Unless we hear from you within ${lookInDays} days, or someone you trust says that you are alive, what you prepared for your silence can be sent.`,
      ],
    };
  }
  const then = sends
    ? 'In the end, your silence would send what you prepared for it.'
    : 'That alone sends nothing.';
  return {
    subject: days < DAYS_BETWEEN_MAILS ? 'Still there?' : 'Still there? We have not heard from you',
    blocks: [
      'You have not used Sealpost for a while, and you have a package that waits until you are gone.',
      `If we hear nothing for ${countOf(ASKING_DAYS - days, 'day')}, we ask any verifiers and deputies you have named to look in on you. ${then}`,
    ],
  };
}

export const checkInMail = defineMail<ToOwner & { mailId: string }>({
  name: 'check-in',
  lane: 'ordinary',
  retryMinutes,
  async write({ db, settings }, { mailId, ...reader }) {
    const { ownerId } = reader;
    const [checkIn, to] = [await standingSilence(db, ownerId), await ownerAddress(db, reader)];
    if (!to || checkIn?.mailId !== mailId) return null;
    const token = newToken();
    await db.insert(checkInLinks).values({ tokenHash: hashToken(token), ownerId });
    const { subject, blocks } = question(checkIn, (await stakesOf(db, ownerId)).silences.length > 0);
    return {
      to,
      subject,
      heading: subject,
      blocks: [
        ...blocks,
        { button: 'I’m still here', url: `${settings.publicUrl}/here/${token}` },
        { small: 'Opening Sealpost answers too. Under Settings you can choose how often we ask.' },
        {
          small:
            'If you are reading this for someone who has died, we are sorry. Please leave it unanswered.',
        },
      ],
    };
  },
  async tried(context, { ownerId, mailId, mailbox }, { last }) {
    if (!last) return;
    await context.db.transaction(async (tx) => {
      await context.clock.hold(tx);
      await lockOwner(tx, ownerId);
      const { checkIn, usedAt } = (await readCheckIn(tx, ownerId)) ?? {};
      if (checkIn?.mailId !== mailId || usedAt) return;
      const awaited = checkIn.awaited.filter((one) => one !== mailbox);
      await storeCheckIn(
        tx,
        awaited.length > 0 ? { ...checkIn, awaited } : mailedOut(checkIn, context.clock.now()),
      );
    });
  },
});

export const lookInMail = defineTrustedMail({
  name: 'look-in',
  lane: 'urgent',
  async write({ db }, { trusted, senderName, link }) {
    const checkIn = await standingSilence(db, trusted.ownerId);
    if (!checkIn?.othersAsked) return null;
    return {
      subject: `Could you look in on ${senderName}?`,
      blocks: [
        `${senderName} has not answered three emails from Sealpost, and asked that you be told if that happened. It may only be a changed address.`,
        checkIn.stage === 'looking_in'
          ? `If ${senderName} is alive, please say so on your page within ${lookInDays} days. Otherwise what they prepared for a long silence can be sent.`
          : `If ${senderName} is alive, you can say so on your page. Nothing is being sent because of this email.`,
        trusted.roles.includes('verifier')
          ? `If ${senderName} has died, we are sorry. You can tell us on the same page.`
          : `If ${senderName} has died, we are sorry. Anyone whom they named as a verifier has this email too, and can tell us.`,
        { button: 'Open my page', url: await link() },
      ],
    };
  },
});

export const heardFromMail = defineTrustedMail({
  name: 'look-in-over',
  lane: 'ordinary',
  write: async (_context, { senderName }) => ({
    subject: `No need to look in on ${senderName}`,
    blocks: [`We have had word from ${senderName}, or from someone who says that they are alive. Thank you.`],
  }),
});
