import { emptyTree } from '@sealpost/conditions';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openVault, press } from '../../../testing/app';
import { network } from '../../../testing/device/network';
import { pickOnClock } from '../../../testing/pick-on-clock';
import { startWorld } from '../../../testing/world';

const mockCalendars = [{ timeZone: 'America/Toronto', uses24hourClock: false }];
jest.mock('expo-localization', () => ({ useCalendars: () => mockCalendars }));

let world;
beforeAll(async () => (world = await startWorld({ now: '2027-01-10T12:00:00Z' })));

async function begin(name, details) {
  const owner = await world.newOwner();
  for (const verifier of ['Ana', 'Raj']) await owner.addPerson(verifier, { isVerifier: true });
  const person = await owner.addPerson(name, details);
  const draft = await owner.addPackage({ recipientIds: [person.id], conditionTree: emptyTree() });
  await openVault(world, owner);
  act(() => router.push(`/package/${draft.id}/conditions`));
  return { savedTree: async () => (await owner.latest(draft)).conditionTree };
}

const summary = () =>
  within(screen.getByLabelText('What will happen'))
    .getAllByText(/\w/)
    .map(({ props }) => props.children);

test('a parent says “at 25, or at 18 if I have died”', async () => {
  const { savedTree } = await begin('Maya', { birthDate: '2020-05-17' });
  await press(/At an age/);
  await press('25', 'radio');
  await press('Add');
  for (const [kind, join] of [
    [/At an age/, /Whichever comes first/],
    [/After my death/, /Only together with “Maya turns 18”/],
  ]) {
    await press('Add a condition');
    await press(kind);
    await press('Next');
    await press(join, 'radio');
    await press('Add');
  }

  expect(summary()).toEqual([
    'Sends to Maya once, at whichever comes first:',
    'Maya turns 25',
    '17 May 2045, 9:00 am Toronto time',
    'both have happened:',
    'Maya turns 18',
    '17 May 2038, 9:00 am Toronto time',
    'your death is confirmed',
    'Confirmed means that Ana and Raj both confirm it, and 14 days pass without you cancelling.',
  ]);
  await press('Save');
  await waitFor(async () =>
    expect(await savedTree()).toMatchObject({
      kind: 'or',
      children: [
        { params: { years: 25 } },
        { kind: 'and', children: [{ params: { years: 18 } }, { kind: 'death' }] },
      ],
    }),
  );
});

test('the system’s pickers and the zone search set midnight in Sydney, and it waits for a connection', async () => {
  const { savedTree } = await begin('Priya');
  await press(/On a date/);
  expect(await pickOnClock(/^Date:/, '2045-03-12')).toBe('2027-01-11');
  expect(await pickOnClock(/^Time:/, '00:00')).toBe('09:00');
  await press(/^Time zone:/);
  fireEvent.changeText(await screen.findByLabelText('Search by city or country'), 'sydney australia');
  await press(/^Sydney/);
  await press('Add');
  expect(summary()).toEqual([
    'Sends to Priya once, as 12 March 2045 begins in Sydney (11 March, 8:00 am for you).',
  ]);

  act(() => network.setAirplaneMode(true));
  await screen.findByText(/^Saving conditions needs a connection/);
  act(() => network.setAirplaneMode(false));
  await press('Save');
  await waitFor(async () =>
    expect((await savedTree()).children).toMatchObject([
      { params: { date: '2045-03-12', time: '00:00', timeZone: 'Australia/Sydney' } },
    ]),
  );
});
