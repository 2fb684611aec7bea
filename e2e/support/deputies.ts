import { visitTrusted, actAsDeputy } from '@sealpost/client/roles';
import { courierWithKey } from '@sealpost/server/courier/key-file';
import { memoryIn } from '@sealpost/server/courier/memory';
import { courierSite, remoteCourier } from '@sealpost/server/courier/remote';
import { join } from 'node:path';
import type { Inbox } from './mail';
import type { World } from './world';

/** Follows a link that the courier mailed to a deputy, by default the newest, and gets past its code. */
export async function admitDeputy(mail: Inbox, address: string, link?: string) {
  const newest = (await mail.linksTo(address, 'v')).findLast((one) => one.includes('#'));
  const visit = await visitTrusted(link ?? newest ?? '');
  const pass = await visit.enterCode(await mail.codeAfter(address, visit.requestCode));
  const deputy = actAsDeputy(visit, pass);
  return {
    ...deputy,
    visit,
    pass,
    async ward(name: string) {
      const wards = (await deputy.read()).appointments.flatMap((appointment) => appointment.wards);
      const found = wards.find(({ known }) => known?.name === name);
      if (!found) throw new Error(`${address} does not look after ${name}.`);
      return found;
    },
  };
}

/** The deputy at `by` asks for a ward's mail to go to their own new address. Gives the ward as the page then shows them. */
export async function giveAddress(mail: Inbox, by: string, name: string, address: string) {
  const deputy = await admitDeputy(mail, by);
  await deputy.giveAddress(await deputy.ward(name), { address, forAnother: false });
  return deputy.ward(name);
}

/** Puts the courier behind its own HTTP server, with its own memory. Gives the function that stops it. */
export async function separateCourier({ context, keys }: World) {
  const { mail, settings, log } = context;
  const token = 'a token that only the vault and the courier know';
  const memory = memoryIn(join(settings.dataDir, 'courier-memory'));
  const site = await courierSite(
    await courierWithKey(keys.courier, mail, settings, { memory }),
    token,
    settings,
    log,
  );
  context.courier = remoteCourier(await site.listen({ port: 0, host: '127.0.0.1' }), token, log);
  return () => site.close();
}
