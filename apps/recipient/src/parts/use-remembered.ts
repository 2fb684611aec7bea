import { useState } from 'preact/hooks';

// With cookies blocked, touching sessionStorage throws. The page then works, but a reload starts it again.
function withStorage<T>(use: (storage: Storage) => T): T | undefined {
  try {
    return use(sessionStorage);
  } catch {
    return undefined;
  }
}

/** Text that outlasts a reload of this link in this tab, and goes when the tab is closed. */
export function useRemembered(name: 'code-sent' | 'pass' | 'key-card') {
  const key = `${location.pathname} ${name}`;
  const [value, setValue] = useState(() => withStorage((storage) => storage.getItem(key)) ?? '');
  function remember(next: string) {
    withStorage((storage) => storage.setItem(key, next));
    setValue(next);
  }
  return [value, remember] as const;
}

export function forgetEverything() {
  withStorage((storage) => storage.clear());
  location.reload();
}
