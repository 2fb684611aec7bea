export const LOCK_AFTER_MS = 5 * 60_000;

/** More than a clock is nudged by time synchronisation. */
const DRIFT_MS = 2000;

export interface Clocks {
  wall: number;
  /** Cannot be set, but may stop while the device sleeps. */
  steady: number;
}

export const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });

/** If the two clocks disagree, the device slept or its clock was set, and the time away cannot be known. */
export function wasBrief(left: Clocks, back: Clocks): boolean {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  return Math.abs(wall - steady) <= DRIFT_MS && Math.max(wall, steady) < LOCK_AFTER_MS;
}
