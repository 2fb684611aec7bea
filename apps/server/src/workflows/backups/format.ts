import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { folderBlobs } from '../../platform/blobs/folder';
import { unlessMissing } from '../../platform/disk';
import { OperatorError } from '../../platform/operator-error';

// A backup is a folder that needs no particular PostgreSQL to read:
//   manifest.json      written last, so a backup without it was cut short
//   database.jsonl.gz  one entry a line: a table's row, a sequence's position, or a queued job
//   blobs/             the ciphertext, laid out as in a data folder

export const BACKUP_FORMAT = 1;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  createdAt: z.iso.datetime(),
  tablesVersion: z.int().min(1),
  entries: z.int(),
  /** The journal that was kept beside the vault, and the last of its entries that this backup already knows. */
  journal: z.object({ id: z.string().optional(), position: z.int() }).optional(),
  /** Null if the blobs were left where they are. */
  blobs: z.array(z.object({ key: z.string(), size: z.int(), sha256: z.string() })).nullable(),
});

export const entrySchema = z.union([
  z.object({ table: z.string(), row: z.record(z.string(), z.unknown()) }),
  z.object({ sequence: z.string(), value: z.int() }),
  z.object({ job: z.string(), data: z.record(z.string(), z.unknown()), startAfter: z.coerce.date() }),
]);

export type Manifest = z.infer<typeof manifestSchema>;
export type CopiedBlob = NonNullable<Manifest['blobs']>[number];
export type Entry = z.infer<typeof entrySchema>;

export const manifestPath = (folder: string) => join(folder, 'manifest.json');
export const dumpPath = (folder: string) => join(folder, 'database.jsonl.gz');
export const blobsIn = (folder: string) => folderBlobs(join(folder, 'blobs'));

export async function readManifest(folder: string): Promise<Manifest> {
  const text = await unlessMissing(readFile(manifestPath(folder), 'utf8'));
  if (text === undefined)
    throw new OperatorError(`${folder} is not a finished backup: it has no manifest.json.`);
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new OperatorError(
      `${manifestPath(folder)} is damaged, or was written by a later release of Sealpost.`,
    );
  }
}
