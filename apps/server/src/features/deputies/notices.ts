// What the vault itself writes about deputies. It knows no names, so it goes by addresses.
import { CHANGE_WAIT_DAYS } from '@sealpost/contract/deputies';
import { and, eq } from 'drizzle-orm';
import { defineMail } from '../../platform/outbox/outbox';
import { ownerAddress, type ToOwner } from '../accounts/mailboxes';
import { users } from '../accounts/tables';
import { addressChanges, deputies } from './tables';
import { isOut, noticeIsOut } from './waits';

export const changeMail = defineMail<Required<ToOwner> & { changeId: string }>({
  name: 'address-change',
  lane: 'urgent',
  async write({ db, settings }, reader) {
    const to = await ownerAddress(db, reader);
    const [found] = await db
      .select({ change: addressChanges, by: deputies.address })
      .from(addressChanges)
      .innerJoin(deputies, eq(deputies.id, addressChanges.deputyId))
      .where(and(eq(addressChanges.id, reader.changeId), eq(addressChanges.stage, 'waiting')));
    if (!to || !found) return null;
    const { change, by } = found;
    const isRole = change.subjectId === change.deputyId;
    const subject = isRole
      ? 'One of your deputies is moving their role'
      : 'A deputy has given someone a new address';
    const what = isRole ? 'their role as deputy' : 'the deliveries of someone whom they look after';
    return {
      to,
      subject,
      heading: subject,
      blocks: [
        `Your deputy at ${by} has asked for ${what} to go to ${change.address}.`,
        `We wait at least ${CHANGE_WAIT_DAYS} days. If it is right, there is nothing to do. If not, stop it under People.`,
        { button: 'Open Sealpost', url: `${settings.publicUrl}/people` },
      ],
    };
  },
  async tried(context, { changeId, mailbox }, result) {
    if (isOut(result)) await noticeIsOut(context, context.db, changeId, mailbox);
  },
});

export const handedOverMail = defineMail<{ ownerId: string; from: string; to: string }>({
  name: 'deputy-handed-over',
  lane: 'ordinary',
  async write({ db }, { ownerId, from, to }) {
    const [owner] = await db.select({ name: users.displayName }).from(users).where(eq(users.id, ownerId));
    if (!owner) return null;
    const subject = `Your role as ${owner.name}’s deputy has moved`;
    return {
      to: from,
      sender: { id: ownerId, name: owner.name },
      subject,
      heading: subject,
      blocks: [
        `It has been accepted at ${to}, and we will write there from now on.`,
        `Thank you for looking after what ${owner.name} prepared.`,
      ],
    };
  },
});
