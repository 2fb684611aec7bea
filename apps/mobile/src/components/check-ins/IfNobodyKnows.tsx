import { deputiesOf, namesOf, peopleWith } from '@sealpost/client';
import { router } from 'expo-router';
import { Card, Column, Row, SectionHeading } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { CheckInRow } from './CheckInRow';

const MOST_SHOWN = 5;

/** What helps a package that waits on a death to arrive: someone noticing, and someone keeping addresses right. */
export function IfNobodyKnows({ recipientIds }: { recipientIds: string[] }) {
  const peopleById = useContents((contents) => contents.peopleById);
  return (
    <Column>
      <SectionHeading title="So that it arrives" />
      <Card rows>
        <CheckInRow />
        {peopleWith(recipientIds.slice(0, MOST_SHOWN), peopleById).map((person) => {
          const deputies = deputiesOf(person, { peopleById }).map((deputy) => deputy.person);
          return (
            <Row
              key={person.id}
              icon="people-outline"
              title={`A deputy for ${person.name}`}
              subtitle={
                deputies.length > 0 ? namesOf(deputies) : 'Someone who can give a new address when you can’t.'
              }
              onPress={() => router.push(`/person/${person.id}`)}
            />
          );
        })}
      </Card>
    </Column>
  );
}
