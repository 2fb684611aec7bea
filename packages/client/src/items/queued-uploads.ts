import { instantSchema, routes, type UploadState } from '@sealpost/contract';
import type { Bytes } from '@sealpost/sealing';
import * as z from 'zod';
import type { OpenVault } from '../open-vault';
import type { FileSealing } from './file-sealing';
import type { IncomingFile, QueuedUpload, QueueState } from './queue-state';
import { sending } from './sending';
import { readStaged, stage } from './staged-parts';
import { hasArrived, uploadIdOf, uploadSchema, type Upload } from './upload';

const rowSchema = z.object({
  upload: uploadSchema,
  queuedAt: instantSchema,
  encThumbnail: z.string().optional(),
});

const UNREADABLE = 'The file could not be read, or this device has no room for its encrypted copy.';

const stagedAs = ({ id, upload }: QueuedUpload) => ({ id, sizeBytes: upload.item.sizeBytes });

/** An upload's life on the device: stored, sealed, sent and erased, or taken up again after a restart. */
export function queuedUploads(state: QueueState, sealing: FileSealing) {
  const { device, store, report, progressOf, vaultOf } = state;
  const { staging, intake } = device;
  const keepSending = sending(state);
  const rowsOf = (accountId: string) => device.rows('uploads', accountId);
  /** Uploads that this run has stored or taken up, even those that have ended, whose rows a slow read may still show. */
  const seen = new Set<string>();
  const finishedWhileLocked: UploadState[] = [];

  function join(queued: QueuedUpload, stagedBytes = 0) {
    store.setState(({ queue, progress }) => ({
      queue: [...queue, queued],
      progress: { ...progress, [queued.id]: { status: 'queued', stagedBytes, sentBytes: 0 } },
    }));
  }

  /** The row goes last, so that no crash leaves ciphertext that nothing knows of. */
  async function erase(accountId: string, id: string) {
    await intake.forget(id);
    await staging.remove(id);
    await rowsOf(accountId).change([[id, undefined]]);
  }

  async function leave(queued: QueuedUpload) {
    queued.leaving.abort();
    store.setState(({ queue, progress: { [queued.id]: _, ...progress } }) => ({
      queue: queue.filter(({ id }) => id !== queued.id),
      progress,
    }));
    await erase(queued.accountId, queued.id);
  }

  async function lose(queued: QueuedUpload, problem: string) {
    if (queued.leaving.signal.aborted) return;
    report(queued, { status: 'lost', failure: new Error(`${problem} Remove it and add it again.`) });
    queued.leaving.abort();
    await staging.remove(queued.id);
  }

  /** If this fails, the item gets its thumbnail when it is first opened. */
  async function sendThumbnail(queued: QueuedUpload) {
    const encThumbnail = await queued.thumbnail;
    const { sender } = store.getState();
    if (!encThumbnail || sender?.accountId !== queued.accountId) return;
    const { item } = queued.upload;
    const vault = vaultOf(queued);
    if (vault) await vault.thumbnails.store(item, encThumbnail);
    else await sender.api.call(routes.setThumbnail, { params: { id: item.id }, body: { encThumbnail } });
  }

  /** Adds the thumbnail to the upload's row, so that it outlasts a restart too. */
  async function keepThumbnail({ id, accountId, upload, queuedAt, leaving, thumbnail }: QueuedUpload) {
    const encThumbnail = await thumbnail;
    if (encThumbnail && !leaving.signal.aborted)
      await rowsOf(accountId).change([[id, JSON.stringify({ upload, queuedAt, encThumbnail })]]);
  }

  async function send(queued: QueuedUpload) {
    const finished = await keepSending(queued).catch(() =>
      lose(queued, 'Its encrypted copy is no longer on this device.'),
    );
    if (!finished) return;
    const vault = vaultOf(queued);
    if (vault) vault.items.remember(finished);
    else finishedWhileLocked.push(finished);
    state.arrived.add(queued.leaving);
    sendThumbnail(queued).catch(() => undefined);
    await leave(queued);
    // The server takes only so many uploads at once, and now has a place for another.
    state.nudge();
  }

  function newEntry(vault: OpenVault, upload: Upload, leaving = new AbortController()): QueuedUpload {
    const id = uploadIdOf(upload);
    seen.add(id);
    return { id, upload, leaving, accountId: vault.contents.account.id, queuedAt: vault.now().toISOString() };
  }

  async function save(vault: OpenVault, uploads: QueuedUpload[]) {
    await Promise.all(uploads.map(({ id }) => staging.claim(id)));
    await rowsOf(vault.contents.account.id).change(
      uploads.map(({ id, upload, queuedAt }) => [id, JSON.stringify({ upload, queuedAt })]),
    );
  }

  const allStaged = (queued: QueuedUpload) => report(queued, { stagedBytes: queued.upload.item.sizeBytes });

  /** A file whose copy is being sealed would be sealed anew after a crash, so none of it may be sent before that ends. */
  async function sealForSending(queued: QueuedUpload, incoming: IncomingFile) {
    if (!incoming.sealed) {
      return sealing
        .sealOriginal(incoming, (stagedBytes) => report(queued, { stagedBytes }))
        .catch(() => lose(queued, UNREADABLE));
    }
    const whole = await incoming.sealed;
    if (queued.leaving.signal.aborted) return;
    await intake.forget(queued.id).catch(() => undefined);
    return whole ? allStaged(queued) : lose(queued, UNREADABLE);
  }

  const open = (vault: OpenVault, queued: QueuedUpload) =>
    vault.items.open(queued.upload.item, readStaged(staging, stagedAs(queued)));

  async function checkAndSend(queued: QueuedUpload, plain: AsyncIterable<Bytes>, sealed?: Promise<unknown>) {
    await sealed;
    if (!(await sealing.opensWhole(plain, queued.leaving.signal)))
      return lose(queued, 'Sealpost closed before it had finished encrypting this.');
    allStaged(queued);
    await send(queued);
  }

  return {
    leave,
    open,

    /** Resolves once the files are in the queue. Each is sealed once, to this device, and sent from there. */
    async addFiles(vault: OpenVault, files: { upload: Upload; incoming: IncomingFile }[]) {
      const added = files.map(({ upload, incoming }) => ({
        incoming,
        queued: { ...newEntry(vault, upload, incoming.leaving), thumbnail: incoming.thumbnail },
      }));
      await save(
        vault,
        added.map(({ queued }) => queued),
      );
      for (const { queued, incoming } of added) {
        join(queued);
        keepThumbnail(queued).catch(() => undefined);
        void sealForSending(queued, incoming);
        void send(queued);
      }
    },

    /** A text has no original to add again, so this resolves only once its ciphertext is on the device. */
    async addText(vault: OpenVault, { upload, plain }: { upload: Upload; plain: Bytes }) {
      const queued = newEntry(vault, upload);
      try {
        await save(vault, [queued]);
        await stage(staging, stagedAs(queued), vault.items.seal(upload, [plain]), () => {});
      } catch (cause) {
        await erase(queued.accountId, queued.id).catch(() => undefined);
        throw new Error('This device has no room to keep the message until it is uploaded.', { cause });
      }
      join(queued, upload.item.sizeBytes);
      void send(queued);
      return queued.id;
    },

    sendAgain(queued: QueuedUpload) {
      report(queued, { status: 'queued', failure: undefined });
      void send(queued);
    },

    /** Takes up what this account left on the device, of which the files in `unfinished` may still be sealing. */
    async resume(vault: OpenVault, unfinished: IncomingFile[], cancelledIds: string[]) {
      const accountId = vault.contents.account.id;
      for (const [id, text] of await rowsOf(accountId).read()) {
        if (seen.has(id) || !(await staging.claim(id)) || seen.has(id)) continue;
        seen.add(id);
        const row = rowSchema.safeParse(JSON.parse(text)).data;
        const incoming = unfinished.find(({ file }) => file.id === id);
        // An edit whose text has arrived may still have its title to send.
        if (
          !row ||
          cancelledIds.includes(id) ||
          (!row.upload.edit && hasArrived(row.upload, vault.contents))
        ) {
          incoming?.leaving.abort();
          await erase(accountId, id);
          continue;
        }
        const { encThumbnail, ...stored } = row;
        const queued = {
          ...stored,
          id,
          accountId,
          leaving: incoming?.leaving ?? new AbortController(),
          thumbnail: encThumbnail ? Promise.resolve(encThumbnail) : incoming?.thumbnail,
        };
        join(queued);
        void checkAndSend(queued, open(vault, queued), incoming?.sealed);
      }
    },

    /** A vault that opens from the device's copy would show these as unfinished until its next refresh. */
    showFinished(vault: OpenVault) {
      for (const finished of finishedWhileLocked.splice(0))
        if (vault.contents.itemsById.get(finished.item.id)?.uploaded === false)
          vault.items.remember(finished);
    },

    /** An upload can look failed after a lost reply or a crash, although the server has all of it. */
    dropArrived(vault: OpenVault) {
      for (const queued of store.getState().queue) {
        const status = progressOf(queued)?.status;
        if ((status === 'lost' || status === 'refused') && hasArrived(queued.upload, vault.contents))
          void leave(queued);
      }
    },

    async forget(accountId: string) {
      const theirs = store.getState().queue.filter((queued) => queued.accountId === accountId);
      await Promise.all(theirs.map(leave));
      for (const id of (await rowsOf(accountId).read()).keys()) await erase(accountId, id);
    },

    halt() {
      for (const { leaving } of store.getState().queue) leaving.abort();
      seen.clear();
    },
  };
}
