// The icon font has 1,300 pictures, and the web app waits for it. This keeps those whose names the source holds.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const library = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${library}/glyphmaps/Ionicons.json`);

const source = readdirSync('src', { recursive: true })
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => readFileSync(join('src', name), 'utf8'));
const words = new Set(source.join().match(/(?<=['"`])[a-z-]+(?=['"`])/g));
// A name may have "-outline" added as the app runs.
const used = Object.keys(glyphs).filter(
  (name) => words.has(name) || words.has(name.replace(/-outline$/, '')),
);

const font = readFileSync(require.resolve(`${library}/Fonts/Ionicons.ttf`));
const text = String.fromCodePoint(...used.map((name) => glyphs[name]));
mkdirSync('assets/dist', { recursive: true });
writeFileSync('assets/dist/icons.woff2', await subsetFont(font, text, { targetFormat: 'woff2' }));
