import type { DeliveredItem } from '@sealpost/client/recipient';
import { streamingAddress, toBlob, type Transfer } from '@sealpost/saving';

export interface View {
  kind: 'photo' | 'video' | 'audio' | 'pdf';
  mimeType: string;
}

/** The sender chose the type, so only types that cannot carry script get through: no HTML, SVG or other XML. */
export function viewOf({ type, mimeType }: Pick<DeliveredItem, 'type' | 'mimeType'>): View | undefined {
  if (/^image\/(jpeg|png|gif|webp|avif|bmp|heic|heif)$/.test(mimeType)) return { kind: 'photo', mimeType };
  if (/^video\/[\w.-]+$/.test(mimeType)) return { kind: 'video', mimeType };
  if (/^audio\/[\w.-]+$/.test(mimeType)) return { kind: 'audio', mimeType };
  if (mimeType === 'application/pdf') return { kind: 'pdf', mimeType };
  // Pickers often give no type, and browsers tell one picture or video format from another by its content.
  if (type === 'photo') return { kind: 'photo', mimeType: 'image/jpeg' };
  return type === 'video' ? { kind: 'video', mimeType: 'video/mp4' } : undefined;
}

/** An address for the decrypted item, good until the transfer's signal aborts. A long recording is fetched as it plays. */
export async function addressOf(
  item: DeliveredItem,
  { kind, mimeType }: View,
  transfer: Transfer,
  onFailure: (error: unknown) => void,
): Promise<string> {
  const { signal } = transfer;
  const playable = kind === 'video' || kind === 'audio';
  const streaming = playable && (await streamingAddress(item.content, mimeType, { signal, onFailure }));
  if (streaming) return streaming;
  const address = URL.createObjectURL(await toBlob(item, mimeType, transfer));
  signal.addEventListener('abort', () => URL.revokeObjectURL(address));
  return address;
}
