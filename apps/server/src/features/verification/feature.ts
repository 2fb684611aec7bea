import { routes } from '@sealpost/contract';
import { requestCode } from '../accounts/codes';
import { exchangeCode, requirePass } from '../accounts/passes';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { maskedAddress } from '../../platform/mail/masked-address';
import { recordAnswer, statusFor } from './answers';
import { aliveLinkOf, mailLinksAgain, verifierOfLink } from './links';
import { cancelAllReports } from './reports';
import { stepReports } from './steps';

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
    serve(routes.getVerifierStatus, async (context, { params, pass }) =>
      statusFor(context.db, await verifierWithPass(context, params.token, pass), context.clock.now()),
    ),
    serve(routes.answerAsVerifier, async (context, { params, pass, body }) =>
      recordAnswer(context, await verifierWithPass(context, params.token, pass), body.answer),
    ),
    serve(routes.requestVerifierLinks, (context, { body }) => mailLinksAgain(context, body.email)),

    serve(routes.getAliveLink, ({ db, clock }, { params }) => aliveLinkOf(db, params.token, clock.now())),
    serve(routes.cancelByAliveLink, async (context, { params }) => {
      const { ownerId } = await aliveLinkOf(context.db, params.token, context.clock.now());
      // Checked again under the lock, so that a cancel that came too late is never answered as if it had worked.
      await cancelAllReports(context, ownerId, (tx) => aliveLinkOf(tx, params.token, context.clock.now()));
    }),
    serve(routes.cancelDeathReports, (context, { session }) => cancelAllReports(context, session.ownerId)),
  ],
  duties: [stepReports],
};
