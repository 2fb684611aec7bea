import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/kit';

export default function NotFound() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        action={{ label: 'Go to your vault', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
