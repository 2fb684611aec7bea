import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import { isLoopback } from '../settings';
import { outcomeOf, type SmtpFailure } from './blame';
import type { Mail, Mailer, MailResult } from './mailer';

const CONNECTIONS = 16;
const STALL_MS = 5000;

const classify = (failure: SmtpFailure): MailResult => ({
  outcome: outcomeOf(failure),
  reason: String(failure.responseCode ?? failure.code ?? 'unknown'),
});

export interface SmtpMailer extends Mailer {
  /** Rejects with the mail server's own words, so it is only for mail that holds no secret. */
  sendOrThrow(mail: Mail): Promise<unknown>;
  close(): void;
}

export function smtpMailer(
  smtp: { url: string; timeoutSeconds: number; senderName?: string },
  from: string,
): SmtpMailer {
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

  const sendOrThrow = ({ to, fromName = smtp.senderName ?? 'Sealpost', messageId, ...content }: Mail) =>
    transport.sendMail({
      ...content,
      from: { name: fromName, address: from },
      to: { name: '', address: to },
      messageId: messageId && `<${messageId}@${from.split('@')[1]}>`,
    });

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
        return sendOrThrow(mail).then((): MailResult => ({ outcome: 'accepted' }), classify);
      }).finally(() => underWay.delete(mail.to));
      underWay.set(mail.to, { sending, stalls });
      return sending;
    },
    sendOrThrow,
    isReachable: () => transport.verify().catch(() => false),
    close: () => transport.close(),
  };
}
