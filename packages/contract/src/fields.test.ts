import fc from 'fast-check';
import { domainToASCII } from 'node:url';
import { expect, test } from 'vitest';
import { codeSchema, emailSchema, readableAddress } from './fields';
import { isDeathConfirmation } from './links';
import { messageSchema, nameSchema, titleSchema } from './text';

test.each([
  ' Ann@Example.com ',
  'Ann Lee <ann@example.com>',
  'mailto:ann@example.com',
  '\u202Aann@example.com\u202C',
  'ann＠example.com',
  'ann@example.com.',
  'Zoë <ann@example.com>; ',
])('the address %j is ann@example.com', (typed) => {
  expect(emailSchema.parse(typed)).toBe('ann@example.com');
});

test('an address may hold an apostrophe and a plus, typed on a phone too', () => {
  expect(emailSchema.parse('o’neil+vault@example.co.uk')).toBe("o'neil+vault@example.co.uk");
});

test.each([
  'ann',
  'ann@example',
  'ann@example.com, bo@example.com',
  'ann@example.com\nBcc: bo@example.com',
  'bo@example.com, Ann <ann@example.com>',
])('%j is not one address', (typed) => {
  expect(emailSchema.safeParse(typed).error.issues[0].message).toMatch(/one email address/);
});

test('an address that mail servers may not carry is refused by its cause', () => {
  expect(emailSchema.safeParse('zoë@example.com').error.issues[0].message).toMatch(/accents/);
});

test.each([
  'oma@müller.example',
  'Oma@MÜLLER.example',
  'oma@mu\u0308ller.example',
  'oma@mül\u00ADler。example',
  'Oma Müller <oma@xn--mller-kva.example>',
])('%j has one spelling, and reads as it is written', (typed) => {
  expect(emailSchema.parse(typed)).toBe('oma@xn--mller-kva.example');
  expect(readableAddress(emailSchema.parse(typed))).toBe('oma@müller.example');
});

test('a domain in any script is the one that a browser would look up', () => {
  const scripts = [
    'aÉñßøİıŁ',
    'ΟΔΣςάω',
    'пРимерЁї',
    '例え漢ｶﾞ',
    '한국어',
    'مثالپک',
    'שלום',
    'उदाहरण',
    'ตัวอย่าง',
  ];
  const label = fc
    .constantFrom(...scripts)
    .chain((letters) => fc.string({ unit: fc.constantFrom(...letters), minLength: 2 }));
  fc.assert(
    fc.property(label, label, (name, top) => {
      const expected = domainToASCII(`${name}.${top}`);
      fc.pre(expected !== '');
      const stored = emailSchema.parse(`oma@${name}.${top}`);
      expect(stored).toBe(`oma@${expected}`);
      expect(emailSchema.parse(readableAddress(stored))).toBe(stored);
    }),
    { seed: 18, numRuns: 500 },
  );
});

test.each(['oma@mül ler.example', 'oma@müller.example>x', 'oma@☃.example', 'oma@müller'])(
  '%j is not made into an address',
  (typed) => expect(emailSchema.safeParse(typed).error.issues[0].message).toMatch(/one email address/),
);

test.each(['012 345', ' 012-345\n', '０１２３４５', '٠١٢٣٤٥', '\u061C۰۱۲ ۳۴۵', '०१२३४५'])(
  'the code %j keeps its leading zero',
  (typed) => {
    expect(codeSchema.parse(typed)).toBe('012345');
  },
);

test('a title is counted as a reader counts it', () => {
  expect(titleSchema.safeParse('👨‍👩‍👧‍👦'.repeat(120)).success).toBe(true);
  expect(titleSchema.safeParse('🎂'.repeat(121)).error.issues[0].message).toBe('Use at most 120 characters.');
  expect(titleSchema.safeParse('  ').error.issues[0].message).toBe('Enter a title.');
});

test('a message takes 50,000 characters in any script, and keeps its lines', () => {
  expect(messageSchema.safeParse('कि'.repeat(50_000)).success).toBe(true);
  expect(messageSchema.safeParse('ب'.repeat(50_001)).success).toBe(false);
  expect(messageSchema.parse('  Dear Ana,\n\n')).toBe('  Dear Ana,\n\n');
});

test('a name is one line', () => {
  expect(nameSchema.parse('Al\r\nBcc: bo@example.com')).toBe('Al Bcc: bo@example.com');
});

test('the typed confirmation forgives case, spaces and quotes, and nothing else', () => {
  expect(['I confirm', ' i CONFIRM. ', '“I confirm”'].map(isDeathConfirmation)).toEqual([true, true, true]);
  expect(['', 'confirm', 'I don’t confirm'].map(isDeathConfirmation)).toEqual([false, false, false]);
});
