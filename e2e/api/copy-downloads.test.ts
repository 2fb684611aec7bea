import { MANIFEST_PIECE_BYTES, routes } from '@sealpost/contract';
import { copyOrders, manifestPieces } from '@sealpost/server/features/items/copies/tables';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { unzipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { expect, test } from '../support/api-test';
import { digest, noise, zipOfCopy } from '../support/copies';
import { databaseDump } from '../support/stored';

const HOUR = 3_600_000;

const rangeOf = async (url: string, start: number, end: number) =>
  Buffer.from(await (await fetch(url, { headers: { range: `bytes=${start}-${end - 1}` } })).arrayBuffer());

const statusOf = async ({ url }) => (await fetch(url, { headers: { range: 'bytes=0-0' } })).status;

test('ranges in any order make the same ZIP, which counts as sent only once all of it is', async ({
  owner,
}) => {
  const { api } = owner.vault;
  const { versionId } = await owner.addFile('Film.bin', noise('film', 1_500_000));
  const manifest = noise('manifest', MANIFEST_PIECE_BYTES + 9);
  const { id, ticket, sizeBytes } = await api.call(routes.orderCopy, {
    body: { versionIds: [versionId], manifest: { sizeBytes: manifest.length, crc32: crc32(manifest) } },
  });
  const put = (piece, body) => api.call(routes.putCopyManifest, { params: { id }, query: { piece }, body });
  await put(0, manifest.subarray(0, -9));
  await put(1, manifest.subarray(-9));
  await expect(put(2, manifest.subarray(-9))).rejects.toMatchObject({ code: 'invalid_request' });

  const url = api.urlOf(routes.downloadCopy, { params: { ticket } });
  const sent = async () => (await api.call(routes.getCopyProgress, { params: { id } })).sentBytes;
  const cuts = [0, 7, 500_000, sizeBytes - 2_000_000, sizeBytes - 1_500_000, sizeBytes - 9, sizeBytes];
  const ranges = [];
  let sentBytes = 0;
  for (const index of [5, 1, 3, 4, 2, 0]) {
    ranges[index] = await rangeOf(url, cuts[index], cuts[index + 1]);
    await expect.poll(sent).toBe((sentBytes += ranges[index].length));
  }

  const response = await fetch(url);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-disposition': 'attachment',
    'content-type': 'application/octet-stream',
    'content-length': String(sizeBytes),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  const zip = new Uint8Array(await response.arrayBuffer());
  expect(digest(Buffer.concat(ranges))).toBe(digest(zip));
  expect(digest(unzipSync(zip)['spare-contents.json'])).toBe(digest(manifest));
});

test.for(['whole', 'in ranges'])('a changed blob fails a download, %s', async (how, { world, owner }) => {
  const { db, blobs } = world.context;
  await owner.addFile('Film.bin', noise('film', 1_500_000));
  const copy = await owner.vault.copies.prepareVaultCopy();
  const [{ blobKey, sizeBytes }] = await db.select().from(itemVersions);
  const rotten = await buffer(await blobs.read(blobKey, 0, sizeBytes));
  rotten[100] ^= 1;
  await blobs.remove(blobKey);
  await blobs.append(blobKey, 0, rotten);

  const middle = how === 'whole' ? 0 : copy.sizeBytes - 700_000;
  if (middle) await rangeOf(copy.url, 0, middle);
  await expect(rangeOf(copy.url, middle, copy.sizeBytes)).rejects.toThrow();
  await expect(copy.untilSent()).rejects.toThrow('found one of your items damaged');
  expect(await statusOf(copy)).toBe(409);
});

test('a ticket ends when it is stopped, unused, one too many or signed out, and leaves nothing', async ({
  world,
  owner,
}) => {
  const { db } = world.context;
  const prepare = () => owner.vault.copies.prepareVaultCopy();
  const rows = async () => (await db.$count(copyOrders)) + (await db.$count(manifestPieces));

  const stopped = await prepare();
  expect(JSON.stringify(await databaseDump(world))).not.toContain(stopped.url.split('/').at(-1));
  await stopped.end();
  expect([await statusOf(stopped), await rows()]).toEqual([404, 0]);

  const unused = await prepare();
  await world.advanceBy(HOUR + 1000);
  await expect(zipOfCopy(unused)).rejects.toThrow('This download has expired');

  for (let count = 0; count < 5; count++) await prepare();
  const last = await prepare();
  expect([await statusOf(last), await db.$count(copyOrders)]).toEqual([206, 5]);
  await owner.vault.api.call(routes.logout, {});
  expect([await statusOf(last), await rows()]).toEqual([404, 0]);

  await owner.signInAgain();
  await prepare();
  await owner.vault.account.remove();
  expect(await rows()).toBe(0);
});

test('stopping breaks off a download that is under way', async ({ owner }) => {
  // More than a connection holds, so that the server has to wait for its reader.
  await owner.addFile('Film.bin', new Uint8Array(24 * 1024 * 1024));
  const copy = await owner.vault.copies.prepareVaultCopy();
  const response = await fetch(copy.url);
  await copy.end();
  // The server looks at its order twice a second.
  await setTimeout(600);
  await expect(response.arrayBuffer()).rejects.toThrow();
});
