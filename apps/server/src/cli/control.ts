import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { replaceFile } from '../platform/disk';
import type { Context } from '../platform/context';
import { carriesToken } from '../platform/http/bearer';
import type { Say } from '../platform/operations/report';
import { OperatorError, plainMessage } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { runTask, type TaskCall } from './tasks';

// Only one process can open the embedded database. While a server has it, commands ask that server to do their work,
// on a loopback port, with a token that only a reader of the data folder has.

type Message = { line: string } | { failed: string } | { done: true };

const controlPath = ({ dataDir }: Settings) => join(dataDir, 'control.json');

export async function acceptTasks(context: Context) {
  const token = randomBytes(32).toString('hex');
  const server = createServer(async (incoming, response) => {
    if (!carriesToken(incoming.headers, token)) return void response.writeHead(401).end();
    const send = (message: Message) => response.write(`${JSON.stringify(message)}\n`);
    try {
      await runTask(context, (await json(incoming)) as TaskCall, (line) => send({ line }));
      send({ done: true });
    } catch (err) {
      const message = plainMessage(err);
      if (!message) context.log.error({ err }, 'command failed');
      send({ failed: message ?? 'The command failed. The server’s log says why.' });
    }
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await replaceFile(controlPath(context.settings), JSON.stringify({ port, token }));
}

/** False if no server answers, which means that something else has the folder. */
export async function askServer(settings: Settings, call: TaskCall, say: Say): Promise<boolean> {
  const response = await readFile(controlPath(settings), 'utf8')
    .then(async (text) => {
      const { port, token }: { port: number; token: string } = JSON.parse(text);
      const headers = { authorization: `Bearer ${token}` };
      const outgoing = request({ host: '127.0.0.1', port, method: 'POST', headers, agent: false });
      return (await once(outgoing.end(JSON.stringify(call)), 'response'))[0];
    })
    .catch(() => undefined);
  if (response?.statusCode !== 200) return false;
  if (call.task === 'check')
    say('A server has this vault open, so these are the settings that it was started with.');
  for await (const line of createInterface({ input: response })) {
    const message: Message = JSON.parse(line);
    if ('done' in message) return true;
    if ('failed' in message) throw new OperatorError(message.failed);
    say(message.line);
  }
  throw new OperatorError('The server stopped before the command had finished.');
}
