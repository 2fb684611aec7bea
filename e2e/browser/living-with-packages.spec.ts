import { ageCondition, allOf, anyOf, manualCondition } from '@sealpost/conditions';
import { newCourierKeyFile } from '@sealpost/server/courier/local-courier';
import { expect, expectAccessible, signIn, test } from '../support/browser-test';
import { giveCourier } from '../support/courier';
import { activate, openPackage, sheet, shown, tick } from '../support/package-screens';
import { button, openTab } from '../support/screen';
import { openDelivery } from '../support/recipient';
import { addressOf, arrivals, every, on, sentToAna } from '../support/sending';

const turns18 = (recipientId: string) =>
  allOf(ageCondition({ recipientId, years: 18, timeZone: 'America/Toronto' }));

test('the list is soonest first, and can be searched, filtered and seen as a line of years', async ({
  page,
  owner,
}) => {
  const maya = await owner.addPerson('Maya', { birthDate: '2021-05-17' });
  const recipientIds = [(await owner.addPerson('Zoë')).id];
  await owner.activatePackage({ name: 'Spring', recipientIds, conditionTree: allOf(on('2027-04-10')) });
  await owner.activatePackage({ name: 'Grown up', recipientIds: [maya.id], conditionTree: turns18(maya.id) });
  await owner.activatePackage({ name: 'On my word', recipientIds, conditionTree: allOf(manualCondition()) });
  await owner.addPackage({ name: 'Unsure', recipientIds });
  await signIn(page, owner);
  await openTab(page, 'Packages');

  const cards = button(page, /1 item · 1 recipient/);
  await expect(cards).toContainText([
    /Spring.*Active.*10 April 2027 · in 3 months/,
    /Grown up.*17 May 2039 · in 12 years/,
    /On my word.*Waits for you to send it/,
    /Unsure.*Draft/,
  ]);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('zoe');
  await expect(cards).toHaveCount(3);
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(cards).toHaveText([/Unsure/]);
  await page.getByRole('searchbox').fill('maya');
  await button(page, 'Show all packages').click();
  await expect(cards).toHaveCount(4);

  await button(page, /Upcoming/).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2027', '2039', 'No date yet']);
  await expect(button(page, /^Grown up/)).toContainText('To Maya, aged 18');
  await expectAccessible(page);
});

test('Upcoming says when a date is only the latest that a package can go', async ({ page, owner }) => {
  const recipientIds = [(await owner.addPerson('Ana')).id];
  const conditionTree = anyOf(on('2030-06-01'), manualCondition());
  await owner.activatePackage({ name: 'Sooner if I say', recipientIds, conditionTree });
  await owner.activatePackage({ name: 'On the day', recipientIds, conditionTree: allOf(on('2030-06-01')) });
  await signIn(page, owner);
  await openTab(page, 'Packages');
  await button(page, /Upcoming/).click();
  await page.getByRole('heading', { name: '2030' }).waitFor();
  await expect(button(page, /^Sooner if I say/)).toContainText('AnaBy 1 June 2030');
  await expect(button(page, /^On the day/)).toContainText('Ana1 June 2030');
});

test('items ticked faster than the screen can follow are all kept, in order', async ({ page, owner }) => {
  const titles = ['First', 'Second', 'Third'];
  const added = [];
  for (const title of titles) added.push((await owner.addMessage(title)).id);
  const { id, itemIds } = await owner.addPackage({ name: 'Letters' });
  await signIn(page, owner);
  await openPackage(page, 'Letters');
  await button(page, 'Edit contents').click();
  await button(page, 'Add items').click();
  const boxes = await Promise.all(
    titles.map((title) => page.getByRole('checkbox', { name: new RegExp(`^${title}`) }).elementHandle()),
  );
  // All in one task, so no background drawing can come between them.
  await page.evaluate(async ([first, second, third]) => {
    for (const box of [third, second, first, second]) await box.click();
  }, boxes);
  await expect(button(page, 'Done')).toHaveText(`Done (${itemIds.length + 2})`);
  await button(page, 'Done').click();
  await button(page, /^Save/).click();
  await button(page, 'Edit contents').waitFor();
  await owner.vault.refresh();
  expect(owner.vault.contents.packagesById.get(id).itemIds).toEqual([...itemIds, added[2], added[0]]);
});

test('a pause holds a send back, and resuming offers it', async ({ page, world, owner }) => {
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on('2027-01-20')) });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await expect(shown(page, 'Due in 10 days')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pause').click();
  await expect(sheet(page, 'Pause this package?')).toContainText('holds it back after your death');
  await button(sheet(page, 'Pause this package?'), 'Pause').click();
  await expect(shown(page, 'Held until you resume it')).toBeVisible();
  await expectAccessible(page);

  await world.advanceTo('2027-01-25T12:00:00Z');
  await button(page, 'Resume').click();
  await expect(sheet(page, 'This sends at once')).toContainText('to Ana straight away');
  await button(page, 'Keep it paused').click();
  expect(await arrivals(world, ana)).toEqual([]);

  await button(page, 'Resume').click();
  await button(page, 'Resume and send').click();
  await expect(shown(page, 'Delivered')).toBeVisible();
  expect(await arrivals(world, ana)).toEqual(['2027-01-25T12:00']);
});

test('an early Send now is an approval that can be taken back', async ({ page, world, owner }) => {
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({
    recipientIds: [ana.id],
    conditionTree: allOf(on('2027-01-20'), manualCondition()),
  });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await button(page, 'Send now').click();
  await expect(sheet(page, 'Approve it now?')).toContainText('It still waits for: • 20 January 2027');
  await button(page, 'Approve').click();
  await button(page, 'Take back my approval').click();
  await expect(shown(page, 'Approval taken back.')).toBeVisible();

  await world.advanceTo('2027-02-01T00:00:00Z');
  expect(await arrivals(world, ana)).toEqual([]);
});

test('Send now on a repeating package is one extra send', async ({ page, world, owner }) => {
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({
    recipientIds: [ana.id],
    conditionTree: allOf(every('monthly', '2027-02-01')),
  });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await button(page, 'Send now').click();
  await expect(sheet(page, 'Send today instead of waiting?')).toContainText('one extra send');
  await button(page, 'Send today').click();
  await expect(shown(page, /^Goes again$/)).toBeVisible();

  await world.advanceTo('2027-02-02T00:00:00Z');
  expect(await arrivals(world, ana)).toEqual(['2027-01-10T12:00', '2027-02-01T09:00']);
});

test('activating a draft that sends at once names who gets it, and asks', async ({ page, world, owner }) => {
  const ana = await owner.addPerson('Ana');
  const draft = await owner.addPackage({ recipientIds: [ana.id] });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await button(page, 'Review and activate').click();
  await activate(page);
  await expect(sheet(page, 'This sends at once')).toContainText('Activating sends it to Ana straight away.');
  await button(page, 'Not yet').click();
  expect((await owner.latest(draft)).state).toBe('draft');

  await activate(page);
  await button(page, 'Activate and send').click();
  await expect(page.getByRole('heading', { name: 'On its way' })).toBeVisible();
  expect(await arrivals(world, ana)).toHaveLength(1);
});

test('a duplicate for someone else takes their name and their birthday', async ({ page, owner }) => {
  const maya = await owner.addPerson('Maya', { birthDate: '2021-05-17' });
  await owner.addPerson('Leo', { birthDate: '2024-02-29' });
  await owner.activatePackage({ name: 'For Maya', recipientIds: [maya.id], conditionTree: turns18(maya.id) });
  await signIn(page, owner);
  await openPackage(page, 'For Maya');
  await button(page, 'More').click();
  await button(page, 'Duplicate for someone else').click();
  await tick(page, 'Leo');
  await button(page, 'Next').click();
  await button(page, 'Review').click();
  await activate(page);
  await button(page, 'Done').click();
  await expect(button(page, /1 item · 1 recipient/)).toContainText([
    /For Maya.*17 May 2039/,
    /For Leo.*28 February 2042/,
  ]);
});

test('“One package each” splits a saved draft', async ({ page, owner }) => {
  const maya = await owner.addPerson('Maya', { birthDate: '2021-05-17' });
  const leo = await owner.addPerson('Leo', { birthDate: '2024-02-29' });
  await owner.addPackage({ recipientIds: [maya.id, leo.id], conditionTree: turns18(maya.id) });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await button(page, 'Review and activate').click();
  await expect(shown(page, 'Leo would get this on Maya’s birthday.')).toBeVisible();
  await button(page, 'One package each').click();
  await button(page, 'Activate both').click();
  await expect(button(page, /1 item · 1 recipient/)).toContainText([
    /Maya.*17 May 2039/,
    /Leo.*28 February 2042/,
  ]);
});

test('an edit is not saved over one made on another device without asking', async ({ page, owner }) => {
  const active = await owner.activatePackage({ conditionTree: allOf(on('2030-01-01')) });
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await button(page, 'Edit contents').click();
  await page.getByLabel('Package name').fill('Renamed here');
  await owner.vault.packages.update(active, { note: 'Written elsewhere' });

  await button(page, 'Save').click();
  await expect(shown(page, 'This package was changed elsewhere')).toBeVisible();
  expect((await owner.latest(active)).name).toBe('For you');
  await button(page, 'Keep my changes').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed here' })).toBeVisible();
  expect(await owner.latest(active)).toMatchObject({ name: 'Renamed here', note: 'Written elsewhere' });
});

test('deleting says whose links end, and ends them', async ({ page, world, owner }) => {
  const { ana } = await sentToAna(world, owner);
  await signIn(page, owner);
  await openPackage(page, 'For you');
  await expectAccessible(page);
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(sheet(page, 'Delete “For you”?')).toContainText('The links already sent to Ana stop working.');
  await button(page, 'Delete package').click();
  await expect(shown(page, 'Nothing on its way yet')).toBeVisible();
  await expect(openDelivery(world, await world.linkTo(addressOf(ana)))).rejects.toThrow('no longer valid');
});

test('an owner who edits nothing is told of a new courier key, and trusting it lets the package go', async ({
  page,
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(on('2027-02-01')) });
  await giveCourier(world, newCourierKeyFile());
  await signIn(page, owner);
  const warning = shown(page, /courier key has changed/);
  await expect(warning).toBeVisible();
  await button(page, 'Review').click();
  await button(page, 'Trust the new key').click();
  await expect(shown(page, /now sealed to the new key/)).toBeVisible();
  await expect(warning).toBeHidden();

  await world.advanceTo('2027-02-02T00:00:00Z');
  expect(await arrivals(world, ana)).toHaveLength(1);
});
