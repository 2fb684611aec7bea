import { birthDateFor, type Facts, NEVER, trueFrom, withAllGranted } from '../schedule/facts';
import { occasionsFrom } from '../schedule/repeats';
import { repeatOpensAt } from '../schedule/sends';
import { stillMatters } from '../schedule/standing';
import { hasBirthYear } from '../time/birth-dates';
import { millisOf } from '../time/calendar';
import { countsYears, isOnBirthday, isRepeat } from '../tree/kinds';
import type { Condition, ConditionTree } from '../tree/schema';
import { conditionsIn, findNode, peopleOf, sameConditions } from '../tree/walk';
import { isSound } from './flaws';
import { personIn, type Problem, problemAt, type ProblemContext } from './problem';

export function peopleErrors(condition: Condition, context: ProblemContext): Problem[] {
  const addresses = new Set<string>();
  return peopleOf(condition).flatMap((personId) => {
    const person = personIn(context, personId);
    if (!person) return [problemAt(condition, 'unknown-person', personId ? { personId } : undefined)];
    if (isOnBirthday(condition)) {
      if (!person.birthDate) return [problemAt(condition, 'no-birth-date', { personId })];
      const lacksYear = countsYears(condition) && !hasBirthYear(person.birthDate);
      return lacksYear ? [problemAt(condition, 'no-birth-year', { personId })] : [];
    }
    // Any one confirmer is enough, so those who share an address take nothing from each other.
    if (condition.kind === 'event') return [];
    const address = person.email.trim().toLowerCase();
    if (addresses.has(address)) return [problemAt(condition, 'shared-address', { personId })];
    addresses.add(address);
    return [];
  });
}

function lateness(tree: ConditionTree, condition: Condition, facts: Facts, now: number): Problem | undefined {
  if (isOnBirthday(condition) && !birthDateFor(condition, facts)) return undefined;
  if (isRepeat(condition)) {
    if (!isSound(condition)) return undefined;
    const fallsFrom = (from: number) => occasionsFrom(condition, facts, from, 1).length > 0;
    if (!fallsFrom(now)) return problemAt(condition, 'time-passed');
    // With no date to open at, what it waits for has an error of its own.
    const opensAt = repeatOpensAt(tree, condition.id, withAllGranted(tree, facts, now));
    return opensAt === NEVER || fallsFrom(opensAt) ? undefined : problemAt(condition, 'repeat-never-falls');
  }
  if (trueFrom(condition, facts) > now) return undefined;
  if (condition.kind === 'date' || condition.kind === 'birthday') return problemAt(condition, 'time-passed');
  if (condition.kind !== 'age') return undefined;
  return problemAt(condition, 'already-that-age', { personId: condition.params.recipientId });
}

/** Conditions that come too late. One that merely grew old in an active package is left alone. */
export function timingErrors(tree: ConditionTree, facts: Facts, { now, saved }: ProblemContext): Problem[] {
  return conditionsIn(tree).flatMap((condition) => {
    const before = saved && findNode(saved.tree, condition.id);
    const isUnchanged = before !== undefined && sameConditions(before, condition);
    if (!isUnchanged && !stillMatters(tree, condition, facts)) return [problemAt(condition, 'already-sent')];

    const problem = lateness(tree, condition, facts, millisOf(now));
    if (!problem) return [];
    const wasLate = saved && isUnchanged && lateness(saved.tree, condition, facts, millisOf(now));
    return wasLate ? [] : [problem];
  });
}
