import type { Intake, NewFile, PickedFile } from '@sealpost/client';
import { MAX_FILE_BYTES } from '@sealpost/contract';
import { CHUNK_BYTES, keyFromText, keyToText, newId, openRecord, sealRecord } from '@sealpost/sealing';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import * as z from 'zod';
import { secrets } from '@/security/secrets';
import { deviceStore } from '../deviceStore';

const noteSchema = z.object({
  accountId: z.string(),
  versionId: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  plainBytes: z.number(),
  recorded: z.boolean().optional(),
});

const notes = deviceStore('picks', 'device');
const keyName = (itemId: string) => `sealpost.pick.${itemId}`;
// In the cache, which no backup holds.
const allCopies = () => new Directory(Paths.cache, 'picked');
export const copyOf = (itemId: string) => new File(allCopies(), itemId);

function* piecesOf(itemId: string) {
  // `File.slice` would read the whole file.
  const handle = copyOf(itemId).open(FileMode.ReadOnly);
  try {
    for (let piece; (piece = handle.readBytes(CHUNK_BYTES)).length > 0;) yield piece;
  } finally {
    handle.close();
  }
}

interface Chosen {
  uri: string;
  name?: string | null;
  mimeType?: string;
  size?: number | null;
  recorded?: boolean;
}

async function adopt({ uri, name, mimeType, size, recorded }: Chosen, id: string): Promise<PickedFile> {
  const source = new File(uri);
  const file = {
    id,
    fileName: name ?? source.name,
    mimeType: mimeType ?? '',
    recorded,
    read: () => piecesOf(id),
  };
  // It will only be named as too large, and its copy could fill the phone.
  if (size && size > MAX_FILE_BYTES) return { ...file, plainBytes: size };
  allCopies().create({ idempotent: true });
  // Anywhere else it is the owner's original.
  if (source.uri.startsWith(Paths.cache.uri)) await source.move(copyOf(id));
  else await source.copy(copyOf(id));
  return { ...file, plainBytes: copyOf(id).size };
}

/** Takes charge of a plaintext copy of each chosen file, or of none if one of them cannot be read. */
export async function adoptAll(chosen: Chosen[]): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  const ids: string[] = [];
  try {
    for (const one of chosen) {
      const id = newId();
      ids.push(id);
      files.push(await adopt(one, id));
    }
    return files;
  } catch (failure) {
    ids.forEach(intake.wipeCopy);
    throw failure;
  }
}

async function recall(itemId: string, note: string): Promise<NewFile | undefined> {
  const key = await secrets.read(keyName(itemId));
  if (key === null) return undefined;
  const itemKey = keyFromText(key);
  const { accountId, versionId, ...file } = openRecord(itemKey, 'draft', itemId, note, noteSchema);
  return {
    accountId,
    binding: { itemId, versionId, itemKey },
    file: { ...file, id: itemId, read: () => piecesOf(itemId) },
  };
}

/**
 * Picked files, from the picker until they are both sealed and added. For that long a file's own key is in the
 * keychain, so that a start after a crash can finish sealing its copy, and delete it, without waiting for an unlock.
 */
export const intake: Intake = {
  hasCopy: (itemId: string) => copyOf(itemId).exists,

  wipeCopy(itemId: string) {
    if (intake.hasCopy(itemId)) copyOf(itemId).delete();
  },

  async remember({ accountId, binding: { itemId, versionId, itemKey }, file }: NewFile) {
    const note = sealRecord(itemKey, 'draft', itemId, noteSchema.parse({ ...file, accountId, versionId }));
    // The note comes first and goes last, since the keychain cannot be listed.
    await notes.change([[itemId, note]]);
    await secrets.write(keyName(itemId), keyToText(itemKey));
  },

  async forget(itemId: string) {
    intake.wipeCopy(itemId);
    await secrets.remove(keyName(itemId));
    await notes.change([[itemId, undefined]]);
  },

  /** What the app was taking in when it last closed. Any other copy is deleted. */
  async interrupted(): Promise<NewFile[]> {
    const copies = allCopies().exists ? allCopies().list() : [];
    const noted = await notes.read();
    for (const copy of copies) if (!noted.has(copy.name)) copy.delete();
    const files: NewFile[] = [];
    for (const [itemId, note] of noted) {
      const file = await recall(itemId, note);
      if (file) files.push(file);
      else await intake.forget(itemId);
    }
    return files;
  },
};
