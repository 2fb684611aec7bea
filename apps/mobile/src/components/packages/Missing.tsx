import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/kit';
import { closePane } from '@/store/panes';

export function Missing() {
  return (
    <Screen title="Package" back>
      <EmptyState
        icon="gift-outline"
        tone="neutral"
        title="This package is gone"
        message="It was deleted. Its items are still in your vault."
        action={{ label: 'See your packages', onPress: () => closePane() || router.dismissTo('/packages') }}
      />
    </Screen>
  );
}
