import type { Person } from '@sealpost/client';
import { memo } from 'react';
import { openChangesOf } from '@/components/deputies/ChangeNotices';
import { Avatar, Card, Inline, Row, StateChip, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { ageLine, mailLine, servesAsVerifier, timeLine } from '@/services/personWords';
import { openDetail } from '@/store/panes';

export const PersonCard = memo(function PersonCard({ person }: { person: Person }) {
  const mail = useContents(({ peopleById }) => mailLine(person, peopleById));
  const now = useNow();
  const reader = useReader();
  return (
    <Card rows>
      <Row
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={mail}
        onPress={() => openDetail('person', person.id)}
      >
        <Inline>
          <Text variant="small" colour="muted">
            {[ageLine(person, now), timeLine(person, now, reader)].filter(Boolean).join(' · ')}
          </Text>
          {servesAsVerifier(person) && (
            <StateChip label="Verifier" tone="accent" icon="shield-checkmark-outline" />
          )}
          {person.trust?.roles.includes('deputy') && (
            <StateChip label="Deputy" tone="accent" icon="people-outline" />
          )}
          {openChangesOf(person).length > 0 && <StateChip label="Check a deputy’s change" tone="warning" />}
          {person.mailStopped && <StateChip label="Stopped your mail" tone="error" />}
        </Inline>
      </Row>
    </Card>
  );
});
