import { sendsFor } from '@sealpost/client';
import { openSend, openVaultCopy } from '@sealpost/client/copies';
import {
  ageCondition,
  allOf,
  anyOf,
  dateCondition,
  deathCondition,
  eventCondition,
  manualCondition,
  recurringCondition,
} from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { joinPieces, openFile, parseSlip, sendKey, webCryptoAes } from '@sealpost/sealing';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/index-native.cjs';
import { eq } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '../support/api-test';
import {
  digest,
  fillForCopy,
  noise,
  readZip,
  runReader,
  sendFilesIn,
  vaultFilesIn,
  vaultItemsIn,
  zipOfCopy,
} from '../support/copies';
import { birthdaysOf, planFor } from '../support/planners';
import { scratchFolder } from '../support/programs';
import { rememberingPlatform } from '../support/remembered-keys';

const LOVE = digest('With all my love.');

test('a whole-vault copy gives back every byte, by either secret and with the reader inside it', async ({
  owner,
  onTestFinished,
}) => {
  const { files, papers } = await fillForCopy(owner);
  const large = noise('large', 8 * 1024 * 1024 + 5);
  await owner.addFile('Film.bin', large);
  files['Film.bin'] = digest(large);
  await owner.vault.thumbnails.add(papers[3], Uint8Array.of(1, 2, 3));

  const prepared = await owner.vault.copies.prepareVaultCopy();
  const zip = await zipOfCopy(prepared);
  expect(prepared).toMatchObject({
    fileName: 'Sealpost vault 2027-01-10.zip',
    sizeBytes: zip.length,
    leftOut: [],
  });
  // A phone, which asks for ranges, gets the very same bytes.
  expect(digest(await joinPieces(prepared.pieces()))).toBe(digest(zip));

  const strict = { strictness: 'strict', checkSignature: true, useWebWorkers: false } as const;
  for (const entry of await new ZipReader(new Uint8ArrayReader(zip), strict).getEntries()) {
    await entry.getData(new Uint8ArrayWriter());
  }
  const unpacked = unzipSync(zip);
  const inTheClear = Buffer.from(unpacked['contents.json']).toString() + Object.keys(unpacked).join();
  for (const secret of [owner.email, 'Elena', 'Farewell', '2022-09-06'])
    expect(inTheClear).not.toContain(secret);

  const copy = await readZip(zip);
  const { passphrase } = owner;
  expect(await vaultFilesIn(copy, { passphrase })).toEqual(files);
  const items = await vaultItemsIn(copy, { recoveryWords: owner.recoveryWords.join(' ') });
  expect(await items.find(({ id }) => id === papers[3].id).thumbnail()).toEqual(
    await owner.vault.thumbnails.read(papers[3]),
  );
  const { overview } = (await openVaultCopy(rememberingPlatform, copy, { passphrase })).contents;
  expect(overview).toMatch(
    /When I am gone \(active\)\nFor: Lily\nSends to Lily once, .*\nNote: Read this slowly\./,
  );
  expect(overview).toContain('  - Lily 5 (for age 5)');

  const { path, remove } = scratchFolder();
  onTestFinished(remove);
  writeFileSync(join(path, 'copy.zip'), zip);
  writeFileSync(join(path, 'read-copy.mjs'), unpacked['read-copy.mjs']);
  expect(
    await runReader(join(path, 'read-copy.mjs'), join(path, 'copy.zip'), ` ${passphrase} `),
  ).toMatchObject({
    status: 0,
    files: { ...files, 'People and packages.txt': digest(overview) },
  });
});

test('a slip opens its own send, no key in its reach opens another’s items, and it serves a later copy', async ({
  world,
  owner,
}) => {
  const { lily, leo, letters, planner, forLeo } = await fillForCopy(owner);
  const first = await owner.vault.copies.prepareSealedCopy(lily.id);
  const zip = await zipOfCopy(first);
  const copy = await readZip(zip);
  expect(first.slips.map(({ label }) => label)).toEqual([
    'For Lily, on 6 September 2027',
    'For Lily, on 6 September 2028',
    'For Lily, after Elena Rossi’s death',
  ]);
  const [fifth, sixth] = first.slips;
  expect(await sendFilesIn(copy, fifth.qr)).toEqual({ 'Lily 5.txt': LOVE });
  expect(copy.manifest.items.map(({ id }) => id)).not.toContain(forLeo.id);
  const [leos] = owner.vault.copies.slipsFor(leo.id);
  expect(() => openSend(copy, leos.qr)).toThrow('These words open nothing in this copy.');

  for (const slip of first.slips) {
    expect(Buffer.from(zip).includes(slip.words.slice(0, 3).join(' '))).toBe(false);
    const own = openSend(copy, slip.qr).items;
    expect(own.map(({ id }) => id)).toEqual(slip.itemIds);
    const reach = [sendKey(parseSlip(slip.qr), copy.manifest.id), ...own.map(({ itemKey }) => itemKey)];
    for (const other of copy.manifest.items.filter(({ id }) => !slip.itemIds.includes(id))) {
      for (const itemKey of reach) {
        const binding = { itemKey, itemId: other.id, versionId: other.versionId };
        const opening = openFile(webCryptoAes, binding, copy.fileOf(other).read(0, other.sizeBytes));
        await expect(joinPieces(opening)).rejects.toMatchObject({ fault: 'cannot-open' });
      }
    }
  }

  // The fifth birthday has gone, the sixth's letter is rewritten, and the package is sealed afresh.
  await world.advanceTo('2027-10-01T00:00:00Z');
  await owner.signInAgain();
  await owner.editMessage(letters[1], 'Six already!');
  await owner.vault.packages.update(await owner.latest(planner), { note: 'Happy birthday' });
  const second = await owner.vault.copies.prepareSealedCopy(lily.id);
  const later = await readZip(await zipOfCopy(second));
  expect(second.slips.map(({ words }) => words)).toEqual(first.slips.slice(1).map(({ words }) => words));
  expect(await sendFilesIn(later, fifth.qr)).toEqual({ 'Lily 5.txt': LOVE });
  expect(await sendFilesIn(later, sixth.qr)).toEqual({ 'Lily 6.txt': digest('Six already!') });
});

test('each kind of package gets the slips that its holder can act on, or is named as left out', async ({
  world,
  owner,
}) => {
  const raj = await owner.addPerson('Raj', { isVerifier: true });
  const lily = await owner.addPerson('Lily', { birthDate: '2022-09-06' });
  const [one, two, three] = [
    await owner.addMessage('1'),
    await owner.addMessage('2'),
    await owner.addMessage('3'),
  ];
  const death = (delayDays = 0) =>
    deathCondition({ verifierIds: [raj.id], quorum: 1, waitingDays: 14, delayDays });
  const clock = { time: '00:00', timeZone: 'Asia/Manila' };
  const yearly = (more = {}) =>
    recurringCondition({ frequency: 'yearly', startDate: '2027-06-14', ...clock, ...more });
  const draft = (name: string, conditionTree, more = {}) => ({
    name,
    conditionTree,
    recipientIds: [lily.id],
    itemIds: [one.id],
    ...more,
  });
  const queue = { repeatContents: 'next', itemIds: [one.id, two.id, three.id] };
  const wedding = eventCondition({ name: 'Lily’s wedding day', confirmerIds: [raj.id] });
  await owner.activatePackage(draft('date', allOf(dateCondition({ date: '2040-01-01', ...clock }))));
  await owner.activatePackage(
    draft('event', anyOf(wedding, ageCondition({ recipientId: lily.id, years: 35, timeZone: 'UTC' }))),
  );
  await owner.activatePackage(draft('delay', allOf(death(90))));
  await owner.activatePackage(draft('always', allOf(yearly())));
  const turns = await owner.activatePackage(draft('turns', allOf(yearly({ endDate: '2028-12-31' })), queue));
  await owner.activatePackage(
    draft('mourning', allOf(yearly(), death()), { ...queue, itemIds: [one.id, two.id] }),
  );
  await planFor(owner, lily, [7], [birthdaysOf(lily, 5, 21), death()], { name: 'planner' });
  await owner.addPackage(draft('draft', allOf(death())));
  await owner.activatePackage(draft('tap', allOf(manualCondition())));
  await owner.vault.packages.pause(await owner.activatePackage(draft('paused', allOf(death()))));

  const { sends, leftOut } = sendsFor(lily.id, owner.vault.contents, owner.vault.now());
  const mourning = (nth: string) =>
    `mourning: after Elena Rossi’s death, on the ${nth} of these days to follow: every 14 June at 00:00 Manila time`;
  expect(sends.map(({ planned, when }) => `${planned.name}: ${when}`).sort()).toEqual([
    'always: on 14 June 2027',
    'date: on 1 January 2040',
    'delay: 3 months after Elena Rossi’s death',
    'event: when the time comes for “Lily’s wedding day” or on 6 September 2057, whichever comes first',
    mourning('1st'),
    mourning('2nd'),
    'planner: on 6 September 2029, but only after Elena Rossi’s death',
    'turns: on 14 June 2027',
    'turns: on 14 June 2028',
  ]);
  expect(leftOut.map(({ why }) => why).sort()).toEqual(['draft', 'needs-tap', 'paused']);

  // Whatever the queue becomes, the slip for 2028 opens what goes in 2028.
  const printed = owner.vault.copies.slipsFor(lily.id).filter(({ planned }) => planned.id === turns.id);
  await world.advanceTo('2027-07-01T00:00:00Z');
  await owner.signInAgain();
  await owner.vault.packages.update(await owner.latest(turns), { itemIds: [one.id, three.id, two.id] });
  const copy = await readZip(await zipOfCopy(await owner.vault.copies.prepareSealedCopy(lily.id)));
  expect(await Promise.all(printed.map(({ qr }) => sendFilesIn(copy, qr)))).toEqual([
    { '1.txt': LOVE },
    { '3.txt': LOVE },
  ]);
});

test('an item that the server has lost is named and left out, and one that changes stops the copy', async ({
  world,
  owner,
}) => {
  const { db, blobs } = world.context;
  const [kept, lost, old] = [
    await owner.addMessage('Kept'),
    await owner.addMessage('Lost'),
    await owner.addMessage('Old'),
  ];
  const where = ({ versionId }) => eq(itemVersions.id, versionId);
  // As release 0.1.0 left it.
  await db.update(itemVersions).set({ checksum: null }).where(where(old));
  const [{ blobKey }] = await db.select().from(itemVersions).where(where(lost));
  await blobs.remove(blobKey);

  const { copies, api } = owner.vault;
  await expect(zipOfCopy(await copies.prepareVaultCopy())).rejects.toThrow('found one of your items damaged');
  const prepared = await copies.prepareVaultCopy();
  expect(prepared.leftOut).toEqual([{ id: lost.id, title: 'Lost', why: 'damaged' }]);
  const copy = await readZip(await zipOfCopy(prepared));
  expect(await vaultFilesIn(copy, { passphrase: owner.passphrase })).toEqual({
    'Kept.txt': LOVE,
    'Old.txt': LOVE,
  });

  const stranger = await world.newOwner({ name: 'Tom Weller' });
  const body = { versionIds: [kept.versionId], manifest: { sizeBytes: 1, crc32: 0 } };
  expect(await api.call(routes.orderCopy, { body })).toHaveProperty('ticket');
  await expect(stranger.vault.api.call(routes.orderCopy, { body })).rejects.toMatchObject({
    code: 'not_found',
  });

  await owner.vault.items.remove(kept);
  await expect(zipOfCopy(prepared)).rejects.toThrow('changed or deleted while the copy was being made');
});
