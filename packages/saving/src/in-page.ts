import { readContent, type Outgoing } from './content';

export interface Transfer {
  signal: AbortSignal;
  /** Hears how many bytes are done. */
  onProgress(bytes: number): void;
}

/** Up to this size a file is checked whole in memory before the browser is given any of it. */
export const IN_MEMORY_BYTES = 32 * 1024 * 1024;

export async function* withProgress({ content }: Outgoing, { signal, onProgress }: Transfer) {
  let done = 0;
  for await (const piece of readContent(content, signal)) {
    signal.throwIfAborted();
    onProgress((done += piece.length));
    yield piece;
  }
}

/** Built from one Blob a piece, which browsers can move out of memory. */
export async function toBlob(file: Outgoing, type: string, transfer: Transfer): Promise<Blob> {
  const parts: Blob[] = [];
  for await (const piece of withProgress(file, transfer)) parts.push(new Blob([piece]));
  return new Blob(parts, { type });
}
