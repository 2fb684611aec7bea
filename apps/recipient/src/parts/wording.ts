import { isRefusal } from '@sealpost/contract/links';

/** The page is in English, so dates are too, in the reader's own order where we know it. */
const locales = [...navigator.languages.filter((tag) => /^en(-[A-Z]{2})?$/.test(tag)), 'en-GB'];

/** A bare date is that day wherever it is read. */
export const day = (when: string, timeZone = when.includes('T') ? undefined : 'UTC') =>
  new Date(when).toLocaleDateString(locales, { dateStyle: 'long', timeZone });

export const listed = (names: string[]) => new Intl.ListFormat('en-GB').format(names);

/** Canada writes “10:00 a.m.”, which would end a sentence with two full stops. */
export const dayAndTime = (instant: string) =>
  new Date(instant)
    .toLocaleString(locales, { dateStyle: 'long', timeStyle: 'short' })
    .replace(/([ap])\.m\./, '$1m');

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function messageOf(error: unknown): string {
  if (isRefusal(error, 'wrong_code')) {
    const { triesLeft } = error.details;
    if (!triesLeft) return 'That code no longer works. Please ask for a new one.';
    return `That code is not right. You have ${triesLeft} more ${triesLeft === 1 ? 'try' : 'tries'}.`;
  }
  return error instanceof Error ? error.message : 'Something went wrong. Please try again.';
}
