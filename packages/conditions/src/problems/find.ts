import type { ConditionTree } from '../tree/schema';
import { conditionsIn } from '../tree/walk';
import { peopleErrors, timingErrors } from './errors';
import { findFlaws } from './flaws';
import { factsOf, type Problem, type ProblemContext } from './problem';
import { findWarnings } from './warnings';

/** Errors first, then warnings. Errors stop activation, and the saving of an active package. */
export function findProblems(tree: ConditionTree, context: ProblemContext): Problem[] {
  const facts = factsOf(context);
  const errors = [
    ...findFlaws(tree),
    ...conditionsIn(tree).flatMap((condition) => peopleErrors(condition, context)),
    ...timingErrors(tree, facts, context),
  ];
  // Advice about a node that is already in error would only be noise.
  const inError = new Set(errors.map(({ nodeId }) => nodeId));
  const warnings = findWarnings(tree, facts, context).filter(
    ({ nodeId, otherNodeId = nodeId }) => !inError.has(nodeId) && !inError.has(otherNodeId),
  );
  return [...errors, ...warnings];
}
