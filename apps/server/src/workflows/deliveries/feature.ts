import { routes } from '@sealpost/contract';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { lanes } from '../../platform/outbox/outbox';
import {
  listDeliveries,
  listLinkHolders,
  listSentItems,
  resendDelivery,
  revokeDelivery,
} from '../../features/deliveries/activity';
import { followUpDeliveries } from './follow-ups';
import { forgetCountedMails } from '../../features/people/mail-cap';
import { postLinks } from '../../features/deliveries/posting';
import { listSnapshots } from '../../features/deliveries/resealing';
import { checkStuck } from './stuck';
import { setMailStopped, summariseStop } from './stop-link';
import {
  enterLinkCode,
  linkBlob,
  linkContents,
  linkThumbnail,
  markOpened,
  renewLink,
  requestLinkCode,
  summariseLink,
} from './visits';

export const deliveriesFeature: Feature = {
  routes: [
    serve(routes.listDeliveries, ({ db }, { session, query }) => listDeliveries(db, session.ownerId, query)),
    serve(routes.listSentItems, ({ db }, { session, params }) =>
      listSentItems(db, session.ownerId, params.id),
    ),
    serve(routes.listLinkHolders, ({ db }, { session, query }) =>
      listLinkHolders(db, session.ownerId, query),
    ),
    serve(routes.listSnapshots, ({ db }, { session, query }) =>
      listSnapshots(db, session.ownerId, query.deliveryId),
    ),
    serve(routes.resendDelivery, (context, { session, params, body }) =>
      resendDelivery(context, session.ownerId, params.id, body),
    ),
    serve(routes.revokeDelivery, (context, { session, params }) =>
      revokeDelivery(context, session.ownerId, params.id),
    ),

    serve(routes.getLink, (context, { params }) => summariseLink(context, params.token)),
    serve(routes.requestLinkCode, (context, { params }) => requestLinkCode(context, params.token)),
    serve(routes.enterLinkCode, (context, { params, body }) =>
      enterLinkCode(context, params.token, body.code),
    ),
    serve(routes.getLinkContents, (context, { params, pass }) => linkContents(context, params.token, pass)),
    serve(routes.markLinkOpened, (context, { params, pass }) => markOpened(context, params.token, pass)),
    serve(routes.getLinkBlob, (context, { params, pass }) =>
      linkBlob(context, params.token, pass, params.itemId),
    ),
    serve(routes.getLinkThumbnail, (context, { params, pass }) =>
      linkThumbnail(context, params.token, pass, params.itemId),
    ),
    serve(routes.renewLink, (context, { params }) => renewLink(context, params.token)),

    serve(routes.getStopLink, ({ db }, { params }) => summariseStop(db, params.token)),
    serve(routes.setMailStopped, (context, { params, body }) => setMailStopped(context, params.token, body)),
  ],
  duties: [followUpDeliveries],
  jobs: [postLinks, checkStuck, lanes.urgent, lanes.ordinary],
  chores: [forgetCountedMails],
};
