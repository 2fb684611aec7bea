import { routes } from '@sealpost/contract';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { deletePerson, savePerson } from './people';
import { forgetStagedReseals, stageReseals } from './staging';

export const peopleFeature: Feature = {
  routes: [
    serve(routes.savePerson, (context, { session, params, body }) =>
      savePerson(context, session.ownerId, params.id, body),
    ),
    serve(routes.stageReseals, (context, { session, params, body }) =>
      stageReseals(context, session.ownerId, params.id, body),
    ),
    serve(routes.deletePerson, (context, { session, params }) =>
      deletePerson(context, session.ownerId, params.id),
    ),
  ],
  chores: [forgetStagedReseals],
};
