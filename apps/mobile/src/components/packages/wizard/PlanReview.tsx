import { withOneEach, withPart, type Package } from '@sealpost/client';
import { isPlanner } from '@sealpost/contract';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Button, toast, useAction } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { Review } from '../review/Review';
import type { StepProps } from './step';

interface PlanReviewProps extends StepProps {
  heading: ReactNode;
  onBack: () => void;
  /** The plan has become real packages, and is no longer needed. */
  onSaved: () => void;
}

/** The last step. Nothing is on the server until it is saved, previewed or activated. */
export function PlanReview({ packages, change, heading, onBack, onSaved }: PlanReviewProps) {
  const vault = useVault();
  const isSaved = useRef(false);

  async function save(): Promise<Package[]> {
    const saved = await vault.packages.saveDrafts(packages);
    isSaved.current = true;
    onSaved();
    return saved;
  }

  const keep = useAction(async () => {
    await save();
    router.dismissTo('/packages');
    toast.success(
      packages.length > 1
        ? 'Saved as drafts. Nothing is sent yet.'
        : 'Saved as a draft. Nothing is sent yet.',
    );
  });

  function carryOnFromSaved() {
    const ids = packages.map(({ id }) => id).join();
    if (isSaved.current) router.replace({ pathname: '/package/review', params: { ids } });
  }

  return (
    <Review
      title="New package"
      heading={heading}
      back={onBack}
      packages={packages}
      save={save}
      onSettled={carryOnFromSaved}
      onEdit={({ part }, step) =>
        change((plan) => ({
          ...plan,
          step,
          whenPart: part,
          pickingPart: isPlanner(plan) ? part : plan.pickingPart,
          reviewed: true,
        }))
      }
      onConditions={({ part }, conditionTree) => change((plan) => withPart(plan, part, { conditionTree }))}
      onSplit={(together) => change((plan) => withOneEach(plan, together, vault.contents.peopleById))}
      onOpening={(choice) => change((plan) => ({ ...plan, ...choice }))}
      otherAction={
        <Button
          variant="text"
          compact
          label="Save as draft"
          busy={keep.busy}
          onPress={() => void keep.run()}
        />
      }
    />
  );
}
