import type { Item } from '@sealpost/client';
import type { Bytes } from '@sealpost/sealing';
import { useCallback, useEffect, useRef, useState } from 'react';
import { pageProblem } from '@/services/items/pageProblem';
import type { Download } from '@/types/items';
import { describeFailure } from './useAction';
import { useVault } from './useVault';

type Decryption<Value> =
  | { status: 'idle' }
  | { status: 'working'; fraction: number }
  | { status: 'failed'; problem: string }
  | { status: 'done'; value: Value };

/** Takes an item's bytes, and makes something that may have to be wiped again. */
export type Receiver<Value> = (
  item: Item,
  plain: AsyncIterable<Bytes>,
  download: Download,
) => Promise<{ value: Value; wipe?: () => void }>;

async function* counted(plain: AsyncIterable<Bytes>, onProgress: (bytes: number) => void) {
  let bytes = 0;
  for await (const piece of plain) {
    yield piece;
    onProgress((bytes += piece.length));
  }
}

/**
 * Downloads and decrypts an item into `receive`. Leaving the screen stops that and wipes the result.
 * The item is read once: give the component its version as a React `key`.
 */
export function useDecrypted<Value>(current: Item, receive: Receiver<Value>, { atOnce = false } = {}) {
  const vault = useVault();
  const [state, setState] = useState<Decryption<Value>>({ status: 'idle' });
  const latest = useRef(current);
  const running = useRef<AbortController>(undefined);
  useEffect(() => {
    latest.current = current;
  });

  const start = useCallback(async () => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const item = latest.current;
    const show = (next: Decryption<Value>) => signal.aborted || setState(next);
    if (pageProblem) return show({ status: 'failed', problem: pageProblem });
    show({ status: 'working', fraction: 0 });
    let percent = 0;

    function onProgress(bytes: number) {
      const next = Math.floor((bytes / item.plainBytes) * 100);
      if (next > percent) show({ status: 'working', fraction: (percent = next) / 100 });
    }

    function onFailure(failure: unknown) {
      // The owner closed the browser's "Save as".
      const dismissed = failure instanceof Error && failure.name === 'AbortError';
      show(dismissed ? { status: 'idle' } : { status: 'failed', problem: describeFailure(failure) });
    }

    try {
      const plain = counted(vault.items.read(item, signal), onProgress);
      const download = { remote: vault.items.remoteFileOf(item), signal, onProgress, onFailure };
      const { value, wipe } = await receive(item, plain, download);
      if (signal.aborted) return wipe?.();
      signal.addEventListener('abort', () => wipe?.());
      show({ status: 'done', value });
    } catch (failure) {
      onFailure(failure);
    }
  }, [vault, receive]);

  useEffect(() => {
    if (atOnce) void start();
    return () => running.current?.abort();
  }, [atOnce, start]);

  function cancel() {
    running.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, start, cancel };
}

export type Decrypting<Value> = ReturnType<typeof useDecrypted<Value>>;
