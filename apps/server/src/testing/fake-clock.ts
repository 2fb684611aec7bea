import { VaultClock } from '../platform/clock/vault-clock';
import { clockDependants } from '../workflows/operations/clock';

/** Stands still until it is set, is never in doubt, and wakes nothing by itself. */
export class FakeClock extends VaultClock {
  #now: Date;

  constructor(start: Date) {
    super({ time: () => 0, elapsed: () => 0, setTimeout: () => undefined }, clockDependants);
    this.#now = start;
  }

  /** Moves the clock alone. The server's `advanceTo` also does the work that falls due on the way. */
  async set(instant: Date): Promise<void> {
    this.#now = instant;
  }

  override now = () => new Date(this.#now);
  override recall = async () => undefined;
  override keep = async () => async () => undefined;
  override hold = async () => undefined;
}
