import { Slot } from 'expo-router';
import { AppFrame } from '@/components/navigation/AppFrame';
import { Themed } from '@/contexts/theme';

export default function RootLayout() {
  return (
    <Themed>
      <AppFrame ready>
        <Slot />
      </AppFrame>
    </Themed>
  );
}
