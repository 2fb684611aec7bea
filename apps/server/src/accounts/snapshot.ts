import type { Snapshot } from '@sealpost/contract';
import type { Context } from '../context';
import { itemRows } from '../items/rows';
import { serverInfo } from '../operations/server-info';
import { packageRows } from '../packages/rows';
import { personRows } from '../people/rows';
import { verificationRows } from '../verification/rows';
import { findOwner, userRecord } from './account';

/** Read as of one moment, so that no package names an item or person that the same reply lacks. */
export async function snapshotOf(context: Context, ownerId: string): Promise<Snapshot> {
  const server = await serverInfo(context);
  return context.db.transaction(
    async (tx) => ({
      server,
      user: await userRecord(tx, await findOwner(tx, ownerId)),
      items: await itemRows(tx, ownerId),
      people: await personRows(tx, ownerId),
      packages: await packageRows(tx, ownerId),
      verifications: await verificationRows(tx, ownerId, context.clock.now()),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
