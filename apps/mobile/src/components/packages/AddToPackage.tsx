import { type Item, type Package, type PlannerRow } from '@sealpost/client';
import { canMove, isPlanner } from '@sealpost/contract';
import { useState } from 'react';
import { Button, Card, Row, SectionHeading, Sheet, Text } from '@/components/kit';
import { useWaitingAdditions } from '@/hooks/useAdditions';
import { useContents } from '@/hooks/useContents';
import { openPlan } from '@/hooks/usePackagePlan';
import { addToPackage } from '@/store/additions';
import { LongCard } from './LongCard';
import { lookOf, STATE_LOOK } from './look';
import { countsOf } from './outlook';
import { OccasionChoice } from './planner/OccasionChoice';

/** On an item's own screen: puts it in a package, and in a planner on a day. */
export function AddToPackage({ item }: { item: Item }) {
  const packages = useContents((contents) => contents.packages);
  const joining = useWaitingAdditions().filter(({ itemId }) => itemId === item.id);
  const [choosing, setChoosing] = useState(false);
  const [planner, setPlanner] = useState<Package>();
  const isJoining = ({ id }: Package) => joining.some(({ packageId }) => packageId === id);
  const open = packages.filter(
    (one) => canMove(one.state, 'edit') && !one.itemIds.includes(item.id) && !isJoining(one),
  );

  function add({ id }: Package, row?: PlannerRow) {
    setChoosing(false);
    setPlanner(undefined);
    addToPackage(id, [{ itemId: item.id, key: row?.key }]);
  }

  return (
    <>
      {packages.filter(isJoining).map(({ id, name }) => (
        <Text key={id} variant="small" colour="muted">
          Not in “{name}” yet. It is added once it has uploaded and the server can be reached.
        </Text>
      ))}
      <Button
        variant="secondary"
        icon="gift-outline"
        label="Add to package"
        onPress={() => setChoosing(true)}
      />
      <Sheet title="Add to package" visible={choosing} onClose={() => setChoosing(false)}>
        {open.length > 0 && (
          <LongCard
            entries={open}
            renderRow={(one) => (
              <Row
                key={one.id}
                {...lookOf(one.conditionTree)}
                title={one.name}
                titleLines={2}
                subtitle={`${STATE_LOOK[one.state].label} · ${countsOf(one)}`}
                onPress={() => (isPlanner(one) ? setPlanner(one) : add(one))}
              />
            )}
          />
        )}
        {open.length > 0 && <SectionHeading small title="Or" />}
        <Card rows>
          <Row
            icon="add"
            title="Start a new package"
            onPress={() => {
              setChoosing(false);
              openPlan({ itemId: item.id });
            }}
          />
        </Card>
        {planner && (
          <OccasionChoice
            schedule={planner}
            saved={planner}
            onChoose={(row) => add(planner, row)}
            onClose={() => setPlanner(undefined)}
          />
        )}
      </Sheet>
    </>
  );
}
