import { routes } from '@sealpost/contract';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { bringHistory, listHistory } from './history';
import { noteSealedCopy, noteVaultCopy } from './made-copies';
import { bringPackage } from './packages';
import { saveMove } from './stages';

export const movingFeature: Feature = {
  routes: [
    serve(routes.listHistory, ({ db }, { session, query }) => listHistory(db, session.ownerId, query.cursor)),
    serve(routes.noteVaultCopy, (context, { session, body }) =>
      noteVaultCopy(context, session.ownerId, body),
    ),
    serve(routes.noteSealedCopy, (context, { session, params, body }) =>
      noteSealedCopy(context, session.ownerId, params.id, body),
    ),
    serve(routes.saveMove, (context, { session, body }) => saveMove(context, session.ownerId, body)),
    serve(routes.bringPackage, (context, { session, params, body }) =>
      bringPackage(context, session.ownerId, params.id, body),
    ),
    serve(routes.bringHistory, (context, { session, params, body }) =>
      bringHistory(context, session.ownerId, params.id, body),
    ),
  ],
};
