import {
  conditionContext,
  namesOf,
  peopleWith,
  verifiersOf,
  type Package,
  type PackageDraft,
} from '@sealpost/client';
import type { ConditionTree } from '@sealpost/conditions';
import { useState, type ReactNode } from 'react';
import { BirthDateSheet } from '@/components/conditions/editors/BirthDateSheet';
import { Button, Column, Notice, Screen, SectionHeading, toast, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { activatePackages } from '@/store/packageMoves';
import { OpeningChoice } from '../fields/OpeningChoice';
import { findingsOf, type Finding, type Topic } from './findings';
import { PackageReview } from './PackageReview';
import { Rehearsal } from './Rehearsal';
import { Sealing } from './Sealing';

interface ReviewProps<Draft> {
  title: string;
  heading: ReactNode;
  back: true | (() => void);
  packages: Draft[];
  /** Gives those packages as the server has them, saving them first if need be. */
  save: () => Promise<Package[]>;
  /** An activation or a preview has ended, whether or not it worked. */
  onSettled?: () => void;
  onEdit: (draft: Draft, topic: Topic) => void;
  onConditions: (draft: Draft, tree: ConditionTree) => void;
  onSplit: (draft: Draft) => void;
  onKeyCards: (keyCards: boolean) => void;
  otherAction?: ReactNode;
}

const activateLabel = (count: number) => ['Activate', 'Activate both'][count - 1] ?? `Activate all ${count}`;

/** The last look before activation, at packages that are saved or still only planned. */
export function Review<Draft extends PackageDraft & { id: string }>(props: ReviewProps<Draft>) {
  const { packages, save, onSettled, onEdit } = props;
  const vault = useVault();
  const contents = useContents((all) => all);
  const now = useNow();
  const reader = useReader();
  const [share, setShare] = useState<number>();
  const [birthDateOf, setBirthDateOf] = useState<string>();

  const activation = useAction(async () => {
    try {
      await activatePackages(vault, packages, save, setShare);
    } finally {
      setShare(undefined);
      onSettled?.();
    }
  });
  if (share !== undefined) return <Sealing share={share} />;

  const { peopleById } = contents;
  const reviews = packages.map((draft) => {
    const context = { ...conditionContext(peopleById, draft.recipientIds, now), reader };
    return { draft, findings: findingsOf(draft, contents, context) };
  });
  const blocker = reviews.flatMap(({ findings }) => findings).find(({ kind }) => kind === 'error');
  const verifiers = peopleWith([...new Set(packages.flatMap(verifiersOf))], peopleById);
  const untold = verifiers.filter(({ invitation }) => invitation !== 'sent');

  function apply({ fix }: Finding, draft: Draft) {
    if (fix.action === 'edit') props.onConditions(draft, fix.tree);
    else if (fix.action === 'split') props.onSplit(draft);
    else if (fix.action === 'add-birth-date') setBirthDateOf(fix.personId);
    else onEdit(draft, fix.action === 'go' ? fix.topic : 'when');
  }

  return (
    <Screen
      title={props.title}
      back={props.back}
      footer={
        <>
          <Button
            icon="lock-closed-outline"
            label={activateLabel(packages.length)}
            busy={activation.busy}
            onPress={() =>
              blocker ? toast.error(`Not ready yet. ${blocker.message}`) : void activation.run()
            }
          />
          {props.otherAction}
        </>
      }
    >
      {props.heading}
      {reviews.map(({ draft, findings }) => (
        <Column key={draft.id}>
          <SectionHeading title={draft.name} />
          {findings.map((finding, index) => (
            <Notice
              key={index}
              kind={finding.kind}
              action={{ label: finding.fix.label, onPress: () => apply(finding, draft) }}
            >
              {finding.message}
            </Notice>
          ))}
          <PackageReview draft={draft} onEdit={(topic) => onEdit(draft, topic)} />
        </Column>
      ))}
      {untold.length > 0 && (
        <Notice icon="mail" title={`${namesOf(untold, 10)} will be emailed when you activate`}>
          The email says that you named them to confirm your death, and gives them a link to keep. It says
          nothing of what is inside, or who gets it. You may want to tell them yourself first.
        </Notice>
      )}
      <OpeningChoice
        keyCards={packages.some(({ keyCards }) => keyCards)}
        recipientIds={[...new Set(packages.flatMap(({ recipientIds }) => recipientIds))]}
        onChange={props.onKeyCards}
      />
      <Rehearsal packages={packages} save={save} onSettled={onSettled} />
      {birthDateOf && <BirthDateSheet personId={birthDateOf} onClose={() => setBirthDateOf(undefined)} />}
    </Screen>
  );
}
