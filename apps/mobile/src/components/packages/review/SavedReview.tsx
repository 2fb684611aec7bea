import type { Package, PackageDraft } from '@sealpost/client';
import { isPlanner } from '@sealpost/contract';
import { router } from 'expo-router';
import { useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import { Missing } from '../Missing';
import { StepHeading } from '../wizard/StepHeading';
import type { Topic } from './findings';
import { Review } from './Review';
import { Sealed } from './Sealed';

function pageFor(draft: Package, topic: Topic) {
  if (topic === 'when') return 'conditions';
  return topic === 'what' && isPlanner(draft) ? 'planner' : 'edit';
}

/** The review of saved drafts, which becomes their receipt once they are active. */
export function SavedReview({ ids }: { ids: string[] }) {
  const vault = useVault();
  const packagesById = useContents((contents) => contents.packagesById);
  const packages = ids.flatMap((id) => packagesById.get(id) ?? []).filter(({ deleted }) => !deleted);
  const drafts = packages.filter(({ state }) => state === 'draft');

  const update = useAction(async (changed: Package[], changes: Partial<PackageDraft>) => {
    for (const draft of changed) await vault.packages.update(draft, changes);
  });
  const split = useAction(async (draft: Package) => {
    const made = await vault.packages.split(draft);
    router.setParams({ ids: [...new Set([...ids, ...made.map(({ id }) => id)])].join() });
  });

  if (packages.length === 0) return <Missing />;
  if (drafts.length === 0) return <Sealed packages={packages} />;
  return (
    <Review
      title="Review"
      heading={
        <StepHeading title="One last look" message="Saved as a draft. Nothing is sent until you activate." />
      }
      back
      packages={drafts}
      save={async () => drafts}
      onEdit={(draft, topic) => router.push(`/package/${draft.id}/${pageFor(draft, topic)}`)}
      onConditions={(draft, conditionTree) => void update.run([draft], { conditionTree })}
      onSplit={(draft) => void split.run(draft)}
      onOpening={(choice) => void update.run(drafts, choice)}
    />
  );
}
