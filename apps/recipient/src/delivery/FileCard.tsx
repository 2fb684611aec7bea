import type { DeliveredItem } from '@sealpost/client/recipient';
import { formatSize } from '@sealpost/contract/links';
import { IN_MEMORY_BYTES } from '@sealpost/saving';
import { useEffect, useRef } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Icon } from '../parts/Icon';
import { addressOf, viewOf } from '../saving/viewing';
import { SaveButton } from './SaveButton';
import { useTransfer } from './use-transfer';
import { Viewer } from './Viewer';

const KINDS = {
  photo: { icon: 'photo', verb: 'Show' },
  video: { icon: 'play', verb: 'Play' },
  audio: { icon: 'play', verb: 'Play' },
  pdf: { icon: 'file', verb: 'Read' },
} as const;

export function FileCard({ item }: { item: DeliveredItem }) {
  const view = viewOf(item);
  const kind = view && KINDS[view.kind];
  const viewing = useTransfer<string>(item, 'This could not be shown.');
  const card = useRef<HTMLElement>(null);
  const show = () => view && viewing.run((transfer) => addressOf(item, view, transfer, viewing.stop));

  // Photos show by themselves, but only as they near the screen: a package can hold a thousand.
  const showsItself = view?.kind === 'photo' && item.sizeBytes <= IN_MEMORY_BYTES;
  useEffect(() => {
    if (!showsItself || !card.current) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (!entries.some((entry) => entry.isIntersecting)) return;
        observer.disconnect();
        void show();
      },
      { rootMargin: '600px' },
    );
    observer.observe(card.current);
    return () => observer.disconnect();
  }, []);

  return (
    <article ref={card} class="card stack">
      <header class="file">
        <span class="tile">
          <Icon name={kind?.icon ?? 'file'} />
        </span>
        <div>
          <h2>
            <bdi>{item.title}</bdi>
          </h2>
          <p class="muted">
            {item.fileName !== item.title && (
              <>
                <bdi>{item.fileName}</bdi> ·{' '}
              </>
            )}
            <span class="unbroken">{formatSize(item.sizeBytes)}</span>
          </p>
        </div>
      </header>
      {view && viewing.result ? (
        <Viewer kind={view.kind} src={viewing.result} title={item.title} />
      ) : showsItself && !viewing.error ? (
        <div class="picture">{viewing.status}</div>
      ) : (
        viewing.status
      )}
      <div class="actions">
        {kind && !viewing.result && !viewing.busy && (
          <Button icon={kind.icon} label={`${kind.verb} ${item.title}`} onPress={show}>
            {kind.verb}
          </Button>
        )}
        <SaveButton file={item} title={item.title} />
      </div>
    </article>
  );
}
