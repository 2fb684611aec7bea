import { EmptyState, goBack, Screen } from '@/components/kit';

export const MissingItem = () => (
  <Screen back title="Item">
    <EmptyState
      icon="help-circle-outline"
      tone="neutral"
      title="This item is no longer in your vault"
      action={{ label: 'Go back', onPress: goBack }}
    />
  </Screen>
);
