import { render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Text } from 'react-native';
import { OwnersClock } from '@/hooks/useReader';
import { pickOnClock } from '../../../../testing/pick-on-clock';
import { DateTimeInput } from './DateTimeInput';

function Form({ start, ...props }) {
  const [value, setValue] = useState(start);
  return (
    <OwnersClock value={{ timeZone: 'America/Toronto', hour12: false }}>
      <DateTimeInput label="When" value={value} onChange={setValue} {...props} />
      <Text testID="value">{value}</Text>
    </OwnersClock>
  );
}

const value = () => screen.getByTestId('value').props.children;

test.each([
  ['a day years ahead', { mode: 'date', start: '2030-12-31', min: '2027-01-10' }, '2045-02-28', '2045-02-28'],
  [
    'a day before the first',
    { mode: 'date', start: '2030-01-01', min: '2027-01-10' },
    '2026-05-05',
    '2027-01-10',
  ],
  [
    'a birth before 1970',
    { mode: 'date', start: '2020-02-29', max: '2027-01-10' },
    '1948-03-02',
    '1948-03-02',
  ],
  [
    'a birth yet to come',
    { mode: 'date', start: '2020-02-29', max: '2027-01-10' },
    '2028-01-01',
    '2027-01-10',
  ],
  ['midnight', { mode: 'time', start: '23:59' }, '00:00', '00:00'],
  ['an hour that clocks can skip', { mode: 'time', start: '09:00' }, '02:30', '02:30'],
])('%s is picked', async (_, props, choice, picked) => {
  render(<Form {...props} />);
  expect(await pickOnClock(/^When/, choice)).toBe(props.start);
  await waitFor(() => expect(value()).toBe(picked));
});

test('with nothing chosen, Android’s dialog changes nothing, and iOS takes the day that its wheels show', async () => {
  render(<Form mode="date" start="2020-01-01" min="2027-01-10" />);
  expect(await pickOnClock(/^When/)).toBe('2027-01-10');
  expect(value()).toBe(Platform.OS === 'android' ? '2020-01-01' : '2027-01-10');
});
