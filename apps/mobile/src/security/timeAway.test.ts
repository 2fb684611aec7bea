import fc from 'fast-check';
import { absence, LOCK_AFTER_MS } from './timeAway';

const left = { wall: 1_800_000_000_000, steady: 5000 };
const after = (wall: number, steady: number) =>
  absence(left, { wall: left.wall + wall, steady: left.steady + steady });
const check = (property) => fc.assert(property, { seed: 11 });

test('with honest clocks an absence is long at five minutes, however much of it the device slept', () => {
  expect(after(LOCK_AFTER_MS - 1, LOCK_AFTER_MS - 1)).toBe('short');
  expect(after(LOCK_AFTER_MS, 0)).toBe('long');
  check(
    fc.property(
      fc.nat(LOCK_AFTER_MS),
      fc.nat(LOCK_AFTER_MS),
      (awake, asleep) => (after(awake + asleep, awake) === 'long') === awake + asleep >= LOCK_AFTER_MS,
    ),
  );
});

test('a clock set back by a minute or more makes it long, however short it seems', () => {
  check(
    fc.property(
      fc.nat(),
      fc.integer({ min: 60_000 }),
      (away, setBack) => after(away - setBack, away) === 'long',
    ),
  );
});

test('an absence with a sleep in it is never short on the wall clock’s word', () => {
  check(
    fc.property(
      fc.nat(LOCK_AFTER_MS),
      fc.integer({ min: 2001, max: LOCK_AFTER_MS }),
      (awake, asleep) => after(awake + asleep, awake) !== 'short',
    ),
  );
});
