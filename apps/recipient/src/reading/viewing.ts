import type { Transfer } from '@sealpost/saving';
import type { ShownItem } from './shown-item';

export interface View {
  kind: 'photo' | 'video' | 'audio' | 'pdf';
  mimeType: string;
}

/** The sender chose the type, so only types that cannot carry script get through: no HTML, SVG or other XML. */
export function viewOf({ type, mimeType }: Pick<ShownItem, 'type' | 'mimeType'>): View | undefined {
  if (/^image\/(jpeg|png|gif|webp|avif|bmp|heic|heif)$/.test(mimeType)) return { kind: 'photo', mimeType };
  if (/^video\/[\w.-]+$/.test(mimeType)) return { kind: 'video', mimeType };
  if (/^audio\/[\w.-]+$/.test(mimeType)) return { kind: 'audio', mimeType };
  if (mimeType === 'application/pdf') return { kind: 'pdf', mimeType };
  // Pickers often give no type, and browsers tell one picture or video format from another by its content.
  if (type === 'photo') return { kind: 'photo', mimeType: 'image/jpeg' };
  return type === 'video' ? { kind: 'video', mimeType: 'video/mp4' } : undefined;
}

/** An address for a blob, good until `signal` aborts. */
export function addressWhile(blob: Blob, signal: AbortSignal): string {
  signal.throwIfAborted();
  const address = URL.createObjectURL(blob);
  signal.addEventListener('abort', () => URL.revokeObjectURL(address));
  return address;
}

/** An address for the decrypted item, good until the transfer's signal aborts. A long recording is read as it plays. */
export async function addressOf(
  item: ShownItem,
  { kind, mimeType }: View,
  transfer: Transfer,
  onFailure: (error: unknown) => void,
): Promise<string> {
  const { signal } = transfer;
  const streaming = kind !== 'pdf' && (await item.stream?.(mimeType, { signal, onFailure }));
  return streaming || addressWhile(await item.blob(mimeType, transfer), signal);
}

/** For work whose progress nobody is shown. */
export const quietly = (signal: AbortSignal): Transfer => ({ signal, onProgress: () => undefined });
