import { act, fireEvent, screen } from '@testing-library/react-native';
import { useChosenServer } from '@/store/server';
import { launchApp, press, unlock } from '../../../testing/app';
import { keychain, biometrics } from '../../../testing/device/keychain';
import { network } from '../../../testing/device/network';
import { startWorld } from '../../../testing/world';

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a phone asks for its server, checks that it answers, and signs in there', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  await launchApp(world);
  act(() => void useChosenServer.setState({ address: undefined }));

  await press('Sign in');
  await type('Server address', ` ${world.url.replace('http://', '')}/vault `);
  network.setAirplaneMode(true);
  await press('Use this server');
  await screen.findByText(
    `No Sealpost server answered at ${world.url}. Check the address and your connection.`,
  );
  network.setAirplaneMode(false);
  await press('Use this server');

  await type('Email', owner.email.toUpperCase());
  await type('Password', owner.password);
  await press('Sign in');
  await unlock(owner);
  await screen.findByText('Your items');
  expect(keychain.values().join()).toContain(world.url);
  expect(biometrics.prompts).toEqual([]);
});
