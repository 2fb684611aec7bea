import type { Slip } from '@sealpost/client';
import escapeHtml from 'escape-html';
import encodeQR from 'qr';
import { printedPage } from '../printedPage';

const SLIPS_A_SHEET = 3;

// A slip is three panels, folded like a Z: the words end up face down on the hatching, and the label faces out.
// Three fit A4 and US Letter alike. The hatching is a drawing, since printers leave backgrounds out.
const STYLE = `
  @page { margin: 14mm; }
  body { margin: 0; color: #000; background: #fff; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  .new-page { page-break-before: always; }
  header { width: 180mm; margin: 0 auto 3mm; }
  aside { color: #555; font-size: 7pt; text-align: center; }
  section { display: flex; width: 180mm; height: 72mm; margin: 0 auto 4mm; border: 0.3mm solid #000; break-inside: avoid; }
  section > div { box-sizing: border-box; width: 60mm; padding: 4mm; display: flex; flex-direction: column; overflow: hidden; }
  .label { justify-content: space-between; }
  .label h2 { margin: 0; font: 600 14pt/1.25 Georgia, 'Times New Roman', serif; overflow-wrap: anywhere; }
  .label h2.long { font-size: 8.5pt; }
  .label p { margin: 1.5mm 0 0; overflow-wrap: anywhere; }
  small { font-size: 7pt; }
  .cover { padding: 0; border: solid #000; border-width: 0 0.3mm; border-style: dashed; }
  .cover svg { flex: 1; width: 100%; min-height: 0; }
  .cover small { display: flex; justify-content: space-between; padding: 1mm 1.5mm; }
  .secret { align-items: center; justify-content: space-between; padding: 2mm 4mm 3mm; }
  .secret svg { flex: none; width: 37mm; height: 37mm; }
  ol { align-self: stretch; columns: 2; column-gap: 1mm; margin: 0; padding: 0; list-style-position: inside; font-size: 9.5pt; line-height: 1.35; white-space: nowrap; }`;

const HATCHING = `<svg viewBox="0 0 60 66" preserveAspectRatio="none" aria-hidden="true"><path stroke="#000" stroke-width="0.2" d="${Array.from(
  { length: 84 },
  (_, line) => `M${line * 1.5} 0l-66 66M${line * 1.5 - 66} 0l66 66`,
).join('')}"/></svg>`;

const HOW = `<header><b>Print on one side.</b> Cut along the solid lines. Fold 1 so that the words lie face down on the pattern,
  then fold 2 backwards so that the name faces out. Tape the edges shut.</header>`;

const withDatesWhole = (label: string) => label.replace(/(\d+) (\S+) (\d{4})/g, '$1\u00a0$2\u00a0$3');

function slipHtml({ label, words, qr }: Slip, place: string, sender: string): string {
  return `<section>
  <div class="label">
    <small>Sealpost slip ${place}</small>
    <span><h2 dir="auto"${label.length > 90 ? ' class="long"' : ''}>${escapeHtml(withDatesWhole(label))}</h2><p>from <bdi>${escapeHtml(sender)}</bdi></p></span>
    <small>Keep it shut until then. The words inside open one part of the sealed copy, in its Open.html.</small>
  </div>
  <div class="cover">${HATCHING}<small><span>← fold 2</span><span>fold 1 →</span></small></div>
  <div class="secret">${encodeQR(qr, 'svg', { ecc: 'quartile', border: 4 })}<ol>${words.map((word) => `<li><b>${word}</b></li>`).join('')}</ol></div>
</section>`;
}

/** iOS always prints on both sides, which would put one slip's words on the outside of another. */
const BLANK_PAGE =
  '<aside class="new-page">Left blank, so that no slip is printed on the back of another.</aside>';

export function slipsPage({ slips, sender }: { slips: Slip[]; sender: string }): string {
  const all = slips.map((slip, index) => slipHtml(slip, `${index + 1} of ${slips.length}`, sender));
  const sheets = Array.from({ length: Math.ceil(all.length / SLIPS_A_SHEET) }, (_, sheet) => {
    const own = all.slice(sheet * SLIPS_A_SHEET, (sheet + 1) * SLIPS_A_SHEET);
    return `<main${sheet > 0 ? ' class="new-page"' : ''}>${HOW}${own.join('')}</main>`;
  });
  return printedPage('Sealpost slips', STYLE, sheets.join(BLANK_PAGE));
}
