import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (...names: string[]) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

/** With no path, Playwright uses the browser that it downloaded. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser'),
};

/** The same engine without the browser around it, which draws a toolbar for every page even when headless. */
export const headlessShellOptions = {
  executablePath: onPath('chromium-headless-shell') ?? launchOptions.executablePath,
  // Otherwise each frame is drawn through a graphics card that is emulated on the processor.
  args: ['--disable-gpu'],
};

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };
