import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'preact/hooks';
import { addressWhile } from './viewing';

const limit = pLimit(3);

/**
 * A picture that is read only when its `frame` nears the screen, as a package can hold a thousand.
 * `src` is undefined until then, and null if there is none to show.
 */
export function usePreview<Frame extends Element>(
  read: (signal: AbortSignal) => Promise<Blob | null | undefined>,
) {
  const frame = useRef<Frame>(null);
  const [src, setSrc] = useState<string | null>();
  useEffect(() => {
    const gone = new AbortController();
    let isNear = false;
    let isBegun = false;
    // One that was scrolled past while it waited gives up its turn.
    async function readIfNear() {
      if (!isNear || isBegun) return;
      isBegun = true;
      observer.disconnect();
      const picture = await read(gone.signal).catch(() => null);
      if (!gone.signal.aborted) setSrc(picture ? addressWhile(picture, gone.signal) : null);
    }
    const observer = new IntersectionObserver(
      (entries) => {
        isNear = entries.at(-1)?.isIntersecting ?? false;
        if (isNear) void limit(readIfNear);
      },
      { rootMargin: '600px' },
    );
    if (frame.current) observer.observe(frame.current);
    return () => {
      isNear = false;
      observer.disconnect();
      gone.abort();
    };
  }, []);
  return { frame, src };
}
