// What the app says before a change, against what the server then does.
import {
  beforePausing,
  beforeSaving,
  beforeSendNow,
  conditionContext,
  nextSendOf,
  outcomeOf,
  packagesFollowing,
  Unreachable,
  upcomingStops,
} from '@sealpost/client';
import {
  ageCondition,
  allOf,
  anyOf,
  buildTimeline,
  findProblems,
  manualCondition,
  nowCondition,
  summarize,
  explainProblem,
} from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import { arrivals, every, on, refusal, scheduleFor } from '../support/sending';
import { confirmAs } from '../support/verifiers';
import { DAY, HOUR } from '../support/world';

const reader = { timeZone: 'UTC' };

/** All that the conditions screen shows for a package with this tree in hand. */
function shown({ vault }, saved, tree = saved.conditionTree) {
  const { peopleById, verifications } = vault.contents;
  const now = vault.now();
  const edited = { ...saved, conditionTree: tree };
  const context = { ...conditionContext(peopleById, saved.recipientIds, now, saved, edited), reader };
  const outcome = outcomeOf(saved, { kind: 'edit', schedule: edited }, peopleById, now);
  const isReported = verifications.some(({ cancellable }) => cancellable);
  const { sends } = buildTimeline(tree, context);
  return {
    ...summarize(tree, context),
    days: sends.filter(({ isEmpty }) => !isEmpty).map(({ at }) => at.toISOString().slice(0, 10)),
    warnings: findProblems(tree, context).map((problem) => explainProblem(problem, tree, context).message),
    question: beforeSaving(edited, outcome, isReported, vault.contents)?.message,
  };
}

describe('before an edit is saved', () => {
  test('a tap that was taken out and put back is known to lose its approval', async ({ owner }) => {
    const day = on('2027-03-01');
    const { active } = await scheduleFor(owner, allOf(manualCondition(), day));
    const approved = await owner.vault.packages.approve(active);
    expect(shown(owner, approved)).toMatchObject({ days: ['2027-03-01'], question: undefined });
    expect(shown(owner, approved, allOf(day, manualCondition()))).toMatchObject({
      days: [],
      question: expect.stringContaining('Your approval is cleared'),
    });
  });

  test('an edit during a death wait is known to cancel the report', async ({ world, owner, family }) => {
    const will = await family.leave();
    await confirmAs(world, family.ana, family.raj);
    await world.settle();
    const waiting = await owner.latest(will);
    expect(shown(owner, waiting).days).toEqual(['2027-01-24']);
    expect(shown(owner, waiting, anyOf(...will.conditionTree.children, on('2040-01-01')))).toMatchObject({
      days: ['2040-01-01'],
      question: expect.stringContaining('The report of your death is cancelled'),
    });
    expect(beforePausing(waiting, true).message).toContain('starts afresh');
  });

  test('removing the last repeat is known to end the package', async ({ owner }) => {
    const once = nowCondition();
    const { active } = await scheduleFor(owner, anyOf(once, every('yearly', '2027-06-01')));
    expect(shown(owner, active, anyOf(once)).question).toContain('ends for good');
    expect(beforePausing(active).message).toContain('its reminders go');
  });

  test('what is already true goes today, and not on the day that it came true', async ({ world, owner }) => {
    const day = on('2027-01-11');
    const { active } = await scheduleFor(owner, allOf(day, manualCondition()));
    await world.advanceBy(10 * DAY);
    const saved = await owner.latest(active);
    for (const tree of [allOf(day), anyOf(nowCondition())]) {
      expect(shown(owner, saved, tree)).toMatchObject({
        lead: 'Sends to Ana once, as soon as you save.',
        days: ['2027-01-20'],
        question: expect.stringContaining('straight away'),
      });
    }
  });

  test('a repeat that moves to later on the day that it went has a warning', async ({ world, owner }) => {
    const weekly = every('weekly', '2027-01-11');
    const { active } = await scheduleFor(owner, allOf(weekly));
    const at = (time) => allOf({ ...weekly, params: { ...weekly.params, time } });
    expect(shown(owner, active, at('18:00')).warnings).toEqual([]);
    await world.advanceBy(22 * HOUR);
    const sent = await owner.latest(active);
    expect(shown(owner, sent, at('18:00')).warnings).toEqual([
      'It was last due on 11 January 2027, and with this change it goes again that same day.',
    ]);
    expect(shown(owner, sent, at('12:00')).warnings).toHaveLength(1);
    await world.advanceBy(3 * HOUR);
    expect(shown(owner, await owner.latest(active), at('12:00')).warnings).toEqual([]);
  });
});

test('a paused package says so', async ({ owner }) => {
  const { active } = await scheduleFor(owner, allOf(on('2027-03-01')));
  expect(shown(owner, await owner.vault.packages.pause(active)).lead).toBe(
    'Paused. If you resume it, it sends to Ana once, on 1 March 2027 at 09:00 UTC.',
  );
});

test('a package of one letter a year promises as many years as it has letters', async ({ owner }) => {
  const { vault } = owner;
  const itemIds = [(await owner.addMessage('First')).id, (await owner.addMessage('Second')).id];
  const tree = allOf(every('yearly', '2027-06-01'));
  let { active } = await scheduleFor(owner, tree, { itemIds, repeatContents: 'next' });
  const years = () => upcomingStops([active], vault.contents.peopleById, 'UTC').stops.map(({ year }) => year);
  expect(years()).toEqual([2027, 2028]);
  expect(beforeSendNow(active, vault.contents, vault.now(), reader).question.message).toContain(
    'This uses “First”, which was next in line.',
  );

  active = await vault.packages.sendToday(await vault.packages.sendToday(active));
  expect(years()).toEqual([]);
  expect(nextSendOf(active, vault.contents.peopleById)).toBeUndefined();
  expect(shown(owner, active)).toMatchObject({ days: [], notes: [expect.stringContaining('has been sent')] });
});

describe('a package for a child at 18', () => {
  async function forMaia(owner, more = {}) {
    const maia = await owner.addPerson('Maia', { birthDate: '2020-05-17' });
    const age = ageCondition({ recipientId: maia.id, years: 18, timeZone: maia.timeZone });
    const draft = { name: 'For Maia at 18', recipientIds: [maia.id], conditionTree: allOf(age), ...more };
    return { maia, age, active: await owner.activatePackage(draft) };
  }

  test('has a name that follows the age and the child, until it is written by hand', async ({ owner }) => {
    const { packages, people } = owner.vault;
    const { maia, age, active } = await forMaia(owner);
    const at = (years) => ({ conditionTree: allOf({ ...age, params: { ...age.params, years } }) });
    expect((await packages.update(active, at(21))).name).toBe('For Maia at 21');
    await people.update(maia, { name: 'Maya' });
    const renamed = await owner.latest(active);
    expect(renamed.name).toBe('For Maya at 21');
    expect(packages.isAsSealed(renamed)).toBe(true);
    const own = await packages.update(renamed, { name: 'All grown up at 21' });
    expect((await packages.update(own, at(25))).name).toBe('All grown up at 21');
  });

  test('moves to the child’s new clock only if the child’s own change is saved', async ({ world, owner }) => {
    const { vault } = owner;
    const { maia, active } = await forMaia(owner);
    const changes = { timeZone: 'Asia/Tokyo', birthDate: '2000-05-17' };
    const following = packagesFollowing(maia, changes.timeZone, vault.contents, vault.now());
    const conditions = new Map(following.map(({ seen, conditionTree }) => [seen.id, conditionTree]));
    await expect(vault.people.update(maia, changes, { conditions })).rejects.toMatchObject(
      refusal('consent_needed'),
    );
    expect(await owner.latest(active)).toEqual(active);

    await vault.people.update(maia, { timeZone: 'Asia/Tokyo' }, { conditions });
    await world.advanceTo('2038-05-18T00:00:00Z');
    expect(await arrivals(world, maia)).toEqual(['2038-05-17T00:00']);
  });

  test('is split into one each wholly, or not at all', async ({ owner }) => {
    const { packages } = owner.vault;
    const { maia, age, active } = await forMaia(owner);
    const leo = await owner.addPerson('Leo', { birthDate: '2022-01-01' });
    const recipientIds = [maia.id, leo.id];
    const withError = { recipientIds, conditionTree: allOf(age, on('2020-01-01')) };
    await expect(packages.split(active, withError)).rejects.toMatchObject(refusal('not_ready'));
    await owner.vault.refresh();
    expect(owner.vault.contents.packages).toEqual([active]);
    expect(await packages.split(active, { recipientIds })).toMatchObject([
      { name: 'For Maia at 18', state: 'active' },
      { name: 'For Leo at 18', state: 'draft' },
    ]);
  });
});

test('a move whose reply was lost can be tried again, and is made once', async ({ world, owner }) => {
  const { api, packages } = owner.vault;
  const call = api.call;
  const calls = vi.spyOn(api, 'call');
  async function twice(route, move) {
    calls.mockImplementation(async (asked, ...rest) => {
      const reply = await call(asked, ...rest);
      if (asked === route) throw new Unreachable();
      return reply;
    });
    await expect(move()).rejects.toBeInstanceOf(Unreachable);
    calls.mockImplementation(call);
    return move();
  }

  const { ana, active } = await scheduleFor(owner, allOf(every('yearly', '2027-06-01')));
  const paused = await twice(routes.pausePackage, () => packages.pause(active));
  const edited = await twice(routes.savePackage, () => packages.update(paused, { note: 'Hello' }));
  const resumed = await twice(routes.resumePackage, () => packages.resume(edited));
  const sent = await twice(routes.sendPackageToday, () => packages.sendToday(resumed));
  expect(sent).toMatchObject({ state: 'active', note: 'Hello', occurrence: 1 });
  expect(await arrivals(world, ana)).toHaveLength(1);
  await twice(routes.deletePackage, () => packages.remove(sent));
  expect(owner.vault.contents.packages).toEqual([]);
});
