import { useCallback, useRef, useState, type SetStateAction } from 'react';
import type { ZodType } from 'zod';
import { useDrafts } from '@/store/drafts';

/**
 * Like `useState`, for JSON values that must survive a lock and a restart; they are sealed under the vault's key.
 * Call `discard` once the work is saved or given up. `restored` says whether an earlier draft was found.
 * `key` is read once: give the component a React `key` if it can change.
 */
export function useDraft<Value>(key: string, schema: ZodType<Value>, initial: Value) {
  const [found] = useState(() => {
    const stored = useDrafts.getState()[key];
    return stored === undefined ? undefined : schema.safeParse(stored).data;
  });
  const [draft, setValue] = useState<Value>(found ?? initial);
  const latest = useRef(draft);

  const setDraft = useCallback(
    (next: SetStateAction<Value>) => {
      latest.current = next instanceof Function ? next(latest.current) : next;
      setValue(latest.current);
      useDrafts.setState({ [key]: latest.current });
    },
    [key],
  );
  const discard = useCallback(() => useDrafts.setState({ [key]: undefined }), [key]);

  return { draft, setDraft, discard, restored: found !== undefined };
}
