import { SameSecret } from '@sealpost/client';
import { countCharacters } from '@sealpost/contract';
import { MIN_PASSPHRASE_LENGTH, normalisePassphrase } from '@sealpost/sealing';
import type { FieldPathByValue, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { FormField } from '@/components/kit';

const alike = (one: string, other: string) => normalisePassphrase(one) === normalisePassphrase(other);

const passphraseSchema = z
  .string()
  .max(1024, { error: 'Use at most 1,024 characters.', abort: true })
  .refine(
    (text) => countCharacters(text.trim()) >= MIN_PASSPHRASE_LENGTH,
    `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
  );

/** Extend it with `safeExtend`, which keeps the check that the two agree. */
export const newPassphraseSchema = z
  .object({
    passphrase: passphraseSchema,
    again: z.string(),
  })
  .refine(({ passphrase, again }) => alike(passphrase, again), {
    path: ['again'],
    message: 'The two passphrases don’t match.',
  });

export const blameNewPassphrase = (failure: Error) => failure instanceof SameSecret && 'passphrase';

type Pair = z.input<typeof newPassphraseSchema>;

interface NewPassphraseFieldsProps<Typed extends Pair, Values> {
  form: UseFormReturn<Typed, unknown, Values>;
  label: string;
  onSubmit: () => void;
}

export function NewPassphraseFields<Typed extends Pair, Values>({
  form,
  label,
  onSubmit,
}: NewPassphraseFieldsProps<Typed, Values>) {
  const field = (name: keyof Pair) => name as FieldPathByValue<Typed, string | undefined>;
  return (
    <>
      <FormField
        control={form.control}
        name={field('passphrase')}
        label={label}
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Try a few words.`}
        secret
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(field('again'))}
      />
      <FormField
        control={form.control}
        name={field('again')}
        label="Type it again"
        secret
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
