import { createDatabase } from '@sealpost/server/testing/stores';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { freePort } from '../support/free-port';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { signUp } from '../support/owner';
import { openAs } from '../support/recipient';
import { mailpitInbox } from './mailpit';

vi.setConfig({ testTimeout: 600_000 });

const { TEST_DATABASE_URL, TEST_MAILPIT_URL, NODE_EXTRA_CA_CERTS } = process.env;
const services = Object.fromEntries(
  Object.entries(process.env).flatMap(([name, value]) =>
    /^TEST_(S3|SMTP)_/.test(name) ? [[name.slice(5), value]] : [],
  ),
);

const mailpit = mailpitInbox(TEST_MAILPIT_URL, 'production@example.org');

test('two processes that start together share PostgreSQL, S3, SMTP under TLS, and their rate limits', async ({
  site,
}) => {
  const database = await createDatabase(TEST_DATABASE_URL);
  const settings = {
    ...services,
    DATABASE_URL: database.url,
    MAIL_FROM: 'production@example.org',
    REQUESTS_PER_MINUTE: '4',
  };
  const trusting = { ...settings, NODE_EXTRA_CA_CERTS };
  const PORT = String(await freePort());
  const other = `http://127.0.0.1:${PORT}`;
  await Promise.all([site.serve(trusting), site.serve({ ...trusting, PORT })]);

  // The owner uses one process, and the link leads to the other.
  const address = await sendLetterAndPhoto(await signUp(other, mailpit));
  expect((await openAs(mailpit, address, await mailpit.linkTo(address))).items).toMatchObject(
    LETTER_AND_PHOTO,
  );

  const statuses = [];
  for (const url of [site.url, other, site.url, other, site.url, other]) {
    statuses.push((await fetch(`${url}/v/unknown/code`, { method: 'POST' })).status);
  }
  expect(statuses).toEqual([404, 404, 404, 404, 429, 429]);

  expect(await site.run(['check'], trusting)).toMatchObject({ code: 0 });
  expect((await site.run(['check'], settings)).output).toMatch(/FAIL {2}Mail: .*certificate/);
});
