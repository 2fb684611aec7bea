import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A clock for child processes that a test can put wrong. Start them with `env`. The machine's own is left alone. */
export function clockShift(folder: string, name = 'clock-shift') {
  const path = join(folder, name);
  function set(milliseconds: number) {
    writeFileSync(`${path}.new`, String(milliseconds));
    renameSync(`${path}.new`, path);
  }
  set(0);
  const preload = new URL('shifted-clock.js', import.meta.url);
  return { set, env: { NODE_OPTIONS: `--import=${preload}`, CLOCK_SHIFT_FILE: path } };
}
