// A confirmer's link carries the secret that opens the events' names, so only the courier can mail it.
import { randomUUID } from 'node:crypto';
import type { Context, Database } from '../../platform/context';
import type { ConfirmerOrder } from '../../platform/mail/courier';
import { defineLane, type Draft, type Queued } from '../../platform/outbox/lane';
import { isPostponed } from '../../platform/outbox/retries';
import { stopTokenFor } from '../../platform/outbox/stop-token';
import { noteInvitation, trustedReader } from '../trusted/mail';
import type { TrustedPerson } from '../trusted/tables';
import { newTrustedToken } from '../trusted/visits';
import { confirmerRows } from './confirmers';

interface ConfirmerMail extends Queued {
  trustedId: string;
  reason: ConfirmerOrder['reason'];
  messageId: string;
}

async function draftOf(context: Context, { trustedId, reason, messageId, failures }: ConfirmerMail) {
  const reader = await trustedReader(context, trustedId);
  if (!reader) return undefined;
  const { ownerId, address } = reader.trusted;
  const rows = await confirmerRows(context.db, ownerId, address);
  const courierKeyId = await context.courier.keyId();
  // Every envelope for an address holds the same secret.
  const row = rows.find(({ planned }) => planned.courierKeyId === courierKeyId) ?? rows[0];
  if (!row) return undefined;
  const countsTowardCap = reason === 'invitation' && failures === 0;
  const unasked = { ownerId, address, messageId, forChild: false, countsTowardCap };
  const order: ConfirmerOrder = {
    reason,
    confirmerOf: row.planned.id,
    envelope: row.confirmer.envelope,
    courierKeyId: row.planned.courierKeyId ?? '',
    address,
    token: await newTrustedToken(context.db, trustedId),
    stopToken: stopTokenFor(context, unasked),
    messageId,
    senderName: reader.senderName,
  };
  return { unasked, send: () => context.courier.postToConfirmer(order) };
}

export const confirmerLinks = defineLane<ConfirmerMail>({
  name: 'post-confirmer-links',
  batchSize: 1,
  async prepare(context, batch) {
    const drafts = new Map<ConfirmerMail, Draft>();
    for (const mail of batch) {
      const draft = await draftOf(context, mail);
      if (draft) drafts.set(mail, draft);
    }
    return drafts;
  },
  async record(_context, tx, tries) {
    for (const { mail, ...result } of tries)
      if (!isPostponed(result.outcome)) await noteInvitation(tx, mail.trustedId, result);
  },
});

export const mailConfirmers = (
  context: Context,
  tx: Database,
  confirmers: TrustedPerson[],
  reason: ConfirmerMail['reason'],
) =>
  context.jobs.add(
    tx,
    confirmerLinks,
    confirmers.map(({ id }) => ({
      trustedId: id,
      reason,
      messageId: `${randomUUID()}.confirmer`,
      failures: 0,
    })),
  );
