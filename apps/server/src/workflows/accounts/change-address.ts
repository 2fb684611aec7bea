import { findOwner, keysOf } from '../../features/accounts/account';
import {
  hasAddress,
  proveAddress,
  storeAddresses,
  withAddress,
  type NewAddress,
} from '../../features/accounts/addresses';
import { withOwner } from '../../features/accounts/owner-lock';
import type { Session } from '../../platform/http/session';
import type { Addresses, Owner } from '../../features/accounts/tables';
import { warnAtNewAddresses } from '../../features/verification/new-addresses';
import type { Context } from '../../platform/context';

const moveTo = (
  context: Context,
  session: Session,
  next: (owner: Owner) => Addresses & Partial<Pick<Owner, 'keys'>>,
) =>
  withOwner(context, session.ownerId, async (tx, owner) => {
    const changes = next(owner);
    if (changes.email === owner.email && changes.secondEmail === owner.secondEmail) return owner;
    const { changed, gaveOneUp } = await storeAddresses(context, tx, session, owner, changes);
    await warnAtNewAddresses(context, tx, owner.id, { endEarlierLinks: gaveOneUp });
    return changed;
  });

export async function changeAddress(
  context: Context,
  session: Session,
  { code, encTrusted, ...wanted }: NewAddress & { code: string; encTrusted?: string },
): Promise<Owner> {
  const before = await findOwner(context.db, session.ownerId);
  // A repeat after a lost reply, whose code is used up.
  if (hasAddress(before, wanted)) return before;
  await proveAddress(context, session.ownerId, wanted.email, code);
  return moveTo(context, session, (owner) => ({
    ...withAddress(owner, wanted),
    ...(encTrusted && { keys: { ...keysOf(owner), encTrusted } }),
  }));
}

export const removeSecondAddress = (context: Context, session: Session): Promise<Owner> =>
  moveTo(context, session, ({ email }) => ({ email, secondEmail: null }));
