import { reportStanding } from '@sealpost/client';
import { conditionsOfKind, formatDay } from '@sealpost/conditions';
import { isStanding, type Verification } from '@sealpost/contract';
import { router } from 'expo-router';
import { Card, Column, Inline, Row, space, StateChip, Text } from '@/components/kit';
import { StyleSheet } from 'react-native';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { AliveButton } from './AliveButton';
import { VerifierAnswers } from './VerifierAnswers';

interface VerificationCardProps {
  verification: Verification;
  /** Activity names the package and leads to it. The notice has a button of its own. */
  place?: 'activity' | 'package' | 'notice';
}

/** A report of the owner's death: who has answered, and what happens next. */
export function VerificationCard({ verification, place = 'activity' }: VerificationCardProps) {
  const { packageId, confirmedBy, deniedBy, quorum, startedAt } = verification;
  const reader = useReader();
  const reported = useContents(({ packagesById }) => packagesById.get(packageId));
  const named = reported
    ? conditionsOfKind(reported.conditionTree, 'death').flatMap(({ params }) => params.verifierIds)
    : [];
  const { label, tone, next } = reportStanding(verification, reported?.state === 'paused', reader);

  return (
    <Card rows testID="verification">
      <Row
        icon="pulse-outline"
        tone={tone}
        title={place === 'package' ? 'Your death was reported' : (reported?.name ?? 'A package')}
        subtitle={`${place === 'activity' ? 'Your death was reported' : 'First reported'} on ${formatDay(new Date(startedAt), reader.timeZone)}`}
        onPress={place === 'activity' ? () => router.push(`/package/${packageId}`) : undefined}
      />
      <Column style={styles.part}>
        <Inline>
          <StateChip label={label} tone={tone} />
          <Text variant="small">{`${confirmedBy.length} confirmed, ${quorum} needed`}</Text>
        </Inline>
        <Text>{next}</Text>
      </Column>
      <Column gap="lg" style={styles.part}>
        <VerifierAnswers
          verifierIds={[...new Set([...confirmedBy, ...deniedBy, ...named])]}
          report={verification}
        />
        {isStanding(verification) && place !== 'notice' && <AliveButton compact />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ part: { paddingVertical: space.lg } });
