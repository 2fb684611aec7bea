import type { SealedVault } from '@sealpost/contract';

export type Change = (sealedVault: SealedVault) => SealedVault;
type Table = 'items' | 'people' | 'packages';

/** Adds rows to a table, or replaces those with the same ids. */
export const withRows =
  <Name extends Table>(table: Name, rows: SealedVault[Name]): Change =>
  (sealedVault) => {
    if (rows.length === 0) return sealedVault;
    const byId = new Map([...sealedVault[table], ...rows].map((row) => [row.id, row]));
    return { ...sealedVault, [table]: [...byId.values()] };
  };

/** What the server holds, from a reply that has only the rows that changed since `known`. */
export function caughtUp(known: SealedVault, changed: SealedVault, gone: string[]): SealedVault {
  const isGone = new Set(gone);
  function merged<Row extends { id: string }>(old: Row[], fresh: Row[]): Row[] {
    if (fresh.length === 0 && gone.length === 0) return old;
    const added = new Map(fresh.map((row) => [row.id, row]));
    const kept = old.filter(({ id }) => !isGone.has(id)).map((row) => added.get(row.id) ?? row);
    for (const { id } of kept) added.delete(id);
    return [...kept, ...added.values()];
  }
  return {
    ...changed,
    items: merged(known.items, changed.items),
    people: merged(known.people, changed.people),
    packages: merged(known.packages, changed.packages),
  };
}

const same = <T>(old: T | undefined, fresh: T): T =>
  old !== undefined && old !== fresh && JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh;

function sameRows<Row extends { id: string }>(old: Row[], fresh: Row[]): Row[] {
  if (old === fresh) return old;
  // After a refresh that brought a few rows, the rest are the same objects in the same places.
  if (old.length === fresh.length && fresh.every((row, at) => row.id === old[at]?.id)) {
    const rows = fresh.map((row, at) => same(old[at], row));
    return rows.every((row, at) => row === old[at]) ? old : rows;
  }
  const oldById = new Map(old.map((row) => [row.id, row]));
  const rows = fresh.map((row) => same(oldById.get(row.id), row));
  return rows.length === old.length && rows.every((row) => row === oldById.get(row.id)) ? old : rows;
}

/** Keeps the old object for whatever is unchanged, so that it is not decrypted, drawn or cached again. */
export const reusing = (old: SealedVault, fresh: SealedVault): SealedVault => ({
  server: fresh.server,
  user: same(old.user, fresh.user),
  items: sameRows(old.items, fresh.items),
  people: sameRows(old.people, fresh.people),
  packages: sameRows(old.packages, fresh.packages),
  verifications: sameRows(old.verifications, fresh.verifications),
});
