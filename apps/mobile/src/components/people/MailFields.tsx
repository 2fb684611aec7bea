import { likelyMeant } from '@sealpost/client';
import { emailSchema } from '@sealpost/contract';
import { Button, ChipGroup, Column, Field, FieldFrame, Notice } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import type { PersonForm, PersonFormErrors } from '@/services/personForm';
import { isChild } from '@/services/personWords';
import { PersonChoices } from './PersonChoices';

const KINDS = [
  { value: 'own', label: 'Their own email' },
  { value: 'careOf', label: 'Care of an adult' },
] as const;

interface MailFieldsProps {
  personId?: string;
  form: PersonForm;
  errors: PersonFormErrors;
  /** A verifier, or an adult who takes a child's mail, needs an address of their own. */
  ownOnly: boolean;
  onChange: (changes: Partial<PersonForm>) => void;
  onAddAdult: () => void;
}

/** Where a person's mail goes: to their own address, or care of an adult until they have one. */
export function MailFields({ personId, form, errors, ownOnly, onChange, onAddAdult }: MailFieldsProps) {
  const people = useContents((contents) => contents.people);
  const now = useNow();
  const adults = people.filter(
    (one) => one.id === form.careOfId || (one.email !== null && one.id !== personId && !isChild(one, now)),
  );
  const address = emailSchema.safeParse(form.email).data;
  const meant = address && likelyMeant(address);

  return (
    <Column>
      {!ownOnly && (
        <FieldFrame label="Where their mail goes">
          <ChipGroup
            fill
            label="Where their mail goes"
            options={KINDS}
            value={form.mail}
            onChange={(mail) => onChange({ mail })}
          />
        </FieldFrame>
      )}
      {form.mail === 'own' ? (
        <>
          <Field
            label="Email"
            value={form.email}
            error={errors.email}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={(email) => onChange({ email })}
          />
          {meant ? (
            <Notice
              kind="warning"
              title={`Did you mean ${meant}?`}
              action={{ label: 'Use that address', onPress: () => onChange({ email: meant }) }}
            />
          ) : null}
        </>
      ) : (
        <FieldFrame
          label="Care of"
          error={errors.careOfId}
          hint="The email goes to this adult and names the child. Add the child’s own address whenever they have one."
        >
          <Button
            variant="secondary"
            compact
            icon="person-add-outline"
            label="Add an adult"
            onPress={onAddAdult}
          />
          <PersonChoices
            single
            label="Care of"
            people={adults}
            selectedIds={form.careOfId ? [form.careOfId] : []}
            onChange={([careOfId]) => onChange({ careOfId })}
          />
        </FieldFrame>
      )}
    </Column>
  );
}
