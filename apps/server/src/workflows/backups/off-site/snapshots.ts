// What the backup place holds. Each object is sealed under the backup key.
//   snapshots/<n>/manifest      written last, once the rest has been read back and tried
//   snapshots/<n>/database/<i>  the dump, in pieces
//   blobs/<key>.<size>/<i>      a blob in pieces, shared by every snapshot that names it
//   journals/<id>/<time>/0      the journal of one data folder, copied whenever it changes
import * as z from 'zod';
import { backupKeyPath } from '../../../platform/off-site/key';
import type { Place } from '../../../platform/off-site/place';
import { type SealedPlace, unlessBad } from '../../../platform/off-site/sealed-place';
import { OperatorError } from '../../../platform/operator-error';
import type { Settings } from '../../../platform/settings';
import { manifestSchema } from '../format';
import type { Dump } from '../load';

/** The keys that a vault cannot do without. With a separate courier it has only the second. */
export const KEY_FILES = ['courier.key', 'code.key'] as const;

const snapshotSchema = manifestSchema.extend({
  dumpBytes: z.int(),
  blobs: z.array(z.object({ key: z.string(), size: z.int() })),
  keys: z.partialRecord(z.enum(KEY_FILES), z.string()),
  settings: z.record(z.string(), z.string()),
});

export type Snapshot = z.infer<typeof snapshotSchema> & { number: number };

export const snapshotPrefix = (number: number) => `snapshots/${number}/`;
export const dumpPrefix = (number: number) => `${snapshotPrefix(number)}database/`;
export const manifestName = (number: number) => `${snapshotPrefix(number)}manifest`;

export const dayOf = ({ createdAt }: { createdAt: string }) => createdAt.slice(0, 10);

/** Those that were finished, newest first. They are numbered because a clock can go back. */
export async function snapshotNumbers(place: Place): Promise<number[]> {
  return (await place.list('snapshots/'))
    .flatMap(({ name }) => /^snapshots\/(\d+)\/manifest$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => b - a);
}

export const foreignBackups = (place: Place, settings: Settings) =>
  new OperatorError(
    `The backups in ${place.name} do not open with ${backupKeyPath(settings)}. If they are this vault’s, write the key from the successor’s sheet into that file. To get a lost vault back, run “sealpost recover”. Otherwise choose another place.`,
  );

/** Those that open, newest first and one at a time, since each lists every blob. */
export async function* readSnapshots(place: SealedPlace): AsyncGenerator<Snapshot> {
  for (const number of await snapshotNumbers(place)) {
    const stored = await unlessBad(place.getJson(manifestName(number)));
    if (stored === undefined) continue;
    const { data } = snapshotSchema.safeParse(stored);
    if (!data) throw new OperatorError(`A later release of Sealpost wrote the backups in ${place.name}.`);
    yield { ...data, number };
  }
}

export async function newestSnapshot(place: SealedPlace): Promise<Snapshot | undefined> {
  for await (const snapshot of readSnapshots(place)) return snapshot;
  return undefined;
}

export const dumpOf = (place: SealedPlace, snapshot: Snapshot): Dump => ({
  name: `The database in the backup of ${dayOf(snapshot)}`,
  entries: snapshot.entries,
  read: () => place.read(dumpPrefix(snapshot.number), snapshot.dumpBytes),
});
