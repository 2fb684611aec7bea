// All that is planned for one person, as the sends that a sealed copy gives a slip each.
import {
  clockOf,
  describeNode,
  formatDay,
  repeatOpensAt,
  repeatsIn,
  upcomingDeliveries,
  type Repeat,
} from '@sealpost/conditions';
import {
  canRunOut,
  filledOccasions,
  isPlanner,
  needsTap,
  plannedRepeat,
  unsentItems,
  waitingOccasions,
} from '@sealpost/contract';
import { birthDatesOf, conditionContext, progressOf } from '../packages/outlook';
import type { Contents, Package, Person } from '../vault/contents';
import { prospectsOf, turnDates } from './prospects';
import { gateOf, stillAwaited, zoneAt, type Holding } from './when';

export interface PlannedSend {
  /** Tells it from the person's other sends. */
  key: string;
  planned: Package;
  /** Names the send within its package. A slip is derived from it, so these names are part of the stored format. */
  occasion: string;
  itemIds: string[];
  /** The day on which it is due, if it has not gone before. Null if no date is known. */
  at: Date | null;
  /** What must have happened by then for it to go at all: "after Ann’s death". */
  proviso?: string;
  timeZone: string;
  /** "on 6 September 2040", "after Ann’s death". Empty for a send that has gone, or has missed its day. */
  when: string;
  /** It needs no new slip, but stays in the copy for the one that was printed. */
  hasGone: boolean;
}

/** A package that would not go by itself gets no slip either. */
export type HeldBack = 'draft' | 'paused' | 'needs-tap';

type Send = Pick<PlannedSend, 'occasion' | 'itemIds'> & Partial<Pick<PlannedSend, 'at' | 'when' | 'proviso'>>;

interface Setting extends Holding {
  people: Contents['peopleById'];
  now: Date;
  /** "6 September 2040". */
  dayOf(at: Date): string;
}

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];
const ordinal = (count: number) =>
  count + ((Math.floor(count / 10) % 10 !== 1 && ORDINAL_ENDINGS[count % 10]) || 'th');

const butOnly = (days: string, proviso?: string) => (proviso ? `${days}, but only ${proviso}` : days);

function daysOf(repeat: Repeat, { people, now }: Setting): string {
  const reader = { timeZone: clockOf(repeat).timeZone, hour12: false };
  return describeNode(repeat, { ...conditionContext(people, [], now), reader });
}

/** How the holder can count to a send whose day depends on what happens. */
function undatedWords({ conditionTree: tree, onceSent }: Package, setting: Setting, turn: number): string {
  const once = onceSent ? undefined : stillAwaited(tree, setting, setting.now);
  const repeats = repeatsIn(tree).map((repeat) => ({
    days: daysOf(repeat, setting),
    awaited: stillAwaited(gateOf(tree, repeat), setting, setting.now),
  }));
  const [repeat, another] = repeats;
  if (!repeat) return once ?? 'from now';
  const nth = `on the ${ordinal(turn + 1)} of these days`;
  if (repeat.awaited && !another && !once) return `${repeat.awaited}, ${nth} to follow: ${repeat.days}`;
  const ways = repeats.map(({ days, awaited }) => butOnly(days, awaited));
  if (once) ways.push(`once ${once}`);
  return `${nth}, counting from ${setting.dayOf(setting.now)}: ${ways.join('; ')}`;
}

/** A bare date only for a send that nothing can bring forward. */
function timingOf(planned: Package, setting: Setting, turn: number, soonest?: Date, latest?: Date) {
  const isCertain = latest && latest.getTime() === soonest?.getTime();
  return {
    at: latest,
    when: isCertain ? `on ${setting.dayOf(latest)}` : undatedWords(planned, setting, turn),
  };
}

/** Every send of such a package holds the same, so one slip serves them all. */
function wholeSend(planned: Package, setting: Setting): Send {
  const { conditionTree, itemIds } = planned;
  const send = { occasion: 'all', itemIds };
  if (planned.state === 'delivered') return send;
  const [soonest] = upcomingDeliveries(conditionTree, setting.soonest, 1);
  const [latest] = upcomingDeliveries(conditionTree, setting.latest, 1);
  return { ...send, ...timingOf(planned, setting, 0, soonest, latest) };
}

/** A day that has passed stays, sent or not, since its slip may have been printed. */
function occasionSends(planned: Package, setting: Setting): Send[] {
  const { conditionTree } = planned;
  const { birthDates, now } = setting;
  const repeat = plannedRepeat(conditionTree);
  if (!repeat) return [];
  const gate = gateOf(conditionTree, repeat);
  const opensAt = repeatOpensAt(conditionTree, repeat.id, setting.soonest);
  const waiting = waitingOccasions(progressOf(planned), birthDates, now)
    .filter(({ at }) => at.getTime() >= opensAt)
    .map(({ key, at, itemIds }) => {
      const proviso = stillAwaited(gate, setting, at, at);
      return { occasion: key, itemIds, at, proviso, when: butOnly(`on ${setting.dayOf(at)}`, proviso) };
    });
  const gone = filledOccasions(planned, birthDates)
    .filter(({ key }) => !waiting.some(({ occasion }) => occasion === key))
    .map(({ key, itemIds }) => ({ occasion: key, itemIds }));
  return [...gone, ...waiting];
}

/** What each past turn held. That is known only if there has been one, or each accounts for one item. */
function pastTurns({ sentItemIds, occurrence }: Package): string[][] {
  if (occurrence === 1) return [sentItemIds];
  return sentItemIds.length === occurrence ? sentItemIds.map((id) => [id]) : [];
}

/** A slip belongs to a turn and not to an item, so putting the queue in another order opens nothing early. */
function turnSends(planned: Package, setting: Setting): Send[] {
  const { occurrence, repeatContents, state } = planned;
  const turn = (index: number) => `turn-${index + 1}`;
  const gone = pastTurns(planned).map((sent, index) => ({
    occasion: turn(index),
    itemIds: sent.filter((id) => planned.itemIds.includes(id)),
  }));
  if (state === 'delivered') return gone;
  const unsent = unsentItems(planned);
  const latest = turnDates(planned, setting.latest);
  const coming = turnDates(planned, setting.soonest).map((soonest, index) => ({
    occasion: turn(occurrence + index),
    itemIds: repeatContents === 'next' ? unsent.slice(index, index + 1) : unsent,
    ...timingOf(planned, setting, index, soonest, latest[index]),
  }));
  return [...gone, ...coming];
}

function sendsOf(planned: Package, person: Person, contents: Contents, now: Date): PlannedSend[] {
  const { conditionTree } = planned;
  const birthDates = birthDatesOf(contents.peopleById);
  const [repeat] = repeatsIn(conditionTree);
  const zoneOf = (at: Date | null) =>
    (at && zoneAt(conditionTree, at, birthDates)) ?? (repeat ? clockOf(repeat).timeZone : person.timeZone);
  const setting: Setting = {
    senderName: contents.account.displayName || 'the sender',
    birthDates,
    people: contents.peopleById,
    now,
    ...prospectsOf(planned, birthDates, now),
    dayOf: (at) => formatDay(at, zoneOf(at)),
  };
  const sends = isPlanner(planned)
    ? occasionSends(planned, setting)
    : canRunOut(planned)
      ? turnSends(planned, setting)
      : [wholeSend(planned, setting)];
  return sends
    .filter(({ itemIds }) => itemIds.length > 0)
    .map(({ occasion, itemIds, at = null, proviso, when = '' }) => ({
      key: `${planned.id} ${occasion}`,
      planned,
      occasion,
      itemIds,
      at,
      proviso,
      timeZone: zoneOf(at),
      when,
      hasGone: when === '',
    }));
}

function heldBack(planned: Package): HeldBack | undefined {
  if (planned.state === 'draft' || planned.state === 'paused') return planned.state;
  return planned.state === 'active' && needsTap(planned) ? 'needs-tap' : undefined;
}

const soonestFirst = (a: PlannedSend, b: PlannedSend) =>
  (a.at?.getTime() ?? Number.MAX_SAFE_INTEGER) - (b.at?.getTime() ?? Number.MAX_SAFE_INTEGER);

export function sendsFor(personId: string, contents: Contents, now: Date) {
  const person = contents.peopleById.get(personId);
  const sends: PlannedSend[] = [];
  const leftOut: { planned: Package; why: HeldBack }[] = [];
  for (const planned of contents.packages) {
    if (!person || !planned.recipientIds.includes(personId) || planned.state === 'cancelled') continue;
    const why = heldBack(planned);
    if (why) leftOut.push({ planned, why });
    else sends.push(...sendsOf(planned, person, contents, now));
  }
  return { sends: sends.sort(soonestFirst), leftOut };
}
