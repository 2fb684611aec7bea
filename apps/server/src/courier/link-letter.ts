import { formatDay, formatMoment, formatZone } from '@sealpost/conditions';
import { dedicationOf, signatureOf, subjectOf } from '@sealpost/contract';
import type { EnvelopeContent } from '@sealpost/sealing/envelopes';
import { type Block, type LetterContent, stopUrl } from '../platform/mail/layout';
import type { Order } from '../platform/mail/courier';
import type { Destination } from './addresses';

function leadOf({ occasion, afterDeath }: Order): string {
  const leads = {
    delivery: '',
    resend: 'New link: ',
    renewal: 'Your new link: ',
    reminder: afterDeath ? 'When you are ready: ' : 'Reminder: ',
    last_reminder: afterDeath ? 'Still here for you: ' : 'Last reminder: ',
    preview: 'Preview: ',
  };
  return leads[occasion];
}

const REASONS: Partial<Record<Order['occasion'], string>> = {
  resend: 'This is a new link, in place of any that you were sent before.',
  renewal: 'Here is the new link that you asked for.',
  reminder: 'We wrote to you about it before, and it has not been opened yet.',
  last_reminder: 'It has not been opened yet, and its link will end soon.',
};

/** Nobody is to be hurried, and there is no need: an old link can always ask for a new one. */
const NO_HURRY = 'There is no hurry: after that, open it anyway, and it will offer you a new one.';

/**
 * It may come unannounced after 18 years, and must not read as a scam. So the sender's own words come first, it asks
 * for nothing, and the code and the link's last day are a postscript.
 */
export function linkLetter(
  order: Order,
  content: EnvelopeContent,
  to: Destination,
  publicUrl: string,
): LetterContent {
  const { senderName, occasion, timeZone, day = {} } = order;
  const { name, greeting, knownAs, specialDay } = content;
  // A deputy's address is the recipient's own, or that of an adult whose name we do not know.
  const isMoved = to.counter > 0;
  const careOfName = isMoved ? undefined : content.careOfName;
  const child = careOfName || to.forAnother ? name : undefined;
  const addressing = { senderName, knownAs, child, specialDay };
  const from = signatureOf(addressing);
  const isPreview = occasion === 'preview';
  const isGentle = order.afterDeath && !isPreview;
  const words = isPreview ? 'that the app showed you for this preview' : `on the key card from ${from}`;

  const blocks: (Block | false | undefined)[] = [
    greeting !== '' && { quote: greeting, by: from },
    to.forAnother ? 'Hello,' : `Dear ${careOfName ?? name},`,
    `On ${formatDay(order.preparedAt, timeZone)}, ${from === senderName ? from : `${from} (${senderName})`} sealed ` +
      `something for ${child ?? 'you'}, and asked us to bring it when the time came.`,
    child &&
      `It comes to you because ${isMoved ? `a deputy of ${senderName}` : senderName} gave your address for ${child}. Please help ${child} to open it.`,
    isMoved && !child && `Someone whom ${from} trusted gave us this address for you.`,
    REASONS[isGentle && occasion === 'last_reminder' ? 'reminder' : occasion],
    { button: 'Open it', url: `${publicUrl}/r/${order.token}#${content.secret}` },
    {
      small:
        `It opens in your browser, at ${new URL(publicUrl).host}, with no app or account. To keep it private, ` +
        `the page first emails a 6-digit code to this address${order.keyCard ? `, then asks for the 12 words ${words}` : ''}.`,
    },
    {
      small:
        `The link works until ${formatMoment(order.expiresAt, { timeZone })} ${formatZone(timeZone)}. ` +
        `${isPreview ? '' : `${NO_HURRY} `}Please don’t forward this email.`,
    },
  ];

  return {
    to: to.address,
    subject: leadOf(order) + subjectOf(addressing, day),
    banner: isPreview ? `This is your preview. Nothing has been sent to ${name}.` : undefined,
    heading: dedicationOf(addressing, day),
    personal: { from, aboutUrl: `${publicUrl}/about` },
    blocks: blocks.filter((block): block is Block => Boolean(block)),
    senderName,
    stopUrl: isPreview ? undefined : stopUrl(publicUrl, order.stopToken),
    messageId: order.messageId,
  };
}
