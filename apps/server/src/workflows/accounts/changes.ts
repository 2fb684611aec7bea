// Which of an owner's rows have changed since a tag was given out. Triggers write `sync.changes`: see the migration
// that makes it. A tag is PostgreSQL's snapshot, which says exactly which transactions a reply had seen.
import { sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Database, Transaction } from '../../platform/context';
import type { Chore } from '../../platform/feature';

/** Changes are kept for this many transactions. A tag that is older gets the whole vault. */
const KEPT_TRANSACTIONS = 100_000;

export type RowIds = Record<'items' | 'people' | 'packages', string[]>;

/** A tag is the source, the oldest transaction under way, the first yet to begin, and each that was under way. */
function readTag(tag = '') {
  const [source, ...numbers] = /^[\da-f]+(\.\d{1,15}){2,}$/.test(tag) ? tag.split('.') : [];
  const [oldest = 0, next = Number.MAX_SAFE_INTEGER, ...underWay] = numbers.map(Number);
  return { source, oldest, next, underWay };
}

/** Without `changed` if the tag is missing or can no longer be followed. The transaction is repeatable read. */
export async function changesSince(tx: Transaction, ownerId: string, tag?: string) {
  const known = readTag(tag);
  const { rows } = await tx.execute<{ snapshot: string; run: string; changed: Partial<RowIds> | null }>(sql`
    select pg_current_snapshot()::text as snapshot,
      concat(extract(epoch from pg_postmaster_start_time()), ' ', 'sync.changes'::regclass::oid) as run,
      (select json_object_agg(kind, ids) from (
        select kind, array_agg(distinct id) as ids from (
          select kind, id from sync.changes
          where owner_id = ${ownerId} and xid >= ${known.source ? known.oldest : known.next}::bigint
            and (xid >= ${known.next}::bigint or xid = any(${sql.param(known.underWay)}::bigint[]))
          -- Until its wait begins, the day on which a deputy's change takes effect moves with the clock.
          union all select 'people', person_id from wards where owner_id = ${ownerId} and exists (
            select from address_changes where owner_id = ${ownerId} and done_at is null and next_step_at is null)
        ) changes group by kind
      ) kinds) as changed`);
  const { snapshot = '', run, changed } = rows[0] ?? {};
  // A restart or a restore may have taken the database back, so a tag counts only in the run that gave it.
  const source = createHash('sha256').update(`${ownerId} ${run}`).digest('hex').slice(0, 16);
  const present = [source, ...snapshot.split(/[:,]/).filter(Boolean)].join('.');
  const { next } = readTag(present);
  const canFollow =
    known.source === source &&
    known.next <= next &&
    known.oldest >= next - KEPT_TRANSACTIONS &&
    !(changed && 'everything' in changed);
  return {
    tag: present,
    changed: canFollow ? { items: [], people: [], packages: [], ...changed } : undefined,
  };
}

export const forgetChangesOf = (db: Database, ownerId: string) =>
  db.execute(sql`delete from sync.changes where owner_id = ${ownerId}`);

export const forgetOldChanges: Chore = {
  name: 'forget-old-changes',
  async run({ db }) {
    await db.execute(sql`
      delete from sync.changes
      where xid < (select pg_snapshot_xmin(pg_current_snapshot())::text::bigint - ${KEPT_TRANSACTIONS}::bigint)`);
  },
};
