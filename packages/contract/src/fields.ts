import { asciiDigits } from '@sealpost/conditions/digits';
import * as z from 'zod';
import { asciiDomain } from './domains';

export { readableAddress } from './domains';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();
export const byId = z.object({ id: idSchema });

/** Counts the owner's changes to a row, so that an edit made from an older copy is refused. */
export const revisionSchema = z.int32().min(0);

/** A wrap, record or envelope. The server stores it and cannot read it. */
export const sealedSchema = (maxLength = 8192) =>
  z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/, 'Expected base64url.');

export const distinctIds = (max: number) =>
  z
    .array(idSchema)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, 'An id is listed twice.');

export const ITEM_TYPES = ['photo', 'video', 'document', 'file', 'message'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Zero-width and direction marks, which come along when text is copied from mail or contacts. */
const INVISIBLE = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;

/** Letter by letter, as IDNA does it: a capital sigma at the end of a word is no final sigma. */
const lowerCase = (text: string) => Array.from(text, (letter) => letter.toLowerCase()).join('');

function tidyAddress(typed: string): string {
  const plain = lowerCase(typed.normalize('NFKC').replace(INVISIBLE, '').replaceAll('’', "'"));
  // What ended the sentence or the list that it was copied from.
  const text = plain.trim().replace(/[.,;。]$/, '');
  const address = (/^[^<>@]*<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '').trim();
  return address.replace(/@([^@]+)$/, (_, domain: string) => `@${asciiDomain(domain)}`);
}

const TOO_LONG = { error: 'That address is too long.', abort: true };

/** Takes an address as people paste it, such as `Ann <Ann@Example.com>`, and gives its one spelling. */
export const emailSchema = z
  .string()
  .max(254, TOO_LONG)
  .overwrite(tidyAddress)
  .max(254, TOO_LONG)
  .refine((address) => !/^[^@]*[\u0080-\uFFFF][^@]*@/.test(address), {
    error: 'Before the @, Sealpost can’t mail an address with accents or letters beyond a–z.',
    abort: true,
  })
  .regex(ADDRESS, 'Enter one email address, like name@example.com.');

export const codeSchema = z
  .string()
  .max(40)
  .overwrite((typed) => asciiDigits(typed.normalize('NFKC')).replace(INVISIBLE, '').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');
