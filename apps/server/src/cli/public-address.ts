import type { Database } from '../platform/context';
import { readFact, writeFact } from '../platform/operations/facts';
import { OperatorError } from '../platform/operator-error';
import { isPublic, type Settings } from '../platform/settings';

/** Started without its settings, a public vault would put what is due in the local mailbox, and count it as sent. */
export async function requireAddressKept(db: Database, settings: Settings): Promise<void> {
  const last = await readFact(db, 'public_url');
  if (last && !settings.hasPublicUrl) {
    throw new OperatorError(
      `This vault has been served at ${last}, and without its settings no delivery would arrive. Set PUBLIC_URL and SMTP_URL. To try out a copy, set PUBLIC_URL=${settings.publicUrl}.`,
    );
  }
}

export async function rememberAddress(db: Database, { publicUrl }: Settings): Promise<void> {
  if (isPublic(publicUrl)) await writeFact(db, 'public_url', publicUrl);
}
