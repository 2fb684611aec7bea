import { randomUUID } from 'node:crypto';
import { link, mkdir, open, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const hasCode = (error: unknown, ...codes: string[]) =>
  error instanceof Error && 'code' in error && codes.includes(String(error.code));

/** Resolves to undefined where the file or folder does not exist. */
export async function unlessMissing<T>(reading: Promise<T>): Promise<T | undefined> {
  try {
    return await reading;
  } catch (error) {
    if (hasCode(error, 'ENOENT')) return undefined;
    throw error;
  }
}

/** A new or renamed file survives a power cut only once its folder is synced too. Windows has no such call. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function makeFolder(folder: string): Promise<void> {
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(dirname(folder));
}

/** After a crash the file is either whole or as it was before. */
export async function replaceFile(path: string, content: Parameters<typeof writeFile>[1]): Promise<void> {
  await makeFolder(dirname(path));
  const partial = `${path}.partial`;
  await writeFile(partial, content, { mode: 0o600, flush: true });
  await rename(partial, path);
  await syncFolder(dirname(path));
}

/** Never overwrites. Of several processes that try at once, one wins, and none sees a file half written. */
export async function createFileOnce(path: string, content: string): Promise<void> {
  const candidate = `${path}.${randomUUID()}`;
  await replaceFile(candidate, content);
  try {
    await link(candidate, path);
  } catch (error) {
    if (!hasCode(error, 'EEXIST')) throw error;
  } finally {
    await rm(candidate);
  }
  await syncFolder(dirname(path));
}

const RESERVED_BYTES = 256 * 1024 * 1024;

/** Uploads and backups stop short of filling the disk, which the database may share and needs in order to deliver. */
export async function requireRoom(folder: string, bytes: number): Promise<void> {
  const { bavail, blocks, bsize } = await statfs(folder);
  if (bavail * bsize - bytes < Math.min(RESERVED_BYTES, (blocks * bsize) / 5)) {
    throw Object.assign(new Error(`The disk that holds ${folder} is nearly full.`), { code: 'ENOSPC' });
  }
}
