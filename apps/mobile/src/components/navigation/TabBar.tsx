import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, radius, size, space, Tappable, Text, useTheme } from '@/components/kit';
import { Brand } from './Brand';

export const tabs = [
  { name: 'vault', label: 'Vault', icon: 'lock-closed' },
  { name: 'packages', label: 'Packages', icon: 'gift' },
  { name: 'people', label: 'People', icon: 'people' },
  { name: 'activity', label: 'Activity', icon: 'paper-plane' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export type TabName = (typeof tabs)[number]['name'];

interface TabListProps {
  /** Down the side, and not along the foot. */
  rail?: boolean;
  current?: string;
  onOpen: (name: TabName) => void;
}

export function TabList({ rail = false, current, onOpen }: TabListProps) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const [tapped, setTapped] = useState<string>();

  /** The mark moves at once. Changing the screen takes longer, so it waits until that is drawn. */
  function open(name: TabName) {
    setTapped(name);
    requestAnimationFrame(() =>
      setTimeout(() => {
        onOpen(name);
        setTapped(undefined);
      }),
    );
  }

  return (
    <View
      role="navigation"
      style={[
        {
          borderColor: colours.border,
          backgroundColor: rail ? colours.surface : colours.background,
          paddingBottom: insets.bottom,
        },
        rail ? [styles.rail, { paddingTop: insets.top, marginLeft: insets.left }] : styles.bar,
      ]}
    >
      {rail && (
        <View style={styles.brand}>
          <Brand />
        </View>
      )}
      <View
        role="tablist"
        aria-orientation={rail ? 'vertical' : 'horizontal'}
        style={rail ? styles.railTabs : styles.barTabs}
      >
        {tabs.map(({ name, label, icon }) => {
          const selected = name === (tapped ?? current);
          const ink = selected ? colours.tones.primary.ink : colours.muted;
          const highlight = selected && { backgroundColor: colours.tones.primary.soft };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => open(name)}
              style={rail ? [styles.railTab, highlight] : styles.barTab}
            >
              <View style={!rail && [styles.pill, highlight]}>
                <Icon name={selected ? icon : `${icon}-outline`} size={21} tint={ink} />
              </View>
              <Text
                variant={rail ? 'strong' : 'badge'}
                numberOfLines={1}
                maxFontSizeMultiplier={rail ? 1.6 : 1.2}
                style={{ color: ink }}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabList
      current={state.routes[state.index]?.name}
      // A second tap may have opened a screen over the tabs meanwhile.
      onOpen={(name) => navigation.isFocused() && navigation.navigate(name)}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 6 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  rail: { width: 232, borderRightWidth: 1 },
  brand: { height: size.header, justifyContent: 'center', paddingHorizontal: 20 },
  railTabs: { gap: space.xs, padding: space.md },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
