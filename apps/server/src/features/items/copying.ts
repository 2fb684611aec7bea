// Hands out many of an owner's blobs at once, for a copy of their vault.
import { MAX_JOINED_BYTES, Refusal, routes } from '@sealpost/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { forEachBlob } from '../../platform/blobs/for-each-blob';
import type { Context } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Feature } from '../../platform/feature';
import type { BlobReply } from '../../platform/http/blob-reply';
import { serve } from '../../platform/http/serve';
import { inspect, recordFindings, selectBlobs, type StoredBlob } from './integrity';
import { items, itemVersions, thumbnails } from './tables';

async function listBlobs(context: Context, ownerId: string) {
  const sound = and(
    eq(items.ownerId, ownerId),
    eq(items.versionId, itemVersions.id),
    isNull(itemVersions.damage),
  );
  // Release 0.1.0 kept no checksums. Each is stored as it is found, so a caller who gives up has lost no work.
  for (const blob of await selectBlobs(context.db, and(sound, isNull(itemVersions.checksum)))) {
    await recordFindings(context, [await inspect(context, blob)]);
  }
  const blobs = await selectBlobs(context.db, sound);
  return {
    blobs: blobs.flatMap(({ id, checksum }) => (checksum === null ? [] : { versionId: id, crc32: checksum })),
  };
}

const changed = () =>
  new Refusal(
    'not_found',
    {},
    'An item was changed or deleted while the copy was being made. Please make it again.',
  );

/** Once the damage is on record, the next copy leaves this blob out. */
async function refuseIfDamaged(context: Context, blob: StoredBlob): Promise<void> {
  const found = await inspect(context, blob);
  if (!found.damage) return;
  await recordFindings(context, [found]);
  throw new Refusal(
    'wrong_state',
    {},
    'The server has found one of your items damaged. Make the copy again, and it will hold all the others.',
  );
}

async function joinedBlobs(context: Context, ownerId: string, versionIds: string[]): Promise<BlobReply> {
  const found = await selectBlobs(
    context.db,
    and(eq(items.ownerId, ownerId), among(itemVersions.id, versionIds)),
  );
  const byId = new Map(found.map((blob) => [blob.id, blob]));
  let sizeBytes = 0;
  const placed = versionIds.map((id) => {
    const blob = byId.get(id);
    if (!blob) throw changed();
    sizeBytes += blob.size;
    return { blob, offset: sizeBytes - blob.size };
  });

  const [first, another] = placed;
  if (first && !another) {
    if ((await context.blobs.size(first.blob.key)) < sizeBytes) await refuseIfDamaged(context, first.blob);
    return { blobKey: first.blob.key, sizeBytes };
  }
  if (sizeBytes > MAX_JOINED_BYTES) throw new Refusal('too_large', {}, 'Ask for fewer items at a time.');
  const bytes = Buffer.alloc(sizeBytes);
  await forEachBlob(placed, async ({ blob, offset }) => {
    try {
      let at = offset;
      for await (const piece of await context.blobs.read(blob.key, 0, blob.size)) {
        bytes.set(piece, at);
        at += piece.length;
      }
    } catch (error) {
      await refuseIfDamaged(context, blob);
      throw error;
    }
  });
  return { bytes, sizeBytes };
}

const listThumbnails = async ({ db }: Context, ownerId: string, itemIds: string[]) => ({
  thumbnails: await db
    .select({ itemId: thumbnails.itemId, encThumbnail: thumbnails.encThumbnail })
    .from(thumbnails)
    .innerJoin(items, eq(items.id, thumbnails.itemId))
    .where(and(eq(items.ownerId, ownerId), among(items.id, itemIds))),
});

export const copyingFeature: Feature = {
  routes: [
    serve(routes.listBlobs, (context, { session }) => listBlobs(context, session.ownerId)),
    serve(routes.getBlobs, (context, { session, query }) =>
      joinedBlobs(context, session.ownerId, query.versionIds),
    ),
    serve(routes.listThumbnails, (context, { session, query }) =>
      listThumbnails(context, session.ownerId, query.itemIds),
    ),
  ],
};
