import { clockAt } from '@sealpost/conditions';
import { isLive, type PackageState } from '@sealpost/contract';
import type { Contents, Package } from '../contents';
import { nextSends } from '../package-outlook';

type People = Contents['peopleById'];

/** When a package will really go next. A draft or a paused one has no such moment. */
export const nextSendOf = (planned: Package, people: People, now: Date): Date | undefined =>
  planned.state === 'active' ? nextSends(planned, people, now, 1)[0] : undefined;

const STATE_ORDER: PackageState[] = ['active', 'paused', 'draft', 'delivered', 'cancelled'];

/** Those with a date, soonest first; then the rest by state, in the order given. */
export function soonestFirst(packages: readonly Package[], people: People, now: Date): Package[] {
  return packages
    .map((planned) => ({ planned, at: nextSendOf(planned, people, now)?.getTime() ?? Number.MAX_VALUE }))
    .sort(
      (a, b) => a.at - b.at || STATE_ORDER.indexOf(a.planned.state) - STATE_ORDER.indexOf(b.planned.state),
    )
    .map(({ planned }) => planned);
}

export interface Stop {
  planned: Package;
  at: Date;
  /** On the owner's clock. */
  year: number;
  /** The last stop shown of a repeat that goes on. */
  goesOn: boolean;
}

/** Enough to show a repeat's rhythm, and few enough that a weekly one does not bury an 18th birthday. */
const STOPS_A_PACKAGE = 3;

/** The coming sends of all active packages in order, and the live packages that have no date. */
export function upcomingStops(packages: readonly Package[], people: People, now: Date, timeZone: string) {
  const stops: Stop[] = [];
  const undated: Package[] = [];
  for (const planned of packages.filter(({ state }) => isLive(state))) {
    const sends = planned.state === 'active' ? nextSends(planned, people, now, STOPS_A_PACKAGE + 1) : [];
    if (sends.length === 0) undated.push(planned);
    for (const [index, at] of sends.slice(0, STOPS_A_PACKAGE).entries()) {
      const year = Number(clockAt(at, timeZone).date.slice(0, 4));
      stops.push({
        planned,
        at,
        year,
        goesOn: index === STOPS_A_PACKAGE - 1 && sends.length > STOPS_A_PACKAGE,
      });
    }
  }
  return { stops: stops.sort((a, b) => a.at.getTime() - b.at.getTime()), undated };
}
