import { type HeldBack, type Person, sealedCopyStanding, sendsFor } from '@sealpost/client';
import { capitalised, countOf } from '@sealpost/conditions';
import { router } from 'expo-router';
import { Column, EmptyState, Notice, Row, Screen, SectionHeading, Text } from '@/components/kit';
import { LongCard } from '@/components/packages/LongCard';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { copyStandingLine } from '@/services/moveWords';
import { HandOverSteps } from './HandOverSteps';

const WHY_NOT: Record<HeldBack, string> = {
  draft: 'It is a draft.',
  paused: 'It is paused.',
  'needs-tap': 'It waits for you to tap Send now.',
};

export function SealedCopy({ person }: { person: Person }) {
  const contents = useContents((all) => all);
  const reader = useReader();
  const { sends, leftOut } = sendsFor(person.id, contents, useNow());
  const coming = sends.filter(({ hasGone }) => !hasGone);
  const standing = sealedCopyStanding(person, contents);

  return (
    <Screen back title={`Sealed copy for ${person.name}`}>
      {coming.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={`Nothing is on its way to ${person.name}`}
          message="A sealed copy holds what is in their active packages. Activate one first."
        />
      ) : (
        <>
          <Text>
            {`A second way to reach ${person.name}, which needs no server and no email. Give these four things to someone who will keep them, such as a relative or a lawyer.`}
          </Text>
          {standing.is !== 'missing' && (
            <Notice
              kind={standing.is === 'current' ? 'success' : 'warning'}
              title={copyStandingLine(standing, reader)}
            >
              {standing.is === 'outdated' &&
                'Save it again, and check the printed slips against the list below. Replace them if a send is new or its day has changed. Keep the older file too: if a slip opens nothing in the new one, try it there.'}
            </Notice>
          )}
          <HandOverSteps person={person} slipCount={coming.length} />
          <Notice icon="time-outline" title="Whoever holds the slips keeps the time">
            As with a lawyer’s envelope, nothing but their word stops a slip from being opened early. Pausing
            or deleting a package does not take its slip back.
          </Notice>
          <Column gap="sm">
            <SectionHeading title="One slip for each of these" />
            <LongCard
              entries={coming}
              renderRow={({ key, when, planned, itemIds }) => (
                <Row
                  key={key}
                  title={capitalised(when)}
                  subtitle={`${planned.name} · ${countOf(itemIds.length, 'item')}`}
                />
              )}
            />
          </Column>
        </>
      )}
      {leftOut.length > 0 && (
        <Column gap="sm">
          <SectionHeading title="Not in the copy" />
          <LongCard
            entries={leftOut}
            renderRow={({ planned: { id, name }, why }) => (
              <Row
                key={id}
                title={name}
                subtitle={WHY_NOT[why]}
                onPress={() => router.push(`/package/${id}`)}
              />
            )}
          />
        </Column>
      )}
    </Screen>
  );
}
