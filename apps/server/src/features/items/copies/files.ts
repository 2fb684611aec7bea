// What goes into a copy, and where each file's bytes come from.
import { MANIFEST_PIECE_BYTES, Refusal } from '@sealpost/contract';
import {
  contentNameOf,
  FILES_FOLDER,
  KIT_NAMES,
  MANIFEST_NAME,
  SPARE_MANIFEST_NAME,
  thumbnailNameOf,
} from '@sealpost/contract/copy-files';
import { and, eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { locations } from '../../../locations';
import type { Context, Database } from '../../../platform/context';
import { among } from '../../../platform/database/many-rows';
import { inspect, recordFindings, selectBlobs, type StoredBlob } from '../integrity';
import { items, itemVersions, thumbnails } from '../tables';
import { manifestPieces, type CopyFile, type CopyOrder } from './tables';
import { described } from './zip-parts';

export type Content = CopyFile['content'];

const THUMBNAILS_AT_A_TIME = 100;

const changed = () =>
  new Refusal(
    'not_found',
    {},
    'An item was changed or deleted while the copy was being made. Please make it again.',
  );

const damaged = () =>
  new Refusal(
    'wrong_state',
    {},
    'The server has found one of your items damaged. Make the copy again, and it will hold all the others.',
  );

const kitFile = (name: string) => readFile(join(locations.publicPages, 'copy', name));

async function ownBlobs(db: Database, ownerId: string, versionIds: string[]) {
  const own = and(eq(items.ownerId, ownerId), among(itemVersions.id, versionIds));
  const blobs = await selectBlobs(db, own).orderBy(itemVersions.sizeBytes, itemVersions.id);
  if (blobs.length < versionIds.length) throw changed();
  return blobs;
}

/** Once damage is on record, the next copy leaves this blob out. */
async function soundChecksum(context: Context, blob: StoredBlob): Promise<number> {
  const found = await inspect(context, blob);
  await recordFindings(context, [found]);
  if (found.damage || found.checksum === null) throw damaged();
  return found.checksum;
}

export async function filesOfCopy(
  context: Context,
  ownerId: string,
  order: { versionIds: string[]; manifest: Pick<Content, 'sizeBytes' | 'crc32'> },
): Promise<CopyFile[]> {
  const manifest: Content = { from: 'manifest', id: '', ...order.manifest };
  const files: CopyFile[] = [{ name: MANIFEST_NAME, content: manifest }];
  for (const name of KIT_NAMES)
    files.push({ name, content: { from: 'kit', id: name, ...described(await kitFile(name)) } });

  // Smallest first: a copy that is cut short then loses the fewest, and letters have the least time to be edited.
  const blobs = await ownBlobs(context.db, ownerId, order.versionIds);
  for (const blob of blobs) {
    // Release 0.1.0 kept no checksums. Each is stored as it is found, so a caller who gives up has lost no work.
    const crc32 = blob.checksum ?? (await soundChecksum(context, blob));
    const name = `${FILES_FOLDER}/${contentNameOf({ versionId: blob.id })}`;
    files.push({ name, content: { from: 'blob', id: blob.id, sizeBytes: blob.size, crc32 } });
  }
  for (const some of chunk(blobs, THUMBNAILS_AT_A_TIME)) {
    const found = await context.db
      .select({ versionId: itemVersions.id, id: thumbnails.itemId, text: thumbnails.encThumbnail })
      .from(thumbnails)
      .innerJoin(itemVersions, eq(itemVersions.itemId, thumbnails.itemId))
      .where(among(itemVersions.id, some));
    for (const { versionId, id, text } of found) {
      const name = `${FILES_FOLDER}/${thumbnailNameOf({ versionId })}`;
      files.push({ name, content: { from: 'thumbnail', id, ...described(Buffer.from(text)) } });
    }
  }
  return [...files, { name: SPARE_MANIFEST_NAME, content: manifest }];
}

export type Sources = Awaited<ReturnType<typeof sourcesOf>>;

/** Refuses at once if one of the wanted blobs has gone. */
export async function sourcesOf(
  context: Context,
  order: Pick<CopyOrder, 'id' | 'ownerId'>,
  wanted: Content[],
) {
  const { db } = context;
  const versionIds = wanted.flatMap(({ from, id }) => (from === 'blob' ? id : []));
  const blobKeys = new Map((await ownBlobs(db, order.ownerId, versionIds)).map(({ id, key }) => [id, key]));

  /** It may come short, or give other bytes than were ordered. */
  async function* read({ from, id }: Content, start: number, end: number): AsyncGenerator<Buffer> {
    if (from === 'blob') yield* await context.blobs.read(blobKeys.get(id) ?? '', start, end);
    else if (from === 'kit') yield (await kitFile(id)).subarray(start, end);
    else if (from === 'thumbnail') {
      const [row] = await db.select().from(thumbnails).where(eq(thumbnails.itemId, id));
      yield Buffer.from(row?.encThumbnail ?? '').subarray(start, end);
    } else {
      for (let at = start - (start % MANIFEST_PIECE_BYTES); at < end; at += MANIFEST_PIECE_BYTES) {
        const piece = eq(manifestPieces.piece, at / MANIFEST_PIECE_BYTES);
        const [row] = await db
          .select()
          .from(manifestPieces)
          .where(and(eq(manifestPieces.orderId, order.id), piece));
        yield Buffer.from(row?.base64 ?? '', 'base64').subarray(Math.max(start - at, 0), end - at);
      }
    }
  }

  /** Throws the refusal that explains why a file could not be read whole, if its item is the reason. */
  async function blame({ from, id }: Content): Promise<void> {
    if (from === 'thumbnail') throw changed();
    if (from === 'blob')
      for (const blob of await ownBlobs(db, order.ownerId, [id])) await soundChecksum(context, blob);
  }

  return { read, blame };
}
