import type { MailFailure } from './mailer';

/** As nodemailer gives it. */
export interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

// Enhanced status codes are RFC 3463's and, for X.1.10, RFC 7505's. X.1.0 is left out, as it is also said of senders.
const BAD_ADDRESS = /^\d\.(1\.([1236]|10)|2\.1)$/;
const FULL_MAILBOX = /^\d\.2\.2$/;

const BAD_ADDRESS_WORDS =
  /(no such|unknown|invalid) (user|recipient|mailbox)|(user|recipient|mailbox) (is )?(unknown|not found|disabled|does ?n.?o?t exist)|unroute?able address/i;
const FULL_MAILBOX_WORDS = /mailbox (is )?full|(user|recipient|mailbox) (is )?over quota/i;
const ABOUT_US = /sender|sending|outgoing|auth|from address/i;

/**
 * An address is at fault only if the answer to that very address says that it does not exist or is full. A relay has
 * countless ways to say that it will not send for us, and to mistake one would be to give up on a sound address.
 */
export function outcomeOf({ command, responseCode = 0, response = '' }: SmtpFailure): MailFailure {
  // Addresses are left out, since they could hold any of the words looked for.
  const words = response.replace(/\S+@\S+/g, '');
  if (command !== 'RCPT TO' || ABOUT_US.test(words)) return 'unreachable';
  const [, status = ''] = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response) ?? [];
  if (FULL_MAILBOX.test(status) || FULL_MAILBOX_WORDS.test(words)) return 'deferred';
  if (BAD_ADDRESS.test(status) || BAD_ADDRESS_WORDS.test(words))
    return responseCode >= 500 ? 'refused' : 'deferred';
  return 'unreachable';
}
