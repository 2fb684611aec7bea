import AsyncStorage from '@react-native-async-storage/async-storage';
import { setAppState } from './device/app-state';
import { resetClocks } from './device/clocks';
import { cipher } from './device/crypto';
import { resetDisk } from './device/disk';
import { resetKeychain } from './device/keychain';
import { resetMicrophone } from './device/microphone';
import { resetNetwork } from './device/network';
import { resetPickers } from './device/pickers';
import { resetPrinter } from './device/printer';
import { resetScreenCapture } from './device/screen-capture';

// Every test gets a new phone.
beforeEach(async () => {
  resetKeychain();
  resetMicrophone();
  resetNetwork();
  resetPickers();
  resetPrinter();
  resetScreenCapture();
  setAppState('active');
  resetClocks();
  resetDisk();
  await AsyncStorage.clear();
});

afterEach(() => cipher.resume());
