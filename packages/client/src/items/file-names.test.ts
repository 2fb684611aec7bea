import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distinctNames, savedNameOf } from './file-names';

const saved = (fileName) => savedNameOf({ type: 'file', title: 'Title', fileName });

test.each([
  ['サンプル.txt', 'サンプル.txt'],
  ['résumé 🎂.pdf', 'résumé 🎂.pdf'],
  ['README', 'README'],
  ['../../a.txt', 'a.txt'],
  ['C:\\Users\\Ann\\a.txt', 'a.txt'],
  ['Scan 10:30?.pdf', 'Scan 10_30_.pdf'],
  ['con.txt', '_con.txt'],
  ['photo\u202Egpj.exe', 'photogpj.exe'],
  ['..', 'file'],
  ['', 'Title'],
])('%j is saved as %j', (fileName, expected) => {
  expect(saved(fileName)).toBe(expected);
});

test('a message is saved under its whole title, shortened only to fit a file system', () => {
  const letter = (title) => savedNameOf({ type: 'message', title, fileName: '' });
  expect(letter('For 22/07/2045')).toBe('For 22_07_2045.txt');
  expect(letter('🎂'.repeat(120))).toBe(`${'🎂'.repeat(50)}.txt`);
});

test('repeated names are numbered', () => {
  expect(['Scan.pdf', 'scan.PDF', 'Scan (2).pdf', 'Scan.pdf'].map(distinctNames())).toEqual([
    'Scan.pdf',
    'scan (2).PDF',
    'Scan (2) (2).pdf',
    'Scan (3).pdf',
  ]);
});

test('any names end up distinct, short enough and free of paths', () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary', size: 'large' }),
    fc.constantFrom('a', 'A', 'a (2)', '../a'),
  );
  const property = fc.property(fc.array(name), (given) => {
    const names = given.map(saved).map(distinctNames());
    expect(new Set(names.map((each) => each.toLowerCase())).size).toBe(given.length);
    for (const each of names) {
      expect(each).toMatch(/^[^/\\]*[^/\\.]$/);
      expect(Buffer.byteLength(each)).toBeLessThanOrEqual(255);
    }
  });
  fc.assert(property, { seed: 18 });
});
