import type { Package } from '@sealpost/client';
import { Text } from '@/components/kit';
import { unsentWords } from './unsent';

/** Tells of unsent mail on a package that is still going. A finished one says so in place of its state. */
export function UnsentNote({ planned }: { planned: Package }) {
  const words = planned.state !== 'delivered' && unsentWords(planned);
  return words ? (
    <Text variant="small" colour={words.tone === 'error' ? 'error' : 'muted'}>
      {words.line}
    </Text>
  ) : null;
}
