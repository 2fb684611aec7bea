import type { Person } from '@sealpost/client';
import { formatBirthDate, nameOf, personIn } from '@sealpost/conditions';
import { useState } from 'react';
import { FieldFrame, Notice } from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import { useVault } from '@/hooks/useVault';
import { FieldButton } from '../fields/FieldButton';
import { BirthDateSheet } from './BirthDateSheet';
import type { EditorProps } from './editor';

interface WhoseBirthdayProps extends Pick<EditorProps<'age'>, 'errorOf' | 'context'> {
  personId: string;
  needsYear: boolean;
  onChoose: (person: Person) => void;
  onBirthDate?: (person: Person) => void;
}

/** Chooses the person, and asks in place for as much of their birth date as is missing. */
export function WhoseBirthday({
  personId,
  needsYear,
  onChoose,
  onBirthDate,
  errorOf,
  context,
}: WhoseBirthdayProps) {
  const vault = useVault();
  const [picking, setPicking] = useState(false);
  const [adding, setAdding] = useState(false);
  const missing = errorOf('no-birth-date', 'no-birth-year');
  const person = personIn(context, personId);
  // Read from the vault, since what was saved a moment ago is not in this render's context yet.
  const tell = (id: string, listener?: (person: Person) => void) => {
    const saved = vault.contents.peopleById.get(id);
    if (saved) listener?.(saved);
  };
  const choose = ([id = '']: string[]) => {
    if (id !== personId) tell(id, onChoose);
    setPicking(false);
  };
  return (
    <>
      <FieldFrame
        label="Whose birthday"
        hint={person?.birthDate && !picking ? `Born on ${formatBirthDate(person.birthDate)}.` : undefined}
      >
        {picking || !person ? (
          <PersonPicker
            single
            needsBirthDate
            label="Whose birthday"
            selectedIds={[personId]}
            onChange={choose}
          />
        ) : (
          <FieldButton
            label="Whose birthday"
            value={nameOf(person.id, context)}
            placeholder="Choose a person"
            icon="person-outline"
            onPress={() => setPicking(true)}
          />
        )}
      </FieldFrame>
      {missing && (
        <Notice
          kind="warning"
          action={{
            label: person?.birthDate ? 'Add the year' : 'Add it here',
            onPress: () => setAdding(true),
          }}
        >
          {missing}
        </Notice>
      )}
      {adding && (
        <BirthDateSheet
          personId={personId}
          needsYear={needsYear}
          onSaved={() => tell(personId, onBirthDate)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
