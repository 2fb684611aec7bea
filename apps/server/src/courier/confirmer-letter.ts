import type { EnvelopeContent } from '@sealpost/sealing/envelopes';
import type { ConfirmerOrder } from '../platform/mail/courier';
import { type LetterContent, stopUrl } from '../platform/mail/layout';

/** The event's name stays out of the mail. The link's fragment opens it, on the page. */
export function confirmerLetter(
  order: ConfirmerOrder,
  content: EnvelopeContent,
  publicUrl: string,
): LetterContent {
  const { senderName, reason, token, messageId } = order;
  const subject =
    reason === 'invitation'
      ? `${senderName} asks you to tell us when a day comes`
      : `Your link for the day that ${senderName} asked about`;
  return {
    to: content.address,
    subject,
    heading: subject,
    blocks: [
      `Dear ${content.careOfName ?? content.name},`,
      `${senderName} has prepared something for a day that has no date yet, and trusts you to say when it has come. Your page shows which day that is, and asks whether you are willing.`,
      { button: 'See what is asked', url: `${publicUrl}/v/${token}#${content.secret}` },
      'Please keep this email, since the day may be years away. Opening the page sends nothing.',
      { small: `If you lose it, you can ask for your link again at ${publicUrl}/report.` },
    ],
    senderName,
    stopUrl: stopUrl(publicUrl, order.stopToken),
    messageId,
  };
}
