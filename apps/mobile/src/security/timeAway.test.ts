import fc from 'fast-check';
import { LOCK_AFTER_MS, mustLock } from './timeAway';

const left = { wall: 1_800_000_000_000, steady: 5000 };
const after = (wall: number, steady: number) => ({ wall: left.wall + wall, steady: left.steady + steady });
const check = (property) => fc.assert(property, { seed: 11 });

test('with honest clocks the vault locks at five minutes, however much of it the device slept', () => {
  expect(mustLock(left, after(LOCK_AFTER_MS - 1, LOCK_AFTER_MS - 1))).toBe(false);
  expect(mustLock(left, after(LOCK_AFTER_MS, 0))).toBe(true);
  check(
    fc.property(
      fc.nat(LOCK_AFTER_MS),
      fc.nat(LOCK_AFTER_MS),
      (awake, asleep) => mustLock(left, after(awake + asleep, awake)) === awake + asleep >= LOCK_AFTER_MS,
    ),
  );
});

test('a clock set back by a minute or more locks it, however short the absence seems', () => {
  check(
    fc.property(fc.nat(), fc.integer({ min: 60_000 }), (away, setBack) =>
      mustLock(left, after(away - setBack, away)),
    ),
  );
});
