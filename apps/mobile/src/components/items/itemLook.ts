import type { Item } from '@sealpost/client';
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

export const describeItem = ({ type, plainBytes }: Pick<Item, 'type' | 'plainBytes'>) =>
  `${LOOKS[type].label} · ${formatSize(plainBytes)}`;
