import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }) {
  const { colours } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.background } }}>
      {children}
    </Stack>
  );
}
