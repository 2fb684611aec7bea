// Runs the real server for the phone tests, which cannot load it into their own imitation of a phone.
import { startWorld, type World } from '../../../e2e/support/world';

let world: World | undefined;

const commands = {
  async start(options) {
    world = await startWorld(options);
    return world.url;
  },
  close: () => world?.close(),
  async mails() {
    await world?.settle();
    return world?.mailbox.mails;
  },
  advanceTo: (instant) => world?.advanceTo(instant),
  advanceBy: (milliseconds) => world?.advanceBy(milliseconds),
};

process.on('message', async ({ id, command, argument }) => {
  try {
    process.send({ id, result: await commands[command](argument) });
  } catch (error) {
    process.send({ id, error: String(error) });
  }
});
process.on('disconnect', () => process.exit());
