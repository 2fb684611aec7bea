import { expect, test } from 'vitest';
import { readSettings } from './settings';

const production = {
  PUBLIC_URL: 'https://vault.example.org/',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'post@example.org',
};

test('with no settings, it listens on loopback and keeps keys and mail outside the data folder', () => {
  expect(readSettings({ PORT: '', DATA_DIR: ' /srv/vault/ ' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost:8080',
    dataDir: '/srv/vault',
    keysDir: '/srv/vault-keys',
    mailbox: { dir: '/srv/vault-mailbox', port: 8081 },
    trustedProxies: [],
    selfServePlans: true,
  });
});

test('a public server grants no paid plan unless its operator says so', () => {
  expect(readSettings(production)).toMatchObject({
    publicUrl: 'https://vault.example.org',
    selfServePlans: false,
  });
  expect(readSettings({ ...production, SELF_SERVE_PLANS: 'true' }).selfServePlans).toBe(true);
});

test('a server for phones on the same network needs no mail server', () => {
  expect(readSettings({ HOST: '0.0.0.0', PUBLIC_URL: 'http://192.168.1.20:8080' }).smtp).toBeUndefined();
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'vault.example.org' }, 'PUBLIC_URL must be an address like https://vault.example.org.'],
  [{ PUBLIC_URL: 'https://example.org/vault' }, 'PUBLIC_URL must have no path'],
  [{ ...production, SMTP_URL: '' }, 'SMTP_URL is needed with a public address'],
  [{ ...production, MAIL_FROM: '' }, 'MAIL_FROM is needed'],
  [{ ...production, PUBLIC_URL: 'http://vault.example.org' }, 'PUBLIC_URL must use https'],
  [{ HOST: '0.0.0.0' }, 'PUBLIC_URL is needed when HOST is not loopback'],
  [{ S3_BUCKET: 'vault' }, 'S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are needed'],
  [{ COURIER_URL: 'http://127.0.0.1:9000' }, 'COURIER_TOKEN is needed'],
  [
    { COURIER_URL: 'http://courier.example.org', COURIER_TOKEN: 'x'.repeat(32) },
    'COURIER_URL must use https',
  ],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list the addresses of your proxies'],
  [{ DATA_DIR: '/srv/vault', KEYS_DIR: '/srv/vault/keys' }, 'KEYS_DIR must be outside DATA_DIR'],
  [
    { SMTP_URL: 'smtp://me:100%@mail.example.org' },
    'SMTP_URL must have its user and password percent-encoded',
  ],
  [{ SMTP_URL: 'smtp://me:100%fee@mail.example.org' }, 'percent-encoded'],
  [
    { SMTP_URL: 'smtps://user:ab/cd#e@mail.example.org' },
    'password percent-encoded: write / as %2F, # as %23',
  ],
  [{ SMTP_URL: 'smtps://user:123/abc@mail.example.org' }, 'SMTP_URL must have its user and password'],
  [{ SMTP_URL: 'smtps://me@example.org:12?ab@mail.example.org' }, 'SMTP_URL must have its user and password'],
  [{ IMAP_URL: 'imaps://user:#abc@mail.example.org' }, 'IMAP_URL must have its user and password'],
  [{ DATABASE_URL: 'postgres://user:123/abc@db/vault' }, 'DATABASE_URL must have its user and password'],
  [{ MAIL_FROM: 'ann@example.org, bob@example.org' }, 'MAIL_FROM must be one email address'],
  [{ OPERATOR_NAME: 'Pat' }, 'OPERATOR_NAME and OPERATOR_EMAIL are needed together'],
  [{ DEFAULT_PLAN: 'family' }, 'DEFAULT_PLAN must be one of free, personal, professional'],
  [{ DATA_DIR: '/srv/vault', BACKUP_DIR: '/srv/vault/copies' }, 'BACKUP_DIR must be outside DATA_DIR'],
  [{ BACKUP_S3_BUCKET: 'copies' }, 'BACKUP_S3_ACCESS_KEY_ID and BACKUP_S3_SECRET_ACCESS_KEY are needed'],
  [
    { IMAP_URL: 'imaps://mail.example.org', COURIER_URL: 'http://127.0.0.1:9000' },
    'IMAP_URL belongs in the courier’s settings',
  ],
])('%j is refused', (variables, message) => {
  expect(() => readSettings(variables)).toThrow(message);
});

test('an email address may come with a name', () => {
  expect(
    readSettings({
      ...production,
      MAIL_FROM: 'Family Post <post@example.org>',
      OPERATOR_EMAIL: '"O’Neil, Pat" <Pat@example.org>',
    }),
  ).toMatchObject({
    mailFrom: 'post@example.org',
    smtp: { senderName: 'Family Post' },
    operator: { name: 'O’Neil, Pat', email: 'pat@example.org' },
    checkMailTo: 'pat@example.org',
  });
});

test.each([
  { SMTP_URL: 'smtps://me@example.org:ab%2Fcd%23e@mail.example.org?tls=optional' },
  { DATABASE_URL: 'postgres://db:5432/vault?sslmode=require&user=me@example.org' },
])('%j is accepted', (variables) => {
  expect(readSettings(variables).variables).toEqual(variables);
});

test('a refusal never quotes a password', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://me:hunter2@db/vault' })).toThrow(
    /^(?!.*hunter2).*DATABASE_URL must/s,
  );
});
