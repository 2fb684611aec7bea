import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, size, space, Tappable, Text, useTheme } from '@/components/kit';
import { useWideWindow } from '@/hooks/useWideWindow';
import { Brand } from './Brand';

export const tabs = [
  { name: 'vault', label: 'Vault', icon: 'lock-closed' },
  { name: 'packages', label: 'Packages', icon: 'gift' },
  { name: 'people', label: 'People', icon: 'people' },
  { name: 'activity', label: 'Activity', icon: 'paper-plane' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

/** Along the foot of a phone, and a rail at the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colours } = useTheme();
  const wide = useWideWindow();
  const [tapped, setTapped] = useState<string>();
  const current = tapped ?? state.routes[state.index]?.name;

  /** The mark moves at once. Changing the screen takes longer, so it waits until that is drawn. */
  function open(name: string) {
    setTapped(name);
    requestAnimationFrame(() =>
      setTimeout(() => {
        // A second tap may have opened a screen over the tabs meanwhile.
        if (navigation.isFocused()) navigation.navigate(name);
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
          backgroundColor: wide ? colours.surface : colours.background,
          paddingBottom: insets.bottom,
        },
        wide ? [styles.rail, { paddingTop: insets.top, marginLeft: insets.left }] : styles.bar,
      ]}
    >
      {wide && (
        <View style={styles.brand}>
          <Brand />
        </View>
      )}
      <View
        role="tablist"
        aria-orientation={wide ? 'vertical' : 'horizontal'}
        style={wide ? styles.railTabs : styles.barTabs}
      >
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const ink = selected ? colours.tones.primary.ink : colours.muted;
          const highlight = selected && { backgroundColor: colours.tones.primary.soft };
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => open(name)}
              style={wide ? [styles.railTab, highlight] : styles.barTab}
            >
              <View style={!wide && [styles.pill, highlight]}>
                <Icon name={selected ? icon : `${icon}-outline`} size={21} tint={ink} />
              </View>
              <Text
                variant={wide ? 'strong' : 'badge'}
                numberOfLines={1}
                maxFontSizeMultiplier={wide ? 1.6 : 1.2}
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
