// Mail to deputies goes through the courier, because its link holds their secret and its words their wards' names.
import { isTimeZone } from '@sealpost/conditions';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { users } from '../../features/accounts/tables';
import { type Arrangements, arrangementsOf, provedPart } from '../../features/deputies/rows';
import { isOut, noticeIsOut } from '../../features/deputies/waits';
import { noteInvitation } from '../../features/trusted/mail';
import { trustedAt } from '../../features/trusted/roles';
import { newTrustedToken } from '../../features/trusted/visits';
import type { Context, Database } from '../../platform/context';
import type { DeputyNews, DeputyOrder } from '../../platform/mail/courier';
import type { Reader } from '../../platform/mail/readers';
import { defineLane, type Draft, type Queued } from '../../platform/outbox/lane';
import { isPostponed } from '../../platform/outbox/retries';
import { stopTokenFor } from '../../platform/outbox/stop-token';
import { eq } from 'drizzle-orm';
import { outlookAt } from './outlook';

/** What a mail is about. Its words are worked out when it is sent, so that they are true then. */
type Topic =
  | { kind: 'named' | 'link' }
  | { kind: 'yearly'; withAddresses: boolean }
  | { kind: 'coming'; personId: string; dueAt: string }
  | { kind: 'trouble'; personId: string }
  | { kind: 'change' | 'offered'; changeId: string }
  | Extract<DeputyNews, { kind: 'stopped' }>;

interface DeputyMail extends Queued, Reader {
  topic: Topic;
  messageId: string;
}

/** Null if there is no longer anything to say. */
async function newsOf({ db }: Context, mail: DeputyMail, all: Arrangements): Promise<DeputyNews | null> {
  const { topic } = mail;
  switch (topic.kind) {
    case 'named':
    case 'link':
    case 'stopped':
      return topic;
    case 'change':
    case 'offered': {
      const change = all.changes.find(({ id, stage }) => id === topic.changeId && stage !== 'done');
      const by = all.deputies.find(({ id }) => id === change?.deputyId)?.address;
      if (!change || !by) return null;
      if (topic.kind === 'offered') return { kind: 'offered', from: by };
      if (!all.watchersOf(change).some(({ address }) => address === mail.address)) return null;
      const personId = change.subjectId === change.deputyId ? null : change.subjectId;
      return { kind: 'change', personId, by, to: change.address };
    }
    case 'yearly': {
      const outlooks = await outlookAt(db, mail, all);
      const addresses = outlooks.map(({ ward, address }) => ({ personId: ward.personId, address }));
      return { kind: 'yearly', addresses: topic.withAddresses ? addresses : [] };
    }
    case 'coming':
    case 'trouble': {
      const outlook = (await outlookAt(db, mail, all)).find(({ ward }) => ward.personId === topic.personId);
      if (!outlook) return null;
      const { address, dueTimes, timeZone } = outlook;
      if (topic.kind === 'coming') {
        const stands = dueTimes.some((at) => at.toISOString() === topic.dueAt);
        return stands ? { ...topic, address, timeZone: isTimeZone(timeZone) ? timeZone : 'UTC' } : null;
      }
      const troubles = uniq(outlook.troubles.map(({ kind }) => kind));
      return troubles.length > 0 ? { ...topic, address, troubles } : null;
    }
  }
}

/** The appointments whose secrets belong in a link to this address. */
function appointmentsFor({ address, topic }: DeputyMail, all: Arrangements): DeputyOrder['appointments'] {
  return all.deputies.flatMap(({ id, envelope, courierKeyId, address: heldAt }) => {
    const offer = all.offersTo(address).find(({ subjectId }) => subjectId === id);
    const isOffer = offer !== undefined && (topic.kind === 'offered' || topic.kind === 'link');
    if (!isOffer && heldAt !== address) return [];
    const change = isOffer ? offer : all.done(id);
    const wards = all.wardsOf(id).map(({ personId, encWard }) => ({ personId, encWard }));
    return { deputyId: id, envelope, courierKeyId, isOffer, change: change && provedPart(change), wards };
  });
}

async function draftOf(context: Context, mail: DeputyMail): Promise<Draft | null> {
  const { db } = context;
  const { ownerId, address, topic, messageId, failures } = mail;
  const all = await arrangementsOf(db, ownerId);
  const appointments = appointmentsFor(mail, all);
  const trusted = await trustedAt(db, mail);
  const [owner] = await db.select({ name: users.displayName }).from(users).where(eq(users.id, ownerId));
  const news = appointments.length > 0 && (await newsOf(context, mail, all));
  if (!trusted || !owner || !news) {
    // A deputy who has been removed is no longer waited for.
    if (topic.kind === 'change') await noticeIsOut(context, db, topic.changeId, address);
    return null;
  }
  const order: DeputyOrder = {
    news,
    appointments,
    address,
    token: await newTrustedToken(db, trusted.id),
    stopToken: stopTokenFor(context, mail),
    messageId,
    senderName: owner.name,
  };
  const countsTowardCap = topic.kind !== 'change' && failures === 0;
  return {
    unasked:
      topic.kind === 'link' ? undefined : { ownerId, address, messageId, forChild: false, countsTowardCap },
    send: () => context.courier.postToDeputy(order),
  };
}

export const postToDeputies = defineLane<DeputyMail>({
  name: 'post-to-deputies',
  batchSize: 1,
  async prepare(context, batch) {
    const drafts = new Map<DeputyMail, Draft>();
    for (const mail of batch) {
      const draft = await draftOf(context, mail);
      if (draft) drafts.set(mail, draft);
    }
    return drafts;
  },
  async record(context, tx, tries) {
    for (const { mail, ...result } of tries.filter(({ outcome }) => !isPostponed(outcome))) {
      const { topic } = mail;
      if (topic.kind === 'change' && isOut(result))
        await noticeIsOut(context, tx, topic.changeId, mail.address);
      const trusted = ['named', 'offered', 'yearly'].includes(topic.kind) && (await trustedAt(tx, mail));
      if (trusted) await noteInvitation(tx, trusted.id, result);
    }
  },
});

/** Queues one mail for each address, however many of the readers share it. */
export function mailDeputies(context: Context, tx: Database, readers: Reader[], topic: Topic): Promise<void> {
  const distinct = new Map(
    readers.map(({ ownerId, address }) => [`${ownerId} ${address}`, { ownerId, address }]),
  );
  const batch = [...distinct.values()].map((reader) => ({
    ...reader,
    topic,
    messageId: randomUUID(),
    failures: 0,
  }));
  return context.jobs.add(tx, postToDeputies, batch);
}
