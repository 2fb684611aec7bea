import { chownSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { freePort } from '../support/free-port';
import { mustRun, scratchFolder, startProgram, type Program } from '../support/programs';
import { isRoot, programPath } from './find';

export const NOBODY = 65534;

export async function query<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  return (await client.query<Row>(text).finally(() => client.end())).rows;
}

/** A PostgreSQL of its own on loopback, with the default settings, so commits are synced. */
export async function startPostgres() {
  const initdb = await programPath('initdb', 'postgresql');
  const folder = scratchFolder();
  // PostgreSQL refuses to run as root.
  if (isRoot) chownSync(folder.path, NOBODY, NOBODY);
  const options = { cwd: folder.path, ...(isRoot && { uid: NOBODY, gid: NOBODY }) };
  const data = join(folder.path, 'data');
  await mustRun(
    initdb,
    ['-D', data, '-U', 'sealpost', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const port = await freePort();
  const url = `postgres://sealpost@127.0.0.1:${port}/postgres`;
  let server: Program;

  async function start() {
    const args = ['-D', data, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
    server = startProgram(join(dirname(initdb), 'postgres'), args, options);
    await server.ready(() => query(url, 'select 1'));
  }
  /** An immediate shutdown: no checkpoint, and recovery from the log at the next start. */
  const crash = () => server.stop('SIGQUIT');

  await start();
  return { url, start, crash, close: () => crash().then(folder.remove) };
}
