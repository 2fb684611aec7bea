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

const same = <T>(old: T | undefined, fresh: T): T =>
  old !== undefined && old !== fresh && JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh;

function sameRows<Row extends { id: string }>(old: Row[], fresh: Row[]): Row[] {
  if (old === fresh) return old;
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
