import type { Colours } from '@sealpost/contract/colours';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { maxFontScale, typeScale } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export type ColourName = Exclude<keyof Colours, 'tones'>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  colour?: ColourName;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

/** The first letter decides, as in the Unicode bidirectional algorithm. Phones would otherwise follow the system's language. */
const startsRightToLeft =
  /^[^A-Za-z\u00C0-\u058F\u0904-\u1FFF\u3041-\uD7FF]*[\u05D0-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export const directionStyle = (text: unknown) =>
  typeof text === 'string' && startsRightToLeft.test(text) ? styles.rightToLeft : undefined;

export function Text({ variant = 'body', colour = 'text', centred, level, style, ...props }: TextProps) {
  const { colours } = useTheme();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.contained,
        typeScale[variant],
        { color: colours[colour] },
        directionStyle(props.children),
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without these, a browser lets one long word widen its text past the screen.
  contained: { minWidth: 0, maxWidth: '100%' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  centred: { textAlign: 'center' },
});
