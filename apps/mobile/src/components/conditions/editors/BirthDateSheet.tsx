import { clockAt, isCalendarDate } from '@sealpost/conditions';
import { useState } from 'react';
import { Button, confirmDiscard, Sheet, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useVault } from '@/hooks/useVault';
import { DateField } from '../fields/DateTimeFields';

/** Adds a missing birth date without leaving the builder. */
export function BirthDateSheet({ personId, onClose }: { personId: string; onClose: () => void }) {
  const vault = useVault();
  const now = useNow();
  const person = useContents(({ peopleById }) => peopleById.get(personId));
  const [birthDate, setBirthDate] = useState('');
  const [error, setError] = useState<string>();
  const today = clockAt(now, person?.timeZone ?? 'UTC').date;

  const { run, busy } = useAction(async () => {
    if (!isCalendarDate(birthDate)) return setError('Enter the day, month and year.');
    if (birthDate > today) return setError('A birth date can’t be in the future.');
    if (person) await vault.people.update(person, { birthDate });
    onClose();
  });

  const close = async () => {
    if (birthDate === '' || (await confirmDiscard())) onClose();
  };

  return (
    person && (
      <Sheet
        title="Add a birth date"
        onClose={close}
        footer={<Button label="Save birth date" busy={busy} onPress={run} />}
      >
        <DateField
          label={`${person.name}’s birth date`}
          hint="It is kept with them under People."
          value={birthDate}
          max={today}
          error={error}
          onChange={(date) => {
            setError(undefined);
            setBirthDate(date);
          }}
        />
      </Sheet>
    )
  );
}
