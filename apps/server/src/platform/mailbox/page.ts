import { colours, type Colours } from '@sealpost/contract/colours';
import type { KeptMail } from './mailbox';

const escape = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const withLinks = (text: string) =>
  text
    .split(/(https?:\/\/[^\s<>"]+)/)
    .map(escape)
    .map((part, index) =>
      index % 2 ? `<a href="${part}" target="_blank" rel="noreferrer">${part}</a>` : part,
    )
    .join('');

const variablesOf = (table: Colours) =>
  `--ground: ${table.background}; --card: ${table.surface}; --border: ${table.border}; --text: ${table.text};
   --muted: ${table.muted}; --link: ${table.tones.primary.ink}; --soft: ${table.tones.primary.soft}; --fill: ${table.primaryFill};`;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; ${variablesOf(colours.light)} }
  @media (prefers-color-scheme: dark) { :root { ${variablesOf(colours.dark)} } }
  body { max-width: 45rem; margin: 0 auto; padding: 1rem; background: var(--ground); color: var(--text) }
  h1 { font-size: 1.4rem; margin: 0.5rem 0 } h2 { font-size: 1.1rem; margin: 0 }
  a, summary { color: var(--link) } small { color: var(--muted) }
  article, form { padding: 1rem; margin: 1rem 0; border-radius: 12px; overflow-wrap: anywhere }
  article { background: var(--card); border: 1px solid var(--border) }
  form { background: var(--soft) } form p { margin-top: 0 }
  pre { font: inherit; white-space: pre-wrap; margin-bottom: 0 }
  summary, button { cursor: pointer; min-height: 44px; align-content: center; font: inherit; font-weight: 600 }
  button { margin-top: 0.25rem; padding: 0 1rem; border: 0; border-radius: 8px; background: var(--fill); color: ${colours.light.onFill} }
  button:disabled { opacity: 0.5; cursor: default }
  iframe { width: 100%; height: 36rem; border: 1px solid var(--border); border-radius: 8px; box-sizing: border-box }`;

const moment = (instant: Date) => instant.toUTCString().replace('GMT', 'UTC');

const article = (mail: KeptMail) => `
  <article>
    <h2 dir="auto">${escape(mail.subject)}</h2>
    <small>To ${escape(mail.to)} · ${moment(mail.sentAt)}</small>
    <pre dir="auto">${withLinks(mail.text)}</pre>
    <details><summary>As a mail program shows it</summary>
      <iframe title="${escape(mail.subject)}" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${escape(mail.html.replace(/<head>|$/i, '$&<base target="_blank">'))}"></iframe>
    </details>
  </article>`;

export interface ClockView {
  now: Date;
  nextDeliveryAt: Date | null;
}

const clockForm = ({ now, nextDeliveryAt }: ClockView) => `
  <form method="post" action="/next-delivery">
    <p>This server’s clock stands at <b>${moment(now)}</b>.
      ${nextDeliveryAt ? `The next delivery, or step towards one, is on <b>${moment(nextDeliveryAt)}</b>.` : 'No delivery is scheduled.'}</p>
    <button ${nextDeliveryAt ? '' : 'disabled'}>Jump to the next delivery</button>
    <button formaction="/two-weeks">Jump two weeks</button>
  </form>`;

export const mailboxPage = (mails: KeptMail[], clock?: ClockView) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sealpost mailbox</title><style>${STYLE}</style>
  <main>
    <h1>Mailbox</h1>
    <p>This server sends no real mail. What it would have sent is here, newest first. <a href="/">Check for new mail</a></p>
    ${clock ? clockForm(clock) : ''}
    ${mails.map(article).join('') || '<article>No mail yet. Sign up in the app, and your code will arrive here.</article>'}
  </main>
</html>`;
