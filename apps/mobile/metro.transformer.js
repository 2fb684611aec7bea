const expo = require('@expo/metro-config/babel-transformer');

// zip.js can load a codec from an address, which Sealpost never asks of it. Hermes cannot compile that import.
const IMPORT_OF_CODEC = 'import(/* webpackIgnore: true */ /* @vite-ignore */ codecURI)';

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform({
      ...file,
      src: file.src.replace(IMPORT_OF_CODEC, 'Promise.reject(new Error(codecURI))'),
    }),
};
