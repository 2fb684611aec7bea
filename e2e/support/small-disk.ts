import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, statfsSync, appendFileSync } from 'node:fs';
import type { Installation } from './installation';
import { startProgram, until } from './programs';

const MB = 2 ** 20;
const IN_OWN_MOUNTS = ['--map-root-user', '--mount'];

export const canMount = spawnSync('unshare', [...IN_OWN_MOUNTS, 'true']).status === 0;

/** Puts the site's data on a file system of its own, which only its servers see. It outlasts their restarts. */
export async function smallDisk(site: Installation, megabytes: number) {
  mkdirSync(site.dataDir, { recursive: true });
  const mount = `mount -t tmpfs -o size=${megabytes}m tmpfs "$1" && echo mounted && exec sleep infinity`;
  const holder = startProgram('unshare', [...IN_OWN_MOUNTS, 'sh', '-c', mount, 'sh', site.dataDir]);
  await holder.ready(() => holder.output().includes('mounted'));
  const path = `/proc/${holder.pid}/root${site.dataDir}`;
  const freeBytes = () => statfsSync(path).bavail * statfsSync(path).bsize;
  // If the mount were not there, what follows would fill the machine's own disk.
  await until('the small disk', () => freeBytes() <= megabytes * MB, 1000);

  return {
    /** What a server must be started under to see this disk. */
    under: ['nsenter', `--target=${holder.pid}`, '--user', '--mount', '--preserve-credentials'],
    /** Has another file take all but this many megabytes. */
    leave: (free: number) =>
      appendFileSync(`${path}/filler`, Buffer.alloc(Math.max(0, freeBytes() - free * MB))),
    makeRoom: () => rmSync(`${path}/filler`),
    remove: () => holder.stop('SIGKILL'),
  };
}
