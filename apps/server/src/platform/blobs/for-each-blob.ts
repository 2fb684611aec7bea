import pLimit from 'p-limit';

/** Most of a small blob's time is spent waiting for the disk or the network, so several are handled at once. */
export async function forEachBlob<Blob>(
  blobs: Blob[],
  handle: (blob: Blob) => Promise<unknown>,
  atOnce = 8,
): Promise<void> {
  const limit = pLimit(atOnce);
  await Promise.all(blobs.map((blob) => limit(handle, blob))).finally(limit.clearQueue);
}
