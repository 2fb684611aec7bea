import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import { isLoopback } from '../settings';
import { hasCode } from '../disk';
import type { Mail, Mailer, MailFailure, MailResult } from './mailer';

const CONNECTIONS = 16;
const STALL_MS = 5000;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

// Enhanced status codes are RFC 3463's. X.1.7 and X.1.8 are about the sender's address.
const ABOUT_THE_MAILBOX = /^\d\.(1\.(?![78]$)|2\.)/;
const NO_SUCH_MAILBOX = /^5\.(1\.\d+|2\.1)$/;
const ABOUT_THE_SENDER = /^\d\.1\.[78]$/;
const SENDING_BARRED =
  /relay(ing)? (access )?(denied|not (permitted|allowed))|unable to relay|sender address rejected|sending (quota|limit|rate|paused|suspended)/i;

function outcomeOf({ command, responseCode, response = '' }: SmtpFailure): MailFailure {
  const aboutThisMail = command === 'RCPT TO' || command === 'DATA';
  // 421 is the server going down, and 530 a missing login: neither says anything about the address.
  if (!aboutThisMail || !responseCode || responseCode === 421 || responseCode === 530) return 'unreachable';

  const [, status = ''] = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response) ?? [];
  // The address is left out, since it could hold any of the words looked for.
  const words = response.replace(/\S+@\S+/g, '');
  // A mail server that will not send for us says so only once it has been given a recipient.
  if (ABOUT_THE_SENDER.test(status) || (SENDING_BARRED.test(words) && !ABOUT_THE_MAILBOX.test(status))) {
    return 'unreachable';
  }

  if (command !== 'RCPT TO' || responseCode < 500) return 'deferred';
  // 552 is a full mailbox.
  const mayPass = status
    ? !NO_SUCH_MAILBOX.test(status)
    : responseCode === 552 || /relay|sender|quota|limit/i.test(words);
  return mayPass ? 'deferred' : 'refused';
}

const classify = (failure: SmtpFailure): MailResult => ({
  outcome: outcomeOf(failure),
  reason: String(failure.responseCode ?? failure.code ?? 'unknown'),
});

export interface SmtpMailer extends Mailer {
  /** Connects and signs in without sending. */
  verify(): Promise<unknown>;
  close(): void;
}

export function smtpMailer(smtp: { url: string; timeoutSeconds: number }, from: string): SmtpMailer {
  const url = new URL(smtp.url);
  const secure = url.protocol === 'smtps:';
  const local = isLoopback(url.hostname);
  const timeout = smtp.timeoutSeconds * 1000;
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    // Mail carries links and codes, so it leaves this machine only under TLS.
    requireTLS: !local && url.searchParams.get('tls') !== 'optional',
    // A relay on this machine commonly offers STARTTLS with a certificate that it signed itself.
    tls: { rejectUnauthorized: secure || !local },
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    pool: true,
    maxConnections: CONNECTIONS,
    maxMessages: Infinity,
    // The queue retries, and knows when to stop.
    maxRequeues: 1,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  async function deliver({ to, fromName = 'Sealpost', messageId, ...content }: Mail): Promise<MailResult> {
    try {
      await transport.sendMail({
        ...content,
        from: { name: fromName, address: from },
        to: { name: '', address: to },
        messageId: messageId && `<${messageId}@${from.split('@')[1]}>`,
      });
      return { outcome: 'accepted' };
    } catch (error) {
      // A timeout does not say at which step it came. If the server answers now, it stalled on this address.
      const stalled = hasCode(error, 'ETIMEDOUT') && (await transport.verify().catch(() => false));
      return stalled ? { outcome: 'deferred', reason: 'ETIMEDOUT' } : classify(error as SmtpFailure);
    }
  }

  const onConnection = pLimit(CONNECTIONS);
  // An address gets one connection at a time, so one that hangs cannot take them all.
  const underWay = new Map<string, { sending: Promise<unknown>; stalls: Promise<true> }>();
  return {
    async send(mail) {
      for (let ahead = underWay.get(mail.to); ahead; ahead = underWay.get(mail.to)) {
        const stalled = await Promise.race([ahead.sending.then(() => false), ahead.stalls]);
        if (stalled) return { outcome: 'unreachable', reason: 'an earlier mail to this address has stalled' };
      }
      // Waiting for a free connection is no sign of a stall.
      let timeStall: (timer: Promise<true>) => void;
      const stalls = new Promise<true>((resolve) => (timeStall = resolve));
      const sending = onConnection(() => {
        timeStall(sleep(STALL_MS, true, { ref: false }));
        return deliver(mail);
      }).finally(() => underWay.delete(mail.to));
      underWay.set(mail.to, { sending, stalls });
      return sending;
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
