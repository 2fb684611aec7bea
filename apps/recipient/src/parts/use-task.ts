import { isRefusal } from '@sealpost/contract/links';
import { createContext } from 'preact';
import { useContext, useEffect, useRef, useState } from 'preact/hooks';

/** Sends the visitor back for a new code. */
export const PassLapsed = createContext<(() => void) | undefined>(undefined);

/** Says that the page's link stopped working while the page was open. */
export const LinkEnded = createContext<((refusal: unknown) => void) | undefined>(undefined);

interface TaskState<Result> {
  busy: boolean;
  result?: Result;
  error?: unknown;
}

/**
 * One piece of waiting work at a time, with its outcome. Its signal aborts when it is stopped or run again,
 * or when its component goes.
 */
export function useTask<Result>() {
  const [state, setState] = useState<TaskState<Result>>({ busy: false });
  const current = useRef<{ controller: AbortController; busy: boolean } | undefined>(undefined);
  const onPassLapsed = useContext(PassLapsed);
  const onLinkEnded = useContext(LinkEnded);
  useEffect(() => () => current.current?.controller.abort(), []);

  function stop(error?: unknown) {
    current.current?.controller.abort();
    current.current = undefined;
    setState({ busy: false, error });
    if (isRefusal(error, 'code_needed')) onPassLapsed?.();
    if (isRefusal(error, 'link_invalid')) onLinkEnded?.(error);
  }

  async function run(work: (signal: AbortSignal) => Promise<Result>) {
    if (current.current?.busy) return;
    current.current?.controller.abort();
    const attempt = (current.current = { controller: new AbortController(), busy: true as boolean });
    const { signal } = attempt.controller;
    setState({ busy: true });
    try {
      const result = await work(signal);
      if (!signal.aborted) setState({ busy: false, result });
    } catch (error) {
      if (!signal.aborted) stop(error);
    }
    attempt.busy = false;
  }

  return { ...state, run, stop };
}

/** A task that starts by itself. */
export function useLoaded<Result>(load: (signal: AbortSignal) => Promise<Result>) {
  const task = useTask<Result>();
  function retry() {
    task.stop();
    return task.run(load);
  }
  useEffect(() => void retry(), []);
  return { ...task, retry };
}
