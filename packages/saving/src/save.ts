import type { Outgoing } from './content';
import { IN_MEMORY_BYTES, toBlob, type Transfer } from './in-page';
import { relayAddress, startRelay } from './relayed';

/** Whatever the file claims to be, so that no browser renders it in our origin or adds an extension. */
const OPAQUE = 'application/octet-stream';
const PICK_UP_MS = 8000;
/** Safari asks before it saves, and reads the file only after the answer. */
const LINGER_MS = 10 * 60_000;

export async function saveFromMemory(file: Outgoing, transfer: Transfer) {
  const href = URL.createObjectURL(await toBlob(file, OPAQUE, transfer));
  Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
  const revoke = () => URL.revokeObjectURL(href);
  setTimeout(revoke, LINGER_MS);
  transfer.signal.addEventListener('abort', revoke);
}

/** RFC 8187, which escapes four characters more than `encodeURIComponent`. */
const attachment = (name: string) =>
  `attachment; filename*=UTF-8''${encodeURIComponent(name).replace(/['()*]/g, (c) => `%${c.charCodeAt(0).toString(16)}`)}`;

/** False if the browser never came for the file. */
function saveThroughRelay(file: Outgoing, { signal, onProgress }: Transfer): Promise<boolean> {
  const offered = new AbortController();
  return new Promise<boolean>((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason), { signal: offered.signal });
    const ignored = setTimeout(resolve, PICK_UP_MS, false);
    const src = relayAddress({
      signal: offered.signal,
      orderFor() {
        clearTimeout(ignored);
        const headers = {
          'content-type': OPAQUE,
          'content-length': String(file.sizeBytes),
          'content-disposition': attachment(file.fileName),
        };
        return { status: 200, headers, body: { content: file.content } };
      },
      onProgress,
      onEnd: (how) =>
        how === 'done' ? resolve(true) : reject(new Error('The browser stopped the download.')),
      onFailure: reject,
    });
    // A frame, because Chromium takes a link with `download` straight to the network.
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, src });
    document.body.append(frame);
    offered.signal.addEventListener('abort', () => setTimeout(() => frame.remove(), LINGER_MS));
  }).finally(() => offered.abort());
}

/** Resolves only once every byte has been authenticated and handed to the browser. */
export async function save(file: Outgoing, transfer: Transfer): Promise<void> {
  const askBeforeLeaving = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', askBeforeLeaving);
  try {
    const large = file.sizeBytes > IN_MEMORY_BYTES;
    if (large && (await startRelay()) && (await saveThroughRelay(file, transfer))) return;
    await saveFromMemory(file, transfer);
  } finally {
    removeEventListener('beforeunload', askBeforeLeaving);
  }
}
