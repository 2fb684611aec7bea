import { peopleWith, type Package, type PackageDraft, type Person } from '@sealpost/client';
import { capitalised, countOf, specialCondition } from '@sealpost/conditions';
import { specialDays } from '@sealpost/contract';
import { useState } from 'react';
import { Card, ChipGroup, Column, Field, FieldFrame, Row, SectionHeading, Text } from '@/components/kit';
import { PersonSheet } from '@/components/people/PersonSheet';
import { useContents } from '@/hooks/useContents';
import { useSubjectOf } from '../useSubjectOf';
import { errorIn } from './WordFields';

const MOST_SUBJECTS = 3;

const OCCASIONS = [
  { value: '', label: 'None' },
  ...specialDays().map(({ key, words }) => ({
    value: key,
    label: capitalised(words.replace(/^your /, '')),
  })),
];

type Words = Pick<PackageDraft, 'greeting' | 'specialDay'>;

interface EmailFieldsProps extends Words {
  packages: (PackageDraft & Partial<Pick<Package, 'sentItemIds'>>)[];
  onChange: (changes: Partial<Words>) => void;
}

function whoseLine({ name, knownAs, careOfId }: Person): string {
  if (!knownAs) return `Does ${name} call you something else, such as Mum? Tap to say.`;
  return careOfId ? `To the adult who gets ${name}’s mail. Inside, it is from ${knownAs}.` : `To ${name}`;
}

/** What a recipient reads before anything is opened: the subject, and the greeting. */
export function EmailFields({ packages, greeting, specialDay = '', onChange }: EmailFieldsProps) {
  const people = useContents(({ peopleById }) => peopleById);
  const subjectOf = useSubjectOf();
  const [editing, setEditing] = useState<Person>();
  const mails = packages.flatMap((draft) =>
    peopleWith(draft.recipientIds, people).map((person) => ({ draft, person })),
  );

  return (
    <>
      <Column gap="sm">
        <SectionHeading title="The email they get" />
        <Text variant="small" colour="muted">
          These words are not private: anyone who sees the email can read them. Its subject never speaks of a
          death.
        </Text>
        {mails.length > 0 && (
          <Card rows>
            {mails.slice(0, MOST_SUBJECTS).map(({ draft, person }) => (
              <Row
                key={person.id}
                icon="mail-outline"
                title={subjectOf(draft, person)}
                subtitle={whoseLine(person)}
                onPress={() => setEditing(person)}
              />
            ))}
          </Card>
        )}
        {mails.length > MOST_SUBJECTS && (
          <Text variant="small" colour="muted">
            and {countOf(mails.length - MOST_SUBJECTS, 'more email')}, each signed as that person knows you
          </Text>
        )}
      </Column>
      {packages.some(({ conditionTree }) => specialCondition(conditionTree)) && (
        <FieldFrame
          label="Occasion in the subject"
          hint="It is left out if the package goes on some other day."
        >
          <ChipGroup
            label="Occasion in the subject"
            options={OCCASIONS}
            value={specialDay}
            onChange={(chosen) => onChange({ specialDay: chosen })}
          />
        </FieldFrame>
      )}
      <Field
        label="Greeting in the email"
        hint="Write a line that only you could have written, with a pet name or a family joke. It is how they will know that the email is really from you."
        placeholder="Hello, my little otter."
        value={greeting}
        onChangeText={(text) => onChange({ greeting: text })}
        error={errorIn('greeting', greeting)}
      />
      <PersonSheet person={editing} visible={editing !== undefined} onClose={() => setEditing(undefined)} />
    </>
  );
}
