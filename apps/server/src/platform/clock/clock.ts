/** The only source of time for a rule: never `Date.now()` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}

/** The machine's own word, for what no rule depends on. */
export const realClock: Clock = { now: () => new Date() };

/** What a machine offers for telling time, in milliseconds. */
export interface Host {
  /** Since 1970, as the machine believes. It can be wrong, and can jump. */
  time(): number;
  /** Since the process started. It never jumps, but may stand still while the machine sleeps. */
  elapsed(): number;
  setTimeout(callback: () => void, milliseconds: number): NodeJS.Timeout | undefined;
}

export const thisHost: Host = {
  time: () => Date.now(),
  elapsed: () => performance.now(),
  setTimeout: (callback, milliseconds) => setTimeout(callback, milliseconds),
};
