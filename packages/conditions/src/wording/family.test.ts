import { expect, test } from 'vitest';
import {
  ageCondition,
  allOf,
  anyOf,
  buildTimeline,
  cardWords,
  sameConditions,
  whatIfQuestions,
  whyUndated,
} from '..';
import {
  afterDeath,
  birthday,
  birthdays,
  death,
  event,
  facts,
  said,
  silence,
  to,
  turns,
} from '../../test/family';

const MANILA = { time: '00:00', timeZone: 'Asia/Manila' };
const CONFIRMED =
  'Confirmed means that 2 of Ana, Raj and Sam confirm it, and 14 days pass without you cancelling.';
const wedding = event({ name: 'Maya’s wedding day', delayDays: 365 });
const turnsAt = (time: string) => ageCondition({ ...turns('maya', 18).params, time });

test.each([
  [
    'maya',
    birthday('maya', 2027),
    'Sends to Maya once, on Maya’s birthday: 17 May 2027, 09:00 Toronto time.',
  ],
  [
    'lola',
    birthday('lola', 2027, '00:00', 'Asia/Manila'),
    'Sends to Lola once, as Lola’s birthday begins in Manila, on 11 February 2027 (10 February, 11:00 for you).',
  ],
  [
    'lola',
    birthdays('lola', MANILA),
    'Sends to Lola on every birthday (11 February), at 00:00 Manila time. 00:00 on 11 February 2027 in Manila is 10 February, 11:00 for you.',
  ],
  [
    'maya',
    birthdays('maya', { fromAge: 5, toAge: 21 }),
    'Sends to Maya on every birthday (17 May) from age 7 to 21, at 09:00 Toronto time.',
  ],
  [
    'jo',
    birthdays('leo', { toAge: 18 }),
    'Sends to Jo on each of Leo’s birthdays (29 February) up to age 18, at 09:00 Toronto time. A year without 29 February uses the 28th.',
  ],
  [
    'maya',
    allOf(death(), birthdays('maya', { fromAge: 10 })),
    `Sends to Maya on every birthday (17 May) from age 10, at 09:00 Toronto time, once your death is confirmed. ${CONFIRMED}`,
  ],
  ['maya', turnsAt('18:30'), 'Sends to Maya once, when Maya turns 18: 17 May 2038, 18:30 Toronto time.'],
  [
    'jo',
    afterDeath(90),
    `Sends to Jo once, 3 months after your death is confirmed. ${CONFIRMED} 3 months is counted as 90 days.`,
  ],
  ['jo', afterDeath(10), `Sends to Jo once, 10 days after your death is confirmed. ${CONFIRMED}`],
  [
    'maya',
    wedding,
    'Sends to Maya once, 1 year after “Maya’s wedding day” is confirmed. “Maya’s wedding day” is confirmed when Ana or Raj says that it has happened, and you do not stop it within 3 days. 1 year is counted as 365 days.',
  ],
  [
    'jo',
    silence(),
    'Sends to Jo once, when you have not been heard from for 12 months. Silence counts only once three emails to you have gone unanswered, and 30 more days pass in which nobody you trust says that you are alive.',
  ],
])('summary %#, to %s', (recipient, node, words) => {
  expect(said(allOf(node), to(recipient))).toBe(words);
});

test('cards say what is missing, and what a delay is counted from', () => {
  const cards = [birthdays('lola', { toAge: 90 }), birthday('ana', 2030), afterDeath(365)];
  expect(cards.map((condition) => cardWords(condition, to('jo')))).toEqual([
    { title: 'Lola’s birthdays up to age 90', detail: 'Birth year needed' },
    { title: 'Ana’s birthday in 2030', detail: 'Birth date needed' },
    {
      title: '1 year after your death',
      detail: 'Counted from when 2 of Ana, Raj and Sam confirm it and 14 days pass',
    },
  ]);
});

test('What if counts each wait, hold and delay from the day supposed', () => {
  const tree = anyOf(afterDeath(90), wedding, silence());
  const context = to('maya');
  const questions = whatIfQuestions(tree, facts);
  expect(whyUndated(questions)).toBe(
    'The date depends on when your death is confirmed, when “Maya’s wedding day” is confirmed and when you stop answering.',
  );
  expect(
    questions.map(({ key }) => buildTimeline(tree, context, { [key]: '2030-01-01' }).sends[0].day),
  ).toEqual(['Monday 15 April 2030', 'Saturday 4 January 2031', 'Friday 31 January 2031']);
});

test('the timeline gives no age for someone with no birth year', () => {
  const [first] = buildTimeline(allOf(birthdays('lola', MANILA)), to('lola')).sends;
  expect(first.clocks).toEqual(['Lola: 00:00 Manila time', '10 February, 11:00 for you']);
});

test('spelling out the usual time, or no delay, is no change', () => {
  expect(sameConditions(allOf(turnsAt('09:00'), afterDeath(0)), allOf(turns('maya', 18), death()))).toBe(
    true,
  );
  expect(sameConditions(turnsAt('00:00'), turns('maya', 18))).toBe(false);
  expect(sameConditions(afterDeath(1), death())).toBe(false);
});
