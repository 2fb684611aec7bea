// A bounce quotes the mail that failed, link and secret included. So only the courier reads one, and it passes on
// nothing but the Message-ID and whether the address is gone.
import PostalMime, { type Attachment } from 'postal-mime';
import * as z from 'zod';
import { isLoopback } from '../settings';
import { outcomeOf } from './blame';

/** How far a mailbox has been read. IMAP numbers its mail anew whenever `validity` changes. */
export const bounceCursorSchema = z.object({ validity: z.string(), uid: z.int() });

const bounceSchema = z.object({
  messageId: z.string().regex(/^[a-z\d.-]{1,200}$/i),
  /** `deferred`: the mailbox was full, or it turned the mail away for a reason that may pass. */
  outcome: z.enum(['refused', 'deferred']),
});

export const bounceReportSchema = z.discriminatedUnion('status', [
  /** `no_courier`: a separate courier did not answer, which has a health check of its own. */
  z.object({ status: z.enum(['unset', 'no_courier']) }),
  /** `reason` is a code at most. */
  z.object({ status: z.literal('unreachable'), reason: z.string() }),
  z.object({ status: z.literal('read'), bounces: z.array(bounceSchema), cursor: bounceCursorSchema }),
]);

export type Bounce = z.infer<typeof bounceSchema>;
export type BounceCursor = z.infer<typeof bounceCursorSchema>;
export type BounceReport = z.infer<typeof bounceReportSchema>;

const MAILS_A_READING = 500;
/** The report and the quoted headers come first, and our own mail is far shorter. */
const READ_BYTES = 256 * 1024;

const textOf = ({ content }: Attachment) =>
  typeof content === 'string' ? content : new TextDecoder().decode(content);

/** A delivery status notification (RFC 3464) that says that a mail from `domain` has failed for good. */
async function bounceIn(source: Buffer, domain: string): Promise<Bounce | undefined> {
  const { attachments } = await PostalMime.parse(source, { forceRfc822Attachments: true });
  const part = (type: RegExp) => attachments.find(({ mimeType }) => type.test(mimeType));
  const report = part(/^message\/(global-)?delivery-status$/);
  const quoted = part(/^(message\/(rfc822|global|global-headers)|text\/rfc822-headers)$/);
  if (!report || !quoted) return undefined;

  // The report is a block of header fields for the mail, and then one for each recipient.
  for (const block of textOf(report)
    .trim()
    .split(/\r?\n\r?\n/)) {
    const { headers } = await PostalMime.parse(block);
    const field = (name: string) => headers.find(({ key }) => key === name)?.value ?? '';
    if (!/^failed/i.test(field('action'))) continue;
    const [, messageId, from] =
      /^<(.*)@(.*)>$/.exec((await PostalMime.parse(textOf(quoted))).messageId ?? '') ?? [];
    if (from?.toLowerCase() !== domain) return undefined;
    // Exim gives every failure the status 5.0.0, so the code in the other server's own answer comes first.
    const answer = field('diagnostic-code');
    const [, status = field('status')] = /\b\d{3}[ -]#?(\d\.\d+\.\d+)/.exec(answer) ?? [];
    const response = `550 ${status} ${answer}`;
    const isGone = outcomeOf({ command: 'RCPT TO', responseCode: 550, response }) === 'refused';
    return bounceSchema.safeParse({ messageId, outcome: isGone ? 'refused' : 'deferred' }).data;
  }
  return undefined;
}

async function connect(imapUrl: string) {
  const { ImapFlow } = await import('imapflow');
  const url = new URL(imapUrl);
  const secure = url.protocol === 'imaps:';
  const client = new ImapFlow({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    // As with SMTP, nothing leaves this machine without TLS.
    ...(!secure && { doSTARTTLS: !isLoopback(url.hostname) }),
    auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
    logger: false,
    disableAutoIdle: true,
    socketTimeout: 60_000,
  });
  // The command that is under way rejects too.
  client.on('error', () => undefined);
  return { client, folder: decodeURIComponent(url.pathname.slice(1)) || 'INBOX' };
}

/** Reads what has come since `after`. It changes nothing in the mailbox, which may be somebody's own. Never rejects. */
export async function readBounces(
  { imapUrl, mailFrom }: { imapUrl?: string; mailFrom: string },
  after?: BounceCursor,
): Promise<BounceReport> {
  if (!imapUrl) return { status: 'unset' };
  const { client, folder } = await connect(imapUrl);
  try {
    await client.connect();
    const { uidValidity, uidNext } = await client.mailboxOpen(folder, { readOnly: true });
    const validity = String(uidValidity);
    const first = after?.validity === validity ? after.uid + 1 : Math.max(1, uidNext - MAILS_A_READING);
    const last = Math.min(first + MAILS_A_READING, uidNext) - 1;
    const arrived =
      first > last ? [] : await client.fetchAll(`${first}:${last}`, { bodyStructure: true }, { uid: true });

    const bounces: Bounce[] = [];
    for (const { uid } of arrived.filter(({ bodyStructure }) => bodyStructure?.type === 'multipart/report')) {
      const mail = await client.fetchOne(String(uid), { source: { maxLength: READ_BYTES } }, { uid: true });
      // Anyone can write to this mailbox, and a mail that cannot be parsed must not hold up the rest.
      const bounce =
        mail &&
        mail.source &&
        (await bounceIn(mail.source, mailFrom.replace(/.*@/, '')).catch(() => undefined));
      if (bounce) bounces.push(bounce);
    }
    await client.logout();
    return { status: 'read', bounces, cursor: { validity, uid: last } };
  } catch (error) {
    // An error's message may quote what the server sent.
    const { code, authenticationFailed } = error as { code?: string; authenticationFailed?: boolean };
    return {
      status: 'unreachable',
      reason: authenticationFailed ? 'the login was refused' : (code ?? 'a command failed'),
    };
  } finally {
    client.close();
  }
}
