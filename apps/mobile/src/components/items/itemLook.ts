import { isPdf, isSound, type Item } from '@sealpost/client';
import { formatSize, type ItemType } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';
import type { IconName } from '@/components/kit';

const LOOKS: Record<ItemType, { icon: IconName; tone: Tone; label: string }> = {
  message: { icon: 'mail-outline', tone: 'primary', label: 'Message' },
  photo: { icon: 'image-outline', tone: 'success', label: 'Photo' },
  video: { icon: 'videocam-outline', tone: 'accent', label: 'Video' },
  document: { icon: 'document-text-outline', tone: 'warning', label: 'Document' },
  file: { icon: 'attach-outline', tone: 'neutral', label: 'File' },
};

export const itemLook = (type: ItemType) => LOOKS[type];

const RECORDING = { icon: 'mic-outline', tone: 'accent', label: 'Recording' } as const;

/** The server knows only five types. What a file is beyond that is in its sealed details. */
export function lookOf(item: Pick<Item, 'type' | 'meta'>) {
  if (item.type === 'file' && isSound(item.meta)) return RECORDING;
  return item.type === 'document' && isPdf(item.meta)
    ? { ...LOOKS.document, label: 'PDF' }
    : LOOKS[item.type];
}

/** For an item's own screen. Lists leave sizes out. */
export const describeItem = (item: Item) => `${lookOf(item).label} · ${formatSize(item.plainBytes)}`;
