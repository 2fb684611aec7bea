import { createApi, fetchSealedVault, signInWithPassword, unlockVault } from '@sealpost/client';
import { visitDelivery } from '@sealpost/client/recipient';
import { visitStopLink } from '@sealpost/client/roles';
import { ageCondition, allOf, manualCondition, silenceCondition } from '@sealpost/conditions';
import { appendFileSync, cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { expect, test } from '../support/api-test';
import { filesUnder } from '../support/damage';
import { giveAddress } from '../support/deputies';
import { confirmEventAs, leaveForEvent } from '../support/events';
import { sendLetterAndPhoto } from '../support/installation';
import { backupOf, newFolder, said } from '../support/operator';
import { nodePlatform } from '../support/platform';
import { addressOf, every, newestDelivery, on, scheduleFor, sentToAna } from '../support/sending';
import { addFamily, answerAs, confirmAs, subjectsFor } from '../support/verifiers';
import { DAY, startWorld, type World } from '../support/world';

const FEBRUARY = allOf(on('2027-02-01'));
const journalOf = ({ context }: World) => join(context.settings.dataDir, 'journal');

/** The vault of `backup`, restored in March beside a copy of this world's journal. */
async function restoredBeside(world: World, backup: string, { journal = true } = {}) {
  await world.settle();
  const DATA_DIR = newFolder();
  if (journal) cpSync(journalOf(world), join(DATA_DIR, 'journal'), { recursive: true });
  const again = await startWorld({
    now: '2027-03-01',
    keys: world.keys,
    env: { DATA_DIR },
    restoreFrom: backup,
  });
  onTestFinished(again.close);
  return again;
}

/** Everyone who is mailed a new link within two months of the release. */
async function reachedAfterRelease(again: World) {
  await said(again, { task: 'release' });
  await again.advanceTo('2027-05-01');
  const links = again.mailbox.mails.filter(({ messageId }) => messageId?.endsWith('.delivery'));
  return [...new Set(links.map(({ to }) => to))].sort();
}

test('what an owner stopped after the backup stays stopped, and the rest goes', async ({ world }) => {
  const owner = await world.newOwner({ plan: 'professional' });
  const { packages, people, items, deliveries } = owner.vault;
  const [untouched, renamed, resumed, paused, deleted, postponed, moved, sentSince] = [
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
    await scheduleFor(owner, FEBRUARY),
  ];
  const tapped = await scheduleFor(owner, allOf(on('2027-02-01'), manualCondition()));
  const approved = await packages.approve(tapped.active);
  const [ben, cleo, child] = [
    await owner.addPerson('Ben'),
    await owner.addPerson('Cleo'),
    await owner.addPerson('Dev', { birthDate: '2009-02-01' }),
  ];
  const shared = await owner.activatePackage({ conditionTree: FEBRUARY, recipientIds: [ben.id, cleo.id] });
  const adult = ageCondition({ recipientId: child.id, years: 18, timeZone: 'UTC' });
  await owner.activatePackage({ conditionTree: allOf(adult), recipientIds: [child.id] });
  const [stays, regretted, takenOut] = [
    await owner.addMessage('Stays'),
    await owner.addMessage('Regretted'),
    await owner.addMessage('Taken out'),
  ];
  const thinned = await scheduleFor(owner, FEBRUARY, { itemIds: [stays.id, regretted.id] });
  const edited = await scheduleFor(owner, FEBRUARY, { itemIds: [stays.id, takenOut.id] });
  // Undone before the backup, so there is nothing to do again.
  await packages.resume(await packages.pause(untouched.active));
  const { link } = await sentToAna(world, owner);
  const backup = await backupOf(world);

  await deliveries.revoke(await newestDelivery(world, owner));
  await packages.update(renamed.active, { name: 'Another name' });
  await packages.resume(await packages.pause(resumed.active));
  await packages.pause(paused.active);
  await packages.remove(deleted.active);
  await packages.update(postponed.active, { conditionTree: allOf(on('2045-01-01')) });
  await people.update(moved.ana, { email: 'new@example.com' });
  await people.update(child, { birthDate: '2019-02-01' });
  await packages.withdrawApproval(approved);
  await packages.update(shared, { recipientIds: [ben.id] });
  await packages.update(edited.active, { itemIds: [stays.id] });
  await items.remove(regretted);
  await packages.sendToday(sentSince.active);
  await deliveries.revoke(await newestDelivery(world, owner, sentSince.ana));

  const again = await restoredBeside(world, backup);
  const report = await said(again, { task: 'held' });
  expect(report).toMatch(`package ${postponed.active.id}  paused until its owner resumes it: it was edited`);
  expect(report).not.toMatch('is undone');
  expect(await reachedAfterRelease(again)).toEqual(
    [untouched, renamed, resumed, thinned].map(({ ana }) => addressOf(ana)).sort(),
  );
  await expect(visitDelivery(link.replace(world.url, again.url))).rejects.toMatchObject({
    code: 'link_invalid',
  });
  expect(await subjectsFor(again, owner)).toContain('Please look at your paused packages');
  expect(report).toMatch(`item ${regretted.id}  deleted again`);
});

test('so do an erasure, “I’m alive”, a withdrawn vote, a reader’s stop and an old passphrase', async ({
  world,
}) => {
  const [leaver, alive, doubted, writer] = [
    await world.newOwner(),
    await world.newOwner(),
    await world.newOwner(),
    await world.newOwner(),
  ];
  await sendLetterAndPhoto(leaver, FEBRUARY);
  const [first, second] = [await addFamily(alive), await addFamily(doubted)];
  for (const family of [first, second]) {
    await family.leave();
    await confirmAs(world, family.ana, family.raj);
  }
  const reader = await scheduleFor(writer, allOf(every('monthly', '2027-01-11')));
  const backup = await backupOf(world);

  await leaver.vault.account.remove();
  await alive.vault.account.cancelDeathReports();
  await answerAs(world, second.raj, 'none');
  await world.advanceTo('2027-01-12');
  await (await visitStopLink(await world.linkTo(addressOf(reader.ana), 'stop'))).setStopped(true);
  await writer
    .openOnAnotherDevice()
    .then(({ account }) => account.setPassphrase('nine geese fly over the dam'));

  const again = await restoredBeside(world, backup);
  const api = createApi({ baseUrl: again.url, token: writer.token });
  await expect(fetchSealedVault(api)).rejects.toMatchObject({ code: 'signed_out' });
  const { token } = await signInWithPassword(
    createApi({ baseUrl: again.url }),
    writer.email,
    writer.password,
  );
  const connection = { api: createApi({ baseUrl: again.url, token }), platform: nodePlatform };
  await expect(unlockVault(connection, await fetchSealedVault(connection.api), writer)).rejects.toThrow(
    'not the passphrase',
  );
  expect(await reachedAfterRelease(again)).toEqual([]);
  expect(await said(again, { task: 'plan', email: leaver.email })).toMatch('No account has');
});

test('without its journal, a restore says what comes back', async ({ world, owner }) => {
  await sentToAna(world, owner);
  await scheduleFor(owner, FEBRUARY);
  const backup = await backupOf(world);
  await owner.vault.account.remove();

  const again = await restoredBeside(world, backup, { journal: false });
  const report = await said(again, { task: 'held' });
  expect(report).toMatch(/revoke, deletion, erasure.* is undone/);
  expect(report).toMatch(`${owner.email}  the account, 1 active package and 1 mailed link`);
});

test('a stop made after a restore outranks the older journal, and a damaged journal says so', async ({
  world,
  owner,
}) => {
  const { active } = await scheduleFor(owner, allOf(on('2027-04-01')));
  const backup = await backupOf(world);
  for (let round = 0; round < 3; round++) {
    await owner.vault.packages.resume(await owner.vault.packages.pause(await owner.latest(active)));
  }
  const second = await restoredBeside(world, backup);
  await second.context.db.execute(`update packages set state = 'paused'`);
  await second.settle();
  appendFileSync(join(journalOf(second), `${owner.vault.contents.account.id}.jsonl`), '{"seque\n');

  const report = await said(await restoredBeside(second, backup), { task: 'held' });
  expect(report).toMatch(`package ${active.id}  paused again`);
  expect(report).toMatch('is missing or damaged');
});

test('the journal keeps nothing of an erased account but its id', async ({ world, owner }) => {
  const { ana } = await sentToAna(world, owner);
  await (await visitStopLink(await world.linkTo(addressOf(ana), 'stop'))).setStopped(true);
  const written = async () => {
    await world.settle();
    return filesUnder(journalOf(world))
      .map((path) => readFileSync(path, 'utf8'))
      .join('');
  };
  expect(await written()).toMatch(addressOf(ana));
  await owner.vault.account.remove();
  expect((await written()).match(/"kind":"\w+"/g)).toEqual(['"kind":"account_erased"']);
  expect(await written()).not.toMatch('@');
});

test('a deputy who was removed, and a change that was stopped or undone, stay so', async ({ world }) => {
  const owner = await world.newOwner({ plan: 'professional' });
  const { deputies } = owner.vault;
  const raj = await owner.addPerson('Raj');
  const names = ['Undone', 'Removed', 'Stopped', 'Kept'];
  for (const name of names) {
    const ward = await deputies.name(await owner.addPerson(name), raj);
    await owner.activatePackage({ recipientIds: [ward.id], conditionTree: allOf(on('2027-04-20')) });
    await giveAddress(world, addressOf(raj), name, `${name.toLowerCase()}@example.org`);
    if (name === 'Undone') await world.advanceBy(8 * DAY);
  }
  const backup = await backupOf(world);
  await owner.vault.refresh();
  const [undone, removed, stopped] = names.map((name) =>
    owner.vault.contents.people.find((one) => one.name === name),
  );
  await deputies.undo(undone);
  await deputies.remove(removed, removed.deputies[0]);
  await deputies.stop(stopped, stopped.addressChanges[0]);

  expect(await reachedAfterRelease(await restoredBeside(world, backup))).toEqual(
    ['kept@example.org', ...[undone, removed, stopped].map(addressOf)].sort(),
  );
});

test('an event that was stopped, and an absence, outlast a restore', async ({ world, owner }) => {
  const [maya, raj] = [await owner.addPerson('Maya'), await owner.addPerson('Raj')];
  const planned = await leaveForEvent(owner, { recipient: maya, confirmers: [raj] });
  await scheduleFor(owner, allOf(silenceCondition({ months: 3 })));
  await confirmEventAs(world, raj);
  const backup = await backupOf(world);
  await owner.vault.events.stop(planned, planned.conditionTree.children[0].id);
  await owner.vault.events.setCheckIns({ awayUntil: '2027-12-01T00:00:00.000Z' });

  const again = await restoredBeside(world, backup);
  expect(await reachedAfterRelease(again)).toEqual([]);
  await again.advanceTo('2028-01-15');
  expect(await again.linksTo(owner.email, 'here')).toEqual([]);
  await again.advanceTo('2028-02-01');
  expect(await again.linksTo(owner.email, 'here')).toHaveLength(1);
});
