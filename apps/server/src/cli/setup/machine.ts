// Where an installation's files go, and whose they are.
import { execFile } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { chown, mkdir, open, rename, stat, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { syncFolder, unlessMissing } from '../../platform/disk';
import { OperatorError } from '../../platform/operator-error';
import { SYSTEM_SETTINGS_FILE } from '../settings-file';

const SERVICE_USER = 'sealpost';
const SYSTEM_HOME = '/var/lib/sealpost';

export interface User {
  uid: number;
  gid: number;
}

export type Layout = ReturnType<typeof layoutIn>;

/** The system's own places, or all in one folder. */
export function layoutIn(folder: string | undefined) {
  if (!folder && process.getuid?.() !== 0)
    throw new OperatorError(
      'This writes to /etc, so put “sudo” in front. Or name a folder of your own with --folder.',
    );
  const home = folder ?? SYSTEM_HOME;
  return {
    folder,
    settingsFile: folder ? join(folder, 'settings.env') : SYSTEM_SETTINGS_FILE,
    unitFile: join(folder ?? '/etc/systemd/system', 'sealpost.service'),
    caddyFile: join(folder ?? dirname(SYSTEM_SETTINGS_FILE), 'Caddyfile'),
    folders: { DATA_DIR: join(home, 'data'), KEYS_DIR: join(home, 'keys') },
  };
}

/** The program and script that are running now, which the service runs too. */
export const thisCommand = () => [process.execPath, realpathSync(process.argv[1] ?? '')];

/** Tries something with the rights that the server will have. */
export async function asUser<T>({ uid, gid }: User, work: () => Promise<T>): Promise<T> {
  if (process.getuid?.() !== 0) return work();
  process.setegid?.(gid);
  process.seteuid?.(uid);
  return work().finally(() => {
    process.seteuid?.(0);
    process.setegid?.(0);
  });
}

async function systemUser(): Promise<User> {
  const run = async (program: string, ...args: string[]) => (await promisify(execFile)(program, args)).stdout;
  await run('id', SERVICE_USER).catch(() =>
    run(
      'useradd',
      '--system',
      '--user-group',
      '--home-dir',
      SYSTEM_HOME,
      '--shell',
      '/usr/sbin/nologin',
      SERVICE_USER,
    ),
  );
  const user = {
    uid: Number(await run('id', '-u', SERVICE_USER)),
    gid: Number(await run('id', '-g', SERVICE_USER)),
  };
  await mkdir(SYSTEM_HOME, { recursive: true, mode: 0o700 });
  await chown(SYSTEM_HOME, user.uid, user.gid);
  return user;
}

/** Whom the server runs as. A vault that exists keeps its owner. */
export async function serviceUser({ folder }: Layout, dataDir: string): Promise<User> {
  const { uid, gid } = (await unlessMissing(stat(dataDir))) ?? (folder ? userInfo() : await systemUser());
  for (const path of thisCommand()) {
    await asUser({ uid, gid }, async () => (await open(path)).close()).catch(() => {
      throw new OperatorError(
        `The server’s own user may not read ${path}. Install Node.js and Sealpost for the whole machine, and not in a home folder.`,
      );
    });
  }
  return { uid, gid };
}

/** After a crash the file is whole or as it was. With an `owner`, nobody else may read it. */
export async function installFile(path: string, text: string, owner?: User): Promise<void> {
  if (!existsSync(dirname(path))) await mkdir(dirname(path), { recursive: true, mode: 0o755 });
  const partial = `${path}.partial`;
  await writeFile(partial, text, { mode: owner ? 0o600 : 0o644, flush: true });
  if (owner) await chown(partial, owner.uid, owner.gid);
  await rename(partial, path);
  await syncFolder(dirname(path));
}
