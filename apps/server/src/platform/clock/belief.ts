// Whether to believe the host's clock. No database and no timers; docs/clock.md has the rules in words.
import { clamp } from 'es-toolkit';
import { DAY, MINUTE } from '../time';
import type { Host } from './clock';

/** A smaller difference is no jump. It covers a step by NTP, and the age of what another process stored. */
export const TOLERANCE_MS = 15_000;
/** Two sound clocks drift apart by less than this share of the time that passes. */
export const DRIFT = 0.0001;
/** How long a new time must hold, if it is under a day away and if it is further. */
export const SHORT_HOLD_MS = 10 * MINUTE;
export const LONG_HOLD_MS = 3 * DAY;

export interface Doubt {
  /** The host's time less the believed time. */
  offset: number;
  /** The believed time at which the doubt began. */
  since: number;
  /** Running time since the host's clock last jumped. */
  steadyMs: number;
  /** The same, but counted through forward jumps of under a day: a machine that is off at night makes those. */
  heldMs: number;
}

/** What outlasts a process, and is shared by all the processes of a vault. */
export interface Memory {
  /** The believed time. It moves with elapsed time, and otherwise only by a leap to a host's time. */
  time: number;
  /** The believed time at which a running process last found its host to agree. */
  agreedAt: number;
  /** How long a gap at start is taken for an outage. A leap uses it up, and running earns it back. */
  credit: number;
  /** The number of leaps so far, their sum, and the sum of the backward ones alone. */
  leaps: number;
  leaptMs: number;
  setBackMs: number;
  doubt?: Doubt;
}

export const firstMemory = (time: number): Memory => ({
  time,
  agreedAt: time,
  credit: DAY,
  leaps: 0,
  leaptMs: 0,
  setBackMs: 0,
});

/** The memory once the host's time has been believed. */
export function afterLeap({ doubt, ...memory }: Memory): Memory {
  if (!doubt) return memory;
  const time = memory.time + doubt.offset;
  return {
    time,
    agreedAt: time,
    credit: clamp(memory.credit - doubt.offset, 0, DAY),
    leaps: memory.leaps + 1,
    leaptMs: memory.leaptMs + doubt.offset,
    setBackMs: memory.setBackMs + Math.max(0, -doubt.offset),
  };
}

/** One process's view: the remembered time, carried on by elapsed time and compared with the host's at each reading. */
export class Belief {
  readonly #host: Host;
  #memory: Memory;
  #elapsed: number;
  #hostTime = 0;
  /** Until the host first agrees, it may be this far ahead merely because no process was running. */
  #outageMs: number;

  constructor(host: Host, memory = firstMemory(host.time())) {
    this.#host = host;
    this.#memory = structuredClone(memory);
    this.#elapsed = host.elapsed();
    this.#outageMs = memory.credit;

    // A restart neither ends a doubt nor starts its count again.
    const { doubt, credit, time } = this.#memory;
    if (!doubt) return;
    const offset = host.time() - time;
    const gap = offset - doubt.offset;
    if (gap < -TOLERANCE_MS || gap > credit || Math.sign(offset) !== Math.sign(doubt.offset)) return;
    doubt.offset = offset;
    this.#memory.credit -= Math.max(0, gap);
    if (offset <= DAY) this.#outageMs = 0;
  }

  /** Brings the memory up to this moment. */
  read(): Readonly<Memory> {
    const memory = this.#memory;
    const elapsed = this.#host.elapsed();
    const ran = elapsed - this.#elapsed;
    this.#elapsed = elapsed;
    this.#hostTime = this.#host.time();
    memory.time += ran;
    memory.credit = Math.min(DAY, memory.credit + (ran * DAY) / SHORT_HOLD_MS);

    // Small differences are made up only as fast as drift explains them, so many cannot add up to a jump unseen.
    const drift = (difference: number) => clamp(difference, -ran * DRIFT, ran * DRIFT);
    const offset = this.#hostTime - memory.time;
    const { doubt } = memory;
    if (Math.abs(offset) <= TOLERANCE_MS) {
      memory.agreedAt = memory.time += drift(offset);
      memory.doubt = undefined;
      this.#outageMs = 0;
    } else if (!doubt) {
      memory.doubt = { offset, since: memory.time, steadyMs: 0, heldMs: 0 };
    } else if (Math.abs(offset - doubt.offset) <= TOLERANCE_MS) {
      doubt.offset += drift(offset - doubt.offset);
      doubt.steadyMs += ran;
      doubt.heldMs += ran;
    } else {
      const jump = offset - doubt.offset;
      memory.doubt = { ...doubt, offset, steadyMs: 0, heldMs: jump > 0 && jump < DAY ? doubt.heldMs : 0 };
    }
    return memory;
  }

  now(): number {
    const { doubt, time } = this.read();
    return doubt ? Math.floor(time) : this.#hostTime;
  }

  /** Running time until the host's clock is to be believed, if it makes no further jump. */
  doubtLeftMs({ doubt, time, agreedAt }: Readonly<Memory>): number {
    if (!doubt || (doubt.offset > 0 && doubt.offset <= this.#outageMs)) return 0;
    // No time counts while another process's host agrees with the vault, or the two would leap to and fro.
    const left = (needed: number, counted: number) => needed - Math.min(counted, time - agreedAt);
    const isFar = Math.abs(doubt.offset) >= DAY;
    return Math.max(0, left(SHORT_HOLD_MS, doubt.steadyMs), isFar ? left(LONG_HOLD_MS, doubt.heldMs) : 0);
  }

  /** Takes up what any process has stored: its leaps, and its time if that is further on. */
  follow(stored: Memory): void {
    const memory = { ...this.read() };
    if (stored.leaps < memory.leaps) return;
    if (stored.leaps > memory.leaps) {
      const time = Math.max(stored.time, memory.time + stored.leaptMs - memory.leaptMs);
      this.#memory = { ...stored, time, doubt: undefined };
      this.#outageMs = 0;
    } else {
      const [time, agreedAt] = [
        Math.max(memory.time, stored.time),
        Math.max(memory.agreedAt, stored.agreedAt),
      ];
      this.#memory = { ...memory, time, agreedAt };
    }
  }
}
