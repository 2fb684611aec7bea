import { makesOneEach, withAge, withRecipients } from '@sealpost/client';
import { CONDITION_LIMITS } from '@sealpost/conditions';
import { Stepper } from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import type { StepProps } from './step';

export function WhoStep({ plan, change }: StepProps) {
  return (
    <>
      {plan.template === 'grow-up' && !plan.source && (
        <Stepper
          label="On the day they turn"
          unit="years old"
          {...CONDITION_LIMITS.age}
          value={plan.age}
          onChange={(age) => change((before) => withAge(before, age))}
        />
      )}
      <PersonPicker
        needsBirthDate={makesOneEach(plan)}
        selectedIds={plan.recipientIds}
        onChange={(recipientIds) => change((before) => withRecipients(before, recipientIds))}
      />
    </>
  );
}
