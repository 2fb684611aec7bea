import { createApi } from '@sealpost/client';
import { routes } from '@sealpost/contract';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { freePort } from '../support/free-port';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';

// Each start of the embedded database takes seconds, and these tests have many.
vi.setConfig({ testTimeout: 600_000 });

const health = async (site) => (await fetch(`${site.url}/health`)).status;
const failure = (words) => ({ code: 1, output: expect.stringContaining(words) });
const success = (words) => ({ code: 0, output: expect.stringContaining(words) });

test('the command explains itself, and what is wrong with its settings', async ({ site }) => {
  expect((await site.run(['--help'])).output).toMatch(/serve.*courier.*check.*backup.*restore.*plan.*erase/s);
  expect(await site.run(['serve'], { PORT: 'eighty' })).toEqual({
    code: 1,
    output: 'The settings need a change:\n  PORT must be a whole number from 0 to 65535.\n',
  });
  expect(await site.run(['backup', 'out'])).toEqual(failure('There is no vault in'));
});

test('a vault outlives its process, and holds deliveries while the courier’s key is missing', async ({
  site,
}) => {
  const first = await site.serve();
  expect(first.output()).toMatch('Keep a copy of');
  const owner = await site.newOwner();
  const address = await sendLetterAndPhoto(owner);
  const secret = new URL(await site.smtp.linkTo(address)).hash.slice(1);
  expect(await site.run(['serve'], { PORT: '0' })).toEqual(failure('Another Sealpost process is using'));
  expect(await first.stop()).toBe(0);
  expect(first.output()).not.toMatch(secret);

  const key = join(site.keysDir, 'courier.key');
  renameSync(key, `${key}.away`);
  const second = await site.serve();
  expect(second.output()).toMatch('deliveries are held');
  expect(existsSync(key)).toBe(false);
  expect(await health(site)).toBe(503);
  expect(await site.run(['check'])).toEqual(failure('courier.key is missing'));
  await owner.signInAgain();
  await second.stop('SIGKILL');

  renameSync(`${key}.away`, key);
  await site.serve();
  expect(await health(site)).toBe(200);
  expect(await site.receive(address)).toMatchObject(LETTER_AND_PHOTO);
});

test('commands work on the embedded vault whether or not its server is running', async ({ site }) => {
  const server = await site.serve();
  const owner = await site.newOwner();
  await owner.addMessage();
  const blobs = () =>
    readdirSync(join(site.dataDir, 'blobs'), { recursive: true }).filter((name) => name.length > 2);

  expect(await site.run(['plan', ` ${owner.email.toUpperCase()}`, 'professional'])).toEqual(
    success('now on the professional'),
  );
  expect((await createApi({ baseUrl: site.url, token: owner.token }).call(routes.getAccount, {})).plan).toBe(
    'professional',
  );
  expect(await site.run(['check'])).toEqual(success('1 blob, none missing'));
  expect(await site.run(['backup', 'out'])).toEqual(success('The keys are not in it'));
  expect(await site.run(['erase', owner.email])).toEqual(failure('Add --yes'));
  await server.stop();

  expect(await site.run(['restore', 'out'])).toEqual(failure('already holds a vault'));
  expect(blobs()).toHaveLength(1);
  expect(await site.run(['erase', owner.email, '--yes'])).toEqual(success('Erased'));
  expect(blobs()).toEqual([]);
  expect(await site.run(['plan', owner.email])).toEqual(failure('No account has the address'));

  writeFileSync(join(site.dataDir, 'database/PG_VERSION'), '9\n');
  expect(await site.run(['check'])).toEqual(failure('restore a daily backup'));
});

test('a separate courier mails the link, and the vault never has its key', async ({ site }) => {
  const [PORT, COURIER_TOKEN] = [String(await freePort()), randomBytes(24).toString('hex')];
  const own = { PORT, COURIER_TOKEN, KEYS_DIR: 'courier-keys', DATA_DIR: 'courier-data' };
  const COURIER_URL = `http://127.0.0.1:${PORT}`;
  expect(await site.run(['courier'], own)).toEqual(failure('--new-key'));
  const courier = await site.start(['courier', '--new-key'], own);
  await site.serve({ COURIER_URL, COURIER_TOKEN });

  expect(await site.receive(await sendLetterAndPhoto(await site.newOwner()))).toMatchObject(LETTER_AND_PHOTO);
  expect(readdirSync(site.keysDir)).toEqual(['code.key']);
  expect(existsSync(join(site.folder, 'courier-data'))).toBe(false);
  expect(
    (await fetch(`${COURIER_URL}/orders`, { method: 'POST', headers: { authorization: 'Bearer wrong' } }))
      .status,
  ).toBe(401);
  await courier.stop();
  await expect.poll(() => health(site), { timeout: 90_000 }).toBe(503);
});
