import { uploadSchema, type OpenVault, type Upload } from '@sealpost/client';
import { instantSchema } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';
import pLimit from 'p-limit';
import * as z from 'zod';
import { itemTypeOf } from '@/services/items/fileKinds';
import { readStaged, stage } from '@/services/items/stagedUpload';
import { staging } from '@/services/items/staging';
import { shelf } from '@/services/shelf';
import type { PickedFile } from '@/types/items';
import {
  idOf,
  nudgeUploads,
  progressOf,
  queuedWithId,
  report,
  uploadsOf,
  useUploads,
  type QueuedUpload,
} from './uploads';
import { keepSending } from './uploadSending';

const storedSchema = z.object({ upload: uploadSchema, queuedAt: instantSchema });
const storedUploads = (accountId: string) => shelf('uploads', accountId);

const inSealingTurn = pLimit(2);

function join(stored: z.infer<typeof storedSchema>, accountId: string): QueuedUpload {
  const queued = { ...stored, accountId, leaving: new AbortController() };
  useUploads.setState(({ queue, progress }) => ({
    queue: [...queue, queued],
    progress: { ...progress, [idOf(queued)]: { status: 'queued', stagedBytes: 0, sentBytes: 0 } },
  }));
  return queued;
}

/** The row goes last, so that no crash leaves ciphertext that nothing knows of. */
async function erase(accountId: string, itemId: string) {
  await staging.remove(itemId);
  await storedUploads(accountId).change([[itemId, undefined]]);
}

async function leave(queued: QueuedUpload) {
  queued.leaving.abort();
  useUploads.setState(({ queue, progress: { [idOf(queued)]: _, ...progress } }) => ({
    queue: queue.filter((other) => other !== queued),
    progress,
  }));
  await erase(queued.accountId, idOf(queued));
}

async function lose(queued: QueuedUpload, problem: string) {
  queued.leaving.abort();
  report(queued, { status: 'lost', problem: `${problem} Remove it and add it again.` });
  await staging.remove(idOf(queued));
}

async function send(queued: QueuedUpload) {
  const sent = await keepSending(queued).catch(() =>
    lose(queued, 'Its encrypted copy is no longer on this device.'),
  );
  if (sent) await leave(queued);
}

async function store(vault: OpenVault, uploads: Upload[]) {
  const accountId = vault.contents.account.id;
  const queuedAt = vault.now().toISOString();
  await Promise.all(uploads.map(({ item }) => staging.claim(item.id)));
  await storedUploads(accountId).change(
    uploads.map((upload) => [upload.item.id, JSON.stringify({ upload, queuedAt })]),
  );
  return (upload: Upload) => join({ upload, queuedAt }, accountId);
}

function sealToDevice(queued: QueuedUpload, sealed: AsyncIterable<Bytes>) {
  return stage(queued.upload, sealed, (stagedBytes) => {
    if (queued.leaving.signal.aborted) throw new Error('The upload was stopped.');
    report(queued, { stagedBytes });
  });
}

/** Resolves once the files are in the queue. Each is then sealed once, to this device, and sent as it becomes ready. */
export async function enqueueFiles(vault: OpenVault, files: (PickedFile & { title: string })[]) {
  vault.items.requireRoom(
    files.map(({ plainBytes }) => plainBytes),
    uploadsOf(vault),
  );
  const prepared = files.map((file) => ({
    file,
    upload: vault.items.prepare({ ...file, type: itemTypeOf(file) }),
  }));
  const joinQueue = await store(
    vault,
    prepared.map(({ upload }) => upload),
  );
  return prepared.map(({ file, upload }) => {
    const queued = joinQueue(upload);
    // Begun here, so that what waits for its turn holds only the item's key.
    void inSealingTurn(sealToDevice, queued, vault.items.seal(upload, file.read()))
      .catch(() =>
        lose(queued, 'The file could not be read, or this device has no room for its encrypted copy.'),
      )
      .finally(file.wipe);
    void send(queued);
    return idOf(queued);
  });
}

/** A message has no original to add again, so this resolves only once its ciphertext is on the device. */
export async function enqueueMessage(vault: OpenVault, message: { title: string; text: string }) {
  const { upload, plain } = vault.items.prepareMessage(message);
  vault.items.requireRoom([plain.length], uploadsOf(vault));
  const queued = (await store(vault, [upload]))(upload);
  await sealToDevice(queued, vault.items.seal(upload, [plain])).catch(async (cause: unknown) => {
    await leave(queued);
    throw new Error('This device has no room to keep the message until it is uploaded.', { cause });
  });
  void send(queued);
  return idOf(queued);
}

/** A crash can leave ciphertext cut or damaged. Sent as it is, that would show only when a recipient opened it. */
async function checkAndResume(queued: QueuedUpload, plain: AsyncIterator<Bytes>) {
  try {
    await inSealingTurn(async () => {
      while (!queued.leaving.signal.aborted && !(await plain.next()).done);
    });
  } catch {
    return lose(queued, 'Sealpost closed before it had finished encrypting this.');
  }
  report(queued, { stagedBytes: queued.upload.item.sizeBytes });
  await send(queued);
}

/** Takes up the uploads that this account left on the device. */
export async function resumeUploads(vault: OpenVault) {
  const accountId = vault.contents.account.id;
  useUploads.setState({ sender: { accountId, api: vault.api } });
  nudgeUploads();
  for (const [itemId, text] of await storedUploads(accountId).read()) {
    if (queuedWithId(itemId) || !(await staging.claim(itemId))) continue;
    const stored = storedSchema.safeParse(JSON.parse(text)).data;
    if (!stored || vault.contents.itemsById.get(itemId)?.uploaded) await erase(accountId, itemId);
    else
      void checkAndResume(
        join(stored, accountId),
        vault.items.open(stored.upload.item, readStaged(stored.upload)),
      );
  }
}

/** Ends all work on the queue. What is on the device is taken up again at the next unlock. */
export function haltUploads() {
  for (const { leaving } of useUploads.getState().queue) leaving.abort();
  useUploads.setState({ queue: [], progress: {}, sender: null });
}

export function retryUpload(itemId: string) {
  const queued = queuedWithId(itemId);
  if (!queued || progressOf(queued)?.status !== 'refused') return nudgeUploads();
  report(queued, { status: 'queued', problem: undefined });
  void send(queued);
}

/** Stops an upload and gives back its room. One that has just finished stays in the vault. */
export async function cancelUpload(vault: OpenVault, itemId: string) {
  const queued = queuedWithId(itemId);
  if (queued) await leave(queued);
  const known = () => vault.contents.itemsById.get(itemId);
  // Offline, an upload that the server never heard of is simply gone.
  await vault.refresh().catch((failure: unknown) => known() && Promise.reject(failure));
  if (known()?.uploaded === false) await vault.items.remove({ id: itemId });
}

export async function forgetUploads(accountId: string) {
  await Promise.all(
    useUploads
      .getState()
      .queue.filter((queued) => queued.accountId === accountId)
      .map(leave),
  );
  for (const itemId of (await storedUploads(accountId).read()).keys()) await erase(accountId, itemId);
}
