import { createTransport } from 'nodemailer';
import { isLoopback } from '../../settings';
import type { Mailer, MailResult } from './mailer';

const CONNECTIONS = 16;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
  message: string;
}

function classify({ code, command, responseCode }: SmtpFailure): MailResult {
  const reason = String(responseCode ?? code ?? 'unknown');
  const aboutThisMail = command === 'RCPT TO' || command === 'DATA';
  // 421 is the server going down, and 530 a missing login: neither says anything about the address.
  if (!aboutThisMail || !responseCode || responseCode === 421 || responseCode === 530) {
    return { outcome: 'unreachable', reason };
  }
  return { outcome: responseCode >= 500 ? 'refused' : 'deferred', reason };
}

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
    requireTLS: !local,
    ignoreTLS: local,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    pool: true,
    maxConnections: CONNECTIONS,
    maxMessages: Infinity,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ to, fromName = 'Sealpost', messageId, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          from: { name: fromName, address: from },
          to: { name: '', address: to },
          messageId: messageId && `<${messageId}@${from.split('@')[1]}>`,
        });
        return { outcome: 'accepted' };
      } catch (error) {
        return classify(error as SmtpFailure);
      }
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
