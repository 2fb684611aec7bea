// The part of `changePackage` that concerns confirmed events.
import { conditionsOfKind, type ConditionTree, findNode, sameConditions } from '@sealpost/conditions';
import type { ConfirmedEvent } from './events';

export const confirmersOf = ({ conditionTree }: { conditionTree: ConditionTree }) => [
  ...new Set(conditionsOfKind(conditionTree, 'event').flatMap(({ params }) => params.confirmerIds)),
];

/** The engine's `eventsAt`. An event counts only once its hold has been seen out. */
export const eventsAt = (events: ConfirmedEvent[]) =>
  Object.fromEntries(
    events.filter(({ isMet }) => isMet).map(({ nodeId, holdEndsAt }) => [nodeId, holdEndsAt]),
  );

/** A confirmation holds for the condition that it was given to, exactly as that was then. */
export const keptThroughEdit = (events: ConfirmedEvent[], before: ConditionTree, after: ConditionTree) =>
  events.filter(({ nodeId }) => {
    const [was, is] = [findNode(before, nodeId), findNode(after, nodeId)];
    return was && is && sameConditions(was, is);
  });

/** An address may be changed because it was a stranger's, so a hold that began with a word from it ends. */
export const keptThroughMove = (events: ConfirmedEvent[], movedIds: string[]) =>
  events.filter(({ isMet, confirmedBy }) => isMet || !movedIds.includes(confirmedBy));

/** A hold runs only while its package is active. */
export const withHoldsSuspended = (events: ConfirmedEvent[]) =>
  events.map((event) => (event.isMet ? event : { ...event, holdEndsAt: null }));
