// The part of a whole-vault copy that only another server needs. It is a stored format.
import {
  type History,
  historySchema,
  MAX_PAST_DELIVERIES,
  routes,
  sealedVaultSchema,
  userSchema,
} from '@sealpost/contract';
import type * as z from 'zod';
import type { VaultSession } from '../vault/session';

export const carriedStateSchema = sealedVaultSchema
  .pick({ items: true, people: true, packages: true, verifications: true })
  .extend({ ...historySchema.shape, checkIns: userSchema.shape.checkIns });

export type CarriedState = z.infer<typeof carriedStateSchema>;

async function newestHistory({ call }: VaultSession): Promise<History> {
  const deliveries: History['deliveries'] = [];
  const sends = new Map<string, History['sends'][number]>();
  let cursor: string | undefined;
  do {
    const page = await call(routes.listHistory, { query: { cursor } });
    deliveries.push(...page.deliveries);
    for (const send of page.sends) sends.set(`${send.packageId} ${send.occurrence}`, send);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && deliveries.length < MAX_PAST_DELIVERIES);
  return { deliveries, sends: [...sends.values()] };
}

/** Refreshes the session last, so that the packages' progress counts every send that the history shows. */
export async function stateToCarry(session: VaultSession): Promise<CarriedState> {
  const history = await newestHistory(session);
  await session.refresh();
  const { user, items, people, packages, verifications } = session.sealedVault;
  return { checkIns: user.checkIns, items, people, packages, verifications, ...history };
}
