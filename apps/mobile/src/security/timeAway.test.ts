import fc from 'fast-check';
import { LOCK_AFTER_MS, wasBrief } from './timeAway';

const left = { wall: 1_800_000_000_000, steady: 5000 };
const briefAfter = (wall: number, steady: number) =>
  wasBrief(left, { wall: left.wall + wall, steady: left.steady + steady });
const check = (property) => fc.assert(property, { seed: 11 });

test('with the device awake, an absence is brief up to five minutes', () => {
  expect(briefAfter(LOCK_AFTER_MS - 1, LOCK_AFTER_MS - 1)).toBe(true);
  expect(briefAfter(LOCK_AFTER_MS, LOCK_AFTER_MS)).toBe(false);
  expect(briefAfter(61_000, 60_000)).toBe(true);
});

test('an absence with a sleep in it, or a clock that was set, is never brief', () => {
  const gap = fc.integer({ min: 2001 });
  check(fc.property(fc.nat(LOCK_AFTER_MS), gap, (awake, asleep) => !briefAfter(awake + asleep, awake)));
  check(fc.property(fc.nat(LOCK_AFTER_MS), gap, (away, setBack) => !briefAfter(away - setBack, away)));
});
