import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Notice } from '../parts/layout';
import type { View } from './viewing';

function pauseOthers({ currentTarget }: Event) {
  for (const player of document.querySelectorAll<HTMLMediaElement>('audio, video')) {
    if (player !== currentTarget) player.pause();
  }
}

interface ViewerProps {
  kind: Exclude<View['kind'], 'photo'>;
  /** Undefined while a recording is being decrypted. */
  src: string | undefined;
  title: string;
}

export function Viewer({ kind, src, title }: ViewerProps) {
  const [unsupported, setUnsupported] = useState(false);
  const media = useRef<HTMLVideoElement>(null);
  // Safari lets a player start by itself only if it was loaded during a tap, and decrypting outlasts the tap.
  useLayoutEffect(() => media.current?.load(), []);
  useLayoutEffect(() => {
    if (!src) return;
    // It takes the focus from the Play button, whose place it has taken.
    media.current?.focus({ preventScroll: true });
    // Not `autoplay`, which waits for a `canplaythrough` that WebKit may never send. After a refusal the controls still work.
    media.current?.play().catch(() => undefined);
  }, [src]);
  const onError = () => setUnsupported(true);
  if (unsupported) {
    return (
      <Notice tone="info">
        This browser can’t play this kind of {kind}. Save it, then open it from your downloads.
      </Notice>
    );
  }

  const player = {
    src,
    controls: true,

    'aria-label': title,
    ref: media,
    hidden: !src,
    onError,
    onPlay: pauseOthers,
  };
  switch (kind) {
    case 'video':
      // A browser without HEVC reports no error: it plays the sound over a picture of no width.
      return (
        <video
          {...player}
          playsInline
          onLoadedMetadata={({ currentTarget }) => setUnsupported(!currentTarget.videoWidth)}
        />
      );
    case 'audio':
      return <audio {...player} />;
    case 'pdf':
      // Phones draw one page of a framed PDF, or none, but have a reader of their own.
      return (
        <>
          {navigator.pdfViewerEnabled && matchMedia('(pointer: fine)').matches && (
            <iframe src={`${src}#navpanes=0&view=FitH`} title={title} />
          )}
          <a class="button primary" href={src} target="_blank" rel="noopener">
            Read it full screen
          </a>
        </>
      );
  }
}
