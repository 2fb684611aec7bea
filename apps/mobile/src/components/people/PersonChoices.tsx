import type { Person } from '@sealpost/client';
import { useState } from 'react';
import { Avatar, Button, Card, Choice, Column, SearchField, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { ageLine, mailLine, searchPeople } from '@/services/personWords';

const SEARCH_FROM = 8;
const PAGE = 20;

export interface PersonChoicesProps {
  people: Person[];
  selectedIds: readonly string[];
  onChange: (ids: string[]) => void;
  single?: boolean;
  label?: string;
}

/** Sits inside a screen that scrolls, so it draws a page at a time instead of being a list of its own. */
export function PersonChoices({
  people,
  selectedIds,
  onChange,
  single,
  label = 'People',
}: PersonChoicesProps) {
  const peopleById = useContents((contents) => contents.peopleById);
  const now = useNow();
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(PAGE);
  if (people.length === 0) return null;

  const found = searchPeople(people, query);
  // Whoever is chosen stays in sight, however far down the list they are.
  const shown = found.filter(({ id }, index) => index < count || selectedIds.includes(id));
  const toggle = (id: string, checked: boolean) =>
    onChange(single ? [id] : checked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id));

  return (
    <Column gap="sm">
      {people.length >= SEARCH_FROM && (
        <SearchField label="Search people" value={query} onChangeText={setQuery} />
      )}
      {shown.length === 0 ? (
        <Text colour="muted">Nobody matches “{query}”.</Text>
      ) : (
        <Card rows role={single ? 'radiogroup' : 'group'} aria-label={label}>
          {shown.map((person) => (
            <Choice
              key={person.id}
              kind={single ? 'radio' : 'checkbox'}
              leading={<Avatar name={person.name} />}
              label={person.name}
              hint={[ageLine(person, now), mailLine(person, peopleById)].filter(Boolean).join(' · ')}
              checked={selectedIds.includes(person.id)}
              onChange={(checked) => toggle(person.id, checked)}
            />
          ))}
        </Card>
      )}
      {shown.length < found.length && (
        <Button variant="text" compact label="Show more people" onPress={() => setCount(count + PAGE)} />
      )}
    </Column>
  );
}
