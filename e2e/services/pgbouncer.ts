import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from '../support/free-port';
import { scratchFolder, startProgram } from '../support/programs';
import { isRoot, programPath } from './find';
import { NOBODY, query } from './postgres';

/** A PgBouncer in transaction mode before one database, as hosted PostgreSQL commonly has it. */
export async function startPgBouncer(databaseUrl: string) {
  const folder = scratchFolder();
  chmodSync(folder.path, 0o755);
  const url = new URL(databaseUrl);
  const port = await freePort();
  const settings = `[databases]
* = host=${url.hostname} port=${url.port} user=${url.username}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = transaction
server_round_robin = 1
default_pool_size = 5
`;
  writeFileSync(join(folder.path, 'pgbouncer.ini'), settings);
  const server = startProgram(await programPath('pgbouncer', 'pgbouncer'), ['pgbouncer.ini'], {
    cwd: folder.path,
    ...(isRoot && { uid: NOBODY, gid: NOBODY }),
  });
  url.port = String(port);
  await server.ready(() => query(url.href, 'select 1'));
  return { url: url.href, close: () => server.stop('SIGKILL').then(folder.remove) };
}
