const { transformSync } = require('esbuild');
const { extname } = require('node:path');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for libraries that need nothing of Babel's, which is far slower. */
module.exports = {
  process(source, path, { transformerConfig: { platform } }) {
    const { code } = transformSync(source, {
      format: 'cjs',
      loader: LOADERS[extname(path)],
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      supported: { 'dynamic-import': false },
    });
    return { code };
  },
};
