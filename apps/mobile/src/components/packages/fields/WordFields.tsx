import { packageDraftSchema, type PackageDraft } from '@sealpost/client';
import { Field } from '@/components/kit';

type Words = Pick<PackageDraft, 'name' | 'note' | 'greeting'>;

const errorIn = (field: keyof Words, text: string) =>
  packageDraftSchema.shape[field].safeParse(text).error?.issues[0]?.message;

export const firstErrorIn = ({ name, note, greeting }: Words) =>
  errorIn('name', name) ?? errorIn('note', note) ?? errorIn('greeting', greeting);

interface NameFieldProps {
  label?: string;
  name: string;
  onChange: (name: string) => void;
}

export function NameField({ label = 'Package name', name, onChange }: NameFieldProps) {
  return <Field label={label} value={name} onChangeText={onChange} error={errorIn('name', name)} />;
}

interface NoteFieldsProps extends Omit<Words, 'name'> {
  onChange: (changes: Partial<Omit<Words, 'name'>>) => void;
}

export function NoteFields({ note, greeting, onChange }: NoteFieldsProps) {
  return (
    <>
      <Field
        label="Note (optional)"
        hint="Sealed inside. It is the first thing they read once the package is open."
        multiline
        value={note}
        onChangeText={(text) => onChange({ note: text })}
        error={errorIn('note', note)}
      />
      <Field
        label="Greeting in the email (optional)"
        hint="Not private: anyone who sees the email can read it. A line that sounds like you tells them it’s real."
        value={greeting}
        onChangeText={(text) => onChange({ greeting: text })}
        error={errorIn('greeting', greeting)}
      />
    </>
  );
}
