import { colours } from '@sealpost/contract/colours';
import type { Mail } from './mailer';

/** One part of a letter. A bare string is a paragraph. Every string is text: none is ever read as HTML. */
export type Block =
  | string
  | { button: string; url: string }
  | { code: string }
  | { quote: string; by: string }
  | { list: string[] }
  | { small: string };

export interface LetterContent {
  to: string;
  subject: string;
  heading: string;
  blocks: Block[];
  /** A line above the letter, such as the one that marks a preview. */
  banner?: string;
  /** Sets it as a letter from this person: in a serif, with Sealpost's name and the link's address at its foot. */
  personal?: { from: string; aboutUrl: string };
  /** The owner on whose behalf it is sent. */
  senderName?: string;
  /** Where the reader can stop that owner's mail. */
  stopUrl?: string;
  messageId?: string;
}

export const stopUrl = (publicUrl: string, token: string) => `${publicUrl}/stop/${token}`;

const PROMISE = 'Sealpost never asks for a password or a payment by email.';
const WHAT_IT_IS =
  'Sealpost keeps letters, photos and recordings sealed until the day that their sender chose.';
const ABOUT = 'About Sealpost, and who runs this server';

const { light, dark } = colours;
const FONT = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const SERIF = "Charter,'Iowan Old Style',Georgia,'Noto Serif',serif";

// Mail programs drop style sheets, so the light look is inline and the sheet only adds the dark one.
const DARK_SHEET =
  `@media (prefers-color-scheme:dark){` +
  `.page,.inset{background:${dark.background}!important;color:${dark.text}!important}` +
  `.card{background:${dark.surface}!important;border-color:${dark.border}!important}` +
  `.muted{color:${dark.muted}!important}.link{color:${dark.primary}!important}}`;
const SPACED = 'margin:0 0 16px';
const SMALL = `class="muted" style="${SPACED};font:14px/1.5 ${FONT};color:${light.muted}"`;
const INSET = `${SPACED};padding:16px;border-radius:8px;background:${light.surface}`;

const escaped = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** No line break, and no direction override that could make a name read as something else. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu, ' ').trim();

const linesOf = (text: string) => text.split(/\r\n?|\n/).map(oneLine);
const inline = (text: string) => escaped(oneLine(text));
const anchor = (url: string, label: string) =>
  `<a class="link" href="${escaped(url)}" style="color:${light.primary}">${inline(label)}</a>`;

const addressToCopy = (lead: string, url: string) =>
  `<p ${SMALL}>${lead} copy this whole address into your browser:<br><span style="word-break:break-all">${escaped(url)}</span></p>`;

function written(block: Block, isPersonal: boolean): { text: string; html: string } {
  if (typeof block === 'string')
    return { text: oneLine(block), html: `<p style="${SPACED}">${inline(block)}</p>` };
  if ('button' in block) {
    return {
      text: `${oneLine(block.button)}:\n${block.url}`,
      html:
        `<p style="${isPersonal ? 'margin:28px 0 32px;text-align:center' : 'margin:24px 0 16px'}">` +
        `<a href="${escaped(block.url)}" style="display:inline-block;padding:14px ${isPersonal ? 48 : 24}px;border-radius:8px;` +
        `background:${light.primaryFill};color:${light.onFill};font:600 17px/1.5 ${FONT};text-decoration:none">` +
        `${inline(block.button)}</a></p>${isPersonal ? '' : addressToCopy('Or', block.url)}`,
    };
  }
  if ('code' in block) {
    return {
      text: block.code,
      html: `<p class="inset" style="${INSET};font-size:36px;font-weight:800;letter-spacing:6px;text-align:center">${inline(block.code)}</p>`,
    };
  }
  if ('quote' in block) {
    const lines = linesOf(block.quote);
    return {
      text: [...lines, `— ${oneLine(block.by)}`].map((line) => `> ${line}`).join('\n'),
      html:
        `<blockquote dir="auto" style="margin:0 0 28px;font-size:22px;font-style:italic;line-height:1.4;text-align:center;text-wrap:balance">` +
        `“${lines.map(escaped).join('<br>')}”</blockquote>`,
    };
  }
  if ('list' in block) {
    const entries = block.list.map((entry) => `<li style="margin:0 0 8px">${inline(entry)}</li>`);
    return {
      text: block.list.map((entry) => `- ${oneLine(entry)}`).join('\n'),
      html: `<ul style="${SPACED};padding-left:24px">${entries.join('')}</ul>`,
    };
  }
  return { text: oneLine(block.small), html: `<p ${SMALL}>${inline(block.small)}</p>` };
}

const personalHeading = (heading: string, from: string) =>
  `<h1 style="margin:16px 0 4px;font-size:30px;font-weight:400;line-height:1.2;text-align:center;text-wrap:balance">${inline(heading)}</h1>` +
  `<p class="muted" style="margin:0;font-style:italic;text-align:center;color:${light.muted}">from ${inline(from)}</p>` +
  `<hr style="width:48px;margin:24px auto;border:0;border-top:1px solid ${light.outline}">`;

/** Lays a letter out as text and as HTML. The HTML loads nothing from anywhere. */
export function layOut(letter: LetterContent): Mail {
  const { to, banner, heading, personal, senderName, stopUrl, messageId } = letter;
  const subject = oneLine(letter.subject);
  const blocks = letter.blocks.map((block) => written(block, personal !== undefined));
  const link = letter.blocks.find((block) => typeof block !== 'string' && 'button' in block)?.url;
  const stopLabel = `Stop mail from ${senderName ?? 'this sender'}`;

  const text = [
    banner,
    oneLine(personal ? `${heading}, from ${personal.from}` : heading),
    ...blocks.map((block) => block.text),
    `-- \n${personal ? `${WHAT_IT_IS}\n` : ''}${PROMISE}`,
    personal && `${ABOUT}:\n${personal.aboutUrl}`,
    stopUrl && `${oneLine(stopLabel)}:\n${stopUrl}`,
  ];
  const html = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="light dark">',
    `<title>${escaped(subject)}</title><style>${DARK_SHEET}</style></head>`,
    `<body class="page" style="margin:0;padding:24px 16px;background:${light.surface};color:${light.text}">`,
    `<div role="main" style="max-width:560px;margin:0 auto;font:${personal ? `19px/1.5 ${SERIF}` : `17px/1.5 ${FONT}`};overflow-wrap:anywhere">`,
    !personal &&
      `<p class="link" style="${SPACED};font-size:20px;font-weight:800;color:${light.primary}">Sealpost</p>`,
    banner && `<p style="${SPACED};font:600 15px/1.5 ${FONT}">${inline(banner)}</p>`,
    `<div class="card" style="${SPACED};padding:24px ${personal ? '7%' : '24px'} 8px;border:1px solid ${light.border};border-radius:12px;background:${light.background}">`,
    personal
      ? personalHeading(heading, personal.from)
      : `<h1 style="${SPACED};font-size:24px;line-height:1.25">${inline(heading)}</h1>`,
    ...blocks.map((block) => block.html),
    '</div>',
    personal && `<p ${SMALL}>${WHAT_IT_IS} ${anchor(personal.aboutUrl, ABOUT)}</p>`,
    `<p ${SMALL}>${PROMISE}${stopUrl ? `<br>${anchor(stopUrl, stopLabel)}` : ''}</p>`,
    personal && link && addressToCopy('If the button does nothing,', link),
    '</div></body></html>',
  ];

  return {
    to,
    subject,
    text: `${text.filter(Boolean).join('\n\n')}\n`,
    html: html.filter(Boolean).join('\n'),
    fromName: senderName && `${oneLine(senderName)} via Sealpost`,
    messageId,
    headers: { 'Auto-Submitted': 'auto-generated', ...(stopUrl && { 'List-Unsubscribe': `<${stopUrl}>` }) },
  };
}
