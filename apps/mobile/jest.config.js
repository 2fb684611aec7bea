const ES_MODULE_PACKAGES = '@noble|@scure|@panva|hpke|@formatjs|@gorhom|qr/';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const [untransformed, ...plugins] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,testing}/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/testing/install-device.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/each-test.ts'],
    transform: {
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
    // There is no native networking here, so requests go through Node's.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
