import { FIRST_DATE, LAST_DATE } from '@sealpost/conditions';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, FieldFrame, IconButton, space } from '@/components/kit';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './usePhonePicker';

interface FieldProps extends Omit<DateTimeInputProps, 'mode' | 'invalid' | 'noteId'> {
  hint?: string;
  error?: string;
  /** Adds a button that empties the field. */
  optional?: boolean;
}

function DateTimeField({ hint, error, optional, ...input }: FieldProps & Pick<DateTimeInputProps, 'mode'>) {
  const noteId = useId();
  return (
    <FieldFrame label={input.label} hint={hint} error={error} noteId={noteId}>
      <View style={styles.line}>
        <Column gap="xs" style={styles.input}>
          <DateTimeInput {...input} invalid={Boolean(error)} noteId={error || hint ? noteId : undefined} />
        </Column>
        {optional && input.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            colour="muted"
            onPress={() => input.onChange('')}
            style={styles.clear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** A calendar date, "2035-06-01", the same in every zone. Check it with `calendarDateSchema`. */
export function DateField({ min = FIRST_DATE, max = LAST_DATE, ...props }: FieldProps) {
  return <DateTimeField mode="date" min={min} max={max} {...props} />;
}

/** A time of day, "09:00", shown on the device's 12- or 24-hour clock. */
export function TimeField(props: Omit<FieldProps, 'min' | 'max'>) {
  return <DateTimeField mode="time" {...props} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1 },
  clear: { marginTop: space.xs },
});
