import { createApi, fetchSealedVault, signInWithPassword, unlockVault } from '@sealpost/client';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, constants } from 'node:zlib';
import { expect, test } from '../support/api-test';
import { clockShift } from '../support/clock-shift';
import { problemsOf } from '../support/damage';
import { nodePlatform } from '../support/platform';
import { openAs } from '../support/recipient';
import { HOUR } from '../support/world';

// Each folder is a data folder and its keys, as that release's own command left them, packed with tar and Brotli.
// It has two packages due at `dueAt` (one with key cards), one that awaits a tap, a mailed link and a queued one.

const folders = join(import.meta.dirname, 'folders');
const ITEMS = [
  { title: 'For your eighteenth', text: 'You were worth the wait. 🎂' },
  { fileName: 'résumé.bin', bytes: Uint8Array.from({ length: 256 }, (_, byte) => byte) },
];

function unpack(archive: string, into: string): void {
  const params = { [constants.BROTLI_DECODER_PARAM_LARGE_WINDOW]: 1 };
  execFileSync('tar', ['-xf', '-'], {
    cwd: into,
    input: brotliDecompressSync(readFileSync(archive), { params }),
  });
}

// If this fails, real vaults would fail too: mend the code or add a migration, and leave the stored folder as it is.
test.for(readdirSync(folders))(
  'a data folder of release %s starts in place, and delivers',
  async (release, { site }) => {
    const known = JSON.parse(readFileSync(join(folders, release, 'known.json'), 'utf8'));
    unpack(join(folders, release, 'data-and-keys.tar.br'), site.folder);
    // Whatever year it is, the server starts an hour after the packages fell due.
    const clock = clockShift(site.folder);
    clock.set(Date.parse(known.dueAt) + HOUR - Date.now());
    await site.serve(clock.env);

    const opened = async (address: string, keyCard?: string) =>
      openAs(site.smtp, address, await site.smtp.linkTo(address), keyCard);
    expect(await opened('ana@example.com')).toMatchObject({ name: 'Link only', items: ITEMS });
    expect(await opened('ben@example.com', known.keyCard)).toMatchObject({ note: '', items: ITEMS });
    expect(await opened('eli@example.com')).toMatchObject({ name: 'Queued', items: ITEMS });
    expect(await openAs(site.smtp, 'dev@example.com', site.url + known.mailedLink)).toMatchObject({
      items: ITEMS,
    });
    expect(await site.smtp.mailTo('cleo@example.com')).toEqual([]);

    const { token } = await signInWithPassword(createApi({ baseUrl: site.url }), known.email, known.password);
    const connection = { api: createApi({ baseUrl: site.url, token }), platform: nodePlatform };
    const vault = await unlockVault(connection, await fetchSealedVault(connection.api), {
      passphrase: known.passphrase,
    });
    await vault.refresh();
    const [awaitsTap] = vault.contents.packages.filter(({ name }) => name === 'On my tap');
    await vault.packages.approve(awaitsTap, { sendAtOnce: true });
    expect(await opened('cleo@example.com')).toMatchObject({ items: ITEMS });

    expect(await site.mustRun(['check'], clock.env)).toMatch('2 blobs, none missing or damaged');
    expect(await problemsOf(site)).toBe('200');
  },
);
