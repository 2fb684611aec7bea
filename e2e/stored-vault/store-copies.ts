import { KIT_NAMES } from '@sealpost/contract/copy-files';
import { zipParts } from '@sealpost/server/features/items/copies/zip-parts';
import { unzipSync } from 'fflate';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { COPY_VERSION } from '../../packages/client/src/copies/format';
import { fillForCopy, zipOfCopy } from '../support/copies';
import { startWorld } from '../support/world';

// Writes a copy of each kind into copies/<format version>. Run it when the format gets a new version, and never again.

const folder = join(import.meta.dirname, 'copies', String(COPY_VERSION));
mkdirSync(folder, { recursive: true });
const world = await startWorld();
const owner = await world.newOwner();
const { files, lily } = await fillForCopy(owner);
const vault = await owner.vault.copies.prepareVaultCopy();
const sealed = await owner.vault.copies.prepareSealedCopy(lily.id);

for (const [kind, prepared] of Object.entries({ vault, sealed })) {
  // The readers are built from this source, and would be nine tenths of the sample.
  const kept = Object.entries(unzipSync(await zipOfCopy(prepared)))
    .filter(([name]) => !KIT_NAMES.includes(name))
    .map(([name, content]) => ({ name, content: new Uint8Array(content) }));
  const parts = zipParts(kept, new Date(prepared.madeAt));
  writeFileSync(join(folder, `${kind}.zip`), Buffer.concat(parts));
}
const known = {
  passphrase: owner.passphrase,
  recoveryWords: owner.recoveryWords.join(' '),
  slips: Object.fromEntries(sealed.slips.map(({ label, qr }) => [label, qr])),
  sha256: files,
};
writeFileSync(join(folder, 'known.json'), `${JSON.stringify(known, null, 2)}\n`);
await world.close();
