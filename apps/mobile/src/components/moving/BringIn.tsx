import type { IncomingVault } from '@sealpost/client';
import { useEffect, useState } from 'react';
import { useContents } from '@/hooks/useContents';
import { forgetPickedCopy } from '@/services/copyPicker';
import { Arrival } from './Arrival';
import { ChooseCopy, type ChosenCopy } from './ChooseCopy';
import { MoveDone } from './MoveDone';
import { MoveReview } from './MoveReview';
import { UnlockCopy } from './UnlockCopy';

/** Choose a copy, open it, bring it in, then review and resume. The last two stages are the account's, so any device shows them. */
export function BringIn() {
  const stage = useContents(({ account }) => account.move?.stage);
  const [chosen, setChosen] = useState<ChosenCopy>();
  const [incoming, setIncoming] = useState<IncomingVault>();
  useEffect(() => forgetPickedCopy, []);

  function chooseAnother() {
    setIncoming(undefined);
    setChosen(undefined);
    forgetPickedCopy();
  }

  if (stage === 'done') return <MoveDone />;
  if (stage === 'review') return <MoveReview />;
  if (incoming) return <Arrival incoming={incoming} onBack={chooseAnother} />;
  if (chosen) return <UnlockCopy chosen={chosen} onOpened={setIncoming} onBack={chooseAnother} />;
  return <ChooseCopy wasBegun={stage === 'arriving'} onChosen={setChosen} />;
}
