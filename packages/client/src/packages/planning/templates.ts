import {
  ageCondition,
  allOf,
  birthdayCondition,
  birthdaysCondition,
  birthYearOf,
  clockAt,
  CONDITION_LIMITS,
  type ConditionTree,
  deathCondition,
  emptyTree,
  eventCondition,
  isClockTime,
  manualCondition,
  monthsAfter,
  nextBirthdayYear,
  recurringCondition,
} from '@sealpost/conditions';
import type { RepeatContents } from '@sealpost/contract';
import type { Person } from '../../vault/contents';
import type { NamePattern } from './automatic-names';

export const TEMPLATE_IDS = [
  'birthdays',
  'grow-up',
  'death',
  'anniversaries',
  'day-to-come',
  'open-when',
  'birthday',
  'monthly',
  'manual',
  'blank',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** What a template is filled in from. */
export interface Occasion {
  recipients: [Person, ...Person[]];
  /** Everyone the owner has, among whom are the verifiers. */
  people: readonly Person[];
  age: number;
  time?: string;
  everyYear?: boolean;
  onlyAfterDeath?: boolean;
  now: Date;
}

interface Template {
  title: string;
  hint: string;
  /** Each person gets a package of their own, on their own birthday. */
  onBirthdays?: boolean;
  /** Who is chosen settles the conditions, so there is nothing more to ask. */
  settled?: boolean;
  repeatContents?: RepeatContents;
  /** The age that it starts with, if it asks for one. */
  age?: number;
  name: NamePattern;
  tree: (occasion: Occasion) => ConditionTree;
}

export const MORNING = '09:00';
/** With more verifiers than this, the owner must choose among them. */
const MOST_PRESELECTED = 5;

const theirToday = ({ recipients: [first], now }: Occasion) => clockAt(now, first.timeZone).date;

const turning = ({ id, timeZone }: Person, years: number) =>
  allOf(ageCondition({ recipientId: id, years, timeZone }));

/** A death condition with the likeliest values. */
export function afterDeath({ people }: Pick<Occasion, 'people'>) {
  const marked = people.filter(({ isVerifier }) => isVerifier);
  const verifiers = marked.length > MOST_PRESELECTED ? [] : marked;
  return deathCondition({
    verifierIds: verifiers.map(({ id }) => id),
    // Two, unless there is only one to ask: no single person should be able to release it by default.
    quorum: verifiers.length === 1 ? 1 : 2,
    waitingDays: CONDITION_LIMITS.waitingDays.usual,
  });
}

function surprise({ recipients: [person], time = MORNING, everyYear, now }: Occasion): ConditionTree {
  const { id: recipientId, birthDate, timeZone } = person;
  if (everyYear) return allOf(birthdaysCondition({ recipientId, time, timeZone }));
  // Without a birth date or a time it has a problem that says so, whatever its year.
  const year =
    birthDate && isClockTime(time)
      ? nextBirthdayYear(birthDate, { time, timeZone }, now)
      : now.getUTCFullYear() + 1;
  return allOf(birthdayCondition({ recipientId, year, time, timeZone }));
}

function everyBirthday(occasion: Occasion): ConditionTree {
  const { recipients, age: toAge, onlyAfterDeath, now } = occasion;
  const [{ id: recipientId, birthDate, timeZone }] = recipients;
  const clock = { time: MORNING, timeZone };
  const born = birthDate ? birthYearOf(birthDate) : undefined;
  const nextAge = birthDate && born !== undefined ? nextBirthdayYear(birthDate, clock, now) - born : 1;
  const birthdays = birthdaysCondition({ recipientId, ...clock, fromAge: Math.min(nextAge, toAge), toAge });
  return onlyAfterDeath ? allOf(afterDeath(occasion), birthdays) : allOf(birthdays);
}

const repeating = (frequency: 'monthly' | 'yearly', startDate: string, { recipients }: Occasion) =>
  recurringCondition({ frequency, startDate, time: MORNING, timeZone: recipients[0].timeZone });

export const TEMPLATES: Record<TemplateId, Template> = {
  birthdays: {
    title: 'Every birthday until…',
    hint: 'A letter for each age, for one child or several.',
    onBirthdays: true,
    settled: true,
    repeatContents: 'planned',
    age: 21,
    name: 'birthdays',
    tree: everyBirthday,
  },
  'grow-up': {
    title: 'When they grow up',
    hint: 'Letters and photos for the day each child comes of age.',
    onBirthdays: true,
    settled: true,
    age: 18,
    name: 'atAge',
    tree: ({ recipients, age }) => turning(recipients[0], age),
  },
  death: {
    title: 'If I die',
    hint: 'Papers and last words, once people you trust confirm it.',
    name: 'gone',
    tree: (occasion) => allOf(afterDeath(occasion)),
  },
  anniversaries: {
    title: 'Anniversaries after I’m gone',
    hint: 'One letter a year, on a day that was yours together.',
    repeatContents: 'next',
    name: 'yearly',
    tree: (occasion) => allOf(afterDeath(occasion), repeating('yearly', '', occasion)),
  },
  'day-to-come': {
    title: 'For a day that will come',
    hint: 'A wedding, a first child, graduation. Someone tells us when.',
    name: 'plain',
    tree: () => allOf(eventCondition({ name: '', confirmerIds: [] })),
  },
  'open-when': {
    title: 'Open when…',
    hint: '“When you need me.” They choose the moment themselves.',
    name: 'plain',
    tree: ({ recipients }) => {
      const confirmerIds = recipients
        .filter(({ email }) => email !== null)
        .map(({ id }) => id)
        .slice(0, CONDITION_LIMITS.confirmers);
      return allOf(eventCondition({ name: '', confirmerIds, holdDays: 0 }));
    },
  },
  birthday: {
    title: 'Birthday surprise',
    hint: 'On their next birthday or every year, by their own clock.',
    onBirthdays: true,
    settled: true,
    name: 'birthday',
    tree: surprise,
  },
  monthly: {
    title: 'Every month',
    hint: 'Whatever is new, such as photos for grandparents far away.',
    repeatContents: 'new',
    name: 'monthly',
    tree: (occasion) => allOf(repeating('monthly', monthsAfter(theirToday(occasion), 1, 1), occasion)),
  },
  manual: {
    title: 'When I say',
    hint: 'Kept ready. It goes when you tap Send now.',
    settled: true,
    name: 'plain',
    tree: () => allOf(manualCondition()),
  },
  blank: {
    title: 'Start from blank',
    hint: 'Any date, age, repeat or mix of conditions.',
    name: 'plain',
    tree: emptyTree,
  },
};
