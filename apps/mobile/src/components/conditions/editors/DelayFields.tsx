import { CONDITION_LIMITS, formatDelay } from '@sealpost/conditions';
import { ChipGroup, Column, Stepper, Toggle } from '@/components/kit';

const USUAL_DAYS = 90;
const DELAYS = [USUAL_DAYS, 180, 365].map((days) => ({ value: days, label: formatDelay(days) }));

interface DelayFieldsProps {
  days: number | undefined;
  hint: string;
  error?: string;
  onChange: (days: number | undefined) => void;
}

export function DelayFields({ days, hint, error, onChange }: DelayFieldsProps) {
  const isDelayed = days !== undefined;
  return (
    <Column gap="sm">
      <Toggle
        label="Let some time go by first"
        hint={isDelayed ? undefined : 'For a letter that is better read a few months on.'}
        checked={isDelayed}
        onChange={(on) => onChange(on ? USUAL_DAYS : undefined)}
      />
      {isDelayed && (
        <>
          <Stepper
            label="Hold it back for"
            unit={days === 1 ? 'more day' : 'more days'}
            hint={hint}
            value={days}
            min={1}
            max={CONDITION_LIMITS.delayDays.max}
            error={error}
            onChange={onChange}
          />
          <ChipGroup label="Usual delays" options={DELAYS} value={days} fill onChange={onChange} />
        </>
      )}
    </Column>
  );
}
