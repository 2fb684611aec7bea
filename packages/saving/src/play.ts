import type { RemoteFile } from '@sealpost/client/remote-file';
import { requestedRange } from '@sealpost/contract/links';
import { plainSize } from '@sealpost/sealing';
import { IN_MEMORY_BYTES } from './in-page';
import { relayAddress, startRelay, type Offer } from './relayed';

/**
 * An address, good until `signal` aborts, from which a long recording is fetched as it plays. Undefined for a short
 * one, and where there is no relay. `mimeType` must be one that cannot carry script.
 */
export async function streamingAddress(
  file: RemoteFile,
  mimeType: string,
  { signal, onFailure }: Pick<Offer, 'signal' | 'onFailure'>,
): Promise<string | undefined> {
  const sizeBytes = plainSize(file.sealedBytes);
  if (sizeBytes <= IN_MEMORY_BYTES || !(await startRelay())) return undefined;
  return relayAddress({
    signal,
    onFailure,
    orderFor(header) {
      const range = requestedRange(header, sizeBytes) ?? { start: 0, end: sizeBytes };
      const headers = {
        'content-type': mimeType,
        'accept-ranges': 'bytes',
        'content-length': String(range.end - range.start),
        'content-range': `bytes ${range.start}-${range.end - 1}/${sizeBytes}`,
      };
      return { status: header ? 206 : 200, headers, body: { file, range } };
    },
  });
}
