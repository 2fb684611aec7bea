import type { Package } from '@sealpost/client';
import {
  conditionsIn,
  conditionsOfKind,
  countOf,
  formatMoment,
  formatOwnClock,
  formatZone,
  needs,
  stillMatters,
  type Reader,
} from '@sealpost/conditions';
import { isLive, isPlanner, sendsLeft } from '@sealpost/contract';
import { unsentWords } from './unsent';

export const waitsForTap = ({ conditionTree, manualAt }: Package) =>
  manualAt === null && conditionsOfKind(conditionTree, 'manual').length > 0;

/** An early tap that still bears on a send. */
export const hasStandingApproval = ({ state, conditionTree, manualAt, onceSent }: Package) =>
  isLive(state) &&
  manualAt !== null &&
  conditionsOfKind(conditionTree, 'manual').some((tap) => stillMatters(conditionTree, tap, { onceSent }));

/** A repeat that sends each item once, and has sent them all. */
export const hasRunOut = (planned: Package) => planned.state === 'active' && sendsLeft(planned) === 0;

/** A death, an event, a silence or a tap could bring the first send ahead of its date. */
export function mayGoSooner(planned: Package): boolean {
  const { conditionTree, quorumAt, silentAt, events } = planned;
  const awaitsWord = conditionsIn(conditionTree).some(
    ({ kind, id }) =>
      (kind === 'death' && quorumAt === null) ||
      (kind === 'silence' && silentAt === null) ||
      (kind === 'event' && !events.some(({ nodeId, isMet }) => nodeId === id && isMet)),
  );
  return planned.occurrence === 0 && !isPlanner(planned) && (awaitsWord || waitsForTap(planned));
}

/** What stands above the date of the next send. */
export function leadToDate(planned: Package): string {
  if (planned.occurrence > 0) return 'Goes again';
  return mayGoSooner(planned) ? 'Goes at the latest' : 'Goes';
}

/** A moment on a recipient's clock and, on a line below if it differs, the owner's. */
export const twoClocks = (at: Date, timeZone: string, reader: Reader): string =>
  [
    `${formatMoment(at, { ...reader, timeZone })} ${formatZone(timeZone)}`,
    formatOwnClock(at, timeZone, reader),
  ]
    .filter(Boolean)
    .join('\n');

/** The same with the owner's clock first, for a list that is in its order. */
export function ownClockFirst(at: Date, timeZone: string, reader: Reader): string {
  const own = formatMoment(at, reader);
  const theirs = formatMoment(at, { ...reader, timeZone });
  return own === theirs ? own : `${own} for you\n${theirs} ${formatZone(timeZone)}`;
}

/** Where a package stands when it has no date to show. */
export function withoutDate(planned: Package): string {
  const { state, conditionTree, occurrence } = planned;
  if (state === 'draft') return 'Not activated yet';
  if (state === 'paused') return 'Held until you resume it';
  if (hasRunOut(planned)) return 'Nothing left to send';
  if (state !== 'active' && occurrence === 0) return 'Ended with nothing sent';
  if (state !== 'active')
    return unsentWords(planned)?.line ?? (occurrence > 1 ? `Sent ${countOf(occurrence, 'time')}` : 'Sent');
  const onDeath = conditionsOfKind(conditionTree, 'death').length > 0;
  if (isPlanner(planned) && conditionsIn(conditionTree).length === 1)
    return 'Nothing planned for a day to come';
  if (!onDeath && !waitsForTap(planned)) {
    if (needs(conditionTree, 'event') && planned.events.length === 0) return 'Kept until the day comes';
    if (needs(conditionTree, 'silence') && planned.silentAt === null) return 'Kept unless you stop answering';
  }
  if (!waitsForTap(planned)) return onDeath ? 'Kept until after your death' : 'Waits for its conditions';
  if (!onDeath) return 'Waits for you to send it';
  const isEither = !needs(conditionTree, 'death') && !needs(conditionTree, 'manual');
  return isEither ? 'When you say, or after your death' : 'Waits for its conditions';
}

export const countsOf = ({ state, itemIds, recipientIds }: Package) =>
  [
    state === 'delivered' && itemIds.length === 0 ? 'Items deleted' : countOf(itemIds.length, 'item'),
    state === 'delivered' && recipientIds.length === 0
      ? 'Recipients deleted'
      : countOf(recipientIds.length, 'recipient'),
  ].join(' · ');
