import type { routes, SealedVault } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { findOwner } from '../../features/accounts/account';
import { itemRows } from '../../features/items/rows';
import { items } from '../../features/items/tables';
import { packages } from '../../features/packages/tables';
import { people } from '../../features/people/tables';
import { verificationRows } from '../../features/verification/rows';
import type { Context, Database, Transaction } from '../../platform/context';
import { readInParts } from '../../platform/database/many-rows';
import type { Call } from '../../platform/http/serve';
import { serverInfo } from '../operations/server-info';
import { packageRows, PACKAGES_AT_A_READ } from '../packages/rows';
import { personRows } from '../people/rows';
import { changesSince, type RowIds } from './changes';
import { userRecord } from './user-record';

/** The most items and people that are read in one transaction, during which an embedded database serves nobody else. */
const FEW_ROWS = 250;
/** A vault that keeps changing by much is read in one after all. */
const MOST_ROUNDS = 4;

const NOTHING: RowIds = { items: [], people: [], packages: [] };

const countOf = (ids: RowIds) => ids.items.length + ids.people.length + ids.packages.length;
const isFew = (ids: RowIds) => countOf(ids) <= FEW_ROWS && ids.packages.length <= PACKAGES_AT_A_READ;

async function everyId(db: Database, ownerId: string): Promise<RowIds> {
  const idsIn = async (table: typeof items | typeof people | typeof packages) => {
    const { id, createdAt } = table;
    const rows = await db.select({ id }).from(table).where(eq(table.ownerId, ownerId)).orderBy(createdAt, id);
    return rows.map((row) => row.id);
  };
  return { items: await idsIn(items), people: await idsIn(people), packages: await idsIn(packages) };
}

/** Rows by id, each as it was last read. One that was asked for and not found is gone. */
class Gathered<Row extends { id: string }> {
  readonly #byId = new Map<string, Row | undefined>();

  async read(ids: string[], rowsOf: (ids: string[]) => Promise<Row[]>): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) this.#byId.set(id, undefined);
    for (const row of await rowsOf(ids)) this.#byId.set(row.id, row);
  }

  rows = () => [...this.#byId.values()].filter((row) => row !== undefined);
  gone = () => [...this.#byId].flatMap(([id, row]) => (row ? [] : id));
}

const gathering = () => ({
  items: new Gathered<SealedVault['items'][number]>(),
  people: new Gathered<SealedVault['people'][number]>(),
  packages: new Gathered<SealedVault['packages'][number]>(),
});

/**
 * The vault as of one moment, so that no package names an item or person that the reply lacks. Many rows are read
 * in parts, and then those that changed meanwhile, until few enough are left for the last transaction.
 */
export async function sealedVaultSince(
  context: Context,
  ownerId: string,
  { known, partial }: Call<typeof routes.sync>['query'],
) {
  const server = await serverInfo(context);
  let found = gathering();
  let isWhole = false;
  /** In the given transaction, or else in parts. */
  async function read(wanted: RowIds, tx?: Transaction) {
    const by =
      <Row>(most: number, rowsOf: (tx: Transaction, ids: string[]) => Promise<Row[]>) =>
      (ids: string[]) =>
        tx ? rowsOf(tx, ids) : readInParts(context.db, ids, most, rowsOf);
    await found.items.read(
      wanted.items,
      by(FEW_ROWS, (db, ids) => itemRows(db, ownerId, ids)),
    );
    await found.people.read(
      wanted.people,
      by(FEW_ROWS, (db, ids) => personRows(db, ownerId, context.clock.now(), ids)),
    );
    await found.packages.read(
      wanted.packages,
      by(PACKAGES_AT_A_READ, (db, ids) => packageRows(db, ownerId, ids)),
    );
  }

  for (let round = 1, since = known; ; round++) {
    const { tag, unread, account } = await context.db.transaction(
      async (tx) => {
        const { tag, changed } = await changesSince(tx, ownerId, since);
        const mayFollow = changed && (partial || isWhole || countOf(changed) === 0);
        if (!mayFollow) [found, isWhole] = [gathering(), true];
        const wanted = mayFollow ? changed : await everyId(tx, ownerId);
        if (!isFew(wanted) && round < MOST_ROUNDS) return { tag, unread: wanted };
        await read(wanted, tx);
        const user = await userRecord(tx, await findOwner(tx, ownerId));
        const verifications = await verificationRows(tx, ownerId, context.clock.now());
        return { tag, unread: NOTHING, account: { user, verifications } };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    if (account) {
      return {
        server,
        ...account,
        items: found.items.rows(),
        people: found.people.rows(),
        packages: found.packages.rows(),
        tag: isWhole || partial ? tag : (known ?? tag),
        gone: isWhole || !partial ? undefined : Object.values(found).flatMap((table) => table.gone()),
      };
    }
    await read(unread);
    since = tag;
  }
}
