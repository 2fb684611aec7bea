import { arrivalOutlook, sealedCopyStanding, vaultCopyStanding } from '@sealpost/client';
import { allOf, anyOf, manualCondition, nowCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { joinPieces } from '@sealpost/sealing';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import known from '../stored-vault/copies/1/known.json';
import { expect, test } from '../support/api-test';
import { admitDeputy, giveAddress } from '../support/deputies';
import { admitConfirmer, confirmEventAs, leaveForEvent } from '../support/events';
import { linkIn } from '../support/mail';
import {
  bringIn,
  copyOfVault,
  named,
  opened,
  resumeSuggested,
  reviewOf,
  zipOfVault,
} from '../support/moving';
import type { Owner } from '../support/owner';
import { birthdaysOf, planFor } from '../support/planners';
import { openDelivery } from '../support/recipient';
import { addressOf, every, on, refusal } from '../support/sending';
import { confirmAs, subjectsFor } from '../support/verifiers';
import { DAY, startWorld, type World } from '../support/world';

/** Lives through some days, and opens each delivery on its day: "2027-03-01T09:00 Third". */
async function lettersOn(world: World, days: string[], keyCard: string) {
  const letters: string[] = [];
  for (const day of days) {
    const read = world.mailbox.mails.length;
    await world.advanceTo(`${day}T12:00:00Z`);
    for (const mail of world.mailbox.mails
      .slice(read)
      .filter(({ messageId }) => messageId?.endsWith('.delivery'))) {
      const { items } = await openDelivery(world, linkIn(mail) ?? '', { keyCard });
      letters.push(`${mail.sentAt.toISOString().slice(0, 16)} ${items.map(({ title }) => title).join(', ')}`);
    }
  }
  return letters;
}

const mailToOthers = async (world: World, ...owners: Owner[]) => {
  await world.settle();
  return world.mailbox.mails.filter(({ to }) => !owners.some(({ email }) => email === to));
};

// Under `npm run test:services`, `world` is on PostgreSQL and S3.
test('a vault moves in mid-life from an embedded server: nothing goes twice, the rest goes on time, and the printed cards still work', async ({
  world,
  onTestFinished,
}) => {
  const first = await startWorld({ embedded: true });
  onTestFinished(() => first.close());
  const before = await first.newOwner();
  const tom = await before.addPerson('Tom', { isVerifier: true });
  const lily = await before.addPerson('Lily', { careOfId: tom.id, birthDate: '2022-02-10' });
  const card = before.vault.people.keyCardWords(lily).join(' ');
  const toLily = { recipientIds: [lily.id], keyCards: true };
  const queue = [];
  for (const title of ['First', 'Second', 'Third', 'Fourth']) queue.push((await before.addMessage(title)).id);
  const monthly = allOf(every('monthly', '2027-01-15'));
  await before.activatePackage({
    ...toLily,
    name: 'Monthly',
    itemIds: queue,
    conditionTree: monthly,
    repeatContents: 'next',
  });
  await planFor(before, lily, [5, 6], [birthdaysOf(lily, 5, 6)], { keyCards: true });
  const once = { ...toLily, itemIds: [(await before.addMessage('Once')).id] };
  await before.activatePackage({ ...once, name: 'Gone', conditionTree: allOf(on('2027-01-20')) });
  await before.activatePackage({ ...once, name: 'To come', conditionTree: allOf(on('2027-04-01')) });
  await before.addPackage({ ...once, name: 'A draft' });
  await leaveForEvent(before, { ...once, recipient: lily, confirmers: [tom] });
  await before.vault.deputies.name(lily, tom);
  const photo = randomBytes(600_000);
  await before.addFile('résumé 🎂.pdf', photo, 'application/pdf');
  expect(await lettersOn(first, ['2027-01-15', '2027-01-20', '2027-02-10', '2027-02-15'], card)).toEqual([
    '2027-01-15T09:00 First',
    '2027-01-20T09:00 Once',
    '2027-02-10T09:00 Lily 5',
    '2027-02-15T09:00 Second',
  ]);
  const copy = await copyOfVault(before);
  const slips = before.vault.copies.slipsFor(lily.id).map(({ label, qr }) => `${label} ${qr}`);

  await world.advanceTo('2027-02-16T12:00:00Z');
  const owner = await world.newOwner();
  expect(await bringIn(owner, copy)).toEqual([]);
  const { contents } = owner.vault;
  expect(contents.packages.map(({ name, state, wrappedKeys }) => [name, state, wrappedKeys]).sort()).toEqual([
    ['A draft', 'draft', null],
    ['Birthday letters for Lily', 'paused', null],
    ['For you', 'paused', null],
    ['Gone', 'delivered', null],
    ['Monthly', 'paused', null],
    ['To come', 'paused', null],
  ]);
  const file = contents.items.find(({ title }) => title === 'résumé 🎂.pdf');
  expect(file).toMatchObject({
    meta: { mimeType: 'application/pdf' },
    createdAt: '2027-01-10T12:00:00.000Z',
  });
  expect(file && photo.equals(await joinPieces(owner.vault.items.read(file)))).toBe(true);
  const { deliveries } = await owner.vault.deliveries.list();
  expect(
    deliveries.map((one) => `${owner.vault.deliveries.firstTitles(one)} ${one.openedAt?.slice(0, 10)}`),
  ).toEqual(['Second 2027-02-15', 'Lily 5 2027-02-10', 'Once 2027-01-20', 'First 2027-01-15']);
  expect(await mailToOthers(world, owner)).toEqual([]);

  // The review is there for any device.
  await owner.signInAgain();
  expect(reviewOf(owner).packages.map(({ isSuggested }) => isSuggested)).toEqual([true, true, true, true]);
  expect(await resumeSuggested(owner)).toEqual([]);
  expect(owner.vault.moving.review()).toBeUndefined();
  const [asDeputy] = await world.linksTo(addressOf(tom), 'v');
  await (await admitDeputy(world, addressOf(tom), asDeputy)).ward('Lily');
  expect(await (await admitConfirmer(world, tom)).events()).toMatchObject([{ name: 'The wedding day' }]);

  const lilyHere = named(owner.vault.contents.people, 'Lily');
  expect(
    owner.vault.copies
      .slipsFor(lilyHere.id)
      .map(({ label, qr }) => `${label} ${qr}`)
      .sort(),
  ).toEqual(slips.sort());
  // An edit seals everything again, and must keep to the printed card.
  await owner.vault.people.update(lilyHere, { name: 'Lily Rose' });
  const days = ['2027-03-15', '2027-04-01', '2027-04-15', '2027-05-15', '2028-02-10'];
  expect(await lettersOn(world, days, card)).toEqual([
    '2027-03-15T09:00 Third',
    '2027-04-01T09:00 Once',
    '2027-04-15T09:00 Fourth',
    '2028-02-10T09:00 Lily 6',
  ]);
});

test('on the same server, a move that is cut short and then repeated makes one of everything, and leaves the first account alone', async ({
  world,
  owner: before,
}) => {
  const film = randomBytes(9 * 1024 * 1024);
  const { id } = await before.addFile('film.mp4', film, 'video/mp4');
  const ana = await before.addPerson('Ana');
  const holding = { itemIds: [id], recipientIds: [ana.id] };
  await before.activatePackage({
    ...holding,
    name: 'Now',
    conditionTree: anyOf(nowCondition(), every('yearly', '2027-06-01')),
  });
  await before.activatePackage({ ...holding, name: 'At a tap', conditionTree: allOf(manualCondition()) });
  await world.settle();
  const copy = await copyOfVault(before);
  const { items, people, packages } = before.vault.sealedVault;
  expect(() => before.vault.moving.inspect(copy)).toThrow('a copy of the vault that you are in');

  const owner = await world.newOwner();
  await expect(bringIn(owner, copy, { stopAt: (step) => step === 'items' })).rejects.toThrow();
  expect(owner.vault.contents.items).toMatchObject([{ uploaded: false }]);
  await owner.signInAgain();
  await expect(
    bringIn(owner, copy, { stopAt: (step, share) => step === 'plans' && share > 0.2 }),
  ).rejects.toThrow('stopped');
  const laterCopy = await copyOfVault(before);
  expect(() => owner.vault.moving.inspect(laterCopy)).toThrow('Choose that same copy');
  await bringIn(owner, copy);
  await resumeSuggested(owner);
  const moved = owner.vault.sealedVault;
  await bringIn(owner, copy);
  expect(owner.vault.sealedVault).toEqual({ ...moved, server: expect.anything() });

  const { contents } = owner.vault;
  expect([contents.items.length, contents.people.length, contents.packages.length]).toEqual([1, 1, 2]);
  expect((await owner.vault.deliveries.list()).deliveries).toMatchObject([{ canResend: false }]);
  for (const item of contents.items)
    expect(film.equals(await joinPieces(owner.vault.items.read(item)))).toBe(true);
  expect(owner.vault.rollback.differences()).toEqual([]);
  expect(await world.linksTo(addressOf(ana))).toHaveLength(1);

  await before.vault.refresh();
  expect(before.vault.sealedVault).toMatchObject({ items, people, packages });
  const stored = JSON.stringify(moved);
  const firstIds = [before.vault.contents.account, ...items, ...people, ...packages].map((row) => row.id);
  expect(firstIds.filter((one) => stored.includes(one))).toEqual([]);
});

test('the plan and the account are checked before anything is stored, and a damaged item is named', async ({
  world,
  owner: before,
}) => {
  await before.vault.account.setPlan('personal');
  const ana = await before.addPerson('Ana');
  for (const name of ['B', 'C', 'D', 'E', 'F']) await before.addPerson(name);
  const scan = await before.addFile('Scan.pdf', randomBytes(5000));
  const itemIds = [(await before.addMessage('Whole')).id, scan.id];
  await before.activatePackage({ itemIds, recipientIds: [ana.id], conditionTree: allOf(on('2030-01-01')) });
  const zip = await zipOfVault(before.vault);
  const blob = await before.vault.api.call(routes.getItemBlob, { params: { id: scan.id } });
  zip.fill(0, Buffer.from(zip).indexOf(blob) + 100, Buffer.from(zip).indexOf(blob) + 132);
  const copy = await opened(zip, before);

  const owner = await world.newOwner();
  await expect(bringIn(owner, copy)).rejects.toMatchObject({
    code: 'people_limit',
    message: 'This vault needs room for 6 people, and the Free plan holds 5 people.',
  });
  expect(owner.vault.contents).toMatchObject({ items: [], account: { move: null } });
  await owner.vault.account.setPlan('personal');
  const own = await owner.addPerson('Somebody');
  expect(() => owner.vault.moving.inspect(copy)).toThrow('only into a new account');
  await owner.vault.people.remove(own);

  const without = await bringIn(owner, copy);
  expect(without).toMatchObject([{ title: 'Scan.pdf' }]);
  expect(owner.vault.contents.packages).toEqual([]);
  await bringIn(owner, copy, { without });
  expect(owner.vault.contents.items).toMatchObject([{ title: 'Whole', firstLine: 'With all my love.' }]);
  expect(reviewOf(owner)).toMatchObject({
    lostTitles: ['Scan.pdf'],
    packages: [{ notes: ['lost-items'], canResume: true, isSuggested: false }],
  });
});

test('the review says what would go at once or again, and a report of death stays behind', async ({
  world,
  owner: before,
  family: { ana, raj, maya, leave },
}) => {
  const itemIds = [(await before.addMessage('One')).id, (await before.addMessage('Two')).id];
  const toMaya = { itemIds, recipientIds: [maya.id] };
  await before.vault.deputies.name(maya, raj);
  await giveAddress(world, addressOf(raj), 'Maya', 'maya@example.org');
  await leaveForEvent(before, { itemIds, recipient: maya, confirmers: [ana], holdDays: 1, delayDays: 60 });
  await before.activatePackage({ ...toMaya, name: 'Passed', conditionTree: allOf(on('2027-01-25')) });
  await before.activatePackage({ ...toMaya, name: 'Soon', conditionTree: allOf(on('2027-01-28')) });
  await before.activatePackage({
    ...toMaya,
    name: 'Queue',
    conditionTree: allOf(every('monthly', '2027-01-25')),
    repeatContents: 'next',
  });
  await before.vault.packages.pause(
    await before.activatePackage({ ...toMaya, name: 'Held', conditionTree: allOf(on('2030-01-01')) }),
  );
  await leave({ itemIds, verifiers: [ana, raj], waitingDays: 10 });
  await confirmEventAs(world, ana);
  await confirmAs(world, ana, raj);
  await world.advanceTo('2027-01-19T12:00:00Z');
  const copy = await copyOfVault(before);
  await before.vault.account.remove();

  await world.advanceTo('2027-01-27T12:00:00Z');
  const owner = await world.newOwner();
  expect(
    owner.vault.moving
      .inspect(copy)
      .overdue.map(({ name }) => name)
      .sort(),
  ).toEqual(['Passed', 'Queue']);
  const mailed = (await mailToOthers(world, owner)).length;
  await bringIn(owner, copy);
  expect(await mailToOthers(world, owner)).toHaveLength(mailed);
  const review = reviewOf(owner);
  expect(Object.fromEntries(review.packages.map((one) => [one.planned.name, one]))).toMatchObject({
    Passed: { sentItemIds: { length: 2 }, missedAt: new Date('2027-01-25T09:00Z'), isSuggested: false },
    Queue: { sentItemIds: [], mayRepeat: true, nextAt: new Date('2027-02-25T09:00Z'), isSuggested: false },
    Soon: { sentItemIds: [], isSuggested: true },
    Held: { notes: ['was-paused'], isSuggested: false },
    'If I die': { notes: ['death-report'], nextAt: null, isSuggested: true },
    'For you': { nextAt: new Date('2027-03-12T12:00Z'), isSuggested: true },
  });
  expect(review.personNotes).toMatchObject([
    { note: 'address-moved', person: { email: 'maya@example.org' } },
  ]);

  // The review has been left open until another package would go at once.
  await world.advanceBy(2 * DAY);
  const refused = await owner.vault.moving.resume(review.packages.filter(({ isSuggested }) => isSuggested));
  expect(refused).toMatchObject([{ planned: { name: 'Soon' }, refusal: { code: 'consent_needed' } }]);
  expect(await world.linksTo('maya@example.org')).toEqual([]);
  await owner.vault.moving.resume(reviewOf(owner).packages.filter(({ planned }) => planned.name === 'Soon'));
  expect(await world.linksTo('maya@example.org')).toHaveLength(1);
  expect((await subjectsFor(world, ana)).at(-1)).toContain(owner.name);
  expect(await (await admitConfirmer(world, ana)).events()).toMatchObject([{ stage: 'happened' }]);
  expect(named(owner.vault.contents.packages, 'If I die')).toMatchObject({ state: 'active', quorumAt: null });
  expect(owner.vault.contents.verifications).toEqual([]);
});

test('whatever a copy says, the server takes no death, nothing active and nobody else’s rows', async ({
  world,
  owner,
}) => {
  const other = await world.newOwner();
  const theirs = await other.activatePackage();
  const { call } = owner.vault.api;
  const move = { id: randomUUID(), encRecord: 'AAAA' };
  const bring = (id: string, fields: object, progress: object) =>
    call(routes.bringPackage, {
      params: { id },
      body: {
        fields: { ...theirs, itemIds: [], recipientIds: [], ...fields },
        progress: { ...theirs, events: [], state: 'paused', ...progress },
      },
    });
  await expect(bring(randomUUID(), {}, {})).rejects.toMatchObject(refusal('not_found'));
  await call(routes.saveMove, { body: { ...move, stage: 'arriving' } });

  const stranger = { conditionTree: allOf(birthdaysOf(other.vault.contents.people[0], 1, 9)) };
  for (const fields of [{ itemIds: theirs.itemIds }, { recipientIds: theirs.recipientIds }, stranger])
    await expect(bring(randomUUID(), fields, {})).rejects.toMatchObject(refusal('not_found'));
  await expect(bring(theirs.id, {}, {})).rejects.toMatchObject(refusal('not_found'));
  const event = {
    nodeId: 'none',
    confirmedBy: move.id,
    confirmedAt: theirs.createdAt,
    holdEndsAt: theirs.createdAt,
    isMet: true,
  };
  for (const progress of [
    { state: 'active' },
    { state: 'draft' },
    { activatedAt: null },
    { events: [event] },
  ])
    await expect(bring(randomUUID(), {}, progress)).rejects.toMatchObject(refusal('invalid_request'));

  const dead = {
    deathConfirmed: true,
    quorumAt: theirs.createdAt,
    silentAt: theirs.createdAt,
    movedIn: false,
  };
  const row = await bring(randomUUID(), dead, { ...dead, onceSent: false });
  expect(row).toMatchObject({
    deathConfirmed: false,
    quorumAt: null,
    silentAt: null,
    wrappedKeys: null,
    movedIn: true,
  });
  const params = { id: row.id };
  await expect(
    call(routes.resumePackage, { params, body: { revision: 1, sendAtOnce: true } }),
  ).rejects.toMatchObject(refusal('invalid_request'));

  await world.settle();
  const [line] = (await other.vault.deliveries.list()).deliveries;
  const tell = (deliveries: (typeof line)[]) =>
    call(routes.bringHistory, { params, body: { sends: [], deliveries } });
  await expect(tell([{ ...line, occurrence: 2 }])).rejects.toMatchObject(refusal('invalid_request'));
  await tell([line]);
  await tell([{ ...line, id: randomUUID(), status: 'pending', address: 'stranger@example.org' }]);
  expect((await other.vault.deliveries.list()).deliveries).toEqual([line]);
  expect((await owner.vault.deliveries.list()).deliveries).toMatchObject([
    { status: 'revoked', recipientId: null },
  ]);
  await world.advanceBy(40 * DAY);
  expect(await world.mailTo('stranger@example.org')).toEqual([]);

  await call(routes.saveMove, { body: { ...move, stage: 'done' } });
  await expect(call(routes.saveMove, { body: { ...move, stage: 'arriving' } })).rejects.toMatchObject(
    refusal('stale'),
  );
  await expect(tell([])).rejects.toMatchObject(refusal('not_found'));
});

test('every device knows when each copy was made and whether it is out of date, also after a move', async ({
  world,
  owner,
}) => {
  const [lily, max] = [await owner.addPerson('Lily'), await owner.addPerson('Max')];
  const letter = await owner.addMessage();
  const holding = { itemIds: [letter.id], recipientIds: [lily.id] };
  await owner.activatePackage({ ...holding, conditionTree: allOf(every('monthly', '2027-01-15')) });
  await owner.activatePackage({ ...holding, conditionTree: allOf(on('2040-01-01')) });
  await world.advanceTo('2027-01-16T12:00:00Z');
  const elsewhere = await owner.openOnAnotherDevice();
  async function standings(vault = elsewhere) {
    await vault.refresh();
    const { contents } = vault;
    return [vaultCopyStanding(contents).is, sealedCopyStanding(named(contents.people, 'Lily'), contents).is];
  }
  const risks = () => arrivalOutlook(elsewhere.contents, world.clock.now()).map(({ risk }) => risk.message);
  async function makeBoth() {
    await zipOfVault(owner.vault);
    await owner.vault.moving.noteSealedCopy(lily.id, {
      madeAt: world.clock.now().toISOString(),
      madeFrom: owner.vault.contents,
    });
  }

  expect(await standings()).toEqual(['missing', 'missing']);
  await makeBoth();
  await world.advanceBy(31 * DAY);
  expect(await standings()).toEqual(['current', 'current']);
  expect(risks()).toEqual([]);
  expect(vaultCopyStanding(elsewhere.contents)).toMatchObject({
    madeAt: expect.stringMatching(/^2027-01-16/),
  });
  await owner.activatePackage({ ...holding, recipientIds: [max.id], conditionTree: allOf(on('2041-01-01')) });
  expect(await standings()).toEqual(['outdated', 'current']);
  await makeBoth();
  await owner.editMessage(letter, 'Second thoughts.');
  expect(await standings()).toEqual(['outdated', 'outdated']);
  expect(risks()).toContain('What is planned for Lily has changed since their sealed copy was made.');

  await makeBoth();
  const moved = await world.newOwner();
  await bringIn(moved, await copyOfVault(owner));
  await resumeSuggested(moved);
  expect(await standings(moved.vault)).toEqual(['missing', 'current']);
});

test('the frozen copy of version 1 still comes in, and gives the slips that were printed then', async ({
  owner,
}) => {
  const zip = await readFile(new URL('../stored-vault/copies/1/vault.zip', import.meta.url));
  await bringIn(owner, await opened(new Uint8Array(zip), { recoveryWords: known.recoveryWords.split(' ') }));
  await resumeSuggested(owner);
  const slips = owner.vault.copies.slipsFor(named(owner.vault.contents.people, 'Lily').id);
  expect(Object.fromEntries(slips.map(({ label, qr }) => [label, qr]))).toEqual(known.slips);
});
