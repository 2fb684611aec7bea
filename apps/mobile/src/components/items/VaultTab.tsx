import type { ItemType } from '@sealpost/contract';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { EmptyState, FilterChips, ListScreen, Notice, SearchField, SectionHeading } from '@/components/kit';
import { Chosen } from '@/components/navigation/ListAndDetail';
import { useItems, usePackagesByItem } from '@/hooks/useItems';
import { pageProblem } from '@/services/items/pageProblem';
import { search } from '@/services/search';
import { ItemCard } from './ItemCard';
import { itemLook } from './itemLook';
import { UnfinishedLetters } from './letters/UnfinishedLetters';
import { PickedFilesSheet } from './adding/PickedFilesSheet';
import { UnsavedEdits } from './UnsavedEdits';
import { UsageCard } from './UsageCard';
import { useAddMenu } from './useAddMenu';

type Filter = ItemType | 'all';

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...(['message', 'photo', 'video', 'document', 'file'] as const).map((type) => ({
    value: type,
    label: `${itemLook(type).label}s`,
  })),
];

export function VaultTab() {
  const { items } = useItems();
  const packagesByItem = usePackagesByItem();
  const [filter, setFilter] = useState<Filter>('all');
  const [query, setQuery] = useState('');
  const shown = useMemo(
    () =>
      search(
        filter === 'all' ? items : items.filter(({ type }) => type === filter),
        query,
        ({ title }) => title,
      ),
    [items, filter, query],
  );

  function showAll() {
    setFilter('all');
    setQuery('');
  }

  const add = useAddMenu(() => {
    showAll();
    router.push('/item/new');
  });

  return (
    <>
      <ListScreen
        title="Vault"
        data={shown}
        extraData={packagesByItem}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Chosen kind="item" id={item.id}>
            <ItemCard item={item} packages={packagesByItem.get(item.id)} />
          </Chosen>
        )}
        header={
          <>
            {pageProblem && (
              <Notice kind="warning" title="This address is not secure">
                {pageProblem}
              </Notice>
            )}
            <UnsavedEdits />
            <UsageCard />
            <UnfinishedLetters />
            {items.length > 0 && (
              <>
                <FilterChips label="Type of item" options={FILTERS} value={filter} onChange={setFilter} />
                <SearchField label="Search titles" value={query} onChangeText={setQuery} />
              </>
            )}
            <SectionHeading
              title="Your items"
              action={{ label: 'Add', icon: 'add', 'aria-label': 'Add item', onPress: add.open }}
            />
            {add.progress}
          </>
        }
        empty={
          items.length === 0 ? (
            <EmptyState
              icon="lock-closed-outline"
              title="Your vault is empty — add a file or write a message."
              message="Everything is encrypted on this device before it is uploaded."
              action={{ label: 'Add your first item', icon: 'add', onPress: add.open }}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title="Nothing matches"
              message="Try another word or type."
              action={{ label: 'Show everything', onPress: showAll }}
            />
          )
        }
      />
      {add.menu}
      <PickedFilesSheet onAdded={showAll} />
    </>
  );
}
