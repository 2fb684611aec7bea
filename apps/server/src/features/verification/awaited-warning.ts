import { and, eq } from 'drizzle-orm';
import type { Context, Database, Transaction } from '../../platform/context';
import { defineMail, type Letter } from '../../platform/outbox/outbox';
import { toEachMailbox, type ToOwner } from '../accounts/mailboxes';
import { lockOwner } from '../accounts/owner-lock';
import { afterWarningTry, type Wait, warningRetryMinutes } from './stages';
import { unwarnedMailboxes } from './warning-tables';

type AwaitedCopy = ToOwner & { warningId: string };

interface WarningKind<Of extends Wait> {
  name: string;
  waitsOf(db: Database, ownerId: string): Promise<Of[]>;
  write(context: Context, reader: ToOwner, awaiting: Of[]): Promise<Letter | null>;
  store(context: Context, tx: Transaction, moves: { before: Of; after: Of }[]): Promise<void>;
}

/** Stops waiting for one mailbox, and says whether it was the last. */
async function tickOff(db: Database, { warningId, mailbox = 'main' }: AwaitedCopy): Promise<boolean> {
  const ofWarning = eq(unwarnedMailboxes.warningId, warningId);
  await db.delete(unwarnedMailboxes).where(and(ofWarning, eq(unwarnedMailboxes.mailbox, mailbox)));
  return (await db.$count(unwarnedMailboxes, ofWarning)) === 0;
}

/**
 * Declares a mail that a wait stands still for, until it is out at every one of the owner's addresses: a mailbox that
 * they have lost still accepts mail.
 */
export function defineAwaitedWarning<Of extends Wait>(kind: WarningKind<Of>) {
  const waitsOn = async (db: Database, copy: AwaitedCopy) =>
    (await kind.waitsOf(db, copy.ownerId)).filter(({ warningId }) => warningId === copy.warningId);

  const mail = defineMail<AwaitedCopy>({
    name: kind.name,
    lane: 'urgent',
    async write(context, copy) {
      const awaiting = await waitsOn(context.db, copy);
      const letter = awaiting.length > 0 ? await kind.write(context, copy, awaiting) : null;
      if (!letter) await tickOff(context.db, copy);
      return letter;
    },
    // It never gives up by count: it ends when no wait needs it.
    retryMinutes: (failures, outcome) => (outcome === 'refused' ? null : warningRetryMinutes(failures)),
    tried: (context, copy, mailTry) =>
      context.db.transaction(async (tx) => {
        await context.clock.hold(tx);
        await lockOwner(tx, copy.ownerId);
        const moves = (await waitsOn(tx, copy)).map((before) => ({
          before,
          after: afterWarningTry(before, mailTry, context.clock.now()),
        }));
        const isOutHere = moves.every(({ after }) => after.warningId === null);
        if (isOutHere && !(await tickOff(tx, copy))) return;
        await kind.store(context, tx, moves);
      }),
  });

  return {
    async queue(context: Context, tx: Database, warnings: { ownerId: string; warningId: string }[]) {
      const copies = await toEachMailbox(tx, warnings);
      await tx.insert(unwarnedMailboxes).values(copies);
      await mail.queue(context, tx, copies);
    },
  };
}
