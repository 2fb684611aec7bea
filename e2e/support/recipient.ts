import { visitDelivery } from '@sealpost/client/recipient';
import type { Inbox } from './mail';
import type { World } from './world';

/** Opens a delivery as its recipient would: the link, the emailed code, any key card, then every item. */
export async function openDelivery(world: World, link: string, { keyCard }: { keyCard?: string } = {}) {
  const { pathname } = new URL(link);
  const address = world.mailbox.mails.find(({ text }) => text.includes(pathname))?.to;
  if (!address) throw new Error('No mail holds that link.');
  return openAs(world, address, link, keyCard);
}

/** The same on any server, given the mailbox of the address that the link went to. */
export async function openAs(mail: Inbox, address: string, link: string, keyCard?: string) {
  const visit = await visitDelivery(link);
  const pass = await visit.enterCode(await mail.codeAfter(address, visit.requestCode));
  const { note, items } = await visit.open(pass, keyCard);
  const read = async ({ title, fileName, type, bytes: download }: (typeof items)[number]) => {
    const bytes = await download();
    return { title, fileName, bytes, text: type === 'message' ? new TextDecoder().decode(bytes) : undefined };
  };
  const received = await Promise.all(items.map(read));
  return { senderName: visit.senderName, name: visit.packageName, note, items: received };
}
