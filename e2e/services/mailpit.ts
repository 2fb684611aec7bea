import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from '../support/free-port';
import { inbox } from '../support/mail';
import { mustRun, scratchFolder, startProgram } from '../support/programs';
import { programPath } from './find';

/** The mail that a Mailpit has taken from one sender. */
export function mailpitInbox(apiUrl: string, from: string) {
  const ask = async <Answer>(path: string) =>
    (await (await fetch(`${apiUrl}/api/v1/${path}`)).json()) as Answer;
  return inbox(async () => {
    const { messages } = await ask<{
      messages: { ID: string; To: [{ Address: string }]; Subject: string }[];
    }>(`search?query=from:${from}`);
    return Promise.all(
      messages.reverse().map(async ({ ID, To, Subject }) => ({
        to: To[0].Address,
        subject: Subject,
        text: (await ask<{ Text: string }>(`message/${ID}`)).Text,
      })),
    );
  });
}

/** A Mailpit of its own on loopback that, like a real provider, takes mail only under TLS and with a password. */
export async function startMailpit() {
  const folder = scratchFolder();
  const options = { cwd: folder.path };
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -keyout key.pem -out cert.pem -subj /CN=localhost';
  await mustRun('openssl', [...request.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], options);
  const password = 'p@ss/word';
  writeFileSync(join(folder.path, 'logins'), `sealpost:${password}\n`);
  const [smtp, api] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const args = [
    `--smtp ${smtp} --listen ${api} --database mail.db --max 0 --disable-version-check --smtp-disable-rdns`,
    '--smtp-tls-cert cert.pem --smtp-tls-key key.pem --smtp-require-tls --smtp-auth-file logins',
  ];
  const server = startProgram(await programPath('mailpit', 'mailpit'), args.join(' ').split(' '), options);
  await server.ready(async () => (await fetch(`http://${api}/readyz`)).ok);
  return {
    smtpUrl: `smtps://sealpost:${encodeURIComponent(password)}@${smtp}`,
    apiUrl: `http://${api}`,
    certificate: join(folder.path, 'cert.pem'),
    close: () => server.stop('SIGKILL').then(folder.remove),
  };
}
