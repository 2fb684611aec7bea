import { calendarFile } from './calendarFile';

const slip = (occasion: string, at: string | null, timeZone = 'UTC') => ({
  occasion,
  at: at && new Date(at),
  timeZone,
  label: 'For Lily',
  planned: { id: 'a package', name: 'A private name' },
  words: ['abandon'],
  qr: 'abandon',
});

const linesOf = (recipient: string, slips) =>
  calendarFile({ recipient, sender: 'Ann', slips, now: new Date('2028-02-29') })
    .replace(/\r\n[ \t]/g, '')
    .split('\r\n');

const valuesOf = (lines: string[], name: string) =>
  lines.filter((line) => line.startsWith(name)).map((line) => line.slice(line.indexOf(':') + 1));

test('each dated slip is a whole day in its own zone, and nothing secret is in the file', () => {
  const slips = [slip('2040', '2040-12-30T16:00Z', 'Asia/Manila'), slip('all', null)];
  const lines = linesOf('Lily', slips);
  expect(valuesOf(lines, 'DTSTART;VALUE=DATE')).toEqual(['20401231', '20330201']);
  expect(valuesOf(lines, 'DTEND;VALUE=DATE')).toEqual(['20410101', '20330202']);
  expect(lines.join()).not.toMatch(/abandon|private/);
  expect(valuesOf(linesOf('Lily', slips), 'UID')).toEqual(valuesOf(lines, 'UID'));
});

test('a name stays text', () => {
  const lines = linesOf('Al, Jr;\nATTENDEE:x 🎂', [slip('all', '2040-01-01T09:00Z')]);
  expect(valuesOf(lines, 'ATTENDEE')).toEqual([]);
  expect(valuesOf(lines, 'SUMMARY')[0]).toBe('Give Al\\, Jr\\;\\nATTENDEE:x 🎂 a sealed slip from Ann');
});

test('a slip that may not be due on its day says so in the title and the alarm', () => {
  const lines = linesOf('Lily', [{ ...slip('age-7', '2029-09-06T09:00Z'), proviso: 'after Ann’s death' }]);
  const title = 'Only after Ann’s death: give Lily a sealed slip from Ann';
  expect(valuesOf(lines, 'SUMMARY')[0]).toBe(title);
  expect(valuesOf(lines, 'DESCRIPTION')).toContain(`${title} in a week`);
});
