import { clockAt, isTimeZone } from '@sealpost/conditions';
import { Column } from '@/components/kit';
import { DateJumps } from '../fields/DateJumps';
import { DateField } from '../fields/DateTimeFields';
import { ClockFields } from './ClockFields';
import type { EditorProps } from './editor';

export function DateEditor({ params, onChange, errorOf, context }: EditorProps<'date'>) {
  const today = clockAt(context.now, isTimeZone(params.timeZone) ? params.timeZone : 'UTC').date;
  const setDate = (date: string) => onChange({ ...params, date });
  return (
    <>
      <Column gap="sm">
        <DateField
          label="Date"
          value={params.date}
          min={today}
          error={errorOf('no-date', 'no-such-date', 'time-passed')}
          onChange={setDate}
        />
        <DateJumps today={today} years={[1, 5, 10, 18]} value={params.date} onChange={setDate} />
      </Column>
      <ClockFields
        clock={params}
        errorOf={errorOf}
        context={context}
        onChange={(clock) => onChange({ ...params, ...clock })}
      />
    </>
  );
}
