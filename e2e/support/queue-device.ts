import { createUploadQueue, Unreachable, type OpenVault, type UploadStatus } from '@sealpost/client';
import { joinPieces } from '@sealpost/sealing';
import { expect, onTestFinished, vi } from 'vitest';
import { memoryDevice } from './memory-device';
import type { Owner } from './owner';
import { nodePlatform } from './platform';
import { pickedFile } from './uploading';

const WAIT = { interval: 10, timeout: 60_000 };

/** Another of the owner's devices, with the app's upload queue and a connection that a test can cut. */
export async function deviceOf(owner: Owner) {
  const vault: OpenVault = await owner.openOnAnotherDevice();
  const storage = memoryDevice(nodePlatform.aes);
  const events = { onNoRoom: vi.fn(), onCancelledTooLate: vi.fn() };
  const { call, postWith } = vault.api;
  let online = true;

  const calls = vi
    .spyOn(vault.api, 'call')
    .mockImplementation((...args) => (online ? call(...args) : Promise.reject(new Unreachable())));
  const sendPart: typeof postWith = (...args) =>
    online ? postWith(...args) : Promise.reject(new Unreachable());
  const parts = vi.spyOn(vault.api, 'postWith').mockImplementation(sendPart);

  const device = {
    vault,
    storage,
    events,
    calls,
    parts,
    sendPart,
    queue: createUploadQueue(storage, events),

    goOffline: () => void (online = false),

    /** Does what the app does when its connection returns. */
    async goOnline() {
      online = true;
      device.queue.nudge();
      await vault.refresh();
    },

    async restart() {
      device.queue.stop();
      device.queue = createUploadQueue(storage, events);
      await device.queue.unlock(vault);
    },

    async addFile(bytes: Uint8Array) {
      const file = pickedFile('Film.mp4', bytes);
      device.queue.holdPicked([file], vault.contents.account.id);
      await device.queue.addPicked(vault);
      return file.id;
    },

    progressOf: (id: string) => device.queue.store.getState().progress[id],

    untilStatus: (id: string, status: UploadStatus) =>
      expect.poll(() => device.progressOf(id)?.status, WAIT).toBe(status),

    /** Waits until nothing is queued, noted or staged. */
    untilEmpty: () =>
      expect
        .poll(async () => {
          const { queue, cancelledIds } = device.queue.store.getState();
          const rows = await storage.rows('uploads', vault.contents.account.id).read();
          return queue.length + cancelledIds.length + rows.size + storage.parts.size;
        }, WAIT)
        .toBe(0),
  };

  onTestFinished(() => device.queue.stop());
  await device.queue.unlock(vault);
  return device;
}

/** What the server has of an item, as the owner's first device reads it. */
export async function storedContent({ vault }: Owner, itemId: string) {
  await vault.refresh();
  const item = vault.contents.itemsById.get(itemId);
  return item && Buffer.from(await joinPieces(vault.items.read(item)));
}

/** Takes up room with uploads that never finish. */
export async function fillPlan({ vault }: Owner, count: number, plainBytes = 1) {
  const details = { type: 'file', title: 'Filler', fileName: '', mimeType: '', plainBytes } as const;
  for (let made = 0; made < count; made++) await vault.items.reserve(vault.items.prepare(details));
}
