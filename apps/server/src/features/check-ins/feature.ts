import { Refusal, routes } from '@sealpost/contract';
import { type LookIn, MOST_AWAY_DAYS } from '@sealpost/contract/check-ins';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { DAY, later } from '../../platform/time';
import { hashToken } from '../../platform/tokens';
import { checkInLinks } from '../accounts/check-in-tables';
import { withOwner } from '../accounts/owner-lock';
import { users } from '../accounts/tables';
import type { TrustedPerson } from '../trusted/tables';
import { trustedWithPass } from '../trusted/visits';
import { isOwnerGone } from '../verification/reports';
import { watchForOutages } from './outages';
import { LOOKS_IN, restartCheckIns, stepCheckIns } from './steps';
import { choicesOf, standingSilence } from './store';

async function readLink(db: Database, token: string) {
  const [found] = await db
    .select({ ownerId: users.id, senderName: users.displayName, isSpent: checkInLinks.isSpent })
    .from(checkInLinks)
    .innerJoin(users, eq(users.id, checkInLinks.ownerId))
    .where(eq(checkInLinks.tokenHash, hashToken(token)));
  if (!found) throw new Refusal('link_invalid');
  const { ownerId, senderName, isSpent } = found;
  return { ownerId, senderName, isAsked: !isSpent && (await standingSilence(db, ownerId)) !== undefined };
}

async function lookInOf(db: Database, { ownerId, roles }: TrustedPerson): Promise<LookIn> {
  const silence = LOOKS_IN.some((role) => roles.includes(role))
    ? await standingSilence(db, ownerId)
    : undefined;
  const isAsked = silence?.othersAsked === true && !(await isOwnerGone(db, ownerId));
  return { isAsked, leadsToSend: isAsked && silence?.stage === 'looking_in' };
}

export const checkInsFeature: Feature = {
  routes: [
    serve(routes.setCheckIns, (context, { session: { ownerId }, body: { months, awayUntil } }) =>
      withOwner(context, ownerId, async (tx) => {
        const until = awayUntil ? new Date(awayUntil) : null;
        const now = context.clock.now();
        if (until && (until <= now || until > later(now, MOST_AWAY_DAYS * DAY)))
          throw new Refusal('invalid_request', {}, 'Choose a day within the coming year.');
        await restartCheckIns(context, tx, ownerId, {
          ...(months !== undefined && { months }),
          ...(awayUntil !== undefined && { awayUntil: until }),
        });
        return choicesOf(tx, ownerId);
      }),
    ),

    serve(routes.getCheckInLink, async ({ db }, { params }) => {
      const { senderName, isAsked } = await readLink(db, params.token);
      return { senderName, isAsked };
    }),
    serve(routes.answerCheckIn, async (context, { params }) => {
      const { ownerId, senderName } = await readLink(context.db, params.token);
      await withOwner(context, ownerId, async (tx) => {
        if ((await readLink(tx, params.token)).isAsked) await restartCheckIns(context, tx, ownerId);
      });
      return { senderName, isAsked: false };
    }),

    serve(routes.getLookIn, async (context, { params, pass }) =>
      lookInOf(context.db, await trustedWithPass(context, params.token, pass)),
    ),
    serve(routes.sayAlive, async (context, { params, pass }) => {
      const trusted = await trustedWithPass(context, params.token, pass);
      return withOwner(context, trusted.ownerId, async (tx) => {
        if ((await lookInOf(tx, trusted)).isAsked) await restartCheckIns(context, tx, trusted.ownerId);
        return lookInOf(tx, trusted);
      });
    }),
  ],
  duties: [watchForOutages, stepCheckIns],
};
