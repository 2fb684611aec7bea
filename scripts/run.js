import { spawn } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The scripts run on a fresh clone, before anything is installed, so they import only from Node.

export const root = fileURLToPath(new URL('..', import.meta.url));

export function launch(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    cwd: root,
    stdio: 'inherit',
    shell: process.platform === 'win32' && /^np[mx]$/.test(command),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

export const exitOf = (child) =>
  new Promise((resolve, reject) => child.once('error', reject).once('exit', (code) => resolve(code ?? 1)));

/** Runs a command in the repository's root. If it fails, so does this process: it has already said why. */
export async function run(command, args, options) {
  const code = await exitOf(launch(command, args, options));
  if (code !== 0) process.exit(code);
}

export function findProgram(names, folders = process.env.PATH.split(delimiter)) {
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => {
      try {
        accessSync(path, constants.X_OK);
        return true;
      } catch {
        return false;
      }
    });
}
