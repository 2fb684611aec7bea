// The records of a ZIP file (PKWARE's APPNOTE 6.3.10, section 4.3). The server knows each blob's size and CRC-32, so
// these are written ahead of the bytes, which then pass untouched. So any range of a ZIP can be made
// by itself, which no ZIP library offers.

type Bytes = Uint8Array<ArrayBuffer>;

export const LOCAL_HEADER = 0x04034b50;
export const LOCAL_HEADER_BYTES = 30;
const DIRECTORY_HEADER = 0x02014b50;
const ZIP64_END = 0x06064b50;
const ZIP64_LOCATOR = 0x07064b50;
const END = 0x06054b50;

export const STORED = 0;
const UTF8_NAME = 0x0800;
const PLAIN_VERSION = 20;
const ZIP64_VERSION = 45;
const ZIP64_FIELD = 1;
/** In a field of 32 bits, this sends the reader to the ZIP64 record. */
const SEE_ZIP64 = 0xffffffff;

/** No file of a copy reaches 4 GiB, so only offsets ever need ZIP64. */
export interface ZipEntry {
  name: string;
  sizeBytes: number;
  crc32: number;
  /** Only in a ZIP that another program packed. */
  packed?: { method: number; sizeBytes: number };
}

export interface PlacedEntry extends ZipEntry {
  /** Of its local header. */
  offset: number;
}

const littleEndian = (bytes: number) => (value: number) =>
  Array.from({ length: bytes }, (_, at) => Math.floor(value / 256 ** at) % 256);
const u16 = littleEndian(2);
const u32 = littleEndian(4);
const u64 = littleEndian(8);
const encoder = new TextEncoder();

/** In UTC, so that every process writes the same bytes. */
const dosTime = (at: Date) => [
  ...u16((at.getUTCHours() << 11) | (at.getUTCMinutes() << 5) | (at.getUTCSeconds() >> 1)),
  ...u16(((at.getUTCFullYear() - 1980) << 9) | ((at.getUTCMonth() + 1) << 5) | at.getUTCDate()),
];

/** The fields that both headers of a file have, from the flags to the length of the name. */
const description = ({ name, sizeBytes, crc32, packed }: ZipEntry, madeAt: Date) => [
  ...u16(UTF8_NAME),
  ...u16(packed?.method ?? STORED),
  ...dosTime(madeAt),
  ...u32(crc32),
  ...u32(packed?.sizeBytes ?? sizeBytes),
  ...u32(sizeBytes),
  ...u16(encoder.encode(name).length),
];

export const localHeader = (entry: ZipEntry, madeAt: Date): Bytes =>
  Uint8Array.from([
    ...u32(LOCAL_HEADER),
    ...u16(PLAIN_VERSION),
    ...description(entry, madeAt),
    ...u16(0),
    ...encoder.encode(entry.name),
  ]);

function directoryHeader(entry: PlacedEntry, madeAt: Date): number[] {
  const isFar = entry.offset >= SEE_ZIP64;
  const extra = isFar ? [...u16(ZIP64_FIELD), ...u16(8), ...u64(entry.offset)] : [];
  return [
    ...u32(DIRECTORY_HEADER),
    ...u16(ZIP64_VERSION),
    ...u16(isFar ? ZIP64_VERSION : PLAIN_VERSION),
    ...description(entry, madeAt),
    ...u16(extra.length),
    // No comment, the first disk, and no attributes.
    ...littleEndian(10)(0),
    ...u32(Math.min(entry.offset, SEE_ZIP64)),
    ...encoder.encode(entry.name),
    ...extra,
  ];
}

/** All that follows the last file, which ends at `start`. */
export function centralDirectory(entries: PlacedEntry[], start: number, madeAt: Date): Bytes {
  const headers = entries.flatMap((entry) => directoryHeader(entry, madeAt));
  const count = entries.length;
  const zip64 = [
    ...[...u32(ZIP64_END), ...u64(44), ...u16(ZIP64_VERSION), ...u16(ZIP64_VERSION), ...u32(0), ...u32(0)],
    ...[...u64(count), ...u64(count), ...u64(headers.length), ...u64(start)],
    ...[...u32(ZIP64_LOCATOR), ...u32(0), ...u64(start + headers.length), ...u32(1)],
  ];
  const end = [
    ...[...u32(END), ...u16(0), ...u16(0), ...u16(count), ...u16(count)],
    ...[...u32(headers.length), ...u32(Math.min(start, SEE_ZIP64)), ...u16(0)],
  ];
  return Uint8Array.from(headers.concat(start >= SEE_ZIP64 ? zip64 : [], end));
}
