import { nextBirthdayYear } from '../schedule/repeats';
import { ageIfKnown } from '../time/birth-dates';
import { clockAt } from '../time/zones';
import { inZone, combineWith, groupTogether, removeNode, setGroupKind, updateCondition } from '../tree/edits';
import { clockOf, isRepeat, isTimed } from '../tree/kinds';
import { ageCondition, manualCondition } from '../tree/nodes';
import {
  CONDITION_LIMITS,
  type ConditionGroup,
  type ConditionNode,
  type ConditionOf,
  type ConditionTree,
} from '../tree/schema';
import { findNode, groupsAround, hasRepeat, isGroup, needs } from '../tree/walk';
import { formatZone } from '../wording/dates';
import { countOf, nameOf, type WordingContext } from '../wording/names';
import { cardWords } from '../wording/phrases';
import { problemMessage } from '../wording/problem-message';
import { personIn, type Problem } from './problem';

export type Fix = { label: string } & (
  | { action: 'edit'; tree: ConditionTree }
  /** Open the editor of the problem's condition. */
  | { action: 'open' }
  | { action: 'add-birth-date'; personId: string }
  /** Choose a new condition that this node must also wait for. */
  | { action: 'restrict'; nodeId: string }
  /** Make one package for each recipient, on their own birthday. */
  | { action: 'split' }
  /** Carry on in a copy of the package. */
  | { action: 'duplicate' }
);

const edit = (label: string, tree: ConditionTree): Fix => ({ label, action: 'edit', tree });
const open = (label: string): Fix => ({ label, action: 'open' });

function deathFixes(
  problem: Problem,
  node: ConditionOf<'death'>,
  tree: ConditionTree,
  context: WordingContext,
) {
  const withParams = (params: Partial<typeof node.params>) =>
    updateCondition(tree, { ...node, params: { ...node.params, ...params } });
  const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(value, max));
  const verifierIds = [...new Set(node.params.verifierIds)];
  const requiring = (quorum: number) => edit(`Require ${quorum}`, withParams({ quorum }));

  switch (problem.code) {
    case 'quorum-out-of-range':
      return [requiring(clamp(node.params.quorum, 1, verifierIds.length)), open('Add a verifier')];
    case 'lone-verifier':
      return [verifierIds.length > 1 ? requiring(2) : open('Add a verifier')];
    case 'waiting-days-out-of-range': {
      const { min, max } = CONDITION_LIMITS.waitingDays;
      const waitingDays = clamp(node.params.waitingDays, min, max);
      return [edit(`Wait ${countOf(waitingDays, 'day')}`, withParams({ waitingDays }))];
    }
    case 'shared-address':
    case 'unknown-person': {
      // The quorum stays: lowering it unasked would make a release easier.
      const others = verifierIds.filter((id) => id !== problem.personId);
      const who = problem.code === 'shared-address' ? nameOf(problem.personId, context) : 'them';
      return [edit(`Remove ${who}`, withParams({ verifierIds: others }))];
    }
    default:
      return [open('Choose verifiers')];
  }
}

/** Lets any one of some members of an AND do, and keeps the rest required. There may be no level left for that. */
function either(label: string, tree: ConditionTree, group: ConditionGroup, members: ConditionNode[]): Fix[] {
  const ids = members.map(({ id }) => id);
  const isWhole = members.length === group.children.length;
  const fixed = isWhole ? setGroupKind(tree, group.id, 'or') : groupTogether(tree, group.id, ids, 'or');
  return fixed === tree ? [] : [edit(label, fixed)];
}

const laterEnd = ({ kind }: ConditionNode) =>
  open(kind === 'birthdays' ? 'Change the ages' : 'Change the end');

function nextBirthdayFixes(
  node: ConditionOf<'birthday'>,
  tree: ConditionTree,
  context: WordingContext,
): Fix[] {
  const birthDate = personIn(context, node.params.recipientId)?.birthDate;
  if (!birthDate) return [open('Pick another')];
  const year = nextBirthdayYear(birthDate, clockOf(node), context.now);
  const fixed = updateCondition(tree, { ...node, params: { ...node.params, year } });
  return [edit(`Use the one in ${year}`, fixed), open('Pick another')];
}

const FALLBACK_AGE = 35;

function fallbackFixes(tree: ConditionTree, context: WordingContext): Fix[] {
  const person = personIn(context, context.recipientIds[0]);
  const timeZone = person?.timeZone ?? context.reader.timeZone;
  const age = ageIfKnown(person?.birthDate, clockAt(context.now, timeZone).date);
  if (!person || age === undefined || age >= FALLBACK_AGE) return [];
  const fallback = ageCondition({ recipientId: person.id, years: FALLBACK_AGE, timeZone });
  const fixed = combineWith(tree, tree.id, 'or', fallback);
  return fixed === tree ? [] : [edit(`Or when ${nameOf(person.id, context)} turns ${FALLBACK_AGE}`, fixed)];
}

function fixesFor(
  problem: Problem,
  node: ConditionNode,
  tree: ConditionTree,
  context: WordingContext,
): Fix[] {
  const remove = () => edit('Remove it', removeNode(tree, node.id));
  switch (problem.code) {
    case 'empty-group':
      return node === tree ? [] : [remove()];
    case 'too-deep':
    case 'too-many':
    case 'second-death':
    case 'second-manual':
    case 'second-silence':
      return [remove()];
    case 'never-matters': {
      // Half-way through "at 25, or at 18 if I have died", what is missing is the "if".
      const first = findNode(tree, problem.otherNodeId ?? '');
      if (!first || !isTimed(first)) return [remove()];
      if (combineWith(tree, first.id, 'and', manualCondition()) === tree) return [remove()];
      const label = `Add an “only if” to “${cardWords(first, context).title}”`;
      return [{ label, action: 'restrict', nodeId: first.id }, remove()];
    }
    case 'now-with-others': {
      const freed = groupsAround(tree, node.id).reduce(
        (sofar, { id }) => setGroupKind(sofar, id, 'or'),
        tree,
      );
      return [remove(), edit('Whichever comes first', freed)];
    }
    case 'two-repeats':
      return isGroup(node) ? either('Send on either', tree, node, node.children.filter(hasRepeat)) : [];
    case 'manual-with-death': {
      const members = node.children.filter((child) => needs(child, 'manual') || needs(child, 'death'));
      return isGroup(node) ? either('Whichever comes first', tree, node, members) : [];
    }
    case 'already-sent':
      return [{ label: 'Use it in a copy of this package', action: 'duplicate' }, remove()];
    case 'no-birth-date':
    case 'no-birth-year': {
      const label = problem.code === 'no-birth-year' ? 'Add the year' : 'Add it here';
      return problem.personId ? [{ label, action: 'add-birth-date', personId: problem.personId }] : [];
    }
    case 'no-fallback':
      return fallbackFixes(tree, context);
    case 'no-event-name':
      return [open('Name it')];
    case 'no-confirmers':
      return [open('Choose who can confirm it')];
    case 'delay-out-of-range':
      return [open('Change the delay')];
    case 'no-date':
      return [open('Choose the day')];
    case 'other-birthday':
      return [
        context.recipientIds.length > 1 ? { label: 'One package each', action: 'split' } : open('Change it'),
      ];
    case 'night-arrival': {
      const timeZone = personIn(context, problem.personId)?.timeZone;
      if (!timeZone || isGroup(node)) return [];
      return [edit(`Use ${formatZone(timeZone)}`, updateCondition(tree, inZone(node, timeZone)))];
    }
    case 'repeats-soon':
      return [open('Start it later')];
    case 'repeat-ends-before-start':
    case 'repeat-never-falls':
      return [laterEnd(node)];
    case 'time-passed':
      if (node.kind === 'birthday') return nextBirthdayFixes(node, tree, context);
      return [isRepeat(node) ? laterEnd(node) : open('Pick another')];
    case 'already-that-age':
    case 'skipped-time':
    case 'repeated-time':
      return [open('Pick another')];
    default:
      return node.kind === 'death' ? deathFixes(problem, node, tree, context) : [open('Change it')];
  }
}

/** A problem in words, with the fixes to offer, the best first. */
export function explainProblem(
  problem: Problem,
  tree: ConditionTree,
  context: WordingContext,
): { message: string; fixes: Fix[] } {
  const node = findNode(tree, problem.nodeId);
  return {
    message: problemMessage(problem, tree, context),
    fixes: node ? fixesFor(problem, node, tree, context) : [],
  };
}
