import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type * as onPhone from './useSeen';

/** Two rows ahead. A browser that lacks the option waits for the edge. */
const AHEAD = { scrollMargin: '160px' } as IntersectionObserverInit;

export const useSeen: typeof onPhone.useSeen = () => {
  const ref = useRef<View>(null);
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    if (seen || !(ref.current instanceof Element)) return;
    const observer = new IntersectionObserver(
      (all) => all.some((one) => one.isIntersecting) && setSeen(true),
      AHEAD,
    );
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [seen]);
  return { ref, seen };
};
