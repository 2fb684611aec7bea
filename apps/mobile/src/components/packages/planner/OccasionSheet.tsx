import { occasionName, promptFor, suggestedTitleFor, type Item, type PlannerRow } from '@sealpost/client';
import { formatDate } from '@sealpost/conditions';
import * as z from 'zod';
import { ItemPicker, NewLetter, useCanAdd, useHasDraft } from '@/components/items';
import { Button, Notice, Row, Sheet, Text } from '@/components/kit';
import { OccasionChoice } from './OccasionChoice';
import { PlannedItems } from './PlannedItems';
import { placeOnDay, type PlannerEditing } from './editing';

/** What is open over a planner. It outlasts a lock, so that a letter or a picked file keeps its day. */
export const taskSchema = z.discriminatedUnion('view', [
  z.object({ view: z.enum(['letter', 'contents']), key: z.string() }),
  z.object({ view: z.literal('picker'), key: z.string(), pickedIds: z.array(z.string()) }),
  z.object({ view: z.literal('move'), itemId: z.string() }),
]);
export type Task = z.infer<typeof taskSchema>;

interface OccasionSheetProps extends PlannerEditing {
  task: Task;
  rows: PlannerRow[];
  /** Whose birthdays they are. */
  name?: string;
  onTask: (task?: Task) => void;
}

export function OccasionSheet({ task, rows, name, onTask, ...editing }: OccasionSheetProps) {
  const { packageId, schedule, saved, onAdd, onRemove } = editing;
  const canAdd = useCanAdd();
  const hasDraft = useHasDraft(placeOnDay(packageId, 'key' in task ? task.key : ''));
  const close = () => onTask(undefined);

  if (task.view === 'move') {
    const move = ({ key }: PlannerRow) => {
      onAdd([{ itemId: task.itemId, key }]);
      close();
    };
    return <OccasionChoice schedule={schedule} saved={saved} onChoose={move} onClose={close} />;
  }

  const row = rows.find(({ key }) => key === task.key);
  if (!row) return null;
  const { key } = row;
  const sentItemIds = saved?.sentItemIds ?? [];
  const title = name && row.age !== undefined ? `${name} turns ${row.age}` : occasionName(row);
  const day = <Text colour="muted">{formatDate(row.date, 'weekday')}</Text>;
  const pick = () => onTask({ view: 'picker', key, pickedIds: [] });

  if (task.view === 'picker') {
    function noteOn({ id }: Item) {
      const other = rows.find(({ itemIds }) => itemIds.includes(id));
      return other && `Moves here from ${occasionName(other).replace('Age', 'age')}`;
    }
    return (
      <ItemPicker
        visible
        title={title}
        selectedIds={task.pickedIds}
        hiddenIds={[...row.itemIds, ...sentItemIds]}
        noteOn={noteOn}
        onChange={(pickedIds) => onTask({ ...task, pickedIds })}
        onClose={() => {
          if (task.pickedIds.length > 0) onAdd(task.pickedIds.map((itemId) => ({ itemId, key })));
          close();
        }}
      />
    );
  }

  if (task.view === 'letter') {
    return (
      <NewLetter
        place={placeOnDay(packageId, key)}
        heading={title}
        prompt={promptFor(row)}
        suggestedTitle={row.itemIds.length === 0 ? suggestedTitleFor(row) : undefined}
        otherAction={
          <Button
            variant="text"
            compact
            icon="images-outline"
            label="Add a photo, video or file"
            onPress={pick}
          />
        }
        onSaved={(itemId) => onAdd([{ itemId, key }])}
        onClose={close}
      >
        {day}
      </NewLetter>
    );
  }

  const canChange = saved?.state !== 'delivered';
  return (
    <Sheet title={title} onClose={close} footer={<Button label="Done" onPress={close} />}>
      {day}
      {row.standing === 'missed' && (
        <Notice kind="warning">
          This day has passed, so what was not sent will not go by itself.
          {canChange && ' You can choose a later day for it.'}
        </Notice>
      )}
      <PlannedItems
        itemIds={row.itemIds}
        sentItemIds={sentItemIds}
        onLeave={close}
        changes={canChange ? { onMove: (itemId) => onTask({ view: 'move', itemId }), onRemove } : undefined}
      >
        {row.isOpen && (
          <Row
            icon="create-outline"
            title={hasDraft ? 'Finish your letter' : 'Write a letter'}
            onPress={() => canAdd() && onTask({ view: 'letter', key })}
          />
        )}
        {row.isOpen && <Row icon="add" title="Add a photo, video or file" onPress={pick} />}
      </PlannedItems>
    </Sheet>
  );
}
