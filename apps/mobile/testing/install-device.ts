// Puts stand-ins behind the native modules, so that the libraries' own JavaScript runs as on a phone.
import 'react-native-gesture-handler/jestSetup';
import { clockDialogModules } from './device/clock-dialogs';
import './device/clocks';
import { disk } from './device/disk';
import { ExpoContacts } from './device/contacts';
import { ExpoCrypto, ExpoCryptoAES } from './device/crypto';
import { ExpoLocalAuthentication, ExpoSecureStore } from './device/keychain';
import { ExpoAudio } from './device/microphone';
import { ExpoNetwork, FileSystemUploadTask } from './device/network';
import { ExpoDocumentPicker, ExponentImagePicker, ExpoSharing } from './device/pickers';
import { ExpoImageManipulator } from './device/pictures';
import { ExpoPrint } from './device/printer';
import { ExpoScreenCapture } from './device/screen-capture';
import './device/app-state';

// expo-file-system ships a working disk in memory, but its uploads go nowhere.
const FileSystem = { ...disk, FileSystemUploadTask };

const standIns = {
  ExpoAudio,
  ExpoDocumentPicker,
  ExponentImagePicker,
  ExpoSharing,
  FileSystem,
  ExpoContacts,
  ExpoCrypto,
  ExpoCryptoAES,
  ExpoImageManipulator,
  ExpoLocalAuthentication,
  ExpoNetwork,
  ExpoPrint,
  ExpoScreenCapture,
  ExpoSecureStore,
};

const core = require('expo-modules-core');
const presetModule = core.requireNativeModule;
core.requireNativeModule = (name) => {
  // The preset has this module, but a phone build does not.
  if (name === 'ExpoGo') throw new Error('Not running in Expo Go.');
  return standIns[name] ?? presetModule(name);
};
const optionalModule = core.requireOptionalNativeModule;
core.requireOptionalNativeModule = (name) => standIns[name] ?? optionalModule(name);
Object.assign(require('react-native').NativeModules, clockDialogModules);

jest.mock('react-native-quick-crypto', () => require('./device/crypto').quickCrypto);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('zustand', () => require('./device/stores').trackedZustand);
jest.mock('expo-video', () => ({
  useVideoPlayer: (source) =>
    require('react').useState(() => Object.assign(new globalThis.expo.EventEmitter(), { source }))[0],
  createVideoPlayer: require('./device/pictures').createVideoPlayer,
  VideoView: require('react-native').View,
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// The app gives up on a silent server within seconds, which a busy machine can take to answer. The browser tests cover that.
jest.mock('../../../packages/client/src/http/idle-timeout', () => ({ idleTimeout() {} }));

// Node's Web Crypto is removed, since a phone has only what the app installs.
delete globalThis.crypto;
require('../src/security/runtime');
