import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'md', style, ...props }: SpacedProps) {
  return <View style={[gaps[gap], style]} {...props} />;
}

/** Side by side, wrapping on to further lines when the text is large. */
export function Inline({ gap = 'sm', spread, style, ...props }: SpacedProps & { spread?: boolean }) {
  return (
    <View style={[styles.inline, spread && styles.spread, { columnGap: space[gap] }, style]} {...props} />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colours.border }} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
});
