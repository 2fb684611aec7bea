import { readableAddress } from '@sealpost/contract';
import { personDraftSchema, type Person, type PersonDraft } from '@sealpost/client';
import { FIRST_DATE, hasBirthYear, isBirthDate, isBornAfter, isCalendarDate } from '@sealpost/conditions';
import * as z from 'zod';

/** The form as typed so far, valid or not. */
export const personFormSchema = z.object({
  name: z.string(),
  knownAs: z.string().default(''),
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
  knownAs: person.knownAs ?? '',
  mail: person.careOfId ? 'careOf' : 'own',
  email: readableAddress(person.email ?? ''),
  careOfId: person.careOfId ?? null,
  birthDate: person.birthDate ?? '',
  timeZone: person.timeZone,
  isVerifier: person.isVerifier ?? false,
});

/** A birth date with no year, before anything is typed. */
export const NO_DAY_OR_MONTH = '---';

export function birthDateError(typed: string, today: string): string | undefined {
  if (isBirthDate(typed))
    return isBornAfter(typed, today)
      ? 'That day has not come yet. A birth date can’t be in the future.'
      : undefined;
  return hasBirthYear(typed)
    ? `Enter a real day, month and year, from ${FIRST_DATE.slice(0, 4)} on.`
    : 'Enter a day and a month that go together, such as 11 February.';
}

export const withYear = (birthDate: string, year: string): string => `${year}-${birthDate.slice(-5)}`;

/** For the year that is added to a day and month. */
export function birthYearError(birthDate: string, year: string, today: string): string | undefined {
  if (!isCalendarDate(`${year}-01-01`)) return 'Enter the whole year, such as 1954.';
  const whole = withYear(birthDate, year);
  return isBirthDate(whole) ? birthDateError(whole, today) : `${year} had no 29 February.`;
}

/** `today` is the date where the person lives: a baby born this morning in Sydney is not from the future. */
export function checkPersonForm(
  form: PersonForm,
  { today, needsBirthDate }: { today: string; needsBirthDate?: boolean },
): { draft?: PersonDraft; errors: PersonFormErrors } {
  const birthDate = form.birthDate === NO_DAY_OR_MONTH ? '' : form.birthDate;
  const own = form.mail === 'own';
  const { data, error } = personDraftSchema.safeParse({
    ...form,
    email: own ? form.email : null,
    careOfId: own ? null : form.careOfId,
    birthDate: birthDate || null,
    isVerifier: own && form.isVerifier,
  });
  const errors: PersonFormErrors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
  const refusal = birthDate && birthDateError(birthDate, today);
  if (refusal) errors.birthDate = refusal;
  if (needsBirthDate && !birthDate)
    errors.birthDate = 'Enter their birth date, so that we know when the day comes.';
  return { draft: errors.birthDate ? undefined : data, errors };
}
