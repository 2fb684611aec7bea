import { Stack } from 'expo-router';
import { useTheme } from '@/contexts/theme';

/** A stack whose screens draw their own headers. */
export function ScreenStack() {
  const { colours } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.background } }} />
  );
}
