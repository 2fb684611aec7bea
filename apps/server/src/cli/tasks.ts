import type { Plan } from '@sealpost/contract';
import type { Context } from '../platform/context';
import type { Say } from '../platform/operations/report';
import { successorsSheet } from '../workflows/hosting/sheet';
import { eraseByEmail, showOrSetPlan } from './accounts';
import { backUpNow, backUpToFolder } from './back-up';
import { repairFromBackup, writeOff } from './blobs';
import { checkVault } from './check';
import { confirmTime, sayIfInDoubt } from './confirm-time';
import { listHeld, releaseHeld } from './held';
import { inviteByEmail } from './invite';
import { announceClosing, moveAddress } from './notices';
import { showStatus } from './status';

/** A command that works on an existing vault. It is plain data, so that it can be handed to a running server. */
export type TaskCall =
  | { task: 'check' | 'held' | 'release' | 'status' | 'sheet' | 'off-site-backup' }
  | { task: 'move'; to: string; confirmed: boolean }
  | { task: 'closing'; date?: string; withdraw: boolean; confirmed: boolean }
  | { task: 'confirm-time'; today: string }
  | { task: 'backup'; folder: string; withBlobs: boolean }
  | { task: 'repair'; folder: string }
  | { task: 'write-off'; key: string }
  | { task: 'invite'; email: string; withdraw: boolean }
  | { task: 'plan'; email: string; plan?: Plan }
  | { task: 'erase'; email: string; confirmed: boolean };

export function runTask(context: Context, call: TaskCall, say: Say): Promise<void> {
  switch (call.task) {
    case 'check':
      return checkVault(context, say);
    case 'held':
      return listHeld(context, say).then(() => sayIfInDoubt(context, say));
    case 'release':
      return releaseHeld(context, say).then(() => sayIfInDoubt(context, say));
    case 'confirm-time':
      return confirmTime(context, call.today, say);
    case 'backup':
      return backUpToFolder(context, call.folder, call.withBlobs, say);
    case 'off-site-backup':
      return backUpNow(context, say);
    case 'status':
      return showStatus(context, say);
    case 'sheet':
      return successorsSheet(context).then(say);
    case 'move':
      return moveAddress(context, call, say);
    case 'closing':
      return announceClosing(context, call, say);
    case 'repair':
      return repairFromBackup(context, call.folder, say);
    case 'write-off':
      return writeOff(context, call.key, say);
    case 'invite':
      return inviteByEmail(context, call, say);
    case 'plan':
      return showOrSetPlan(context, call, say);
    case 'erase':
      return eraseByEmail(context, call, say);
  }
}
