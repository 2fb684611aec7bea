import type { SealedVault } from '@sealpost/contract';
import { createHash } from 'node:crypto';
import type { Context } from '../../platform/context';
import { itemRows } from '../../features/items/rows';
import { serverInfo } from '../operations/server-info';
import { packageRows } from '../packages/rows';
import { personRows } from '../people/rows';
import { verificationRows } from '../../features/verification/rows';
import { findOwner } from '../../features/accounts/account';
import { userRecord } from './user-record';

/** Read as of one moment, so that no package names an item or person that the same reply lacks. */
async function sealedVaultOf(context: Context, ownerId: string): Promise<SealedVault> {
  const server = await serverInfo(context);
  return context.db.transaction(
    async (tx) => ({
      server,
      user: await userRecord(tx, await findOwner(tx, ownerId)),
      items: await itemRows(tx, ownerId),
      people: await personRows(tx, ownerId, context.clock.now()),
      packages: await packageRows(tx, ownerId),
      verifications: await verificationRows(tx, ownerId, context.clock.now()),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** The app asks at every change of tab, and a full vault is a megabyte that it would have to fetch and check. */
export async function sealedVaultSince(context: Context, ownerId: string, knownTag?: string) {
  const sealedVault = await sealedVaultOf(context, ownerId);
  const tag = createHash('sha256')
    .update(JSON.stringify([sealedVault.items, sealedVault.people, sealedVault.packages]))
    .digest('base64url');
  return { ...sealedVault, tag, ...(tag === knownTag && { items: [], people: [], packages: [] }) };
}
