import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useAction } from './useAction';

/**
 * A form checked by `schema` and sent by `send`, which can `refuse` a field with a message.
 * A failure goes beside the field that `blame` names for it, or else to a toast.
 */
export function useSubmit<Typed extends FieldValues, Values>(
  schema: z.ZodType<Values, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Values, refuse: (field: FieldPath<Typed>, message: string) => void) => unknown,
  blame?: (failure: Error) => FieldPath<Typed> | false,
) {
  const form = useForm<Typed, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const refuse = (field: FieldPath<Typed>, message: string) =>
    form.setError(field, { message }, { shouldFocus: true });
  const { run, busy } = useAction(() => form.handleSubmit((values) => send(values, refuse))(), {
    onError(failure) {
      const field = failure instanceof Error && blame?.(failure);
      if (field) refuse(field, failure.message);
      return Boolean(field);
    },
  });
  return { form, control: form.control, submit: () => void run(), busy };
}
