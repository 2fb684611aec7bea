import { isReported, type Package } from '@sealpost/client';
import { StateChip } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { STATE_LOOK } from './look';
import { unsentWords } from './unsent';

/**
 * A package's state. It is never plain "Active" while a report of the owner's death can still be cancelled, and never
 * "Delivered" while some of its mail has not gone.
 */
export function PackageChip({ planned }: { planned: Package }) {
  const { state } = planned;
  const hasReport = useContents((contents) => isReported(contents, planned));
  const { label, tone } = (state === 'delivered' && unsentWords(planned)) || STATE_LOOK[state];
  return hasReport && state === 'active' ? (
    <StateChip label="Death reported" tone="error" />
  ) : (
    <StateChip label={label} tone={tone} />
  );
}
