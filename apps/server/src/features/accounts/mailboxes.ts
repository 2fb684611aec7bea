// Queued mail names one of an owner's mailboxes and not its address, so a retry follows a change of address.
import type { Mailbox } from '@sealpost/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context, Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { defineMail } from '../../platform/outbox/outbox';
import { users } from './tables';

export interface ToOwner {
  ownerId: string;
  /** Absent in mail that release 0.1.0 queued, which goes to the main one. */
  mailbox?: Mailbox;
}

/** Each row once for every mailbox that its owner has. */
export async function toEachMailbox<Row extends { ownerId: string }>(db: Database, rows: Row[]) {
  if (rows.length === 0) return [];
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const owners = await db
    .select({ id: users.id })
    .from(users)
    .where(and(among(users.id, ownerIds), isNotNull(users.secondEmail)));
  const withSecond = new Set(owners.map(({ id }) => id));
  return rows.flatMap((row) => {
    const mailboxes: Mailbox[] = withSecond.has(row.ownerId) ? ['main', 'second'] : ['main'];
    return mailboxes.map((mailbox) => ({ ...row, mailbox }));
  });
}

/**
 * Undefined if the account has been erased. Mail for a second address that has since been removed goes to the main
 * one, because a death report may be standing still until that mail is out.
 */
export async function ownerAddress(db: Database, { ownerId, mailbox }: ToOwner): Promise<string | undefined> {
  const [owner] = await db
    .select({ email: users.email, secondEmail: users.secondEmail })
    .from(users)
    .where(eq(users.id, ownerId));
  return (mailbox === 'second' && owner?.secondEmail) || owner?.email;
}

/** Declares a kind of mail that goes to each of an owner's addresses. */
export function defineMailToOwner<Data extends ToOwner = ToOwner>(
  kind: Parameters<typeof defineMail<Data>>[0],
) {
  const mail = defineMail(kind);
  return {
    queue: async (context: Context, tx: Database, batch: Data[], startAfter?: Date) =>
      mail.queue(context, tx, await toEachMailbox(tx, batch), startAfter),
  };
}
