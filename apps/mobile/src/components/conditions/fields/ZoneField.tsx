import { formatZone, formatZoneGap, isTimeZone } from '@sealpost/conditions';
import { useState } from 'react';
import { FieldFrame, Sheet } from '@/components/kit';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { FieldButton } from './FieldButton';
import { ZoneSearch, type ZoneSuggestion } from './ZoneSearch';

interface ZoneFieldProps {
  label: string;
  /** An IANA name, such as "America/Toronto". */
  value: string;
  onChange: (timeZone: string) => void;
  hint?: string;
  error?: string;
  /** Offered before anything is typed, ahead of the owner's own zone. */
  suggestions?: ZoneSuggestion[];
}

export function ZoneField({ label, value, onChange, hint, error, suggestions = [] }: ZoneFieldProps) {
  const reader = useReader();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const isKnown = isTimeZone(value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        value={isKnown ? formatZone(value) : ''}
        detail={isKnown && value !== reader.timeZone ? formatZoneGap(value, reader, now) : undefined}
        placeholder="Choose a time zone"
        icon="globe-outline"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Choose a time zone" scroll={false} onClose={() => setOpen(false)}>
        <ZoneSearch
          suggestions={[...suggestions, { timeZone: reader.timeZone, region: 'Where you are' }]}
          onChoose={(timeZone) => {
            setOpen(false);
            onChange(timeZone);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
