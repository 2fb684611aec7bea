import { fixWebmDuration } from '@fix-webm-duration/fix';

/** The ids and the "unknown size" of RFC 9559 and RFC 8794, as a header's bytes read one to a character. */
const OPEN_ENDED_SEGMENT = '\x18\x53\x80\x67\x01\xff\xff\xff\xff\xff\xff\xff';
const CLUSTER = '\x1f\x43\xb6\x75';
const LONGEST_HEADER_BYTES = 4096;

/**
 * A browser writes a WebM file's header before it knows the length, and players then show no way to seek.
 * Only the header is rewritten, since the library would hold a whole file in memory many times over.
 */
export async function withLength(recording: Blob, millis: number): Promise<Blob> {
  const start = String.fromCharCode(
    ...new Uint8Array(await recording.slice(0, LONGEST_HEADER_BYTES).arrayBuffer()),
  );
  const headerBytes = start.indexOf(CLUSTER);
  if (headerBytes < 0 || !start.includes(OPEN_ENDED_SEGMENT)) return recording;
  const header = await fixWebmDuration(recording.slice(0, headerBytes), millis, { logger: false });
  return new Blob([header, recording.slice(headerBytes)]);
}
