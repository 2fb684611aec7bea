import { formatSize, type Plan } from '@sealpost/contract';
import { sumBy } from 'es-toolkit';
import { backUp } from '../workflows/backups/back-up';
import type { Context } from '../platform/context';
import { counted, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { eraseByEmail, showOrSetPlan } from './accounts';
import { repairFromBackup, writeOff } from './blobs';
import { checkVault } from './check';
import { confirmTime, sayIfInDoubt } from './confirm-time';
import { listHeld, releaseHeld } from './held';
import { inviteByEmail } from './invite';
import { backUpKeysAdvice } from './keys';

/** A command that works on an existing vault. It is plain data, so that it can be handed to a running server. */
export type TaskCall =
  | { task: 'check' | 'held' | 'release' }
  | { task: 'confirm-time'; today: string }
  | { task: 'backup'; folder: string; withBlobs: boolean }
  | { task: 'repair'; folder: string }
  | { task: 'write-off'; key: string }
  | { task: 'invite'; email: string; withdraw: boolean }
  | { task: 'plan'; email: string; plan?: Plan }
  | { task: 'erase'; email: string; confirmed: boolean };

async function backUpAndReport(context: Context, folder: string, withBlobs: boolean, say: Say) {
  const { manifest, lost } = await backUp(context, folder, { withBlobs }, say);
  const { blobs, entries } = manifest;
  const bytes = sumBy(blobs ?? [], ({ size }) => size);
  const blobsSaid = blobs ? `${counted(blobs.length, 'blob')} (${formatSize(bytes)})` : 'no blobs';
  say(`Wrote ${counted(entries, 'row')} and ${blobsSaid} to ${folder}.`);
  say(`The keys are not in it. ${backUpKeysAdvice(context.settings)}`);
  if (lost.length > 0) {
    throw new OperatorError(
      `The vault has ${counted(lost.length, 'missing or damaged blob')}, which this backup lacks. Keep your earlier backups, and run “sealpost repair” with one.`,
    );
  }
}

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
      return backUpAndReport(context, call.folder, call.withBlobs, say);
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
