import { Button, Column } from '@/components/kit';
import { useAddingPerson } from '@/hooks/useAddingPerson';
import { useContents } from '@/hooks/useContents';
import { PersonChoices, type PersonChoicesProps } from './PersonChoices';
import { PersonSheet } from './PersonSheet';

interface PersonPickerProps extends Omit<PersonChoicesProps, 'people'> {
  /** Offers only those with an address of their own, and for a verifier those marked as one first. */
  role?: 'verifier' | 'confirmer';
  /** For a package that waits for an age. */
  needsBirthDate?: boolean;
}

/** Chooses among the owner's people, and adds a new one in place. */
export function PersonPicker({ role, needsBirthDate, ...choices }: PersonPickerProps) {
  const everyone = useContents((contents) => contents.people);
  const adding = useAddingPerson();
  const people = role
    ? everyone
        .filter(({ id, email }) => email !== null || choices.selectedIds.includes(id))
        .sort((a, b) => (role === 'verifier' ? Number(b.isVerifier) - Number(a.isVerifier) : 0))
    : everyone;

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        compact
        icon="person-add-outline"
        label={role === 'verifier' ? 'Add a verifier' : 'Add a person'}
        onPress={adding.open}
      />
      <PersonChoices people={people} {...choices} />
      <PersonSheet
        visible={adding.visible}
        role={role}
        needsBirthDate={needsBirthDate}
        onClose={adding.close}
        onSaved={({ id }) => choices.onChange(choices.single ? [id] : [...choices.selectedIds, id])}
      />
    </Column>
  );
}
