import { Refusal, routes } from '@sealpost/contract';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { withOwner } from '../accounts/owner-lock';
import { packageFor } from '../packages/rows';
import { trustedWithPass } from '../trusted/visits';
import { answerEvent, askedEvents } from './answers';
import { holdStatus, stopByLink } from './hold-link';
import { confirmerLinks, mailConfirmers } from './invitations';
import { stepHolds, stopEvent } from './reports';
import { standingEvents } from './store';

const LINKS_A_DAY = 3;

export const eventsFeature: Feature = {
  routes: [
    serve(routes.listAskedEvents, async (context, { params, pass }) =>
      askedEvents(context.db, await trustedWithPass(context, params.token, pass)),
    ),
    serve(routes.answerEvent, async (context, { params, pass, body }) =>
      answerEvent(context, await trustedWithPass(context, params.token, pass, 'confirmer'), body),
    ),
    serve(routes.mailEventLink, async (context, { params, pass }) => {
      const confirmer = await trustedWithPass(context, params.token, pass, 'confirmer');
      if ((await countUse(context, `event-links:${confirmer.id}`, DAY)).count > LINKS_A_DAY) {
        const reason = `We have emailed you ${LINKS_A_DAY} links in the past day. Look in your junk folder, or ask again tomorrow.`;
        throw new Refusal('rate_limited', {}, reason);
      }
      await mailConfirmers(context, context.db, [confirmer], 'asked_for');
    }),

    serve(routes.getHoldLink, (context, { params }) => holdStatus(context, params.token)),
    serve(routes.stopByHoldLink, (context, { params }) => stopByLink(context, params.token)),
    serve(routes.stopEvent, (context, { session: { ownerId }, body: { packageId, nodeId } }) =>
      withOwner(context, ownerId, async (tx) => {
        await packageFor(tx, { ownerId, id: packageId });
        const report = (await standingEvents(tx, ownerId, packageId)).find((one) => one.nodeId === nodeId);
        if (report && !(await stopEvent(context, tx, report)))
          throw new Refusal(
            'wrong_state',
            {},
            'This package has already gone. You can still revoke its links.',
          );
      }),
    ),
  ],
  duties: [stepHolds],
  jobs: [confirmerLinks],
};
