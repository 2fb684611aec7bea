import { inNaturalOrder, type Item } from '@sealpost/client';
import { useIsFocused } from 'expo-router';
import { createContext, memo, startTransition, useContext, useMemo, useOptimistic, useState } from 'react';
import { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  Button,
  Choice,
  Divider,
  listWindow,
  SearchField,
  SectionHeading,
  Sheet,
  Text,
} from '@/components/kit';
import { useItems } from '@/hooks/useItems';
import { search } from '@/services/search';
import { ItemLines, ItemTile, LARGE_TILE } from './ItemTile';
import { useHasDraft } from './letters/drafts';
import { NewLetter, useWriting } from './letters/NewLetter';
import { PickedFilesSheet, useHasPickedFiles } from './adding/PickedFilesSheet';
import { UploadProgress } from './UploadProgress';
import { useAddMenu } from './useAddMenu';

const PLACE = 'for-package';

interface ItemPickerProps {
  visible: boolean;
  /** In the order in which they were picked. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
  title?: string;
  /** Items that are not offered. */
  hiddenIds?: string[];
  /** What to say of an item in place of its kind. */
  noteOn?: (item: Item) => string | undefined;
}

/** Reaches the rows past the list, so that a tick does not draw the list again. */
const Ticked = createContext<string[]>([]);

interface ItemChoiceProps {
  item: Item;
  note?: string;
  onToggle: (id: string, checked: boolean) => void;
}

const ItemChoice = memo(function ItemChoice({ item, note, onToggle }: ItemChoiceProps) {
  const checked = useContext(Ticked).includes(item.id);
  return (
    <Choice
      leading={<ItemTile item={item} size={LARGE_TILE} />}
      label={item.title}
      checked={checked}
      onChange={(ticked) => onToggle(item.id, ticked)}
    >
      <ItemLines item={item} note={note} />
      <UploadProgress itemId={item.id} />
    </Choice>
  );
});

function ItemChoices({
  selectedIds,
  onChange,
  onClose,
  title = 'Choose items',
  hiddenIds,
  noteOn,
}: ItemPickerProps) {
  const { items } = useItems();
  const [query, setQuery] = useState('');
  const letter = useWriting(PLACE);
  const shown = useMemo(
    () => search(items, query, (item) => item.title).filter(({ id }) => !hiddenIds?.includes(id)),
    [items, query, hiddenIds],
  );
  const [tickedIds, showTicked] = useOptimistic(selectedIds);
  const add = useAddMenu(letter.start);

  // A tick shows at once, and the screen under the sheet follows.
  const toggle = useLatestCallback((id: string, checked: boolean) =>
    startTransition(() => {
      const ids = checked ? [...tickedIds, id] : tickedIds.filter((other) => other !== id);
      showTicked(ids);
      onChange(ids);
    }),
  );

  // An item with a note, such as that it would move from another day, is ticked only on purpose.
  const plain = shown.filter((item) => !item.damaged && !noteOn?.(item));
  const ticked = new Set(tickedIds);
  const unticked = plain.filter(({ id }) => !ticked.has(id));

  /** Acts on what the search has found, and leaves every other tick as it is. */
  function toggleAll() {
    const shownIds = new Set(shown.map(({ id }) => id));
    onChange(
      unticked.length > 0
        ? [...tickedIds, ...inNaturalOrder(unticked, (item) => item.title).map(({ id }) => id)]
        : tickedIds.filter((id) => !shownIds.has(id)),
    );
  }

  function selectNew(itemIds: string[]) {
    setQuery('');
    onChange([...tickedIds, ...itemIds]);
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={
        <Button
          label={tickedIds.length > 0 ? `Done (${tickedIds.length})` : 'Done'}
          aria-label="Done"
          onPress={onClose}
        />
      }
    >
      <Button variant="secondary" compact icon="add" label="New message or file" onPress={add.open} />
      {add.progress}
      {items.length > 0 && <SearchField label="Search titles" value={query} onChangeText={setQuery} />}
      {plain.length > 1 && (
        <SectionHeading
          small
          title={query ? `${shown.length} found` : `${shown.length} items`}
          action={{ label: unticked.length > 0 ? 'Select all' : 'Select none', onPress: toggleAll }}
        />
      )}
      <Ticked value={tickedIds}>
        <FlatList
          data={shown}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          {...listWindow}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text colour="muted" centred>
              {items.length > 0
                ? query
                  ? 'No title matches.'
                  : 'Your vault has nothing else to add.'
                : 'Your vault is empty — add a file or write a message.'}
            </Text>
          }
          renderItem={({ item }) => <ItemChoice item={item} note={noteOn?.(item)} onToggle={toggle} />}
        />
      </Ticked>
      {add.menu}
      {letter.writing && (
        <NewLetter vacating place={PLACE} onSaved={(itemId) => selectNew([itemId])} onClose={letter.stop} />
      )}
      <PickedFilesSheet onAdded={selectNew} />
    </Sheet>
  );
}

/** Chooses items for a package, and adds new ones in place. It reopens by itself if a lock cut an addition short. */
export function ItemPicker(props: ItemPickerProps) {
  const hasPickedFiles = useHasPickedFiles();
  const hasDraft = useHasDraft(PLACE);
  const focused = useIsFocused();
  const [resumed, setResumed] = useState(false);
  if (!props.visible && !resumed && (hasPickedFiles || (hasDraft && focused))) setResumed(true);
  if (!props.visible && !resumed) return null;
  return (
    <ItemChoices
      {...props}
      onClose={() => {
        setResumed(false);
        props.onClose();
      }}
    />
  );
}
