import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

export const TEXT_LIMITS = { name: 80, title: 120, greeting: 300, note: 2000, message: 50_000 } as const;
export const MIN_PASSWORD_LENGTH = 10;

/** The longest emoji, a couple with skin tones, takes 15 UTF-16 units. */
const UNITS_A_CHARACTER = 16;

/** Counts characters as a reader does: an emoji or an accented letter is one. */
export const countCharacters: (text: string) => number = countGraphemes;

const atMost = (schema: z.ZodString, max: number) =>
  schema.refine(
    (text) => text.length <= max || (text.length <= max * UNITS_A_CHARACTER && countCharacters(text) <= max),
    `Use at most ${max.toLocaleString('en')} characters.`,
  );

const spaced = z.string().overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());

const oneLine = (max: number, missing: string) => atMost(spaced.min(1, missing), max);

export const nameSchema = oneLine(TEXT_LIMITS.name, 'Enter a name.');
/** What a person calls the owner. Empty where the owner's own name is to be used. */
export const knownAsSchema = atMost(spaced, TEXT_LIMITS.name);
export const titleSchema = oneLine(TEXT_LIMITS.title, 'Enter a title.');
export const packageNameSchema = oneLine(TEXT_LIMITS.title, 'Give the package a name.');
export const greetingSchema = atMost(z.string().trim(), TEXT_LIMITS.greeting);
export const noteSchema = atMost(z.string().trim(), TEXT_LIMITS.note);
export const messageSchema = atMost(z.string().regex(/\S/, 'Write your message.'), TEXT_LIMITS.message);

/** Room for the sealed form of a text of `characters`: 3 bytes a unit at most, in base64. */
export const sealedLengthOf = (characters: number) => characters * UNITS_A_CHARACTER * 4 + 4096;

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(256, 'Use at most 256 characters.');
