import { expect, test } from 'vitest';
import { likelyMeant } from './address-typos';

test.each([
  ['ann@gmial.com', 'ann@gmail.com'],
  ['ann@gmail.con', 'ann@gmail.com'],
  ['ann@gmail.co', 'ann@gmail.com'],
  ['ann@hotmal.co.uk', 'ann@hotmail.co.uk'],
  ["o'neil+vault@icloud.comm", "o'neil+vault@icloud.com"],
])('%s is questioned as a slip for %s', (typed, meant) => {
  expect(likelyMeant(typed)).toBe(meant);
});

test.each([
  'ann@gmail.com',
  'ann@ymail.com',
  'ann@mail.com',
  'ann@hotmail.ca',
  'ann@yahoo.co.jp',
  'ann@example.com',
])('%s is taken as it is', (typed) => {
  expect(likelyMeant(typed)).toBeUndefined();
});
