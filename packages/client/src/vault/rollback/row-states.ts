import type { Key } from '@sealpost/sealing';
import { itemKeyOf } from '../contents';
import { openItemTitle } from '../../items/records';
import { openPackageRecord, openPersonRecord, openTrusted } from '../owner-records';
import type { KeptRow, Kind } from './versions';
import { withEventNames } from '../../events/names';

function open(masterKey: Key, row: KeptRow) {
  switch (row.kind) {
    case 'trusted':
      return { kind: row.kind, record: openTrusted(masterKey, row.id, row.encRecord) };
    case 'person': {
      const { encRecord, ...plain } = row;
      return { ...plain, ...openPersonRecord(masterKey, row.id, encRecord) };
    }
    case 'package': {
      const { encRecord, ...plain } = row;
      const { eventNames, ...record } = openPackageRecord(masterKey, row.id, encRecord);
      return { ...plain, ...record, conditionTree: withEventNames(plain.conditionTree, eventNames) };
    }
    case 'item':
      return {
        kind: row.kind,
        versionId: row.versionId,
        title: openItemTitle(itemKeyOf(masterKey, row), row),
      };
  }
}

/** All that one version of a row means to its owner. */
export type RowState<Of extends Kind = Kind> = Extract<ReturnType<typeof open>, { kind: Of }>;

/** Undefined if the row cannot be opened. */
export function stateOf(masterKey: Key, row: KeptRow | undefined): RowState | undefined {
  try {
    return row && open(masterKey, row);
  } catch {
    return undefined;
  }
}
