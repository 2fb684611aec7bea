import { occasionName, type Package } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { router } from 'expo-router';
import { Button, Card, Text } from '@/components/kit';
import { useWaitingAdditions } from '@/hooks/useAdditions';
import { PlannerProgress } from './PlannerProgress';
import { usePlanner } from './usePlanner';

/** On a package's page: how far its planner has got, and the way into it. */
export function PlannerCard({ planned }: { planned: Package }) {
  const planner = usePlanner(planned, planned);
  const waiting = useWaitingAdditions(planned.id);
  const [toWrite] = planner.empty;
  const missed = planner.rows.filter(({ standing }) => standing === 'missed');
  const lines = [
    toWrite && `Next to write: ${occasionName(toWrite).replace('Age', 'age')}.`,
    waiting.length > 0 && `${countOf(waiting.length, 'item')} not in the plan yet.`,
    missed.length > 0 && `${countOf(missed.length, 'day')} passed without being sent.`,
    planner.unplacedIds.length > 0 && `${countOf(planner.unplacedIds.length, 'item')} with no day to go on.`,
  ].filter(Boolean);
  return (
    <Card>
      <PlannerProgress planner={planner} />
      {lines.length > 0 && (
        <Text variant="small" colour="muted">
          {lines.join(' ')}
        </Text>
      )}
      <Button
        variant={toWrite ? 'primary' : 'secondary'}
        icon="calendar-outline"
        label="Open the planner"
        onPress={() => router.push(`/package/${planned.id}/planner`)}
      />
    </Card>
  );
}
