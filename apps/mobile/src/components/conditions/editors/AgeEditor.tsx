import { CONDITION_LIMITS, nameOf, personIn } from '@sealpost/conditions';
import { useState } from 'react';
import { ChipGroup, Column, FieldFrame, Notice, Stepper } from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import { useVault } from '@/hooks/useVault';
import { FieldButton } from '../fields/FieldButton';
import { ZoneField } from '../fields/ZoneField';
import { BirthDateSheet } from './BirthDateSheet';
import { type EditorProps, MILESTONE_AGES, recipientZones } from './editor';

const AGES = MILESTONE_AGES.map((years) => ({ value: years, label: String(years) }));

export function AgeEditor({ params, onChange, errorOf, context }: EditorProps<'age'>) {
  const vault = useVault();
  const [picking, setPicking] = useState(false);
  const [addingBirthDate, setAddingBirthDate] = useState(false);
  const noBirthDate = errorOf('no-birth-date');
  const person = personIn(context, params.recipientId);
  const setYears = (years: number) => onChange({ ...params, years });
  const choose = ([id = '']: string[]) => {
    // Read from the vault, since someone added in the picker is not in this render's context yet.
    const chosen = vault.contents.peopleById.get(id);
    if (chosen) onChange({ ...params, recipientId: chosen.id, timeZone: chosen.timeZone });
    setPicking(false);
  };
  return (
    <>
      <FieldFrame label="Whose birthday">
        {picking || !person ? (
          <PersonPicker
            single
            needsBirthDate
            label="Whose birthday"
            selectedIds={[params.recipientId]}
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
      {noBirthDate && (
        <Notice kind="warning" action={{ label: 'Add it here', onPress: () => setAddingBirthDate(true) }}>
          {noBirthDate}
        </Notice>
      )}
      {addingBirthDate && (
        <BirthDateSheet personId={params.recipientId} onClose={() => setAddingBirthDate(false)} />
      )}
      <Column gap="sm">
        <Stepper
          label="Age"
          unit="years old"
          value={params.years}
          {...CONDITION_LIMITS.age}
          error={errorOf('age-out-of-range', 'already-that-age')}
          onChange={setYears}
        />
        <ChipGroup label="Milestone ages" options={AGES} value={params.years} fill onChange={setYears} />
      </Column>
      <ZoneField
        label="Time zone"
        hint="It is sent at nine in the morning there."
        value={params.timeZone}
        error={errorOf('unknown-zone')}
        suggestions={recipientZones(context)}
        onChange={(timeZone) => onChange({ ...params, timeZone })}
      />
    </>
  );
}
