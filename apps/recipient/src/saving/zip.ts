import { distinctNames, savedNameOf } from '@sealpost/client/recipient';
import { zipOf, type Outgoing } from '@sealpost/saving';

function textFile({ title, text }: { title: string; text: string }): Outgoing {
  const content = new TextEncoder().encode(text);
  return {
    fileName: savedNameOf({ type: 'message', title, fileName: '' }),
    sizeBytes: content.length,
    content,
  };
}

/** A whole delivery, its note included. */
export function deliveryZip(packageName: string, items: Outgoing[], note: { title: string; text: string }) {
  const distinct = distinctNames();
  const files = [...items, ...(note.text ? [textFile(note)] : [])];
  return zipOf(
    savedNameOf({ type: 'file', title: `${packageName}.zip`, fileName: '' }),
    files.map((file) => ({ ...file, fileName: distinct(file.fileName) })),
  );
}
