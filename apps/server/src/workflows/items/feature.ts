import { routes } from '@sealpost/contract';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { removeBlobs } from '../../features/items/discard';
import { damageProblem } from '../../features/items/integrity';
import { blobOf, renameItem } from '../../features/items/items';
import { scrubBlobs } from '../../features/items/scrub';
import { setFirstLine, setThumbnail, thumbnailOf } from '../../features/items/thumbnails';
import { deleteItem } from './delete';
import { discardUnneededVersions } from './unneeded-versions';
import { appendChunk, createItem, createVersion } from './uploads';

export const itemsFeature: Feature = {
  routes: [
    serve(routes.createItem, (context, { session, body }) => createItem(context, session.ownerId, body)),
    serve(routes.createItemVersion, (context, { session: { ownerId }, params: { id }, body }) =>
      createVersion(context, { ownerId, id }, body),
    ),
    serve(routes.uploadChunk, (context, { session: { ownerId }, params: { id }, query, body }) =>
      appendChunk(context, { ownerId, id }, { ...query, bytes: body }),
    ),
    serve(routes.getItemBlob, (context, { session, params }) => blobOf(context, session.ownerId, params.id)),
    serve(routes.getThumbnail, ({ db }, { session, params }) => thumbnailOf(db, session.ownerId, params.id)),
    serve(routes.setThumbnail, (context, { session, params, body }) =>
      setThumbnail(context, session.ownerId, params.id, body.encThumbnail),
    ),
    serve(routes.setFirstLine, (context, { session, params, body }) =>
      setFirstLine(context, session.ownerId, params.id, body),
    ),
    serve(routes.renameItem, (context, { session, params, body }) =>
      renameItem(context, session.ownerId, params.id, body.encTitle),
    ),
    serve(routes.deleteItem, (context, { session, params }) =>
      deleteItem(context, session.ownerId, params.id),
    ),
  ],
  jobs: [removeBlobs],
  chores: [discardUnneededVersions, scrubBlobs],
  health: [damageProblem],
};
