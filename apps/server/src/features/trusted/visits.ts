import { Refusal } from '@sealpost/contract';
import type { Role } from '@sealpost/contract/trusted';
import { eq } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import { hashToken, newToken } from '../../platform/tokens';
import { requirePass } from '../accounts/passes';
import { users } from '../accounts/tables';
import { trustedLinks, trustedPeople, type TrustedPerson } from './tables';

/** Each mail has a token of its own, because only hashes are stored. All of them lead to the same page. */
export async function newTrustedToken(db: Database, trustedId: string): Promise<string> {
  const token = newToken();
  await db.transaction(async (tx) => {
    // The owner may drop this person while the mail is being written, which ends this link like their others.
    const [named] = await tx
      .select()
      .from(trustedPeople)
      .where(eq(trustedPeople.id, trustedId))
      .for('key share');
    if (named) await tx.insert(trustedLinks).values({ tokenHash: hashToken(token), trustedId });
  });
  return token;
}

export const newTrustedLink = async ({ db, settings }: Context, trustedId: string) =>
  `${settings.publicUrl}/v/${await newTrustedToken(db, trustedId)}`;

export async function trustedOfLink(db: Database, token: string) {
  const [found] = await db
    .select({ trusted: trustedPeople, senderName: users.displayName })
    .from(trustedLinks)
    .innerJoin(trustedPeople, eq(trustedPeople.id, trustedLinks.trustedId))
    .innerJoin(users, eq(users.id, trustedPeople.ownerId))
    .where(eq(trustedLinks.tokenHash, hashToken(token)));
  if (!found) throw new Refusal('link_invalid');
  // Stored codes and passes have this name, from when verifiers were the only role.
  return { ...found, subject: `verifier:${found.trusted.id}` };
}

/** Whoever has entered the code for this link, provided that they hold `role`. */
export async function trustedWithPass(
  context: Context,
  token: string,
  pass: string,
  role?: Role,
): Promise<TrustedPerson> {
  const { trusted, subject } = await trustedOfLink(context.db, token);
  await requirePass(context, subject, pass);
  if (role && !trusted.roles.includes(role)) throw new Refusal('link_invalid');
  return trusted;
}
