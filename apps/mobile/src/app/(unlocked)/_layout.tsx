import { ScreenStack } from '@/components/navigation/ScreenStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function UnlockedLayout() {
  return <ScreenStack />;
}
