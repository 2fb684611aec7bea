// Which of a package's items a send holds, and whether they can run out.
import {
  type FilledOccasion,
  isPlanner,
  plannedSends,
  type Schedule,
  type Stock,
  unsentItems,
  unsentOccasions,
} from './planner';
import { type BirthDates, factsAt, type Progress, repeats } from './progress';
import { Refusal } from './refusal';

export const canRunOut = (planned: Pick<Schedule, 'conditionTree' | 'repeatContents'>) =>
  repeats(planned) && planned.repeatContents !== 'everything';

/** A planner's unsent occasions that can still go: those to come, and those that are overdue. */
export function waitingOccasions(planned: Progress, birthDates: BirthDates, now: Date): FilledOccasion[] {
  if (planned.state === 'delivered') return [];
  const coming = planned.state === 'active' ? plannedSends(planned, factsAt(planned, birthDates, now)) : [];
  return [
    ...coming.filter(({ at }) => at <= now),
    ...unsentOccasions(planned, birthDates).filter(({ at }) => at > now),
  ];
}

/** What a send would hold now. It may be nothing. */
export function itemsToSend(planned: Progress, birthDates: BirthDates, now: Date): string[] {
  if (isPlanner(planned)) return waitingOccasions(planned, birthDates, now)[0]?.itemIds ?? [];
  if (!canRunOut(planned)) return planned.itemIds;
  return unsentItems(planned).slice(0, planned.repeatContents === 'next' ? 1 : undefined);
}

/** The most sends that could still hold something, if nothing were added. */
export function sendsLeft(planned: Stock): number {
  if (!canRunOut(planned)) return Infinity;
  const { length } = unsentItems(planned);
  return planned.repeatContents === 'new' ? Math.min(1, length) : length;
}

export const nothingNew = (planned: Schedule) =>
  new Refusal(
    'wrong_state',
    {},
    isPlanner(planned)
      ? 'Nothing is planned for any day to come. Write for one first.'
      : 'Everything in this package has already been sent. Add something new first.',
  );
