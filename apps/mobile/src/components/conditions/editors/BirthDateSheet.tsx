import { clockAt, formatBirthDate } from '@sealpost/conditions';
import { useState } from 'react';
import { Button, confirmDiscard, Field, Sheet, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useVault } from '@/hooks/useVault';
import { birthDateError, birthYearError, withYear } from '@/services/personForm';
import { BirthDateField } from '../fields/BirthDateField';

interface BirthDateSheetProps {
  personId: string;
  needsYear?: boolean;
  onSaved?: () => void;
  onClose: () => void;
}

/** Adds a missing birth date, or only its missing year, without leaving the builder. */
export function BirthDateSheet({ personId, needsYear, onSaved, onClose }: BirthDateSheetProps) {
  const vault = useVault();
  const now = useNow();
  const person = useContents(({ peopleById }) => peopleById.get(personId));
  const [known] = useState(person?.birthDate);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const today = clockAt(now, person?.timeZone ?? 'UTC').date;

  const { run, busy } = useAction(async () => {
    const refusal = known ? birthYearError(known, typed, today) : birthDateError(typed, today);
    if (refusal) return setError(refusal);
    if (person) await vault.people.update(person, { birthDate: known ? withYear(known, typed) : typed });
    onSaved?.();
    onClose();
  });

  const close = async () => {
    if (typed === '' || (await confirmDiscard())) onClose();
  };
  const change = (value: string) => {
    setError(undefined);
    setTyped(value);
  };

  return (
    person && (
      <Sheet
        title={known ? 'Add the year' : 'Add a birth date'}
        onClose={close}
        footer={<Button label={known ? 'Save the year' : 'Save birth date'} busy={busy} onPress={run} />}
      >
        {known ? (
          <Field
            label={`The year ${person.name} was born`}
            hint={`Their birthday is ${formatBirthDate(known)}. The year is kept with it under People.`}
            value={typed}
            error={error}
            inputMode="numeric"
            maxLength={4}
            autoFocus
            onChangeText={change}
            onSubmitEditing={() => void run()}
          />
        ) : (
          <BirthDateField
            label={`${person.name}’s birth date`}
            hint="It is kept with them under People."
            value={typed}
            today={today}
            needsYear={needsYear}
            error={error}
            onChange={change}
          />
        )}
      </Sheet>
    )
  );
}
