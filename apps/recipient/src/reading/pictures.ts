import type { Transfer } from '@sealpost/saving';
import type { ShownItem } from './shown-item';
import { viewOf } from './viewing';

async function canDraw(photo: Blob): Promise<boolean> {
  const src = URL.createObjectURL(photo);
  // Not `decode()`, which Chromium also refuses when many large pictures are decoded at once.
  return new Promise<boolean>((resolve) =>
    Object.assign(new Image(), { onload: () => resolve(true), onerror: () => resolve(false), src }),
  ).finally(() => URL.revokeObjectURL(src));
}

/** The photo in a form that this browser draws, or null if there is none. */
export async function drawable(item: ShownItem, transfer: Transfer): Promise<Blob | null> {
  const photo = await item.blob(viewOf(item)?.mimeType ?? 'image/jpeg', transfer);
  if (await canDraw(photo)) return photo;
  return (await item.convert?.(photo).catch(() => null)) ?? null;
}
