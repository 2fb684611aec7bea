import { Button, Column } from '@/components/kit';
import { useAddingPerson } from '@/hooks/useAddingPerson';
import { useContents } from '@/hooks/useContents';
import { PersonChoices, type PersonChoicesProps } from './PersonChoices';
import { PersonSheet } from './PersonSheet';

interface PersonPickerProps extends Omit<PersonChoicesProps, 'people'> {
  /** Offers whoever has an address of their own, those marked as verifiers first. */
  verifiersOnly?: boolean;
  /** For a package that waits for an age. */
  needsBirthDate?: boolean;
}

/** Chooses among the owner's people, and adds a new one in place. */
export function PersonPicker({ verifiersOnly, needsBirthDate, ...choices }: PersonPickerProps) {
  const everyone = useContents((contents) => contents.people);
  const adding = useAddingPerson();
  const people = verifiersOnly
    ? everyone
        .filter(({ email }) => email !== null)
        .sort((a, b) => Number(b.isVerifier) - Number(a.isVerifier))
    : everyone;

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        compact
        icon="person-add-outline"
        label={verifiersOnly ? 'Add a verifier' : 'Add a person'}
        onPress={adding.open}
      />
      <PersonChoices people={people} {...choices} />
      <PersonSheet
        visible={adding.visible}
        role={verifiersOnly ? 'verifier' : undefined}
        needsBirthDate={needsBirthDate}
        onClose={adding.close}
        onSaved={({ id }) => choices.onChange(choices.single ? [id] : [...choices.selectedIds, id])}
      />
    </Column>
  );
}
