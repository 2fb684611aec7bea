// A planner as its owner sees it: a row for each occasion, with what it holds and what has become of that.
import {
  filledOccasions,
  isPlanner,
  PLAN_LIMITS,
  plannedRepeat,
  plannerOccasions,
  unsentOccasions,
  waitingOccasions,
  type FilledOccasion,
  type Plan,
  type Schedule,
} from '@sealpost/contract';
import type { Contents, Package } from '../../vault/contents';
import { birthDatesOf, progressOf } from '../outlook';

export interface PlannerRow extends FilledOccasion {
  /** `missed` has passed with something unsent, and `skipped` with nothing in it. */
  standing: 'empty' | 'written' | 'sent' | 'missed' | 'skipped';
  /** Whether an item that is added now would still go on it. */
  isOpen: boolean;
}

export interface Planner {
  rows: PlannerRow[];
  /** Unsent items that are tied to none of the rows, and so will not go. */
  unplacedIds: string[];
  written: number;
  empty: PlannerRow[];
  /** The repeat goes on past the last row. */
  goesOn: boolean;
}

/** Every birthday of a childhood is always listed. */
const MOST_ROWS_LISTED_WHOLE = 30;
/** Of a longer repeat: the rows that are filled, and this many of the coming ones. */
export const ROWS_AHEAD = 12;

/** `saved` is the package that `schedule` is, or is an edit of. */
export function plannerOf(
  schedule: Schedule,
  saved: Package | undefined,
  people: Contents['peopleById'],
  now: Date,
  rowsAhead = ROWS_AHEAD,
): Planner {
  const birthDates = birthDatesOf(people);
  const { conditionTree } = schedule;
  const stock = { ...schedule, sentItemIds: saved?.sentItemIds ?? [] };
  const isOver = saved?.state === 'delivered';

  const limit = Math.max(MOST_ROWS_LISTED_WHOLE, rowsAhead) + 1;
  const ahead = isOver ? [] : plannerOccasions(conditionTree, birthDates, { from: now.getTime() + 1, limit });
  const goesOn = ahead.length === limit;
  const past = saved?.activatedAt
    ? plannerOccasions(conditionTree, birthDates, { from: saved.activatedAt, until: now }).slice(-ROWS_AHEAD)
    : [];
  const listed = new Map<string, FilledOccasion>();
  for (const one of [...past, ...(goesOn ? ahead.slice(0, rowsAhead) : ahead)])
    listed.set(one.key, { ...one, itemIds: [] });
  for (const filled of filledOccasions(schedule, birthDates)) listed.set(filled.key, filled);

  const keysOf = (occasions: FilledOccasion[]) => new Set(occasions.map(({ key }) => key));
  const unsent = keysOf(unsentOccasions(stock, birthDates));
  const waiting =
    saved && keysOf(waitingOccasions({ ...progressOf(saved), ...pick(schedule) }, birthDates, now));
  const rows = [...listed.values()]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .map((row): PlannerRow => {
      const isOpen = !isOver && row.at > now;
      if (row.itemIds.length === 0) return { ...row, isOpen, standing: isOpen ? 'empty' : 'skipped' };
      if (!unsent.has(row.key)) return { ...row, isOpen, standing: 'sent' };
      return { ...row, isOpen, standing: isOpen || waiting?.has(row.key) ? 'written' : 'missed' };
    });

  const settled = new Set([...rows.flatMap(({ itemIds }) => itemIds), ...stock.sentItemIds]);
  return {
    rows,
    unplacedIds: schedule.itemIds.filter((id) => !settled.has(id)),
    written: rows.filter(({ itemIds }) => itemIds.length > 0).length,
    empty: rows.filter(({ standing }) => standing === 'empty'),
    goesOn,
  };
}

const pick = ({ conditionTree, itemIds, ties }: Schedule) => ({ conditionTree, itemIds, ties });

/** "9 of 17 written". A day that passed with nothing for it no longer counts against its owner. */
export const progressWords = ({ written, empty, goesOn }: Planner): string =>
  goesOn ? `${written} written` : `${written} of ${written + empty.length} written`;

export const isOnBirthdays = ({ conditionTree }: Pick<Schedule, 'conditionTree'>) =>
  plannedRepeat(conditionTree)?.kind === 'birthdays';

/** An item to put in a package and, in a planner, the key of its occasion. */
export interface Addition {
  itemId: string;
  key?: string;
}

/** An item that is already inside keeps its place in the order, and moves to the new occasion. */
export const withAdditions = (
  { itemIds, ties }: Pick<Schedule, 'itemIds' | 'ties'>,
  additions: Addition[],
) => ({
  itemIds: [...new Set([...itemIds, ...additions.map(({ itemId }) => itemId)])],
  ties: {
    ...ties,
    ...Object.fromEntries(additions.flatMap(({ itemId, key }) => (key ? [[itemId, key]] : []))),
  },
});

/** Whether one item for each empty row of these planners would pass the plan's limit, and by what count. */
export function shortageOfItems(
  planners: { schedule: Schedule; saved?: Package }[],
  { plan, itemCount, people }: { plan: Plan; itemCount: number; people: Contents['peopleById'] },
  now: Date,
): { needed: number; room: number } | undefined {
  const needed = planners
    .filter(({ schedule }) => isPlanner(schedule))
    .map(({ schedule, saved }) => plannerOf(schedule, saved, people, now))
    .reduce((sum, { empty, goesOn }) => sum + (goesOn ? 0 : empty.length), 0);
  const room = Math.max(0, PLAN_LIMITS[plan].items - itemCount);
  return needed > room ? { needed, room } : undefined;
}
