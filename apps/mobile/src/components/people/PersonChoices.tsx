import type { Person } from '@sealpost/client';
import { memo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Avatar, Button, Card, Choice, Column, SearchField, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { ageLine, mailLine, searchPeople } from '@/services/personWords';

const SEARCH_FROM = 8;
const PAGE = 12;

export interface PersonChoicesProps {
  people: Person[];
  selectedIds: readonly string[];
  onChange: (ids: string[]) => void;
  single?: boolean;
  label?: string;
}

interface PersonChoiceProps {
  person: Person;
  single?: boolean;
  checked: boolean;
  onToggle: (id: string, checked: boolean) => void;
}

const PersonChoice = memo(function PersonChoice({ person, single, checked, onToggle }: PersonChoiceProps) {
  const mail = useContents(({ peopleById }) => mailLine(person, peopleById));
  const now = useNow();
  return (
    <Choice
      kind={single ? 'radio' : 'checkbox'}
      leading={<Avatar name={person.name} />}
      label={person.name}
      hint={[ageLine(person, now), mail].filter(Boolean).join(' · ')}
      checked={checked}
      onChange={(ticked) => onToggle(person.id, ticked)}
    />
  );
});

/** Sits inside a screen that scrolls, so it draws a page at a time instead of being a list of its own. */
export function PersonChoices({
  people,
  selectedIds,
  onChange,
  single,
  label = 'People',
}: PersonChoicesProps) {
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(PAGE);
  // One function for good, so that a tick draws only its own row again.
  const toggle = useLatestCallback((id: string, checked: boolean) =>
    onChange(single ? [id] : checked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id)),
  );
  if (people.length === 0) return null;

  const found = searchPeople(people, query);
  // Whoever is chosen stays in sight, however far down the list they are.
  const shown = found.filter(({ id }, index) => index < count || selectedIds.includes(id));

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
            <PersonChoice
              key={person.id}
              person={person}
              single={single}
              checked={selectedIds.includes(person.id)}
              onToggle={toggle}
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
