import { randomBytes } from 'node:crypto';
import { rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { hasCode, unlessMissing } from '../disk';
import type { Log } from '../log';
import { MINUTE } from '../time';

const MB = 1024 * 1024;
/** PostgreSQL stops if it cannot make the next 16 MB file of its write-ahead log. This is two of them. */
const RESERVE_BYTES = 32 * MB;
/** Enough more than the reserve and its threshold that one new log file does not use it up again. */
const RECOVERED_BYTES = 2 * RESERVE_BYTES + 16 * MB;

/**
 * Holds some of the disk in a file, and gives it up when anything else is about to fill the rest. That room is for
 * deliveries, pauses and "I'm alive". The function that is returned looks at the disk and says whether the reserve
 * stands, which is when the vault may take more.
 */
export function diskReserve(path: string, log: Log): () => Promise<boolean> {
  let hadRoom = true;
  let refusedAt = -Infinity;
  let looking: Promise<boolean> | undefined;

  async function keep(): Promise<boolean> {
    const { bavail, bsize } = await statfs(dirname(path));
    const isKept = (await unlessMissing(stat(path)))?.size === RESERVE_BYTES;
    if (bavail * bsize < (isKept ? RESERVE_BYTES : RECOVERED_BYTES)) return false;
    if (isKept) return true;
    // A quota does not show in the free space, and each try would fill it for a moment.
    if (performance.now() - refusedAt < MINUTE) return false;
    try {
      // A file system that compresses would keep no room for zeros.
      await writeFile(path, Array(RESERVE_BYTES / MB).fill(randomBytes(MB)), { mode: 0o600 });
      return true;
    } catch (error) {
      if (!hasCode(error, 'ENOSPC', 'EDQUOT', 'EFBIG')) throw error;
      refusedAt = performance.now();
      return false;
    }
  }

  async function look(): Promise<boolean> {
    const hasRoom = await keep();
    if (!hasRoom) await rm(path, { force: true });
    if (hasRoom && !hadRoom) log.info('the database’s disk has room again');
    if (!hasRoom && hadRoom) {
      log.error(
        `the database’s disk is nearly full; nothing new is stored until ${RECOVERED_BYTES / MB} MB is free`,
      );
    }
    return (hadRoom = hasRoom);
  }

  return () => (looking ??= look().finally(() => (looking = undefined)));
}
