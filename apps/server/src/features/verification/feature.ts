import { Refusal, routes } from '@sealpost/contract';
import { withOwner } from '../accounts/owner-lock';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { aliveStatus, cancelByLink, mailNewLink, revokeByLink } from './alive-link';
import { recordAnswer } from './answers';
import { verifierAt } from './allowed-again';
import { trustedWithPass } from '../trusted/visits';
import { cancelAllReports } from './reports';
import { reviewReports } from './sent';
import { readStanding } from './standing';
import { remindVerifiers, stepReports } from './steps';
import { statusOf } from './verifier-status';

async function verifierWithPass(context: Context, token: string, pass: string) {
  const verifier = await verifierAt(context.db, await trustedWithPass(context, token, pass));
  if (!verifier) throw new Refusal('link_invalid');
  return verifier;
}

export const verificationFeature: Feature = {
  routes: [
    serve(routes.getVerifierStatus, async (context, { params, pass }) => {
      const verifier = await verifierWithPass(context, params.token, pass);
      return statusOf(await readStanding(context.db, verifier.ownerId, context.clock.now()), verifier);
    }),
    serve(routes.answerAsVerifier, async (context, { params, pass, body }) =>
      recordAnswer(context, await verifierWithPass(context, params.token, pass), body.answer),
    ),

    serve(routes.getAliveLink, (context, { params }) => aliveStatus(context, params.token)),
    serve(routes.cancelByAliveLink, (context, { params }) => cancelByLink(context, params.token)),
    serve(routes.revokeByAliveLink, (context, { params }) => revokeByLink(context, params.token)),
    serve(routes.renewAliveLink, (context, { params }) => mailNewLink(context, params.token)),
    serve(routes.cancelDeathReports, (context, { session: { ownerId } }) =>
      withOwner(context, ownerId, (tx) => cancelAllReports(context, tx, ownerId)),
    ),
    serve(routes.reviewDeathReports, (context, { session, body }) =>
      reviewReports(context, session.ownerId, body),
    ),
  ],
  duties: [stepReports, remindVerifiers],
};
