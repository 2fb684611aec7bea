export const LOCK_AFTER_MS = 5 * 60_000;

/** More than a clock is nudged by time synchronisation. */
const DRIFT_MS = 2000;

export interface Clocks {
  wall: number;
  /** Cannot be set, but may stop while the device sleeps. */
  steady: number;
}

export const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });

/** A wall clock that lost time against the steady one was set back, and then says nothing about the time away. */
export function mustLock(left: Clocks, back: Clocks): boolean {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  return Math.max(wall, steady) >= LOCK_AFTER_MS || wall < steady - DRIFT_MS;
}
