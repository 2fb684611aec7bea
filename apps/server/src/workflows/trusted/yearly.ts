// Once a year, everyone who is still needed is asked whether they are still there. Silence removes nobody.
import { LIVE_STATES } from '@sealpost/contract';
import type { Role } from '@sealpost/contract/trusted';
import { and, eq, inArray, lte, min } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { arrangementsOf } from '../../features/deputies/rows';
import { packages } from '../../features/packages/tables';
import { defineTrustedMail } from '../../features/trusted/mail';
import { nextAskAfter } from '../../features/trusted/roles';
import { trustedPeople } from '../../features/trusted/tables';
import { isOwnerGone } from '../../features/verification/reports';
import type { Duty } from '../../platform/feature';
import { DAY, later } from '../../platform/time';
import { mailDeputies } from '../deputies/mail';
import { outlookAt } from '../deputies/outlook';

/** An owner who has been away this long has let their own yearly check of addresses pass. */
const UNANSWERED_MS = 365 * DAY;

const yearlyMail = defineTrustedMail<{ isOwnerGone: boolean }>({
  name: 'still-there',
  lane: 'ordinary',
  isInvitation: true,
  write: async (_context, { senderName, link }, { isOwnerGone }) => ({
    subject: isOwnerGone ? 'Does this address still reach you?' : `Can ${senderName} still count on you?`,
    blocks: [
      `${senderName} named you in Sealpost as someone to trust. Once a year we ask whether this address still reaches you. That is the only reason for this email.`,
      { button: 'Give your answer', url: await link() },
      'If you don’t answer, nothing changes, and your link goes on working.',
    ],
  }),
});

export const askYearly: Duty = {
  name: 'ask-trusted-people',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(trustedPeople.askAt) }).from(trustedPeople);
    return row?.at ?? null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      const now = context.clock.now();
      const isDue = lte(trustedPeople.askAt, now);
      const [first] = await tx.select().from(trustedPeople).where(isDue).limit(1);
      const owner = first && (await lockOwner(tx, first.ownerId));
      if (!owner) return;
      const due = await tx
        .update(trustedPeople)
        .set({ askAt: nextAskAfter(now) })
        .where(and(eq(trustedPeople.ownerId, owner.id), isDue))
        .returning();
      const isLive = and(eq(packages.ownerId, owner.id), inArray(packages.state, LIVE_STATES));
      if ((await tx.$count(packages, isLive)) === 0) return;

      const isGone = await isOwnerGone(tx, owner.id);
      const all = await arrangementsOf(tx, owner.id);
      const isNeeded = (role: Role) => role === 'confirmer' || (role === 'verifier' && !isGone);
      for (const trusted of due) {
        const outlooks = await outlookAt(tx, trusted, all);
        if (outlooks.some(({ nextDueAt, hasUndated }) => nextDueAt !== null || hasUndated)) {
          const withAddresses = isGone || owner.lastActiveAt <= later(now, -UNANSWERED_MS);
          await mailDeputies(context, tx, [trusted], { kind: 'yearly', withAddresses });
        } else if (trusted.roles.some(isNeeded)) {
          await yearlyMail.queue(context, tx, [{ trustedId: trusted.id, isOwnerGone: isGone }]);
        } else continue;
        await tx.update(trustedPeople).set({ isAsked: true }).where(eq(trustedPeople.id, trusted.id));
      }
    }),
};
