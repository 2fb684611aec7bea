import type { Package } from '@sealpost/client';
import { StateChip } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { STATE_LOOK } from './look';

/** A package's state. A report of the owner's death that can still be cancelled is never shown as plain "Active". */
export function PackageChip({ planned: { id, state } }: { planned: Package }) {
  const isReported = useContents(({ verifications }) =>
    verifications.some(({ packageId, cancellable }) => packageId === id && cancellable),
  );
  return isReported && state === 'active' ? (
    <StateChip label="Death reported" tone="error" />
  ) : (
    <StateChip {...STATE_LOOK[state]} />
  );
}
