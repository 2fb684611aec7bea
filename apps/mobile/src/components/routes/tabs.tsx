import { Tabs } from 'expo-router/js-tabs';
import { enableScreens } from 'react-native-screens';
import { ScreenSurroundings } from '@/components/kit/Screen';
import { StatusStrip } from '@/components/navigation/StatusStrip';
import { TabBar, tabs } from '@/components/navigation/TabBar';
import { useWideWindow } from '@/hooks/useWideWindow';

// Off by default on the web, where hidden tabs would then stay in the keyboard's tab order.
if (process.env.EXPO_OS === 'web') enableScreens();

export function TabsLayout() {
  const wide = useWideWindow();
  return (
    <ScreenSurroundings value={{ banner: <StatusStrip withMailbox />, aboveTabBar: !wide }}>
      <Tabs tabBar={(props) => !wide && <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ScreenSurroundings>
  );
}
