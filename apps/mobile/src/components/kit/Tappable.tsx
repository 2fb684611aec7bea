import { useId } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';
import { isMeantFor } from './meantTaps';
import { spaceBarPresses } from './spaceBar';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ role = 'button', style, onPress, ...props }: TappableProps) {
  const id = useId();
  return (
    <Pressable
      role={role}
      onPress={(event) => isMeantFor(`${id} ${props['aria-label']}`, event) && onPress()}
      {...(role !== 'button' && !props.disabled && spaceBarPresses(onPress))}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
