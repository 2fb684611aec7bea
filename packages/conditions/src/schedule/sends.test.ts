import { describe, expect, test } from 'vitest';
import {
  allOf,
  anyOf,
  canSendAgain,
  dueSend,
  manualCondition,
  nowCondition,
  sendNowEffect,
  sendsAtOnce,
  standingOf,
  upcomingDeliveries,
} from '..';
import { death, every, facts, NOW, on, turns } from '../../test/family';

const iso = (dates: Date[]) => dates.map((date) => date.toISOString().slice(0, 16));
const JUNE = '2027-06-01T13:00:00Z';

describe('catching up', () => {
  const weekly = allOf(every('weekly', '2027-01-11'));

  test('several missed occurrences are one send, and the next is ahead of it', () => {
    const back = '2027-03-03T00:00:00Z';
    expect(dueSend(weekly, facts, back)).toEqual({ once: false });
    expect(iso(upcomingDeliveries(weekly, { ...facts, evaluatedUntil: back }, 1))).toEqual([
      '2027-03-08T14:00',
    ]);
  });

  test('a one-time send missed behind a repeat goes with it', () => {
    expect(dueSend(anyOf(weekly, on('2027-02-03')), facts, JUNE)).toEqual({ once: true });
  });

  test('a pause skips repeats but keeps the one-time send', () => {
    const resumed = { ...facts, evaluatedUntil: JUNE };
    expect(sendsAtOnce(weekly, resumed, JUNE)).toBe(false);
    expect(dueSend(allOf(on('2027-02-03')), resumed, JUNE)).toEqual({ once: true });
  });

  test('an edit never arms the one-time send again', () => {
    expect(upcomingDeliveries(allOf(on('2030-01-01')), { ...facts, onceSent: true }, 3)).toEqual([]);
  });
});

test('a weekly repeat begun in 1900 goes on from today', () => {
  expect(iso(upcomingDeliveries(allOf(every('weekly', '1900-01-01')), facts, 2))).toEqual([
    '2027-01-11T14:00',
    '2027-01-18T14:00',
  ]);
});

test('an age without a birth date is never met, and does not hold back an alternative', () => {
  expect(upcomingDeliveries(allOf(turns('ana', 18)), facts, 1)).toEqual([]);
  expect(iso(upcomingDeliveries(anyOf(turns('ana', 18), on('2027-06-01')), facts, 2))).toEqual([
    '2027-06-01T13:00',
  ]);
});

test('a package can send again while a tap, a death or an occurrence may still send it', () => {
  const sent = { ...facts, onceSent: true, evaluatedUntil: JUNE };
  const anniversaries = (endDate?: string) =>
    anyOf(on('2027-06-01'), allOf(death(), every('yearly', '2012-06-14', { endDate })));
  expect(canSendAgain(allOf(manualCondition()), facts)).toBe(true);
  expect(canSendAgain(anyOf(on('2027-06-01'), manualCondition(), death()), sent)).toBe(false);
  expect(canSendAgain(anniversaries(), sent)).toBe(true);
  // Even a death confirmed today would wait until 15 June.
  expect(canSendAgain(anniversaries('2027-12-31'), sent)).toBe(false);
});

describe('Send now', () => {
  const date = on('2027-06-01');
  const both = allOf(date, manualCondition());

  test('waits for what is also required, and sends once that has come', () => {
    expect(sendNowEffect(both, facts, NOW)).toEqual({ effect: 'waits', awaiting: [date] });
    expect(sendNowEffect(both, facts, JUNE)).toEqual({ effect: 'sends' });
  });

  test('starts a repeat without sending', () => {
    const weekly = every('weekly', '2027-01-11');
    expect(sendNowEffect(allOf(manualCondition(), weekly), facts, JUNE)).toEqual({
      effect: 'waits',
      awaiting: [weekly],
    });
  });

  test('has nothing to meet without a Manual condition, after a tap, or after the one-time send', () => {
    const spent = anyOf(manualCondition(), date, every('weekly', '2027-01-11'));
    expect(sendNowEffect(allOf(date), facts, NOW)).toEqual({ effect: 'no-manual' });
    expect(sendNowEffect(both, { ...facts, manualAt: NOW }, NOW)).toEqual({ effect: 'no-manual' });
    expect(sendNowEffect(spent, { ...facts, onceSent: true }, JUNE)).toEqual({ effect: 'no-manual' });
  });
});

test('each condition knows where it stands', () => {
  const [now, age, died] = [nowCondition(), turns('maya', 18), death()];
  const [gated, ended] = [
    every('yearly', '2012-06-14'),
    every('weekly', '2027-01-11', { endDate: '2027-02-01' }),
  ];
  const tree = anyOf(now, age, allOf(died, gated), ended);
  const states = (known) =>
    [now, age, died, gated, ended].map((each) => standingOf(tree, each, known, JUNE).state);
  expect(states(facts)).toEqual(['met', 'due', 'waiting', 'waiting', 'over']);
  expect(states({ ...facts, onceSent: true, quorumAt: JUNE })).toEqual(['met', 'over', 'due', 'due', 'over']);
});
