import { describeDifferences, NeedsReview } from '@sealpost/client';
import { allOf } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { keyFromText, sealRecord } from '@sealpost/sealing';
import { newCourierKeyFile } from '@sealpost/server/courier/local-courier';
import { deletionProofs } from '@sealpost/server/features/accounts/deletion-tables';
import { users } from '@sealpost/server/features/accounts/tables';
import { items, itemVersions } from '@sealpost/server/features/items/tables';
import { packages } from '@sealpost/server/features/packages/tables';
import { people } from '@sealpost/server/features/people/tables';
import { backUp } from '@sealpost/server/workflows/backups/back-up';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { onTestFinished, vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { giveCourier } from '../support/courier';
import { copyRow, newDevice } from '../support/devices';
import { scratchFolder } from '../support/programs';
import { on, refusal, scheduleFor, sentToAna } from '../support/sending';
import { startWorld } from '../support/world';

const LATER = allOf(on('2030-06-01'));
const A_LIE = { revision: 99 };

/** What the owner is shown, once the server has been asked. */
async function review(vault) {
  await vault.refresh();
  const context = { reader: { timeZone: 'UTC' }, now: vault.now() };
  return describeDifferences(vault.rollback.differences(), vault.contents, context);
}

const saying = (words) => expect.stringContaining(words);
const titlesIn = async (vault) => (await review(vault)).map(({ title }) => title).sort();
const putBack = (vault) => vault.rollback.putBack(vault.rollback.differences());
const accept = (vault) => vault.rollback.accept(vault.rollback.differences());
const personIn = (vault, { id }) => vault.contents.peopleById.get(id);
const packageIn = (vault, { id }) => vault.contents.packagesById.get(id);
const edit = (vault, person, changes) => vault.people.update(personIn(vault, person), changes);

/** Ana has moved, and `replay` puts her old address back. */
async function moveAna(world, owner) {
  const ana = await owner.addPerson('Ana', { email: 'old@example.com' });
  const replay = await copyRow(world, people, ana.id);
  await edit(owner.vault, ana, { email: 'new@example.com' });
  return { ana, replay };
}

/** Backs up now. The result starts a server from that backup. */
async function backUpNow(world) {
  const { path, remove } = scratchFolder();
  onTestFinished(remove);
  await world.settle();
  await backUp(world.context, path, { withBlobs: true }, () => undefined);
  return async () => {
    const restored = await startWorld({ now: world.clock.now(), keys: world.keys, restoreFrom: path });
    onTestFinished(restored.close);
    return restored;
  };
}

describe('one row put back', () => {
  test('a package from before its key cards is not sealed again, and can be put right', async ({
    world,
    owner,
  }) => {
    const { vault } = owner;
    const { ana, active } = await scheduleFor(owner, LATER);
    const replay = await copyRow(world, packages, active.id);
    await vault.packages.update(active, { keyCards: true });
    await replay(A_LIE);

    expect(await review(vault)).toMatchObject([
      { title: 'For you', details: [{ label: 'Key cards', was: 'On', now: 'Off: the link alone opens it' }] },
    ]);
    const call = vi.spyOn(vault.api, 'call');
    const shown = packageIn(vault, active);
    for (const sealing of [
      () => edit(vault, ana, { name: 'Anna' }),
      () => vault.packages.update(shown, { name: 'Renamed' }),
      () => vault.packages.preview(shown, ana.id),
      () => vault.packages.sendToday(shown),
      () => vault.packages.trustCourier(),
    ]) {
      await expect(sealing()).rejects.toThrow(NeedsReview);
    }
    expect(call).not.toHaveBeenCalled();

    await putBack(vault);
    expect(await review(vault)).toEqual([]);
    expect(packageIn(vault, active)).toMatchObject({ keyCards: true, state: 'active' });
    await edit(vault, ana, { name: 'Anna' });
  });

  test('an old address is shown beside the new, and putting it back ends the alarm on every device', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana', { email: 'old@example.com' });
    await owner.activatePackage({ recipientIds: [ana.id], conditionTree: LATER });
    const replay = await copyRow(world, people, ana.id);
    await edit(owner.vault, ana, { email: 'new@example.com' });
    const other = await newDevice(owner).open(world);
    await replay(A_LIE);

    const details = [{ label: 'Address', was: 'new@example.com', now: 'old@example.com' }];
    expect(await review(owner.vault)).toMatchObject([{ title: 'Ana', details, canPutBack: true }]);
    expect(await titlesIn(other)).toEqual(['Ana']);
    await putBack(owner.vault);
    expect(await review(other)).toEqual([]);
    await world.advanceTo('2030-06-02');
    expect(await world.linkTo('new@example.com')).toBeDefined();
    expect(world.mailbox.to('old@example.com')).toEqual([]);
  });

  test('a courier key that the owner had left is not trusted again', async ({ world, owner }) => {
    const { vault } = owner;
    const draft = await owner.addPackage({ conditionTree: LATER });
    const replay = await copyRow(world, users, vault.contents.account.id);
    await giveCourier(world, newCourierKeyFile());
    await vault.refresh();
    await vault.packages.trustCourier();
    await replay();
    await giveCourier(world, world.keys.courier);

    expect(await review(vault)).toMatchObject([
      { title: 'Your account', details: [{ label: saying('Courier') }] },
    ]);
    await expect(vault.packages.activate(draft)).rejects.toThrow(NeedsReview);
    await putBack(vault);
    await expect(vault.packages.activate(draft)).rejects.toMatchObject(refusal('courier_changed'));
  });

  test('an earlier text of a letter is noticed, even one that this device never saw', async ({
    world,
    owner,
  }) => {
    const letter = await owner.addMessage('To Maia', 'First');
    const other = await newDevice(owner).open(world);
    const second = await owner.editMessage(letter, 'Second');
    const replayVersion = await copyRow(world, itemVersions, second.versionId);
    const third = await owner.editMessage(second, 'Third');
    expect(await review(other)).toEqual([]);

    // With its own stamp, and with the later one's.
    for (const lies of [{}, { encMeta: third.encMeta }]) {
      await replayVersion(lies);
      await world.context.db.update(items).set({ versionId: second.versionId });
      expect(await review(other)).toMatchObject([{ title: 'To Maia', canPutBack: false }]);
    }
  });

  test('what was deleted, here or elsewhere, cannot come back unnoticed', async ({ world, owner }) => {
    const { vault } = owner;
    const draft = await owner.addPackage();
    const leo = await owner.addPerson('Leo');
    const other = await newDevice(owner).open(world);
    const replays = [await copyRow(world, people, leo.id), await copyRow(world, packages, draft.id)];
    await vault.people.remove(leo);
    await vault.packages.remove(draft);
    expect(await review(other)).toEqual([]);

    for (const replay of replays) await replay(A_LIE);
    expect(await titlesIn(other)).toEqual(['For you', 'Leo']);
    expect(await titlesIn(vault)).toEqual(['For you', 'Leo']);
    await putBack(vault);
    expect(await review(other)).toEqual([]);
    expect(other.contents).toMatchObject({ packages: [], people: [{ name: 'Ana' }] });
  });

  test('a row that is withheld is missed, and another row’s proof of deletion does not cover it', async ({
    world,
    owner,
  }) => {
    const { db } = world.context;
    const [leo, mia] = [await owner.addPerson('Leo'), await owner.addPerson('Mia')];
    const draft = await owner.addPackage();
    await owner.vault.people.remove(mia);
    await db.update(deletionProofs).set({ id: leo.id });
    await db.delete(people).where(eq(people.id, leo.id));
    await db.update(packages).set({ deleted: true }).where(eq(packages.id, draft.id));
    expect(await titlesIn(owner.vault)).toEqual(['For you', 'Leo']);
  });

  test('a record that no longer opens can be put back', async ({ world, owner }) => {
    const [ana, leo] = [await owner.addPerson('Ana'), await owner.addPerson('Leo')];
    await (
      await copyRow(world, people, ana.id)
    )({ encRecord: leo.encRecord });
    expect(await review(owner.vault)).toMatchObject([{ title: 'Ana', what: saying('decrypted') }]);
    await putBack(owner.vault);
    expect(personIn(owner.vault, ana)).toMatchObject({ name: 'Ana', email: ana.email });
  });

  test('a server that answers a save with the old record is not believed', async ({ owner }) => {
    const draft = await owner.addPackage();
    const [row] = owner.vault.sealedVault.packages;
    vi.spyOn(owner.vault.api, 'call').mockResolvedValueOnce({ ...row, ...A_LIE });
    await expect(owner.vault.packages.update(draft, { keyCards: true })).rejects.toThrow('did not keep');
  });

  test('records written by 0.1.0 open and move on, and one of them put back is noticed', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const asIn010 = (email) => ({
      email,
      encRecord: sealRecord(keyFromText(owner.vault.deviceKey()), 'person', ana.id, {
        name: 'Ana',
        email,
        careOfId: null,
      }),
    });
    const replay = await copyRow(world, people, ana.id);
    const [first, second] = [asIn010('first@example.com'), asIn010('second@example.com')];
    await replay(first);
    const cached = (await newDevice(owner).open(world)).sealedVault;
    await replay(second);

    // The copy that 0.1.0 left on the device is older than the server's, and is no reason for alarm.
    const vault = await newDevice(owner).unlock(world, cached);
    expect(await review(vault)).toEqual([]);
    await replay(first);
    expect(await titlesIn(vault)).toEqual(['Ana']);
    await replay(second);
    expect(await review(vault)).toEqual([]);
    await edit(await newDevice(owner).open(world), ana, { name: 'Anna' });
    expect(await review(vault)).toEqual([]);
    await replay({ ...second, ...A_LIE });
    expect(await titlesIn(vault)).toEqual(['Anna']);
  });
});

describe('while the alarm stands', () => {
  test('all that stops things still works, and nothing is set going', async ({ world, owner }) => {
    const { vault } = owner;
    const { sent } = await sentToAna(world, owner);
    const { active } = await scheduleFor(owner, LATER);
    const spare = await owner.addMessage();
    await (await moveAna(world, owner)).replay();
    expect(await titlesIn(vault)).toEqual(['Ana']);

    const [delivery] = (await vault.deliveries.list()).deliveries;
    await expect(vault.deliveries.resend(delivery)).rejects.toThrow(NeedsReview);
    await vault.deliveries.revoke(delivery);
    const paused = await vault.packages.pause(active);
    await expect(vault.packages.resume(paused)).rejects.toThrow(NeedsReview);
    await vault.packages.remove(sent);
    await vault.items.remove(spare);
    await vault.account.cancelDeathReports();
    expect(await titlesIn(vault)).toEqual(['Ana']);
  });

  test('taking it as it is covers only what the owner saw, and lasts', async ({ world, owner }) => {
    const phone = newDevice(owner);
    const vault = (owner.vault = await phone.open(world));
    const { ana, replay } = await moveAna(world, owner);
    const replaySecond = await copyRow(world, people, ana.id);
    await edit(vault, ana, { email: 'third@example.com' });

    await replaySecond();
    await vault.refresh();
    const seen = vault.rollback.differences();
    await replay();
    await vault.refresh();
    await expect(vault.rollback.accept(seen)).rejects.toMatchObject(refusal('stale'));
    await accept(vault);
    expect(await review(await phone.open(world))).toEqual([]);

    // It was made from the accepted version, but the owner has not accepted it.
    await replaySecond();
    expect(await titlesIn(vault)).toEqual(['Ana']);
  });
});

describe('a device’s memory', () => {
  test('outlasts signing out, holds no plaintext, and counts before the server has been heard', async ({
    world,
    owner,
  }) => {
    const phone = newDevice(owner);
    owner.vault = await phone.open(world);
    const { ana, replay } = await moveAna(world, owner);
    await owner.vault.rollback.saveMemory();
    expect([...phone.stored.values()].join()).not.toMatch(/example\.com|Toronto/);
    await replay(A_LIE);

    const vault = await phone.unlock(world);
    await expect(edit(vault, ana, { name: 'Anna' })).rejects.toMatchObject(refusal('stale'));
    expect(await review(vault)).toMatchObject([{ details: [{ was: 'new@example.com' }] }]);
    expect(await review(await newDevice(owner).open(world))).toEqual([]);
  });

  test('is shared by two tabs', async ({ world, owner }) => {
    const browser = newDevice(owner);
    const draft = await owner.addPackage({ conditionTree: LATER });
    const [first, second] = [await browser.open(world), await browser.open(world)];
    const replay = await copyRow(world, packages, draft.id);
    await first.packages.update(draft, { keyCards: true });
    await first.rollback.saveMemory();
    await replay();

    await expect(second.packages.activate(draft)).rejects.toMatchObject(refusal('stale'));
    expect(await titlesIn(second)).toEqual(['For you']);
    await accept(second);
    expect(await review(first)).toEqual([]);
  });

  test('is not fooled by edits that another device makes on top of the old state', async ({
    world,
    owner,
  }) => {
    const { ana, replay } = await moveAna(world, owner);
    await replay();
    const unaware = await newDevice(owner).open(world);
    for (const name of ['Anna', 'Annie', 'Ann']) await edit(unaware, ana, { name });
    expect(await review(owner.vault)).toMatchObject([
      { details: [{ label: 'Name' }, { label: 'Address', now: 'old@example.com' }] },
    ]);
  });
});

describe('no false alarm', () => {
  test('for a reply that arrives after newer news', async ({ world, owner }) => {
    const { vault } = owner;
    const ana = await owner.addPerson('Ana');
    const other = await newDevice(owner).open(world);
    const alarms = [];
    vault.subscribe(() => alarms.push(...vault.rollback.differences()));
    const { call } = vault.api;
    const answerLate = (meanwhile) =>
      vi.spyOn(vault.api, 'call').mockImplementationOnce(async (...request) => {
        const answer = await call(...request);
        await meanwhile();
        return answer;
      });

    answerLate(() => edit(vault, ana, { name: 'Anna' }));
    await vault.refresh();
    answerLate(async () => {
      await other.refresh();
      await edit(other, ana, { name: 'Annie' });
      await vault.refresh();
    });
    await edit(vault, ana, { name: 'Ann' });
    await vi.waitFor(() => expect(personIn(vault, ana).name).toBe('Annie'));
    expect(alarms).toEqual([]);
  });

  test('after many edits elsewhere, or when two devices trust a new courier at once', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const other = await newDevice(owner).open(world);
    for (let count = 0; count < 40; count++) await edit(other, ana, { name: `Ana ${count}` });
    await giveCourier(world, newCourierKeyFile());
    const both = [owner.vault, other];
    for (const vault of both) expect(await review(vault)).toEqual([]);
    await Promise.all(both.map((vault) => vault.packages.trustCourier()));
    for (const vault of both) expect(await review(vault)).toEqual([]);
  });

  test('whatever honest devices and tabs do, in any order', async ({ world, owner }) => {
    const browser = newDevice(owner);
    const devices = [browser, browser, newDevice(owner)];
    const vaults = await Promise.all(devices.map((device) => device.open(world)));
    const alarms = [];
    const watch = (vault) => vault.subscribe(() => alarms.push(...vault.rollback.differences()));
    vaults.forEach(watch);
    const letter = await owner.addMessage();
    const someone = { careOfId: null, birthDate: null, timeZone: 'UTC', isVerifier: false };
    const plan = {
      note: '',
      greeting: '',
      conditionTree: LATER,
      repeatContents: 'everything',
      keyCards: false,
    };

    const moves = [
      (vault) => vault.refresh(),
      (vault, { n }) => vault.people.add({ ...someone, name: `P${n}`, email: `p${n}@example.com` }),
      (vault, { n, person }) => person && vault.people.update(person, { email: `q${n}@example.com` }),
      (vault, { person }) => person && vault.people.remove(person),
      (vault, { n, person }) =>
        person &&
        vault.packages.create({ ...plan, name: `K${n}`, itemIds: [letter.id], recipientIds: [person.id] }),
      (vault, { one }) => one && vault.packages.update(one, { keyCards: !one.keyCards }),
      (vault, { one }) =>
        one && vault.packages[{ draft: 'activate', active: 'pause', paused: 'resume' }[one.state]](one),
      (vault, { one }) => one && vault.packages.remove(one),
      async (vault, { at }) => {
        await vault.rollback.saveMemory();
        watch((vaults[at] = await devices[at].unlock(world, vault.sealedVault)));
      },
    ];
    const step = fc.record({ at: fc.nat(2), move: fc.nat(moves.length - 1), n: fc.nat(999) });
    let done = 0;
    for (const atOnce of fc.sample(fc.array(step, { minLength: 1, maxLength: 3 }), {
      seed: 12,
      numRuns: 70,
    })) {
      await Promise.all(
        atOnce.map(async ({ at, move, n }) => {
          const { people, packages } = vaults[at].contents;
          const chosen = { at, n, person: people[n % people.length], one: packages[n % packages.length] };
          try {
            if (await moves[move](vaults[at], chosen)) done++;
          } catch (error) {
            // A device that is behind is refused, as it always was.
            if (error.name !== 'Refusal') throw error;
          }
        }),
      );
    }
    for (const vault of vaults) await vault.refresh();
    expect(alarms).toEqual([]);
    expect(done).toBeGreaterThan(20);
  });
});

describe('after a real restore', () => {
  test('the owner is shown all that was undone, and can put it back', async ({ world, owner }) => {
    const phone = newDevice(owner);
    const before = (owner.vault = await phone.open(world));
    const { ana, active } = await scheduleFor(owner, LATER, { name: 'For Ana' });
    const restore = await backUpNow(world);

    await before.packages.update(active, { keyCards: true, conditionTree: allOf(on('2031-06-01')) });
    await edit(before, ana, { email: 'new@example.com' });
    const leo = await owner.addPerson('Leo');
    const lost = await owner.activatePackage({
      name: 'For Leo',
      itemIds: active.itemIds,
      recipientIds: [leo.id],
      conditionTree: LATER,
    });
    await owner.addMessage('A later letter');
    await before.rollback.saveMemory();

    const vault = await phone.open(await restore());
    const shown = Object.fromEntries((await review(vault)).map((words) => [words.title, words]));
    expect(shown).toMatchObject({
      Ana: { details: [{ was: 'new@example.com', now: ana.email }], canPutBack: true },
      'For Ana': {
        details: [{ label: 'Key cards' }, { was: saying('2031'), now: saying('2030') }],
        canPutBack: true,
      },
      Leo: { what: saying('no longer has'), canPutBack: true },
      'For Leo': { advice: saying('leaves it a draft'), canPutBack: true },
      'A later letter': { canPutBack: false },
    });

    const call = vi.spyOn(vault.api, 'call');
    await putBack(vault);
    const saves = call.mock.calls.filter(([route]) => route === routes.savePackage);
    const sealed = saves.map(([, { body }]) => body).filter(({ sealing }) => sealing);
    expect(new Set(sealed.map(({ fields }) => fields.keyCards))).toEqual(new Set([true]));
    expect(await titlesIn(vault)).toEqual(['A later letter']);
    expect(personIn(vault, ana).email).toBe('new@example.com');
    expect(packageIn(vault, active)).toMatchObject({
      state: 'active',
      conditionTree: { children: [{ params: { date: '2031-06-01' } }] },
    });
    expect(packageIn(vault, lost)).toMatchObject({ state: 'draft', recipientIds: [leo.id] });
    await accept(vault);
    await vault.packages.activate(packageIn(vault, lost));
  });

  test('a pause and a send that were undone are noticed, though no record changed', async ({
    world,
    owner,
  }) => {
    const phone = newDevice(owner);
    const before = (owner.vault = await phone.open(world));
    const { active } = await scheduleFor(owner, LATER, { name: 'Paused' });
    await scheduleFor(owner, allOf(on('2027-01-11')), { name: 'Sent' });
    const restore = await backUpNow(world);
    await before.packages.pause(active);
    await world.advanceTo('2027-01-12');
    await before.refresh();
    await before.rollback.saveMemory();

    const vault = await phone.open(await restore());
    expect(await titlesIn(vault)).toEqual(['Paused', 'Sent']);
    await putBack(vault);
    expect(vault.contents.packages.map(({ state }) => state)).toEqual(['paused', 'paused']);
  });

  test('nothing is put back that would mean sealing to an old address on the way', async ({
    world,
    owner,
  }) => {
    const phone = newDevice(owner);
    const before = (owner.vault = await phone.open(world));
    const both = [await owner.addPerson('Ana'), await owner.addPerson('Leo')];
    await owner.activatePackage({ recipientIds: both.map(({ id }) => id), conditionTree: LATER });
    const restore = await backUpNow(world);
    for (const person of both) await edit(before, person, { email: `${person.name}@example.org` });
    await before.rollback.saveMemory();

    const vault = await phone.open(await restore());
    expect(await review(vault)).toMatchObject([{ canPutBack: false }, { canPutBack: false }]);
  });
});
