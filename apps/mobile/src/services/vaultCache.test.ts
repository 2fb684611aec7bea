import AsyncStorage from '@react-native-async-storage/async-storage';
import { startWorld } from '../../testing/world';
import { vaultCache } from './vaultCache';

test('the device’s copy follows the vault, belongs to one account, and is ignored once damaged', async () => {
  const owner = await (await startWorld()).newOwner();
  const cache = vaultCache(owner.vault.contents.account.id);
  const doomed = await owner.addMessage();
  await owner.addPackage();
  await cache.save(owner.vault.sealedVault);
  await owner.vault.items.remove(doomed);
  await cache.save(owner.vault.sealedVault);
  await owner.vault.account.update({ displayName: 'Nonna' });
  await cache.save(owner.vault.sealedVault);

  expect(await cache.load()).toEqual(owner.vault.sealedVault);
  expect(await vaultCache('someone-else').load()).toBeUndefined();

  const [row] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(row, '{"cut sh');
  expect(await cache.load()).toBeUndefined();
  await cache.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
