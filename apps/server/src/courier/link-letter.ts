import { formatDay, formatMoment, formatZone } from '@sealpost/conditions';
import type { EnvelopeContent } from '@sealpost/sealing/envelopes';
import { type Block, type LetterContent, stopUrl } from '../platform/mail/layout';
import type { Order } from '../platform/mail/courier';
import type { Destination } from './addresses';

function subjectOf({ occasion, senderName, afterDeath }: Order, forWhom: string | undefined): string {
  const sent = forWhom
    ? `${senderName} has sent something for ${forWhom}`
    : `${senderName} has sent you something`;
  const subjects = {
    delivery: sent,
    resend: `New link: ${sent}`,
    renewal: `Your new link: ${sent}`,
    reminder: `${afterDeath ? 'When you are ready' : 'Reminder'}: ${sent}`,
    last_reminder: `${afterDeath ? 'Still here for you' : 'Last reminder'}: ${sent}`,
    preview: `Preview: ${sent}`,
  };
  return subjects[occasion];
}

const REASONS: Partial<Record<Order['occasion'], string>> = {
  resend: 'This is a new link, in place of any that you were sent before.',
  renewal: 'Here is the new link that you asked for.',
  reminder: 'We wrote to you about it before, and it has not been opened yet.',
  last_reminder: 'It has not been opened yet, and its link will end soon.',
};

/** Nobody who is grieving is to be hurried, and there is no need: an old link can always ask for a new one. */
const NO_HURRY =
  'There is no hurry. If this link has ended by the time you are ready, open it anyway, and it will offer you a new one.';

/** It may come unannounced after 18 years, so it says who, when and what next, and asks for nothing. */
export function linkLetter(
  order: Order,
  content: EnvelopeContent,
  to: Destination,
  publicUrl: string,
): LetterContent {
  const { senderName, occasion, timeZone } = order;
  const { name, greeting } = content;
  // A deputy's address is the recipient's own, or that of an adult whose name we do not know.
  const isMoved = to.counter > 0;
  const careOfName = isMoved ? undefined : content.careOfName;
  const child = careOfName || to.forAnother ? name : undefined;
  const isGentle = order.afterDeath && occasion !== 'preview';
  const isPreview = occasion === 'preview';
  const words = isPreview ? 'that the app showed you for this preview' : `on the key card from ${senderName}`;

  const blocks: (Block | false | undefined)[] = [
    to.forAnother ? 'Hello,' : `Dear ${careOfName ?? name},`,
    `On ${formatDay(order.preparedAt, timeZone)}, ${senderName} prepared a private package for ${child ?? 'you'} ` +
      'and asked Sealpost to deliver it when the time came.',
    child &&
      `It comes to you because ${isMoved ? `a deputy of ${senderName}` : senderName} gave your address for ${child}. Please help ${child} to open it.`,
    isMoved && !child && `Someone whom ${senderName} trusted gave us this address for you.`,
    REASONS[isGentle && occasion === 'last_reminder' ? 'reminder' : occasion],
    greeting !== '' && { quote: greeting },
    { button: 'Open the package', url: `${publicUrl}/r/${order.token}#${content.secret}` },
    'What happens next:',
    {
      list: [
        'The page emails a 6-digit code to this address, to be sure that it is you.',
        ...(order.keyCard ? [`It then asks for the 12 words ${words}.`] : []),
        'The package opens in your browser, where you can read and save everything. You need no app and no account.',
      ],
    },
    `The link works until ${formatMoment(order.expiresAt, { timeZone })} ${formatZone(timeZone)}. Please don’t forward this email.`,
    isGentle && NO_HURRY,
  ];

  return {
    to: to.address,
    subject: subjectOf(order, child),
    banner: isPreview ? `This is your preview. Nothing has been sent to ${name}.` : undefined,
    heading: `A package ${child ? `for ${child} ` : ''}from ${senderName}`,
    blocks: blocks.filter((block): block is Block => Boolean(block)),
    senderName,
    stopUrl: isPreview ? undefined : stopUrl(publicUrl, order.stopToken),
    messageId: order.messageId,
  };
}
