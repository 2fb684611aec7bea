import { describeFailure, Notice } from '@/components/kit';
import { useWaitingAdditions } from '@/hooks/useAdditions';
import { retryAdditions, useRefusedAdditions } from '@/store/additions';

export function RefusedAdditions({ packageId }: { packageId: string }) {
  const failure = useRefusedAdditions((refused) => refused[packageId]);
  const waiting = useWaitingAdditions(packageId);
  if (!failure || waiting.length === 0) return null;
  return (
    <Notice
      kind="error"
      title="What you added is not in the package yet"
      action={{ label: 'Try again', onPress: () => retryAdditions(packageId) }}
    >
      {describeFailure(failure)}
    </Notice>
  );
}
