import { CONDITION_LIMITS } from '@sealpost/conditions';
import { Field, FieldFrame, Stepper } from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import { DelayFields } from './DelayFields';
import type { EditorProps } from './editor';

export function EventEditor({ params, onChange, errorOf }: EditorProps<'event'>) {
  const { name = '', confirmerIds, holdDays = CONDITION_LIMITS.holdDays.usual } = params;
  return (
    <>
      <Field
        label="What has to happen"
        placeholder="A wedding day, a first child, graduation"
        hint="Only you and those you ask can read this."
        value={name}
        maxLength={CONDITION_LIMITS.eventName}
        error={errorOf('no-event-name')}
        onChangeText={(typed) => onChange({ ...params, name: typed })}
      />
      <FieldFrame
        label="Who can say that it has"
        hint="Any one of them is enough. When you activate, each gets a link to keep."
        error={errorOf('no-confirmers', 'unknown-person')}
      >
        <PersonPicker
          role="confirmer"
          label="Who can say that it has"
          selectedIds={confirmerIds}
          onChange={(ids) => onChange({ ...params, confirmerIds: ids.slice(0, CONDITION_LIMITS.confirmers) })}
        />
      </FieldFrame>
      <Stepper
        label="Your time to stop it"
        unit={holdDays === 1 ? 'day' : 'days'}
        hint={
          holdDays === 0
            ? 'Their word counts at once. You are told, but can’t stop it.'
            : 'You are warned by email. Once your death is confirmed, there is no wait.'
        }
        value={holdDays}
        min={CONDITION_LIMITS.holdDays.min}
        max={CONDITION_LIMITS.holdDays.max}
        error={errorOf('hold-out-of-range')}
        onChange={(days) => onChange({ ...params, holdDays: days })}
      />
      <DelayFields
        days={params.delayDays}
        hint="Counted from the end of your time to stop it."
        error={errorOf('delay-out-of-range')}
        onChange={(delayDays) => onChange({ ...params, delayDays })}
      />
    </>
  );
}
