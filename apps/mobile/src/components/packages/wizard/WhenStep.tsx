import { withOneEach, withPart, type PlannedPackage } from '@sealpost/client';
import { repeats, verifiersOf } from '@sealpost/contract';
import { useState } from 'react';
import { ConditionBuilder } from '@/components/conditions';
import { useVault } from '@/hooks/useVault';
import { RepeatChoice } from '../fields/RepeatChoice';
import type { StepProps } from './step';
import { IfNobodyKnows } from '@/components/check-ins/IfNobodyKnows';

export function WhenStep({
  plan,
  planned,
  change,
}: Omit<StepProps, 'packages'> & { planned: PlannedPackage }) {
  const vault = useVault();
  // A template makes its tree afresh each time, and the builder needs its nodes to stay the same.
  const [suggested] = useState(planned.conditionTree);
  const conditionTree = plan.parts[planned.part]?.conditionTree ?? suggested;

  return (
    <>
      <ConditionBuilder
        asks
        tree={conditionTree}
        recipientIds={planned.recipientIds}
        onChange={(tree) => change((before) => withPart(before, planned.part, { conditionTree: tree }))}
        onSplit={() =>
          change((before) => ({
            ...withOneEach(before, { ...planned, conditionTree }, vault.contents.peopleById),
            step: 'review',
          }))
        }
      />
      {verifiersOf({ conditionTree }).length > 0 && <IfNobodyKnows recipientIds={planned.recipientIds} />}
      {repeats({ conditionTree }) && !repeats({ conditionTree: suggested }) && (
        <RepeatChoice
          value={plan.repeatContents}
          onChange={(repeatContents) => change((before) => ({ ...before, repeatContents }))}
        />
      )}
    </>
  );
}
