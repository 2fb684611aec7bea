import { IN_MEMORY_BYTES } from '@sealpost/saving';
import { Icon } from '../parts/Icon';
import { captionOf } from './Arrangement';
import { drawable } from './pictures';
import type { ShownItem } from './shown-item';
import { usePreview } from './use-preview';
import { quietly } from './viewing';

interface PhotoProps {
  item: ShownItem;
  isLarge: boolean;
  onPress: () => void;
}

/** A photo's place in the gallery. Whatever goes wrong here is tried again, and explained, when it is pressed. */
export function Photo({ item, isLarge, onPress }: PhotoProps) {
  const { frame, src } = usePreview<HTMLElement>(async (signal) => {
    const small = () => item.thumbnail?.(signal).catch(() => undefined);
    const whole = () => (item.sizeBytes <= IN_MEMORY_BYTES ? drawable(item, quietly(signal)) : null);
    return isLarge ? ((await whole()) ?? small()) : ((await small()) ?? whole());
  });
  const caption = captionOf(item.title);
  return (
    <figure ref={frame}>
      <button class="frame" type="button" aria-label={`See ${item.title}`} onClick={onPress}>
        {src ? <img src={src} alt={item.title} /> : <Icon name="photo" />}
      </button>
      {caption && <figcaption dir="auto">{caption}</figcaption>}
    </figure>
  );
}
