import { isOnBirthdays, occasionName, type Package, type PlannerRow } from '@sealpost/client';
import { countOf, formatDate } from '@sealpost/conditions';
import type { Schedule } from '@sealpost/contract';
import { Card, Row, Sheet, Text } from '@/components/kit';
import { OccasionMark } from './OccasionMark';
import { usePlanner } from './usePlanner';

interface OccasionChoiceProps {
  schedule: Schedule;
  saved?: Package;
  onChoose: (row: PlannerRow) => void;
  onClose: () => void;
}

/** Asks on which of a planner's coming days an item is to go. */
export function OccasionChoice({ schedule, saved, onChoose, onClose }: OccasionChoiceProps) {
  const rows = usePlanner(schedule, saved).rows.filter(({ isOpen }) => isOpen);
  return (
    <Sheet title={isOnBirthdays(schedule) ? 'For which birthday?' : 'For which day?'} onClose={onClose}>
      {rows.length === 0 ? (
        <Text colour="muted">This planner has no days left. Change its conditions to add some.</Text>
      ) : (
        <Card rows>
          {rows.map((row) => (
            <Row
              key={row.key}
              leading={<OccasionMark row={row} />}
              title={occasionName(row)}
              subtitle={[
                row.age !== undefined && formatDate(row.date),
                row.itemIds.length > 0 ? countOf(row.itemIds.length, 'item') : 'Nothing yet',
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onChoose(row)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
