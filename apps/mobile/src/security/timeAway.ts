import { createApi } from '@sealpost/client';
import { routes } from '@sealpost/contract';

export const LOCK_AFTER_MS = 5 * 60_000;

/** More than a clock is nudged by time synchronisation. */
const DRIFT_MS = 2000;
const SERVER_PATIENCE_MS = 2000;

export interface Clocks {
  wall: number;
  /** Cannot be set, but may stop while the device sleeps. */
  steady: number;
}

export const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });

/**
 * A wall clock that lost time against the steady one was set back, and counts as a long absence. One that gained
 * time tells of a sleep, but could have been set back since, so the absence is then of unknown length.
 */
export function absence(left: Clocks, back: Clocks): 'short' | 'long' | 'unknown' {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  if (Math.max(wall, steady) >= LOCK_AFTER_MS || wall < steady - DRIFT_MS) return 'long';
  return wall > steady + DRIFT_MS ? 'unknown' : 'short';
}

/** Whether the server, whose clock the device cannot set, answers that this moment is recent. */
export const isRecentOn = (baseUrl: string, moment: Date): Promise<boolean> =>
  createApi({ baseUrl, patienceMs: SERVER_PATIENCE_MS })
    .call(routes.getServerInfo, {})
    .then(
      ({ now }) => Math.abs(Date.parse(now) - moment.getTime()) < LOCK_AFTER_MS,
      () => false,
    );
