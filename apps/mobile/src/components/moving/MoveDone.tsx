import { countOf } from '@sealpost/conditions';
import { router } from 'expo-router';
import { Button, Card, EmptyState, Row, Screen } from '@/components/kit';
import { useContents } from '@/hooks/useContents';

export function MoveDone() {
  const waiting = useContents(({ packages }) => packages.filter(({ movedIn }) => movedIn).length);
  return (
    <Screen
      back
      title="Bring a vault in"
      footer={<Button label="See your packages" onPress={() => router.dismissTo('/packages')} />}
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title="Your vault has moved"
        message={
          waiting > 0
            ? `You have left ${countOf(waiting, 'package')} paused. Each can be resumed from its own page.`
            : undefined
        }
      />
      <Card rows>
        <Row
          icon="pause-outline"
          tone="warning"
          title="Make sure the old one has stopped"
          subtitle="Pause its packages or delete that account, or both will send."
        />
        <Row
          icon="people-outline"
          title="Tell those you trust"
          subtitle="Verifiers, confirmers and deputies need this server’s links from now on."
        />
        <Row
          icon="download-outline"
          title="Download a new copy"
          subtitle="It is under Settings."
          onPress={() => router.dismissTo('/settings')}
        />
      </Card>
    </Screen>
  );
}
