import { QueryClientProvider } from '@tanstack/react-query';
import { UnlockedFrame } from '@/components/navigation/UnlockedFrame';
import { queries } from '@/services/queries';
import { onLock } from '@/store/session';

onLock(() => queries.clear());

export function Unlocked() {
  return (
    <QueryClientProvider client={queries}>
      <UnlockedFrame />
    </QueryClientProvider>
  );
}
