// The two commands that mail everyone. Without --yes, each only says what it would send.
import * as z from 'zod';
import type { Context } from '../platform/context';
import { counted, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { closesOn, giveNotice, noticeReaders } from '../workflows/hosting/closing';
import { linkHolders, moveFrom } from '../workflows/hosting/moving';
import { addressLeft } from './kept-settings';

export async function moveAddress(context: Context, call: { to: string; confirmed: boolean }, say: Say) {
  const { db, settings } = context;
  if (call.to !== settings.publicUrl)
    throw new OperatorError(`A server is still running at ${settings.publicUrl}. Stop it first.`);
  const from = await addressLeft(db, settings);
  if (!from) return say(`PUBLIC_URL is ${settings.publicUrl}, and no link needs mailing again.`);

  const { owners, trusted, unopened, readers } = await linkHolders(db);
  const mail = `${counted(owners.length, 'owner')}, ${counted(trusted.length, 'trusted contact')} and ${counted(unopened.length + readers.length, 'recipient')}`;
  if (!call.confirmed) {
    throw new OperatorError(
      `This would move the vault from ${from} to ${settings.publicUrl}, and mail ${mail}. Stop every server first${settings.courierUrl ? ', and give the courier the new address' : ''}. Add --yes to go ahead.`,
    );
  }
  await moveFrom(context, from);
  say(`The vault is now at ${settings.publicUrl}. Start the server, and it will mail ${mail}.`);
  say(
    `Keep ${from} if you can: whoever gets that name next can read the secret of any old link that is opened.`,
  );
}

export async function announceClosing(
  context: Context,
  call: { date?: string; withdraw: boolean; confirmed: boolean },
  say: Say,
) {
  const { db, clock } = context;
  const date = call.withdraw ? null : (call.date ?? '');
  if (date !== null && !(z.iso.date().safeParse(date).success && new Date(date) > clock.now()))
    throw new OperatorError('Give the day of closing as YYYY-MM-DD. It must be after today.');
  if (date === null && !(await closesOn(db))) throw new OperatorError('No notice of closing has been given.');

  const { owners, deputies } = await noticeReaders(db);
  const news = `${counted(owners.length, 'owner')} and ${counted(deputies.length, 'deputy', 'deputies')} that this server ${date ? `closes on ${date}` : 'is staying open'}`;
  if (!call.confirmed) throw new OperatorError(`This would tell ${news}. Add --yes to go ahead.`);
  await giveNotice(context, date);
  say(`The server is telling ${news}.`);
  if (date)
    say('Keep it running until then, and run this again to remind them. It does not turn itself off.');
}
