import { randomBytes, randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { ObjectStore } from '../blobs/bucket';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { folderObjects } from './folder-objects';

/** Nothing outside this is read or removed, so the folder or bucket may hold other things. */
export const OWN_FOLDER = 'sealpost-backup';

/** Where off-site backups go, in words. Undefined if nowhere. */
export const placeName = ({ backupDir, backupS3 }: Settings) =>
  backupS3 ? `the bucket ${backupS3.bucket} at ${backupS3.endpoint ?? 'Amazon S3'}` : backupDir;

/** A failure of the place itself, which says nothing about any object in it. */
export class PlaceUnusable extends OperatorError {}

/** Node's own `buffer` goes through a Blob, which copies each piece twice more. */
export const bytesOf = async (stream: Readable) => Buffer.concat(await stream.toArray());

export interface Place extends Omit<ObjectStore, 'get'> {
  name: string;
  get(name: string): Promise<Buffer>;
}

export async function openPlace(settings: Settings): Promise<Place> {
  const name = placeName(settings);
  if (!name) {
    throw new OperatorError(
      'No place is set for off-site backups. Run “sealpost setup”, or set BACKUP_DIR or BACKUP_S3_BUCKET.',
    );
  }
  const store = settings.backupS3
    ? (await import('../blobs/bucket')).openBucket(settings.backupS3)
    : folderObjects(name);
  function explain(error: Error): never {
    throw new PlaceUnusable(`The backup place, ${name}, cannot be used: ${error.message || error.name}`, {
      cause: error,
    });
  }
  const root = `${OWN_FOLDER}/`;
  return {
    name,
    put: (object, bytes) => store.put(root + object, bytes).catch(explain),
    get: (object) =>
      store
        .get(root + object)
        .then(bytesOf)
        .catch(explain),
    list: async (prefix) =>
      (await store.list(root + prefix).catch(explain)).map((one) => ({
        ...one,
        name: one.name.slice(root.length),
      })),
    removeAll: (prefix) => store.removeAll(root + prefix).catch(explain),
  };
}

/** Writes, reads and removes an object. */
export async function testPlace(place: Place): Promise<void> {
  const [prefix, written] = [`tests/${randomUUID()}/`, randomBytes(64)];
  await place.put(`${prefix}0`, written);
  const read = await place.get(`${prefix}0`);
  await place.removeAll(prefix);
  if (!written.equals(read)) throw new PlaceUnusable(`A test file came back changed from ${place.name}.`);
}
