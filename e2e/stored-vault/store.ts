import { allOf, deathCondition } from '@sealpost/conditions';
import { backUp } from '@sealpost/server/workflows/backups/back-up';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { on } from '../support/sending';
import { startWorld } from '../support/world';

// Writes this release's vault into vaults/<version>. Run it when a release is made, and never for that version again.

const folder = join(import.meta.dirname, 'vaults', version);
const world = await startWorld();
const owner = await world.newOwner();
const ana = await owner.addPerson('Ana', { isVerifier: true });
const letter = await owner.addMessage('For your eighteenth', 'You were worth the wait. 🎂');
const file = await owner.addFile(
  'résumé.bin',
  Uint8Array.from({ length: 256 }, (_, byte) => byte),
);
const holding = { recipientIds: [ana.id], itemIds: [letter.id, file.id] };
await owner.activatePackage({ ...holding, name: 'Eighteen', conditionTree: allOf(on('2045-03-14')) });
const death = deathCondition({ verifierIds: [ana.id], quorum: 1, waitingDays: 14 });
await owner.activatePackage({ ...holding, name: 'If I die', conditionTree: allOf(death) });
const verifierPath = new URL(await world.linkTo(ana.email ?? '', 'v')).pathname;

// A delivery whose mail is still in the queue.
world.mailbox.unreachable = true;
await owner.activatePackage({ ...holding, name: 'Today' });
await world.settle();

rmSync(folder, { recursive: true, force: true });
await backUp(world.context, folder, { withBlobs: true }, console.log);
const { email, password, passphrase, recoveryWords } = owner;
const known = {
  keys: world.keys,
  email,
  password,
  passphrase,
  recoveryWords,
  recipient: ana.email,
  verifierPath,
};
writeFileSync(join(folder, 'known.json'), `${JSON.stringify(known, null, 2)}\n`);
await world.close();
console.log(`Wrote ${folder}`);
