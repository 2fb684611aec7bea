import { useMemo, useState } from 'react';
import { EmptyState, ListScreen, SearchField, SectionHeading } from '@/components/kit';
import { Chosen } from '@/components/navigation/ListAndDetail';
import { useAddingPerson } from '@/hooks/useAddingPerson';
import { useContents } from '@/hooks/useContents';
import { searchPeople } from '@/services/personWords';
import { PersonCard } from './PersonCard';
import { PersonSheet } from './PersonSheet';

export function PeopleList() {
  const people = useContents((contents) => contents.people);
  const adding = useAddingPerson();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchPeople(people, query), [people, query]);

  const header = people.length > 0 && (
    <>
      <SearchField label="Search people" value={query} onChangeText={setQuery} />
      <SectionHeading
        title={found.length === 1 ? '1 person' : `${found.length} people`}
        action={{ label: 'Add', 'aria-label': 'Add a person', icon: 'add', onPress: adding.open }}
      />
    </>
  );
  const empty =
    people.length > 0 ? (
      <EmptyState icon="search-outline" title="Nobody matches" message="Try part of a name or an address." />
    ) : (
      <EmptyState
        icon="people-outline"
        title="Who are you writing to?"
        message="Add the people who should receive your packages. They need no app and no account."
        action={{ label: 'Add a person', icon: 'add', onPress: adding.open }}
      />
    );

  return (
    <>
      <ListScreen
        title="People"
        header={header}
        empty={empty}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Chosen kind="person" id={item.id}>
            <PersonCard person={item} />
          </Chosen>
        )}
      />
      <PersonSheet visible={adding.visible} onClose={adding.close} />
    </>
  );
}
