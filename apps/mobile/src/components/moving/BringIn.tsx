import type { IncomingVault } from '@sealpost/client';
import { useEffect, useState } from 'react';
import { useContents } from '@/hooks/useContents';
import { forgetPickedCopy } from '@/services/copyPicker';
import { Arrival } from './Arrival';
import { ChooseCopy, type ChosenCopy } from './ChooseCopy';
import { MoveDone } from './MoveDone';
import { MoveReview } from './MoveReview';
import { UnlockCopy } from './UnlockCopy';

/** Holds the copy and its key, which both go with it. */
function FromCopy({ wasBegun }: { wasBegun: boolean }) {
  const [chosen, setChosen] = useState<ChosenCopy>();
  const [incoming, setIncoming] = useState<IncomingVault>();
  useEffect(() => forgetPickedCopy, []);

  function chooseAnother() {
    setIncoming(undefined);
    setChosen(undefined);
    forgetPickedCopy();
  }

  if (incoming) return <Arrival incoming={incoming} onBack={chooseAnother} />;
  if (chosen) return <UnlockCopy chosen={chosen} onOpened={setIncoming} onBack={chooseAnother} />;
  return <ChooseCopy wasBegun={wasBegun} onChosen={setChosen} />;
}

/** The stage is the account's, so any device carries on where another left off. */
export function BringIn() {
  const stage = useContents(({ account }) => account.move?.stage);
  if (stage === 'done') return <MoveDone />;
  if (stage === 'review') return <MoveReview />;
  return <FromCopy wasBegun={stage === 'arriving'} />;
}
