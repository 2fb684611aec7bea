import { ageCondition, allOf, dateCondition, recurringCondition } from '@sealpost/conditions';
import { expect, test } from 'vitest';
import { packagesFollowing } from './relocation';

const TORONTO = 'America/Toronto';
const SYDNEY = 'Australia/Sydney';
const maya = {
  id: 'maya',
  name: 'Maya',
  email: 'maya@example.com',
  birthDate: '2020-05-17',
  timeZone: TORONTO,
};

const at18 = ageCondition({ recipientId: 'maya', years: 18, timeZone: TORONTO });
const on = (date, timeZone = TORONTO) => dateCondition({ date, time: '09:00', timeZone });
const monthly = recurringCondition({
  frequency: 'monthly',
  startDate: '2027-01-10',
  time: '09:00',
  timeZone: TORONTO,
});

/** The zone of each condition once Maya has moved, or undefined if the package is left alone. */
function zonesAfter(conditions, { to = SYDNEY, now = '2027-01-05T12:00:00Z', ...more } = {}) {
  const planned = {
    state: 'active',
    events: [],
    activatedAt: '2027-01-01T00:00:00Z',
    recipientIds: ['maya'],
    itemIds: ['letter'],
    repeatContents: 'everything',
    sentItemIds: [],
    conditionTree: allOf(...conditions),
    ...more,
  };
  const contents = { packages: [planned], peopleById: new Map([['maya', maya]]) };
  const [moved] = packagesFollowing(maya, to, contents, new Date(now));
  return moved?.conditionTree.children.map(({ params }) => params.timeZone);
}

test('her birthday and her times follow her, and a time set on another clock stays', () => {
  expect(zonesAfter([at18, monthly, on('2030-01-01', 'UTC')])).toEqual([SYDNEY, SYDNEY, 'UTC']);
});

test('in a package for several people, only her birthday follows', () => {
  expect(zonesAfter([at18, on('2030-01-01')], { recipientIds: ['maya', 'leo'] })).toEqual([SYDNEY, TORONTO]);
});

test.each([
  ['has passed', [on('2027-01-02')], {}],
  ['would have passed on the new clock', [on('2027-01-10')], { now: '2027-01-10T00:00:00Z' }],
  ['would skip a repeat', [monthly], { now: '2027-01-10T00:00:00Z' }],
  ['would send a repeat twice', [monthly], { now: '2027-01-10T15:00:00Z', to: 'America/Vancouver' }],
  ['is in a delivered package', [at18], { state: 'delivered' }],
])('a time that %s stays', (_, conditions, options) => {
  expect(zonesAfter(conditions, options)).toBeUndefined();
});
