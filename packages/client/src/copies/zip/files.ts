import { STORED } from '@sealpost/contract/zip-headers';
import type { Bytes } from '@sealpost/sealing';
import { Reader, ZipReader, type FileEntry } from '@zip.js/zip.js/index-native.cjs';
import { CopyError } from '../errors';
import { MAX_COPY_FILES } from '../format';
import { readLocalHeader, withNewDirectory } from './salvage';
import { between, piecesOf, type ArchivedFile, type ByteSource } from './source';

/** Windows packs a file of over 2 GB with Deflate64. */
const KNOWN_METHODS = [STORED, 8, 9];
/** The list of files is the only thing that the library reads whole. */
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

class SourceReader extends Reader<never> {
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super();
    this.source = source;
    this.size = source.size;
  }

  override async readUint8Array(start: number, length: number) {
    if (length > MAX_DIRECTORY_BYTES) throw new CopyError('too-large');
    return this.source.read(Math.min(start, this.size), Math.min(start + length, this.size));
  }
}

async function* unpacked(entry: FileEntry): AsyncGenerator<Bytes> {
  const { readable, writable } = new TransformStream<Bytes, Bytes>();
  const reader = readable.getReader();
  let failure: unknown;
  entry.getData(writable).catch((error: unknown) => {
    failure = error;
    // Ends the loop below, which would otherwise wait for ever if nothing was written.
    return reader.cancel().catch(() => undefined);
  });
  try {
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) yield piece.value;
    if (failure) throw failure;
  } finally {
    await reader.cancel().catch(() => undefined);
  }
}

function archivedFile(zip: ByteSource, entry: FileEntry): ArchivedFile {
  async function* read(start: number, end: number) {
    if (entry.encrypted || !KNOWN_METHODS.includes(entry.compressionMethod))
      throw new CopyError('unknown-packing');
    if (entry.compressionMethod !== STORED) return yield* between(unpacked(entry), start, end);
    // Read in place, because the library would begin at the file's first byte, and a video is sought.
    const header = await readLocalHeader(zip, entry.offset);
    if (!header) throw new Error('The file has no header.');
    yield* piecesOf(zip, header.dataStart + start, Math.min(header.dataStart + end, zip.size));
  }
  return { path: entry.filename, size: entry.uncompressedSize, read };
}

async function listed(zip: ByteSource): Promise<ArchivedFile[]> {
  // No name is ever used as a path, and every file is checked by its own cryptography, so the library may be lenient.
  const reader = new ZipReader(new SourceReader(zip), {
    strictness: 'tolerant',
    maxAppendedDataSize: 64 * 1024,
    useWebWorkers: false,
  });
  const files: ArchivedFile[] = [];
  for await (const entry of reader.getEntriesGenerator()) {
    if (!entry.directory) files.push(archivedFile(zip, entry));
    if (files.length > MAX_COPY_FILES) throw new CopyError('too-large');
  }
  return files;
}

/** The files in a ZIP. If it `isCut`, they are those that come whole before the cut. */
export async function filesInZip(zip: ByteSource): Promise<{ files: ArchivedFile[]; isCut: boolean }> {
  try {
    return { files: await listed(zip), isCut: false };
  } catch (error) {
    if (error instanceof CopyError) throw error;
    if (!(await readLocalHeader(zip, 0))) throw new CopyError('not-a-copy', error);
    return { files: await listed(await withNewDirectory(zip)), isCut: true };
  }
}
