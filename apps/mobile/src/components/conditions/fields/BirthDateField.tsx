import { formatMonth, hasBirthYear, isCalendarDate, withoutYear } from '@sealpost/conditions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, FieldFrame, MenuSheet, space, Toggle } from '@/components/kit';
import { NO_DAY_OR_MONTH } from '@/services/personForm';
import { DateField } from './DateTimeFields';
import { FieldButton } from './FieldButton';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface BirthDateFieldProps {
  label: string;
  /** As typed so far. Check it with `birthDateError`. */
  value: string;
  today: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Leaves out the way to give only a day and a month. */
  needsYear?: boolean;
  onChange: (value: string) => void;
}

function DayAndMonth({ label, value, hint, error, onChange }: BirthDateFieldProps) {
  const [choosing, setChoosing] = useState(false);
  const [month = '', day = ''] = value.slice(2).split('-');
  const padded = (digits: string) => digits && digits.padStart(2, '0');
  const change = (newMonth: string, newDay: string) => onChange(`--${padded(newMonth)}-${padded(newDay)}`);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <View style={styles.day}>
          <Field
            label="Day"
            value={day && String(Number(day))}
            inputMode="numeric"
            maxLength={2}
            onChangeText={(typed) => change(month, typed.replace(/\D/g, ''))}
          />
        </View>
        <View style={styles.month}>
          <FieldFrame label="Month">
            <FieldButton
              label="Month"
              value={month && formatMonth(Number(month))}
              placeholder="Choose"
              icon="calendar-outline"
              onPress={() => setChoosing(true)}
            />
          </FieldFrame>
        </View>
      </View>
      {choosing && (
        <MenuSheet
          visible
          title="Which month?"
          items={MONTHS.map((each) => ({
            label: formatMonth(each),
            onPress: () => change(String(each), day),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

/** A whole date, or a day and month for someone whose year is not known. */
export function BirthDateField(props: BirthDateFieldProps) {
  const { today, needsYear, ...field } = props;
  const { value, onChange } = field;
  // Kept, so that a slip of the switch loses nothing.
  const [other, setOther] = useState<string>();
  const switchTo = (isYearless: boolean) => {
    setOther(value);
    if (!isYearless) onChange(other ?? '');
    else onChange(isCalendarDate(value) ? withoutYear(value) : (other ?? NO_DAY_OR_MONTH));
  };
  return (
    <View>
      {hasBirthYear(value) ? <DateField {...field} max={today} /> : <DayAndMonth {...props} />}
      {!needsYear && (
        <Toggle label="I don’t know the year" checked={!hasBirthYear(value)} onChange={switchTo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  day: { flex: 1 },
  month: { flex: 2.5 },
});
