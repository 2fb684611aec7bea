import AsyncStorage from '@react-native-async-storage/async-storage';
import { routes } from '@sealpost/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { queries } from '@/services/queries';
import { lock, signOut } from '@/store/session';
import { closeApp, openVault, press } from '../../../testing/app';
import { startWorld } from '../../../testing/world';

const ALARM = 'Your vault has gone back to an earlier state.';

test('an old address is noticed after a sign-out, shown beside the new one, and put back', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  const old = await owner.addPerson('Ana', { email: 'old@example.com' });
  const moved = await owner.vault.people.update(old, { email: 'new@example.com' });
  await openVault(world, owner, /Your vault is empty/);
  await signOut('ended');
  await closeApp();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toContain('example.com');

  const body = { revision: moved.revision, fields: old, reseals: [] };
  await owner.vault.api.call(routes.savePerson, { params: { id: old.id }, body });
  await openVault(world, owner, ALARM);
  await press('Review');
  await screen.findByText('new@example.com');
  expect(screen.getByText('old@example.com')).toBeOnTheScreen();

  await press('Put back what this device knew');
  await screen.findByText('Nothing differs');
  await owner.vault.refresh();
  expect(owner.vault.contents.people).toMatchObject([{ email: 'new@example.com' }]);
  expect(owner.vault.rollback.differences()).toEqual([]);
});

test('no fetched answer outlives a lock', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  await owner.activatePackage();
  await openVault(world, owner);
  await press('Activity', 'tab');
  await waitFor(() => expect(queries.getQueriesData({ queryKey: ['deliveries'] })[0][1]).toBeDefined());
  await lock();
  expect(queries.getQueryCache().getAll()).toEqual([]);
});
