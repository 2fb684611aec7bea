import { visitDelivery } from '@sealpost/client/recipient';
import { ageCondition, allOf, anyOf, birthdayCondition, eventCondition } from '@sealpost/conditions';
import { orderSchema } from '@sealpost/server/platform/mail/courier';
import { vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { confirmEventAs } from '../support/events';
import { birthdaysOf, planFor } from '../support/planners';
import { addressOf, every, newestDelivery, on } from '../support/sending';
import { DAY } from '../support/world';

const subjectsTo = async (world, address) =>
  (await world.mailTo(address))
    .map(({ subject }) => subject)
    .filter((subject) => /For .*, from /.test(subject));
const turning = ({ id, timeZone }, years) => ageCondition({ recipientId: id, years, timeZone });
const addLily = (owner, more = {}) =>
  owner.addPerson('Lily', { birthDate: '2008-01-20', knownAs: 'Mum', ...more });

test('a birthday is named to the one whose it is, on the day, and by the name they know', async ({
  world,
  owner,
}) => {
  const [lily, raj] = [await addLily(owner), await owner.addPerson('Raj', { birthDate: '1980-01-20' })];
  await owner.activatePackage({ recipientIds: [lily.id, raj.id], conditionTree: allOf(turning(lily, 19)) });
  await world.advanceBy(18 * DAY);

  expect(await subjectsTo(world, addressOf(lily))).toEqual([
    'For your 19th birthday, from Mum',
    'Reminder: For you, from Mum',
  ]);
  expect((await subjectsTo(world, addressOf(raj)))[0]).toBe('For you, from Elena Rossi');
  const [mail] = world.mailbox.to(addressOf(lily));
  expect(mail.text).toContain('Mum (Elena Rossi) sealed something for you');
  expect(mail.text).toContain(`${world.context.settings.publicUrl}/about`);
  expect(await visitDelivery(await world.linkTo(mail.to))).toMatchObject({
    from: 'Mum',
    packageName: 'For you',
  });
});

test('a birthday that has passed is not named, whether the package or the mail was late', async ({
  world,
  owner,
}) => {
  const [lily, leo] = [await addLily(owner), await addLily(owner)];
  await owner.activatePackage({
    recipientIds: [lily.id],
    conditionTree: allOf(turning(lily, 19), on('2027-01-21')),
  });
  await owner.activatePackage({ recipientIds: [leo.id], conditionTree: allOf(turning(leo, 19)) });
  world.mailbox.unreachable = true;
  await world.advanceTo('2027-01-21T06:00:00Z');
  world.mailbox.unreachable = false;
  await world.advanceBy(DAY);
  for (const person of [lily, leo])
    expect(await subjectsTo(world, addressOf(person))).toEqual(['For you, from Mum']);
});

test('last year’s letter, sent again on this year’s birthday, is not given this year’s age', async ({
  world,
  owner,
}) => {
  const lily = await addLily(owner);
  await planFor(owner, lily, [19], [birthdaysOf(lily, 19, 21)]);
  await world.advanceTo('2028-01-20T18:00:00Z');
  await owner.signInAgain();
  await owner.vault.deliveries.resend(await newestDelivery(world, owner));
  expect((await subjectsTo(world, addressOf(lily))).at(-1)).toBe('New link: For you, from Mum');
});

test('a carer reads the child’s name and the sender’s own; a surprise tells no age', async ({
  world,
  owner,
}) => {
  const ana = await owner.addPerson('Ana', { birthDate: '1957-01-21', timeZone: 'Asia/Manila' });
  const lily = await addLily(owner, { birthDate: '2016-01-20', careOfId: ana.id });
  const midnight = birthdayCondition({
    recipientId: ana.id,
    year: 2027,
    time: '00:00',
    timeZone: 'Asia/Manila',
  });
  await owner.activatePackage({ recipientIds: [lily.id], conditionTree: allOf(turning(lily, 11)) });
  await owner.activatePackage({ recipientIds: [ana.id], conditionTree: allOf(midnight) });
  await world.advanceBy(12 * DAY);
  expect(await subjectsTo(world, addressOf(ana))).toEqual([
    'For Lily’s 11th birthday, from Elena Rossi',
    'For your birthday, from Elena Rossi',
  ]);
});

test('a chosen occasion is named when its day sends the package, and not when the fallback does', async ({
  world,
  owner,
}) => {
  const raj = await owner.addPerson('Raj');
  const [lily, leo] = [await addLily(owner), await addLily(owner)];
  const leave = ({ id }) => {
    const wedding = eventCondition({ name: 'The big day', confirmerIds: [raj.id], holdDays: 0 });
    const conditionTree = anyOf(wedding, on('2027-01-15'));
    return owner.activatePackage({ recipientIds: [id], conditionTree, specialDay: 'wedding' });
  };
  await leave(lily);
  await confirmEventAs(world, raj);
  await leave(leo);
  const conditionTree = allOf(every('yearly', '2027-01-14'));
  await owner.activatePackage({ recipientIds: [raj.id], conditionTree, specialDay: 'anniversary' });
  await world.advanceBy(6 * DAY);
  expect(await subjectsTo(world, addressOf(lily))).toEqual(['For your wedding day, from Mum']);
  expect(await subjectsTo(world, addressOf(leo))).toEqual(['For you, from Mum']);
  expect(await subjectsTo(world, addressOf(raj))).toEqual(['For our anniversary, from Elena Rossi']);
  await expect(owner.addPackage({ specialDay: 'my funeral' })).rejects.toThrow('from the list');
});

test('a new name to sign with reaches what is already sealed, and a preview shows the next letter’s subject', async ({
  world,
  owner,
}) => {
  const lily = await addLily(owner, { knownAs: '' });
  const { planner } = await planFor(owner, lily, [21, 22], [birthdaysOf(lily, 19, 22)]);
  await owner.vault.people.update(lily, { knownAs: ' Mamá\n' });
  await owner.vault.packages.preview(await owner.latest(planner), lily.id);
  expect(await subjectsTo(world, owner.email)).toEqual(['Preview: For your 21st birthday, from Mamá']);
  await world.advanceTo('2029-01-21T00:00:00Z');
  expect(await subjectsTo(world, addressOf(lily))).toEqual(['For your 21st birthday, from Mamá']);
});

test('the vault never reads the name, and can give a courier no words for the occasion', async ({
  world,
  owner,
}) => {
  const posted = vi.spyOn(world.context.courier, 'post');
  const lily = await addLily(owner, { knownAs: 'Mamushka' });
  await owner.activatePackage({ recipientIds: [lily.id] });
  await world.settle();
  const [[order]] = posted.mock.calls;
  expect(JSON.stringify(order)).not.toContain('Mamushka');

  expect(orderSchema.safeParse({ ...order, day: { birthday: { age: 'funeral' } } }).success).toBe(false);
  const forged = { day: { isSpecial: true, specialDay: 'wedding' }, knownAs: 'Eve', specialDay: 'wedding' };
  await world.context.courier.post(orderSchema.parse({ ...order, ...forged, messageId: 'forged' }));
  expect(await subjectsTo(world, addressOf(lily))).toEqual(Array(2).fill('For you, from Mamushka'));
});

test('a letter carries the day of its last edit', async ({ world, owner }) => {
  const letter = await owner.addMessage();
  await world.advanceTo('2027-02-01T12:00:00Z');
  await owner.vault.refresh();
  await owner.editMessage(letter, 'Second thoughts');
  const ana = await owner.addPerson('Ana');
  await owner.activatePackage({
    recipientIds: [ana.id],
    itemIds: [letter.id],
    conditionTree: allOf(on('2041-01-01')),
  });
  await world.advanceTo('2041-01-02T00:00:00Z');
  const visit = await visitDelivery(await world.linkTo(addressOf(ana)));
  const { items } = await visit.open(
    await visit.enterCode(await world.codeAfter(addressOf(ana), visit.requestCode)),
  );
  expect(items).toMatchObject([{ writtenAt: '2027-02-01' }]);
});
