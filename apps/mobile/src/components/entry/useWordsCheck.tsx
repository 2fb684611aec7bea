import { useState } from 'react';
import * as z from 'zod';
import { FormField } from '@/components/kit';
import { useSubmit } from '@/hooks/useSubmit';

const ASKED = 3;

/** One place from each third of the list, so that a list copied only in part does not pass. */
const choosePlaces = (count: number) =>
  Array.from(crypto.getRandomValues(new Uint8Array(ASKED)), (byte, third) =>
    Math.floor(((third + byte / 256) * count) / ASKED),
  );

export const WORDS_CHECK_LEAD = 'Type three of the words from what you wrote down.';

/** A form that asks for some of the recovery words back. */
export function useWordsCheck(words: string[], onPassed: () => Promise<void>) {
  const [places] = useState(() => choosePlaces(words.length));
  const wordAt = (place: number) =>
    z
      .string()
      .regex(/\S/, `Enter word ${place + 1}.`)
      .refine(
        (typed) => typed.toLowerCase().replace(/[^a-z]/g, '') === words[place],
        `That isn’t word ${place + 1}. Check what you wrote down.`,
      );
  const { form, control, submit, busy } = useSubmit(
    z.object(Object.fromEntries(places.map((place) => [`word${place}`, wordAt(place)]))),
    Object.fromEntries(places.map((place) => [`word${place}`, ''])),
    onPassed,
  );
  const fields = places.map((place, index) => (
    <FormField
      key={place}
      control={control}
      name={`word${place}`}
      label={`Word ${place + 1}`}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      submitBehavior="submit"
      onSubmitEditing={index === ASKED - 1 ? submit : () => form.setFocus(`word${places[index + 1]}`)}
    />
  ));
  return { fields, submit, busy };
}
