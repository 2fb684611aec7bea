import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { allOf, anyOf, canSendAgain, dueSend, upcomingDeliveries, type ConditionNode } from '..';
import { facts, NOW } from '../../test/family';
import { brokenNode, DAY, soundCondition, treeOf, withFacts } from '../../test/random-trees';
import { findFlaws } from '../problems/flaws';

const START = Date.parse(NOW);
const END = START + 730 * DAY;
const QUARTER_HOUR = 900_000;
const seeded = (numRuns: number) => ({ seed: 2027, numRuns });
const soundTree = treeOf(soundCondition).filter((tree) => findFlaws(tree).length === 0);

// An independent reading of the rules: walk the calendar a day at a time, and let moment resolve wall times.
function occurrences({ frequency, startDate, from = startDate, endDate, lastDayOfMonth, time, timeZone }) {
  const first = moment.utc(startDate);
  const found = new Set();
  for (const day = moment.utc(START - 2 * DAY).startOf('day'); +day < END + 2 * DAY; day.add(1, 'day')) {
    const wanted = frequency === 'monthly' && lastDayOfMonth ? 31 : first.date();
    const isItsDay = day.date() === Math.min(wanted, day.daysInMonth());
    const falls = {
      weekly: day.day() === first.day(),
      monthly: isItsDay,
      yearly: isItsDay && day.month() === first.month(),
    };
    if (!falls[frequency]) continue;
    const date = day.format('YYYY-MM-DD');
    if (date >= from && date <= (endDate ?? date)) found.add(+moment.tz(`${date} ${time}`, timeZone));
  }
  return found;
}

const bornOn = ({ recipientId }, known) => moment.utc(known.birthDates[recipientId].replace('--', '1904-'));

function asYearly(params, known) {
  const born = bornOn(params, known);
  const turning = (age) => born.clone().add(age, 'years').format('YYYY-MM-DD');
  const [from, endDate] = [turning(params.fromAge ?? 1), params.toAge && turning(params.toAge)];
  return { ...params, frequency: 'yearly', startDate: turning(0), from, endDate };
}

/** A node as a question: is it true at this moment? Repeats count as false. */
function question({ id, kind, params, children }, known) {
  const asked = children.map((child) => question(child, known));
  const from = (instant) => (at) => instant !== null && at >= instant;
  if (kind === 'and') return (at) => asked.every((ask) => ask(at));
  if (kind === 'or') return (at) => asked.some((ask) => ask(at));
  if (kind === 'now') return from(START);
  if (kind === 'manual') return from(known.manualAt);
  const delay = (params.delayDays ?? 0) * DAY;
  if (kind === 'death') return from(known.quorumAt && known.quorumAt + params.waitingDays * DAY + delay);
  if (kind === 'event') return from(known.eventsAt[id] && known.eventsAt[id] + delay);
  if (kind === 'silence') return from(known.silentAt);
  if (kind === 'date') return from(+moment.tz(`${params.date} ${params.time}`, params.timeZone));
  if (kind === 'recurring' || kind === 'birthdays') return () => false;
  const born = bornOn(params, known);
  const birthday = born.add(params.years ?? params.year - born.year(), 'years');
  return from(+moment.tz(`${birthday.format('YYYY-MM-DD')} ${params.time ?? '09:00'}`, params.timeZone));
}

/** Does a repeat inside this node fall at this moment, with all that it waits for true? */
function repeating(node, known) {
  if (node.kind === 'recurring') return Set.prototype.has.bind(occurrences(node.params));
  if (node.kind === 'birthdays') return Set.prototype.has.bind(occurrences(asYearly(node.params, known)));
  const members = node.children.map((child) => ({
    falls: repeating(child, known),
    isTrue: question(child, known),
  }));
  return (at) =>
    members.some(
      (one) =>
        one.falls(at) && (node.kind === 'or' || members.every((other) => other === one || other.isTrue(at))),
    );
}

function replay(tree, known) {
  const isTrue = question(tree, known);
  const falls = repeating(tree, known);
  const sends = [];
  let sent = false;
  for (let at = START; at < END; at += QUARTER_HOUR) {
    const once = !sent && isTrue(at);
    sent ||= once;
    if (once || falls(at)) sends.push(at);
  }
  return sends;
}

const planned = (tree, known) =>
  upcomingDeliveries(tree, known, 600)
    .map(Number)
    .filter((at) => at < END);

test('the schedule equals a replay of every quarter of an hour for two years', () => {
  fc.assert(
    fc.property(withFacts(soundTree), ([tree, known]) => {
      expect(planned(tree, known)).toEqual(replay(tree, known));
    }),
    seeded(200),
  );
});

test('a scheduler that wakes at each moment sends at each once, and never a moment early', () => {
  fc.assert(
    fc.property(withFacts(soundTree), ([tree, known]) => {
      let state = { ...known, onceSent: false, evaluatedUntil: null };
      for (const at of upcomingDeliveries(tree, known, 8).map(Number)) {
        expect(canSendAgain(tree, state)).toBe(true);
        expect(dueSend(tree, state, at - 1)).toBeNull();
        state = { ...state, evaluatedUntil: at, onceSent: dueSend(tree, state, at).once || state.onceSent };
        expect(dueSend(tree, state, at)).toBeNull();
      }
    }),
    seeded(300),
  );
});

test('the order of a group’s members changes nothing', () => {
  const shuffled = (node: ConditionNode, random) => ({
    ...node,
    children: node.children
      .map((child) => ({ child: shuffled(child, random), rank: random.next().value }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ child }) => child),
  });
  fc.assert(
    fc.property(withFacts(treeOf(soundCondition)), fc.infiniteStream(fc.nat()), ([tree, known], random) => {
      expect(upcomingDeliveries(shuffled(tree, random), known, 12)).toEqual(
        upcomingDeliveries(tree, known, 12),
      );
    }),
    seeded(500),
  );
});

test('a tree with an invalid or empty part never sends, whatever else is true', () => {
  const granted = { ...facts, manualAt: NOW, quorumAt: NOW };
  fc.assert(
    fc.property(
      treeOf(soundCondition, 2),
      brokenNode,
      fc.constantFrom(allOf, anyOf),
      (sound, broken, group) => {
        for (const tree of [group(sound, broken), group(broken), group()]) {
          expect(upcomingDeliveries(tree, granted, 5)).toEqual([]);
          expect(dueSend(tree, granted, '2200-01-01T00:00:00Z')).toBeNull();
        }
      },
    ),
    seeded(300),
  );
});
