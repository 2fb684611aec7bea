import { startWorld } from '../support/world';
import { addSampleFamily } from './sample-family';

const { PORT = '8080' } = process.env;
const world = await startWorld({ now: new Date(), mailboxPage: true, env: { PORT } });
const owner = await addSampleFamily(world);
const { publicUrl, mailboxUrl } = world.context.settings;

console.log(`
The Sealpost demo is running, in memory, with a sample family.

  App         ${publicUrl}
  Email       ${owner.email}
  Password    ${owner.password}
  Passphrase  ${owner.passphrase}

  Mailbox     ${mailboxUrl}

Its clock stands still. In the mailbox, jump to the next delivery: it is Maya's 18th birthday.
A jump of years ends your session in the app, so sign in again afterwards.

To play the rest of the story, follow these mails' links. Each page's code arrives in the mailbox.

  A death     As Jo and as Raj, confirm it. Then jump through Elena's 14 days to cancel.
  A deputy    Jo looks after deliveries to Leo. Give him an address of his own, and jump to his next birthday.
  A wedding   Raj is asked to "tell us when a day comes". Say that it has, and Maya gets her letter.

Press Ctrl+C to stop.`);
