// Random edits, pauses, taps and reports. After each the clock moves, and the server must do just what was forecast.
import { beforeSendNow, blockersOf, conditionContext, outcomeOf } from '@sealpost/client';
import {
  allOf,
  anyOf,
  buildTimeline,
  deathCondition,
  manualCondition,
  nowCondition,
} from '@sealpost/conditions';
import { isLive, sendsLeft, verifiersOf } from '@sealpost/contract';
import fc from 'fast-check';
import { expect, test } from '../support/api-test';
import { every, on } from '../support/sending';
import { answerAs } from '../support/verifiers';
import { DAY, HOUR } from '../support/world';

const RUNS = Number(process.env.FORECAST_RUNS ?? 25);
const reader = { timeZone: 'UTC' };

/** Trees over one set of conditions, so that an edit keeps some and replaces others. */
function treesFrom(now, verifier) {
  const day = (days) => new Date(now.getTime() + days * DAY).toISOString().slice(0, 10);
  const [tap, soon, later, weekly] = [manualCondition(), on(day(4)), on(day(19)), every('weekly', day(2))];
  const death = deathCondition({ verifierIds: [verifier.id], quorum: 1, waitingDays: 3 });
  const short = every('weekly', day(3), { endDate: day(18) });
  return [
    ...[[later], [weekly], [short], [tap], [death]].map((one) => allOf(...one)),
    ...[tap, death, soon].flatMap((first) => [allOf(first, weekly), anyOf(first, short)]),
    ...[soon, later].flatMap((date) => [
      allOf(date, tap),
      allOf(manualCondition(), date),
      anyOf(death, date),
    ]),
    anyOf(nowCondition(), weekly),
    anyOf(tap, death),
    anyOf(allOf(death, weekly), later),
  ];
}

const act = fc.record({
  kind: fc.constantFrom('edit', 'edit', 'contents', 'pause', 'tap', 'withdraw', 'report', 'report'),
  choice: fc.nat(1000),
  hours: fc.constantFrom(0, 5, 30, 100, 200),
});
const runs = fc.sample(fc.tuple(fc.nat(1000), fc.array(act, { minLength: 7, maxLength: 7 })), {
  seed: 14,
  numRuns: RUNS,
});

test(
  'the server does exactly what the app forecast',
  { timeout: 600_000 + RUNS * 5000 },
  async ({ world, owner }) => {
    const verifier = await owner.addPerson('Raj', { isVerifier: true });
    const recipientIds = [(await owner.addPerson('Ana')).id];
    const itemIds = [(await owner.addMessage()).id, (await owner.addMessage()).id];
    const { vault } = owner;
    const { packages } = vault;
    const checked = new Set();

    /** The timeline of the conditions screen, up to a moment. */
    function timeline(saved, edits, until) {
      if (saved.state !== 'active') return [];
      const now = world.clock.now();
      const context = {
        ...conditionContext(vault.contents.peopleById, recipientIds, now, saved, edits),
        reader,
      };
      const { sends } = buildTimeline({ ...saved, ...edits }.conditionTree, context);
      return sends.filter(({ at, isEmpty }) => !isEmpty && at <= until).map(({ at }) => at.toISOString());
    }

    /** Does one act if the app would offer it, and gives what the app said would be sent. */
    async function play({ kind, choice }, seen, trees, until) {
      const now = world.clock.now();
      const { contents } = vault;
      async function move(change, make) {
        const outcome = outcomeOf(seen, change, contents.peopleById, now);
        const sendAtOnce = Boolean(outcome.sentItemIds?.length);
        const after = await make({ sendAtOnce });
        expect(after.state === 'delivered').toBe(outcome.ends);
        if (change.kind === 'edit')
          expect(seen.manualAt !== null && after.manualAt === null).toBe(outcome.clearsApproval);
        for (const [name, applies] of Object.entries(outcome)) if (applies === true) checked.add(name);
        return { after, atOnce: sendAtOnce ? [now.toISOString()] : [] };
      }

      if (kind === 'edit' || kind === 'contents') {
        const edits =
          kind === 'edit'
            ? { conditionTree: trees[choice % trees.length] }
            : { repeatContents: ['everything', 'new', 'next'][choice % 3] };
        const schedule = { ...seen, ...edits };
        if (blockersOf(schedule, contents, now, seen).length > 0) return timeline(seen, {}, until);
        const forecast = timeline(seen, edits, until);
        await move({ kind: 'edit', schedule }, (options) => packages.update(seen, edits, options));
        return forecast;
      }
      let moved = { after: seen, atOnce: [] };
      if (seen.state === 'paused') {
        if (kind !== 'report')
          moved = await move({ kind: 'resume' }, (options) => packages.resume(seen, options));
      } else if (kind === 'pause') {
        moved = await move({ kind }, () => packages.pause(seen));
      } else if (kind === 'withdraw' && seen.manualAt) {
        moved = await move({ kind: 'withdrawApproval' }, () => packages.withdrawApproval(seen));
      } else if (kind === 'tap' && sendsLeft(seen) > 0) {
        const offered = beforeSendNow(seen, contents, now, reader).move;
        moved = await (offered === 'send-today'
          ? move({ kind: 'sendToday' }, () => packages.sendToday(seen))
          : move({ kind: 'approve' }, () => packages.approve(seen, { sendAtOnce: offered === 'send' })));
      } else if (kind === 'report' && verifiersOf(seen).length > 0) {
        await answerAs(world, verifier, 'died');
      }
      await world.settle();
      return [...moved.atOnce, ...timeline(await owner.latest(seen), {}, until)];
    }

    for (const [first, acts] of runs) {
      const trees = treesFrom(world.clock.now(), verifier);
      const draft = { itemIds, recipientIds, conditionTree: trees[first % trees.length] };
      let seen = await owner.activatePackage(draft);
      for (const one of acts) {
        if (!isLive(seen.state)) break;
        const until = new Date(world.clock.now().getTime() + one.hours * HOUR + 60_000);
        const { occurrence } = seen;
        const forecast = await play(one, seen, trees, until);
        await world.advanceTo(until);
        seen = await owner.latest(seen);
        const { deliveries } = await vault.deliveries.list({ packageId: seen.id });
        const sent = deliveries
          .filter((delivery) => delivery.occurrence > occurrence)
          .map(({ createdAt }) => createdAt);
        expect(sent.sort(), JSON.stringify({ first, acts, at: acts.indexOf(one) })).toEqual(forecast);
        if (sent.length > 0) checked.add(seen.deathConfirmed ? 'sent after a death' : 'sent');
      }
      await packages.remove(seen);
    }
    expect([...checked]).toEqual(
      expect.arrayContaining(['sent', 'sent after a death', 'ends', 'cancelsReport']),
    );
  },
);
