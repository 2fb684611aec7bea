import { Platform, StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;
export const maxFontScale = 2;

export const size = {
  target: 44,
  input: 52,
  header: 60,
  narrowColumn: 480,
  column: 720,
  crowdedWindow: 240,
  wideWindow: 840,
  splitWindow: 1100,
  list: 400,
} as const;

export const entrance = { distance: 48, duration: 180 } as const;

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
  /** What the recipient's page comes to on each system. */
  serif: Platform.select({
    ios: 'Charter',
    android: 'serif',
    default: "Charter, 'Iowan Old Style', Georgia, 'Noto Serif', serif",
  }),
} as const;

export const typeScale = StyleSheet.create({
  display: { fontFamily: font.heavy, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  heading: { fontFamily: font.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { fontFamily: font.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  letterTitle: { fontFamily: font.serif, fontSize: 26, lineHeight: 34, fontWeight: '700' },
  letter: { fontFamily: font.serif, fontSize: 20, lineHeight: 32 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
