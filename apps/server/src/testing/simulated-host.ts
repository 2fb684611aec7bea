import type { Host } from '../platform/clock/clock';

/** A machine whose time passes only when told to, and whose clock can be wrong. */
export class SimulatedHost implements Host {
  /** What a right clock would say. */
  trueTime: number;
  /** How far this machine's clock is ahead of that. */
  errorMs = 0;
  #elapsed = 0;
  #timers: (() => unknown)[] = [];

  constructor(start: Date | string) {
    this.trueTime = new Date(start).getTime();
  }

  time = () => this.trueTime + this.errorMs;
  elapsed = () => this.#elapsed;
  setTimeout = (callback: () => void) => void this.#timers.push(callback);

  /** Time passes with the process running. Each timer fires once, at the end. */
  async run(milliseconds: number): Promise<void> {
    this.trueTime += milliseconds;
    this.#elapsed += milliseconds;
    await Promise.all(this.#timers.splice(0).map((callback) => callback()));
  }

  /** Time passes with the machine suspended. */
  sleep(milliseconds: number): void {
    this.trueTime += milliseconds;
  }

  /** Time passes between the end of one process and the start of the next. */
  stayDown(milliseconds: number): void {
    this.sleep(milliseconds);
    this.#elapsed = 0;
    this.#timers = [];
  }
}
