/** Timed apart, so that an answer that came while the app was busy or suspended is heard before giving up. */
const LAST_CHANCE_MS = 500;

/**
 * Gives up on a request once nothing has moved either way for `milliseconds`. A limit on its whole
 * time would have to be long enough for a large vault on a slow line, which nobody waits for.
 */
export function idleTimeout(milliseconds: number, cancelled?: AbortSignal) {
  const request = new AbortController();
  const giveUp = () => request.abort();
  const wait = () =>
    setTimeout(() => (timer = setTimeout(giveUp, LAST_CHANCE_MS)), milliseconds - LAST_CHANCE_MS);
  let timer: ReturnType<typeof setTimeout> | undefined = wait();

  function renew() {
    // axios can report progress after the answer.
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = wait();
  }

  cancelled?.addEventListener('abort', giveUp);
  if (cancelled?.aborted) giveUp();
  return {
    options: { signal: request.signal, onUploadProgress: renew, onDownloadProgress: renew },
    end() {
      clearTimeout(timer);
      timer = undefined;
      cancelled?.removeEventListener('abort', giveUp);
    },
  };
}
