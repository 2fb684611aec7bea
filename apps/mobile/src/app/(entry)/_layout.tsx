import { Redirect, Stack } from 'expo-router';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { tabs } from '@/components/navigation/TabBar';
import { stageOf, useSession } from '@/store/session';

export default function EntryLayout() {
  const stage = useSession(stageOf);
  const returnTo = useSession((session) => session.returnTo) ?? '/vault';
  const isTab = tabs.some(({ name }) => returnTo === `/${name}`);
  // The anchor puts the tabs under any other screen, so that Back has somewhere to go.
  if (stage === 'unlocked') return <Redirect href={returnTo} withAnchor={!isTab} />;
  return (
    <ScreenStack>
      <Stack.Protected guard={stage === 'signed-out'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'new'}>
        <Stack.Screen name="new-vault" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'locked'}>
        <Stack.Screen name="unlock" />
        <Stack.Screen name="recover" />
      </Stack.Protected>
    </ScreenStack>
  );
}
