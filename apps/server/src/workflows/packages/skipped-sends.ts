import type { Context, Transaction } from '../../platform/context';
import { defineOwnerMail } from '../../features/accounts/owner-mail';
import { notifyOwner } from '../../features/accounts/notices';
import { isOwnerGone } from '../../features/verification/reports';
import type { StoredPackage } from '../../features/packages/tables';

const skippedMail = defineOwnerMail('send-skipped', async ({ db }, ownerId) => {
  if (await isOwnerGone(db, ownerId)) return null;
  return {
    subject: 'A package had nothing new to send',
    blocks: [
      'One of your repeating packages was due, but everything in it has already gone out. So nothing was sent this time, and its recipients were not told.',
      'Add something to it and that will go with the next send.',
    ],
  };
});

export async function tellOfSkippedSends(
  context: Context,
  tx: Transaction,
  rows: StoredPackage[],
): Promise<void> {
  await notifyOwner(
    context,
    tx,
    ...rows.map(({ id, ownerId }) => ({ ownerId, packageId: id, kind: 'send_skipped' as const })),
  );
  await skippedMail.queue(context, tx, rows);
}
