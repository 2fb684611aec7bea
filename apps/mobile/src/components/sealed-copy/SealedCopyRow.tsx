import { type Person, sealedCopyStanding } from '@sealpost/client';
import { router } from 'expo-router';
import { Card, Column, Row, SectionHeading } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { copyStandingLine } from '@/services/moveWords';

export function SealedCopyRow({ person }: { person: Person }) {
  const reader = useReader();
  const standing = sealedCopyStanding(
    person,
    useContents((all) => all),
  );
  return (
    <Column gap="sm">
      <SectionHeading title="Sealed copy" />
      <Card rows>
        <Row
          icon="archive-outline"
          tone={standing.is === 'outdated' ? 'warning' : undefined}
          title="Make a sealed copy"
          subtitle={
            standing.is === 'missing'
              ? 'On a USB stick and paper slips, in case this server is gone by then.'
              : copyStandingLine(standing, reader)
          }
          onPress={() => router.push(`/sealed-copy/${person.id}`)}
        />
      </Card>
    </Column>
  );
}
