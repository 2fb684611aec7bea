import fc from 'fast-check';
import {
  ageCondition,
  allOf,
  anyOf,
  type Condition,
  type ConditionNode,
  conditionsOfKind,
  type ConditionTree,
  daysAfter,
  manualCondition,
  nowCondition,
} from '../src';
import {
  afterDeath,
  birthday,
  birthdays,
  death,
  event,
  every,
  facts,
  NOW,
  on,
  silence,
  turns,
} from './family';

export const DAY = 86_400_000;

const zone = fc.constantFrom(
  'UTC',
  'America/Toronto',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const time = fc.constantFrom('00:00', '01:30', '02:15', '09:00', '23:45');
const day = (min: number, max: number) =>
  fc.integer({ min, max }).map((days) => daysAfter('2027-01-10', days));
const start = fc.oneof(
  day(-900, 400),
  fc.constantFrom('2024-02-29', '2026-12-31', '2027-01-30', '2027-01-29'),
);

const repeat = fc
  .record({
    frequency: fc.constantFrom('weekly' as const, 'monthly' as const, 'yearly' as const),
    startDate: start,
    time,
    timeZone: zone,
    endDate: fc.option(day(100, 700), { nil: undefined }),
    lastDayOfMonth: fc.boolean(),
  })
  .map((params) => every(params.frequency, params.startDate, params));

const maybe = (min: number, max: number) => fc.option(fc.integer({ min, max }), { nil: undefined });
const child = fc.constantFrom('maya', 'leo');

const onBirthday = fc.oneof(
  fc
    .record({ recipientId: child, years: fc.integer({ min: 6, max: 8 }), time, timeZone: zone })
    .map(ageCondition),
  fc
    .tuple(fc.constantFrom('leo', 'lola'), fc.integer({ min: 2026, max: 2028 }), time, zone)
    .map((args) => birthday(...args)),
  fc.record({ time, timeZone: zone }).map((clock) => birthdays('lola', clock)),
  fc
    .tuple(child, fc.record({ time, timeZone: zone, fromAge: maybe(5, 8), toAge: maybe(8, 9) }))
    .map((args) => birthdays(...args)),
);

const reported = fc.oneof(
  fc.integer({ min: 0, max: 200 }).map(afterDeath),
  fc.record({ holdDays: maybe(0, 30), delayDays: maybe(0, 200) }).map(event),
  fc.integer({ min: 3, max: 24 }).map(silence),
);

/** Each is sound by itself, and falls within about two years of NOW. */
export const soundCondition: fc.Arbitrary<Condition> = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(day(-20, 600), time, zone).map((args) => on(...args)) },
  { weight: 3, arbitrary: repeat },
  { weight: 4, arbitrary: onBirthday },
  { weight: 3, arbitrary: reported },
  {
    weight: 2,
    arbitrary: fc.tuple(child, fc.integer({ min: 6, max: 8 })).map((args) => turns(...args)),
  },
  fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 90 }))
    .map((args) => death('ana raj sam', ...args)),
  fc.constant(null).map(manualCondition),
  fc.constant(null).map(nowCondition),
);

export const brokenNode: fc.Arbitrary<ConditionNode> = fc
  .constantFrom<() => ConditionNode>(
    () => on('2027-02-30'),
    () => on('2027-06-01', '25:00'),
    () => on('2027-06-01', '09:00', 'Mars/Olympus'),
    () => on('', '', 'constructor'),
    () => turns('maya', 0),
    () => death('ana raj', 3),
    () => death('ana raj', 0),
    () => death('ana ana', 2),
    () => death('', 1),
    () => death('ana raj', 2, 0),
    () => death('ana raj', 2, 91),
    () => every('weekly', '2027-06-01', { endDate: '2027-05-01' }),
    () => every('monthly', '2027-13-01'),
    () => birthday('maya', 99),
    () => birthday('maya', 2030, '24:00'),
    () => birthdays('maya', { fromAge: 0 }),
    () => birthdays('maya', { fromAge: 9, toAge: 8 }),
    () => afterDeath(-1),
    () => event({ confirmerIds: [] }),
    () => event({ delayDays: -1 }),
    () => silence(2),
    allOf,
    anyOf,
  )
  .map((make) => make());

export function treeOf(leaf: fc.Arbitrary<ConditionNode>, levels = 3) {
  const member: fc.Arbitrary<ConditionNode> =
    levels > 1 ? fc.oneof({ weight: 2, arbitrary: leaf }, treeOf(leaf, levels - 1)) : leaf;
  return fc
    .tuple(fc.boolean(), fc.array(member, { minLength: 1, maxLength: 3 }))
    .map(([isAnd, children]) => (isAnd ? allOf : anyOf)(...children));
}

const moment = fc.option(
  fc.integer({ min: 0, max: 500 * 96 }).map((quarters) => Date.parse(NOW) + quarters * 900_000),
);

/** Each tree with what may have happened to it. */
export const withFacts = (trees: fc.Arbitrary<ConditionTree>) =>
  trees.chain((tree) => {
    const eventsAt = fc.record(
      Object.fromEntries(conditionsOfKind(tree, 'event').map(({ id }) => [id, moment])),
    );
    return fc
      .record({ manualAt: moment, quorumAt: moment, silentAt: moment, eventsAt })
      .map((more) => [tree, { ...facts, ...more }] as const);
  });
