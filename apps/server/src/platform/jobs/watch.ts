import { setTimeout as sleep } from 'node:timers/promises';
import { clamp } from 'es-toolkit';
import type { Context } from '../context';
import type { Duty } from '../feature';
import { MINUTE } from '../time';

/** Another process may have stored an earlier moment, or the clock may have leapt. */
export const LOOK_AGAIN_MS = 1000;
const SWEEP_MS = 5 * MINUTE;
/** Work that another process has locked stays due, and must not be tried in a tight loop. */
const REST_MS = 5;

/** Runs one duty whenever it is due. Each has a watch of its own, so a slow or failing duty delays no other. */
export class Watch {
  /** When the duty was next due at the last look. */
  dueAt: Date | null = null;
  #busy?: Promise<void>;
  #lookAgain = false;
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

  /** Resolves once the duty is no longer due, or has failed. */
  async look(): Promise<void> {
    if (this.#stopped) return;
    this.#lookAgain = true;
    await (this.#busy ??= this.#keepLooking());
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    await this.#busy;
    clearTimeout(this.#timer);
  }

  async #keepLooking(): Promise<void> {
    const { clock } = this.#context;
    clearTimeout(this.#timer);
    let wait = LOOK_AGAIN_MS;
    try {
      while (this.#lookAgain) {
        this.#lookAgain = false;
        await this.#catchUp();
      }
      if (this.dueAt) wait = clamp(this.dueAt.getTime() - clock.now().getTime(), 0, wait);
    } catch (error) {
      this.#failed(this.#duty.name, error);
    }
    this.#busy = undefined;
    this.#timer = clock.setTimeout(() => this.look(), wait);
  }

  async #catchUp(): Promise<void> {
    if (performance.now() - this.#sweptAt >= SWEEP_MS) {
      this.#sweptAt = performance.now();
      await this.#duty.run(this.#context);
    }
    for (let round = 0; !this.#stopped; round++) {
      this.dueAt = await this.#duty.nextDueAt(this.#context);
      if (!this.dueAt || this.dueAt > this.#context.clock.now()) return;
      await this.#duty.run(this.#context);
      if (round > 0) await sleep(REST_MS);
    }
  }
}
