import { max } from 'drizzle-orm';
import { users } from '../../features/accounts/tables';
import { type Host, thisHost } from '../../platform/clock/clock';
import { type Dependants, VaultClock } from '../../platform/operations/vault-clock';
import type { Context } from '../../platform/context';
import { counted } from '../../platform/operations/report';
import { DAY, HOUR, MINUTE } from '../../platform/time';
import { onLeap } from './leap';

const clockDependants: Dependants = {
  async lastUsedAt(db) {
    const [row] = await db.select({ at: max(users.lastActiveAt) }).from(users);
    return row?.at ?? null;
  },
  onLeap,
};

export const vaultClock = (host: Host = thisHost) => new VaultClock(host, clockDependants);

function roughly(milliseconds: number): string {
  const [unit, size] =
    Object.entries({ day: DAY, hour: HOUR, minute: MINUTE }).find(([, size]) => milliseconds >= 2 * size) ??
    (['second', 1000] as const);
  return counted(Math.round(milliseconds / size), unit);
}

/** Why the host's clock is in doubt, if it is. */
export async function clockProblem({ clock }: Context): Promise<string | undefined> {
  const doubt = clock.doubt();
  if (!doubt) return undefined;
  const side = doubt.aheadMs > 0 ? 'ahead of' : 'behind';
  return (
    `The clock is in doubt: it is ${roughly(Math.abs(doubt.aheadMs))} ${side} the time that the vault last believed, ` +
    `which it has carried on to ${clock.now().toISOString()}. Correct the clock, or if it is right run ` +
    `“sealpost confirm-time”. It is believed anyway once it has held, undisputed by any other process, for another ` +
    `${roughly(doubt.leftMs)} of running.`
  );
}
