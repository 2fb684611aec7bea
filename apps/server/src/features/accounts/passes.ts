import { Refusal } from '@sealpost/contract';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Chore } from '../../platform/feature';
import { HOUR, later } from '../../platform/time';
import { redeemCode } from './codes';
import { emailCodes, passes } from './code-tables';
import { hashToken, newToken } from '../../platform/tokens';

/** Long enough to save 2 GB over a slow line. */
const PASS_MS = 12 * HOUR;

export async function exchangeCode(
  context: Context,
  subject: string,
  code: string,
): Promise<{ pass: string }> {
  const { ownerId } = await redeemCode(context, subject, code);
  const pass = newToken();
  const expiresAt = later(context.clock.now(), PASS_MS);
  await context.db.insert(passes).values({ tokenHash: hashToken(pass), subject, ownerId, expiresAt });
  return { pass };
}

export async function requirePass({ db, clock }: Context, subject: string, pass: string): Promise<void> {
  const held = and(eq(passes.tokenHash, hashToken(pass)), eq(passes.subject, subject));
  if ((await db.$count(passes, and(held, gt(passes.expiresAt, clock.now())))) === 0)
    throw new Refusal('code_needed');
}

export const forgetExpiredCodes: Chore = {
  name: 'forget-expired-codes',
  async run({ db, clock }) {
    await db.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
    await db.delete(passes).where(lte(passes.expiresAt, clock.now()));
  },
};
