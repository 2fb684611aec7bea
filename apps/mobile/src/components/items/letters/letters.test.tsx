import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openVault, press, unlock } from '../../../../testing/app';
import { network } from '../../../../testing/device/network';
import { startWorld } from '../../../../testing/world';

let world;
let owner;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => (owner = await world.newOwner()));

async function begin(text) {
  await press('Add item');
  await press(/Write a message/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function restart() {
  await launchApp(world);
  await unlock(owner);
  await screen.findByText('Your items');
}

test('letters that were left outlast a restart side by side, and one saved offline can be read at once', async () => {
  await openVault(world, owner);
  await begin('Dear Lily');
  await press('Back');
  await begin('Dear Tom');
  await press('Back');
  act(() => network.setAirplaneMode(true));
  await restart();

  await press(/Dear Tom/);
  await press('Discard draft');
  await press('Discard');
  await press(/Dear Lily/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Five');
  await press('Save message');
  await screen.findByText('Your items');
  expect(screen.queryByText('Unfinished')).toBeNull();
  await press(/^Five/);
  await screen.findByRole('heading', { name: 'Five' });
  await screen.findByText('Dear Lily');
});

test('a half-typed edit opens with no connection, and replaces the text only once it is saved', async () => {
  const letter = await owner.addMessage('A letter', 'First');
  const stored = () =>
    owner.vault
      .refresh()
      .then(() => owner.vault.items.readMessage(owner.vault.contents.itemsById.get(letter.id)));
  await openVault(world, owner);
  await press(/A letter/);
  await press('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('First'), 'Second');
  await press('Back');
  await screen.findByText('Your changes are not saved yet');
  expect(await stored()).toBe('First');

  act(() => network.setAirplaneMode(true));
  await restart();
  await press(/Changes not saved yet/);
  await screen.findByDisplayValue('Second');
  await press('Save message');
  await screen.findByText('Until it is uploaded, packages send the earlier text.');
  act(() => network.setAirplaneMode(false));
  await waitFor(async () => expect(await stored()).toBe('Second'));
});
