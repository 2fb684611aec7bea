import { visitCheckInLink } from '@sealpost/client/roles';
import { allOf, silenceCondition } from '@sealpost/conditions';
import { checkInRoutes } from '@sealpost/contract/check-ins';
import { sql } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/api-test';
import { admitTrusted } from '../support/events';
import { linkIn } from '../support/mail';
import { addressOf, arrivals, on, refusal, scheduleFor } from '../support/sending';
import { subjectsFor } from '../support/verifiers';
import type { World } from '../support/world';

const askedOn = (world: World, address: string) =>
  world.mailbox
    .to(address)
    .filter((mail) => linkIn(mail, 'here'))
    .map(({ sentAt }) => sentAt.toISOString().slice(5, 10));

test('three unanswered mails have verifiers look in, which sends nothing, and one of them ends it', async ({
  world,
  owner,
  family,
}) => {
  const { ana, raj, maya } = family;
  await family.leave();
  await world.advanceTo('2027-07-11');
  // A scanner that runs the page gets this far.
  expect(await visitCheckInLink(await world.linkTo(owner.email, 'here'))).toMatchObject({ isAsked: true });
  await world.advanceTo('2027-12-01');
  expect(askedOn(world, owner.email)).toEqual(['07-10', '07-20', '07-30']);
  expect((await subjectsFor(world, raj)).at(-1)).toBe('Could you look in on Elena Rossi?');
  expect(await arrivals(world, maya)).toEqual([]);

  const { visit, pass } = await admitTrusted(world, addressOf(ana), await world.linkTo(addressOf(ana), 'v'));
  expect(await visit.call(checkInRoutes.getLookIn, pass, {})).toEqual({ isAsked: true, leadsToSend: false });
  expect(await visit.call(checkInRoutes.sayAlive, pass, {})).toMatchObject({ isAsked: false });
  expect((await subjectsFor(world, raj)).at(-1)).toBe('No need to look in on Elena Rossi');
  expect(await visitCheckInLink(await world.linkTo(owner.email, 'here'))).toMatchObject({ isAsked: false });
});

test('a silence is met after its months and 30 days, from the last tap or the end of an absence', async ({
  world,
  owner,
}) => {
  const { ana } = await scheduleFor(owner, allOf(silenceCondition({ months: 3 })));
  await expect(
    owner.vault.events.setCheckIns({ awayUntil: '2028-02-01T00:00:00.000Z' }),
  ).rejects.toMatchObject(refusal('invalid_request'));
  await owner.vault.events.setCheckIns({ months: null, awayUntil: '2027-03-01T12:00:00.000Z' });
  await world.advanceTo('2027-05-05T12:00Z');
  await (await visitCheckInLink(await world.linkTo(owner.email, 'here'))).answer();
  await world.advanceTo('2027-09-05');
  expect(askedOn(world, owner.email)).toEqual(['05-02', '07-06', '07-16', '07-26', '08-05']);
  expect(await arrivals(world, ana)).toEqual(['2027-09-04T12:00']);
  // Whoever gets it may well be bereaved, and is not hurried.
  await world.advanceTo('2027-10-01');
  expect((await subjectsFor(world, ana)).at(-1)).toMatch(/^Still here for you/);
});

test('an owner who comes back undoes a silence that was met but has not sent', async ({ world, owner }) => {
  const { ana, active } = await scheduleFor(owner, allOf(silenceCondition({ months: 3 }), on('2027-06-01')));
  await world.advanceTo('2027-05-31');
  expect(askedOn(world, owner.email)).toHaveLength(4);
  await owner.signInAgain();
  await world.advanceTo('2027-06-02');
  expect((await owner.latest(active)).silentAt).toBeNull();
  expect(await arrivals(world, ana)).toEqual([]);
});

test('the upgrade starts check-ins for those whose packages already wait on a death', async ({
  world,
  owner,
  family,
}) => {
  await family.leave();
  const other = await world.newOwner();
  await scheduleFor(other, allOf(on('2040-01-01')));
  const migration = await readFile(
    new URL('../../apps/server/migrations/0013_events_and_check_ins.sql', import.meta.url),
    'utf8',
  );
  const backfill = migration.split('--> statement-breakpoint').find((text) => /^INSERT/m.test(text));
  await world.context.db.execute(sql`delete from check_ins`);
  await world.context.db.execute(sql.raw(backfill ?? ''));
  await world.advanceTo('2027-07-11');
  expect([askedOn(world, owner.email), askedOn(world, other.email)]).toEqual([['07-10'], []]);
});
