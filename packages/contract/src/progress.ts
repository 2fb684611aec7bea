import { canSendAgain, type Facts, hasRepeat } from '@sealpost/conditions';
import { eventsAt } from './event-progress';
import type { ConfirmedEvent } from './events';
import type { PackageState } from './package-states';
import type { Schedule } from './planner';

/** A schedule, and how far it has got. */
export interface Progress extends Schedule {
  state: PackageState;
  activatedAt: Date | null;
  evaluatedUntil: Date | null;
  onceSent: boolean;
  manualAt: Date | null;
  quorumAt: Date | null;
  deathConfirmed: boolean;
  events: ConfirmedEvent[];
  silentAt: Date | null;
  occurrence: number;
  sentItemIds: string[];
  /** It came from a copy and has not been resumed yet. */
  movedIn?: boolean;
}

export type BirthDates = Facts['birthDates'];

export const repeats = ({ conditionTree }: Pick<Schedule, 'conditionTree'>) => hasRepeat(conditionTree);

type Timing = Omit<Progress, 'itemIds' | 'sentItemIds'>;

/** A draft is taken as activated now. A death counts only once its wait has been seen out. */
export const factsAt = (planned: Timing, birthDates: BirthDates, now: Date): Facts => ({
  birthDates,
  activatedAt: planned.activatedAt ?? now,
  evaluatedUntil: planned.evaluatedUntil,
  onceSent: planned.onceSent,
  manualAt: planned.manualAt,
  quorumAt: planned.deathConfirmed ? planned.quorumAt : null,
  eventsAt: eventsAt(planned.events),
  silentAt: planned.silentAt,
});

/** A package that does not repeat is finished only by its send, whatever its tree seems to say. */
export const isFinished = (planned: Timing, facts: Facts) =>
  (planned.onceSent || repeats(planned)) && !canSendAgain(planned.conditionTree, facts);
