import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@sealpost/contract/colours';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { Text, type ColourName } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
  /** An exact colour, such as a tone's ink. */
  tint?: string;
}

/**
 * Always decoration: the control or text beside it carries the name. The font is loaded before any screen,
 * so this draws the glyph itself, without the library's two components that wait for it.
 */
export function Icon({ name, size = 20, colour = 'text', tint }: IconProps) {
  const { colours } = useTheme();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: tint ?? colours[colour] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
}

export function IconTile({
  name,
  tone = 'primary',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { soft, ink } = useTheme().colours.tones[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: soft }]}
    >
      <Icon name={name} size={size * 0.52} tint={ink} />
    </View>
  );
}

const avatarTones: Tone[] = ['primary', 'accent', 'success', 'warning'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { tones } = useTheme().colours;
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { soft, ink } = tones[avatarTones[sum % avatarTones.length] ?? 'primary'];
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first?.toUpperCase())
    .join('');
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 2, backgroundColor: soft }]}
    >
      <Text
        variant="strong"
        centred
        allowFontScaling={false}
        style={{ color: ink, fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
