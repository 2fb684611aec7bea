import { Icon } from '../parts/Icon';
import { SaveButton } from './SaveButton';
import type { ShownItem } from './shown-item';
import { usePreview } from './use-preview';
import { useViewing } from './use-viewing';
import { viewOf } from './viewing';

/** A voice or a video. Nothing of it is read, and nothing is heard, until Play is pressed. */
export function Recording({ item }: { item: ShownItem }) {
  const { viewer, show } = useViewing(item);
  const { frame, src: poster } = usePreview<HTMLElement>(async (signal) => item.thumbnail?.(signal));
  const isVideo = viewOf(item)?.kind === 'video';
  return (
    <article ref={frame} class="recording">
      {show && (
        <button
          class={isVideo ? 'poster' : 'voice'}
          type="button"
          aria-label={`Play ${item.title}`}
          onClick={show}
        >
          {poster && <img src={poster} alt="" />}
          <span class="play">
            <Icon name="play" />
          </span>
          {!isVideo && 'Play'}
        </button>
      )}
      {viewer}
      <div class="actions">
        <h3 dir="auto">{item.title}</h3>
        <SaveButton item={item} />
      </div>
    </article>
  );
}
