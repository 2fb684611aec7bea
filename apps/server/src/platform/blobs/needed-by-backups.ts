// A daily backup holds the database alone, so the blobs that it names must stay in the store for as long as it is kept.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { replaceFile, unlessMissing } from '../disk';
import type { Settings } from '../settings';

export const dailyBackupsFolder = ({ dataDir }: Settings) => join(dataDir, 'backups');

/** A finished daily backup is named for its day. */
export const isDayName = (name: string) => /^\d{4}-\d\d-\d\d$/.test(name);
export const DRAFT_NAME = 'partial';

const listPath = (backup: string) => join(backup, 'needed-blobs.txt');

export const listNeededBlobs = (backup: string, keys: string[]) =>
  replaceFile(listPath(backup), keys.map((key) => `${key}\n`).join(''));

/** A backup with no list, because it is being written or release 0.1.0 made it, may name any blob. */
export async function neededByBackups(settings: Settings): Promise<(key: string) => boolean> {
  // Daily backups left from before a move to PostgreSQL are never dropped, and would keep their blobs for good.
  if (settings.databaseUrl) return () => false;
  const root = dailyBackupsFolder(settings);
  const names = (await unlessMissing(readdir(root))) ?? [];
  const lists = await Promise.all(
    names
      .filter((name) => isDayName(name) || name === DRAFT_NAME)
      .map((name) => unlessMissing(readFile(listPath(join(root, name))))),
  );
  return (key) => lists.some((list) => list?.includes(key) ?? true);
}
