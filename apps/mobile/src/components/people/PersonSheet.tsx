import { savePerson, inCareOf, movedByBirthDate, type Person } from '@sealpost/client';
import { clockAt, hasBirthYear, isBirthDate } from '@sealpost/conditions';
import { isRefusal } from '@sealpost/contract';
import { useMemo, useState } from 'react';
import { BirthDateField } from '@/components/conditions/fields/BirthDateField';
import { ZoneField } from '@/components/conditions/fields/ZoneField';
import {
  Button,
  Card,
  confirmDiscard,
  Field,
  Notice,
  ProgressBar,
  Sheet,
  Toggle,
  useAction,
  useDraft,
} from '@/components/kit';
import { useAddingPerson } from '@/hooks/useAddingPerson';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { checkPersonForm, formOf, personFormSchema, type PersonForm } from '@/services/personForm';
import { movedLine } from '@/services/personWords';
import { asking } from '@/store/prompts';
import { FromContacts } from './FromContacts';
import { MailFields } from './MailFields';

const NEW_TITLES = {
  person: 'Add a person',
  verifier: 'Add a verifier',
  confirmer: 'Add a person',
  adult: 'Add an adult',
};

interface PersonSheetProps {
  /** Left out, the sheet adds someone new. */
  person?: Person;
  /** What a new person is wanted as. Each of these needs an address of their own. */
  role?: 'verifier' | 'confirmer' | 'adult';
  needsBirthDate?: boolean;
  onClose: () => void;
  onSaved?: (person: Person) => void;
}

export function PersonSheet({ visible, ...props }: PersonSheetProps & { visible: boolean }) {
  return visible ? <OpenPersonSheet {...props} /> : null;
}

function OpenPersonSheet({ person, role, needsBirthDate, onClose, onSaved }: PersonSheetProps) {
  const vault = useVault();
  const contents = useContents((all) => all);
  const now = useNow();
  const { timeZone } = useReader();
  const addingAdult = useAddingPerson({ withNewChild: !person });
  // The copy that the form was filled from, so that an edit made meanwhile elsewhere is not overwritten unseen.
  const [seen, setSeen] = useState(person);
  const [showErrors, setShowErrors] = useState(false);
  const [progress, setProgress] = useState<number>();

  const initial = formOf(seen ?? { timeZone, isVerifier: role === 'verifier' });
  const draftKey = `person:${seen?.id ?? role ?? 'new'}`;
  const { draft: form, setDraft, discard } = useDraft(draftKey, personFormSchema, initial);
  const change = (changes: Partial<PersonForm>) => setDraft((old) => ({ ...old, ...changes }));

  const today = clockAt(now, form.timeZone).date;
  const { draft, errors } = checkPersonForm(form, { today, needsBirthDate });
  const shownErrors = showErrors ? errors : {};
  const birthDate = isBirthDate(form.birthDate) && !errors.birthDate ? form.birthDate : undefined;
  const moved = useMemo(
    () => (seen && birthDate ? movedByBirthDate(seen, birthDate, contents, now) : []),
    [seen, birthDate, contents, now],
  );

  const save = useAction(
    async () => {
      setShowErrors(true);
      const saved = draft && (await savePerson(asking(vault), seen, draft, setProgress));
      if (!saved) return;
      discard();
      onSaved?.(saved);
      onClose();
    },
    {
      onError(failure) {
        if (seen && isRefusal(failure, 'stale')) setSeen(vault.contents.peopleById.get(seen.id) ?? seen);
      },
    },
  );

  async function close() {
    if (JSON.stringify(form) !== JSON.stringify(initial) && !(await confirmDiscard())) return;
    discard();
    onClose();
  }

  const footer = (
    <>
      {save.busy && progress !== undefined && (
        <ProgressBar label="Sealing their packages again" value={progress} />
      )}
      <Button label="Save" busy={save.busy} onPress={() => void save.run()} />
    </>
  );

  return (
    <Sheet
      title={seen ? `Edit ${seen.name}` : NEW_TITLES[role ?? 'person']}
      onClose={() => void close()}
      footer={footer}
    >
      {!seen && <FromContacts onFill={change} />}
      <Field
        label="Name"
        hint="As you would greet them. Their emails begin with it."
        value={form.name}
        error={shownErrors.name}
        autoFocus={!seen}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(name) => change({ name })}
      />
      <Field
        label="What they call you (optional)"
        hint="Such as Mum or Grandad. What you send is signed with it, and it is in the email’s subject, so it is not private."
        value={form.knownAs}
        error={shownErrors.knownAs}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(knownAs) => change({ knownAs })}
      />
      <MailFields
        personId={seen?.id}
        form={form}
        errors={shownErrors}
        ownOnly={role !== undefined || (seen !== undefined && inCareOf(seen.id, contents).length > 0)}
        onChange={change}
        onAddAdult={addingAdult.open}
      />
      <BirthDateField
        label={needsBirthDate ? 'Birth date' : 'Birth date (optional)'}
        optional={!needsBirthDate}
        value={form.birthDate}
        today={today}
        error={form.birthDate && hasBirthYear(form.birthDate) ? errors.birthDate : shownErrors.birthDate}
        onChange={(typed) => change({ birthDate: typed })}
      />
      {moved.length > 0 && (
        <Notice kind="warning" title="This moves deliveries">
          {moved.map((one) => movedLine(one, form.timeZone, now)).join('\n')}
        </Notice>
      )}
      <ZoneField label="Time zone" value={form.timeZone} onChange={(zone) => change({ timeZone: zone })} />
      {form.mail === 'own' && (
        <Card rows>
          <Toggle
            label="Verifier"
            hint="Someone you would trust to confirm your death."
            checked={form.isVerifier}
            onChange={(isVerifier) => change({ isVerifier })}
          />
        </Card>
      )}
      <PersonSheet
        role="adult"
        visible={addingAdult.visible}
        onClose={addingAdult.close}
        onSaved={({ id }) => change({ careOfId: id })}
      />
    </Sheet>
  );
}
