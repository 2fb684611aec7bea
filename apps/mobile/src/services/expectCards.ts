import type { Contents, Person } from '@sealpost/client';
import escapeHtml from 'escape-html';
import { cardsPage } from './printedCards';

const named = (name: string) => `<bdi>${escapeHtml(name)}</bdi>`;

/**
 * A card for each person, by which to tell the real email from a scam years later. It holds no secret, and does not
 * say what will come or when.
 */
export function expectCardsPage(people: Person[], { account, server }: Contents): string {
  const { operator, publicUrl } = server;
  if (!publicUrl) throw new Error('The server has not said where its links lead. Connect, and try again.');
  const sender = named(account.displayName);
  const card = ({ name, knownAs }: Person) => `<section class="expect">
  <h1>For ${named(name)}</h1>
  <p><i>from ${knownAs ? named(knownAs) : sender}</i></p>
  <p class="apart">One day an email will bring you something from me. It may be years from now, and it will be real.</p>
  <p class="apart">It will come from “${sender} via Sealpost”, and its link will lead to</p>
  <p class="address">${escapeHtml(publicUrl.replace(/^https?:\/\//, ''))}</p>
  <p class="apart aside">It will never ask for money or a password. Look in your junk folder now and then.
  ${operator ? `If in doubt, ask ${named(operator.name)}, who runs that server: ${escapeHtml(operator.email)}` : ''}</p>
</section>`;
  return cardsPage('Expect this', people.map(card).join(''));
}
