import { allOf } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { createApi } from '@sealpost/client';
import { visitDelivery } from '@sealpost/client/recipient';
import { randomBytes } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '../support/api-test';
import { filesUnder, flipBit, problemsOf } from '../support/damage';
import { sendLetterAndPhoto } from '../support/installation';
import { until } from '../support/programs';
import { on } from '../support/sending';

// The real command on a host that has lost a disk, a setting or a bit.

const MANY_STARTS = { timeout: 600_000 };
const failure = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

test(
  'a vault does not start without its data, its own keys or its mail settings',
  MANY_STARTS,
  async ({ site }) => {
    const atHome = { PUBLIC_URL: 'http://192.168.1.20:8080' };
    const server = await site.serve(atHome);
    await site.newOwner();
    await site.mustRun(['backup', 'out']);
    await server.stop();

    const unmounted = { DATA_DIR: join(site.folder, 'unmounted') };
    const watched = { ...unmounted, OPERATOR_EMAIL: 'Pat <pat@example.com>', TMPDIR: site.folder };
    expect(await site.run(['serve'], watched)).toEqual(failure('but one has been served from here'));
    await site.run(['serve'], watched);
    expect(await site.smtp.mailTo('pat@example.com')).toMatchObject([
      { subject: expect.stringContaining('cannot start'), text: expect.stringContaining('disk is mounted') },
    ]);
    expect(await site.run(['check'], unmounted)).toEqual(failure('Check that its disk is mounted'));
    expect(existsSync(unmounted.DATA_DIR)).toBe(false);

    const others = { ...atHome, KEYS_DIR: join(site.folder, 'other-keys') };
    mkdirSync(others.KEYS_DIR);
    writeFileSync(join(others.KEYS_DIR, 'code.key'), randomBytes(32).toString('hex'));
    expect(await site.run(['serve'], others)).toEqual(failure('belong to another vault'));
    expect(await site.run(['check'], others)).toEqual(failure('belong to another vault'));

    expect(await site.run(['serve'], { PUBLIC_URL: '', SMTP_URL: '' })).toEqual(
      failure(`has been served at ${atHome.PUBLIC_URL}`),
    );
    expect(await site.run(['serve'], { ...atHome, SMTP_URL: '' })).toEqual(failure('Set SMTP_URL'));

    rmSync(join(site.dataDir, 'database'), { recursive: true });
    expect(await site.run(['serve'], atHome)).toEqual(failure('sealpost restore'));
    await site.mustRun(['restore', 'out'], atHome);
    await site.serve(atHome);
    expect(await problemsOf(site)).toBe('503 Deliveries are held after a restore.');
  },
);

test('a flipped bit or a lost blobs folder is found, told and mended', MANY_STARTS, async ({ site }) => {
  const first = await site.serve();
  const owner = await site.newOwner();
  await sendLetterAndPhoto(owner, allOf(on('2099-01-01')));
  await site.mustRun(['backup', 'sound']);
  await first.stop();
  const api = createApi({ baseUrl: site.url, token: owner.token });
  const damaged = async () =>
    (await api.call(routes.sync, { query: {} })).items.filter((item) => item.damaged);
  const warnings = async () =>
    (await site.smtp.mailTo(owner.email)).filter(({ subject }) => subject.includes('needs repair'));
  const blobs = join(site.dataDir, 'blobs');

  flipBit(filesUnder(blobs)[0] ?? '', 40);
  const second = await site.serve();
  await until('the owner’s mail', async () => (await warnings()).length === 1);
  expect(await problemsOf(site)).toMatch('503 A blob is missing or damaged');
  expect(await damaged()).toHaveLength(1);
  expect(await site.run(['check'])).toEqual(failure('which a pending delivery needs, has changed'));
  expect(await site.run(['backup', 'short'])).toEqual(failure('1 missing or damaged blob'));
  expect(filesUnder(join(site.folder, 'short/blobs'))).toHaveLength(1);
  expect(await site.run(['repair', 'short'])).toEqual(failure('Put back 0 blobs'));
  expect(await site.mustRun(['repair', 'sound'])).toMatch('Put back 1 blob');
  expect(await problemsOf(site)).toBe('200');
  expect(await damaged()).toEqual([]);
  await second.stop();

  // Both were read just now, so neither is due for a month.
  renameSync(blobs, `${blobs}.away`);
  await site.serve();
  await until('the owner’s mail', async () => (await warnings()).length === 2);
  expect(await damaged()).toHaveLength(2);
  cpSync(`${blobs}.away`, blobs, { recursive: true });
  expect(await site.mustRun(['check'])).toMatch('2 blobs, none missing or damaged');
  expect(await problemsOf(site)).toBe('200');
});

test('a flipped bit in a page of the database fails the health check', MANY_STARTS, async ({ site }) => {
  const server = await site.serve();
  const { email } = await (await site.newOwner()).addPerson('Ana');
  await server.stop();
  const pages = filesUnder(join(site.dataDir, 'database/base'));
  const people = pages.find((path) => readFileSync(path).includes(email ?? '')) ?? '';
  flipBit(people, readFileSync(people).indexOf(email ?? ''));

  await site.serve();
  await expect.poll(() => problemsOf(site), { timeout: 90_000 }).toMatch(/^503 .*daily-backup/);
});

test(
  'a daily backup brings back an edited letter, and nothing that was stopped since',
  MANY_STARTS,
  async ({ site }) => {
    const first = await site.serve();
    const [owner, leaver] = [await site.newOwner(), await site.newOwner()];
    const [ana, letter] = [await owner.addPerson('Ana'), await owner.addMessage()];
    const waiting = { conditionTree: allOf(on('2099-01-01')) };
    const kept = await owner.activatePackage({ ...waiting, recipientIds: [ana.id], itemIds: [letter.id] });
    const paused = await owner.activatePackage(waiting);
    const link = await site.smtp.linkTo(await sendLetterAndPhoto(owner));
    await leaver.activatePackage(waiting);
    await first.stop();

    const second = await site.serve();
    await until('the daily backup', () => second.output().includes('daily backup made'));
    await owner.editMessage(letter, 'Second thoughts.');
    await owner.vault.packages.pause(paused);
    for (const sent of (await owner.vault.deliveries.list()).deliveries)
      await owner.vault.deliveries.revoke(sent);
    await site.mustRun(['erase', leaver.email, '--yes']);
    await second.stop();

    rmSync(join(site.dataDir, 'database'), { recursive: true });
    const backups = join(site.dataDir, 'backups');
    const report = await site.mustRun(['restore', join(backups, readdirSync(backups)[0] ?? '')]);
    expect(report).toMatch(`${leaver.email}  erased again`);
    expect(report).toMatch(`package ${paused.id}  paused again`);
    expect(report).not.toMatch('is undone');

    await site.serve();
    await site.mustRun(['release']);
    await expect(visitDelivery(link)).rejects.toMatchObject({ code: 'link_invalid' });
    await owner.signInAgain();
    await owner.vault.packages.sendToday(await owner.latest(kept));
    expect(await site.receive(ana.email ?? '')).toMatchObject([{ text: 'With all my love.' }]);
  },
);
