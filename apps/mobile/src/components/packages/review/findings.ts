import { blockersOf, plannerOf, type Contents, type Package, type PackageDraft } from '@sealpost/client';
import {
  countOf,
  explainProblem,
  findProblems,
  type Fix,
  type Problem,
  type WordingContext,
} from '@sealpost/conditions';
import { isPlanner, NEEDS_PLANNED_REPEAT } from '@sealpost/contract';

export type Topic = 'who' | 'what' | 'when';

export interface Finding {
  /** An error blocks activation. */
  kind: 'error' | 'warning';
  message: string;
  fix: Fix | { label: string; action: 'go'; topic: Topic };
}

const go = (label: string, topic: Topic) => ({ label, action: 'go', topic }) as const;

export const UNFINISHED_LETTER: Finding = {
  kind: 'warning',
  message: 'A letter that you began is still a draft, and will not be sent.',
  fix: go('Finish it', 'what'),
};

function withoutADay(draft: PackageDraft, { peopleById }: Contents, now: Date): Finding[] {
  if (!isPlanner(draft)) return [];
  const { rows, unplacedIds } = plannerOf(draft, undefined, peopleById, now);
  const passed = rows.filter(({ standing }) => standing === 'missed').flatMap(({ itemIds }) => itemIds);
  const { length } = [...unplacedIds, ...passed];
  if (length === 0 || rows.length === 0) return [];
  const message = `There is no day to come for ${countOf(length, 'item')}, which will not be sent.`;
  return [{ kind: 'warning', message, fix: go('Choose the days', 'what') }];
}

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
      case 'no-planned-repeat':
        return { kind: 'error', message: NEEDS_PLANNED_REPEAT, fix: go('Choose when', 'when') };
      case 'no-items':
        if (isPlanner(draft)) {
          const message = `“${draft.name}” needs one day written. The rest can follow after you activate.`;
          return { kind: 'error', message, fix: go('Write one', 'what') };
        }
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
  return [
    ...blockers,
    ...(saved ? [] : withoutADay(draft, contents, new Date(context.now))),
    ...warnings.map(explained),
  ];
}
