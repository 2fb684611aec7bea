import { type Role, ROLES, type Trust } from '@sealpost/contract/trusted';
import { and, arrayOverlaps, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, Database, Transaction } from '../../platform/context';
import type { Reader } from '../../platform/mail/readers';
import { DAY, later } from '../../platform/time';
import { trustedPeople, type TrustedPerson } from './tables';

export const nextAskAfter = (now: Date) => later(now, 365 * DAY);

export const holdersOf = (db: Database, ownerId: string, roles: readonly Role[] = ROLES) =>
  db
    .select()
    .from(trustedPeople)
    .where(and(eq(trustedPeople.ownerId, ownerId), arrayOverlaps(trustedPeople.roles, [...roles])));

export async function trustedAt(
  db: Database,
  { ownerId, address }: Reader,
): Promise<TrustedPerson | undefined> {
  const [found] = await db
    .select()
    .from(trustedPeople)
    .where(and(eq(trustedPeople.ownerId, ownerId), eq(trustedPeople.address, address)));
  return found;
}

export const trustOf = ({ roles, answer, answeredAt, isAsked, mail }: TrustedPerson): Trust => ({
  roles,
  answer,
  answeredAt: answeredAt?.toISOString() ?? null,
  isAsked,
  mail,
});

/**
 * Says who holds a role now, and gives those who are new to it, for the caller to invite. Whoever is left with no role
 * loses their links. The caller holds the owner's lock.
 */
export async function setRole(
  context: Context,
  tx: Transaction,
  ownerId: string,
  role: Role,
  addresses: Iterable<string>,
): Promise<TrustedPerson[]> {
  const holders = new Set(addresses);
  const known = new Map((await holdersOf(tx, ownerId)).map((one) => [one.address, one]));
  for (const { id, address, roles } of known.values()) {
    if (holders.has(address) || !roles.includes(role)) continue;
    const left = roles.filter((other) => other !== role);
    const theirs = eq(trustedPeople.id, id);
    await (left.length > 0 ? tx.update(trustedPeople).set({ roles: left }) : tx.delete(trustedPeople)).where(
      theirs,
    );
  }

  const added: TrustedPerson[] = [];
  for (const address of holders) {
    const roles = known.get(address)?.roles ?? [];
    if (roles.includes(role)) continue;
    const invited = {
      roles: [...roles, role],
      answer: 'none' as const,
      isAsked: true,
      mail: 'pending' as const,
      askAt: nextAskAfter(context.clock.now()),
    };
    const stored = await tx
      .insert(trustedPeople)
      .values({ ...invited, id: randomUUID(), ownerId, address })
      .onConflictDoUpdate({ target: [trustedPeople.ownerId, trustedPeople.address], set: invited })
      .returning();
    added.push(...stored);
  }
  return added;
}

/** An answer counts only if it was given for every role that they have now. Gives them as they were, if it did. */
export async function recordAcceptance(
  context: Context,
  tx: Transaction,
  reader: Reader,
  answer: Exclude<Trust['answer'], 'none'>,
  shownRoles: Role[],
): Promise<TrustedPerson | undefined> {
  const before = await trustedAt(tx, reader);
  if (!before?.roles.every((role) => shownRoles.includes(role))) return undefined;
  await tx
    .update(trustedPeople)
    .set({ answer, answeredAt: context.clock.now(), isAsked: false })
    .where(eq(trustedPeople.id, before.id));
  return before;
}
