import { openRemoteFile, type RemoteFile } from '@sealpost/client/remote-file';
import type { Bytes } from '@sealpost/sealing';
import { makeZip, predictLength } from 'client-zip';

/** Bytes that only this page can make, such as from a file on its disk. The relay cannot take these. */
type LocalContent = () => AsyncIterable<Bytes>;

/** How to make a file's bytes. Any but a local one is plain data, so that a page can pass it to the relay. */
export type Content = RemoteFile | Bytes | Blob | Outgoing[] | LocalContent;

/** Something to hand to the browser: one item, or a ZIP of several. */
export interface Outgoing {
  fileName: string;
  sizeBytes: number;
  content: Content;
}

const zipEntry = ({ fileName, sizeBytes }: Outgoing) => ({ name: fileName, size: sizeBytes });

/** An uncompressed ZIP that is made as it is read. The files' names must be distinct. */
export const zipOf = (fileName: string, files: Outgoing[]): Outgoing => ({
  fileName,
  sizeBytes: Number(predictLength(files.map(zipEntry))),
  content: files.map(({ fileName, sizeBytes, content }) => ({ fileName, sizeBytes, content })),
});

// Lazily, so that one file is downloaded at a time.
function* zipEntries(files: Outgoing[], signal: AbortSignal) {
  for (const file of files) yield { ...zipEntry(file), input: readContent(file.content, signal) };
}

/** The bytes are whole only if this ends without throwing. */
export async function* readContent(content: Content, signal: AbortSignal): AsyncGenerator<Bytes> {
  if (content instanceof Uint8Array) yield content;
  else if (content instanceof Blob) yield new Uint8Array(await content.arrayBuffer());
  else if (typeof content === 'function') yield* content();
  else if (Array.isArray(content)) {
    const reader = (makeZip(zipEntries(content, signal)) as ReadableStream<Bytes>).getReader();
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) yield piece.value;
  } else yield* openRemoteFile(content, { signal });
}
