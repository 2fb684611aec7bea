import { uploadSchema, type OpenVault, type Upload } from '@sealpost/client';
import { instantSchema } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';
import * as z from 'zod';
import { itemTypeOf } from '@/services/items/fileKinds';
import { intake } from '@/services/items/intake';
import { readStaged, stage } from '@/services/items/stagedUpload';
import { staging } from '@/services/items/staging';
import { shelf } from '@/services/shelf';
import { opensWhole, sealToDevice, type IncomingFile } from './fileSealing';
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
export const storedUploads = (accountId: string) => shelf('uploads', accountId);

const UNREADABLE = 'The file could not be read, or this device has no room for its encrypted copy.';

function join(
  stored: z.infer<typeof storedSchema>,
  accountId: string,
  leaving = new AbortController(),
): QueuedUpload {
  const queued = { ...stored, accountId, leaving };
  useUploads.setState(({ queue, progress }) => ({
    queue: [...queue, queued],
    progress: { ...progress, [idOf(queued)]: { status: 'queued', stagedBytes: 0, sentBytes: 0 } },
  }));
  return queued;
}

/** The row goes last, so that no crash leaves ciphertext that nothing knows of. */
async function erase(accountId: string, itemId: string) {
  await intake.forget(itemId);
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
  report(queued, { status: 'lost', problem: `${problem} Remove it and add it again.` });
  queued.leaving.abort();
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
  return (upload: Upload, leaving?: AbortController) => join({ upload, queuedAt }, accountId, leaving);
}

const allStaged = (queued: QueuedUpload) => report(queued, { stagedBytes: queued.upload.item.sizeBytes });

/** A file whose copy is being sealed would be sealed anew after a crash, so none of it may be sent before that ends. */
async function sealForSending(queued: QueuedUpload, incoming: IncomingFile) {
  if (!incoming.sealed) {
    return sealToDevice(incoming, (stagedBytes) => report(queued, { stagedBytes })).catch(() =>
      lose(queued, UNREADABLE),
    );
  }
  const whole = await incoming.sealed;
  if (queued.leaving.signal.aborted) return;
  await intake.forget(idOf(queued)).catch(() => undefined);
  return whole ? allStaged(queued) : lose(queued, UNREADABLE);
}

/** Resolves once the files are in the queue. Each is sealed once, to this device, and sent from there. */
export async function enqueueFiles(vault: OpenVault, files: (IncomingFile & { title: string })[]) {
  vault.items.requireRoom(
    files.map(({ file }) => file.plainBytes),
    uploadsOf(vault),
  );
  const prepared = files.map((incoming) => {
    const { file, title, binding } = incoming;
    return { incoming, upload: vault.items.prepare({ ...file, title, type: itemTypeOf(file) }, binding) };
  });
  const joinQueue = await store(
    vault,
    prepared.map(({ upload }) => upload),
  );
  for (const { incoming, upload } of prepared) {
    const queued = joinQueue(upload, incoming.leaving);
    void sealForSending(queued, incoming);
    void send(queued);
  }
}

/** A message has no original to add again, so this resolves only once its ciphertext is on the device. */
export async function enqueueMessage(vault: OpenVault, message: { title: string; text: string }) {
  const { upload, plain } = vault.items.prepareMessage(message);
  vault.items.requireRoom([plain.length], uploadsOf(vault));
  const queued = (await store(vault, [upload]))(upload);
  await stage(upload, vault.items.seal(upload, [plain]), () => allStaged(queued)).catch(
    async (cause: unknown) => {
      await leave(queued);
      throw new Error('This device has no room to keep the message until it is uploaded.', { cause });
    },
  );
  void send(queued);
  return idOf(queued);
}

async function checkAndResume(queued: QueuedUpload, plain: AsyncIterable<Bytes>, sealing?: Promise<unknown>) {
  const { signal } = queued.leaving;
  await sealing;
  const whole = await opensWhole(plain, signal);
  if (signal.aborted) return;
  if (!whole) return lose(queued, 'Sealpost closed before it had finished encrypting this.');
  allStaged(queued);
  await send(queued);
}

/** Takes up the uploads that this account left on the device, of which those in `unfinished` may still be sealing. */
export async function resumeUploads(vault: OpenVault, unfinished: IncomingFile[]) {
  const accountId = vault.contents.account.id;
  for (const [itemId, text] of await storedUploads(accountId).read()) {
    if (queuedWithId(itemId) || !(await staging.claim(itemId))) continue;
    const stored = storedSchema.safeParse(JSON.parse(text)).data;
    if (!stored || vault.contents.itemsById.get(itemId)?.uploaded) {
      await erase(accountId, itemId);
      continue;
    }
    const incoming = unfinished.find(({ file }) => file.id === itemId);
    const plain = vault.items.open(stored.upload.item, readStaged(stored.upload));
    void checkAndResume(join(stored, accountId, incoming?.leaving), plain, incoming?.sealed);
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
