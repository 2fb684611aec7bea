import { isRefusal } from '@sealpost/contract';
import { Unreachable } from './api';

/**
 * A change whose reply was lost may have been made, and trying it again is then refused as stale. This remembers such
 * changes, so that the second try can give their result instead.
 */
export function lostReplies() {
  const unanswered = new Set<string>();
  /** `ifMade` looks at the refreshed vault, and gives the result if the change is there. */
  return async function attempt<Result>(
    name: string,
    change: () => Promise<Result>,
    ifMade: () => Result | undefined,
  ) {
    try {
      return await change();
    } catch (error) {
      const made = unanswered.has(name) && isRefusal(error, 'stale', 'not_found') ? ifMade() : undefined;
      if (made !== undefined) return made;
      if (error instanceof Unreachable) unanswered.add(name);
      throw error;
    }
  };
}
