import {
  activatePackages,
  keyCardsFor,
  namesOf,
  peopleWith,
  type Package,
  type PackageDraft,
} from '@sealpost/client';
import { verifiersOf } from '@sealpost/contract';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Column,
  Notice,
  Screen,
  SectionHeading,
  Sheet,
  Text,
  useAction,
  useObjection,
} from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import { asking } from '@/store/prompts';
import { OpeningChoice } from '../fields/OpeningChoice';
import { FindingNotes, useInspection, type Remedies } from './FindingNotes';
import { PackageReview } from './PackageReview';
import { Preview } from './Preview';
import { Sealing } from './Sealing';

interface ReviewProps<Draft> extends Remedies<Draft> {
  title: string;
  heading: ReactNode;
  back: true | (() => void);
  packages: Draft[];
  /** Gives those packages as the server has them, saving them first if need be. */
  save: () => Promise<Package[]>;
  /** An activation or a preview has ended, whether or not it worked. */
  onSettled?: () => void;
  onOpening: (choice: Pick<PackageDraft, 'keyCards' | 'openingChosen'>) => void;
  otherAction?: ReactNode;
}

const activateLabel = (count: number) => ['Activate', 'Activate both'][count - 1] ?? `Activate all ${count}`;

/** The last look before activation, at packages that are saved or still only planned. */
export function Review<Draft extends PackageDraft & { id: string }>(props: ReviewProps<Draft>) {
  const { packages, save, onSettled, onEdit } = props;
  const vault = useVault();
  const peopleById = useContents((contents) => contents.peopleById);
  const inspect = useInspection();
  const [share, setShare] = useState<number>();

  const packagesById = useContents((contents) => contents.packagesById);
  const keyCards = keyCardsFor(packages, { packagesById });
  const [deciding, setDeciding] = useState(false);

  const activation = useAction(async (withCards: boolean) => {
    try {
      await activatePackages(asking(vault), packages, withCards, save, setShare);
    } finally {
      setShare(undefined);
      onSettled?.();
    }
  });
  const blocker = packages.flatMap(inspect).find(({ kind }) => kind === 'error');
  const objects = useObjection(blocker && `Not ready yet. ${blocker.message}`);
  if (share !== undefined) return <Sealing share={share} />;

  const verifiers = peopleWith([...new Set(packages.flatMap(verifiersOf))], peopleById);
  const untold = verifiers.filter(({ invitation }) => invitation !== 'sent');

  function activate() {
    if (objects()) return;
    if (keyCards === undefined) setDeciding(true);
    else void activation.run(keyCards);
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
            onPress={activate}
          />
          {props.otherAction}
        </>
      }
    >
      {props.heading}
      {packages.map((draft) => (
        <Column key={draft.id}>
          <SectionHeading title={draft.name} />
          <FindingNotes draft={draft} remedies={props} />
          <PackageReview draft={draft} onEdit={(topic) => onEdit(draft, topic)} />
        </Column>
      ))}
      {untold.length > 0 && (
        <Notice icon="mail" title={`${namesOf(untold, 10)} will be emailed when you activate`}>
          The email says that you named them to confirm your death, and gives them a link to keep. It says
          nothing of what is inside, or who gets it. You may want to tell them yourself first.
        </Notice>
      )}
      {!deciding && <OpeningChoice packages={packages} keyCards={keyCards} onChange={props.onOpening} />}
      <Sheet
        title="One thing to decide"
        visible={deciding}
        onClose={() => setDeciding(false)}
        footer={
          <Button
            icon="lock-closed-outline"
            label={activateLabel(packages.length)}
            disabled={keyCards === undefined}
            onPress={() => {
              setDeciding(false);
              activate();
            }}
          />
        }
      >
        <Text colour="muted">
          Your next package starts with the same answer, and you can always change it.
        </Text>
        <OpeningChoice packages={packages} keyCards={keyCards} onChange={props.onOpening} />
      </Sheet>
      <Preview packages={packages} save={save} onSettled={onSettled} />
    </Screen>
  );
}
