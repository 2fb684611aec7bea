import { attempt } from 'es-toolkit';
import { BlockList, isIP } from 'node:net';
import { relative, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, error: `must be an address like ${example}`, abort: true });
const origin = (example: string) =>
  address(/^https?$/, example)
    .refine((url) => new URL(url).pathname === '/', `must have no path, like ${example}`)
    .transform((url) => new URL(url).origin);

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin('https://vault.example.org').optional(),
  DATA_DIR: z.string().default('.sealpost/data'),
  KEYS_DIR: z.string().optional(),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/sealpost').optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.org').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  SMTP_TIMEOUT_SECONDS: wholeNumber(1, 600).default(60),
  MAIL_FROM: z.email({ error: 'must be a bare address like post@example.org' }).optional(),
  CHECK_MAIL_TO: z.email({ error: 'must be a bare address like you@example.org' }).optional(),
  MAILBOX_PORT: wholeNumber(0, 65535).optional(),
  DAILY_MAIL_CAP: wholeNumber(1, 1_000_000).default(2000),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(120),
  OPEN_SIGN_UP: z.stringbool('must be true or false').optional(),
  SELF_SERVE_PLANS: z.stringbool('must be true or false').optional(),
  COURIER_URL: origin('https://courier.example.org').optional(),
  COURIER_TOKEN: z.string().min(32, 'must be at least 32 characters').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine(
      (list) =>
        list.every((entry) => z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(entry).success),
      'must list the addresses of your proxies, like 127.0.0.1 or 10.0.0.0/8',
    )
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});
type Environment = z.infer<typeof environment>;

const privateNetworks = new BlockList();
privateNetworks.addSubnet('10.0.0.0', 8);
privateNetworks.addSubnet('172.16.0.0', 12);
privateNetworks.addSubnet('192.168.0.0', 16);
privateNetworks.addSubnet('100.64.0.0', 10);

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

export function isPublic(url: string | undefined): boolean {
  if (!url) return false;
  const { hostname } = new URL(url);
  return !isLoopback(hostname) && !(isIP(hostname) === 4 && privateNetworks.check(hostname));
}

function conflicts(env: Environment): string[] {
  const publicly = isPublic(env.PUBLIC_URL);
  const rules: [broken: unknown, message: string][] = [
    [publicly && !env.SMTP_URL, 'SMTP_URL is needed with a public address, or no mail would ever leave.'],
    [
      publicly && !env.PUBLIC_URL?.startsWith('https:'),
      'PUBLIC_URL must use https: browsers decrypt only there.',
    ],
    [publicly && !env.MAIL_FROM, 'MAIL_FROM is needed with a public address.'],
    [
      !isLoopback(env.HOST) && !env.PUBLIC_URL,
      'PUBLIC_URL is needed when HOST is not loopback: mailed links use it.',
    ],
    [
      env.S3_BUCKET && !(env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY),
      'S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are needed with S3_BUCKET.',
    ],
    [
      env.KEYS_DIR && !relative(env.DATA_DIR, env.KEYS_DIR).startsWith('..'),
      'KEYS_DIR must be outside DATA_DIR: whoever has both can open link-only packages.',
    ],
    [
      attempt(() => decodeURIComponent(env.SMTP_URL ?? ''))[0],
      'SMTP_URL must have its user and password percent-encoded.',
    ],
    [env.S3_ENDPOINT && !env.S3_BUCKET, 'S3_BUCKET is needed with S3_ENDPOINT.'],
    [env.COURIER_URL && !env.COURIER_TOKEN, 'COURIER_TOKEN is needed with COURIER_URL.'],
    [
      env.COURIER_URL?.startsWith('http:') && isPublic(env.COURIER_URL),
      'COURIER_URL must use https unless it is on this machine or a private network.',
    ],
  ];
  return rules.filter(([broken]) => broken).map(([, message]) => message);
}

function refuse(problems: string[]): never {
  throw new OperatorError(['The settings need a change:', ...problems].join('\n  '));
}

/** Checks the environment. Messages name the variable and never quote its value, which may hold a password. */
export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success)
    refuse(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`));
  const env = parsed.data;
  const problems = conflicts(env);
  if (problems.length > 0) refuse(problems);

  const dataDir = resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    /** The origin that mailed links start with. It has no trailing slash. */
    publicUrl: env.PUBLIC_URL ?? `http://localhost:${env.PORT}`,
    hasPublicUrl: env.PUBLIC_URL !== undefined,
    dataDir,
    keysDir: resolve(env.KEYS_DIR ?? `${dataDir}-keys`),
    databaseUrl: env.DATABASE_URL,
    s3:
      env.S3_BUCKET && env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY
        ? {
            bucket: env.S3_BUCKET,
            endpoint: env.S3_ENDPOINT,
            region: env.S3_REGION,
            credentials: { accessKeyId: env.S3_ACCESS_KEY_ID, secretAccessKey: env.S3_SECRET_ACCESS_KEY },
          }
        : undefined,
    smtp: env.SMTP_URL ? { url: env.SMTP_URL, timeoutSeconds: env.SMTP_TIMEOUT_SECONDS } : undefined,
    mailFrom: env.MAIL_FROM ?? 'sealpost@localhost.localdomain',
    checkMailTo: env.CHECK_MAIL_TO,
    mailbox: { dir: `${dataDir}-mailbox`, port: env.MAILBOX_PORT ?? (env.PORT && (env.PORT + 1) % 65536) },
    /** The most mails that one account may cause in a day. */
    dailyMailCap: env.DAILY_MAIL_CAP,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    /** Whether anyone may make an account. An account can mail anyone, so a public server says no. */
    openSignUp: env.OPEN_SIGN_UP ?? !isPublic(env.PUBLIC_URL),
    /** Whether owners may grant themselves a paid plan. No payment is taken, so a public server says no. */
    selfServePlans: env.SELF_SERVE_PLANS ?? !isPublic(env.PUBLIC_URL),
    courierUrl: env.COURIER_URL,
    courierToken: env.COURIER_TOKEN,
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings> & {
  /** Where mail can be read when it does not leave this machine. Known once the mailbox is listening. */
  mailboxUrl?: string;
};
