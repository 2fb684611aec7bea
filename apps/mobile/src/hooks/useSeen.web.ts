import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type * as onPhone from './useSeen';

/** Two rows ahead. A browser that lacks the option waits for the edge. */
const AHEAD = { scrollMargin: '160px' } as IntersectionObserverInit;
/** A list that moves further than this in a frame is being flicked past, and has no frames to spare. */
const FLICK_PIXELS = 12;
const SETTLED_MS = 200;

const waiting = new Map<Element, () => void>();
const inView = new Set<Element>();
let flicking: ReturnType<typeof setTimeout> | undefined;
let lastTop = 0;

function tellThoseInView() {
  flicking = undefined;
  for (const element of inView) waiting.get(element)?.();
}

const observer = new IntersectionObserver((changes) => {
  for (const { target, isIntersecting } of changes) inView[isIntersecting ? 'add' : 'delete'](target);
  if (!flicking) tellThoseInView();
}, AHEAD);

function onScroll({ target }: Event) {
  if (!(target instanceof Element)) return;
  const moved = Math.abs(target.scrollTop - lastTop);
  lastTop = target.scrollTop;
  if (moved <= FLICK_PIXELS) return;
  clearTimeout(flicking);
  flicking = setTimeout(tellThoseInView, SETTLED_MS);
}

document.addEventListener('scroll', onScroll, { capture: true, passive: true });

export const useSeen: typeof onPhone.useSeen = () => {
  const ref = useRef<View>(null);
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const element: unknown = ref.current;
    if (seen || !(element instanceof Element)) return;
    waiting.set(element, () => setSeen(true));
    observer.observe(element);
    return () => {
      observer.unobserve(element);
      waiting.delete(element);
      inView.delete(element);
    };
  }, [seen]);
  return { ref, seen };
};
