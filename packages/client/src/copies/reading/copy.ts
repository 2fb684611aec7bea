import {
  contentNameOf,
  MANIFEST_NAME,
  MAX_MANIFEST_BYTES,
  SPARE_MANIFEST_NAME,
  thumbnailNameOf,
} from '@sealpost/contract/copy-files';
import { joinPieces, type Bytes } from '@sealpost/sealing';
import * as z from 'zod';
import { CopyError } from '../errors';
import {
  checksumOf,
  COPY_FORMAT,
  COPY_VERSION,
  manifestSchema,
  MAX_COPY_FILES,
  type CopiedItem,
  type Manifest,
} from '../format';
import { filesInZip } from '../zip/files';
import { piecesOf, type ArchivedFile, type ByteSource } from '../zip/source';

const MAX_THUMBNAIL_BYTES = 1024 * 1024;

type Version = Pick<CopiedItem, 'versionId' | 'sizeBytes'>;

/** A copy whose manifest has been read. Nothing of it is decrypted. */
export interface Copy {
  manifest: Manifest;
  /** The ZIP ends early. Whatever came whole before the cut can still be read. */
  isCut: boolean;
  /** Why an item cannot be read, as far as that shows without reading it. */
  faultOf(item: Version): CopyError | undefined;
  /** An item's ciphertext. Only opening it shows that it is whole. */
  fileOf(item: Version): { sealedBytes: number; read(start: number, end: number): AsyncGenerator<Bytes> };
  /** Sealed, as the server stores it. */
  thumbnailOf(item: Version): Promise<string | undefined>;
}

/** Repacking adds folders above a file, and some disks change the case of its name. */
const nameOf = ({ path }: ArchivedFile) => path.replace(/^.*[/\\]/s, '').toLowerCase();

const textOf = async (file: ArchivedFile) =>
  new TextDecoder().decode(await joinPieces(file.read(0, file.size)));

const headingSchema = z.looseObject({ format: z.literal(COPY_FORMAT), version: z.number() });

async function readManifest(file: ArchivedFile): Promise<Manifest | CopyError> {
  if (file.size > MAX_MANIFEST_BYTES) return new CopyError('too-large');
  try {
    const { version, checksum, copy } = headingSchema.parse(JSON.parse(await textOf(file)));
    if (version > COPY_VERSION) return new CopyError('newer-format');
    return checksum === checksumOf(copy) ? manifestSchema.parse(copy) : new CopyError('damaged');
  } catch (error) {
    return error instanceof CopyError ? error : new CopyError('damaged', error);
  }
}

async function findManifest(files: ArchivedFile[], isCut: boolean): Promise<Manifest> {
  let failure: CopyError | undefined;
  for (const name of [MANIFEST_NAME, SPARE_MANIFEST_NAME]) {
    let found: Manifest | undefined;
    for (const file of files.filter((each) => nameOf(each) === name)) {
      const read = await readManifest(file);
      if (read instanceof CopyError) failure ??= read;
      else if (found && found.id !== read.id) throw new CopyError('several-copies');
      else found = read;
    }
    if (found) return found;
  }
  throw failure ?? new CopyError(isCut ? 'cut' : 'not-a-copy');
}

async function copyOf(files: ArchivedFile[], isCut: boolean): Promise<Copy> {
  const manifest = await findManifest(files, isCut);
  const byName = new Map(files.map((file) => [nameOf(file), file]));

  function find(item: Version): ArchivedFile | CopyError {
    const file = byName.get(contentNameOf(item));
    if (!file) return new CopyError(isCut ? 'item-cut' : 'item-missing');
    if (file.size === item.sizeBytes) return file;
    return new CopyError(file.size < item.sizeBytes ? 'item-cut' : 'item-damaged');
  }

  async function* read(item: Version, start: number, end: number) {
    const file = find(item);
    if (file instanceof CopyError) throw file;
    try {
      yield* file.read(start, end);
    } catch (error) {
      throw error instanceof CopyError ? error : new CopyError('item-damaged', error);
    }
  }

  return {
    manifest,
    isCut,
    faultOf: (item) => [find(item)].find((found) => found instanceof CopyError),
    fileOf: (item) => ({ sealedBytes: item.sizeBytes, read: (start, end) => read(item, start, end) }),
    async thumbnailOf(item) {
      const file = byName.get(thumbnailNameOf(item));
      return file && file.size <= MAX_THUMBNAIL_BYTES ? textOf(file).catch(() => undefined) : undefined;
    },
  };
}

export async function readCopy(zip: ByteSource): Promise<Copy> {
  const { files, isCut } = await filesInZip(zip);
  return copyOf(files, isCut);
}

/** For a copy that has been unpacked: all the files in its folder, at any depth. */
export async function readCopyFolder(files: { path: string; source: ByteSource }[]): Promise<Copy> {
  if (files.length > MAX_COPY_FILES) throw new CopyError('too-large');
  const archived = files.map(({ path, source }): ArchivedFile => ({
    path,
    size: source.size,
    read: (start, end) => piecesOf(source, start, end),
  }));
  return copyOf(archived, false);
}
