import { encodeQR } from 'qr';
import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, expectAccessible, test } from '../support/browser-test';
import { askForCode, deliver, openLink, saveFrom, typeCode } from '../support/public-pages';
import { DAY, MINUTE } from '../support/world';

const LETTER = 'With all my love.';
const heading = (page) => page.getByRole('heading', { level: 1 });
const press = (page, name) => page.getByRole('button', { name }).click();

test('acceptance 5: five wrong codes lock, and a new code opens files that match', async ({
  page,
  world,
  owner,
}) => {
  const original = randomBytes(700_000);
  const file = await owner.addFile('deeds.bin', original);
  const { link, address } = await deliver(world, owner, { name: 'The house', itemIds: [file.id] });
  await page.goto(link);
  await expect(page.getByText('From Elena Rossi')).toBeVisible();
  await expect(heading(page)).toHaveText('The house');
  await expectAccessible(page);

  const code = await askForCode(page, world, address);
  const wrong = code === '000000' ? '000001' : '000000';
  for (const left of [4, 3, 2, 1]) {
    await typeCode(page, wrong);
    await expect(page.getByRole('alert')).toContainText(`You have ${left} more`);
  }
  await expectAccessible(page);
  await typeCode(page, wrong);
  await expect(page.getByRole('alert')).toContainText('locked');
  await expectAccessible(page);

  const fresh = await askForCode(page, world, address);
  await typeCode(page, ` ${fresh.slice(0, 3)} ${fresh.slice(3)}`);
  expect((await saveFrom(page, 'deeds.bin')).bytes.equals(original)).toBe(true);
});

test('a code typed too late says to ask for another, and each new one is announced', async ({
  page,
  world,
  owner,
}) => {
  const { link, address } = await deliver(world, owner);
  const announcement = page.getByText('A new code is on its way');
  await page.goto(link);
  const late = await askForCode(page, world, address);
  await world.advanceBy(11 * MINUTE);
  await typeCode(page, late);
  await expect(page.getByRole('alert')).toContainText('ask for a new one');

  await askForCode(page, world, address);
  await expect(announcement).toBeVisible();
  await typeCode(page, '123');
  await expect(announcement).toBeHidden();
  const newest = await askForCode(page, world, address);
  await expect(announcement).toBeVisible();
  await typeCode(page, newest);
  await expect(page.getByText(LETTER)).toBeVisible();
});

test('acceptance 6: a link without its whole fragment cannot decrypt, and takes a pasted one', async ({
  page,
  world,
  owner,
}) => {
  const { link, address } = await deliver(world, owner);
  const altered = link.replace(/#1./, (start) => (start === '#1a' ? '#1b' : '#1a'));
  for (const broken of [link.split('#')[0], link.slice(0, -9), altered]) {
    await page.goto('about:blank');
    await page.goto(broken);
    await expect(heading(page)).toContainText('cannot decrypt');
    await expect(page.getByRole('button', { name: 'Email me a code' })).toHaveCount(0);
  }
  expect(await world.mailTo(address)).toHaveLength(1);

  await page.getByLabel('The whole link').fill(link.slice(0, -1));
  await press(page, 'Open this link');
  await expect(page.getByRole('alert')).toContainText('cut short too');
  await expectAccessible(page);
  await page.getByLabel('The whole link').fill(`<${link.slice(0, 70)}\n${link.slice(70)}>`);
  await press(page, 'Open this link');
  await expect(heading(page)).toHaveText('For you');
});

test('a link whose # became %23 opens, and its secret is in no log', async ({ page, world, owner }) => {
  const { link, address } = await deliver(world, owner);
  await openLink(page, world, { link: link.replace('#', '%23'), address });
  await expect(page.getByText(LETTER)).toBeVisible();
  expect(page.url()).toBe(link);
  expect(world.logs.join()).not.toContain(link.split('#')[1]);
});

test('a scanner that runs the page three times sends no code and opens nothing', async ({
  page,
  world,
  owner,
}) => {
  const { link, address } = await deliver(world, owner);
  await page.goto(link);
  for (let visit = 0; visit < 3; visit++) {
    await page.reload();
    await expect(heading(page)).toHaveText('For you');
  }
  expect(await world.mailTo(address)).toHaveLength(1);
  expect((await owner.vault.deliveries.list()).deliveries).toMatchObject([{ status: 'sent' }]);
});

test('a reload carries on where it was, until the page is locked again', async ({ page, world, owner }) => {
  const { link, address } = await deliver(world, owner);
  await page.goto(link);
  const code = await askForCode(page, world, address);
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.reload();
  await typeCode(page, code);
  await expect(page.getByText(LETTER)).toBeVisible();
  await page.reload();
  await expect(page.getByText(LETTER)).toBeVisible();
  await press(page, 'Lock this page again');
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('a code works in a second tab, and a page left for days asks for another', async ({
  page,
  anotherBrowser,
  world,
  owner,
}) => {
  const { link, address } = await deliver(world, owner);
  const first = await anotherBrowser();
  await first.goto(link);
  const code = await askForCode(first, world, address);
  await page.goto(link);
  await press(page, 'I already have a code');
  await typeCode(page, code);
  await expect(page.getByText(LETTER)).toBeVisible();

  await world.advanceBy(3 * DAY);
  await press(page, 'Save A letter');
  await expect(page.getByText('we need to check again')).toBeVisible();
  await typeCode(page, await askForCode(page, world, address));
  await expect(page.getByText(LETTER)).toBeVisible();
});

test('a recipient 40 days late gets a new link with no act by the owner', async ({ page, world, owner }) => {
  const { link, address } = await deliver(world, owner);
  await world.advanceBy(40 * DAY);
  const before = (await world.linksTo(address)).length;
  await page.goto(link);
  await expect(heading(page)).toHaveText('This link is no longer valid.');
  await expectAccessible(page);
  await press(page, 'Email me a new link');
  await expect(page.getByText('A new link is on its way')).toBeVisible();
  await expect.poll(() => world.linksTo(address)).toHaveLength(before + 1);
  await openLink(page, world, { link: await world.linkTo(address), address });
  await expect(page.getByText(LETTER)).toBeVisible();
});

test('a revoked or made-up link is no longer valid, and offers no new one', async ({
  page,
  world,
  owner,
}) => {
  const { link } = await deliver(world, owner);
  await owner.vault.deliveries.revoke((await owner.vault.deliveries.list()).deliveries[0]);
  for (const dead of [link, '/r/nothing']) {
    await page.goto(dead);
    await expect(heading(page)).toHaveText('This link is no longer valid.');
    await expect(page.getByRole('button')).toHaveCount(0);
  }
});

test('a key card opens its package by words or by a photo, and nothing else does', async ({
  page,
  anotherBrowser,
  world,
  owner,
}) => {
  const delivery = await deliver(world, owner, { keyCards: true });
  const words = owner.vault.people.keyCardWords(delivery.person);
  const tryWords = async (typed) => {
    await page
      .getByLabel('The 12 words')
      .fill(typed.map((word, at) => `${at + 1}. ${word.toUpperCase()},`).join('\n'));
    await press(page, 'Open the package');
  };
  await openLink(page, world, delivery);
  await tryWords(words.with(4, 'aplpe'));
  await expect(page.getByRole('alert')).toContainText('Word 5');
  await expectAccessible(page);
  await tryWords(owner.vault.people.keyCardWords(await owner.addPerson('Ben')));
  await expect(page.getByRole('alert')).toContainText('not the words');
  await tryWords(words);
  await expect(page.getByText(LETTER)).toBeVisible();
  await page.reload();
  await expect(page.getByText(LETTER)).toBeVisible();

  const table = await anotherBrowser({ viewport: { width: 2000, height: 1500 } });
  const photograph = async (card) => {
    await table.setContent(
      `<body style="background:tan"><div style="width:500px;margin:400px;background:ivory;rotate:12deg">${card}`,
    );
    const buffer = await table.screenshot({ type: 'jpeg' });
    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  };
  await press(page, 'Lock this page again');
  await typeCode(page, await askForCode(page, world, delivery.address));
  await photograph('A shopping list');
  await expect(page.getByRole('alert')).toContainText('could not read');
  await photograph(encodeQR(words.join(' '), 'svg', { border: 4 }));
  await expect(page.getByText(LETTER)).toBeVisible();
});

test('the page offers to try again when the server cannot be reached', async ({ page, world, owner }) => {
  const { link } = await deliver(world, owner);
  await page.route('**/summary', (route) => route.abort(), { times: 1 });
  await page.goto(link);
  await press(page, 'Try again');
  await expect(heading(page)).toHaveText('For you');
});

test('the first screen needs under 100 KB of script, and no request leaves or holds the secret', async ({
  page,
  world,
  owner,
}) => {
  const { link, address } = await deliver(world, owner);
  const requests = [];
  const complaints = [];
  page.on('request', (request) => requests.push(request));
  page.on('console', (message) => complaints.push(message.text()));
  await page.goto(link);
  const code = await askForCode(page, world, address);
  const firstScreen = [...requests];
  await typeCode(page, code);
  await expect(page.getByText(LETTER)).toBeVisible();

  let scriptBytes = 0;
  for (const request of requests) {
    expect(new URL(request.url()).origin).toBe(world.url);
    const sent = [request.url().split('#')[0], request.postData(), await request.allHeaders()];
    expect(JSON.stringify(sent)).not.toContain(link.split('#')[1]);
    if (firstScreen.includes(request) && request.resourceType() === 'script')
      scriptBytes += gzipSync(await (await request.response()).body()).length;
  }
  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThan(100_000);
  expect(complaints).toEqual([]);
});
