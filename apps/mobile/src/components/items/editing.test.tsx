import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, openVault, press, unlock } from '../../../testing/app';
import { network } from '../../../testing/device/network';
import { startWorld } from '../../../testing/world';

let world;
let owner;
let letter;
beforeAll(async () => (world = await startWorld()));
beforeEach(async () => {
  owner = await world.newOwner();
  letter = await owner.addMessage('A letter', 'First');
});

const openEditor = () => act(() => router.push(`/item/${letter.id}/edit`));

async function typeOverFirst(text) {
  await press(/A letter/);
  await press('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('First'), text);
}

async function restart() {
  await launchApp(world);
  await unlock(owner);
  await screen.findByText('Your items');
}

const expectStored = (...texts) =>
  waitFor(async () => {
    await owner.vault.refresh();
    const stored = await Promise.all(owner.vault.contents.items.map(owner.vault.items.readMessage));
    expect(stored.sort()).toEqual(texts);
  });

test('a draft left here does not replace what was written elsewhere since, and both can be kept', async () => {
  await openVault(world, owner);
  await typeOverFirst('Mine');
  await launchApp(world);
  await owner.editMessage(letter, 'Theirs');
  await restart();

  await press(/Changes not saved yet/);
  await screen.findByText('This is a draft that you began earlier');
  await press('Save message');
  await screen.findByText('This message has two versions');
  await screen.findByText('Mine');
  await screen.findByText('Theirs');
  await press('Keep both');
  await expectStored('Mine', 'Theirs');
});

test('a draft that release 0.1.0 left replaces the text only when the owner says so', async () => {
  const name = `message.${letter.id}`;
  await AsyncStorage.setItem(
    `sealpost.drafts.v1.${owner.vault.contents.account.id}.${name}`,
    owner.vault.sealDraft(name, { title: 'A letter', text: 'Mine' }),
  );
  await openVault(world, owner);
  await press(/Changes not saved yet/);
  await screen.findByDisplayValue('Mine');
  await press('Save message');
  await press('Keep only this device’s text');
  await expectStored('First');
  await press('Replace');
  await expectStored('Mine');
});

test('a draft of a letter that was deleted elsewhere is offered, and can be saved as a new one', async () => {
  await openVault(world, owner);
  await typeOverFirst('Mine');
  await launchApp(world);
  await owner.vault.items.remove(letter);
  await restart();

  await press('See your changes');
  await screen.findByText('This message has been deleted');
  await press('Save message');
  await expectStored('Mine');
  await waitFor(() => expect(screen.queryByText(/was deleted/)).toBeNull());
});

test('an edit saved offline says that it waits, and is offered if the letter is deleted meanwhile', async () => {
  await openVault(world, owner);
  await typeOverFirst('Mine');
  act(() => network.setAirplaneMode(true));
  await press('Save message');
  await screen.findByText('Until it is uploaded, packages send the earlier text.');
  await screen.findByText('Mine');

  await launchApp(world);
  network.setAirplaneMode(false);
  await owner.vault.items.remove(letter);
  await restart();
  await press('See your changes');
  await press('Keep as a new message');
  await expectStored('Mine');
});

test('typing that was undone leaves no draft to come back over a newer text', async () => {
  await openVault(world, owner);
  await typeOverFirst('First!');
  fireEvent.changeText(screen.getByLabelText('Message'), 'First');
  await launchApp(world);
  await owner.editMessage(letter, 'Theirs');
  await restart();
  openEditor();
  await screen.findByDisplayValue('Theirs');
});
