import { expect, test } from 'vitest';
import { watchTaps } from './double-tap';

const first = { control: 'Add', x: 200, y: 800, at: 1000 };

test.each([
  ['another control at the same place', { control: 'Save', x: 205, at: 1250 }, false],
  ['the same control, as on a stepper', { at: 1100 }, true],
  ['another control somewhere else', { control: 'Save', y: 740, at: 1100 }, true],
  ['another control after a look at it', { control: 'Save', at: 1500 }, true],
])('a tap on %s', (_, second, meant) => {
  const isMeant = watchTaps();
  expect(isMeant(first)).toBe(true);
  expect(isMeant({ ...first, ...second })).toBe(meant);
});

test('an ignored tap neither lets a third through nor prolongs the wait', () => {
  const isMeant = watchTaps();
  isMeant(first);
  expect([1150, 1300, 1450].map((at) => isMeant({ ...first, control: 'Save', at }))).toEqual([
    false,
    false,
    true,
  ]);
});
