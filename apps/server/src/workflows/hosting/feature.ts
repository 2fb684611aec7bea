import { stat } from 'node:fs/promises';
import { takeBounces } from '../../features/deliveries/bounces';
import type { Context } from '../../platform/context';
import { unlessMissing } from '../../platform/disk';
import type { Feature } from '../../platform/feature';
import { periodic } from '../../platform/jobs/periodic';
import { journalFolder } from '../../platform/journal/files';
import { openOffSite } from '../../platform/off-site/open';
import { placeName } from '../../platform/off-site/place';
import { heldSince } from '../../platform/operations/hold';
import { MINUTE } from '../../platform/time';
import { backUpOffSite, lastBackup } from '../backups/off-site/back-up';
import { copyJournal } from '../backups/off-site/journal-copies';
import { dayOf } from '../backups/off-site/snapshots';
import { beat, operatorAlerts } from './alerts';
import { MONTHLY_REPORT, reportMonthly } from './monthly-report';
import { sheetProblem } from './sheet';
import { isTrialCopy } from './trial-copy';

type Work = (context: Context, stopping?: AbortSignal) => Promise<void>;

const unlessCopy =
  (work: Work): Work =>
  async (context, stopping) => {
    if (!(await isTrialCopy(context))) await work(context, stopping);
  };

/** A restored vault may be a rehearsal beside the real one, whose backups it must leave alone. */
const onceReleased = (work: Work) =>
  unlessCopy(async (context, stopping) => {
    if (!(await heldSince(context.db))) await work(context, stopping);
  });

const backUpDaily: Work = async (context, stopping) => {
  const last = await lastBackup(context);
  if (
    !placeName(context.settings) ||
    (last && dayOf(last) === context.clock.now().toISOString().slice(0, 10))
  )
    return;
  if (await backUpOffSite(context, { mayStartOver: false, stopping }, () => undefined))
    context.log.info('off-site backup made');
};

/** Each of the journal's files is renamed into place, which changes the folder's time. */
function journalCopier(): Work {
  let copiedAt: number | undefined;
  return async (context) => {
    const changedAt = (await unlessMissing(stat(journalFolder(context.settings))))?.mtimeMs;
    const place =
      changedAt !== copiedAt && (await lastBackup(context)) && (await openOffSite(context.settings));
    if (!place) return;
    await copyJournal(context, place);
    copiedAt = changedAt;
  };
}

export const BACKUP_CHORES = ['copy-journal', 'off-site-backup'];

const BACKUP_ADVICE =
  'Run “sealpost backup”, which says what is wrong. Mostly a disk is unplugged or full, or a bucket’s key has ended. “sealpost setup” can choose another place.';

/** What keeps a server going for years with nobody watching it. It has state, so each server makes its own. */
export function hostingFeature(): Feature {
  const alert = operatorAlerts();
  const keepJournalCopied = onceReleased(journalCopier());
  const readBounces = onceReleased(takeBounces);
  return {
    duties: [
      periodic('alert-operator', MINUTE, async (context) => {
        if (context.settings.operator && !(await isTrialCopy(context).catch(() => false)))
          await alert(context);
      }),
      periodic('heartbeat', 5 * MINUTE, unlessCopy(beat)),
      periodic('copy-journal', 10_000, keepJournalCopied),
      periodic('read-bounces', 5 * MINUTE, readBounces),
    ],
    // The last two duties are chores as well, so that their failure comes to the health check.
    chores: [
      { name: 'copy-journal', advice: BACKUP_ADVICE, run: keepJournalCopied },
      {
        name: 'read-bounces',
        advice: 'Run “sealpost check”. If the mailbox’s password has changed, run “sealpost setup” again.',
        run: readBounces,
      },
      { name: 'off-site-backup', advice: BACKUP_ADVICE, run: onceReleased(backUpDaily) },
      {
        name: MONTHLY_REPORT,
        advice: 'Mail is not getting out. Run “sealpost check” to see the mail server’s answer.',
        run: unlessCopy(reportMonthly),
      },
    ],
    health: [sheetProblem],
  };
}
