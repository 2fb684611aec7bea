import { countOf, yearsAfter } from '@sealpost/conditions';
import { StyleSheet } from 'react-native';
import { Chip, Inline, space, Text } from '@/components/kit';

interface DateJumpsProps {
  today: string;
  years: number[];
  value: string;
  onChange: (date: string) => void;
}

/** One-tap dates, years from today. */
export function DateJumps({ today, years, value, onChange }: DateJumpsProps) {
  return (
    <Inline role="radiogroup" aria-label="Years from today" gap="xs">
      <Text aria-hidden variant="small" colour="muted" style={styles.lead}>
        In
      </Text>
      {years.map((count) => (
        <Chip
          key={count}
          role="radio"
          label={countOf(count, 'year')}
          selected={value === yearsAfter(today, count)}
          onPress={() => onChange(yearsAfter(today, count))}
          style={styles.chip}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  lead: { marginRight: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
