import {
  clockAt,
  formatDate,
  formatTime,
  instantOf,
  isCalendarDate,
  isClockTime,
} from '@sealpost/conditions';
import { useReader } from '@/hooks/useReader';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** "2035-06-01" or "09:00"; empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  invalid?: boolean;
  /** The id of the hint or error, for browsers. */
  noteId?: string;
}

/** The pickers deal in moments. Showing them in a zone without clock changes keeps every date and time pickable. */
const ZONE = 'GMT';
/** Given a latest day and no earliest, Android's dialog moves any day before 1970 to 1 January 1970. */
const EARLIEST = '1900-01-01';

/** What the iOS and Android pickers share: their props, their button, and the way back from a moment to a value. */
export function usePhonePicker({ mode, label, value, onChange, min, max, invalid }: DateTimeInputProps) {
  const { timeZone, hour12 } = useReader();
  const isDate = mode === 'date';
  const isChosen = isDate ? isCalendarDate(value) : isClockTime(value);
  const today = clockAt(new Date(), timeZone).date;
  const chosen = isChosen ? (isDate ? formatDate(value) : formatTime(value, hour12)) : '';
  const first = min ?? EARLIEST;
  const wanted = isDate && isChosen ? value : today;
  // The wheels rest on the nearest day that is allowed, without saying so.
  const day = wanted < first ? first : max && wanted > max ? max : wanted;
  return {
    hour12,
    button: {
      label,
      invalid,
      value: chosen,
      placeholder: `Choose a ${mode}`,
      icon: isDate ? 'calendar-outline' : 'time-outline',
    } as const,
    picker: {
      mode,
      timeZoneName: ZONE,
      value: instantOf(day, !isDate && isChosen ? value : '12:00', ZONE),
      minimumDate: isDate ? instantOf(first, '00:00', ZONE) : undefined,
      maximumDate: max ? instantOf(max, '23:59', ZONE) : undefined,
    },
    pick: (moment: Date) => onChange(clockAt(moment, ZONE)[mode]),
  };
}
