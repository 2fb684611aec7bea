import { createApi, Unreachable } from '@sealpost/client';
import { routes } from '@sealpost/contract';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '../support/api-test';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { canMount, smallDisk } from '../support/small-disk';

const MB = 2 ** 20;
const CHUNK = 3 * MB;

/** An upload of random bytes, which the server cannot tell from ciphertext, sent a chunk at a time. */
async function beginUpload(site, owner, plainBytes) {
  const { call } = createApi({ baseUrl: site.url, token: owner.token });
  const { item } = owner.vault.items.prepare({
    type: 'file',
    title: 'A file',
    fileName: 'a',
    mimeType: '',
    plainBytes,
  });
  const content = randomBytes(item.sizeBytes);
  const params = { id: item.id };
  const upload = {
    acknowledged: 0,
    /** Asks where to go on from, as the app does after a failure, and sends the rest. */
    async resume() {
      const { receivedBytes } = await call(routes.createItem, { body: item });
      expect(receivedBytes).toBeGreaterThanOrEqual(upload.acknowledged);
      for (let offset = receivedBytes; offset < content.length; offset = upload.acknowledged) {
        const request = {
          params,
          query: { versionId: item.versionId, offset },
          body: content.subarray(offset, offset + CHUNK),
        };
        upload.acknowledged = (await call(routes.uploadChunk, request)).receivedBytes;
      }
    },
    isIntact: async () => content.equals(await call(routes.getItemBlob, { params })),
  };
  return upload;
}

test('ten kills during an upload lose no acknowledged byte', async ({ site }) => {
  let server = await site.serve();
  const upload = await beginUpload(site, await site.newOwner(), 300 * MB);
  for (let kill = 0; kill < 10; kill++) {
    const before = upload.acknowledged;
    const outcome = upload.resume().catch((error) => error);
    await expect.poll(() => upload.acknowledged, { interval: 1, timeout: 60_000 }).toBeGreaterThan(before);
    await sleep(kill * 3);
    await server.stop('SIGKILL');
    expect(await outcome).toBeInstanceOf(Unreachable);
    server = await site.serve();
  }
  await upload.resume();
  expect(await upload.isIntact()).toBe(true);
});

test('a write that the disk cuts off halfway is refused, and resumed once there is room', async ({
  site,
}) => {
  // The shell counts in blocks of 512 bytes. No file may pass 40 MB, which falls inside the fourteenth chunk.
  const server = await site.serve({}, ['sh', '-c', 'ulimit -f 81920; exec "$@"', 'sh']);
  const upload = await beginUpload(site, await site.newOwner(), 50 * MB);
  await expect(upload.resume()).rejects.toMatchObject({ code: 'disk_full', status: 507 });
  expect(upload.acknowledged).toBeGreaterThan(0);
  await server.stop();
  await site.serve();
  await upload.resume();
  expect(await upload.isIntact()).toBe(true);
});

test.runIf(canMount)(
  'an upload that fills the database’s disk is refused, and deliveries go on',
  async ({ site, onTestFinished }) => {
    const disk = await smallDisk(site, 240);
    onTestFinished(disk.remove);
    await site.serve({}, disk.under);
    disk.leave(90);
    const owner = await site.newOwner();
    const upload = await beginUpload(site, owner, 70 * MB);
    const address = await sendLetterAndPhoto(owner);

    await expect(upload.resume()).rejects.toMatchObject({
      code: 'disk_full',
      message: expect.stringContaining('Nothing was lost'),
    });
    expect(upload.acknowledged).toBeGreaterThan(0);
    expect(await site.receive(address)).toMatchObject(LETTER_AND_PHOTO);
    disk.makeRoom();
    await upload.resume();
    expect(await upload.isIntact()).toBe(true);
  },
);
