import { allOf, dateCondition, manualCondition, nowCondition } from '@sealpost/conditions';
import { expect, test } from 'vitest';
import { keyCardsFor, openingAdvice } from './opening';

const UNASKED = { keyCards: false };
const LINK_ONLY = { keyCards: false, openingChosen: true };
const CARDS = { keyCards: true, openingChosen: true };

/** A vault whose packages were activated in this order. */
const after = (...answers) => ({
  packagesById: new Map(
    answers.map((answer, day) => [day, { ...answer, activatedAt: `2027-01-1${day}T00:00:00Z` }]),
  ),
});

test('nothing is preselected until the owner has answered, whatever 0.1.0 preselected for them', () => {
  expect(keyCardsFor([UNASKED], after())).toBeUndefined();
  expect(keyCardsFor([UNASKED], after(UNASKED))).toBeUndefined();
});

test('the latest answer is remembered, and an answer for this package comes before it', () => {
  expect(keyCardsFor([UNASKED], after(CARDS, LINK_ONLY))).toBe(false);
  expect(keyCardsFor([UNASKED], after(LINK_ONLY, CARDS, UNASKED))).toBe(true);
  expect(keyCardsFor([LINK_ONLY], after(CARDS))).toBe(false);
});

const in2040 = dateCondition({ date: '2040-01-01', time: '09:00', timeZone: 'UTC' });

test.for([
  ['document', [in2040], true, /papers/],
  ['message', [in2040], false, /easily lost/],
  ['document', [nowCondition()], false, /goes soon/],
  ['document', [in2040, manualCondition()], false, /until you tap/],
])('the advice for a %s follows its wait (%#)', ([type, conditions, keyCards, reason]) => {
  const draft = { conditionTree: allOf(...conditions), itemIds: ['item'] };
  const contents = { peopleById: new Map(), itemsById: new Map([['item', { type }]]) };
  expect(openingAdvice([draft], contents, new Date('2027-01-10'))).toEqual({
    keyCards,
    reason: expect.stringMatching(reason),
  });
});
