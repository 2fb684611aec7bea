import type { GuardedClock } from '../platform/context';

/** Stands still until it is set, is never in doubt, and wakes nothing by itself. */
export class FakeClock implements GuardedClock {
  #now: Date;

  constructor(start: Date) {
    this.#now = start;
  }

  /** Moves the clock alone. The server's `advanceTo` also does the work that falls due on the way. */
  async set(instant: Date): Promise<void> {
    this.#now = instant;
  }

  now = () => new Date(this.#now);
  setBackMs = 0;
  setTimeout = () => undefined;
  doubt = () => undefined;
  recall = async () => undefined;
  keep = async () => async () => undefined;
  confirm = async () => undefined;
  hold = async () => undefined;
}
