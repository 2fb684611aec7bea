import { titleSchema } from '@sealpost/contract';
import { sealedSize } from '@sealpost/sealing';
import type { Contents, Item } from '../vault/contents';
import type { OpenVault } from '../open-vault';
import { textOf, type EditBase, type Message } from './actions';
import { cancellations } from './cancellations';
import type { UploadDevice } from './device';
import { itemTypeOf } from './file-kinds';
import { fileSealing } from './file-sealing';
import { pickedFiles, problemWith } from './picks';
import { queueState, type IncomingFile, type QueuedUpload, type QueueEvents } from './queue-state';
import { queuedUploads } from './queued-uploads';
import { growthBy, lackOfRoom, usageAfter } from './room';

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/** Tells a message's two versions apart in the list, where the title has room for it. */
const otherVersionOf = (title: string) => titleSchema.safeParse(`${title} (other version)`).data ?? title;

/** The one way that content reaches the server. It is sealed to the device first, and sent from there when it can be. */
export function createUploadQueue(device: UploadDevice, events: QueueEvents = {}) {
  const state = queueState(device, events);
  const { store, find, progressOf, nudge } = state;
  const sealing = fileSealing(state);
  const picks = pickedFiles(state, sealing);
  const uploads = queuedUploads(state, sealing);
  const cancelled = cancellations(state);
  let unfinished: Promise<IncomingFile[]> = Promise.resolve([]);
  let stopWatching: (() => void) | undefined;

  /** Why new items of these sizes would not fit beside what is queued. Needs no server. */
  function lackOfRoomFor(contents: Contents, plainSizes: number[]) {
    const { queue, cancelledIds } = store.getState();
    const queued = queue.flatMap(({ accountId, upload }) =>
      accountId === contents.account.id ? upload : [],
    );
    const more = growthBy(plainSizes.map((bytes) => ({ sizeBytes: sealedSize(bytes) })));
    return lackOfRoom(contents, usageAfter(contents, queued, cancelledIds), more);
  }

  function requireRoom(vault: OpenVault, plainSizes: number[]) {
    const lack = lackOfRoomFor(vault.contents, plainSizes);
    if (lack) throw lack;
  }

  async function addMessage(vault: OpenVault, message: Message): Promise<string> {
    const prepared = vault.items.prepareMessage(message);
    requireRoom(vault, [prepared.plain.length]);
    return uploads.addText(vault, prepared);
  }

  const editMessage = async (vault: OpenVault, item: Item, message: Message, base?: EditBase) =>
    uploads.addText(vault, vault.items.prepareEdit(item, message, base));

  const readMessage = async (vault: OpenVault, queued: QueuedUpload): Promise<Message> => ({
    title: vault.items.describe(queued.upload, queued.queuedAt).title,
    text: await textOf(uploads.open(vault, queued)),
  });

  function lock() {
    stopWatching?.();
    store.setState({ vault: null });
  }

  return {
    store,
    /** Makes waiting uploads try again at once, as when the connection returns. */
    nudge,

    /** Seals the plaintext that a crash left behind, which needs no unlock. */
    async start() {
      const taking = picks.takeUpInterrupted();
      unfinished = taking.catch(() => []);
      await taking;
    },

    /** Sends this account's uploads from now on, with those that it left on the device. */
    async unlock(vault: OpenVault) {
      const accountId = vault.contents.account.id;
      stopWatching?.();
      stopWatching = vault.subscribe(() => {
        // Wakes the uploads that wait for room.
        store.setState({});
        uploads.dropArrived(vault);
        void cancelled.tellServer();
      });
      store.setState({ vault, sender: { accountId, api: vault.api } });
      uploads.showFinished(vault);
      nudge();
      const stillSealing = await unfinished;
      // No account may add what was picked under another.
      picks.discard(store.getState().picks.filter((pick) => pick.accountId !== accountId));
      await uploads.resume(vault, stillSealing, await cancelled.load(accountId));
      store.setState({ resumed: true });
      void cancelled.tellServer();
    },

    /** Lets go of the keys. Sending goes on. */
    lock,

    /** What is queued waits, unseen, until the same account unlocks again. */
    signOut() {
      lock();
      picks.discard();
      store.setState({ sender: null, cancelledIds: [], resumed: false });
    },

    /** Deletes all that a deleted account left on the device. */
    async forget(accountId: string) {
      await uploads.forget(accountId);
      await cancelled.forget(accountId);
    },

    /** Ends all work, as closing the app does. What is on the device is taken up again at the next start. */
    stop() {
      lock();
      uploads.halt();
      for (const { leaving } of store.getState().picks) leaving.abort();
      void unfinished.then((files) => files.forEach(({ leaving }) => leaving.abort()));
      store.setState(store.getInitialState());
    },

    lackOfRoomFor,
    holdPicked: picks.hold,
    readPick: sealing.read,
    retitlePick: picks.retitle,
    discardPicks: picks.discard,

    /**
     * Queues all of the picked files that are small enough, or none if the plan has no room. Gives their item ids.
     * With `titles`, by item id, only those files are queued, in that order.
     */
    async addPicked(vault: OpenVault, titles?: ReadonlyMap<string, string>): Promise<string[]> {
      picks.discard(store.getState().picks.filter(({ file }) => problemWith(file)));
      const held = store.getState().picks;
      const usable = titles
        ? [...titles].flatMap(([id, title]) =>
            held.filter(({ file }) => file.id === id).map((pick) => ({ ...pick, title })),
          )
        : held;
      requireRoom(
        vault,
        usable.map(({ file }) => file.plainBytes),
      );
      const files = usable.map((incoming) => {
        const { file, title, binding } = incoming;
        return { incoming, upload: vault.items.prepare({ ...file, title, type: itemTypeOf(file) }, binding) };
      });
      await uploads.addFiles(vault, files);
      picks.letGo(usable);
      return usable.map(({ file }) => file.id);
    },

    /** Resolves to the item's id, once the message is safe on the device. */
    addMessage,

    /** Queues new content for a message. If `base` is no longer what the server has, the edit stops as a conflict. */
    editMessage,

    /** Reads a queued message or edit back from the device. */
    readMessage,

    /** Ends a conflict by putting the edit in the place of `other`, the version that the owner was shown. */
    async replaceOther(vault: OpenVault, id: string, other: Item) {
      const queued = find(id);
      if (!queued?.upload.edit) return undefined;
      const { title, text } = await readMessage(vault, queued);
      const editId = await editMessage(vault, other, {
        title: queued.upload.edit.renames ? title : other.title,
        text,
      });
      await uploads.leave(queued);
      return editId;
    },

    /** Ends a conflict by making the edit a message of its own. Without room for that, the conflict stays. */
    async keepAsNew(vault: OpenVault, id: string) {
      const queued = find(id);
      if (!queued?.upload.edit) return undefined;
      const { title, text } = await readMessage(vault, queued);
      const sameTitle = vault.contents.itemsById.get(queued.upload.item.id)?.title === title;
      const itemId = await addMessage(vault, { title: sameTitle ? otherVersionOf(title) : title, text });
      await uploads.leave(queued);
      return itemId;
    },

    retry(id: string) {
      const queued = find(id);
      if (queued && progressOf(queued)?.status === 'refused') uploads.sendAgain(queued);
      else nudge();
    },

    /** Stops an upload, even one that began elsewhere. Its room comes back as soon as the server can be told. */
    async cancel(vault: OpenVault, id: string) {
      const queued = find(id);
      if (!queued?.upload.edit) await cancelled.add(vault.contents.account.id, id, queued);
      if (queued) await uploads.leave(queued);
      void cancelled.tellServer();
    },
  };
}
