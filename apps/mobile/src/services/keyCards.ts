import type { OpenVault, Person } from '@sealpost/client';
import escapeHtml from 'escape-html';
import encodeQR from 'qr';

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

const STYLE = `
  @page { margin: 18mm; }
  body { margin: 0; color: #000; background: #fff; font: 11pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  section { max-width: 160mm; margin: 0 auto 10mm; padding: 8mm; border: 0.3mm dashed #666; border-radius: 4mm; break-inside: avoid; }
  .new-page { page-break-before: always; }
  aside { padding-top: 20mm; color: #555; text-align: center; }
  small { font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
  h1 { margin: 1mm 0 0; font-size: 22pt; overflow-wrap: anywhere; }
  p { margin: 1mm 0 0; }
  div { display: flex; align-items: center; gap: 4mm; margin: 4mm 0; }
  svg { flex: none; width: 52mm; height: 52mm; }
  ol { flex: 1; columns: 2; margin: 0; padding: 0; list-style-position: inside; font-size: 14pt; line-height: 1.6; }`;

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
  `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">` +
  `<title>Sealpost key card</title><style>${STYLE}</style></head><body>${cards.map(cardHtml).join(BLANK_PAGE)}</body></html>`;
