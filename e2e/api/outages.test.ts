import { allOf } from '@sealpost/conditions';
import { sendDuePackages } from '@sealpost/server/workflows/packages/due';
import { packageRecipients, packages } from '@sealpost/server/features/packages/tables';
import { followZoneRules } from '@sealpost/server/features/packages/zone-rules';
import { eq } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { onTestFinished, vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { arrivals, every, on, scheduleFor } from '../support/sending';

describe('outages and races', () => {
  test('after an outage all that is due goes, and missed repeats go as one', async ({ world, owner }) => {
    const once = await scheduleFor(owner, allOf(on('2027-01-15')));
    const weekly = await scheduleFor(owner, allOf(every('weekly', '2027-01-11')));
    await world.outageUntil('2027-02-03T00:00:00Z');
    await world.advanceTo('2027-02-09T00:00:00Z');
    expect(await arrivals(world, once.ana)).toEqual(['2027-02-03T00:00']);
    expect(await arrivals(world, weekly.ana)).toEqual(['2027-02-03T00:00', '2027-02-08T09:00']);
  });

  test('several schedulers at the due moment make one delivery a recipient', async ({ world, owner }) => {
    const { ana } = await scheduleFor(owner, allOf(every('weekly', '2027-01-11')));
    await world.settle();
    await world.clock.set(new Date('2027-01-11T09:00:00Z'));
    await Promise.all([1, 2, 3, 4].map(() => sendDuePackages.run(world.context)));
    expect(await arrivals(world, ana)).toEqual(['2027-01-11T09:00']);
    expect((await owner.vault.deliveries.list()).deliveries).toHaveLength(1);
  });

  test('an edit in the instant that a repeat falls due neither loses nor doubles it', async ({
    world,
    owner,
  }) => {
    const { ana, active } = await scheduleFor(owner, allOf(every('weekly', '2027-01-11')));
    await world.settle();
    await world.clock.set(new Date('2027-01-11T09:00:01Z'));
    await owner.vault.packages.update(active, { note: 'Just in time' }, { sendAtOnce: true });
    expect(await arrivals(world, ana)).toEqual(['2027-01-11T09:00']);
  });

  test('a pause that races the release either holds it or is refused', async ({ world, owner }) => {
    const { ana, active } = await scheduleFor(owner, allOf(on('2027-01-15')));
    await world.settle();
    await world.clock.set(new Date('2027-01-15T09:00:00Z'));
    const [pause] = await Promise.allSettled([
      owner.vault.packages.pause(active),
      sendDuePackages.run(world.context),
    ]);
    expect(await arrivals(world, ana)).toHaveLength(pause.status === 'fulfilled' ? 0 : 1);
  });

  test('due times follow new time zone rules, whether those move them earlier or later', async ({
    world,
    owner,
  }) => {
    const people = [];
    for (const underOldRules of ['2027-01-15T08:00:00Z', '2027-01-15T10:00:00Z']) {
      const { ana, active } = await scheduleFor(owner, allOf(on('2027-01-15')));
      const outdated = { nextDueAt: new Date(underOldRules), zoneData: '2020a' };
      await world.context.db.update(packages).set(outdated).where(eq(packages.id, active.id));
      people.push(ana);
    }
    await followZoneRules.run(world.context);
    await world.advanceTo('2027-01-16T00:00:00Z');
    for (const ana of people) expect(await arrivals(world, ana)).toEqual(['2027-01-15T09:00']);
  });

  test.for([
    ['within the hour', '2027-01-15T08:30:00Z', followZoneRules],
    ['months later', '2027-06-01T00:00:00Z', followZoneRules],
    ['as the old rules have the next one due', '2028-01-15T08:30:00Z', sendDuePackages],
  ])(
    'a repeat that has gone is not sent again by zone rules that move it, and come %s',
    async ([, upgradedAt, firstToLook], { world, owner }) => {
      const { ana } = await scheduleFor(owner, allOf(every('yearly', '2027-01-15')));
      await world.settle();
      await world.clock.set(new Date(upgradedAt));
      await world.context.db.update(packages).set({
        occurrence: 1,
        evaluatedUntil: new Date('2027-01-15T08:00:00Z'),
        nextDueAt: new Date('2028-01-15T08:00:00Z'),
        zoneData: '2020a',
      });
      await firstToLook.run(world.context);
      await world.advanceTo('2028-01-16T00:00:00Z');
      expect(await arrivals(world, ana)).toEqual(['2028-01-15T09:00']);
    },
  );

  test('a repeat that new zone rules move into the past still goes', async ({ world, owner }) => {
    const { ana } = await scheduleFor(owner, allOf(every('yearly', '2027-01-11')));
    await world.settle();
    await world.clock.set(new Date('2027-01-11T09:30:00Z'));
    await world.context.db
      .update(packages)
      .set({ nextDueAt: new Date('2027-01-11T10:00:00Z'), zoneData: '2020a' });
    await followZoneRules.run(world.context);
    expect(await arrivals(world, ana)).toEqual(['2027-01-11T09:30']);
  });

  test('a damaged package holds up no other, and goes once it is mended', async ({ world, owner }) => {
    const [damaged, sound] = [
      await scheduleFor(owner, allOf(on('2027-01-15'))),
      await scheduleFor(owner, allOf(on('2027-01-15'))),
    ];
    const { db } = world.context;
    const problems = async () => (await (await fetch(`${world.url}/health`)).json()).problems;
    const its = eq(packageRecipients.packageId, damaged.active.id);
    const [{ envelope }] = await db.select().from(packageRecipients).where(its);
    await db.update(packageRecipients).set({ envelope: null }).where(its);
    await world.advanceTo('2027-01-15T09:11:00Z');
    expect(world.logs.join()).toContain('package could not be sent');
    expect(await problems()).toEqual([expect.stringContaining('cannot be sent')]);
    await db.update(packageRecipients).set({ envelope }).where(its);
    await world.advanceTo('2027-01-16T00:00:00Z');
    expect(await arrivals(world, sound.ana)).toEqual(['2027-01-15T09:00']);
    expect(await arrivals(world, damaged.ana)).toEqual(['2027-01-15T09:15']);
    expect(await problems()).toEqual([]);
  });

  test('an edit that mends a damaged repeat sends the occurrence that was stuck', async ({
    world,
    owner,
  }) => {
    const { ana, active } = await scheduleFor(owner, allOf(every('yearly', '2027-01-15')));
    await world.context.db.update(packageRecipients).set({ envelope: null });
    await world.advanceTo('2027-01-15T09:11:00Z');
    await owner.vault.packages.update(active, { note: 'Sealed again' }, { sendAtOnce: true });
    expect(await arrivals(world, ana)).toEqual(['2027-01-15T09:11']);
  });

  test('releasing many packages takes no more queries than releasing one', async ({ world, owner }) => {
    await scheduleFor(owner, allOf(on('2027-01-11')));
    const recipientIds = [(await owner.addPerson('Raj')).id, (await owner.addPerson('Sam')).id];
    for (let made = 0; made < 8; made++)
      await owner.activatePackage({ recipientIds, conditionTree: allOf(on('2027-01-12')) });
    const queries = vi.spyOn(PgDialect.prototype, 'sqlToQuery');
    onTestFinished(() => queries.mockRestore());
    async function queriesToRelease(at) {
      await world.settle();
      await world.clock.set(new Date(at));
      queries.mockClear();
      await sendDuePackages.run(world.context);
      return queries.mock.calls.length;
    }
    const forOne = await queriesToRelease('2027-01-11T09:00:00Z');
    expect(await queriesToRelease('2027-01-12T09:00:00Z')).toBe(forOne);
    expect((await owner.vault.deliveries.list()).deliveries).toHaveLength(17);
  });

  test('a lapsed plan stops no delivery', async ({ world }) => {
    const owner = await world.newOwner({ plan: 'personal' });
    const people = [];
    for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) people.push(await owner.addPerson(name));
    await owner.activatePackage({
      recipientIds: people.map(({ id }) => id),
      conditionTree: allOf(on('2027-01-15')),
    });
    await owner.vault.account.setPlan('free');
    await world.advanceTo('2027-01-16T00:00:00Z');
    for (const person of people) expect(await arrivals(world, person)).toHaveLength(1);
  });
});
