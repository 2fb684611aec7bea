import { routes } from '@sealpost/contract';
import { requestCode } from '../accounts/codes';
import { withOwner } from '../accounts/owner-lock';
import { exchangeCode, requirePass } from '../accounts/passes';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { maskedAddress } from '../../platform/mail/masked-address';
import { aliveStatus, cancelByLink, mailNewLink, revokeByLink } from './alive-link';
import { recordAnswer } from './answers';
import { mailLinksAgain, verifierOfLink } from './links';
import { cancelAllReports } from './reports';
import { reviewReports } from './sent';
import { readStanding } from './standing';
import { remindVerifiers, stepReports } from './steps';
import { statusOf } from './verifier-status';

async function verifierWithPass(context: Context, token: string, pass: string) {
  const { verifier, subject } = await verifierOfLink(context.db, token);
  await requirePass(context, subject, pass);
  return verifier;
}

export const verificationFeature: Feature = {
  routes: [
    serve(routes.getVerifierLink, async ({ db }, { params }) => {
      const { verifier, senderName } = await verifierOfLink(db, params.token);
      return { senderName, maskedAddress: maskedAddress(verifier.address) };
    }),
    serve(routes.requestVerifierCode, async (context, { params }) => {
      const { verifier, subject } = await verifierOfLink(context.db, params.token);
      await requestCode(context, { subject, address: verifier.address, ownerId: verifier.ownerId });
    }),
    serve(routes.enterVerifierCode, async (context, { params, body }) => {
      const { subject } = await verifierOfLink(context.db, params.token);
      return exchangeCode(context, subject, body.code);
    }),
    serve(routes.getVerifierStatus, async (context, { params, pass }) => {
      const verifier = await verifierWithPass(context, params.token, pass);
      return statusOf(await readStanding(context.db, verifier.ownerId, context.clock.now()), verifier);
    }),
    serve(routes.answerAsVerifier, async (context, { params, pass, body }) =>
      recordAnswer(context, await verifierWithPass(context, params.token, pass), body.answer),
    ),
    serve(routes.requestVerifierLinks, (context, { body }) => mailLinksAgain(context, body.email)),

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
