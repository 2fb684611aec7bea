import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { UnlockedFrame } from '@/components/navigation/UnlockedFrame';
import { useOfflineStart } from '@/hooks/useOfflineStart';
import { queries } from '@/services/queries';
import { onLock, stageOf, useSession } from '@/store/session';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

onLock(() => queries.clear());

const entrances = { 'signed-out': '/welcome', new: '/new-vault', locked: '/unlock' } as const;

function SendToEntrance({ stage }: { stage: keyof typeof entrances }) {
  const [wanted] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (stage === 'locked') useSession.setState({ returnTo: wanted });
  }, [stage, wanted]);
  return <Redirect href={entrances[stage]} />;
}

/** The route guard. Locking unmounts every screen below, and with them all that they had decrypted. */
export default function UnlockedLayout() {
  const stage = useSession(stageOf);
  useOfflineStart();
  if (stage !== 'unlocked') return <SendToEntrance stage={stage} />;
  return (
    <QueryClientProvider client={queries}>
      <UnlockedFrame />
    </QueryClientProvider>
  );
}
