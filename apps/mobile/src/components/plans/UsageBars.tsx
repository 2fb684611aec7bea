import { formatSize, PLAN_LIMITS } from '@sealpost/contract';
import { Column, Inline, Notice, ProgressBar, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';

const formatCount = (count: number) => count.toLocaleString('en');

const meters = [
  { of: 'storageBytes', label: 'Storage', format: formatSize },
  { of: 'items', label: 'Items', format: formatCount },
  { of: 'people', label: 'People', format: formatCount },
] as const;

export function UsageBars() {
  const { usage, account } = useContents((contents) => contents);
  const limits = PLAN_LIMITS[account.plan];
  return (
    <Column>
      {meters.map(({ of, label, format }) => {
        const share = usage[of] / limits[of];
        return (
          <Column key={of} gap="xs">
            <Inline spread>
              <Text variant="label">{label}</Text>
              <Text variant="small" colour="muted">{`${format(usage[of])} of ${format(limits[of])}`}</Text>
            </Inline>
            <ProgressBar
              label={`${label} used`}
              value={share}
              colour={share >= 1 ? 'error' : share >= 0.8 ? 'warning' : 'primary'}
            />
          </Column>
        );
      })}
      {meters.some(({ of }) => usage[of] > limits[of]) && (
        <Notice kind="warning">
          You hold more than this plan allows. It is all kept and will still be sent, but you can’t add more
          of it.
        </Notice>
      )}
    </Column>
  );
}
