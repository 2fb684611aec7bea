import { PLANS } from '@sealpost/contract/limits';
import { BlockList, isIP } from 'node:net';
import { relative, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';
import {
  address,
  addressWithLogin,
  mailbox,
  mailServer,
  origin,
  plainName,
  wholeNumber,
} from './setting-kinds';

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin('https://vault.example.org').optional(),
  DATA_DIR: z.string().default('.sealpost/data'),
  KEYS_DIR: z.string().optional(),
  DATABASE_URL: addressWithLogin(/^postgres(ql)?$/, 'postgres://user:password@host/sealpost').optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.org').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_S3_BUCKET: z.string().optional(),
  BACKUP_S3_ENDPOINT: address(/^https?$/, 'https://s3.example.org').optional(),
  BACKUP_S3_REGION: z.string().default('us-east-1'),
  BACKUP_S3_ACCESS_KEY_ID: z.string().optional(),
  BACKUP_S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: mailServer(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  SMTP_TIMEOUT_SECONDS: wholeNumber(1, 600).default(60),
  IMAP_URL: mailServer(/^imaps?$/, 'imaps://user:password@mail.example.org').optional(),
  MAIL_FROM: mailbox('post@example.org').optional(),
  CHECK_MAIL_TO: mailbox('you@example.org').optional(),
  OPERATOR_NAME: plainName.optional(),
  OPERATOR_EMAIL: mailbox('you@example.org').optional(),
  HEARTBEAT_URL: address(/^https?$/, 'https://watcher.example.org/ping/1234').optional(),
  MAILBOX_PORT: wholeNumber(0, 65535).optional(),
  DAILY_MAIL_CAP: wholeNumber(1, 1_000_000).default(2000),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(120),
  OPEN_SIGN_UP: z.stringbool('must be true or false').optional(),
  SELF_SERVE_PLANS: z.stringbool('must be true or false').optional(),
  DEFAULT_PLAN: z.enum(PLANS, `must be one of ${PLANS.join(', ')}`).default('free'),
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
export type Variables = Partial<Record<keyof Environment, string>>;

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

/** The vault's own bucket and the backups' are described by the same five settings, under two prefixes. */
type BucketPrefix = 'S3' | 'BACKUP_S3';

function bucketOf(env: Environment, prefix: BucketPrefix) {
  const bucket = env[`${prefix}_BUCKET`];
  const accessKeyId = env[`${prefix}_ACCESS_KEY_ID`];
  const secretAccessKey = env[`${prefix}_SECRET_ACCESS_KEY`];
  if (!bucket || !accessKeyId || !secretAccessKey) return undefined;
  const credentials = { accessKeyId, secretAccessKey };
  return { bucket, endpoint: env[`${prefix}_ENDPOINT`], region: env[`${prefix}_REGION`], credentials };
}

export type BucketSettings = NonNullable<ReturnType<typeof bucketOf>>;

type Rule = [broken: unknown, message: string];

const bucketRules = (env: Environment, prefix: BucketPrefix): Rule[] => [
  [
    env[`${prefix}_BUCKET`] && !bucketOf(env, prefix),
    `${prefix}_ACCESS_KEY_ID and ${prefix}_SECRET_ACCESS_KEY are needed with ${prefix}_BUCKET.`,
  ],
  [
    env[`${prefix}_ENDPOINT`] && !env[`${prefix}_BUCKET`],
    `${prefix}_BUCKET is needed with ${prefix}_ENDPOINT.`,
  ],
];

const isInside = (folder: string, path: string | undefined) =>
  path && !relative(folder, path).startsWith('..');

const operatorName = (env: Environment) => env.OPERATOR_NAME ?? env.OPERATOR_EMAIL?.name;

function conflicts(env: Environment): string[] {
  const publicly = isPublic(env.PUBLIC_URL);
  const rules: Rule[] = [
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
    ...bucketRules(env, 'S3'),
    ...bucketRules(env, 'BACKUP_S3'),
    [
      isInside(env.DATA_DIR, env.KEYS_DIR),
      'KEYS_DIR must be outside DATA_DIR: whoever has both can open link-only packages.',
    ],
    [isInside(env.DATA_DIR, env.BACKUP_DIR), 'BACKUP_DIR must be outside DATA_DIR, on another disk.'],
    [env.BACKUP_DIR && env.BACKUP_S3_BUCKET, 'Set BACKUP_DIR or BACKUP_S3_BUCKET, and not both.'],
    [!operatorName(env) !== !env.OPERATOR_EMAIL, 'OPERATOR_NAME and OPERATOR_EMAIL are needed together.'],
    [
      env.IMAP_URL && env.COURIER_URL,
      'IMAP_URL belongs in the courier’s settings and not here: a bounce quotes the link that it carried.',
    ],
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

/** The settings among some environment variables. An empty one counts as unset. */
export const variablesIn = (variables: Record<string, string | undefined>): Variables =>
  Object.fromEntries(
    Object.keys(environment.shape).flatMap((name) => {
      const value = variables[name]?.trim();
      return value ? [[name, value]] : [];
    }),
  );

/** Checks each by itself, and not how they go together. */
export function readSome(variables: Variables): Environment {
  const { data, error } = environment.safeParse(variables);
  return error ? refuse(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`)) : data;
}

/** Checks the environment. Messages name the variable and never quote its value, which may hold a password. */
export function readSettings(variables: Record<string, string | undefined>) {
  const given = variablesIn(variables);
  const env = readSome(given);
  const problems = conflicts(env);
  if (problems.length > 0) refuse(problems);

  const dataDir = resolve(env.DATA_DIR);
  const name = operatorName(env);
  return {
    /** The settings that were given, as they were written. */
    variables: given,
    port: env.PORT,
    host: env.HOST,
    /** The origin that mailed links start with. It has no trailing slash. */
    publicUrl: env.PUBLIC_URL ?? `http://localhost:${env.PORT}`,
    hasPublicUrl: env.PUBLIC_URL !== undefined,
    dataDir,
    keysDir: resolve(env.KEYS_DIR ?? `${dataDir}-keys`),
    databaseUrl: env.DATABASE_URL,
    s3: bucketOf(env, 'S3'),
    /** Where off-site backups go: one of the two, or neither. */
    backupDir: env.BACKUP_DIR && resolve(env.BACKUP_DIR),
    backupS3: bucketOf(env, 'BACKUP_S3'),
    smtp: env.SMTP_URL
      ? { url: env.SMTP_URL, timeoutSeconds: env.SMTP_TIMEOUT_SECONDS, senderName: env.MAIL_FROM?.name }
      : undefined,
    imapUrl: env.IMAP_URL,
    mailFrom: env.MAIL_FROM?.email ?? 'sealpost@localhost.localdomain',
    checkMailTo: (env.CHECK_MAIL_TO ?? env.OPERATOR_EMAIL)?.email,
    /** Who runs this server. Anyone may see both. */
    operator: name && env.OPERATOR_EMAIL ? { name, email: env.OPERATOR_EMAIL.email } : undefined,
    heartbeatUrl: env.HEARTBEAT_URL,
    mailbox: { dir: `${dataDir}-mailbox`, port: env.MAILBOX_PORT ?? (env.PORT && (env.PORT + 1) % 65536) },
    /** The most mails that one account may cause in a day. */
    dailyMailCap: env.DAILY_MAIL_CAP,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    /** Whether anyone may make an account. An account can mail anyone, so a public server says no. */
    openSignUp: env.OPEN_SIGN_UP ?? !isPublic(env.PUBLIC_URL),
    /** Whether owners may grant themselves a paid plan. No payment is taken, so a public server says no. */
    selfServePlans: env.SELF_SERVE_PLANS ?? !isPublic(env.PUBLIC_URL),
    defaultPlan: env.DEFAULT_PLAN,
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
