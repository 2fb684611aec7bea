import { StyleSheet, View } from 'react-native';
import { Column, radius, space, Text, useTheme } from '@/components/kit';

interface StepHeadingProps {
  title: string;
  message?: string;
  /** Counted from 1. */
  step?: { number: number; of: number };
}

export function StepHeading({ title, message, step }: StepHeadingProps) {
  const { colours } = useTheme();
  return (
    <Column gap="xs">
      {step && (
        <View accessible role="img" aria-label={`Step ${step.number} of ${step.of}`} style={styles.steps}>
          {Array.from({ length: step.of }, (_, index) => (
            <View
              key={index}
              style={[
                styles.step,
                { backgroundColor: index < step.number ? colours.primary : colours.border },
              ]}
            />
          ))}
        </View>
      )}
      <Text level={2} variant="heading">
        {title}
      </Text>
      {message ? <Text colour="muted">{message}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs, marginBottom: space.md },
  step: { flex: 1, height: 4, borderRadius: radius.pill },
});
