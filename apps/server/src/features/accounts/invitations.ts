// An account can mail its own words to anyone, so a public server chooses who gets one.
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { countUse, usesOf } from '../../platform/operations/rate-counts';
import { defineMail } from '../../platform/outbox/outbox';
import { DAY, later } from '../../platform/time';
import { invitations } from './tables';

export const INVITATION_DAYS = 30;

/** Past this, even an open server mails codes only to accounts and invited addresses until the day is over. */
export const OPEN_CODES_A_DAY = 1000;
const ALL_CODES = 'sign-in-codes';

/** Every request is counted, whoever it is for, so that the count tells nobody who has an account. */
export const countSignInCode = (context: Context) => countUse(context, ALL_CODES, DAY);

export const isSignUpOpen = async (context: Context) =>
  context.settings.openSignUp && (await usesOf(context, ALL_CODES)) < OPEN_CODES_A_DAY;

export async function isInvited({ db, clock }: Context, email: string): Promise<boolean> {
  const standing = and(eq(invitations.email, email), gt(invitations.expiresAt, clock.now()));
  return (await db.$count(invitations, standing)) > 0;
}

const invitationMail = defineMail<{ email: string }>({
  name: 'account-invitation',
  lane: 'ordinary',
  async write(context, { email }) {
    if (!(await isInvited(context, email))) return null;
    const { publicUrl } = context.settings;
    return {
      to: email,
      subject: 'You’re invited to Sealpost',
      heading: 'You’re invited',
      blocks: [
        `The person who runs ${new URL(publicUrl).host} has made room for you. Sealpost keeps letters, photos and papers in a private vault, and sends them to the people you choose when the time comes.`,
        `Create your account with this email address within ${INVITATION_DAYS} days.`,
        { button: 'Create your account', url: `${publicUrl}/sign-up` },
        { small: 'If you weren’t expecting this, you can ignore it.' },
      ],
    };
  },
});

/** Inviting an address again starts its days afresh, and mails it again. */
export const invite = (context: Context, email: string): Promise<void> =>
  context.db.transaction(async (tx) => {
    const expiresAt = later(context.clock.now(), INVITATION_DAYS * DAY);
    await tx
      .insert(invitations)
      .values({ email, expiresAt })
      .onConflictDoUpdate({ target: invitations.email, set: { expiresAt } });
    await invitationMail.queue(context, tx, [{ email }]);
  });

/** False if there was none. */
export async function endInvitation(db: Database, email: string): Promise<boolean> {
  return (await db.delete(invitations).where(eq(invitations.email, email)).returning()).length > 0;
}

export const forgetOldInvitations: Chore = {
  name: 'forget-old-invitations',
  async run({ db, clock }) {
    await db.delete(invitations).where(lte(invitations.expiresAt, clock.now()));
  },
};
