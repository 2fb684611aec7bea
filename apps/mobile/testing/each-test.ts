import AsyncStorage from '@react-native-async-storage/async-storage';
import { setAppState } from './device/app-state';
import { disk } from './device/disk';
import { resetKeychain } from './device/keychain';
import { resetNetwork } from './device/network';

// Every test gets a new phone.
beforeEach(async () => {
  resetKeychain();
  resetNetwork();
  setAppState('active');
  disk.__resetMockFileSystem();
  await AsyncStorage.clear();
});
