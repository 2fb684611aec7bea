import type { OpenVault, Person } from '@sealpost/client';
import escapeHtml from 'escape-html';
import encodeQR from 'qr';
import { cardsPage } from './printedCards';

export interface KeyCard {
  holder: string;
  sender: string;
  words: string[];
  codeSvg: string;
}

export function keyCardOf(vault: OpenVault, person: Person): KeyCard {
  const words = vault.people.keyCardWords(person);
  return {
    holder: person.name,
    sender: vault.contents.account.displayName,
    words,
    // A card may lie folded in a drawer for decades, so a quarter of its code can be lost.
    codeSvg: encodeQR(words.join(' '), 'svg', { ecc: 'quartile', border: 4 }),
  };
}

function cardHtml({ holder, sender, words, codeSvg }: KeyCard, index: number): string {
  const from = `<bdi>${escapeHtml(sender)}</bdi>`;
  return `<section${index > 0 ? ' class="new-page"' : ''}>
  <small>Sealpost key card</small>
  <h1>For <bdi>${escapeHtml(holder)}</bdi></h1>
  <p>from ${from}</p>
  <div>${codeSvg}<ol>${words.map((word) => `<li><b>${word}</b></li>`).join('')}</ol></div>
  <p><b>Keep this with your important papers.</b> One day an email from Sealpost will bring you something from ${from}.
  Open its link, and when the page asks for your key card, scan this code or type the 12 words.</p>
  <p>Nobody else can replace this card. Never send it to anyone.</p>
</section>`;
}

/** iOS prints on both sides, as many printers do by default. This keeps one person's words off the back of another's card. */
const BLANK_PAGE =
  '<aside class="new-page">This page is left blank, so that no two cards share a sheet.</aside>';

/** One card a sheet, so that each can be handed over without showing another's. */
export const keyCardsPage = (cards: KeyCard[]): string =>
  cardsPage('Sealpost key card', cards.map(cardHtml).join(BLANK_PAGE));
