import { peopleWith, soonestFirst, type Package } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { PACKAGE_STATES, type PackageState } from '@sealpost/contract';
import { useDeferredValue, useMemo, useState } from 'react';
import { EmptyState, FilterChips, ListScreen, SearchField, SectionHeading } from '@/components/kit';
import { Chosen } from '@/components/navigation/ListAndDetail';
import { useContents } from '@/hooks/useContents';
import { openPlan } from '@/hooks/usePackagePlan';
import { search } from '@/services/search';
import { STATE_LOOK } from '../look';
import { PackageCard } from '../PackageCard';
import { UnfinishedPlans } from './UnfinishedPlans';
import { YearsAheadCard } from './YearsAheadCard';
import { HeldEvents } from '@/components/events/PackageEvents';
import { ArrivalLine } from '../WillItArrive';

const create = { label: 'Create package', icon: 'add', onPress: () => openPlan() } as const;
const renderPackage = ({ item }: { item: Package }) => (
  <Chosen kind="package" id={item.id}>
    <PackageCard planned={item} />
  </Chosen>
);

export function PackageList() {
  const packages = useContents((contents) => contents.packages);
  const people = useContents(({ peopleById }) => peopleById);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<PackageState | 'all'>('all');

  const states = PACKAGE_STATES.filter((state) => packages.some((planned) => planned.state === state));
  const filter = chosen !== 'all' && states.length > 1 && states.includes(chosen) ? chosen : 'all';
  const shownState = useDeferredValue(filter);
  const sorted = useMemo(() => soonestFirst(packages, people), [packages, people]);
  const shown = useMemo(() => {
    const inState = sorted.filter(({ state }) => shownState === 'all' || state === shownState);
    return search(inState, query, ({ name, recipientIds }) =>
      [name, ...peopleWith(recipientIds, people).map((person) => person.name)].join(' '),
    );
  }, [sorted, shownState, query, people]);

  function showAll() {
    setQuery('');
    setChosen('all');
  }

  return (
    <ListScreen
      title="Packages"
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={renderPackage}
      initialNumToRender={4}
      header={
        <>
          <HeldEvents />
          <UnfinishedPlans />
          <YearsAheadCard />
          <ArrivalLine />
          {packages.length > 0 && (
            <>
              <SearchField label="Search packages and people" value={query} onChangeText={setQuery} />
              {states.length > 1 && (
                <FilterChips
                  label="State"
                  value={filter}
                  onChange={setChosen}
                  options={[
                    { value: 'all', label: 'All' },
                    ...states.map((value) => ({
                      value,
                      label: value === 'delivered' ? 'Finished' : STATE_LOOK[value].label,
                    })),
                  ]}
                />
              )}
              <SectionHeading title={countOf(shown.length, 'package')} action={create} />
            </>
          )}
        </>
      }
      empty={
        packages.length === 0 ? (
          <EmptyState
            icon="gift-outline"
            tone="accent"
            title="Nothing on its way yet"
            message="A package is what you want someone to have, and the day they get it: next week, at 18, or after you’re gone."
            action={create}
          />
        ) : (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="No package matches"
            message="Search by the name of a package, or of someone who gets it."
            action={{ label: 'Show all packages', onPress: showAll }}
          />
        )
      }
    />
  );
}
