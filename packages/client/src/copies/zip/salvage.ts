// A ZIP lists its files at its end, so a library can read nothing of one that is cut short. This finds the files by
// their own headers instead, and gives the ZIP a new list.
import {
  centralDirectory,
  LOCAL_HEADER,
  LOCAL_HEADER_BYTES,
  type PlacedEntry,
} from '@sealpost/contract/zip-headers';
import { joinPieces, type Bytes } from '@sealpost/sealing';
import { MAX_COPY_FILES } from '../format';
import { PIECE_BYTES, type ByteSource } from './source';

const SIZES_FOLLOW = 0x0008;
const DESCRIPTOR = 0x08074b50;
const DESCRIPTOR_BYTES = 16;
const FIRST_SIGNATURE_BYTE = 0x50;

const viewOf = (bytes: Bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const sizesAt = (view: DataView, at: number) => ({
  crc32: view.getUint32(at, true),
  packedBytes: view.getUint32(at + 4, true),
  sizeBytes: view.getUint32(at + 8, true),
});

/** Undefined unless a file's header starts at this offset. */
export async function readLocalHeader(zip: ByteSource, offset: number) {
  if (offset + LOCAL_HEADER_BYTES > zip.size) return undefined;
  const view = viewOf(await zip.read(offset, offset + LOCAL_HEADER_BYTES));
  if (view.getUint32(0, true) !== LOCAL_HEADER) return undefined;
  const nameEnd = offset + LOCAL_HEADER_BYTES + view.getUint16(26, true);
  return {
    method: view.getUint16(8, true),
    sizes: view.getUint16(6, true) & SIZES_FOLLOW ? undefined : sizesAt(view, 14),
    nameEnd,
    dataStart: nameEnd + view.getUint16(28, true),
  };
}

/** macOS gives a file's sizes only after its data, in a record that can be told by holding its own distance. */
async function sizesAfter(zip: ByteSource, dataStart: number) {
  for (let from = dataStart; from < zip.size; from += PIECE_BYTES) {
    const bytes = await zip.read(from, Math.min(from + PIECE_BYTES + DESCRIPTOR_BYTES, zip.size));
    const view = viewOf(bytes);
    const next = (at: number) => bytes.indexOf(FIRST_SIGNATURE_BYTE, at);
    for (let at = next(0); at >= 0 && at + DESCRIPTOR_BYTES <= bytes.length; at = next(at + 1)) {
      if (view.getUint32(at, true) !== DESCRIPTOR) continue;
      const sizes = sizesAt(view, at + 4);
      if (sizes.packedBytes === from + at - dataStart) return sizes;
    }
  }
  return undefined;
}

async function wholeEntries(zip: ByteSource): Promise<PlacedEntry[]> {
  const entries: PlacedEntry[] = [];
  for (let offset = 0; entries.length <= MAX_COPY_FILES;) {
    const header = await readLocalHeader(zip, offset);
    const sizes = header && (header.sizes ?? (await sizesAfter(zip, header.dataStart)));
    if (!header || !sizes || header.dataStart + sizes.packedBytes > zip.size) break;
    const name = new TextDecoder().decode(await zip.read(offset + LOCAL_HEADER_BYTES, header.nameEnd));
    entries.push({ name, offset, ...sizes, packed: { method: header.method, sizeBytes: sizes.packedBytes } });
    offset = header.dataStart + sizes.packedBytes + (header.sizes ? 0 : DESCRIPTOR_BYTES);
  }
  return entries;
}

/** The same bytes, followed by a list of the files that are whole in them. */
export async function withNewDirectory(zip: ByteSource): Promise<ByteSource> {
  const directory = centralDirectory(await wholeEntries(zip), zip.size, new Date(1980, 0, 1));
  const inZip = (at: number) => Math.min(at, zip.size);
  return {
    size: zip.size + directory.length,
    read: async (start, end) =>
      end <= zip.size
        ? zip.read(start, end)
        : joinPieces([
            await zip.read(inZip(start), zip.size),
            directory.subarray(start - inZip(start), end - zip.size),
          ]),
  };
}
