import { printedPage } from './printedPage';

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
  ol { flex: 1; columns: 2; margin: 0; padding: 0; list-style-position: inside; font-size: 14pt; line-height: 1.6; }
  .expect { max-width: 120mm; padding: 10mm; font: 13pt/1.45 Charter, 'Iowan Old Style', Georgia, 'Noto Serif', serif; text-align: center; }
  .expect h1 { font-weight: 400; }
  .apart { margin-top: 5mm; }
  .address { font: 700 15pt/1.4 Menlo, Consolas, monospace; overflow-wrap: anywhere; }
  .aside { color: #444; font-size: 10pt; }`;

/** A document of cards to cut out. `cards` is HTML. */
export const cardsPage = (title: string, cards: string): string => printedPage(title, STYLE, cards);
