import { routes } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { wards } from '../../features/deputies/tables';
import { recordAcceptance } from '../../features/trusted/roles';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { removeWard, resealDeputy } from './appointments';
import { askForChange, stepChanges, stopChangeAsOwner, takeOverRole } from './changes';
import { announceDeliveries, tellOfTroubles } from './duties';
import { postToDeputies } from './mail';
import { asDeputy, resendAsDeputy, stopAsDeputy } from './page';

export const deputiesFeature: Feature = {
  routes: [
    serve(routes.removeDeputy, (context, { session, params }) =>
      removeWard(
        context,
        session.ownerId,
        and(eq(wards.personId, params.id), eq(wards.deputyId, params.deputyId)),
      ),
    ),
    serve(routes.resealDeputy, (context, { session, params, body }) =>
      resealDeputy(context, session.ownerId, params.id, body),
    ),
    serve(routes.stopAddressChange, (context, { session, params }) =>
      stopChangeAsOwner(context, session.ownerId, params.id),
    ),

    serve(routes.getDeputyPage, (context, call) => asDeputy(context, call)),
    serve(routes.askForAddressChange, (context, call) =>
      asDeputy(context, call, (tx, deputy) => askForChange(context, tx, deputy, call.body)),
    ),
    serve(routes.stopChangeAsDeputy, (context, call) =>
      asDeputy(context, call, (tx, deputy) => stopAsDeputy(context, tx, deputy, call.params.changeId)),
    ),
    serve(routes.acceptDeputyOffer, (context, call) =>
      asDeputy(context, call, async (tx, deputy) => {
        await takeOverRole(context, tx, deputy, call.body.changeId);
        await recordAcceptance(context, tx, deputy, 'accepted', ['deputy']);
      }),
    ),
    serve(routes.resendAsDeputy, (context, call) =>
      asDeputy(context, call, (tx, deputy) => resendAsDeputy(context, tx, deputy, call.body.deliveryId)),
    ),
  ],
  duties: [stepChanges, announceDeliveries, tellOfTroubles],
  jobs: [postToDeputies],
};
