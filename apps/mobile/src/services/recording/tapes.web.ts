// A recording has no original to pick again. So each piece is also sealed into the browser's storage as it comes,
// under a key that only the vault opens, and a page that closes or dies loses none of it.
import type { ItemMeta, OpenVault } from '@sealpost/client';
import {
  joinPieces,
  keyFromText,
  keyToText,
  newId,
  openFile,
  randomKey,
  sealFile,
  type Bytes,
  type Key,
} from '@sealpost/sealing';
import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import * as z from 'zod';
import { platform } from '@/security/platform';
import type { Recording } from '@/types/recording';
import { deviceStore } from '../deviceStore';
import { pickedFileOf } from '../items/picker.web';
import type * as onPhone from './tapes';
import { withLength } from './webmLength';

const labelSchema = z.object({ key: z.string(), fileName: z.string(), mimeType: z.string() });

const pieceStore = createStore('sealpost-recordings', 'pieces');
const labelsOf = (accountId: string) => deviceStore('recordings', accountId);
const draftName = (tapeId: string) => `recording.${tapeId}`;
const bindingOf = (itemKey: Key, tapeId: string, index: number) => ({
  itemKey,
  itemId: tapeId,
  versionId: String(index),
});

/** Gives the way to let go of it, or nothing if a tab is already looking after this tape. */
const claim = (tapeId: string) =>
  new Promise<(() => void) | undefined>((claimed) => {
    void navigator.locks.request(`sealpost.recording.${tapeId}`, { ifAvailable: true }, (lock) =>
      lock ? new Promise<void>((release) => claimed(release)) : claimed(undefined),
    );
  });

/** The label goes last, so that no piece is left that nothing knows of. */
async function erase(accountId: string, tapeId: string) {
  await pieceStore('readwrite', (pieces) => {
    pieces.delete(IDBKeyRange.bound([tapeId, 0], [tapeId, Infinity]));
    return promisifyRequest(pieces.transaction);
  });
  await labelsOf(accountId).change([[tapeId, undefined]]);
}

/** `millis` is the recording's length up to the end of the piece. */
interface Piece<Content = Blob> {
  content: Content;
  millis: number;
}

interface Reel extends ItemMeta {
  accountId: string;
  tapeId: string;
  pieces: Piece[];
  release?: () => void;
}

async function recordingOf({ accountId, tapeId, pieces, fileName, mimeType, release = () => {} }: Reel) {
  const spare = { release, erase: () => erase(accountId, tapeId).finally(release) };
  const joined = new Blob(pieces.map(({ content }) => content));
  const whole = new File([await withLength(joined, pieces.at(-1)?.millis ?? 0)], fileName, {
    type: mimeType,
  });
  if (whole.size === 0) return void (await spare.erase());
  return { file: { ...pickedFileOf(whole), recorded: true }, spare } satisfies Recording;
}

export type Tape = ReturnType<typeof startTape>;

export function startTape(vault: OpenVault, meta: ItemMeta) {
  const accountId = vault.contents.account.id;
  const tapeId = newId();
  const key = randomKey();
  const label = vault.sealDraft(draftName(tapeId), { ...meta, key: keyToText(key) });
  const pieces: Piece[] = [];
  let bytes = 0;
  const claimed = claim(tapeId);
  // After a failure no later piece is stored, so the spare has no gap. The recording itself goes on.
  let stored = claimed.then(() => labelsOf(accountId).change([[tapeId, label]]));

  async function store({ content, millis }: Piece, index: number) {
    const plain = new Uint8Array(await content.arrayBuffer());
    const sealed = await joinPieces(sealFile(platform.aes, bindingOf(key, tapeId, index), [plain]));
    await set([tapeId, index], { content: sealed, millis }, pieceStore);
  }

  return {
    /** Gives the size so far. */
    add(content: Blob, millis = 0) {
      const piece = { content, millis };
      const index = pieces.push(piece) - 1;
      stored = stored.then(() => store(piece, index));
      stored.catch(() => undefined);
      return (bytes += content.size);
    },

    async end(): Promise<Recording | undefined> {
      await stored.catch(() => undefined);
      return recordingOf({ ...meta, accountId, tapeId, pieces, release: await claimed });
    },
  };
}

async function piecesOn(tapeId: string, key: Key) {
  const pieces: Piece[] = [];
  for (let sealed; (sealed = await get<Piece<Bytes>>([tapeId, pieces.length], pieceStore));) {
    const plain = await joinPieces(
      openFile(platform.aes, bindingOf(key, tapeId, pieces.length), [sealed.content]),
    ).catch(() => undefined);
    // What came before a damaged piece still plays.
    if (!plain) break;
    pieces.push({ content: new Blob([plain]), millis: sealed.millis });
  }
  return pieces;
}

/** What a page was recording, or had not yet added, when it closed. */
export const recordingsLeftBehind: typeof onPhone.recordingsLeftBehind = async (vault) => {
  const accountId = vault.contents.account.id;
  const found: Recording[] = [];
  for (const [tapeId, label] of await labelsOf(accountId).read()) {
    const release = await claim(tapeId);
    if (!release) continue;
    const { key, ...meta } = vault.openDraft(draftName(tapeId), label, labelSchema);
    const pieces = await piecesOn(tapeId, keyFromText(key));
    const recording = await recordingOf({ ...meta, accountId, tapeId, pieces, release });
    if (recording) found.push(recording);
  }
  return found;
};

export async function forgetRecordings(accountId: string) {
  for (const tapeId of (await labelsOf(accountId).read()).keys()) await erase(accountId, tapeId);
}
