import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allOf, anyOf, findProblems, manualCondition, nowCondition, updateCondition } from '..';
import { PROBLEM_CODES } from './problem';
import {
  afterDeath,
  birthday,
  birthdays,
  death,
  event,
  every,
  explained,
  facts,
  on,
  people,
  said,
  silence,
  to,
  turns,
} from '../../test/family';
import { brokenNode, soundCondition, treeOf } from '../../test/random-trees';

const years = (count: number) => Array.from({ length: count }, (_, index) => on(`${2030 + index}-01-01`));
const [weekly, yearly] = [every('weekly', '2027-02-01'), every('yearly', '2027-06-14')];
const sent = { saved: { tree: anyOf(weekly), facts: { ...facts, onceSent: true } } };

const errors = [
  [
    'no-birth-year',
    allOf(turns('lola', 70)),
    'To count Lola’s age, we need the year they were born.',
    'Add the year',
  ],
  [
    'no-birth-year',
    allOf(birthdays('lola', { toAge: 90 })),
    'To count Lola’s age, we need the year they were born.',
    'Add the year',
  ],
  ['no-birth-date', allOf(birthdays('ana')), 'Ana has no birth date.', 'Add it here'],
  [
    'time-passed',
    allOf(birthday('maya', 2026)),
    'Maya’s birthday on 17 May 2026 has already come.',
    'Use the one in 2027',
    'Pick another',
  ],
  [
    'time-passed',
    allOf(birthdays('maya', { toAge: 6 })),
    'Maya is already 6, so none of these birthdays is still to come.',
    'Change the ages',
  ],
  [
    'repeat-ends-before-start',
    allOf(birthdays('maya', { fromAge: 12, toAge: 10 })),
    'The last birthday comes before the first.',
    'Change the ages',
  ],
  [
    'repeat-never-falls',
    allOf(on('2040-01-01'), birthdays('maya', { toAge: 10 })),
    'The last of these birthdays comes too soon, before what they wait for.',
    'Change the ages',
  ],
  ['delay-out-of-range', allOf(afterDeath(3651)), 'The delay can be up to 10 years.', 'Change the delay'],
  [
    'no-event-name',
    allOf(event({ name: ' ' })),
    'Say what has to happen, so that those you ask know what to look out for.',
    'Name it',
  ],
  [
    'no-confirmers',
    allOf(event({ confirmerIds: [] })),
    'Nobody is named to say that this has happened.',
    'Choose who can confirm it',
  ],
  [
    'hold-out-of-range',
    allOf(event({ holdDays: 31 })),
    'Your time to stop it can be up to 30 days.',
    'Change it',
  ],
  ['months-out-of-range', allOf(silence(2)), 'The silence must be from 3 to 24 months.', 'Change it'],
  [
    'second-silence',
    anyOf(silence(6), silence(12)),
    'Your silence is already a condition of this package.',
    'Remove it',
  ],
  ['empty-group', allOf(), 'Add a condition to say when this sends.'],
  ['empty-group', allOf(on('2030-01-01'), anyOf()), 'This group is empty.', 'Remove it'],
  [
    'too-deep',
    allOf(allOf(allOf(allOf(on('2030-01-01'))))),
    'Groups can go 3 levels deep, and this one is deeper.',
    'Remove it',
  ],
  [
    'too-many',
    allOf(...years(11)),
    'A package can have 10 conditions, and this one is beyond that.',
    'Remove it',
  ],
  [
    'unknown-zone',
    allOf(on('2030-01-01', '09:00', 'Mars/Olympus')),
    'This needs a time zone from the list.',
    'Change it',
  ],
  ['no-date', allOf(on('')), 'This still needs its day.', 'Choose the day'],
  ['no-such-date', allOf(on('2030-02-29')), 'Choose a date that exists, up to the year 2299.', 'Change it'],
  ['no-such-time', allOf(on('2030-01-01', '24:00')), 'Choose a time of day.', 'Change it'],
  ['age-out-of-range', allOf(turns('maya', 121)), 'The age must be from 1 to 120.', 'Change it'],
  ['no-verifiers', allOf(death('')), 'Nobody is named to confirm your death.', 'Choose verifiers'],
  [
    'quorum-out-of-range',
    allOf(death('ana raj', 3)),
    'This needs 3 confirmations but has 2 verifiers.',
    'Require 2',
    'Add a verifier',
  ],
  [
    'waiting-days-out-of-range',
    allOf(death('ana raj', 2, 91)),
    'The wait must be from 1 to 90 days.',
    'Wait 90 days',
  ],
  [
    'shared-address',
    allOf(death('ana raj annie')),
    'Annie shares an email address with another verifier, and one address is one vote.',
    'Remove Annie',
  ],
  [
    'repeat-ends-before-start',
    allOf(every('weekly', '2028-01-01', { endDate: '2027-12-01' })),
    'This repeat ends on 1 December 2027, before it starts.',
    'Change the end',
  ],
  [
    'repeat-never-falls',
    allOf(turns('maya', 18), every('yearly', '2028-01-01', { endDate: '2038-12-01' })),
    'This repeat ends on 1 December 2038, too soon to fall after what it waits for.',
    'Change the end',
  ],
  [
    'now-with-others',
    allOf(nowCondition(), weekly),
    '“Right away” can’t also wait for something else.',
    'Remove it',
    'Whichever comes first',
  ],
  [
    'two-repeats',
    allOf(weekly, yearly),
    'Two repeats are both required, so each would wait for the other for ever.',
    'Send on either',
  ],
  [
    'second-death',
    anyOf(death(), death()),
    'Your death is already a condition of this package.',
    'Remove it',
  ],
  [
    'second-manual',
    anyOf(manualCondition(), manualCondition()),
    'Your tap on Send now is already a condition of this package.',
    'Remove it',
  ],
  ['unknown-person', allOf(turns('', 18)), 'Choose whose birthday this is.', 'Change it'],
  [
    'unknown-person',
    allOf(death('ana raj gone')),
    'One of these verifiers is no longer among your people.',
    'Remove them',
  ],
  ['no-birth-date', allOf(turns('ana', 18)), 'Ana has no birth date.', 'Add it here'],
  [
    'time-passed',
    allOf(on('2027-01-10', '07:00')),
    '07:00 on 10 January 2027 has already passed in Toronto.',
    'Pick another',
  ],
  [
    'time-passed',
    allOf(every('weekly', '2026-01-01', { endDate: '2026-06-01' })),
    'This repeat ends on 1 June 2026, so none of its dates is still to come.',
    'Change the end',
  ],
  ['already-that-age', allOf(turns('maya', 5)), 'Maya is already 6.', 'Pick another'],
  [
    'already-sent',
    anyOf(weekly, on('2030-01-01')),
    'This package has made its one-time send, so this condition could never send it.',
    'Use it in a copy of this package',
    'Remove it',
  ],
];

const warnings = [
  [
    'no-fallback',
    allOf(event()),
    'If this never happens, or nobody says that it has, the package is never sent.',
    'Or when Maya turns 35',
  ],
  ['other-birthday', allOf(turns('maya', 18)), 'Leo would get this on Maya’s birthday.', 'One package each'],
  [
    'manual-with-death',
    allOf(manualCondition(), death()),
    'You can’t tap Send now after you die. Unless you tap it beforehand, this never sends.',
    'Whichever comes first',
  ],
  [
    'never-matters',
    anyOf(on('2027-07-01'), on('2027-06-01')),
    '1 June 2027 always comes first, so 1 July 2027 never matters.',
    'Add an “only if” to “1 June 2027”',
    'Remove it',
  ],
  [
    'never-matters',
    anyOf(allOf(on('2027-06-01'), on('2027-05-01')), allOf(on('2027-07-01'), death())),
    'Another group always comes first (by 1 June 2027), so this group never matters.',
    'Remove it',
  ],
  [
    'never-matters',
    anyOf(turns('maya', 18), turns('maya', 18)),
    'This never comes before the other “Maya turning 18”, so it never matters.',
    'Add an “only if” to “Maya turns 18”',
    'Remove it',
  ],
  ['lone-verifier', allOf(death('ana', 1)), 'One person alone could release this.', 'Add a verifier'],
  ['lone-verifier', allOf(death('ana raj', 1)), 'One person alone could release this.', 'Require 2'],
  [
    'skipped-time',
    allOf(every('weekly', '2027-01-17', { time: '02:30' })),
    '02:30 doesn’t exist in Toronto on 14 March 2027, when the clocks go forward. It sends at 03:30.',
    'Pick another',
  ],
  [
    'repeated-time',
    allOf(on('2027-11-07', '01:30')),
    '01:30 happens twice in Toronto on 7 November 2027, when the clocks go back. It sends the first time.',
    'Pick another',
  ],
  ['night-arrival', allOf(on('2027-02-01', '11:00')), 'It arrives at 03:00 for Priya.', 'Use Sydney time'],
  [
    'repeats-soon',
    allOf(every('weekly', '2027-01-04', { time: '18:00' })),
    'It was last due on 8 January 2027, and with this change it goes again on 11 January 2027.',
    'Start it later',
  ],
];

const contexts = {
  'already-sent': to('maya', sent),
  'no-birth-year': to('lola'),
  'other-birthday': to('maya leo'),
  'night-arrival': to('priya'),
  'repeats-soon': to('maya', {
    saved: {
      tree: allOf(every('weekly', '2027-01-01')),
      facts: { activatedAt: '2027-01-01T00:00:00Z', birthDates: {} },
    },
  }),
};

describe.each([
  ['error', errors],
  ['warning', warnings],
])('%s', (severity, rows) => {
  test.each(rows)('%s, in words and with its fixes', (code, tree, message, ...labels) => {
    const found = explained(tree, contexts[code] ?? to('maya'));
    expect(found).toMatchObject([{ severity, code, message, fixes: labels.map((label) => ({ label })) }]);
  });
});

test('every code has a row above', () => {
  expect(new Set([...errors, ...warnings].map(([code]) => code))).toEqual(new Set(PROBLEM_CODES));
});

test('ordinary trees have no problems', () => {
  for (const tree of [
    anyOf(turns('maya', 25), allOf(turns('maya', 18), death())),
    anyOf(nowCondition(), yearly),
    allOf(death(), anyOf(weekly, yearly)),
    allOf(on('2030-01-01'), manualCondition()),
    allOf(every('yearly', '2009-08-22')),
    allOf(on('2027-01-10', '07:01')),
  ]) {
    expect(findProblems(tree, to('maya'))).toEqual([]);
  }
  expect(findProblems(allOf(on('2027-03-12', '00:00', 'Australia/Sydney')), to('priya'))).toEqual([]);
});

test('the server, with no names, gets codes and ids', () => {
  const age = turns('ana', 18);
  const nameless = people.map((person) => ({ ...person, name: undefined }));
  expect(findProblems(allOf(age), to('ana', { people: nameless }))).toEqual([
    { severity: 'error', code: 'no-birth-date', nodeId: age.id, personId: 'ana' },
  ]);
});

test('a date that passed while the package was active is an error only once it is changed', () => {
  const date = on('2027-02-01');
  const tree = allOf(date, manualCondition());
  const later = to('ana', { now: '2028-01-01T00:00:00Z', saved: { tree, facts } });
  const changed = updateCondition(tree, { ...date, params: { ...date.params, time: '10:00' } });
  expect(findProblems(tree, later)).toEqual([]);
  expect(findProblems(changed, later)).toMatchObject([{ code: 'time-passed' }]);
});

test('“Send on either” keeps what both repeats wait for', () => {
  const [{ fixes }] = explained(allOf(weekly, manualCondition(), yearly), to('ana'));
  expect(said(fixes[0].tree, to('ana'))).toBe(`Sends to Ana at each of these times:
- every Monday at 09:00 Toronto time, from 1 February 2027 until you stop it, once you tap Send now
- every 14 June at 09:00 Toronto time, once you tap Send now`);
});

test('every problem can be put into words, and a one-tap fix removes its problem', () => {
  const leaf = fc.oneof({ weight: 6, arbitrary: soundCondition }, brokenNode);
  const fixed = new Set();
  fc.assert(
    fc.property(treeOf(leaf, 4), fc.constantFrom('maya', 'priya', 'maya ma'), (tree, recipients) => {
      const context = to(recipients);
      for (const { code, nodeId, personId, message, fixes } of explained(tree, context)) {
        expect(message).not.toMatch(/undefined|NaN|have changed/);
        for (const fix of fixes.filter(({ action }) => action === 'edit')) {
          fixed.add(code);
          const left = findProblems(fix.tree, context);
          expect(
            left.filter((each) => each.code === code && each.nodeId === nodeId && each.personId === personId),
          ).toEqual([]);
        }
      }
    }),
    { seed: 2027, numRuns: 1000 },
  );
  expect(fixed.size).toBe(17);
});
