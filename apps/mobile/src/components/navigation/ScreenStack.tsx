import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import { Coverable, presentation } from './covering';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }) {
  const { colours } = useTheme();
  return (
    <Stack
      screenLayout={(screen) => <Coverable>{screen.children}</Coverable>}
      screenOptions={{
        headerShown: false,
        presentation,
        contentStyle: { backgroundColor: colours.background },
      }}
    >
      {children}
    </Stack>
  );
}
