import { TestClock } from 'pg-boss';

/** The only source of time for a rule: never `Date.now()` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}

export const realClock: Clock = { now: () => new Date() };

/** Stands still until it is set. Move it through the scheduler, which does the work that falls due on the way. */
export class FakeClock implements Clock {
  /** The job queue compares times in SQL, and reads this same moment there. */
  readonly forJobQueue: TestClock;

  constructor(start: Date) {
    this.forJobQueue = new TestClock(start);
  }

  now(): Date {
    return new Date(this.forJobQueue.now());
  }

  set(instant: Date): Promise<void> {
    return this.forJobQueue.setTime(instant);
  }
}
