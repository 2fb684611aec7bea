// Two children's planners meet deaths, pauses, outages and corrected birth dates at random moments.
import { deathCondition } from '@sealpost/conditions';
import fc from 'fast-check';
import { expect, test } from '../support/api-test';
import { birthdaysOf, planFor, sendsOf } from '../support/planners';
import { confirmAs } from '../support/verifiers';
import { DAY, HOUR } from '../support/world';

const RUNS = Number(process.env.PLANNER_RUNS ?? 2);
const WAITING_DAYS = 14;
const CHILDREN = [
  { name: 'Lily', born: '2022-09-06', fromAge: 5 },
  { name: 'Tom', born: '2017-03-15', fromAge: 10 },
];

const event = fc.record({
  kind: fc.constantFrom('pause', 'pause', 'outage', 'outage', 'correct', 'correct'),
  child: fc.nat(1),
  days: fc.constantFrom(3, 45, 170, 290, 400),
  shift: fc.constantFrom(-300, -40, -1, 1, 40, 300),
});
// At most nine years of events, so that neither planner has ended by the last of them.
const runs = fc.sample(
  fc.record({
    events: fc.array(event, { minLength: 8, maxLength: 8 }),
    diesAfter: fc.constantFrom(3, 5, 7, 8),
    emptyAge: fc.constantFrom(11, 14, 21),
  }),
  { seed: 15, numRuns: RUNS },
);

const minute = (millis: number) => new Date(millis).toISOString().slice(0, 16);

test.for(runs.map((run, index) => ({ ...run, index })))(
  'each letter goes on its own birthday, or as soon as it can after an outage (run %#)',
  { timeout: 600_000 },
  async ({ events, diesAfter, emptyAge, index }, { world, owner }) => {
    const verifier = await owner.addPerson('Raj', { isVerifier: true });
    const death = () => deathCondition({ verifierIds: [verifier.id], quorum: 1, waitingDays: WAITING_DAYS });
    const plans = [];
    for (const [place, { name, born, fromAge }] of CHILDREN.entries()) {
      const child = await owner.addPerson(name, { birthDate: born, timeZone: 'UTC' });
      const ages = Array.from({ length: 22 - fromAge }, (_, n) => fromAge + n).filter(
        (age) => age !== emptyAge,
      );
      const awaitsDeath = place === index % 2;
      const conditions = [...(awaitsDeath ? [death()] : []), birthdaysOf(child, fromAge, 21)];
      const { planner } = await planFor(owner, child, ages, conditions);
      plans.push({
        child,
        planner,
        born,
        birthDate: born,
        unsent: new Set(ages),
        awaitsDeath,
        isPaused: false,
      });
    }

    const expected: string[] = [];
    let goneAt = Infinity;
    async function pass(days: number, isOutage = false) {
      const from = world.clock.now().getTime();
      const to = from + days * DAY + HOUR / 60;
      for (const { child, birthDate, unsent, awaitsDeath, isPaused } of plans) {
        for (const age of unsent) {
          const at = Date.parse(`${Number(birthDate.slice(0, 4)) + age}${birthDate.slice(4)}T09:00Z`);
          if (at <= from || at > to || isPaused || (awaitsDeath && at < goneAt)) continue;
          expected.push(`${minute(isOutage ? to : at)} ${child.name} ${age}`);
          unsent.delete(age);
        }
      }
      await (isOutage ? world.outageUntil(new Date(to)) : world.advanceTo(new Date(to)));
      await world.settle();
    }

    for (const [step, { kind, child, days, shift }] of events.entries()) {
      const plan = plans[child];
      if (step === diesAfter) {
        await confirmAs(world, verifier);
        goneAt = world.clock.now().getTime() + WAITING_DAYS * DAY;
        await pass(WAITING_DAYS + 1);
      }
      if (step < diesAfter && kind !== 'outage') {
        const { packages, people, contents } = await owner.signInAgain();
        if (kind === 'pause') {
          await (plan.isPaused ? packages.resume : packages.pause)(await owner.latest(plan.planner));
          plan.isPaused = !plan.isPaused;
        } else {
          const seen = contents.peopleById.get(plan.child.id);
          plan.birthDate = new Date(Date.parse(plan.born) + shift * DAY).toISOString().slice(0, 10);
          await people.update(seen, { ...seen, birthDate: plan.birthDate });
        }
      }
      await pass(days, kind === 'outage');
    }
    // One outage that is sure to span several birthdays, and then the rest of both childhoods.
    await pass(800, true);
    await pass(18 * 365);

    const sent = await sendsOf(world, owner, ...plans.map(({ planner }) => planner));
    expect(sent.toSorted()).toEqual(expected.toSorted());
    expect(sent.length).toBeGreaterThan(0);
  },
);
