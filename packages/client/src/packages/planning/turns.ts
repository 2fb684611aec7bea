// Which item goes when, in a repeat that does not send everything each time.
import { countOf, factsOf, formatDay, needs, repeatsIn, upcomingDeliveries } from '@sealpost/conditions';
import { frequencyOf, isPlanner, unsentItems, type Schedule } from '@sealpost/contract';
import type { Contents, Package } from '../../vault/contents';
import { conditionContext, itemsByMoment } from '../outlook';

type People = Contents['peopleById'];

const ORDINALS = [
  'First',
  'Second',
  'Third',
  'Fourth',
  'Fifth',
  'Sixth',
  'Seventh',
  'Eighth',
  'Ninth',
  'Tenth',
];
const UNITS = { weekly: 'week', monthly: 'month', yearly: 'year' };
/** More than anyone scrolls through. */
const MOST_DATED = 120;

function undatedTurn({ conditionTree }: Schedule, index: number): string {
  const [repeat] = repeatsIn(conditionTree);
  const isAfterDeath = needs(conditionTree, 'death');
  const isAnniversary = isAfterDeath && repeat?.kind === 'recurring' && repeat.params.frequency === 'yearly';
  const noun = isAnniversary ? 'anniversary' : repeat?.kind === 'birthdays' ? 'birthday' : 'send';
  const turn = ORDINALS[index] ? `${ORDINALS[index]} ${noun}` : `On ${noun} number ${index + 1}`;
  return isAfterDeath ? `${turn} after you’re gone` : turn;
}

/** For a repeat that sends one item at a time: by id, when each unsent one goes, as a date where that is known. */
export function turnsOf(schedule: Schedule, saved: Package | undefined, people: People, now: Date) {
  const { conditionTree, repeatContents } = schedule;
  const [repeat] = repeatsIn(conditionTree);
  if (!repeat || repeatContents !== 'next' || saved?.state === 'delivered') return new Map<string, string>();
  const queue = unsentItems({ ...schedule, sentItemIds: saved?.sentItemIds ?? [] });
  const facts = factsOf(conditionContext(people, [], now, saved, schedule));
  const dates = upcomingDeliveries(conditionTree, facts, Math.min(queue.length, MOST_DATED));
  const endsFirst = dates.length > 0 && dates.length < MOST_DATED;
  return new Map(
    queue.map((id, index) => {
      const at = dates[index];
      if (at) return [id, `Goes on ${formatDay(at, repeat.params.timeZone)}`];
      return [id, endsFirst ? 'The repeat ends before its turn' : undatedTurn(schedule, index)];
    }),
  );
}

/** An owner who has died can add nothing, so they are told now how long one item at a time lasts. */
export function howLongItLasts(schedule: Schedule): string | undefined {
  const { length } = schedule.itemIds;
  const [repeat, another] = repeatsIn(schedule.conditionTree);
  if (!repeat || another || schedule.repeatContents !== 'next' || length === 0) return undefined;
  return `What is inside lasts ${countOf(length, UNITS[frequencyOf(repeat)])}. After that, nothing goes unless you add more.`;
}

/** What a planner sends at this moment. Undefined for any other package. */
export const plannedFor = (planned: Package, at: Date, people: People): string[] | undefined =>
  isPlanner(planned) ? itemsByMoment(planned, people).get(at.getTime()) : undefined;
