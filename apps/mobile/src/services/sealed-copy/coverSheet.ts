import type { Slip } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import escapeHtml from 'escape-html';
import { printedPage } from '../printedPage';

interface Cover {
  recipient: string;
  sender: string;
  /** "11 January 2027". */
  printedOn: string;
  slips: Pick<Slip, 'label'>[];
}

const STYLE = `
  @page { margin: 18mm; }
  body { max-width: 170mm; margin: 0 auto; color: #000; background: #fff; font: 10.5pt/1.4 Georgia, 'Times New Roman', serif; }
  h1 { margin: 0; font-size: 22pt; line-height: 1.2; overflow-wrap: anywhere; }
  h2 { margin: 5mm 0 1mm; font: 600 11pt -apple-system, Roboto, Helvetica, Arial, sans-serif; break-after: avoid; }
  p, ol, ul { margin: 1.5mm 0; }
  ol, ul { padding-left: 8mm; }
  li { break-inside: avoid; overflow-wrap: anywhere; }
  .blank { display: flex; gap: 2mm; margin-top: 5mm; }
  .blank::after { content: ''; flex: 1; border-bottom: 0.2mm solid #000; }
  .new-page { page-break-before: always; }
  .slips li::after { content: ' ☐'; }`;

/** For whoever finds the slips in a drawer, knowing nothing of Sealpost. It holds no secret. */
export function coverSheet({ recipient, sender, printedOn, slips }: Cover): string {
  const [to, from] = [recipient, sender].map((name) => `<bdi>${escapeHtml(name)}</bdi>`);
  const body = `<h1>Sealed letters for ${to}</h1>
<p>From ${from}. This sheet was printed on ${printedOn}.</p>

<h2>What this is</h2>
<p>${from} has left letters, pictures or other files for ${to}, each to be opened at its own time. They are locked inside one computer file.
Each folded paper slip holds the key to one part. You need no account, payment or internet, and the service that made them, Sealpost, need not still exist.</p>

<h2>What you should have</h2>
<ul>
  <li><b>The file,</b> on a USB stick or another disk. Its name begins “Sealed copy for” and ends “.zip”. If there are several, keep them all and use the newest. If a slip opens nothing in it, try an older one.</li>
  <li><b>${countOf(slips.length, 'slip')},</b> folded shut. The outside of each says when it is to be opened. They are listed on the next page.</li>
</ul>
<p class="blank">The file is kept</p>
<p class="blank">A second copy is kept</p>

<h2>What is asked of you</h2>
<p><b>Whoever holds the slips keeps the time.</b> Nothing in the file stops a slip from being used early. Please keep each one shut until its time,
and then give it to ${to} with a copy of the file. A lost slip can be printed again only by ${from}.</p>
<p>Disks wear out, so <b>copy the file to a new one every five years,</b> and keep it in two places. Without a slip nobody can read it.
If you can no longer look after this, pass it all to someone who can.</p>

<h2>When a slip’s time has come</h2>
<ol>
  <li>Copy the file to a computer. It is a ZIP file, which is a packed folder. Unpack it: usually, double-click it or choose “Extract all”.</li>
  <li>In the folder that comes out, open <b>Open.html</b>. It opens in a web browser, and sends nothing anywhere.</li>
  <li>Press “Choose the folder”, and pick that same folder.</li>
  <li>Cut the slip’s tape, unfold it, and type its 12 words in order. Or give the page a photo of its square code.</li>
  <li>Read what appears, and save it. The slip works as often as you like.</li>
</ol>

<h2>If that does not work</h2>
<p>Try another browser or computer. If computers have changed too much, take the folder to anyone who can write programs. Its <b>README.txt</b> is plain text,
and says exactly how the files are locked (with AES-256-GCM, a public standard) and how the 12 words become the key. <b>read-copy.mjs</b> is a short program that does it.</p>
<p>${to} may also get the same things by email. The slips are here in case that email never comes.</p>

<h2 class="new-page">The slips for ${to}</h2>
<p>Tick each one when you have handed it over.</p>
<ol class="slips">${slips.map(({ label }) => `<li><bdi>${escapeHtml(label)}</bdi></li>`).join('')}</ol>`;
  return printedPage('Sealpost cover sheet', STYLE, body);
}
