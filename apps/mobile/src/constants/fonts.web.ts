/// <reference types="expo/types/metro-require" />
import Ionicons from '@expo/vector-icons/Ionicons';
import ranges from '@fontsource/inter/unicode.json';
import { font } from './theme';

// The same typeface in one small file for each script and weight, which a browser fetches when it meets that script.
const files = require.context(
  '../../../../node_modules/@fontsource/inter/files',
  false,
  /-[468]00-normal\.woff2$/,
);
// scripts/subset-icons.mjs writes the icons there, as part of the build.
const built = require.context('../../assets/dist');
const weights = Object.entries({ [font.regular]: 400, [font.semibold]: 600, [font.heavy]: 800 });
const fileOf = (script: string, weight: number) => files<string>(`./inter-${script}-${weight}-normal.woff2`);

const { latin: _latin, ...otherScripts } = ranges;
for (const [family, weight] of weights) {
  for (const [script, unicodeRange] of Object.entries(otherScripts))
    document.fonts.add(
      new FontFace(family, `url(${fileOf(script, weight)})`, { unicodeRange, display: 'swap' }),
    );
}

export const fontAssets = {
  ...Object.fromEntries(weights.map(([family, weight]) => [family, fileOf('latin', weight)])),
  [Ionicons.getFontFamily()]: built<string>('./icons.woff2'),
};
