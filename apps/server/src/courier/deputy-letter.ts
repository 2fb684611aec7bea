// Mail to deputies. The reader may be grieving, and may have been named years ago. None of it tells of contents.
import { formatDay, formatList } from '@sealpost/conditions';
import { CHANGE_WAIT_DAYS } from '@sealpost/contract/deputies';
import type { DeputyNews, DeputyOrder } from '../platform/mail/courier';
import { type Block, type LetterContent, stopUrl } from '../platform/mail/layout';

/** What the courier has read from a deputy's envelopes. */
export interface Deputation {
  /** Absent for a successor, whose name the owner never gave. */
  name: string | undefined;
  fragment: string;
  /** By person id. */
  wardNames: Map<string, string>;
}

interface Wording {
  subject: string;
  before: Block[];
  button?: string;
  after?: Block[];
}

const TROUBLE_LINES = {
  failed: 'An email could not be delivered.',
  unopened: 'A link has not been opened. Its email may be in the junk folder.',
  expired: 'A link ran out before it was opened.',
};

function wordingOf(news: DeputyNews, sender: string, { wardNames }: Deputation): Wording {
  const everyone = formatList([...wardNames.values()]);
  const nameOf = (personId: string) => wardNames.get(personId) ?? 'someone you look after';
  const duties: Block = {
    list: [
      'We write a week before a delivery, so that you can tell them to expect it.',
      `If one does not arrive and ${sender} cannot see to it, we tell you.`,
      'You can give us a new address for them, or pass this on to someone else.',
    ],
  };
  const keep = 'You are not shown what is sent. Please keep this email, and don’t forward it.';

  switch (news.kind) {
    case 'named':
      return {
        subject: `${sender} asks you to look after deliveries to ${everyone}`,
        before: [
          `${sender} keeps something in Sealpost for ${everyone}, perhaps for years from now. Addresses change in that time, so ${sender} has asked you to be a deputy, who sees that it arrives.`,
          duties,
        ],
        button: 'Give your answer',
        after: [keep],
      };
    case 'offered':
      return {
        subject: `Will you look after deliveries to ${everyone}?`,
        before: [
          `${sender} prepared something in Sealpost for ${everyone}, and named a deputy to see that it arrives. That deputy, at ${news.from}, has asked for the role to move to this address. It moves only if you accept.`,
          duties,
        ],
        button: 'Give your answer',
        after: [keep],
      };
    case 'link':
      return {
        subject: `Your link for what ${sender} prepared`,
        before: [`Here is your link. It leads to the page where you look after ${everyone}.`],
        after: [
          { small: 'If you didn’t ask for this, you can ignore it. Nothing has been changed by asking.' },
        ],
      };
    case 'coming': {
      const name = nameOf(news.personId);
      return {
        subject: `Something from ${sender} is coming for ${name}`,
        before: [
          `On ${formatDay(news.dueAt, news.timeZone)}, we will email ${name} something that ${sender} prepared. It goes to ${news.address}.`,
          `If you think it right, tell ${name} to expect it, so that it is not missed or taken for junk. If the address is right, there is nothing else to do.`,
        ],
      };
    }
    case 'trouble': {
      const name = nameOf(news.personId);
      return {
        subject: `Something from ${sender} is still waiting for ${name}`,
        before: [
          `We have been trying to reach ${name} at ${news.address}.`,
          { list: news.troubles.map((kind) => TROUBLE_LINES[kind]) },
          'Nothing is lost, and there is no hurry. When you are ready, you can have it sent again or give us a new address.',
        ],
      };
    }
    case 'yearly':
      return {
        subject: `Can you still look after deliveries to ${everyone}?`,
        before: [
          `Once a year we ask whether this address still reaches you, because ${sender} trusted you with this. If you would like to pass it on to someone else, you can do that on your page.`,
          ...(news.addresses.length > 0
            ? [
                'Please also check where we will write:',
                { list: news.addresses.map(({ personId, address }) => `${nameOf(personId)}: ${address}`) },
              ]
            : []),
        ],
        button: 'Give your answer',
      };
    case 'change': {
      const what = news.personId ? `deliveries to ${nameOf(news.personId)}` : 'their role as deputy';
      return {
        subject: news.personId ? `A new address for ${nameOf(news.personId)}` : 'A deputy’s role is to move',
        before: [
          `The deputy at ${news.by} has asked for ${what} to go to ${news.to}.`,
          `We wait at least ${CHANGE_WAIT_DAYS} days in case of a mistake. If it is right, there is nothing to do. If not, you can stop it on your page.`,
        ],
      };
    }
    case 'stopped':
      return {
        subject: 'Your change of address was stopped',
        before: [
          `You asked for ${news.personId ? `deliveries to ${nameOf(news.personId)}` : 'your role as deputy'} to go to ${news.to}. That will not happen, because it was stopped or turned down. Your page shows how things stand.`,
        ],
      };
  }
}

export function deputyLetter(order: DeputyOrder, deputation: Deputation, publicUrl: string): LetterContent {
  const { senderName, news } = order;
  const { subject, before, button = 'Open your page', after = [] } = wordingOf(news, senderName, deputation);
  return {
    to: order.address,
    subject,
    heading: subject,
    blocks: [
      ...(deputation.name ? [`Dear ${deputation.name},`] : []),
      ...before,
      { button, url: `${publicUrl}/v/${order.token}#${deputation.fragment}` },
      ...after,
    ],
    senderName,
    stopUrl: news.kind === 'link' ? undefined : stopUrl(publicUrl, order.stopToken),
    messageId: order.messageId,
  };
}
