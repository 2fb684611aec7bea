import { expect, test } from 'vitest';
import { asciiDigits } from './digits';
import { searchZones } from './zone-search';

test('every decimal numbering system that the runtime knows is read, and other text is kept', () => {
  const systems = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');
  expect(systems).toEqual(expect.arrayContaining(['arab', 'arabext', 'deva', 'thai', 'mathmono']));
  for (const numberingSystem of systems) {
    const typed = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(9876543210);
    expect(asciiDigits(`é ${typed}½`), numberingSystem).toBe('é 9876543210½');
  }
});

test('a zone is found by an offset in Persian digits', () => {
  expect(searchZones('+۳:۳۰')).not.toHaveLength(0);
  expect(searchZones('+۳:۳۰')).toEqual(searchZones('+3:30'));
});
