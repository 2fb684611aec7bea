import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { unlockedRoute } from '@/components/navigation/unlockedRoute';
import { useOfflineStart } from '@/hooks/useOfflineStart';
import { stageOf, useSession } from '@/store/session';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

const Unlocked = unlockedRoute('Unlocked');

const entrances = { 'signed-out': '/welcome', new: '/new-vault', locked: '/unlock' } as const;

/** `isArrival` is an address that was opened from outside, such as a link in a mail. */
function SendToEntrance({ stage, isArrival }: { stage: keyof typeof entrances; isArrival: boolean }) {
  const [wanted] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (stage === 'locked' || isArrival) useSession.setState({ returnTo: wanted });
  }, [stage, isArrival, wanted]);
  return <Redirect href={entrances[stage]} />;
}

/** The route guard. Locking unmounts every screen below, and with them all that they had decrypted. */
export default function UnlockedLayout() {
  const stage = useSession(stageOf);
  useOfflineStart();
  const [isArrival] = useState(stage === 'signed-out');
  if (stage !== 'unlocked') return <SendToEntrance stage={stage} isArrival={isArrival} />;
  return <Unlocked />;
}
