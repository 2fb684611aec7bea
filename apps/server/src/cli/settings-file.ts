import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { hasCode } from '../platform/disk';
import { OperatorError } from '../platform/operator-error';
import { readSettings, type Settings, type Variables } from '../platform/settings';

export const SYSTEM_SETTINGS_FILE = '/etc/sealpost/settings.env';

export async function readVariables(path: string): Promise<Variables> {
  try {
    return parseEnv(await readFile(path, 'utf8'));
  } catch (error) {
    throw hasCode(error, 'EACCES')
      ? new OperatorError(`This user may not read ${path}. Put “sudo” in front.`)
      : error;
  }
}

/** The format has no escapes, so each value goes between a kind of quote that it does not hold. */
export function writtenVariables(variables: Variables): string {
  const lines = Object.entries(variables).map(([name, value]) => {
    const quote = ["'", '`', '"'].find((one) => !value.includes(one));
    if (!quote) throw new OperatorError(`${name} cannot hold all three kinds of quote.`);
    return `${name}=${quote}${value}${quote}\n`;
  });
  return `# Sealpost's settings, which docs/settings.md describes. Restart the server after a change.\n${lines.join('')}`;
}

/** Files that root made in the data folder would be closed to the server. */
export function runAs({ uid, gid }: { uid: number; gid: number }): void {
  if (process.getuid?.() !== 0 || uid === 0) return;
  process.setgroups?.([gid]);
  process.setgid?.(gid);
  process.setuid?.(uid);
}

/**
 * The environment, over the file that SETTINGS_FILE names. A command that names no vault means the one that `setup`
 * made. A server never assumes that, or a checkout that was started to try something would upgrade the real vault.
 */
export async function loadSettings({ isServer = false } = {}): Promise<Settings> {
  const { SETTINGS_FILE, DATA_DIR, DATABASE_URL } = process.env;
  const meansSystem = !isServer && !DATA_DIR && !DATABASE_URL && existsSync(SYSTEM_SETTINGS_FILE);
  const path = SETTINGS_FILE || (meansSystem && SYSTEM_SETTINGS_FILE);
  if (!path) return readSettings(process.env);
  const settings = readSettings({ ...(await readVariables(path)), ...process.env });
  runAs(await stat(path));
  return settings;
}
