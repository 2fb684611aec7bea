import { useEffect } from 'react';
import { toast } from '@/store/prompts';

/**
 * For what stops a screen's main action. Gives a function that says the reason, and whether there is one.
 * What it said is taken back as soon as the reason is mended or the screen is gone.
 */
export function useObjection(reason: string | undefined) {
  useEffect(() => () => toast.hideIf(({ text }) => text === reason), [reason]);
  return () => {
    if (reason) toast.error(reason);
    return Boolean(reason);
  };
}
