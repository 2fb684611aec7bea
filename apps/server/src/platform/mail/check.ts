import type { Settings } from '../settings';
import { outcomeOf } from './blame';
import { layOut } from './layout';
import { smtpMailer } from './smtp';

/** Sends a real mail, since a mail server that lets us in may still refuse to send for us. */
export async function checkMail(settings: Settings): Promise<string> {
  const { smtp, mailFrom, publicUrl, checkMailTo: to = mailFrom } = settings;
  if (!smtp) return 'kept in the local mailbox, since SMTP_URL is not set';
  const subject = 'A test mail from Sealpost';
  const blocks = [`“sealpost check” sent this to see that mail from ${publicUrl} gets through.`];
  const mailer = smtpMailer(smtp, mailFrom);
  await mailer
    .sendOrThrow(layOut({ to, subject, heading: subject, blocks }))
    .catch((error) => {
      if (outcomeOf(error) === 'unreachable') throw error;
      throw new Error(`${to} takes no mail; set CHECK_MAIL_TO to an address that does (${error.response})`);
    })
    .finally(() => mailer.close());
  return `the mail server took a test mail for ${to}; see that it arrives`;
}
