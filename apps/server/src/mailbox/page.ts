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

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 46rem; margin: 0 auto; padding: 1rem }
  h1 { margin-bottom: 0 } h2 { font-size: 1.1rem; margin: 0 }
  article, form { border: 1px solid #8886; border-radius: 12px; padding: 1rem; margin: 1rem 0; overflow-wrap: anywhere }
  pre { font: inherit; white-space: pre-wrap; margin-bottom: 0 }
  summary, button { cursor: pointer; min-height: 44px; align-content: center; font: inherit }
  button { padding: 0 1rem } form p { margin-top: 0 }
  iframe { width: 100%; height: 36rem; border: 0; background: white }`;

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
      ${nextDeliveryAt ? `The next delivery is due on <b>${moment(nextDeliveryAt)}</b>.` : 'No delivery is scheduled.'}</p>
    <button ${nextDeliveryAt ? '' : 'disabled'}>Jump to the next delivery</button>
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
