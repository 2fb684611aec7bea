import {
  ageCondition,
  allOf,
  anyOf,
  birthdaysCondition,
  dateCondition,
  deathCondition,
  eventCondition,
  recurringCondition,
} from '@sealpost/conditions';
import { describe, expect, test } from 'vitest';
import { sealedCopyStanding, sealedMarkOf, vaultCopyStanding, vaultMarkOf } from '../moving/marks';
import type { Contents, Package, Person } from '../vault/contents';
import { sendsFor } from './sends';

const START = '2027-01-10T12:00:00.000Z';
const clock = { time: '09:00', timeZone: 'UTC' };
const lily = { id: 'lily', name: 'Lily', birthDate: '2022-09-06', timeZone: 'UTC' } as Person;
const death = deathCondition({ verifierIds: ['raj'], quorum: 1, waitingDays: 14 });
const eighteen = ageCondition({ recipientId: 'lily', years: 18, timeZone: 'UTC' });
const birthdays = birthdaysCondition({ recipientId: 'lily', fromAge: 5, toAge: 21, ...clock });
const yearly = recurringCondition({ frequency: 'yearly', startDate: '2027-06-14', ...clock });
const EACH_YEAR = 'every 14 June at 09:00 UTC';

const queue = { conditionTree: allOf(yearly), repeatContents: 'next' } as const;
const planner = { repeatContents: 'planned', ties: { a: 'age-5', b: 'age-18' } } as const;

function vaultWith(more: Partial<Package>, damaged: string[] = []): Contents {
  const planned = {
    id: 'package',
    state: 'active',
    recipientIds: ['lily'],
    itemIds: ['a', 'b'],
    repeatContents: 'everything',
    activatedAt: START,
    evaluatedUntil: null,
    manualAt: null,
    quorumAt: null,
    silentAt: null,
    events: [],
    onceSent: false,
    occurrence: 0,
    sentItemIds: [],
    ...more,
  };
  const items = ['a', 'b'].map((id) => ({
    id,
    versionId: id,
    uploaded: true,
    damaged: damaged.includes(id),
  }));
  return {
    account: { displayName: 'Ann' },
    items,
    people: [lily],
    packages: [planned],
    itemsById: new Map(items.map((item) => [item.id, item])),
    peopleById: new Map([['lily', lily]]),
  } as unknown as Contents;
}

const sendsOf = (planned: Partial<Package>, now = START) =>
  sendsFor('lily', vaultWith(planned), new Date(now)).sends;
const linesOf = (planned: Partial<Package>, now?: string) =>
  sendsOf(planned, now).map(({ occasion, itemIds, when }) => `${occasion} ${itemIds.join('')}: ${when}`);

describe('slips', () => {
  test('a planner’s day gets one if it can go, with what it then still needs', () => {
    const planned = { ...planner, conditionTree: allOf(birthdays, anyOf(death, eighteen)) };
    expect(linesOf(planned)).toEqual([
      'age-5 a: on 6 September 2027, but only after Ann’s death',
      'age-18 b: on 6 September 2040',
    ]);
    expect(sendsOf(planned).map(({ proviso }) => proviso)).toEqual(['after Ann’s death', undefined]);
    expect(linesOf({ ...planner, conditionTree: allOf(birthdays, eighteen) })).toContain('age-5 a: ');
  });

  test('a report that may yet be stopped changes none of them', () => {
    const wedding = eventCondition({ name: 'the wedding', confirmerIds: ['raj'] });
    const held = { nodeId: wedding.id, isMet: false, holdEndsAt: '2027-01-17T12:00:00Z' };
    const reported = { quorumAt: START, events: [held] } as Partial<Package>;
    for (const gate of [death, wedding])
      for (const planned of [
        { ...planner, conditionTree: allOf(birthdays, gate) },
        { ...queue, conditionTree: allOf(yearly, gate) },
        { conditionTree: allOf(yearly, gate) },
        { conditionTree: allOf(gate) },
      ]) {
        expect(linesOf({ ...planned, ...reported })).toEqual(linesOf(planned));
        for (const { at, proviso } of sendsOf({ ...planned, ...reported }))
          expect(at === null || proviso !== undefined).toBe(true);
      }
  });

  test('a turn whose day depends on what happens says how to count to it', () => {
    const gated = { ...queue, conditionTree: allOf(yearly, anyOf(death, eighteen)) };
    expect(linesOf(gated)[1]).toBe(
      `turn-2 b: after Ann’s death or on 6 September 2040, whichever comes first, on the 2nd of these days to follow: ${EACH_YEAR}`,
    );
    const soon = dateCondition({ date: '2027-03-01', ...clock });
    expect(linesOf({ ...queue, conditionTree: anyOf(soon, allOf(yearly, death)) })).toEqual([
      'turn-1 a: on 1 March 2027',
      `turn-2 b: on the 2nd of these days, counting from 10 January 2027: ${EACH_YEAR}, but only after Ann’s death; once on 1 March 2027`,
    ]);
  });

  test('a day that passed unsent, and a first send of several items, stay in later copies', () => {
    const later = '2027-10-01T00:00:00Z';
    expect(linesOf({ ...planner, conditionTree: allOf(birthdays), evaluatedUntil: later }, later)).toEqual([
      'age-18 b: on 6 September 2040',
      'age-5 a: ',
    ]);
    const sent = { evaluatedUntil: later, occurrence: 1, sentItemIds: ['a', 'b'] };
    expect(linesOf({ ...queue, repeatContents: 'new', ...sent }, later)).toEqual(['turn-1 ab: ']);
  });
});

describe('whether a copy is out of date', () => {
  const sealed = (then: Contents, now: Contents) =>
    sealedCopyStanding({ ...lily, sealedCopy: { madeAt: START, mark: sealedMarkOf('lily', then) } }, now).is;
  function whole(then: Contents, now: Contents) {
    const vaultCopy = { madeAt: START, mark: vaultMarkOf(then, then.account.keys) };
    return vaultCopyStanding({ ...now, account: { ...now.account, vaultCopy } }).is;
  }

  test('it is once a queue’s turns have moved to other days, and not while they go as planned', () => {
    const after = (evaluatedUntil: string, ...sentItemIds: string[]) =>
      sealed(
        vaultWith(queue),
        vaultWith({ ...queue, evaluatedUntil, sentItemIds, occurrence: sentItemIds.length }),
      );
    expect(after('2027-05-01T00:00:00Z')).toBe('current');
    expect(after('2027-07-01T00:00:00Z', 'a')).toBe('current');
    expect(after('2031-07-01T00:00:00Z', 'a', 'b')).toBe('current');
    // Paused across the first day, and sent ahead of it.
    expect(after('2027-07-01T00:00:00Z')).toBe('outdated');
    expect(after('2027-05-01T00:00:00Z', 'a')).toBe('outdated');
  });

  test('it is once an item that it lacks has been repaired, and not when one that it holds is damaged', () => {
    const [sound, damaged] = [vaultWith(queue), vaultWith(queue, ['a'])];
    for (const standing of [sealed, whole]) {
      expect(standing(damaged, damaged)).toBe('current');
      expect(standing(damaged, sound)).toBe('outdated');
      expect(standing(sound, damaged)).toBe('current');
    }
  });
});
