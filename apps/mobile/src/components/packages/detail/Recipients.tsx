import { nextSendOf, peopleWith, type Package } from '@sealpost/client';
import { router } from 'expo-router';
import { Avatar, Row, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { LongCard } from '../LongCard';
import { addressLine, arrivalLine } from '../recipientLines';

export function Recipients({ planned }: { planned: Package }) {
  const people = useContents(({ peopleById }) => peopleById);
  const reader = useReader();
  const next = nextSendOf(planned, people);
  const recipients = peopleWith(planned.recipientIds, people);

  return (
    <LongCard
      entries={recipients}
      renderRow={(person) => {
        // The top of the page has the first person's clock already.
        const arrival = recipients.length > 1 && arrivalLine(person, planned.conditionTree, next, reader);
        return (
          <Row
            key={person.id}
            leading={<Avatar name={person.name} />}
            title={person.name}
            subtitle={addressLine(person, people)}
            onPress={() => router.push(`/person/${person.id}`)}
          >
            {arrival ? <Text variant="small">{arrival}</Text> : null}
            {person.mailStopped && (
              <Text variant="small" colour="error">
                Has asked for no more email from you, so nothing reaches them.
              </Text>
            )}
          </Row>
        );
      }}
    >
      {recipients.length === 0 && (
        <Row
          icon="people-outline"
          tone="neutral"
          title={planned.state === 'draft' ? 'Nobody yet' : 'Everyone it was for has been deleted'}
        />
      )}
    </LongCard>
  );
}
