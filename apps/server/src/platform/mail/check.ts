import type { Settings } from '../settings';
import { layOut } from './layout';
import { smtpMailer } from './smtp';

/** Sends a real mail, since a mail server that lets us in may still refuse to send for us. */
export async function checkMail({ smtp, mailFrom, publicUrl }: Settings, to = mailFrom): Promise<string> {
  if (!smtp) return 'kept in the local mailbox, since SMTP_URL is not set';
  const subject = 'A test mail from Sealpost';
  const blocks = [`“sealpost check” sent this to see that mail from ${publicUrl} gets through.`];
  const mailer = smtpMailer(smtp, mailFrom);
  await mailer.sendOrThrow(layOut({ to, subject, heading: subject, blocks })).finally(() => mailer.close());
  return `the mail server took a test mail for ${to}; see that it arrives`;
}
