// The real server on a simulated machine, whose clock jumps and which sleeps and goes down. CLOCK_RUNS sets more runs.
import { renewDelivery } from '@sealpost/client/recipient';
import { allOf, silenceCondition } from '@sealpost/conditions';
import { SimulatedHost } from '@sealpost/server/testing/simulated-host';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { globalAgent } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { giveAddress } from '../support/deputies';
import { confirmEventAs, leaveForEvent } from '../support/events';
import { treeDueAt } from '../support/installation';
import { addressOf, arrivals, every, lettersAt, on, scheduleFor, sentToAna } from '../support/sending';
import { addFamily, confirmAs, subjectsFor } from '../support/verifiers';
import { DAY, HOUR, MINUTE, START, startWorld } from '../support/world';

const RUNS = Number(process.env.CLOCK_RUNS ?? 8);
const YEAR = 365 * DAY;
/** The most that docs/clock.md allows a clock to gain unnoticed. */
const UNNOTICED_MS = 30_000;

async function startMachine(host = new SimulatedHost(START)) {
  const world = await startWorld({ host });
  onTestFinished(world.close);
  const machine = {
    host,
    world,
    /** Called whenever the server has done all that it takes to be due. */
    look: async () => undefined,
    problems: async () => (await (await fetch(`${world.url}/health`)).json()).problems,
    async run(milliseconds, stepMs = 3 * HOUR) {
      for (let left = milliseconds, step = 0; left > 0; left -= step, step = Math.min(left, stepMs)) {
        await host.run(step);
        await world.settle();
        await machine.look();
      }
    },
    async restart(downMs, whileDown = async () => undefined) {
      await world.restart(async () => (host.stayDown(downMs), whileDown()));
      // The client would try a connection to the server that has gone.
      globalAgent.destroy();
      await world.settle();
      await machine.look();
    },
    has: async (person) => (await world.linksTo(addressOf(person))).length > 0,
  };
  return machine;
}

const between = (min, max) => fc.integer({ min, max });
const fault = fc.record({
  errorMs: fc.oneof(
    fc.constant(0),
    between(2 * DAY, 30 * YEAR),
    between(-30 * YEAR, -MINUTE),
    between(MINUTE, DAY - MINUTE),
  ),
  how: fc.constantFrom('running', 'restart', 'suspend'),
  awayMs: fc.oneof(between(1000, HOUR), between(HOUR, DAY), between(DAY, 12 * DAY)),
  wrongForMs: fc.oneof(between(1000, 9 * MINUTE), between(10 * MINUTE, 3 * DAY - MINUTE)),
  thenRunsMs: fc.oneof(between(1000, HOUR), between(HOUR, 4 * DAY)),
});
const plan = fc.record({
  faults: fc.array(fault, { minLength: 8, maxLength: 8 }),
  dueInMinutes: fc.array(between(60, 30 * 1440), { minLength: 8, maxLength: 8 }),
  reportedAtFault: between(0, 5),
  waitingDays: between(1, 7),
});

test.each(fc.sample(plan, { seed: 2047, numRuns: RUNS, unbiased: true }).map((each, run) => [run, each]))(
  'random run %i: nothing goes early beyond the bound, and everything goes in the end',
  async (_, { faults, dueInMinutes, reportedAtFault, waitingDays }) => {
    const machine = await startMachine();
    const { host, world } = machine;
    const owner = await world.newOwner({ plan: 'personal' });
    const family = await addFamily(owner);
    await family.leave({ waitingDays });
    const letters = [];
    for (const dueAt of dueInMinutes.map((minutes) => host.trueTime + minutes * MINUTE))
      letters.push({ dueAt, ...(await scheduleFor(owner, treeDueAt(dueAt))) });
    const distant = await scheduleFor(owner, allOf(on('2045-03-14')));
    const weekly = await scheduleFor(owner, allOf(every('weekly', '2027-01-11')));

    // No wrong clock here lasts three days, so only one that is under a day ahead can send early, and by no more.
    let mostEarlyMs = UNNOTICED_MS;
    let waitEndsAt = Infinity;
    machine.look = async () => {
      const reached = new Set(world.mailbox.mails.map(({ to }) => to));
      for (const { ana, dueAt } of letters)
        if (reached.has(ana.email)) expect(dueAt - host.trueTime).toBeLessThanOrEqual(mostEarlyMs);
      if (reached.has(family.maya.email))
        expect(waitEndsAt - host.trueTime).toBeLessThanOrEqual(UNNOTICED_MS);
      expect(reached).not.toContain(distant.ana.email);
    };

    for (const [index, { errorMs, how, awayMs, wrongForMs, thenRunsMs }] of faults.entries()) {
      host.errorMs = errorMs;
      const canBeBelieved = errorMs < DAY && (how === 'restart' || wrongForMs >= 10 * MINUTE);
      if (canBeBelieved) mostEarlyMs = Math.max(mostEarlyMs, errorMs + UNNOTICED_MS);
      if (how === 'restart') await machine.restart(awayMs);
      if (how === 'suspend') host.sleep(awayMs);
      if (index === reportedAtFault) {
        waitEndsAt = host.trueTime + waitingDays * DAY;
        await confirmAs(world, family.ana, family.raj);
      }
      await machine.run(wrongForMs);
      host.errorMs = 0;
      await machine.run(thenRunsMs);
    }

    const lastDueAt = Math.max(...letters.map(({ dueAt }) => dueAt));
    await machine.run((waitingDays + 5) * DAY);
    await machine.run(lastDueAt - host.trueTime, 12 * HOUR);
    const weeklySends = async () =>
      new Set(
        (await world.mailTo(addressOf(weekly.ana)))
          .map((mail) => mail.messageId)
          .filter((id) => id.endsWith('.delivery')),
      ).size;
    const before = await weeklySends();
    await machine.run(7 * DAY, DAY);
    expect(await weeklySends()).toBe(before + 1);
    for (const person of [...letters.map(({ ana }) => ana), family.maya])
      expect(await machine.has(person)).toBe(true);
    expect(await machine.problems()).toEqual([]);
  },
);

test('after years away with nobody watching, it delivers in three days, and what began meanwhile keeps its length', async () => {
  const machine = await startMachine();
  const { world } = machine;
  const owner = await world.newOwner({ plan: 'personal' });
  const family = await addFamily(owner);
  await family.leave({ waitingDays: 5 });
  const soon = await scheduleFor(owner, allOf(on('2027-01-11')));
  const missed = await scheduleFor(owner, allOf(on('2028-06-01')));

  await machine.restart(3 * YEAR);
  const anniversary = await scheduleFor(owner, allOf(every('yearly', '2015-06-14')));
  await confirmAs(world, family.ana, family.raj);
  await machine.run(3 * DAY - MINUTE);
  expect(await machine.problems()).toEqual([expect.stringMatching('1,095 days ahead.*another 60 seconds')]);
  expect([await machine.has(soon.ana), await machine.has(missed.ana)]).toEqual([true, false]);
  await machine.run(MINUTE);
  expect([await machine.problems(), await machine.has(missed.ana)]).toEqual([[], true]);
  expect(await lettersAt(world, await world.linkTo(addressOf(soon.ana)))).toHaveLength(1);

  await machine.run(2 * DAY - HOUR, HOUR);
  expect(await machine.has(family.maya)).toBe(false);
  await machine.run(DAY, HOUR);
  expect([await machine.has(family.maya), await machine.has(anniversary.ana)]).toEqual([true, false]);
  await machine.run(Date.parse('2030-06-14T09:00Z') - machine.host.trueTime, YEAR);
  expect(await arrivals(world, anniversary.ana)).toEqual(['2030-06-14T09:00']);
});

test('a leap takes nothing from the week in which an owner can refuse a renewal', async () => {
  const machine = await startMachine();
  const { world } = machine;
  const { ana, link } = await sentToAna(world, await world.newOwner());
  await lettersAt(world, link);
  await machine.run(31 * DAY, 31 * DAY);
  await renewDelivery(link);
  machine.host.errorMs = 20 * YEAR;
  await machine.run(7 * DAY - MINUTE, DAY);
  expect([await machine.problems(), await world.linksTo(addressOf(ana))]).toEqual([[], [link]]);
  await machine.run(MINUTE);
  expect(await world.linksTo(addressOf(ana))).toHaveLength(2);
});

test('a leap of a year is no part of an event’s hold, nor of a silence', async () => {
  const machine = await startMachine();
  const { world } = machine;
  const owner = await world.newOwner();
  const [maya, raj] = [await owner.addPerson('Maya'), await owner.addPerson('Raj')];
  await leaveForEvent(owner, { recipient: maya, confirmers: [raj] });
  await scheduleFor(owner, allOf(silenceCondition({ months: 3 })));
  await confirmEventAs(world, raj);
  await world.settle();

  await machine.restart(YEAR);
  await world.context.clock.confirm(world.context);
  await machine.run(3 * DAY - HOUR, HOUR);
  expect(await machine.has(maya)).toBe(false);
  await machine.run(2 * HOUR, HOUR);
  expect(await machine.has(maya)).toBe(true);
  expect(await world.linksTo(owner.email, 'here')).toEqual([]);
});

test('hours of outage, of the server or of its mail, are no part of a silence', async () => {
  const machine = await startMachine();
  const { world } = machine;
  const owner = await world.newOwner();
  const { ana } = await scheduleFor(owner, allOf(silenceCondition({ months: 3 })));
  await world.settle();
  // From 10 January, the three months and the first 10 of the 30 days after them.
  await machine.run(100 * DAY, 10 * DAY);
  expect(await world.linksTo(owner.email, 'here')).toHaveLength(4);

  await machine.restart(5 * HOUR);
  world.mailbox.unreachable = true;
  await machine.run(3 * HOUR, HOUR);
  world.mailbox.unreachable = false;
  await machine.run(20 * DAY - MINUTE, 10 * DAY);
  expect(await machine.has(ana)).toBe(false);
  await machine.run(10 * MINUTE);
  expect(await machine.has(ana)).toBe(true);
});

test('a leap of a year is no part of the week in which a deputy’s change can be stopped', async () => {
  const machine = await startMachine();
  const { world } = machine;
  const owner = await world.newOwner();
  const [lily, raj] = [await owner.addPerson('Lily'), await owner.addPerson('Raj')];
  await owner.vault.deputies.name(lily, raj);
  await owner.activatePackage({ recipientIds: [lily.id], conditionTree: allOf(on('2027-06-01')) });
  const moved = { email: 'lily@example.org' };
  await giveAddress(world, addressOf(raj), 'Lily', moved.email);
  await world.settle();
  await machine.run(2 * DAY, DAY);

  await machine.restart(YEAR);
  await world.context.clock.confirm(world.context);
  await machine.run(5 * DAY - HOUR, DAY);
  expect([await machine.has(lily), await machine.has(moved)]).toEqual([true, false]);
  await machine.run(HOUR);
  expect(await machine.has(moved)).toBe(true);
});

test('a long outage in the last day of a wait brings a new reminder and a whole day', async () => {
  const machine = await startMachine();
  const { world } = machine;
  const owner = await world.newOwner();
  const family = await addFamily(owner);
  await family.leave({ waitingDays: 1 });
  await confirmAs(world, family.ana, family.raj);
  await machine.run(23 * HOUR, HOUR);
  await machine.restart(30 * DAY);
  await machine.run(3 * DAY);
  expect((await subjectsFor(world, owner)).at(-1)).toMatch('24 hours left');
  await machine.run(23 * HOUR, HOUR);
  expect(await machine.has(family.maya)).toBe(false);
  await machine.run(HOUR);
  expect(await machine.has(family.maya)).toBe(true);
});

test('a vault first started under a wrong clock follows its correction, having no account yet', async () => {
  const host = new SimulatedHost(START);
  host.errorMs = 20 * YEAR;
  const machine = await startMachine(host);
  host.errorMs = 0;
  await machine.run(5000);
  expect(await machine.problems()).toEqual([]);
  const { ana } = await scheduleFor(await machine.world.newOwner(), allOf(on('2027-01-11')));
  await machine.run(20 * HOUR);
  expect(await machine.has(ana)).toBe(false);
  await machine.run(HOUR);
  expect(await machine.has(ana)).toBe(true);
});

test.each([
  ['believes a clock months after its last use', 200 * DAY, true],
  ['doubts a clock 20 years after it', 20 * YEAR, false],
])('a vault that stored no time, as in release 0.1.0, %s', async (_, gapMs, sends) => {
  const machine = await startMachine();
  const { ana } = await scheduleFor(await machine.world.newOwner(), allOf(on('2027-06-01')));
  await machine.restart(gapMs, () =>
    machine.world.context.db.execute(sql`delete from server_facts where name = 'clock'`),
  );
  expect([await machine.has(ana), (await machine.problems()).length === 0]).toEqual([sends, sends]);
});
