import { goesByItself, Refusal, routes, type User } from '@sealpost/contract';
import { courierKeyId } from '@sealpost/sealing';
import type { Package } from './contents';
import { openTrusted, type Trusted } from './owner-records';
import { storedKeysOf, type VaultSession } from './vault-session';

export const trustedOf = ({ masterKey, snapshot }: VaultSession): Trusted =>
  openTrusted(masterKey, snapshot.user.id, storedKeysOf(snapshot).encTrusted);

function offeredKey({ snapshot }: VaultSession): string {
  if (snapshot.server.courierKey === null) {
    throw new Refusal(
      'unavailable',
      {},
      'The server’s courier can’t be reached, so nothing can be sealed just now.',
    );
  }
  return snapshot.server.courierKey;
}

/**
 * Pins the key that the server offers now. The pin is stored only once `reseal` is done, so that after a failure
 * the owner is asked again, and nothing is left sealed to a key that is gone.
 */
export async function pinCourierKey(
  session: VaultSession,
  reseal?: (keyId: string) => Promise<void>,
): Promise<void> {
  const keyId = courierKeyId(offeredKey(session));
  const { user } = session.snapshot;
  const trusted: Trusted = { ...trustedOf(session), courierKeyId: keyId };
  const encTrusted = session.sealOwnerRecord('trusted', user.id, trusted);
  const keep = (changed: User) => session.apply((snapshot) => ({ ...snapshot, user: changed }));
  keep({ ...user, keys: { ...storedKeysOf(session.snapshot), encTrusted } });
  try {
    await reseal?.(keyId);
    keep(await session.call(routes.updateAccount, { body: { encTrusted } }));
  } catch (error) {
    keep(user);
    throw error;
  }
}

/** The key to seal envelopes to. A server could read them by offering its own, so only the pinned one will do. */
export async function pinnedCourierKey(session: VaultSession): Promise<string> {
  if (session.snapshot.server.courierKey === null) await session.refresh();
  if (trustedOf(session).courierKeyId === null) await pinCourierKey(session);
  const key = offeredKey(session);
  if (courierKeyId(key) !== trustedOf(session).courierKeyId) throw new Refusal('courier_changed');
  return key;
}

/** Whether a package that is still to go is sealed to a key that the server's courier does not have. */
export function awaitsNewCourier(packages: Package[], courierKey: string | null): boolean {
  const offered = courierKey && courierKeyId(courierKey);
  return offered !== null && packages.some((one) => goesByItself(one) && one.courierKeyId !== offered);
}
