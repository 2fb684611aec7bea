import type { Item, OpenedCopy, OpenVault } from '@sealpost/client';
import { blobSource, openVaultCopy, readCopy } from '@sealpost/client/copies';
import { type Bytes, joinPieces } from '@sealpost/sealing';
import { memoryDevice } from './memory-device';
import type { Owner } from './owner';
import { nodePlatform } from './platform';

/** Download everything, as the app does it. */
export async function zipOfVault(vault: OpenVault): Promise<Bytes> {
  const prepared = await vault.copies.prepareVaultCopy();
  const zip = await joinPieces(prepared.pieces());
  await vault.moving.noteVaultCopy(prepared);
  return zip;
}

/** By the recovery words, which need no hashing. */
export async function opened(
  zip: Bytes,
  { recoveryWords }: Pick<Owner, 'recoveryWords'>,
): Promise<OpenedCopy> {
  const copy = await readCopy(blobSource(new Blob([zip])));
  return { copy, ...(await openVaultCopy(nodePlatform, copy, { recoveryWords: recoveryWords.join(' ') })) };
}

export const copyOfVault = async (owner: Owner) => opened(await zipOfVault(owner.vault), owner);

interface Options {
  without?: Item[];
  /** Return true to cut the move short there. */
  stopAt?(step: 'items' | 'plans', share: number): boolean;
}

/** Gives the items that could not be read. */
export function bringIn({ vault }: Owner, copy: OpenedCopy, { without, stopAt }: Options = {}) {
  const stopping = new AbortController();
  return vault.moving.inspect(copy).bringIn({
    staging: memoryDevice(nodePlatform.aes).staging,
    signal: stopping.signal,
    without,
    onProgress: (step, share) => void (stopAt?.(step, share) && stopping.abort()),
  });
}

export function reviewOf({ vault }: Owner) {
  const review = vault.moving.review();
  if (!review) throw new Error('No vault waits to be resumed.');
  return review;
}

/** The review's one action, with what it has ticked by itself. */
export const resumeSuggested = (owner: Owner) =>
  owner.vault.moving.resume(reviewOf(owner).packages.filter(({ isSuggested }) => isSuggested));

/** Ids change in a move, and names don't. */
export function named<Row extends { name: string }>(rows: Row[], name: string): Row {
  const found = rows.find((row) => row.name === name);
  if (!found) throw new Error(`Nothing is called ${name}.`);
  return found;
}
