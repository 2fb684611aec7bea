// All that is planned for one person, as the sends that a sealed copy gives a slip each.
import {
  clockOf,
  describeNode,
  formatDay,
  repeatsIn,
  whatIfQuestions,
  type Facts,
} from '@sealpost/conditions';
import {
  canRunOut,
  factsAt,
  filledOccasions,
  isPlanner,
  needsTap,
  unsentItems,
  waitingOccasions,
} from '@sealpost/contract';
import { birthDatesOf, conditionContext, nextSends, progressOf } from '../packages/outlook';
import type { Contents, Package, Person } from '../vault/contents';
import { awaitedWords, zoneAt, type Holding } from './when';

export interface PlannedSend {
  /** Tells it from the person's other sends. */
  key: string;
  planned: Package;
  /** Names the send within its package. A slip is derived from it, so these names are part of the stored format. */
  occasion: string;
  itemIds: string[];
  /** Null if no date is known. It may have to wait beyond this for something else, which `when` then says. */
  at: Date | null;
  timeZone: string;
  /** "on 6 September 2040", "after Ann’s death". Empty for a send that has gone. */
  when: string;
  /** It needs no new slip, but stays in the copy for the one that was printed. */
  hasGone: boolean;
}

/** A package that would not go by itself gets no slip either. */
export type HeldBack = 'draft' | 'paused' | 'needs-tap';

type Send = Pick<PlannedSend, 'occasion' | 'itemIds'> & Partial<Pick<PlannedSend, 'at' | 'when'>>;

interface Setting extends Holding {
  people: Contents['peopleById'];
  now: Date;
  facts: Facts;
  /** "on 6 September 2040". */
  on(at: Date): string;
}

/** Every send of such a package holds the same, so one slip serves them all. */
function wholeSend(planned: Package, setting: Setting): Send {
  const { conditionTree, itemIds } = planned;
  const send = { occasion: 'all', itemIds };
  if (planned.state === 'delivered') return send;
  const [at = null] = nextSends(planned, setting.people, setting.now, 1);
  const hasRepeat = repeatsIn(conditionTree).length > 0;
  const isCertain = hasRepeat || whatIfQuestions(conditionTree, setting.facts).length === 0;
  if (at && isCertain) return { ...send, at, when: setting.on(at) };
  return { ...send, at, when: undatedWords(planned, setting, 0) };
}

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];
const ordinal = (count: number) =>
  count + ((Math.floor(count / 10) % 10 !== 1 && ORDINAL_ENDINGS[count % 10]) || 'th');

function undatedWords({ conditionTree }: Package, setting: Setting, turn: number): string {
  const awaited = awaitedWords(conditionTree, setting) ?? 'from now';
  const [repeat] = repeatsIn(conditionTree);
  if (!repeat) return awaited;
  const reader = { timeZone: clockOf(repeat).timeZone, hour12: false };
  const days = describeNode(repeat, { ...conditionContext(setting.people, [], setting.now), reader });
  return `${awaited}, on the ${ordinal(turn + 1)} of these days to follow: ${days}`;
}

function occasionSends(planned: Package, setting: Setting): Send[] {
  const { birthDates, people, now } = setting;
  const [next] = nextSends(planned, people, now, 1);
  const proviso = next ? undefined : awaitedWords(planned.conditionTree, setting);
  const waiting = waitingOccasions(progressOf(planned), birthDates, now)
    .filter(({ at }) => !next || at >= next)
    .map(({ key, at, itemIds }) => {
      const when = proviso ? `${setting.on(at)}, but only ${proviso}` : setting.on(at);
      return { occasion: key, itemIds, at, when };
    });
  const sentItemIds = planned.itemIds.filter((id) => planned.sentItemIds.includes(id));
  const gone = filledOccasions({ ...planned, itemIds: sentItemIds }, birthDates)
    .filter(({ key }) => !waiting.some(({ occasion }) => occasion === key))
    .map(({ key, itemIds }) => ({ occasion: key, itemIds }));
  return [...gone, ...waiting];
}

/** A slip belongs to a turn and not to an item, so putting the queue in another order opens nothing early. */
function turnSends(planned: Package, setting: Setting): Send[] {
  const { sentItemIds, occurrence, repeatContents, state } = planned;
  const turn = (index: number) => `turn-${index + 1}`;
  // Which turn an item went on is known only while each turn accounts for one.
  const gone = (sentItemIds.length === occurrence ? sentItemIds : []).flatMap((id, index) =>
    planned.itemIds.includes(id) ? { occasion: turn(index), itemIds: [id] } : [],
  );
  if (state === 'delivered') return gone;
  const unsent = unsentItems(planned);
  const queue = repeatContents === 'next' ? unsent.map((id) => [id]) : [unsent];
  const dates = nextSends(planned, setting.people, setting.now, queue.length);
  const coming = queue.slice(0, dates.length || undefined).map((itemIds, index) => {
    const at = dates[index];
    const when = at ? setting.on(at) : undatedWords(planned, setting, index);
    return { occasion: turn(occurrence + index), itemIds, at, when };
  });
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
    facts: factsAt(progressOf(planned), birthDates, now),
    on: (at) => `on ${formatDay(at, zoneOf(at))}`,
  };
  const sends = isPlanner(planned)
    ? occasionSends(planned, setting)
    : canRunOut(planned)
      ? turnSends(planned, setting)
      : [wholeSend(planned, setting)];
  return sends
    .filter(({ itemIds }) => itemIds.length > 0)
    .map(({ occasion, itemIds, at = null, when = '' }) => ({
      key: `${planned.id} ${occasion}`,
      planned,
      occasion,
      itemIds,
      at,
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
