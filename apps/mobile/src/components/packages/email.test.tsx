import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { openVault, press } from '../../../testing/app';
import { startWorld } from '../../../testing/world';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('the wizard shows the subject, asks how to sign it, and offers a card to expect it by', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  await owner.addPerson('<Maya>', { birthDate: '2021-05-17' });
  await owner.addMessage('Our family');
  await openVault(world, owner);

  await press('Packages', 'tab');
  await press('Create package');
  await press(/When they grow up/);
  await press(/Maya/, 'checkbox');
  await press('Next');
  await screen.findByText(/These words are not private/);
  await press(/For your 18th birthday, from Elena Rossi/);
  fireEvent.changeText(await screen.findByLabelText('What they call you (optional)'), 'Mum');
  await press('Save');
  await screen.findByText('For your 18th birthday, from Mum');
  await press('Add items');
  await press(/Our family/, 'checkbox');
  await press('Done');
  await press('Review');
  await screen.findByText(/No greeting yet/);
  await press(/Link only/, 'radio');
  await press('Activate');

  await press(/Print an “expect this” card/);
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain(new URL(owner.vault.contents.server.publicUrl).host);
  expect(html).toMatch(/For <bdi>&lt;Maya&gt;<\/bdi>[^]*from <bdi>Mum<[^]*Elena Rossi<\/bdi> via Sealpost/);
  expect(html.split('<body>')[1]).not.toMatch(/2039|18th|Our family/);
});
