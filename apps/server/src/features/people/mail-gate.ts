import type { MailGate } from '../../platform/context';
import type { Bar, UnaskedMail } from '../../platform/mail/readers';
import { lockOwners } from '../accounts/owner-lock';
import { overDailyCap } from './mail-cap';
import { stoppedAmong } from './mail-stops';

/** Applies readers' stops and then owners' daily caps, so that a stopped mail uses up nothing. */
export const mailGate: MailGate = async (context, tx, mails) => {
  const bars = new Map<UnaskedMail, Bar>();
  if (mails.length === 0) return bars;
  const bar = (why: Bar, these: UnaskedMail[]) => these.forEach((mail) => bars.set(mail, why));
  const unbarred = () => mails.filter((mail) => !bars.has(mail));

  const owners = await lockOwners(tx, mails);
  const ownerless = mails.filter(({ ownerId }) => !owners.has(ownerId));
  bar('erased', ownerless);
  bar('stopped', await stoppedAmong(context, tx, unbarred()));
  const counting = unbarred().filter(({ countsTowardCap }) => countsTowardCap);
  bar('capped', await overDailyCap(context, tx, counting));
  return bars;
};
