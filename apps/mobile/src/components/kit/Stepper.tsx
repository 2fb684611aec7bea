import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { font, space } from '@/constants/theme';
import { IconButton } from './Button';
import { FieldFrame, Input } from './Field';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Words after the number, such as "days". */
  unit?: string;
  hint?: string;
  error?: string;
}

/**
 * A whole number, stepped or typed. One out of range is named, and passed on all the same (0 for no number),
 * so that the form refuses "120" instead of keeping "12".
 */
export function Stepper({ label, value, min, max, onChange, unit, hint, error }: StepperProps) {
  const [typed, setTyped] = useState<string>();
  const fits = (text: string) => /^\s*\d+\s*$/.test(text) && Number(text) >= min && Number(text) <= max;
  const problem = typed && !fits(typed) ? `Enter a whole number from ${min} to ${max}.` : error;
  const step = (by: number) => {
    setTyped(undefined);
    onChange(Math.min(max, Math.max(min, value + by)));
  };
  return (
    <FieldFrame label={label} hint={hint} error={problem}>
      <View style={styles.line}>
        <View style={styles.control}>
          <Input
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            invalid={Boolean(problem)}
            value={typed ?? String(value)}
            onChangeText={(text) => {
              setTyped(text);
              onChange(/^\s*\d+\s*$/.test(text) ? Number(text) : 0);
            }}
            onBlur={() => setTyped(undefined)}
            leading={
              <IconButton
                icon="remove"
                label={`Decrease ${label}`}
                colour="primary"
                disabled={value <= min}
                onPress={() => step(-1)}
              />
            }
            trailing={
              <IconButton
                icon="add"
                label={`Increase ${label}`}
                colour="primary"
                disabled={value >= max}
                onPress={() => step(1)}
              />
            }
            style={styles.number}
          />
        </View>
        {unit ? (
          <Text colour="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  control: { width: 164 },
  number: { textAlign: 'center', paddingHorizontal: 0, fontFamily: font.semibold },
  unit: { flexShrink: 1 },
});
