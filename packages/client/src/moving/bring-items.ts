// Each item is opened, which proves it whole, and sealed again under its new id.
import { clockAt } from '@sealpost/conditions';
import { isRefusal, routes, type UploadState } from '@sealpost/contract';
import {
  type Bytes,
  movedSalt,
  newId,
  openFile,
  openThumbnail,
  randomKey,
  sealFile,
  SealingError,
} from '@sealpost/sealing';
import pLimit from 'p-limit';
import { CopyError } from '../copies/errors';
import { itemActions } from '../items/actions';
import type { Staging } from '../items/device';
import { sealFirstLine } from '../items/first-lines';
import { intoParts } from '../items/staged-parts';
import { thumbnailActions } from '../items/thumbnails';
import { type Item, itemKeyOf } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import type { OldVault } from './old-vault';

export interface Transfer {
  staging: Staging;
  signal: AbortSignal;
}

async function* after(skipped: number, pieces: AsyncIterable<Bytes>) {
  let left = skipped;
  for await (const piece of pieces) {
    if (left < piece.length) yield left > 0 ? piece.slice(left) : piece;
    left = Math.max(0, left - piece.length);
  }
}

/** A phone can post only from a file, so each part passes through the device's staging. */
async function postPart(
  { api }: VaultSession,
  { staging, signal }: Transfer,
  { item: { id, versionId }, receivedBytes: offset }: UploadState,
  chunks: Bytes[],
): Promise<UploadState> {
  const stagedAs = newId();
  try {
    await staging.write(stagedAs, 0, chunks);
    const post = (await staging.partAt(stagedAs, 0)).post(signal, () => undefined);
    return await api.postWith(
      routes.uploadChunk,
      { params: { id }, query: { versionId, offset } },
      post,
      signal,
    );
  } finally {
    await staging.remove(stagedAs);
  }
}

/** A letter that carries no day would otherwise be dated by its arrival here. */
const writtenOnOf = ({ contents }: VaultSession, { type, meta, createdAt }: Item) =>
  type === 'message'
    ? (meta.writtenOn ?? clockAt(new Date(createdAt), contents.account.timeZone ?? 'UTC').date)
    : undefined;

async function bringItem(
  session: VaultSession,
  old: OldVault,
  item: Item,
  transfer: Transfer,
  onBytes: (receivedBytes: number) => void,
): Promise<void> {
  const { aes } = session.platform;
  const items = itemActions(session);
  const [itemId, versionId] = [old.newItemId(item.id), old.newId(`${item.versionId}/version`)];
  const details = {
    ...item.meta,
    type: item.type,
    title: item.title,
    plainBytes: item.plainBytes,
    writtenOn: writtenOnOf(session, item),
  };
  const newKey = randomKey();
  const { item: row } = items.prepare(details, { itemId, versionId, itemKey: newKey });
  const encFirstLine = item.firstLine ? sealFirstLine(newKey, versionId, item.firstLine) : undefined;
  let state = await items.reserve({ item: { ...row, encFirstLine } });
  if (state.item.uploaded) return onBytes(item.sizeBytes);
  // An earlier try, or another device, may have begun it under another key.
  const itemKey = itemKeyOf(session.masterKey, state.item);
  const oldBinding = { itemKey: itemKeyOf(old.masterKey, item), itemId: item.id, versionId: item.versionId };
  const plain = openFile(aes, oldBinding, old.copy.fileOf(item).read(0, item.sizeBytes));
  const sealed = sealFile(aes, { itemId, versionId, itemKey }, plain, movedSalt(itemKey, versionId));
  for await (const { chunks } of intoParts(after(state.receivedBytes, sealed))) {
    state = await postPart(session, transfer, state, chunks);
    onBytes(state.receivedBytes);
  }
  items.remember(state);
}

/** The app can make one again, so a damaged one is no reason to stop. */
async function bringThumbnail(session: VaultSession, old: OldVault, item: Item): Promise<void> {
  const brought = session.contents.itemsById.get(old.newItemId(item.id));
  const sealed = brought && !brought.hasThumbnail && (await old.copy.thumbnailOf(item));
  if (!brought || !sealed) return;
  try {
    await thumbnailActions(session).add(
      brought,
      openThumbnail(itemKeyOf(old.masterKey, item), item.id, sealed),
    );
  } catch (failure) {
    if (!(failure instanceof SealingError)) throw failure;
  }
}

/** Brings whatever the server lacks of these items, and gives those that the copy cannot give whole. */
export async function bringItems(
  session: VaultSession,
  old: OldVault,
  wanted: Item[],
  transfer: Transfer,
  onShare: (share: number) => void,
): Promise<Item[]> {
  // A small item costs its requests more than its bytes.
  const weightOf = (bytes: number) => bytes + 256 * 1024;
  const whole = wanted.reduce((sum, { sizeBytes }) => sum + weightOf(sizeBytes), 0);
  const unreadable: Item[] = [];
  const failures: unknown[] = [];
  let done = 0;

  async function bring(item: Item) {
    if (failures.length > 0) return;
    let counted = 0;
    function onBytes(bytes: number) {
      done += weightOf(bytes) - counted;
      counted = weightOf(bytes);
      onShare(done / whole);
    }
    try {
      if (transfer.signal.aborted) throw new Error('The move was stopped.');
      if (session.contents.itemsById.get(old.newItemId(item.id))?.uploaded) onBytes(item.sizeBytes);
      else await bringItem(session, old, item, transfer, onBytes);
      await bringThumbnail(session, old, item);
    } catch (failure) {
      if (failure instanceof SealingError || failure instanceof CopyError) unreadable.push(item);
      else failures.push(failure);
    }
  }

  const limit = pLimit(3);
  await Promise.all(wanted.map((item) => limit(bring, item)));
  const [failure] = failures;
  if (isRefusal(failure, 'wrong_offset'))
    throw new Error('This vault is also being brought in on another device. Let that one finish.');
  if (failures.length > 0) throw failure;
  return unreadable;
}
