import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { inbox } from '../../../e2e/support/mail';
import { signUp, type OwnerOptions } from '../../../e2e/support/owner';

jest.mock('../../../e2e/support/platform', () => ({ nodePlatform: require('@/security/platform').platform }));

const server = connect(Number(process.env.SERVER_PROCESS_PORT), '127.0.0.1');
const waiting = new Map();
let lastId = 0;

function answer({ id, result, error }) {
  waiting.get(id)(error ? Promise.reject(new Error(error)) : result);
  waiting.delete(id);
}

createInterface(server).on('line', (line) => answer(JSON.parse(line)));
server.on('close', () => waiting.forEach((_, id) => answer({ id, error: 'The test server ended.' })));

const ask = (command, argument?) =>
  new Promise((resolve) => {
    waiting.set(++lastId, resolve);
    server.write(`${JSON.stringify({ id: lastId, command, argument })}\n`);
  });

afterAll(() => void server.end());

/** A fresh real server, in place of the last test's, with the browser tests' ways to make owners and read mail. */
export async function startWorld(options?) {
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
