import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Divider } from './Layout';
import { Tappable } from './Tappable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => void;
  /** For Row, Toggle and Choice children: draws a line between them and leaves the height to them. */
  rows?: boolean;
}

export function Card({ onPress, rows, style, children, ...props }: CardProps) {
  const { colours } = useTheme();
  const look = [
    styles.card,
    !rows && styles.padded,
    { backgroundColor: colours.surface, borderColor: colours.border },
    style,
  ];
  const body = rows
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))
    : children;
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...props}>
      {body}
    </Tappable>
  ) : (
    <View style={look} {...props}>
      {body}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, paddingHorizontal: space.lg },
  padded: { paddingVertical: space.lg, gap: space.md },
});
