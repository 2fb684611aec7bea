import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemLines, ItemTile, UploadProgress } from '@/components/items';
import { Column, IconButton, Row, SectionHeading, space } from '@/components/kit';
import { useItems } from '@/hooks/useItems';
import { LongCard } from '../LongCard';
import { WriteLetter } from './WriteLetter';

interface ItemOrderProps {
  title: string;
  /** Names the button that opens the vault, where a screen has several such lists. */
  addLabel?: string;
  writeLabel?: string;
  /** Tells this list from every other. */
  place: string;
  /** By item id, when it goes. */
  turns?: ReadonlyMap<string, string>;
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
  onAdd: () => void;
}

/** The items of a package, in the order in which they are shown and, one at a time, sent. */
export function ItemOrder(props: ItemOrderProps) {
  const { title, addLabel = 'Add items', writeLabel, place, turns, itemIds, onChange, onAdd } = props;
  const { itemsById } = useItems();
  const [ordering, setOrdering] = useState(false);
  const items = itemIds.flatMap((id) => itemsById.get(id) ?? []);
  const ids = items.map(({ id }) => id);
  const canOrder = items.length > 1;

  function move(from: number, step: number) {
    const moved = [...ids];
    moved.splice(from + step, 0, ...moved.splice(from, 1));
    onChange(moved);
  }

  return (
    <Column>
      <SectionHeading
        title={title}
        action={
          canOrder
            ? { label: ordering ? 'Done' : 'Reorder', onPress: () => setOrdering(!ordering) }
            : undefined
        }
      />
      <LongCard
        entries={items}
        renderRow={(item, index) => (
          <Row
            key={item.id}
            leading={<ItemTile item={item} />}
            title={item.title}
            titleLines={2}
            action={
              <View style={styles.controls}>
                {ordering && canOrder ? (
                  <>
                    <IconButton
                      icon="arrow-up"
                      colour="primary"
                      label={`Move ${item.title} up`}
                      disabled={index === 0}
                      onPress={() => move(index, -1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      colour="primary"
                      label={`Move ${item.title} down`}
                      disabled={index === items.length - 1}
                      onPress={() => move(index, 1)}
                    />
                  </>
                ) : (
                  <IconButton
                    icon="close"
                    colour="muted"
                    label={`Remove ${item.title}`}
                    onPress={() => onChange(ids.filter((id) => id !== item.id))}
                  />
                )}
              </View>
            }
          >
            <ItemLines item={item} note={turns?.get(item.id)} />
            <UploadProgress itemId={item.id} />
          </Row>
        )}
      >
        <WriteLetter place={place} label={writeLabel} onSaved={(itemId) => onChange([...ids, itemId])} />
        <Row
          icon="add"
          title={addLabel}
          aria-label={addLabel}
          subtitle={items.length === 0 ? 'Photos, files, or anything in your vault' : undefined}
          onPress={onAdd}
        />
      </LongCard>
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', marginRight: -space.md } });
