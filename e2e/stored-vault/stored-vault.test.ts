import { createApi, fetchSealedVault, signInWithPassword, unlockVault } from '@sealpost/client';
import { visitTrusted } from '@sealpost/client/roles';
import { endHold } from '@sealpost/server/platform/operations/hold';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { nodePlatform } from '../support/platform';
import { openDelivery } from '../support/recipient';
import { startWorld } from '../support/world';

const vaults = join(import.meta.dirname, 'vaults');
const ITEMS = [
  { title: 'For your eighteenth', text: 'You were worth the wait. 🎂' },
  { fileName: 'résumé.bin', bytes: Uint8Array.from({ length: 256 }, (_, byte) => byte) },
];

// If this fails, real vaults would fail too: mend the code or add a migration, and leave the stored vault as it is.
test.each(readdirSync(vaults))('a vault written by release %s opens, and delivers', async (release) => {
  const known = JSON.parse(readFileSync(join(vaults, release, 'known.json'), 'utf8'));
  const world = await startWorld({ now: '2027-01-11', keys: known.keys, restoreFrom: join(vaults, release) });
  onTestFinished(world.close);

  const { token } = await signInWithPassword(createApi({ baseUrl: world.url }), known.email, known.password);
  const connection = { api: createApi({ baseUrl: world.url, token }), platform: nodePlatform };
  for (const key of [{ passphrase: known.passphrase }, { recoveryWords: known.recoveryWords.join(' ') }]) {
    const { contents } = await unlockVault(connection, await fetchSealedVault(connection.api), key);
    expect(contents.packages.map(({ name }) => name).sort()).toEqual(['Eighteen', 'If I die', 'Today']);
  }
  expect((await visitTrusted(world.url + known.verifierPath)).senderName).toBe('Elena Rossi');

  const newest = async () => openDelivery(world, await world.linkTo(known.recipient));
  await endHold(world.context.db);
  expect(await newest()).toMatchObject({ name: 'Today', items: ITEMS });
  await world.advanceTo('2045-03-14T09:00:00Z');
  expect(await newest()).toMatchObject({ name: 'Eighteen', items: ITEMS });
});
