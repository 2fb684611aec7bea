import { formatSize } from '@sealpost/contract';
import { sumBy } from 'es-toolkit';
import type { Context } from '../platform/context';
import { forgetFailure } from '../platform/jobs/chores';
import { placeName } from '../platform/off-site/place';
import { heldSince } from '../platform/operations/hold';
import { counted, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { backUp } from '../workflows/backups/back-up';
import { backUpOffSite } from '../workflows/backups/off-site/back-up';
import { BACKUP_CHORES } from '../workflows/hosting/feature';
import { isTrialCopy } from '../workflows/hosting/trial-copy';
import { backUpKeysAdvice } from './keys';

function contentsOf({ entries, blobs }: { entries: number; blobs: { size: number }[] | null }): string {
  const size = formatSize(sumBy(blobs ?? [], (blob) => blob.size));
  return `${counted(entries, 'row')} and ${blobs ? `${counted(blobs.length, 'blob')} (${size})` : 'no blobs'}`;
}

function requireNoneLacking(count: number): void {
  if (count === 0) return;
  throw new OperatorError(
    `The vault has ${counted(count, 'missing or damaged blob')}, which this backup lacks. Keep your earlier backups, and run “sealpost repair” with one.`,
  );
}

export async function backUpToFolder(context: Context, folder: string, withBlobs: boolean, say: Say) {
  const { manifest, lost } = await backUp(context, folder, { withBlobs }, say);
  say(`Wrote ${contentsOf(manifest)} to ${folder}.`);
  say(`The keys are not in it. ${backUpKeysAdvice(context.settings)}`);
  requireNoneLacking(lost.length);
}

export async function backUpNow(context: Context, say: Say) {
  if ((await heldSince(context.db)) || (await isTrialCopy(context)))
    throw new OperatorError(
      'A vault that is held, or is only being tried out, leaves the off-site backups alone.',
    );
  const made = await backUpOffSite(context, { mayStartOver: true }, say);
  if (!made)
    throw new OperatorError('A backup is under way already. If it was cut short, try again in 5 minutes.');
  for (const name of BACKUP_CHORES) await forgetFailure(context.db, { name });
  say(`Backed up ${contentsOf(made.snapshot)} to ${placeName(context.settings)}. It passed a trial restore.`);
  requireNoneLacking(made.lacking);
}
