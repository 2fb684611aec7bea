import { clockAt } from '@sealpost/conditions';
import { isLive, type PackageState } from '@sealpost/contract';
import type { Contents, Package } from '../../vault/contents';
import { nextSends } from '../outlook';
import { remembered } from '../../remembered';

type People = Contents['peopleById'];

/** Enough to show a repeat's rhythm, and few enough that a weekly one does not bury an 18th birthday. */
const STOPS_A_PACKAGE = 3;

/**
 * A draft or a paused package has no sends. An active one's follow from its row and not from the time,
 * so they are worked out once, however often the countdowns tick.
 */
const sendsOf = remembered((people: People) =>
  remembered((planned: Package): Date[] =>
    planned.state === 'active' && planned.activatedAt
      ? nextSends(planned, people, new Date(planned.activatedAt), STOPS_A_PACKAGE + 1)
      : [],
  ),
);

export const nextSendOf = (planned: Package, people: People): Date | undefined => sendsOf(people)(planned)[0];

const STATE_ORDER: PackageState[] = ['active', 'paused', 'draft', 'delivered', 'cancelled'];

/** Those with a date, soonest first; then the rest by state, in the order given. */
export function soonestFirst(packages: readonly Package[], people: People): Package[] {
  return packages
    .map((planned) => ({ planned, at: nextSendOf(planned, people)?.getTime() ?? Number.MAX_VALUE }))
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

/** The coming sends of all active packages in order, and the live packages that have no date. */
export function upcomingStops(packages: readonly Package[], people: People, timeZone: string) {
  const stops: Stop[] = [];
  const undated: Package[] = [];
  for (const planned of packages.filter(({ state }) => isLive(state))) {
    const sends = sendsOf(people)(planned);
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
