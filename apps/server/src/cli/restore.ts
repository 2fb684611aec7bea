import type { Settings } from '../platform/settings';
import { backupIn } from '../workflows/backups/restore';
import { restoreVault } from './on-vault';

export const restoreFolder = async (settings: Settings, folder: string) =>
  restoreVault(settings, await backupIn(folder));
