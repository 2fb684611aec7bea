import { blockersOf, type Contents, type Package, type PackageDraft } from '@sealpost/client';
import {
  countOf,
  explainProblem,
  findProblems,
  type Fix,
  type Problem,
  type WordingContext,
} from '@sealpost/conditions';

export type Topic = 'who' | 'what' | 'when';

export interface Finding {
  /** An error blocks activation. */
  kind: 'error' | 'warning';
  message: string;
  fix: Fix | { label: string; action: 'go'; topic: Topic };
}

const go = (label: string, topic: Topic) => ({ label, action: 'go', topic }) as const;

/** All that blocks a package, then what is only worth a second look, each with its fix. */
export function findingsOf(
  draft: PackageDraft,
  contents: Contents,
  context: WordingContext,
  saved?: Package,
): Finding[] {
  function explained(problem: Problem): Finding {
    const { message, fixes } = explainProblem(problem, draft.conditionTree, context);
    return { kind: problem.severity, message, fix: fixes[0] ?? go('Choose when', 'when') };
  }

  const blockers = blockersOf(draft, contents, new Date(context.now), saved).map((blocker): Finding => {
    switch (blocker.kind) {
      case 'no-recipients':
        return { kind: 'error', message: 'Nobody gets this yet.', fix: go('Choose who', 'who') };
      case 'no-items':
        return { kind: 'error', message: 'There is nothing inside yet.', fix: go('Add items', 'what') };
      case 'uploading':
        return {
          kind: 'error',
          message: `Still uploading ${countOf(blocker.itemIds.length, 'item')}. Keep the app open until that is done.`,
          fix: go('See the uploads', 'what'),
        };
      case 'condition':
        return explained(blocker.problem);
    }
  });
  const warnings = findProblems(draft.conditionTree, context).filter(
    ({ severity }) => severity === 'warning',
  );
  return [...blockers, ...warnings.map(explained)];
}
