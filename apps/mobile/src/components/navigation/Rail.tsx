import { router, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWideWindow } from '@/hooks/useWideWindow';
import { TabList, tabs, type TabName } from './TabBar';

const TAB_OF_SCREEN: Record<string, TabName> = { item: 'vault', package: 'packages', person: 'people' };

function Rail() {
  const [, screen = '', tab]: string[] = useSegments();
  const onTabs = screen === '(tabs)';
  const here = onTabs ? tabs.find(({ name }) => name === tab)?.name : TAB_OF_SCREEN[screen];
  const [current, setCurrent] = useState(here);
  if (here && here !== current) setCurrent(here);
  // Dismissing lets an editor ask about its unsaved changes.
  return (
    <TabList
      rail
      current={current}
      onOpen={(name) => (onTabs ? router.navigate : router.dismissTo)(`/${name}`)}
    />
  );
}

/** In a wide window the tabs stand at the side of every screen. */
export function WithRail({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {useWideWindow() && <Rail />}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
