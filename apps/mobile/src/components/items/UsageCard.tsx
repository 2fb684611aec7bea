import { formatSize, PLAN_LIMITS } from '@sealpost/contract';
import { Card, Column, Inline, ProgressBar, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';

export function UsageCard() {
  const { storageBytes, items } = useContents((contents) => contents.usage);
  const limits = PLAN_LIMITS[useContents((contents) => contents.account.plan)];
  const share = storageBytes / limits.storageBytes;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" colour="muted">
          Encrypted in your vault
        </Text>
        <Text variant="display" colour="primary">
          {formatSize(storageBytes)}
        </Text>
      </Column>
      <ProgressBar label="Storage used" value={share} colour={share >= 1 ? 'error' : 'primary'} />
      <Inline spread>
        <Text variant="label">{`${items.toLocaleString('en')} of ${limits.items.toLocaleString('en')} items`}</Text>
        <Text variant="label">{`${formatSize(Math.max(0, limits.storageBytes - storageBytes))} free`}</Text>
      </Inline>
    </Card>
  );
}
