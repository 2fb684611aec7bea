import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { BackHandler } from 'react-native';
import { launchApp, openVault, press, unlock } from '../../../testing/app';
import { startWorld } from '../../../testing/world';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('the wizard outlasts a restart, prints key cards and activates one package a child', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  const maya = await owner.addPerson('Maya', { birthDate: '2021-05-17' });
  const leo = await owner.addPerson('Leo', { birthDate: '2024-02-29' });
  const album = await owner.addMessage('Our family');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openVault(world, owner);

  await press('Packages', 'tab');
  await press('Create package');
  await press(/When they grow up/);
  await press(/Maya/, 'checkbox');
  await press(/Leo/, 'checkbox');
  await press('Next');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'While you slept.');

  // Android's back button goes back one step, not out of the wizard.
  act(() => void listen.mock.lastCall[1]());
  await screen.findByText('Who is it for?');
  await press('Next');

  await launchApp(world, '/packages');
  await unlock(owner);
  await press('Packages', 'tab');
  await press(/Carry on where you left off/);
  await screen.findByDisplayValue('While you slept.');
  await press('Add items for everyone');
  await press(/Our family/, 'checkbox');
  await press('Done');
  await press('Review');

  await press(/Link and key card/, 'radio');
  await press(/Key card for Leo/);
  // What iOS answers when its print dialog is closed.
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await press('Print');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).not.toBeBusy());
  expect(screen.queryByText('Printing did not complete')).toBeNull();
  await press('Close');
  await press('Print all 2 cards');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(2));
  const [forLeo, forBoth] = printAsync.mock.calls.map(([{ html }]) => html);
  const wordsOn = (html) => [...html.matchAll(/<li><b>(\w+)/g)].map(([, word]) => word);
  expect(wordsOn(forLeo)).toEqual(owner.vault.people.keyCardWords(leo));
  expect(wordsOn(forBoth)).toEqual([maya, leo].flatMap(owner.vault.people.keyCardWords));

  await press('Activate both');
  await press('Yes, carry on');
  await screen.findByText('Sealed');
  await owner.vault.refresh();
  const common = { state: 'active', keyCards: true, note: 'While you slept.', itemIds: [album.id] };
  expect(owner.vault.contents.packages).toHaveLength(2);
  expect(owner.vault.contents.packages).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ ...common, name: 'For Maya at 18', recipientIds: [maya.id] }),
      expect.objectContaining({ ...common, name: 'For Leo at 18', recipientIds: [leo.id] }),
    ]),
  );
});
