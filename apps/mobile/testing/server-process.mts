// Runs real servers for the phone tests, which cannot load one into their own imitation of a phone.
// Each test file connects to this process, and has one server at a time for as long as it stays.
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { World } from '../../../e2e/support/world';

// Loaded while the first tests load the app.
const worlds = import('../../../e2e/support/world');

function attend(socket: Socket) {
  let world: World | undefined;

  const commands = {
    async start(options) {
      await world?.close();
      world = await (await worlds).startWorld(options);
      return world.url;
    },
    async mails() {
      await world?.settle();
      return world?.mailbox.mails;
    },
    advanceTo: (instant) => world?.advanceTo(instant),
    advanceBy: (milliseconds) => world?.advanceBy(milliseconds),
  };

  createInterface(socket)
    .on('error', () => undefined)
    .on('line', async (line) => {
      const { id, command, argument } = JSON.parse(line);
      const answer = await Promise.resolve(commands[command](argument)).then(
        (result) => ({ id, result }),
        (error) => ({ id, error: String(error) }),
      );
      socket.write(`${JSON.stringify(answer)}\n`);
    });
  socket.on('error', () => undefined).on('close', () => world?.close());
}

const listener = createServer(attend).listen(0, '127.0.0.1', () =>
  process.send((listener.address() as AddressInfo).port),
);
process.on('disconnect', () => process.exit());
