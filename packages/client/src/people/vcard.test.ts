import { expect, test } from 'vitest';
import { readVCards } from './vcard';

const card = (version: string, ...lines: string[]) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
const read = (text: string, encoding: BufferEncoding = 'utf8') => readVCards(Buffer.from(text, encoding));

const ZOE = card('3.0', 'FN:Zoë Müller', 'EMAIL:zoe@müller.example', 'BDAY:1993-01-02');

test.each([
  ['BDAY:19930102', '1993-01-02'],
  ['BDAY;VALUE=date:1993-01-02', '1993-01-02'],
  ['BDAY:1993-01-02T23:30:00-08:00', '1993-01-02'],
  ['BDAY:--02-14', '--02-14'],
  ['BDAY:--0229', '--02-29'],
  ['BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-14', '--02-14'],
  ['BDAY:0000-02-14', '--02-14'],
])('%s is %s', (line, birthDate) => {
  expect(read(card('4.0', 'FN:Ann', line))).toEqual([{ name: 'Ann', emails: [], birthDate }]);
});

test.each(['1993', '--02', '1993-02-30', '01/02/1993', 'spring 1950'])(
  'the birthday %j is not guessed at',
  (typed) => {
    expect(read(card('4.0', 'FN:Ann', `BDAY:${typed}`))).toEqual([
      { name: 'Ann', emails: [], unreadBirthday: typed },
    ]);
  },
);

test('Android’s version 2.1 comes in whole, with a name that is quoted-printable over two lines', () => {
  const android = card(
    '2.1',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=D0=91=D0=B0=D0=B1=D1=83=D1=88=D0=BA=D0=',
    '=B0=20=D0=9E=D0=BB=D1=8F',
    'EMAIL;WORK:work@example.com',
    'EMAIL;PREF;HOME:olya@example.com',
    'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
    ' SkZJRg==',
    '',
    'BDAY:--02-14',
  );
  expect(read(android.replaceAll('\r', '  \r'))).toEqual(read(android));
  expect(read(android)).toEqual([
    { name: 'Бабушка Оля', emails: ['olya@example.com', 'work@example.com'], birthDate: '--02-14' },
  ]);
});

test('Apple’s groups, escapes and folds are undone, and a card without FN is named by its parts', () => {
  const folded = Buffer.from(card('3.0', 'FN:Zoë\\, Jr.', 'item1.EMAIL;type=INTERNET:zoe@example.com'))
    .toString('latin1')
    .replace('\xC3', '\xC3\r\n ');
  expect(read(folded + card('3.0', 'N:O\\;Neil;Sam;Lee;Dr.;', 'EMAIL:'), 'latin1')).toEqual([
    { name: 'Zoë, Jr.', emails: ['zoe@example.com'] },
    { name: 'Sam Lee O;Neil', emails: [] },
  ]);
});

test.each<[string, string, BufferEncoding?]>([
  ['line feeds', ZOE.replaceAll('\r', '')],
  ['a byte order mark and blank lines', `\uFEFF\r\n${ZOE.replaceAll('\n', '\n\r\n\r\n')}`],
  ['UTF-16', `\uFEFF${ZOE}`, 'utf16le'],
  ['Outlook’s Windows-1252', ZOE, 'latin1'],
  ['lower-case names', ZOE.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
])('a file with %s reads the same', (_, text, encoding) => {
  expect(read(text, encoding)).toEqual([
    { name: 'Zoë Müller', emails: ['zoe@müller.example'], birthDate: '1993-01-02' },
  ]);
});

test.each([
  ['', /no contact card/],
  ['Name,Email\nAnn,ann@example.com', /no contact card/],
  [ZOE + ZOE.slice(0, 50), /Card 2 .* cut short/],
  [card('3.0', 'TEL:123'), /a name or an email/],
])('a file that cannot be used says why', (text, reason) => {
  expect(() => read(text)).toThrow(reason);
});
