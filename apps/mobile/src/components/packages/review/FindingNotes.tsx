import type { PackageDraft } from '@sealpost/client';
import type { ConditionTree } from '@sealpost/conditions';
import { useState } from 'react';
import { BirthDateSheet } from '@/components/conditions/editors/BirthDateSheet';
import { isInPackage, useDraftSubjects } from '@/components/items';
import { Notice } from '@/components/kit';
import { useConditionContextFor } from '@/hooks/useConditionContext';
import { useContents } from '@/hooks/useContents';
import { findingsOf, UNFINISHED_LETTER, type Finding, type Topic } from './findings';

export interface Remedies<Draft> {
  onEdit: (draft: Draft, topic: Topic) => void;
  onConditions: (draft: Draft, tree: ConditionTree) => void;
  onSplit: (draft: Draft) => void;
}

export function useInspection() {
  const contents = useContents((all) => all);
  const contextFor = useConditionContextFor();
  const letters = useDraftSubjects();
  return (draft: PackageDraft & { id: string }) => [
    ...findingsOf(draft, contents, contextFor(draft.recipientIds)),
    ...(letters.some((subject) => isInPackage(subject, draft.id)) ? [UNFINISHED_LETTER] : []),
  ];
}

/** What is wrong with a package, each with a button that mends it. */
export function FindingNotes<Draft extends PackageDraft & { id: string }>({
  draft,
  remedies,
}: {
  draft: Draft;
  remedies: Remedies<Draft>;
}) {
  const inspect = useInspection();
  const [birthDateOf, setBirthDateOf] = useState<string>();

  function apply({ fix }: Finding) {
    if (fix.action === 'edit') remedies.onConditions(draft, fix.tree);
    else if (fix.action === 'split') remedies.onSplit(draft);
    else if (fix.action === 'add-birth-date') setBirthDateOf(fix.personId);
    else remedies.onEdit(draft, fix.action === 'go' ? fix.topic : 'when');
  }

  return (
    <>
      {inspect(draft).map((finding, index) => (
        <Notice
          key={index}
          kind={finding.kind}
          action={{ label: finding.fix.label, onPress: () => apply(finding) }}
        >
          {finding.message}
        </Notice>
      ))}
      {birthDateOf && <BirthDateSheet personId={birthDateOf} onClose={() => setBirthDateOf(undefined)} />}
    </>
  );
}
