import { asciiDigits } from '@sealpost/conditions/digits';
import { decode as fromQuotedPrintable } from 'quoted-printable';
import VCard from 'vcf';
import { birthDateOf, type Contact } from './contacts';

/** An address book of a few thousand people, with their photos. */
export const MAX_VCARD_BYTES = 50 * 1024 * 1024;

type Property = VCard.Property & {
  type?: string | string[];
  pref?: string;
  encoding?: string;
  charset?: string;
};

const UTF_16_MARKS: Record<string, string> = { '255,254': 'utf-16le', '254,255': 'utf-16be' };

/** One character a byte. Version 2.1 gives each value a character set of its own, and a fold can split a letter. */
function byteString(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += 8192)
    text += String.fromCharCode(...bytes.subarray(start, start + 8192));
  return text;
}

/** Outlook writes Windows-1252, often without saying so. Hardly any such text is also valid UTF-8. */
function decoded(value: string, charset = 'utf-8'): string {
  const bytes = Uint8Array.from(value, (character) => character.charCodeAt(0));
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder('windows-1252').decode(bytes);
  }
}

const hasType = ({ type }: Property, wanted: string) => [type].flat().includes(wanted);

function valueOf(property: Property): string {
  const quoted = /^quoted-printable$/i.test(property.encoding ?? '') || hasType(property, 'quoted-printable');
  const raw = property.valueOf() ?? '';
  return decoded(quoted ? fromQuotedPrintable(raw) : raw, property.charset);
}

const unescaped = (text: string) =>
  text
    .replace(/\\([\\,;:nN])/g, (_, escaped: string) => (/n/i.test(escaped) ? ' ' : escaped))
    .replace(/\s+/g, ' ')
    .trim();

function birthdayOf(typed: string): Pick<Contact, 'birthDate' | 'unreadBirthday'> {
  // A time of day says nothing about a birthday, and following its zone would move the day.
  const [, year, month, day] = /^(?:(\d{4})-?|--)(\d\d)-?(\d\d)(?:[T ]|$)/i.exec(asciiDigits(typed)) ?? [];
  const birthDate = day && birthDateOf({ year: Number(year), month: Number(month), day: Number(day) });
  if (birthDate) return { birthDate };
  return typed ? { unreadBirthday: typed } : {};
}

function contactOf(card: VCard): Contact {
  const all = (name: string): Property[] => [card.data[name] ?? []].flat();
  const first = (name: string) => all(name).map(valueOf)[0] ?? '';
  const rank = (email: Property) => (hasType(email, 'pref') ? 1 : Number(email.pref) || 101);
  const [family, given, middle] = Array.from(
    `${first('n')};`.matchAll(/((?:\\.|[^;\\])*);/g),
    ([, part]) => part,
  );
  const emails = all('email')
    .sort((a, b) => rank(a) - rank(b))
    .map((email) => unescaped(valueOf(email)));
  return {
    name:
      unescaped(first('fn')) ||
      unescaped([given, middle, family].join(' ')) ||
      unescaped(first('org').replace(/;+$/, '')),
    emails: [...new Set(emails)].filter(Boolean),
    ...birthdayOf(unescaped(first('bday'))),
  };
}

/** The library needs CRLF, and does not know that a quoted-printable value goes on after a line that ends in "=". */
function linesOf(text: string): string {
  const lines: string[] = [];
  let goesOn = false;
  for (const line of text.split(/\r\n|\r|\n/)) {
    if (goesOn) lines.push(`${lines.pop()?.trimEnd().slice(0, -1)}${line}`);
    else if (line.trim()) lines.push(line);
    goesOn = line.trimEnd().endsWith('=') && /^[^:]*quoted-printable/i.test(lines.at(-1) ?? '');
  }
  return lines.join('\r\n');
}

/** The people in a vCard file of version 2.1, 3.0 or 4.0. Throws, with words for the owner, unless all of it can be read. */
export function readVCards(file: Uint8Array): Contact[] {
  const utf16 = UTF_16_MARKS[file.subarray(0, 2).join()];
  const text = byteString(utf16 ? new TextEncoder().encode(new TextDecoder(utf16).decode(file)) : file);
  const cards = linesOf(text)
    .split(/(?=BEGIN:VCARD[ \t]*\r\n)/i)
    .filter((part) => /^BEGIN:VCARD/i.test(part));
  if (cards.length === 0)
    throw new Error(
      'That file holds no contact card. Export the contact as a vCard, a file that ends in .vcf.',
    );
  const contacts = cards.map((card, index) => {
    try {
      return contactOf(new VCard().parse(card.replace(/^(END:VCARD)[^]*/im, '$1')));
    } catch (cause) {
      throw new Error(`Card ${index + 1} in that file is cut short or damaged. Export it again.`, { cause });
    }
  });
  const people = contacts.filter(({ name, emails }) => name || emails.length > 0);
  if (people.length === 0) throw new Error('No card in that file has a name or an email address.');
  return people;
}
