import { formatDate, isCalendarDate } from '@sealpost/conditions';
import type { SyntheticEvent } from 'react';
import { font, radius, size, Text, useTheme } from '@/components/kit';
import type { DateTimeInputProps } from './usePhonePicker';

/** Browsers report 31 February, or a half-typed date, as empty. Passed on as that, it would be dropped unseen. */
const UNFINISHED = 'unfinished';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  noteId,
}: DateTimeInputProps) {
  const { colours, scheme } = useTheme();
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) => {
    const typed = input.validity.badInput ? UNFINISHED : input.value;
    if (typed !== value) onChange(typed);
  };
  return (
    <>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={noteId}
        value={value === UNFINISHED ? '' : value}
        min={min}
        max={max}
        onChange={report}
        onKeyUp={report}
        onBlur={report}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.input,
          padding: '0 14px',
          border: `1px solid ${invalid ? colours.error : colours.outline}`,
          borderRadius: radius.control,
          background: colours.background,
          color: colours.text,
          colorScheme: scheme,
          outlineColor: colours.primary,
          fontFamily: font.regular,
          fontSize: 16,
        }}
      />
      {/* 01/11 is January to one browser and November to another. */}
      {isCalendarDate(value) && (
        <Text variant="small" colour="muted">
          {formatDate(value, 'weekday')}
        </Text>
      )}
    </>
  );
}
