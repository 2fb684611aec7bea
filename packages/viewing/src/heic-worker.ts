import { decodeHeic, type Libheif } from './heic-decoding';

declare function importScripts(url: string): void;
declare function libheif(options: { locateFile(name: string): string }): Libheif;

importScripts('libheif/libheif.js');

// The library finds its WebAssembly beside the worker unless it is told otherwise.
const library = libheif({ locateFile: (name) => `libheif/${name}` });

self.onmessage = async ({ data }: MessageEvent<Blob>) =>
  self.postMessage(await decodeHeic(library, data).catch(() => null));
