import {
  ageCondition,
  ageOn,
  allOf,
  clockAt,
  CONDITION_LIMITS,
  dateCondition,
  deathCondition,
  emptyTree,
  instantOf,
  manualCondition,
  monthsAfter,
  recurringCondition,
  yearsAfter,
  type ConditionTree,
} from '@sealpost/conditions';
import type { RepeatContents } from '@sealpost/contract';
import type { Person } from '../../vault/contents';
import type { NamePattern } from './automatic-names';

export const TEMPLATE_IDS = [
  'grow-up',
  'death',
  'anniversaries',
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
  name: NamePattern;
  tree: (occasion: Occasion) => ConditionTree;
}

const MORNING = '09:00';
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

function nextBirthday(occasion: Occasion): ConditionTree {
  const [person] = occasion.recipients;
  const { birthDate, timeZone } = person;
  if (!birthDate) return allOf(dateCondition({ date: '', time: MORNING, timeZone }));
  const age = ageOn(birthDate, theirToday(occasion));
  const isLaterToday = age > 0 && instantOf(yearsAfter(birthDate, age), MORNING, timeZone) > occasion.now;
  return turning(person, isLaterToday ? age : age + 1);
}

const repeating = (frequency: 'monthly' | 'yearly', startDate: string, { recipients }: Occasion) =>
  recurringCondition({ frequency, startDate, time: MORNING, timeZone: recipients[0].timeZone });

export const TEMPLATES: Record<TemplateId, Template> = {
  'grow-up': {
    title: 'When they grow up',
    hint: 'Letters and photos for the day each child comes of age.',
    onBirthdays: true,
    settled: true,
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
  birthday: {
    title: 'Birthday surprise',
    hint: 'On the morning of their next birthday, wherever they live.',
    onBirthdays: true,
    settled: true,
    name: 'birthday',
    tree: nextBirthday,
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
