import { countOf } from '@sealpost/conditions';
import { Refusal } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { trustedReader } from '../../features/trusted/mail';
import { trustedPeople } from '../../features/trusted/tables';
import type { Context } from '../../platform/context';
import type { Block } from '../../platform/mail/layout';
import { countUse } from '../../platform/operations/rate-counts';
import { defineMail } from '../../platform/outbox/outbox';
import { DAY, HOUR } from '../../platform/time';
import { mailDeputies } from '../deputies/mail';

const LOST_LINK_MAILS_A_DAY = 3;

/**
 * Asked for by its reader, so it is from nobody in particular and goes even where a sender's mail is stopped.
 * Its name and data are those that release 0.1.0 queued: the ids are of trusted people.
 */
const lostLinksMail = defineMail<{ verifierIds: string[] }>({
  name: 'verifier-links',
  lane: 'urgent',
  async write(context, { verifierIds }) {
    let to: string | undefined;
    const buttons: Block[] = [];
    for (const id of verifierIds) {
      const reader = await trustedReader(context, id);
      to ??= reader?.trusted.address;
      if (reader) buttons.push({ button: `Answer about ${reader.senderName}`, url: await reader.link() });
    }
    if (!to) return null;
    return {
      to,
      subject: 'Your Sealpost link',
      heading: 'Here is your link',
      blocks: [
        'If you have lost someone, we are very sorry. Open the link when you are ready. We will email you a code, and then show what is asked of you.',
        ...buttons,
        { small: 'If you didn’t ask for this, you can ignore it. Nothing has been reported by asking.' },
      ],
    };
  },
});

/** Every address is counted and answered alike, so that nothing shows whether anyone has named it. */
export async function mailLinksAgain(context: Context, address: string): Promise<void> {
  const { count, resetsAt } = await countUse(context, `verifier-links:${address}`, DAY);
  if (count > LOST_LINK_MAILS_A_DAY) {
    const hours = Math.ceil((resetsAt.getTime() - context.clock.now().getTime()) / HOUR);
    throw new Refusal(
      'rate_limited',
      {},
      `We sent nothing this time, because that address has been entered ${LOST_LINK_MAILS_A_DAY} times in a day. ` +
        `Any link that we did send still works, so look in your junk folder. You can ask again in ${countOf(hours, 'hour')}.`,
    );
  }
  const { db } = context;
  const named = await db.select().from(trustedPeople).where(eq(trustedPeople.address, address));
  // A deputy's link comes from the courier. Their other roles must not wait on that, so those get a plain one too.
  const deputies = named.filter(({ roles }) => roles.includes('deputy'));
  const others = named.filter(({ roles }) => roles.some((role) => role !== 'deputy'));
  if (others.length > 0)
    await lostLinksMail.queue(context, db, [{ verifierIds: others.map(({ id }) => id) }]);
  await mailDeputies(context, db, deputies, { kind: 'link' });
}
