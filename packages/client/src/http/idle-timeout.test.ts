import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { idleTimeout } from './idle-timeout';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a slow request goes on for as long as bytes move, and a silent one is given up', () => {
  const { options } = idleTimeout(1000);
  for (const moved of [options.onUploadProgress, options.onDownloadProgress, options.onDownloadProgress]) {
    vi.advanceTimersByTime(999);
    moved();
  }
  expect(options.signal.aborted).toBe(false);
  vi.advanceTimersByTime(1000);
  expect(options.signal.aborted).toBe(true);
});

test('the caller can cancel, before or during it', () => {
  const caller = new AbortController();
  const during = idleTimeout(1000, caller.signal);
  caller.abort();
  expect(during.options.signal.aborted).toBe(true);
  expect(idleTimeout(1000, caller.signal).options.signal.aborted).toBe(true);
});

test('an answered request leaves no timer', () => {
  const { options, end } = idleTimeout(1000);
  end();
  options.onDownloadProgress();
  expect(vi.getTimerCount()).toBe(0);
});
