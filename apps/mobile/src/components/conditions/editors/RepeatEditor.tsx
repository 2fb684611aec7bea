import { clockAt, isCalendarDate, yearsAfter } from '@sealpost/conditions';
import { View } from 'react-native';
import { ChipGroup, FieldFrame, Toggle } from '@/components/kit';
import { DateField } from '../fields/DateTimeFields';
import { ClockFields } from './ClockFields';
import type { EditorProps } from './editor';

const FREQUENCIES = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;

export function RepeatEditor({ params, onChange, errorOf, context }: EditorProps<'recurring'>) {
  const { frequency, startDate, endDate, lastDayOfMonth } = params;
  const change = (changes: Partial<typeof params>) => onChange({ ...params, ...changes });
  const hasStart = isCalendarDate(startDate);
  const today = clockAt(context.now, context.reader.timeZone).date;
  const suggestedEnd = hasStart ? yearsAfter(startDate > today ? startDate : today, 5) : '';
  const dateError = errorOf('no-date', 'no-such-date');
  return (
    <>
      <FieldFrame label="How often">
        <ChipGroup
          label="How often"
          options={FREQUENCIES}
          value={frequency}
          fill
          onChange={(chosen) => change({ frequency: chosen, lastDayOfMonth: undefined })}
        />
      </FieldFrame>
      <View>
        <DateField
          label="Starting on"
          value={startDate}
          hint="A past date, such as a wedding day, is fine. Only dates still to come are sent."
          error={hasStart ? undefined : dateError}
          onChange={(date) => change({ startDate: date })}
        />
        {frequency === 'monthly' && (
          <Toggle
            label="On the last day of each month"
            checked={lastDayOfMonth === true}
            onChange={(on) => change({ lastDayOfMonth: on || undefined })}
          />
        )}
      </View>
      <ClockFields clock={params} errorOf={errorOf} context={context} onChange={change} />
      <View>
        <Toggle
          label="Stop after a date"
          checked={endDate !== undefined}
          onChange={(on) => change({ endDate: on ? suggestedEnd : undefined })}
        />
        {endDate !== undefined && (
          <DateField
            label="Last day it can send"
            value={endDate}
            error={
              isCalendarDate(endDate)
                ? errorOf('repeat-ends-before-start', 'repeat-never-falls', 'time-passed')
                : dateError
            }
            onChange={(date) => change({ endDate: date })}
          />
        )}
      </View>
    </>
  );
}
