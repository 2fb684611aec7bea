import { CONDITION_LIMITS, countOf } from '@sealpost/conditions';
import { useState } from 'react';
import { FieldFrame, Stepper } from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import { DelayFields } from './DelayFields';
import type { EditorProps } from './editor';

export function DeathEditor({ params, onChange, errorOf }: EditorProps<'death'>) {
  const { verifierIds, quorum, waitingDays } = params;
  // Kept apart from the quorum, which must fall while a verifier is being swapped for another. A second verifier is
  // there so that nobody can release it alone.
  const [wanted, setWanted] = useState(verifierIds.length < 2 ? Math.max(2, quorum) : quorum);
  const choose = (ids: string[]) => {
    const chosen = ids.slice(0, CONDITION_LIMITS.verifiers);
    onChange({ ...params, verifierIds: chosen, quorum: Math.max(1, Math.min(wanted, chosen.length)) });
  };
  const setQuorum = (count: number) => {
    setWanted(count);
    onChange({ ...params, quorum: count });
  };
  return (
    <>
      <FieldFrame
        label="Who can confirm it"
        hint="These are your verifiers. When you activate, each gets a link to keep. It shows them nothing of what is inside."
        error={errorOf('no-verifiers', 'shared-address', 'unknown-person')}
      >
        <PersonPicker
          role="verifier"
          label="Who can confirm it"
          selectedIds={verifierIds}
          onChange={choose}
        />
      </FieldFrame>
      {verifierIds.length > 0 && (
        <Stepper
          label="How many must agree"
          unit={`of ${countOf(verifierIds.length, 'verifier')}`}
          value={quorum}
          min={1}
          max={verifierIds.length}
          error={errorOf('quorum-out-of-range')}
          onChange={setQuorum}
        />
      )}
      <Stepper
        label="Then wait"
        unit={waitingDays === 1 ? 'day' : 'days'}
        hint="You are warned by email and in the app, and can cancel during this time."
        value={waitingDays}
        min={CONDITION_LIMITS.waitingDays.min}
        max={CONDITION_LIMITS.waitingDays.max}
        error={errorOf('waiting-days-out-of-range')}
        onChange={(days) => onChange({ ...params, waitingDays: days })}
      />
      <DelayFields
        days={params.delayDays}
        hint="Counted from the end of the wait. If you are alive, you can still stop it in the app."
        error={errorOf('delay-out-of-range')}
        onChange={(delayDays) => onChange({ ...params, delayDays })}
      />
    </>
  );
}
