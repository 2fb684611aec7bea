import { SealingError } from '@sealpost/sealing';
import type { Control, FieldPathByValue } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';
import { FormField } from '@/components/kit';

export const currentPassphraseSchema = z.object({ current: z.string().min(1, 'Enter your passphrase.') });

export const blameCurrentPassphrase = (failure: Error) =>
  failure instanceof SealingError && failure.fault === 'wrong-passphrase' && 'current';

interface CurrentPassphraseFieldProps<Typed extends { current: string }, Values> extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'submitBehavior'
> {
  control: Control<Typed, unknown, Values>;
  label?: string;
  hint?: string;
}

/** Asked before any change to how the account is reached, since a device may have been left unlocked. */
export function CurrentPassphraseField<Typed extends { current: string }, Values>({
  label = 'Passphrase',
  ...field
}: CurrentPassphraseFieldProps<Typed, Values>) {
  const name = 'current' as FieldPathByValue<Typed, string | undefined>;
  return <FormField {...field} name={name} label={label} secret autoComplete="off" />;
}
