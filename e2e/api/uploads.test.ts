import { MAX_BLOB_BYTES, MAX_FILE_BYTES, routes, type NewItem } from '@sealpost/contract';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { vi } from 'vitest';
import { describe, expect, test } from '../support/api-test';
import type { Owner } from '../support/owner';
import { addressOf, lettersAt, refusal } from '../support/sending';
import { DAY, HOUR, type World } from '../support/world';

// These go past the client's own checks, to show that the server makes them too.
const newItem = (sizeBytes: number): NewItem => ({
  id: randomUUID(),
  versionId: randomUUID(),
  type: 'file',
  sizeBytes,
  encTitle: 'sealed',
  encMeta: 'sealed',
  wrappedItemKey: 'sealed',
});
const reserve = ({ vault }: Owner, body: NewItem) => vault.api.call(routes.createItem, { body });
const send = ({ vault }: Owner, { id, versionId }: NewItem, offset: number, body: Uint8Array) =>
  vault.api.call(routes.uploadChunk, { params: { id }, query: { versionId, offset }, body });
const download = async ({ vault }: Owner, { id }: NewItem) =>
  Buffer.from(await vault.api.call(routes.getItemBlob, { params: { id } }));
const sealedVaultOf = ({ vault }: Owner) => vault.api.call(routes.sync, { query: {} });
const blobKeys = async ({ context }: World) =>
  (await context.db.select().from(itemVersions)).map(({ blobKey }) => blobKey);
const sizesOf = ({ context }: World, keys: string[]) =>
  Promise.all(keys.map((key) => context.blobs.size(key)));

async function refusedOf(count: number, attempt: () => Promise<unknown>) {
  const outcomes = await Promise.allSettled(Array.from({ length: count }, attempt));
  return outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? `${outcome.reason.status} ${outcome.reason.code}` : [],
  );
}

describe('a plan’s limit', () => {
  test('holds against 53 items at once', async ({ owner }) => {
    expect(await refusedOf(53, () => reserve(owner, newItem(10)))).toEqual(Array(3).fill('402 item_limit'));
    expect((await sealedVaultOf(owner)).items).toHaveLength(50);
  });

  test('holds against parallel uploads that would each fit alone, and a deletion makes room', async ({
    owner,
  }) => {
    expect(await refusedOf(7, () => reserve(owner, newItem(MAX_FILE_BYTES)))).toEqual(
      Array(2).fill('402 storage_limit'),
    );
    await expect(reserve(owner, newItem(1))).rejects.toMatchObject(refusal('storage_limit'));
    const [first] = (await sealedVaultOf(owner)).items;
    await owner.vault.items.remove(first!);
    expect((await reserve(owner, newItem(MAX_FILE_BYTES))).receivedBytes).toBe(0);
  });

  test('holds against an understated size', async ({ world, owner }) => {
    const item = newItem(10);
    await reserve(owner, item);
    await expect(send(owner, item, 0, randomBytes(11))).rejects.toMatchObject({ status: 402 });
    await send(owner, item, 0, randomBytes(10));
    await expect(send(owner, item, 10, randomBytes(1))).rejects.toMatchObject({ status: 402 });
    expect(await sizesOf(world, await blobKeys(world))).toEqual([10]);
  });

  test('holds against a size that is passed only late in a long request', async ({ world, owner }) => {
    const item = newItem(10_000_000);
    await reserve(owner, item);
    await expect(send(owner, item, 0, randomBytes(25_000_000))).rejects.toMatchObject({ status: 402 });
    expect((await reserve(owner, item)).receivedBytes).toBe(0);
    expect((await sizesOf(world, await blobKeys(world)))[0]).toBeLessThanOrEqual(10_000_000);
  });

  test('holds against seven people at once', async ({ owner }) => {
    expect(await refusedOf(7, () => owner.addPerson('Ana'))).toEqual(Array(2).fill('402 people_limit'));
  });

  test('after a downgrade keeps what there is, and refuses only more', async ({ owner }) => {
    await owner.vault.account.setPlan('personal');
    const letter = await owner.addMessage('A letter', 'A first try at it.');
    await refusedOf(6, () => reserve(owner, newItem(MAX_FILE_BYTES)));
    await owner.vault.account.setPlan('free');
    await expect(reserve(owner, newItem(1))).rejects.toMatchObject(refusal('storage_limit'));
    const edited = await owner.editMessage(letter, 'Shorter.');
    expect(await owner.vault.items.readMessage(edited)).toBe('Shorter.');
    expect((await sealedVaultOf(owner)).items).toHaveLength(7);
  });

  test('a file over 2 GB is refused before any of it is sent', async ({ owner }) => {
    await expect(reserve(owner, newItem(MAX_BLOB_BYTES + 1))).rejects.toThrow('A file can be at most 2 GB.');
  });
});

describe('an upload', () => {
  const bytes = randomBytes(300);

  test('resumes from the server’s offset, whatever was repeated or skipped', async ({ owner }) => {
    const item = newItem(300);
    await reserve(owner, item);
    expect(await refusedOf(3, () => send(owner, item, 0, bytes.subarray(0, 100)))).toEqual(
      Array(2).fill('409 wrong_offset'),
    );
    await expect(send(owner, item, 200, bytes.subarray(200))).rejects.toMatchObject(
      refusal('wrong_offset', { receivedBytes: 100 }),
    );
    await expect(download(owner, item)).rejects.toMatchObject(refusal('not_found'));
    await expect(reserve(owner, { ...item, sizeBytes: 301 })).rejects.toMatchObject(
      refusal('already_exists'),
    );
    expect(await reserve(owner, item)).toMatchObject({ receivedBytes: 100, item: { uploaded: false } });
    expect((await send(owner, item, 100, bytes.subarray(100))).item.uploaded).toBe(true);
    expect(await download(owner, item)).toEqual(bytes);
  });

  test('of many steps in one request is stored whole, and one that is cut acknowledges nothing', async ({
    world,
    owner,
  }) => {
    const long = randomBytes(30_000_000);
    const item = newItem(long.length);
    await reserve(owner, item);
    const { urlOf, headers } = owner.vault.api;
    const url = urlOf(routes.uploadChunk, { params: item, query: { versionId: item.versionId, offset: 0 } });
    const cut = request(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/octet-stream' },
    });
    cut.on('error', () => {}).write(long.subarray(0, 12_000_000));
    const keys = await blobKeys(world);
    await expect.poll(() => sizesOf(world, keys), { timeout: 60_000 }).not.toEqual([0]);
    cut.destroy();

    expect((await reserve(owner, item)).receivedBytes).toBe(0);
    expect((await send(owner, item, 0, long)).item.uploaded).toBe(true);
    expect((await download(owner, item)).equals(long)).toBe(true);
  });

  test('acknowledges nothing that a full disk did not take', async ({ world, owner }) => {
    const item = newItem(300);
    await reserve(owner, item);
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    vi.spyOn(world.context.blobs, 'append').mockRejectedValueOnce(
      Object.assign(new Error('full'), { code: 'ENOSPC' }),
    );
    await expect(send(owner, item, 0, bytes)).rejects.toMatchObject(refusal('disk_full'));
    await send(owner, item, 0, bytes);
    expect(await download(owner, item)).toEqual(bytes);
  });

  test('is cleared away after 30 days without a byte, and can then start again', async ({ world, owner }) => {
    const item = newItem(300);
    await reserve(owner, item);
    await world.advanceBy(29 * DAY);
    await send(owner, item, 0, bytes.subarray(0, 100));
    const keys = await blobKeys(world);
    await world.advanceBy(29 * DAY);
    expect(await sizesOf(world, keys)).toEqual([100]);
    await world.advanceBy(DAY);
    expect(await sizesOf(world, keys)).toEqual([0]);
    expect(await sealedVaultOf(owner)).toMatchObject({ items: [], user: { storageUsedBytes: 0 } });
    expect((await reserve(owner, item)).receivedBytes).toBe(0);
  });

  test('whose item is deleted while a chunk is being written leaves no blob', async ({ world, owner }) => {
    const item = newItem(300);
    await reserve(owner, item);
    const keys = await blobKeys(world);
    const { blobs } = world.context;
    const append = blobs.append.bind(blobs);
    vi.spyOn(blobs, 'append').mockImplementationOnce(async (...chunk) => {
      await owner.vault.items.remove(item);
      await world.settle();
      await append(...chunk);
    });
    await expect(send(owner, item, 0, bytes)).rejects.toMatchObject(refusal('not_found'));
    await world.advanceBy(HOUR);
    expect(await sizesOf(world, keys)).toEqual([0]);
  });
});

test('a deleted item’s blob goes even if the first try at removing it fails', async ({ world, owner }) => {
  const letter = await owner.addMessage();
  const keys = await blobKeys(world);
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(world.context.blobs, 'remove').mockRejectedValueOnce(new Error('The store is away.'));
  await owner.vault.items.remove(letter);
  await expect(world.settle()).rejects.toThrow('remove-blobs');
  await world.advanceBy(HOUR);
  expect(await sizesOf(world, keys)).toEqual([0]);
});

test('a message’s earlier text is kept, free of charge, for just as long as a delivery lists it', async ({
  world,
  owner,
}) => {
  const edit = (text: string) => owner.editMessage(letter, text);
  const letter = await owner.addMessage('A letter', 'First');
  await edit('Second');
  expect(await blobKeys(world)).toHaveLength(1);

  const ana = await owner.addPerson('Ana');
  const sent = await owner.activatePackage({ itemIds: [letter.id], recipientIds: [ana.id] });
  const third = await edit('Third');
  await world.advanceBy(DAY);
  expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual(['A letter: Second']);
  expect((await sealedVaultOf(owner)).user.storageUsedBytes).toBe(third.sizeBytes);

  await owner.vault.packages.remove(sent);
  // One round of tidying drops the sealed vault, and the next the version.
  await world.advanceBy(HOUR);
  await world.advanceBy(HOUR);
  expect(await blobKeys(world)).toHaveLength(1);
  expect(await owner.vault.items.readMessage(third)).toBe('Third');
});

test('an edit that never finishes leaves the message as it was', async ({ world, owner }) => {
  const letter = await owner.addMessage();
  const { upload } = owner.vault.items.prepareEdit(letter, { title: 'A letter', text: 'Cut short' });
  await owner.vault.items.reserve(upload);
  await world.advanceBy(31 * DAY);
  expect(await blobKeys(world)).toHaveLength(1);
  expect(await owner.vault.items.readMessage(letter)).toBe('With all my love.');
});
