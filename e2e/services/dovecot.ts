import { ImapFlow } from 'imapflow';
import { chmodSync, chownSync, mkdirSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../support/free-port';
import { mustRun, scratchFolder, startProgram } from '../support/programs';
import { isRoot, programPath } from './find';
import { NOBODY } from './postgres';

/** A Dovecot 2.3 of its own on loopback, with one mailbox. */
export async function startDovecot() {
  const { path, remove } = scratchFolder();
  const port = await freePort();
  const auth = { user: 'post', pass: 'p@ss/word' };
  const ids = isRoot ? { uid: NOBODY, gid: NOBODY } : userInfo();
  const nameOf = async (flag: string) => (await mustRun('id', [flag, String(ids.uid)])).trim();
  const [user, group] = [await nameOf('-un'), await nameOf('-gn')];
  chmodSync(path, 0o755);
  mkdirSync(join(path, 'mail'));
  for (const folder of [path, join(path, 'mail')]) chownSync(folder, ids.uid, ids.gid);
  const settings = `protocols = imap
listen = 127.0.0.1
base_dir = ${path}/run
state_dir = ${path}/state
log_path = ${path}/log
ssl = no
auth_failure_delay = 0
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${user}
mail_location = maildir:${path}/mail
passdb {
  driver = static
  args = password=${auth.pass}
}
userdb {
  driver = static
  args = uid=${ids.uid} gid=${ids.gid} home=${path}/mail
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = 0
  }
}
`;
  writeFileSync(join(path, 'dovecot.conf'), settings);
  const server = startProgram(
    await programPath('dovecot', 'dovecot-imapd'),
    ['-F', '-c', join(path, 'dovecot.conf')],
    { uid: ids.uid, gid: ids.gid },
  );

  async function withInbox<T>(work: (client: ImapFlow) => Promise<T>): Promise<T> {
    const client = new ImapFlow({ host: '127.0.0.1', port, secure: false, auth, logger: false });
    await client.on('error', () => undefined).connect();
    await client.mailboxOpen('INBOX');
    return work(client).finally(() => client.logout());
  }
  await server.ready(() => withInbox(async () => true));
  return {
    url: `imap://${auth.user}:${encodeURIComponent(auth.pass)}@127.0.0.1:${port}`,
    deliver: (mail: string) => withInbox((client) => client.append('INBOX', mail.replace(/\r?\n/g, '\r\n'))),
    unread: () => withInbox((client) => client.search({ seen: false })),
    close: () => server.stop().then(remove),
  };
}
