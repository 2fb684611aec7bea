// A planner is a repeat whose items are each tied to one occasion. An item goes on that occasion, or not at all.
import {
  ageIfKnown,
  birthYearOf,
  countsYears,
  DAY,
  needs,
  occasionsOf,
  repeatsIn,
  upcomingDeliveries,
  type ConditionTree,
  type Facts,
  type Occasion,
  type Repeat,
} from '@sealpost/conditions';
import type { RepeatContents, Ties } from './packages';

type BirthDates = Facts['birthDates'];

/** What an owner chooses that bears on when a package goes, and with what. */
export interface Schedule {
  conditionTree: ConditionTree;
  itemIds: string[];
  repeatContents: RepeatContents;
  ties?: Ties;
}

/** A schedule, and the items that it has already sent. */
export interface Stock extends Schedule {
  sentItemIds: string[];
}

export interface PlannerOccasion {
  /** What an item is tied to. */
  key: string;
  /** In the repeat's zone. */
  date: string;
  at: Date;
  /** Of a birthday, if the year of birth is known. */
  age?: number;
}

export interface FilledOccasion extends PlannerOccasion {
  itemIds: string[];
}

export const isPlanner = ({ repeatContents }: Pick<Schedule, 'repeatContents'>) =>
  repeatContents === 'planned';

/** The repeat that a planner follows. Undefined unless every send of the tree is an occasion of that one. */
export function plannedRepeat(tree: ConditionTree): Repeat | undefined {
  const [repeat, another] = repeatsIn(tree);
  return repeat && !another && needs(tree, repeat.kind) ? repeat : undefined;
}

export const lacksPlannedRepeat = (schedule: Schedule) =>
  isPlanner(schedule) && !plannedRepeat(schedule.conditionTree);

export const NEEDS_PLANNED_REPEAT =
  'Items can be planned for their own days only if the package has one repeat, and goes on no other day.';

/** How much of a date tells one occasion from the next: "2031", "2031-06" or "2031-06-14". */
const PERIOD_LENGTH = { yearly: 4, monthly: 7, weekly: 10 };

export const frequencyOf = (repeat: Repeat) =>
  repeat.kind === 'birthdays' ? 'yearly' : repeat.params.frequency;

const birthDateOf = (repeat: Repeat, birthDates: BirthDates) =>
  repeat.kind === 'birthdays' ? birthDates[repeat.params.recipientId] : undefined;

/** A key says what it means without its repeat, so that no edit of the repeat can turn it into another day's. */
function described(repeat: Repeat, birthDates: BirthDates, { date, millis }: Occasion): PlannerOccasion {
  const age = ageIfKnown(birthDateOf(repeat, birthDates), date);
  const key = countsYears(repeat) ? `age-${age}` : date.slice(0, PERIOD_LENGTH[frequencyOf(repeat)]);
  return { key, date, at: new Date(millis), age };
}

/** A planner's occasions in order, whatever else its tree waits for. */
export function plannerOccasions(
  tree: ConditionTree,
  birthDates: BirthDates,
  span: Parameters<typeof occasionsOf>[2],
): PlannerOccasion[] {
  const repeat = plannedRepeat(tree);
  if (!repeat) return [];
  return occasionsOf(repeat, birthDates, span).map((occasion) => described(repeat, birthDates, occasion));
}

function periodOf(key: string, birthDate: string | null | undefined): string {
  const [, age] = key.split('age-');
  if (age === undefined) return key;
  const born = birthDate ? birthYearOf(birthDate) : undefined;
  return born === undefined ? '' : String(born + Number(age));
}

function occasionTiedTo(key: string, repeat: Repeat, birthDates: BirthDates): PlannerOccasion | undefined {
  const period = periodOf(key, birthDateOf(repeat, birthDates));
  if (period.length !== PERIOD_LENGTH[frequencyOf(repeat)]) return undefined;
  // No zone is two days away from UTC.
  const from = Date.parse(`${period}-01-01`.slice(0, 10)) - 2 * DAY;
  if (Number.isNaN(from)) return undefined;
  const found = occasionsOf(repeat, birthDates, { from, limit: 2 }).find(({ date }) =>
    date.startsWith(period),
  );
  return found && described(repeat, birthDates, found);
}

/** The occasions that items are tied to, past and future, in order. An item with no such occasion is in none. */
export function filledOccasions(
  { conditionTree, itemIds, ties = {} }: Omit<Schedule, 'repeatContents'>,
  birthDates: BirthDates,
): FilledOccasion[] {
  const repeat = plannedRepeat(conditionTree);
  if (!repeat) return [];
  const byKey = new Map<string, FilledOccasion>();
  for (const itemId of itemIds) {
    const tie = ties[itemId];
    const occasion =
      tie === undefined ? undefined : (byKey.get(tie) ?? occasionTiedTo(tie, repeat, birthDates));
    if (!occasion) continue;
    const filled = byKey.get(occasion.key) ?? { ...occasion, itemIds: [] };
    filled.itemIds.push(itemId);
    byKey.set(filled.key, filled);
  }
  return [...byKey.values()].sort((a, b) => a.at.getTime() - b.at.getTime());
}

export function unsentItems({ itemIds, sentItemIds }: Pick<Stock, 'itemIds' | 'sentItemIds'>): string[] {
  const sent = new Set(sentItemIds);
  return itemIds.filter((id) => !sent.has(id));
}

/** Each item goes once, so a birthday that comes round again after a corrected birth date holds nothing. */
export const unsentOccasions = (planned: Stock, birthDates: BirthDates): FilledOccasion[] =>
  filledOccasions({ ...planned, itemIds: unsentItems(planned) }, birthDates);

/** The sends that a planner will make by itself as the facts stand, with any that are overdue. */
export function plannedSends(planned: Stock, facts: Facts): FilledOccasion[] {
  const [first] = upcomingDeliveries(planned.conditionTree, facts, 1);
  return first ? unsentOccasions(planned, facts.birthDates).filter(({ at }) => at >= first) : [];
}

/** The ties of a planner's own items, in their order. Any other package has none. */
export function tiesOf({ itemIds, repeatContents, ties = {} }: Omit<Schedule, 'conditionTree'>) {
  if (!isPlanner({ repeatContents })) return undefined;
  return Object.fromEntries(itemIds.flatMap((id) => (ties[id] ? [[id, ties[id]]] : []))) satisfies Ties;
}
