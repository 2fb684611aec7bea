import { routes } from '@sealpost/contract';
import { requestCode } from '../../features/accounts/codes';
import { exchangeCode } from '../../features/accounts/passes';
import { trustedOfLink } from '../../features/trusted/visits';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { maskedAddress } from '../../platform/mail/masked-address';
import { mailLinksAgain } from './lost-links';
import { answerAsTrusted, trustedPage } from './page';
import { askYearly } from './yearly';

export const trustedFeature: Feature = {
  routes: [
    serve(routes.getVerifierLink, async ({ db }, { params }) => {
      const { trusted, senderName } = await trustedOfLink(db, params.token);
      return { senderName, maskedAddress: maskedAddress(trusted.address) };
    }),
    serve(routes.requestVerifierCode, async (context, { params }) => {
      const { trusted, subject } = await trustedOfLink(context.db, params.token);
      await requestCode(context, { subject, address: trusted.address, ownerId: trusted.ownerId });
    }),
    serve(routes.enterVerifierCode, async (context, { params, body }) => {
      const { subject } = await trustedOfLink(context.db, params.token);
      return exchangeCode(context, subject, body.code);
    }),
    serve(routes.requestVerifierLinks, (context, { body }) => mailLinksAgain(context, body.email)),
    serve(routes.getTrustedPage, trustedPage),
    serve(routes.answerAsTrusted, (context, call) => answerAsTrusted(context, call, call.body)),
  ],
  duties: [askYearly],
};
