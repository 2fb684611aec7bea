// What other screens say of a planner.
import { occasionName, plannedFor, progressWords, titlesOf, type Package } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import type { Schedule } from '@sealpost/contract';
import { Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useItems } from '@/hooks/useItems';
import { PlannerProgress } from './PlannerProgress';
import { usePlanner } from './usePlanner';

const MOST_LINES = 5;

/** "9 of 17 written", inside a line of text. */
export const WrittenCount = ({ planned }: { planned: Package }) =>
  progressWords(usePlanner(planned, planned));

/** What goes at this moment, if the package is a planner. */
export function PlannedTitles({ planned, at }: { planned: Package; at: Date }) {
  const people = useContents(({ peopleById }) => peopleById);
  const items = useContents(({ itemsById }) => itemsById);
  const itemIds = plannedFor(planned, at, people);
  return itemIds ? <Text variant="label">{titlesOf(itemIds, items)}</Text> : null;
}

/** For the last look before activation. */
export function PlannerDigest({ schedule }: { schedule: Schedule }) {
  const planner = usePlanner(schedule);
  const { itemsById } = useItems();
  const written = planner.rows.filter(({ standing }) => standing === 'written');
  return (
    <>
      <PlannerProgress planner={planner} />
      {written.slice(0, MOST_LINES).map((row) => (
        <Text key={row.key} variant="small">
          <Text variant="label">{occasionName(row)}</Text> {titlesOf(row.itemIds, itemsById)}
        </Text>
      ))}
      <Text variant="small" colour="muted">
        {written.length > MOST_LINES && `And ${countOf(written.length - MOST_LINES, 'more day')}. `}
        Each goes on its own day, or not at all.
        {planner.empty.length > 0 && ' You can write the rest after you activate.'}
      </Text>
    </>
  );
}
