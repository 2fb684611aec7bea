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

  Check-ins   On the way to that birthday Elena is asked "Still there?", and then Jo and Raj to look in on her.
  A death     As Jo and as Raj, confirm it. Then jump two weeks, in which Elena could cancel.
  A deputy    As Jo, from a mail about Leo, give him an address of his own. Jump two weeks, then on to his birthday.
  A wedding   As Raj, say that Maya's day has come. If the page offers to email you the link for that, take it.

Press Ctrl+C to stop.`);
