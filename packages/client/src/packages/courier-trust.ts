import { goesByItself, Refusal, routes } from '@sealpost/contract';
import { courierKeyId } from '@sealpost/sealing';
import type { Package } from '../vault/contents';
import { openTrusted, type Trusted } from '../vault/owner-records';
import { storedKeysOf, type VaultSession } from '../vault/session';

export const trustedOf = ({ masterKey, sealedVault }: VaultSession): Trusted =>
  openTrusted(masterKey, sealedVault.user.id, storedKeysOf(sealedVault).encTrusted);

function offeredKey({ sealedVault }: VaultSession): string {
  if (sealedVault.server.courierKey === null) {
    throw new Refusal(
      'unavailable',
      {},
      'The server’s courier can’t be reached, so nothing can be sealed just now.',
    );
  }
  return sealedVault.server.courierKey;
}

/** The key that the owner has just agreed to, while their packages are being sealed to it. */
const agreedKeyIds = new WeakMap<VaultSession, string>();

/**
 * Pins the key that the server offers now. The pin is stored only once `reseal` is done, so that after a failure
 * the owner is asked again, and nothing is left sealed to a key that is gone.
 */
export async function pinCourierKey(
  session: VaultSession,
  reseal?: (keyId: string) => Promise<void>,
): Promise<void> {
  session.requireNoRollback();
  const keyId = courierKeyId(offeredKey(session));
  agreedKeyIds.set(session, keyId);
  try {
    await reseal?.(keyId);
    // The record also holds the owner's address, which another device may have changed meanwhile.
    await session.refresh();
    const trusted: Trusted = { ...trustedOf(session), courierKeyId: keyId };
    const encTrusted = session.sealOwnerRecord('trusted', session.sealedVault.user.id, trusted);
    const user = await session.call(routes.updateAccount, { body: { encTrusted } });
    session.apply((sealedVault) => ({ ...sealedVault, user }));
  } finally {
    agreedKeyIds.delete(session);
  }
}

/** The key to seal envelopes to. A server could read them by offering its own, so only the pinned one will do. */
export async function pinnedCourierKey(session: VaultSession): Promise<string> {
  // The caller has already read what it will seal, so that copy must pass as well as any that is fetched below.
  session.requireNoRollback();
  await session.watch.memory.load();
  session.requireNoRollback();
  if (session.sealedVault.server.courierKey === null) await session.refresh();
  const pinned = () => agreedKeyIds.get(session) ?? trustedOf(session).courierKeyId;
  if (pinned() === null) await pinCourierKey(session);
  session.requireNoRollback();
  const key = offeredKey(session);
  if (courierKeyId(key) !== pinned()) throw new Refusal('courier_changed');
  return key;
}

/** Whether a package that is still to go is sealed to a key that the server's courier does not have. */
export function awaitsNewCourier(packages: Package[], courierKey: string | null): boolean {
  const offered = courierKey && courierKeyId(courierKey);
  return offered !== null && packages.some((one) => goesByItself(one) && one.courierKeyId !== offered);
}
