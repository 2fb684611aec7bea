import { CONDITION_LIMITS } from '@sealpost/conditions';
import { Notice, Stepper } from '@/components/kit';
import type { EditorProps } from './editor';

export function SilenceEditor({ params, onChange, errorOf }: EditorProps<'silence'>) {
  return (
    <>
      <Stepper
        label="With no word from you for"
        unit="months"
        value={params.months}
        min={CONDITION_LIMITS.silentMonths.min}
        max={CONDITION_LIMITS.silentMonths.max}
        error={errorOf('months-out-of-range')}
        onChange={(months) => onChange({ months })}
      />
      <Notice kind="warning">
        Nobody has to confirm this, so a long illness or a lost mailbox could send it. Before a long absence,
        set “Away until” in Settings.
      </Notice>
    </>
  );
}
