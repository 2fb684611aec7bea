import type { Context } from '../../platform/context';
import { putBack } from '../../platform/off-site/blob-copies';
import { openOffSite } from '../../platform/off-site/open';
import { inspect, selectBlobs, type StoredBlob } from './integrity';
import { itemVersions } from './tables';
import { eq } from 'drizzle-orm';

/** The blob as it stands once the off-site backup's copy has been put back, if it has a sound one. */
export async function repaired(context: Context, blob: StoredBlob): Promise<StoredBlob> {
  const { db, blobs, log, settings } = context;
  try {
    const place = await openOffSite(settings);
    if (!place || !(await putBack(place, blob, blobs))) return blob;
    // It may have looked missing only because its owner had just deleted it.
    const [kept] = await selectBlobs(db, eq(itemVersions.id, blob.id));
    if (!kept) return await blobs.remove(blob.key).then(() => blob);
    log.warn({ blob: blob.key, damage: blob.damage }, 'blob was put back from the off-site backup');
    return await inspect(context, blob);
  } catch (err) {
    // The damage must be recorded all the same.
    log.error({ err, blob: blob.key }, 'blob could not be put back');
    return blob;
  }
}
