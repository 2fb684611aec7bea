import { personDraftSchema, type Person, type PersonDraft } from '@sealpost/client';
import * as z from 'zod';

/** The form as typed so far, valid or not. */
export const personFormSchema = z.object({
  name: z.string(),
  mail: z.enum(['own', 'careOf']),
  email: z.string(),
  careOfId: z.string().nullable(),
  birthDate: z.string(),
  timeZone: z.string(),
  isVerifier: z.boolean(),
});

export type PersonForm = z.infer<typeof personFormSchema>;
export type PersonFormErrors = Partial<Record<keyof PersonForm, string>>;

export const formOf = (person: Partial<Person> & Pick<Person, 'timeZone'>): PersonForm => ({
  name: person.name ?? '',
  mail: person.careOfId ? 'careOf' : 'own',
  email: person.email ?? '',
  careOfId: person.careOfId ?? null,
  birthDate: person.birthDate ?? '',
  timeZone: person.timeZone,
  isVerifier: person.isVerifier ?? false,
});

/** `today` is the date where the person lives: a baby born this morning in Sydney is not from the future. */
export function checkPersonForm(
  form: PersonForm,
  { today, needsBirthDate }: { today: string; needsBirthDate?: boolean },
): { draft?: PersonDraft; errors: PersonFormErrors } {
  const own = form.mail === 'own';
  const { data, error } = personDraftSchema.safeParse({
    ...form,
    email: own ? form.email : null,
    careOfId: own ? null : form.careOfId,
    birthDate: form.birthDate || null,
    isVerifier: own && form.isVerifier,
  });
  const errors: PersonFormErrors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
  if (form.birthDate > today)
    errors.birthDate = 'That day has not come yet. A birth date can’t be in the future.';
  if (needsBirthDate && !form.birthDate)
    errors.birthDate = 'Enter their birth date, so that we know when the day comes.';
  return { draft: errors.birthDate ? undefined : data, errors };
}
