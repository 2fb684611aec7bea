import type { Database } from '../platform/context';
import { readFact, writeFact } from '../platform/operations/facts';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { isTrialCopy, leadsHereOnly } from '../workflows/hosting/trial-copy';

export class AddressChanged extends OperatorError {}

/** The address in the links that have been mailed, if PUBLIC_URL is now another. */
export async function addressLeft(db: Database, settings: Settings): Promise<string | undefined> {
  const lastUrl = await readFact(db, 'public_url');
  const hasChanged = lastUrl !== settings.publicUrl && !leadsHereOnly(settings);
  // Links that went only to the local mailbox are nobody's, as when a laptop's address changes with its network.
  return hasChanged && (await readFact(db, 'smtp_used')) ? lastUrl : undefined;
}

/** Started without its settings, a vault would mail links to localhost, or to the local mailbox, and count them as sent. */
export async function requireMailSettingsKept(db: Database, settings: Settings): Promise<void> {
  const lastUrl = await readFact(db, 'public_url');
  if (lastUrl && !settings.hasPublicUrl) {
    throw new OperatorError(
      `This vault has been served at ${lastUrl}, and without its settings no delivery would arrive. Set PUBLIC_URL and SMTP_URL. To try out a copy, set PUBLIC_URL=${settings.publicUrl}.`,
    );
  }
  if (await addressLeft(db, settings)) {
    throw new AddressChanged(
      `People keep links to ${lastUrl}, and PUBLIC_URL is now ${settings.publicUrl}. Set it back, or run “sealpost move” to mail them new ones.`,
    );
  }
  const isCopy = await isTrialCopy({ db, settings });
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
