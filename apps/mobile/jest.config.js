const escapeRegExp = require('lodash/escapeRegExp');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const ES_MODULE_PACKAGES = '@noble|@scure|@panva|hpke|@formatjs|@gorhom|nanoid/|qr/';
const PLAIN_LIBRARIES = [
  '@noble|@scure|@panva|hpke|qr|@gorhom|@expo/vector-icons|expo/virtual',
  'expo-router/build(?!/testing-library)|react-native/Libraries/Renderer/implementations',
  'react-native-(reanimated|worklets|svg|screens|toast-message)',
].join('|');

// Everything runs as iOS. A file runs again as Android if it names Android or uses a stand-in that differs there.
const DIFFERS_ON_ANDROID = /android|EXPO_OS|device\/(clock-dialogs|crypto|disk|keychain|pickers)/i;
const source = path.join(__dirname, 'src');
const sameOnAndroid = readdirSync(source, { recursive: true })
  .filter((name) => /\.test\.tsx?$/.test(name))
  .filter((name) => !DIFFERS_ON_ANDROID.test(readFileSync(path.join(source, name), 'utf8')));

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const [untransformed, ...plugins] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'android' ? sameOnAndroid.map(escapeRegExp) : [],
    setupFiles: ['<rootDir>/testing/install-device.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/each-test.ts'],
    transform: {
      [`/node_modules/(${PLAIN_LIBRARIES})/.+\\.(js|tsx?)$`]: [
        '<rootDir>/testing/compile-plain-library.js',
        { platform },
      ],
      '\\.[jt]sx?$': [
        transformer,
        {
          ...babelOptions,
          // As in the app's own builds.
          caller: { ...babelOptions.caller, supportsReactCompiler: true },
          presets: [require.resolve('expo/internal/babel-preset')],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...plugins],
    moduleNameMapper: {
      // There is no native networking here, so requests go through Node's.
      '^axios$': require.resolve('axios'),
      // Metro takes the source, whose types describe the native view. Jest would take the build, which has none.
      '^react-native-pdf-renderer$': require.resolve('react-native-pdf-renderer/src/index.ts'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/testing/start-server-process.js',
  maxWorkers: '50%',
  testTimeout: 300_000,
};
