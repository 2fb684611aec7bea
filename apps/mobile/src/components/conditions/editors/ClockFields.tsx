import { TimeField } from '../fields/DateTimeFields';
import { ZoneField } from '../fields/ZoneField';
import { type EditorProps, recipientZones } from './editor';

interface Clock {
  time: string;
  timeZone: string;
}

interface ClockFieldsProps extends Pick<EditorProps<'date'>, 'errorOf' | 'context'> {
  clock: Clock;
  onChange: (change: Partial<Clock>) => void;
}

export function ClockFields({ clock, onChange, errorOf, context }: ClockFieldsProps) {
  return (
    <>
      <TimeField
        label="Time"
        value={clock.time}
        error={errorOf('no-such-time')}
        onChange={(time) => onChange({ time })}
      />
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
