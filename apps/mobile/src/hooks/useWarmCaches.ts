import { mapYielding, nextSendOf } from '@sealpost/client';
import { useEffect } from 'react';
import { useContents } from './useContents';

/** Time for the screen that a change brought to be drawn first. */
const WAIT_MS = 300;

/** Works out between frames what a search and the list of packages would otherwise do all at once. Both are remembered. */
export function useWarmCaches() {
  const items = useContents((contents) => contents.items);
  const packages = useContents((contents) => contents.packages);
  const people = useContents((contents) => contents.peopleById);
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(async () => {
      await mapYielding(items, (item) => wanted && item.title);
      await mapYielding(packages, (planned) => wanted && nextSendOf(planned, people));
    }, WAIT_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [items, packages, people]);
}
