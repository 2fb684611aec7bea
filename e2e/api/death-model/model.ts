// The rules of death verification, written again from docs/death-verification.md and sharing no code with the server.
import { DAY, HOUR } from '../../support/world';

export const SHAPES = [
  'death',
  'death or date',
  'death and date',
  'death and tap',
  'death or tap',
  'death and weekly',
] as const;

export interface Terms {
  /** Indexes into the owner's three verifiers. */
  named: number[];
  quorum: number;
  waitingDays: number;
}

/** What has happened around all owners, in milliseconds. */
export interface History {
  outages: [from: number, to: number][];
  /** The last moment at which the server or the mail server was down. */
  troubleUntil: number;
  /** The starts of the rounds in which no mail could leave. */
  mailDownFrom: number[];
}

export class ModelPackage {
  state: 'active' | 'paused' | 'delivered' = 'active';
  tapped = false;
  votes: number[] = [];
  lapsesAt = Infinity;
  /** Since when it has had its quorum and been active, without a break. */
  quorumSince?: number;
  confirmedAt?: number;
  /** When each Delivery must have been made. */
  readonly sends: number[] = [];
  /** Those made after the wait of the report that stands. */
  reportSends: number[] = [];
  readonly shape: (typeof SHAPES)[number];
  /** The date of the condition, or the first of the weekly repeat. */
  readonly date: number;
  terms: Terms;

  constructor(shape: ModelPackage['shape'], date: number, terms: Terms) {
    this.shape = shape;
    this.date = date;
    this.terms = terms;
  }

  get isLive() {
    return this.state !== 'delivered';
  }

  get isWaiting() {
    return this.quorumSince !== undefined && this.confirmedAt === undefined;
  }

  get isShort() {
    return this.state === 'active' && this.votes.length < this.terms.quorum;
  }

  get waitEnded() {
    return this.confirmedAt !== undefined && this.votes.length >= this.terms.quorum;
  }

  /** Whether it has a report then, in time that is yet to be passed. Its date may have sent it first. */
  standsAt(at: number) {
    const isOvertaken = this.shape === 'death or date' && this.state === 'active' && this.date <= at;
    return this.waitEnded || (this.isLive && this.votes.length > 0 && !isOvertaken);
  }

  /** "I'm alive" also answers the report of a package that has gone. */
  cancel() {
    this.clearVotes();
    this.votes = [];
    this.reportSends = [];
  }

  clearVotes() {
    if (!this.isLive) return;
    this.reportSends = [];
    this.votes = [];
    this.lapsesAt = Infinity;
    this.quorumSince = this.confirmedAt = undefined;
  }

  confirm(verifier: number, now: number) {
    if (this.state !== 'active' || !this.terms.named.includes(verifier) || this.votes.includes(verifier))
      return;
    if (this.votes.length === 0) this.lapsesAt = now + 90 * DAY;
    this.votes.push(verifier);
  }

  withdraw(verifier: number) {
    this.votes = this.votes.filter((other) => other !== verifier);
  }

  /** After anything that a person did. */
  react(now: number) {
    if (!this.isLive) return;
    if (this.votes.length === 0) this.clearVotes();
    const counts = this.state === 'active' || this.confirmedAt !== undefined;
    if (counts && this.votes.length >= this.terms.quorum) {
      this.quorumSince ??= now;
      this.lapsesAt = Infinity;
    } else if (this.quorumSince !== undefined) {
      this.quorumSince = this.confirmedAt = undefined;
      this.lapsesAt = now + 90 * DAY;
    }
    this.pass(now, now, false);
  }

  /** After time has passed, and `confirmedAt` has been checked and filled in. */
  pass(from: number, to: number, wasDown: boolean) {
    if (this.state !== 'active') return;
    const died = this.confirmedAt ?? Infinity;
    const tap = this.tapped ? from : Infinity;
    if (this.shape === 'death and weekly') {
      const due = [];
      for (let at = this.date; at <= to; at += 7 * DAY) if (at > from && at >= died) due.push(at);
      this.send(...(wasDown && due.length > 0 ? [to] : due));
      return;
    }
    const dueAt = {
      death: died,
      'death or date': Math.min(died, this.date),
      'death and date': Math.max(died, this.date),
      'death and tap': Math.max(died, tap),
      'death or tap': Math.min(died, tap),
    }[this.shape];
    if (dueAt > to) return;
    this.send(wasDown ? to : Math.max(dueAt, from));
    this.state = 'delivered';
    if (this.confirmedAt === undefined) this.cancel();
  }

  private send(...times: number[]) {
    this.sends.push(...times);
    if (this.confirmedAt !== undefined) this.reportSends.push(...times);
  }
}

/** Reports that lack their quorum lapse together, and not while another has its own. */
export function lapseUntil(models: ModelPackage[], to: number, wasDown: boolean) {
  const dueAt = Math.min(...models.filter(({ isLive }) => isLive).map(({ lapsesAt }) => lapsesAt));
  if (dueAt > to) return;
  const now = wasDown ? to : dueAt;
  const standing = models.filter((model) => model.standsAt(now));
  const isHeld = standing.some(({ quorumSince }) => quorumSince !== undefined);
  const lapsesAt = isHeld ? now + 90 * DAY : Math.max(...standing.map((model) => model.lapsesAt));
  for (const model of models.filter((due) => due.lapsesAt <= now)) {
    if (lapsesAt > now) model.lapsesAt = lapsesAt;
    else model.clearVotes();
  }
  lapseUntil(models, to, wasDown);
}

interface Warning {
  at: number;
  isLast: boolean;
}

/** Whether the owner had all of their time: the whole wait after a warning, and a day of uptime after a last reminder. */
export function hadTheirChance(
  { quorumSince = Infinity, terms }: ModelPackage,
  at: number,
  warnings: Warning[],
  history: History,
) {
  const downtimeAfter = (start: number) =>
    history.outages.reduce(
      (sum, [from, to]) => sum + Math.max(0, Math.min(to, at) - Math.max(from, start)),
      0,
    );
  const mailCouldLeaveAt = quorumSince + (history.mailDownFrom.includes(quorumSince) ? 1 : 0);
  const given = warnings.filter((warning) => warning.at >= mailCouldLeaveAt);
  return (
    given.some((warning) => at - warning.at >= terms.waitingDays * DAY) &&
    given.some((warning) => warning.isLast && at - warning.at - downtimeAfter(warning.at) >= DAY)
  );
}

/** When the wait must be over: on the dot if nothing went wrong, and otherwise soon after the trouble ended. */
export function latestEnd({ quorumSince = Infinity, terms }: ModelPackage, history: History) {
  const { troubleUntil, mailDownFrom } = history;
  const wait = terms.waitingDays * DAY;
  if (troubleUntil < quorumSince) return quorumSince + wait;
  const warnedAt = mailDownFrom.includes(quorumSince) ? troubleUntil : quorumSince;
  // Mail that could not leave is tried hourly, for the warning and again for the last reminder.
  return Math.max(warnedAt + wait, troubleUntil + DAY) + 2 * HOUR;
}
