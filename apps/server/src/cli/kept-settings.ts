import type { Database } from '../platform/context';
import { readFact, writeFact } from '../platform/operations/facts';
import { OperatorError } from '../platform/operator-error';
import { isLoopback, type Settings } from '../platform/settings';

const leadsHereOnly = ({ publicUrl }: Settings) => isLoopback(new URL(publicUrl).hostname);

/** Started without its settings, a vault would mail links to localhost, or to the local mailbox, and count them as sent. */
export async function requireMailSettingsKept(db: Database, settings: Settings): Promise<void> {
  const lastUrl = await readFact(db, 'public_url');
  if (lastUrl && !settings.hasPublicUrl) {
    throw new OperatorError(
      `This vault has been served at ${lastUrl}, and without its settings no delivery would arrive. Set PUBLIC_URL and SMTP_URL. To try out a copy, set PUBLIC_URL=${settings.publicUrl}.`,
    );
  }
  const isCopy = lastUrl && leadsHereOnly(settings);
  if (!settings.smtp && !isCopy && (await readFact(db, 'smtp_used'))) {
    throw new OperatorError(
      'This vault has sent its mail through a mail server, and without one no delivery would arrive. Set SMTP_URL.',
    );
  }
}

export async function rememberMailSettings(db: Database, settings: Settings): Promise<void> {
  if (!leadsHereOnly(settings)) await writeFact(db, 'public_url', settings.publicUrl);
  if (settings.smtp) await writeFact(db, 'smtp_used', 'yes');
}
