import { setTimeout as sleep } from 'node:timers/promises';
import { clamp } from 'es-toolkit';
import { FakeClock } from '../clock/clock';
import type { Context } from '../context';
import type { Duty } from '../feature';
import { takeTurn } from './turns';

/** Another process may have stored an earlier moment, or the machine may have slept. */
const LOOK_AGAIN_MS = 1000;
const SWEEP_MS = 5 * 60_000;
const FAKE_CLOCK_ROUNDS = 500;

/**
 * A duty that stays due leaves half the time to other work, such as the mail that it queues. Work locked by another
 * process stays due too, so even the shortest run is followed by a rest.
 */
const restAfter = (runMs: number) => sleep(clamp(runMs, 5, 250));

/** Runs one duty whenever it is due. Each has a watch of its own, so a slow or failing duty delays no other. */
export class Watch {
  /** When the duty was next due at the last look. */
  dueAt: Date | null = null;
  /** The look that is under way, if any. */
  busy?: Promise<void>;
  #nudged = false;
  #stopped = false;
  #sweptAt = performance.now();
  #timer?: NodeJS.Timeout;
  readonly #context: Context;
  readonly #duty: Duty;
  readonly #failed: (name: string, error: unknown) => void;

  constructor(context: Context, duty: Duty, failed: (name: string, error: unknown) => void) {
    this.#context = context;
    this.#duty = duty;
    this.#failed = failed;
  }

  nudge(): void {
    if (this.#stopped) return;
    this.#nudged = true;
    this.busy ??= this.#look();
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    clearTimeout(this.#timer);
    await this.busy;
  }

  async #look(): Promise<void> {
    clearTimeout(this.#timer);
    let wait = LOOK_AGAIN_MS;
    try {
      do {
        await takeTurn();
        this.#nudged = false;
        await this.#catchUp();
      } while (this.#nudged && !this.#stopped);
      if (this.dueAt) wait = Math.min(wait, this.dueAt.getTime() - this.#context.clock.now().getTime());
    } catch (error) {
      this.#failed(this.#duty.name, error);
    }
    this.busy = undefined;
    if (this.#stopped || this.#context.clock instanceof FakeClock) return;
    this.#timer = setTimeout(() => this.nudge(), wait);
  }

  async #catchUp(): Promise<void> {
    const { clock } = this.#context;
    if (performance.now() - this.#sweptAt >= SWEEP_MS) {
      this.#sweptAt = performance.now();
      await this.#duty.run(this.#context);
    }
    for (let round = 0; !this.#stopped; round++) {
      this.dueAt = await this.#duty.nextDueAt(this.#context);
      if (!this.dueAt || this.dueAt > clock.now()) return;
      if (clock instanceof FakeClock && round > FAKE_CLOCK_ROUNDS) {
        throw new Error(`The duty ${this.#duty.name} stays due however often it runs.`);
      }
      const startedAt = performance.now();
      await this.#duty.run(this.#context);
      if (round > 0) await restAfter(performance.now() - startedAt);
      await takeTurn();
    }
  }
}
