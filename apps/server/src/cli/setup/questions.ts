// Each step asks for some settings and proves them. It writes its answers into `given` at once, so that they are
// offered again after a slip.
import { randomInt } from 'node:crypto';
import { lookup } from 'node:dns/promises';
import { existsSync } from 'node:fs';
import { lchown, mkdir, readdir } from 'node:fs/promises';
import { isAbsolute, join } from 'node:path';
import { codeSchema } from '@sealpost/contract';
import { readBounces } from '../../platform/mail/bounces';
import { layOut } from '../../platform/mail/layout';
import { smtpMailer } from '../../platform/mail/smtp';
import { OWN_FOLDER } from '../../platform/off-site/place';
import { OperatorError } from '../../platform/operator-error';
import { isPublic, readSettings, readSome, type Variables } from '../../platform/settings';
import { callHeartbeat } from '../../workflows/hosting/alerts';
import type { Dialogue } from './dialogue';
import type { User } from './machine';

type Step = (dialogue: Dialogue, given: Variables) => Promise<void>;

const withScheme = (typed: string, scheme: string) =>
  typed.includes('://') ? typed : `${scheme}://${typed}`;

export const askAddress: Step = async ({ ask }, given) => {
  console.log('\nThe address is in links that people keep for years, so choose a name that you can keep.');
  const typed = await ask('Address, like vault.example.org', { usual: given.PUBLIC_URL });
  const { PUBLIC_URL: url = '' } = readSome({ PUBLIC_URL: withScheme(typed, 'https') });
  const { hostname } = new URL(url);
  if (url.startsWith('http:') && isPublic(url)) throw new OperatorError('The address must use https.');
  await lookup(hostname.replace(/^\[|\]$/g, '')).catch(() => {
    throw new OperatorError(
      `The name ${hostname} leads nowhere. Check its spelling, and point it at this machine.`,
    );
  });
  given.PUBLIC_URL = url;
};

export const askOperator: Step = async ({ ask }, given) => {
  console.log('\nAnyone can see who runs this server. Its problems are mailed to you.');
  given.OPERATOR_NAME = await ask('Your name', { usual: given.OPERATOR_NAME });
  given.OPERATOR_EMAIL = await ask('Your email address', { usual: given.OPERATOR_EMAIL });
  readSome({ OPERATOR_NAME: given.OPERATOR_NAME, OPERATOR_EMAIL: given.OPERATOR_EMAIL });
};

/** A mail server's address, taken apart for asking. */
function partsOf(url: string | undefined) {
  if (!url || !URL.canParse(url)) return {};
  const { protocol, host, pathname, search, username, password } = new URL(url);
  return {
    server: `${protocol}//${host}${pathname}${search}`,
    user: decodeURIComponent(username),
    password: decodeURIComponent(password),
  };
}

/** `plainPorts` are those on which TLS begins only after a greeting. */
async function askMailServer(
  { ask }: Dialogue,
  server: string,
  kind: { scheme: string; plainPorts: RegExp },
  before: ReturnType<typeof partsOf>,
) {
  const url = withScheme(server, kind.plainPorts.test(server) ? kind.scheme : `${kind.scheme}s`);
  const user = await ask('Its user name', { usual: before.user, optional: true });
  if (!user) return url;
  const password = await ask('Its password', { usual: before.password, secret: true });
  return url.replace('://', () => `://${encodeURIComponent(user)}:${encodeURIComponent(password)}@`);
}

export const askMailAccount: Step = async (dialogue, given) => {
  const { ask } = dialogue;
  console.log('\nSealpost sends through a mail account. Your provider’s help lists these under SMTP.');
  const before = partsOf(given.SMTP_URL);
  const server = await ask('Mail server, like smtp.example.org:465', { usual: before.server });
  given.SMTP_URL = await askMailServer(
    dialogue,
    server,
    { scheme: 'smtp', plainPorts: /:(25|587|2525)$/ },
    before,
  );
  given.MAIL_FROM = await ask('Address that mail comes from', { usual: given.MAIL_FROM });

  const { smtp, mailFrom, operator } = readSettings(given);
  if (!smtp || !operator) return;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const subject = 'Your code for setting up Sealpost';
  const mailer = smtpMailer(smtp, mailFrom);
  await mailer
    .sendOrThrow(layOut({ to: operator.email, subject, heading: subject, blocks: [{ code }] }))
    .finally(() => mailer.close());
  console.log(
    `A code is on its way to ${operator.email}. If it lands in junk, letters will too: see “Mail” in the manual.`,
  );
  if (codeSchema.safeParse(await ask('The code')).data !== code)
    throw new OperatorError('That is not the code that was sent.');
};

export const askBounces: Step = async (dialogue, given) => {
  if (given.COURIER_URL) return;
  console.log(
    '\nWith that account’s inbox, Sealpost sees when a letter comes back. Type “none” to do without.',
  );
  const before = partsOf(given.IMAP_URL);
  const server = await dialogue.ask('Inbox server, like imap.example.org', {
    usual: before.server,
    optional: true,
  });
  const login = before.server ? before : partsOf(given.SMTP_URL);
  given.IMAP_URL =
    server && (await askMailServer(dialogue, server, { scheme: 'imap', plainPorts: /:143$/ }, login));
  const report = await readBounces(readSettings(given));
  if (report.status === 'unreachable') throw new OperatorError(`The inbox cannot be read: ${report.reason}.`);
};

export const askHeartbeat: Step = async ({ ask }, given) => {
  console.log(
    '\nA machine that is off cannot tell you. A watching service can, if it gives you an address to call. Type “none” to do without.',
  );
  given.HEARTBEAT_URL = await ask('Heartbeat address', { usual: given.HEARTBEAT_URL, optional: true });
  const { heartbeatUrl } = readSettings(given);
  if (heartbeatUrl) await callHeartbeat(heartbeatUrl);
};

/** Under the labels of the successor's sheet. */
export const askBackupPlace: Step = async ({ ask }, given) => {
  const place = await ask('Backup place', { usual: given.BACKUP_DIR || given.BACKUP_S3_ENDPOINT });
  const isFolder = isAbsolute(place);
  const forBucket = (...question: Parameters<typeof ask>) => (isFolder ? undefined : ask(...question));
  given.BACKUP_DIR = isFolder ? place : undefined;
  given.BACKUP_S3_ENDPOINT = isFolder ? undefined : withScheme(place, 'https');
  given.BACKUP_S3_BUCKET = await forBucket('Bucket', { usual: given.BACKUP_S3_BUCKET });
  given.BACKUP_S3_REGION = await forBucket('Region', { usual: given.BACKUP_S3_REGION ?? 'us-east-1' });
  given.BACKUP_S3_ACCESS_KEY_ID = await forBucket('Access key ID', { usual: given.BACKUP_S3_ACCESS_KEY_ID });
  given.BACKUP_S3_SECRET_ACCESS_KEY = await forBucket('Secret access key', {
    usual: given.BACKUP_S3_SECRET_ACCESS_KEY,
    secret: true,
  });
};

/** A disk is mostly root's, and one from another machine has that machine's users. */
export async function handOverBackupFolder(folder: string | undefined, { uid, gid }: User): Promise<void> {
  if (!folder || !existsSync(folder) || process.getuid?.() !== 0) return;
  const own = join(folder, OWN_FOLDER);
  await mkdir(own, { recursive: true, mode: 0o700 });
  for (const path of ['', ...(await readdir(own, { recursive: true }))])
    await lchown(join(own, path), uid, gid);
}
