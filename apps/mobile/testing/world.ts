import { fork } from 'node:child_process';
import path from 'node:path';
import { inbox } from '../../../e2e/support/mail';
import { signUp, type OwnerOptions } from '../../../e2e/support/owner';

jest.mock('../../../e2e/support/platform', () => ({ nodePlatform: require('@/security/platform').platform }));

const server = fork(path.join(__dirname, 'server-process.mts'), { execArgv: ['--import', 'tsx'] });
const waiting = new Map();
let lastId = 0;
let started = false;

function answer({ id, result, error }) {
  waiting.get(id)(error ? Promise.reject(new Error(error)) : result);
  waiting.delete(id);
}

server.on('message', answer);
server.on('exit', () => waiting.forEach((_, id) => answer({ id, error: 'The test server ended.' })));

const ask = (command, argument?) =>
  new Promise((resolve) => {
    waiting.set(++lastId, resolve);
    server.send({ id: lastId, command, argument });
  });

afterAll(() => server.disconnect());

/** A fresh real server, in place of the last test's, with the browser tests' ways to make owners and read mail. */
export async function startWorld(options?) {
  if (started) await ask('close');
  started = true;
  const url = await ask('start', options);
  const mail = inbox(() => ask('mails'));
  return {
    url,
    ...mail,
    newOwner: (owner?: OwnerOptions) => signUp(url, mail, owner),
    advanceTo: (instant: string) => ask('advanceTo', instant),
    advanceBy: (milliseconds: number) => ask('advanceBy', milliseconds),
  };
}
