import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './operator-error';
import { makeFolder } from './disk';

export class FolderInUse extends OperatorError {}

/** The kernel holds the lock, so it ends with the process however that dies, and lasts while it is suspended. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  // A native module, which a server on PostgreSQL has no need to load.
  const { tryLock } = await import('fs-native-extensions');
  await makeFolder(folder);
  const file = await open(join(folder, 'lock'), 'a');
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new FolderInUse(
    `Another Sealpost process is using ${folder}. Stop it first, or set DATABASE_URL: only PostgreSQL can be shared.`,
  );
}
