// Both readers on the frozen copies: as they were made, as other programs pack them again, and after accidents.
import { hashRawSync } from '@node-rs/argon2';
import { blobSource, openSend, openVaultCopy, readCopy, readCopyFolder } from '@sealpost/client/copies';
import { sizeOf, zipParts } from '@sealpost/server/features/items/copies/zip-parts';
import { unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { closeSync, openSync, readFileSync, readSync, statSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { carriedStateSchema } from '../../packages/client/src/moving/state';
import { digest, readZip, runReader, sendFilesIn, unpackInto, vaultFilesIn } from '../support/copies';
import { root } from '../support/installation';
import { nodePlatform } from '../support/platform';
import { scratchFolder } from '../support/programs';
import known from './copies/1/known.json';

const [vault, sealed] = ['vault', 'sealed'].map((kind) =>
  readFileSync(join(import.meta.dirname, `copies/1/${kind}.zip`)),
);
const { recoveryWords, passphrase, sha256: files } = known;
const entries = unzipSync(vault);
const largest = Object.keys(entries).find((name) => entries[name].length > 200_000);
const text = (content: string) => new TextEncoder().encode(content);
const under = (top: string, slash = '/') =>
  Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [`${top}/${name}`.replaceAll('/', slash), bytes]),
  );

const scratch = scratchFolder();
const reader = join(scratch.path, 'read-copy.mjs');
const onDisk = join(scratch.path, 'copy.zip');
beforeAll(() => writeFileSync(reader, readFileSync(join(root, 'apps/recipient/dist/copy/read-copy.mjs'))));
afterAll(scratch.remove);

function byNode(zip: Uint8Array, typed = recoveryWords) {
  writeFileSync(onDisk, zip);
  return runReader(reader, onDisk, typed);
}
const byClient = async (zip: Uint8Array) => vaultFilesIn(await readZip(zip), { recoveryWords });
const andOverview = (saved: object) => ({ ...saved, 'People and packages.txt': expect.any(String) });
const { 'résumé 🎂.pdf': _, ...allButLargest } = files;

/** Each file deflated with its sizes after it, and a `._` twin of each. */
function asMacPacks(): Buffer {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [name, bytes] of Object.entries(under('Sealpost vault'))) {
    for (const [path, content] of [
      [name, bytes],
      [`__MACOSX/${name.replace(/[^/]+$/, '._$&')}`, text('Mac OS X')],
    ]) {
      const file = new ZipDeflate(path);
      zip.add(file);
      file.push(content, true);
    }
  }
  zip.end();
  return Buffer.concat(pieces);
}

function flipped(zip: Buffer, offset: number) {
  const damaged = Buffer.from(zip);
  damaged[offset] ^= 1;
  return damaged;
}

test('the whole vault opens by its passphrase, with what another server needs of it', async () => {
  const copy = await readZip(vault);
  expect(await vaultFilesIn(copy, { passphrase })).toEqual(files);
  const { contents } = await openVaultCopy(nodePlatform, copy, { recoveryWords });
  expect(carriedStateSchema.parse(contents.state).packages).toHaveLength(3);
  expect(() => openSend(copy, Object.values(known.slips)[0])).toThrow('open nothing in this copy');
});

test('the sealed copy opens a send at a time, in both readers', async () => {
  const copy = await readZip(sealed);
  const { 'Lily 5.txt': fifth, 'Lily 6.txt': _sixth, 'For Leo alone.txt': _leos, ...lastWords } = files;
  const slip = known.slips['For Lily, after Elena Rossi’s death'];
  expect(await sendFilesIn(copy, slip)).toEqual(lastWords);
  expect(
    await byNode(
      sealed,
      slip
        .split(' ')
        .map((word, at) => `${at + 1}. ${word.toUpperCase()}`)
        .join('\r\n'),
    ),
  ).toMatchObject({ status: 0 });
  expect((await byNode(sealed, slip)).files).toEqual({
    ...lastWords,
    'A note from Elena Rossi.txt': digest('Read this slowly.'),
  });
  expect((await byNode(sealed, known.slips['For Lily, on 6 September 2027'])).files).toEqual({
    'Lily 5.txt': fifth,
  });
  expect(await byNode(sealed, slip.replace(/ \w+/, ' tpyo'))).toMatchObject({
    status: 1,
    errors: expect.stringContaining('Word 2 is not spelt'),
    files: {},
  });
  await expect(openVaultCopy(nodePlatform, copy, { passphrase })).rejects.toMatchObject({
    fault: 'wrong-kind',
  });
});

const manifestAt = vault.indexOf('"encContents"') + 100;
const whole = {
  'as it was made': vault,
  'packed again by Windows': zipSync(under('Sealpost vault 2027-01-10', '\\')),
  'packed again by macOS': asMacPacks(),
  'under names that climb out of their folder': zipSync(under('../../etc'), { level: 0 }),
  'with its names in capitals': zipSync(
    Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [name.toUpperCase(), bytes])),
  ),
  'with a flipped bit in its first manifest': flipped(vault, manifestAt),
  'cut within its list of files': vault.subarray(0, -40),
};
test.for(Object.keys(whole))('a copy %s gives everything', async (name) => {
  expect(await byClient(whole[name])).toEqual(files);
  const { status, files: saved } = await byNode(whole[name]);
  expect([status, saved]).toEqual([0, andOverview(files)]);
});

test('an unpacked copy gives everything, and names a file that has gone', async () => {
  const folder = join(scratch.path, 'unpacked');
  unpackInto(folder, vault);
  expect((await runReader(reader, folder, recoveryWords)).files).toEqual(andOverview(files));
  const picked = Object.entries(entries).map(([path, bytes]) => ({
    path,
    source: blobSource(new Blob([bytes])),
  }));
  expect(await vaultFilesIn(await readCopyFolder(picked), { recoveryWords })).toEqual(files);
  const lacking = await readCopyFolder(picked.filter(({ path }) => path !== largest));
  expect(await vaultFilesIn(lacking, { recoveryWords })).toEqual({
    ...files,
    'résumé 🎂.pdf': 'item-missing',
  });
});

test.for([
  ['cut', vault.subarray(0, -100_000), 'item-cut', 'cut short'],
  ['damaged', flipped(vault, vault.length - 100_000), 'item-damaged', 'damaged'],
])('a %s copy says so, and gives all that is whole', async ([, zip, fault, cause]) => {
  expect(await byClient(zip)).toEqual({ ...files, 'résumé 🎂.pdf': fault });
  const { status, errors, files: saved } = await byNode(zip);
  expect([status, saved]).toEqual([1, andOverview(allButLargest)]);
  expect(errors).toMatch(new RegExp(`Not saved: "résumé 🎂.pdf"\\. .*${cause}`));
});

test('so does one that was packed again first', async () => {
  const mac = asMacPacks();
  expect(await byClient(mac.subarray(0, -100_000))).toEqual({ ...files, 'résumé 🎂.pdf': 'item-cut' });
  expect(await byClient(flipped(mac, mac.length - 100_000))).toEqual({
    ...files,
    'résumé 🎂.pdf': 'item-damaged',
  });
});

test('wherever a copy is cut, nothing wrong comes out of it', async () => {
  const headers = vault.indexOf('files/');
  for (let length = headers; length < vault.indexOf(largest) + 200; length += 37) {
    for (const [name, outcome] of Object.entries(await byClient(vault.subarray(0, length)))) {
      expect([files[name], 'item-cut'], `${name} at ${length}`).toContain(outcome);
    }
  }
});

const manifest = Buffer.from(entries['contents.json']).toString();
const unusable = {
  'not-a-copy': [
    [text('Dear Ana'), new Uint8Array(0), zipSync({ 'notes.txt': text('Dear Ana') })],
    'not a Sealpost copy',
  ],
  cut: [[vault.subarray(0, manifestAt)], 'cut short'],
  damaged: [
    [flipped(flipped(vault, manifestAt), vault.lastIndexOf('"encContents"') + 100)],
    'list of contents is damaged',
  ],
  'newer-format': [
    [zipSync({ 'contents.json': text(manifest.replace('"version":1', '"version":2')) })],
    'newer Sealpost',
  ],
  'several-copies': [
    [zipSync({ ...under('one'), 'two/contents.json': unzipSync(sealed)['contents.json'] })],
    'more than one copy',
  ],
};
test.for(Object.keys(unusable))('what cannot be opened is named: %s', async (fault) => {
  const [zips, cause] = unusable[fault];
  for (const zip of zips) {
    await expect(readZip(zip)).rejects.toMatchObject({ fault, message: expect.stringContaining(cause) });
    expect(await byNode(zip)).toMatchObject({ status: 1, errors: expect.stringContaining(cause), files: {} });
  }
});

test('a manifest that would unpack to gigabytes, or a flood of files, is refused unread', async () => {
  const bomb = Buffer.from(zipSync({ 'contents.json': new Uint8Array(1000) }));
  bomb.writeUInt32LE(3e9, bomb.indexOf('PK\x01\x02') + 24);
  await expect(readZip(bomb)).rejects.toMatchObject({ fault: 'too-large' });
  const flood = Array.from({ length: 20_001 }, (_, index) => ({ path: String(index), source: undefined }));
  await expect(readCopyFolder(flood)).rejects.toMatchObject({ fault: 'too-large' });
});

test('files that lie beyond 4 GiB are found by both readers', async () => {
  // The padding is a hole in the file, and takes no room on the disk.
  const padding = ['a', 'b'].map((name) => ({
    name,
    content: { sizeBytes: 2 ** 31 + 9, crc32: 0 },
  }));
  const own = Object.entries(entries).map(([name, content]) => ({ name, content }));
  const file = openSync(onDisk, 'w+');
  let offset = 0;
  for (const part of zipParts([...padding, ...own], new Date())) {
    if (part instanceof Uint8Array) writeSync(file, part, 0, part.length, offset);
    offset += sizeOf(part);
  }
  async function read(start: number, end: number) {
    const bytes = new Uint8Array(end - start);
    readSync(file, bytes, 0, bytes.length, start);
    return bytes;
  }
  const copy = await readCopy({ size: statSync(onDisk).size, read });
  expect([copy.isCut, await vaultFilesIn(copy, { recoveryWords })]).toEqual([false, files]);
  closeSync(file);
  const { errors, files: saved } = await runReader(reader, onDisk, recoveryWords);
  expect([errors.includes('cut short'), saved]).toEqual([false, andOverview(files)]);
});

test('the Node reader’s Argon2id gives the test vector of RFC 9106, and what another implementation gives', async () => {
  const { argon2id } = await import('../../apps/recipient/copy-kit/read-copy.mjs');
  const [password, salt, secret, data] = [32, 16, 8, 12].map((length, index) =>
    Buffer.alloc(length, index + 1),
  );
  const tag = argon2id(password, salt, { memoryKiB: 32, iterations: 3, parallelism: 4 }, secret, data);
  expect(tag.toString('hex')).toBe('0d640df58d78766c08c037a34a8b53c9d01ef0452d75b65eb52520e96b01e659');
  for (const [length, memoryKiB, iterations, parallelism] of [
    [12, 1100, 1, 1],
    [72, 2051, 2, 3],
    [300, 64, 4, 8],
  ]) {
    const typed = Buffer.alloc(length, 'pass');
    const options = { salt, memoryCost: memoryKiB, timeCost: iterations, parallelism, outputLen: 32 };
    expect(argon2id(typed, salt, { memoryKiB, iterations, parallelism })).toEqual(
      hashRawSync(typed, options),
    );
  }
});
