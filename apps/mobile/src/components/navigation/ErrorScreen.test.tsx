import { screen } from '@testing-library/react-native';
import { useSession } from '@/store/session';
import { openVault, press, unlock } from '../../../testing/app';
import { startWorld } from '../../../testing/world';

jest.mock('@/components/plans/UsageBars', () => ({
  UsageBars() {
    throw new Error('A fault in a screen.');
  },
}));

test('a screen that fails locks the vault, which then opens on the first tab', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  await openVault(world, owner);
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await press('Settings', 'tab');
  await screen.findByText('This screen could not be shown');
  expect(useSession.getState().vault).toBeNull();
  await press('Start again');
  await unlock(owner);
  expect(await screen.findByText('Your items')).toBeOnTheScreen();
});
