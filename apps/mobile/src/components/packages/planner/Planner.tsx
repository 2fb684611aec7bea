import { occasionName, ROWS_AHEAD, type PlannerRow } from '@sealpost/client';
import { NEEDS_PLANNED_REPEAT, plannedRepeat } from '@sealpost/contract';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCanAdd, useDraftSubjects } from '@/components/items';
import { Button, Card, Column, Notice, SectionHeading, Text, useDraft } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { placeOnDay, type PlannerEditing } from './editing';
import { OccasionRow } from './OccasionRow';
import { OccasionSheet, taskSchema, type Task } from './OccasionSheet';
import { PlannedItems } from './PlannedItems';
import { PlannerProgress } from './PlannerProgress';
import { usePlanner } from './usePlanner';

interface PlannerProps extends PlannerEditing {
  /** Items that are on their way into the package. */
  waitingIds?: string[];
  /** Notices, between the head and the rows. */
  children?: ReactNode;
}

function encouragement(written: number, left: number, day: string): string {
  if (left === 0) return `Every ${day} to come has something from you. You can always add to one.`;
  if (written === 0) return `Start with any ${day}. A few lines are enough, and the rest can wait.`;
  if (left === 1) return `Just one ${day} to go.`;
  return `Come back whenever you like. A ${day} with nothing is skipped, and we remind you before it.`;
}

/** A row for each occasion of a repeat, each with its own items. Give it a `key` if the package can change. */
export function Planner({ waitingIds = [], children, ...editing }: PlannerProps) {
  const { packageId, schedule, saved, onRemove } = editing;
  const people = useContents(({ peopleById }) => peopleById);
  const canAdd = useCanAdd();
  const drafts = useDraftSubjects();
  const focused = useIsFocused();
  const [rowsAhead, setRowsAhead] = useState(ROWS_AHEAD);
  const planner = usePlanner(schedule, saved, rowsAhead);
  const { rows, unplacedIds, written, empty, goesOn } = planner;
  const { draft: task, setDraft, discard } = useDraft(`planner:${packageId}`, taskSchema.nullable(), null);

  function setTask(next?: Task) {
    setDraft(next ?? null);
    if (!next) discard();
  }

  function open({ key, standing }: PlannerRow) {
    // A full vault can still give a day something that it already holds.
    setTask({ view: standing === 'empty' && canAdd() ? 'letter' : 'contents', key });
  }

  const repeat = plannedRepeat(schedule.conditionTree);
  const name = repeat?.kind === 'birthdays' ? people.get(repeat.params.recipientId)?.name : undefined;
  const day = name ? 'birthday' : 'day';
  const next = rows.find(({ isOpen }) => isOpen);
  const [toWrite] = empty;

  return (
    <>
      {rows.length === 0 ? (
        <Notice kind="warning" title="There are no days to plan yet">
          {repeat ? 'They appear once its conditions are complete.' : NEEDS_PLANNED_REPEAT}
        </Notice>
      ) : (
        <Card>
          <PlannerProgress large planner={planner} />
          {next && (
            <Text variant="small" colour="muted">
              {encouragement(written, goesOn ? Infinity : empty.length, day)}
            </Text>
          )}
          {toWrite && (
            <Button
              variant="secondary"
              icon="create-outline"
              label={`Write for ${occasionName(toWrite).replace('Age', 'age')}`}
              onPress={() => open(toWrite)}
            />
          )}
        </Card>
      )}
      {children}
      {unplacedIds.length > 0 && (
        <Column>
          <SectionHeading title={`Not on any ${day}`} />
          <Text variant="small" colour="muted">
            These will not be sent until you choose a {day} for them.
          </Text>
          <PlannedItems
            itemIds={unplacedIds}
            sentItemIds={[]}
            changes={next && { onMove: (itemId) => setTask({ view: 'move', itemId }), onRemove }}
          />
        </Column>
      )}
      {rows.length > 0 && (
        <Card rows>
          {rows.map((row) => (
            <OccasionRow
              key={row.key}
              row={row}
              isNext={row === next}
              isWaiting={row.itemIds.some((id) => waitingIds.includes(id))}
              hasDraft={row.isOpen && drafts.includes(placeOnDay(packageId, row.key))}
              onPress={() => open(row)}
            />
          ))}
          {goesOn && (
            <Button
              variant="text"
              compact
              label={`Show more ${day}s`}
              onPress={() => setRowsAhead(rowsAhead + ROWS_AHEAD)}
            />
          )}
        </Card>
      )}
      {task && focused && <OccasionSheet {...editing} task={task} rows={rows} name={name} onTask={setTask} />}
    </>
  );
}
