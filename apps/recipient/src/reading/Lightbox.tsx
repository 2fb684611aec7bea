import { useEffect, useLayoutEffect, useRef } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Icon, type IconName } from '../parts/Icon';
import { Notice } from '../parts/layout';
import { drawable } from './pictures';
import { SaveButton } from './SaveButton';
import type { ShownItem } from './shown-item';
import { useTransfer } from './use-transfer';
import { addressWhile } from './viewing';

const SWIPE_PX = 60;

function Enlarged({ item }: { item: ShownItem }) {
  const viewing = useTransfer<string | null>(item, 'This could not be shown.');
  const show = () =>
    viewing.run(async (transfer) => {
      const picture = await drawable(item, transfer);
      return picture && addressWhile(picture, transfer.signal);
    });
  useEffect(() => void show(), []);

  if (viewing.result) return <img src={viewing.result} alt={item.title} />;
  return (
    <div class="stack">
      {viewing.status}
      {viewing.result === null ? (
        <Notice tone="info">
          This browser can’t show this kind of photo. Save it, then open it from your downloads.
        </Notice>
      ) : (
        !viewing.busy && (
          <Button look="plain" onPress={show}>
            Try again
          </Button>
        )
      )}
    </div>
  );
}

const Round = ({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) => (
  <button class="round" type="button" aria-label={label} onClick={onPress}>
    <Icon name={icon} />
  </button>
);

interface LightboxProps {
  photos: ShownItem[];
  index: number;
  /** Undefined when it is closed. */
  onChange: (index: number | undefined) => void;
}

/** One photo on the whole screen. Arrows and swipes lead to the others. */
export function Lightbox({ photos, index, onChange }: LightboxProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const touched = useRef<Touch | undefined>(undefined);
  useLayoutEffect(() => dialog.current?.showModal(), []);
  const item = photos[index];
  if (!item) return null;
  const step = (by: number) => onChange((index + by + photos.length) % photos.length);

  function onTouchEnd({ changedTouches: [end] }: TouchEvent) {
    const start = touched.current;
    // On a page that has been pinched larger, a swipe moves about in the photo.
    if (!start || !end || (visualViewport?.scale ?? 1) > 1) return;
    const across = end.clientX - start.clientX;
    if (Math.abs(across) > Math.max(SWIPE_PX, Math.abs(end.clientY - start.clientY)))
      step(-Math.sign(across));
  }

  return (
    <dialog
      ref={dialog}
      class="lightbox"
      aria-label="Photos"
      onClose={() => onChange(undefined)}
      onKeyDown={({ key }) => (key === 'ArrowLeft' ? step(-1) : key === 'ArrowRight' && step(1))}
    >
      <header>
        <p role="status">
          <bdi>{item.title}</bdi>
        </p>
        <Round icon="close" label="Close" onPress={() => dialog.current?.close()} />
      </header>
      <div
        class="stage"
        onTouchStart={({ touches }) => (touched.current = touches.length === 1 ? touches[0] : undefined)}
        onTouchEnd={onTouchEnd}
      >
        <Enlarged key={item.id} item={item} />
      </div>
      <footer>
        <div class="actions">
          <SaveButton key={item.id} item={item} />
        </div>
        {photos.length > 1 && (
          <div class="paging">
            <Round icon="back" label="Previous photo" onPress={() => step(-1)} />
            <span class="muted">
              {index + 1} of {photos.length}
            </span>
            <Round icon="next" label="Next photo" onPress={() => step(1)} />
          </div>
        )}
      </footer>
    </dialog>
  );
}
