import { distinctNames, savedNameOf } from '@sealpost/client/recipient';
import type { Bytes } from '@sealpost/sealing';
import { makeZip, predictLength } from 'client-zip';
import type { Outgoing } from './outgoing';

function textFile({ title, text }: { title: string; text: string }): Outgoing {
  const bytes = new TextEncoder().encode(text);
  return {
    fileName: savedNameOf({ type: 'message', title, fileName: '' }),
    sizeBytes: bytes.length,
    async *read() {
      yield bytes;
    },
  };
}

/** A whole delivery, its note included, as one uncompressed ZIP that is made as it is read. */
export function zipOf(
  packageName: string,
  items: Outgoing[],
  note: { title: string; text: string },
): Outgoing {
  const distinct = distinctNames();
  const files = [...items, ...(note.text ? [textFile(note)] : [])].map((file) => ({
    file,
    name: distinct(file.fileName),
    size: file.sizeBytes,
  }));

  // Lazily, so that one file is downloaded at a time.
  function* entries(signal: AbortSignal) {
    for (const { file, name, size } of files) yield { name, size, input: file.read({ signal }) };
  }

  return {
    fileName: savedNameOf({ type: 'file', title: `${packageName}.zip`, fileName: '' }),
    sizeBytes: Number(predictLength(files)),
    async *read({ signal }) {
      const reader = (makeZip(entries(signal)) as ReadableStream<Bytes>).getReader();
      for (let piece = await reader.read(); !piece.done; piece = await reader.read()) yield piece.value;
    },
  };
}
