import type { PreparedCopy } from '@sealpost/client';
import {
  itemOpener,
  openSend,
  openVaultCopy,
  readCopy,
  type Copy,
  type OpenedItem,
} from '@sealpost/client/copies';
import { allOf, deathCondition } from '@sealpost/conditions';
import { KIT_NAMES } from '@sealpost/contract/copy-files';
import { CHUNK_BYTES, joinPieces, unwrapKey } from '@sealpost/sealing';
import { Unzip, unzipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  appendFileSync,
  createReadStream,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Owner } from './owner';
import { birthdaysOf, planFor } from './planners';
import { scratchFolder } from './programs';
import { rememberingPlatform } from './remembered-keys';

export const digest = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');

/** The same for the same seed, and no easier to compress than a photo. */
export const noise = (seed: string, length: number) =>
  createHash('shake256', { outputLength: length }).update(seed).digest();

/** By the name that it must be saved under: the name that it was added with, and its size. */
const AWKWARD_FILES: Record<string, [string, number]> = {
  'empty.bin': ['empty.bin', 0],
  'サンプル.txt': ['サンプル.txt', 1],
  'a.txt': ['../../a.txt', 20],
  'résumé 🎂.pdf': ['résumé 🎂.pdf', CHUNK_BYTES + 1],
};

/** A vault with a planner and a package that waits on death for Lily, and a letter for Leo. `files` is all it holds. */
export async function fillForCopy(owner: Owner) {
  const files: Record<string, string> = {};
  const addLetter = (title: string, text: string) => {
    files[`${title}.txt`] = digest(text);
    return owner.addMessage(title, text);
  };
  const papers = [];
  for (const [savedAs, [name, length]] of Object.entries(AWKWARD_FILES)) {
    files[savedAs] = digest(noise(name, length));
    papers.push(await owner.addFile(name, noise(name, length)));
  }
  const raj = await owner.addPerson('Raj', { isVerifier: true });
  const lily = await owner.addPerson('Lily', { birthDate: '2022-09-06' });
  const leo = await owner.addPerson('Leo');
  const { planner, letters } = await planFor(owner, lily, [5, 6], [birthdaysOf(lily, 5, 21)]);
  for (const { title } of letters) files[`${title}.txt`] = digest('With all my love.');
  const conditionTree = allOf(deathCondition({ verifierIds: [raj.id], quorum: 1, waitingDays: 14 }));
  const farewell = await addLetter('Farewell', 'Be kind. <b>Always</b>.\nمع حبي');
  const lastWords = await owner.activatePackage({
    name: 'When I am gone',
    note: 'Read this slowly.',
    itemIds: [farewell, ...papers].map(({ id }) => id),
    recipientIds: [lily.id],
    conditionTree,
  });
  const forLeo = await addLetter('For Leo alone', 'The key is under the pot.');
  await owner.activatePackage({ name: 'Leo’s', itemIds: [forLeo.id], recipientIds: [leo.id], conditionTree });
  return { files, lily, leo, planner, letters, lastWords, farewell, papers, forLeo };
}

/** As the web app does it: one plain download, and the server's word on how it ended. */
export async function zipOfCopy({ url, untilSent }: PreparedCopy) {
  const zip = fetch(url).then((response) => response.arrayBuffer());
  await zip.catch(() => undefined);
  await untilSent();
  return new Uint8Array(await zip);
}

export const readZip = (zip: Uint8Array) =>
  readCopy({ size: zip.length, read: async (start, end) => new Uint8Array(zip.subarray(start, end)) });

/** Each item's digest by its file name, or what is wrong with it. */
async function outcomes(items: OpenedItem[]): Promise<Record<string, string>> {
  const outcomeOf = (item: OpenedItem) => joinPieces(item.read()).then(digest, ({ fault }) => fault);
  return Object.fromEntries(
    await Promise.all(items.map(async (item) => [item.fileName, await outcomeOf(item)])),
  );
}

export async function vaultItemsIn(copy: Copy, secret: Parameters<typeof openVaultCopy>[2]) {
  const { masterKey, contents } = await openVaultCopy(rememberingPlatform, copy, secret);
  const open = itemOpener(rememberingPlatform.aes, copy);
  return contents.items.map((item) =>
    open(item, () => unwrapKey(masterKey, 'item-key', item.id, item.wrappedItemKey)),
  );
}

export const vaultFilesIn = async (...how: Parameters<typeof vaultItemsIn>) =>
  outcomes(await vaultItemsIn(...how));

export function sendFilesIn(copy: Copy, words: string) {
  const open = itemOpener(rememberingPlatform.aes, copy);
  return outcomes(openSend(copy, words).items.map((item) => open(item, () => item.itemKey)));
}

/** Writes the copy into a folder as `copy.zip`, and unpacks the files that a person would take out of it. */
export async function saveCopy(prepared: PreparedCopy, folder: string) {
  const zip = join(folder, 'copy.zip');
  await writeFile(zip, prepared.pieces());
  // The files of the kit come early, so even a huge copy need not be read through.
  const unzip = new Unzip((file) => {
    if (!KIT_NAMES.includes(file.name)) return;
    file.ondata = (_, bytes) => appendFileSync(join(folder, file.name), bytes);
    file.start();
  });
  for await (const piece of createReadStream(zip, { end: 16 * 1024 * 1024 })) unzip.push(piece);
  return { zip, page: pathToFileURL(join(folder, 'Open.html')).href, reader: join(folder, 'read-copy.mjs') };
}

export function unpackInto(folder: string, zip: Uint8Array) {
  mkdirSync(join(folder, 'files'), { recursive: true });
  for (const [name, bytes] of Object.entries(unzipSync(zip))) writeFileSync(join(folder, name), bytes);
}

export const digestsInZip = (zip: Uint8Array): Record<string, string> =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, digest(bytes)]));

export const digestsIn = (folder: string): Record<string, string> =>
  Object.fromEntries(readdirSync(folder).map((name) => [name, digest(readFileSync(join(folder, name)))]));

/** Runs a copy's reader as a stranger would, from a folder that has no node_modules above it. */
export function runReader(reader: string, copy: string, typed: string) {
  const out = scratchFolder();
  return new Promise<{ status: unknown; errors: string; files: Record<string, string> }>((resolve) => {
    const child = execFile(process.execPath, [reader, copy, out.path], { env: {} }, (error, _, errors) =>
      resolve({ status: error?.code ?? 0, errors, files: digestsIn(out.path) }),
    );
    // The reader ends without asking if it cannot read the copy.
    child.stdin?.on('error', () => undefined).end(`${typed}\n`);
  }).finally(out.remove);
}
