// Each version of a record says, under its seal, where it stands among the others. This is part of the stored format.
import { openRecord, sealRecord, type Key } from '@sealpost/sealing';
import * as z from 'zod';
import { itemKeyOf, type Item } from '../contents';
import type { KeptRow } from './versions';

/** How many earlier versions a record names. */
export const MARKS_KEPT = 32;

export interface Stamp {
  /** One more than that of any version that its writer knew. Records from release 0.1.0 count as 0. */
  edition: number;
  /** The marks of the versions that it was made from, newest first. */
  follows: string[];
}

const NO_STAMP: Stamp = { edition: 0, follows: [] };

const recordSchema = z.object({
  stamp: z.object({ edition: z.int(), follows: z.array(z.string()) }).default(NO_STAMP),
});

/** An edit can wait in a queue behind another, so a message does not know which versions it will follow. */
const metaSchema = z.object({ stamp: z.object({ edition: z.int(), versionId: z.string() }).optional() });

/** Of a package's record that is known to open. */
export const editionOfRecord = (masterKey: Key, id: string, encRecord: string): number =>
  openRecord(masterKey, 'package', id, encRecord, recordSchema).stamp.edition;

/** Undefined if the record cannot be opened. */
export function stampOf(masterKey: Key, row: KeptRow | undefined): Stamp | undefined {
  if (!row) return undefined;
  try {
    if (row.kind !== 'item')
      return openRecord(masterKey, row.kind, row.id, row.encRecord, recordSchema).stamp;
    const { stamp } = openRecord(itemKeyOf(masterKey, row), 'item-meta', row.id, row.encMeta, metaSchema);
    return stamp?.versionId === row.versionId ? { edition: stamp.edition, follows: [] } : NO_STAMP;
  } catch {
    return undefined;
  }
}

/** The `encMeta` of a message's next version, stamped as later than `replacing` and than what the vault now holds. */
export function nextMeta(
  masterKey: Key,
  { versionId, writtenOn }: { versionId: string; writtenOn: string },
  replacing: Item,
  current = replacing,
): string {
  const editionOf = ({ id, versionId, encTitle, encMeta, wrappedItemKey }: Item) =>
    stampOf(masterKey, { kind: 'item', id, versionId, encTitle, encMeta, wrappedItemKey })?.edition ?? 0;
  const stamp = { edition: Math.max(editionOf(replacing), editionOf(current)) + 1, versionId };
  return sealRecord(itemKeyOf(masterKey, replacing), 'item-meta', replacing.id, {
    ...replacing.meta,
    writtenOn,
    stamp,
  });
}
