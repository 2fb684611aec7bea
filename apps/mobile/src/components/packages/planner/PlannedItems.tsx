import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemLines, ItemTile, UploadProgress } from '@/components/items';
import { Card, IconButton, Row, space, StateChip } from '@/components/kit';
import { useCrowded } from '@/hooks/useCrowded';
import { useItems } from '@/hooks/useItems';

interface PlannedItemsProps {
  itemIds: string[];
  sentItemIds: string[];
  /** Left out where the planner can no longer be changed. */
  changes?: { onMove: (itemId: string) => void; onRemove: (itemId: string) => void };
  /** Called before an item's own screen opens. */
  onLeave?: () => void;
  children?: ReactNode;
}

/** Some of a planner's items. Each opens, and one that has not been sent can be moved or taken out. */
export function PlannedItems({ itemIds, sentItemIds, changes, onLeave, children }: PlannedItemsProps) {
  const { itemsById } = useItems();
  const crowded = useCrowded();
  return (
    <Card rows>
      {itemIds
        .flatMap((id) => itemsById.get(id) ?? [])
        .map((item) => {
          const isSent = sentItemIds.includes(item.id);
          return (
            <Row
              key={item.id}
              leading={<ItemTile item={item} />}
              title={item.title}
              titleLines={3}
              trailing={isSent ? <StateChip label="Sent" tone="success" /> : undefined}
              onPress={() => {
                onLeave?.();
                router.push(`/item/${item.id}`);
              }}
              action={
                changes &&
                !isSent && (
                  <View style={[styles.controls, crowded && styles.stacked]}>
                    <IconButton
                      icon="calendar-outline"
                      colour="primary"
                      label={`Choose a day for ${item.title}`}
                      onPress={() => changes.onMove(item.id)}
                    />
                    <IconButton
                      icon="close"
                      colour="muted"
                      label={`Remove ${item.title}`}
                      onPress={() => changes.onRemove(item.id)}
                    />
                  </View>
                )
              }
            >
              <ItemLines item={item} />
              <UploadProgress itemId={item.id} />
            </Row>
          );
        })}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginRight: -space.md },
  stacked: { flexDirection: 'column' },
});
