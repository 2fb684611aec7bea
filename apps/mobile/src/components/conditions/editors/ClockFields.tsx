import { ChipGroup, Column } from '@/components/kit';
import { TimeField } from '../fields/DateTimeFields';
import { ZoneField } from '../fields/ZoneField';
import { type EditorProps, recipientZones } from './editor';

const USUAL_HOURS = [
  { value: '00:00', label: 'Midnight' },
  { value: '09:00', label: 'Morning' },
  { value: '18:00', label: 'Evening' },
];

interface Clock {
  time: string;
  timeZone: string;
}

interface ClockFieldsProps extends Pick<EditorProps<'date'>, 'errorOf' | 'context'> {
  clock: Clock;
  withUsualHours?: boolean;
  onChange: (change: Partial<Clock>) => void;
}

export function ClockFields({ clock, withUsualHours, onChange, errorOf, context }: ClockFieldsProps) {
  return (
    <>
      <Column gap="sm">
        <TimeField
          label="Time"
          value={clock.time}
          error={errorOf('no-such-time')}
          onChange={(time) => onChange({ time })}
        />
        {withUsualHours && (
          <ChipGroup
            label="Usual hours"
            options={USUAL_HOURS}
            value={clock.time}
            fill
            onChange={(time) => onChange({ time })}
          />
        )}
      </Column>
      <ZoneField
        label="Time zone"
        value={clock.timeZone}
        error={errorOf('unknown-zone')}
        suggestions={recipientZones(context)}
        onChange={(timeZone) => onChange({ timeZone })}
      />
    </>
  );
}
