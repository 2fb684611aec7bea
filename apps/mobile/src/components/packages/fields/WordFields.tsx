import { packageDraftSchema, type PackageDraft } from '@sealpost/client';
import { Field } from '@/components/kit';

type Words = Pick<PackageDraft, 'name' | 'note' | 'greeting'>;

export const errorIn = (field: keyof Words, text: string) =>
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

export function NoteField({ note, onChange }: { note: string; onChange: (note: string) => void }) {
  return (
    <Field
      label="Note (optional)"
      hint="Sealed inside. It is the first thing they read once the package is open."
      multiline
      value={note}
      onChangeText={onChange}
      error={errorIn('note', note)}
    />
  );
}
