// What follows a person who moves to another time zone.
import {
  clockAt,
  conditionsIn,
  factsOf,
  inZone,
  isOnBirthday,
  isTimed,
  standingOf,
  updateCondition,
  type Condition,
  type Timed,
  type ConditionTree,
} from '@sealpost/conditions';
import { canMove } from '@sealpost/contract';
import type { Contents, Package, Person } from '../../vault/contents';
import { conditionContext } from '../outlook';

/** Their own birthday, or any time in a package that is for them alone. */
function isOnTheirClock(condition: Condition, person: Person, { recipientIds }: Package): condition is Timed {
  if (!isTimed(condition) || condition.params.timeZone !== person.timeZone) return false;
  if (isOnBirthday(condition)) return condition.params.recipientId === person.id;
  return recipientIds.length === 1 && recipientIds[0] === person.id;
}

/**
 * The packages with times on the clock that `person` is leaving, each with those times on the new one.
 * A time stays as it is where moving it would send at once, or skip or repeat a send.
 */
export function packagesFollowing(
  person: Person,
  timeZone: string,
  { packages, peopleById }: Pick<Contents, 'packages' | 'peopleById'>,
  now: Date,
): { seen: Package; conditionTree: ConditionTree }[] {
  if (timeZone === person.timeZone) return [];
  return packages.flatMap((seen) => {
    if (!canMove(seen.state, 'edit')) return [];
    const tree = seen.conditionTree;
    const facts = factsOf(conditionContext(peopleById, seen.recipientIds, now, seen));
    function awaitedDay(condition: Timed) {
      const standing = standingOf(updateCondition(tree, condition), condition, facts, now);
      if (standing.state === 'due') return clockAt(standing.at, condition.params.timeZone).date;
      return standing.state === 'waiting' ? 'unknown' : undefined;
    }
    const moved = conditionsIn(tree)
      .filter((condition) => isOnTheirClock(condition, person, seen))
      .filter((timed) => awaitedDay(timed) && awaitedDay(timed) === awaitedDay(inZone(timed, timeZone)))
      .map((timed) => inZone(timed, timeZone));
    return moved.length > 0 ? { seen, conditionTree: moved.reduce(updateCondition, tree) } : [];
  });
}
