import { makesOneEach, MORNING, withAnswers, withRecipients } from '@sealpost/client';
import { CONDITION_LIMITS } from '@sealpost/conditions';
import { TimeField } from '@/components/conditions/fields/DateTimeFields';
import { Card, Stepper, Toggle } from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import type { StepProps } from './step';

/** What a template asks besides who it is for. */
function TemplateQuestions({ plan, change }: StepProps) {
  const answer = (answers: Parameters<typeof withAnswers>[1]) =>
    change((before) => withAnswers(before, answers));
  const age = (label: string) => (
    <Stepper
      label={label}
      unit="years old"
      {...CONDITION_LIMITS.age}
      value={plan.age}
      onChange={(age) => answer({ age })}
    />
  );
  switch (plan.template) {
    case 'grow-up':
      return age('On the day they turn');
    case 'birthdays':
      return (
        <>
          {age('Every birthday until they are')}
          <Card rows>
            <Toggle
              label="Only after I’m gone"
              hint={
                plan.onlyAfterDeath
                  ? 'A birthday that comes while you are alive is not sent, and you are told.'
                  : 'Left off, each letter goes on its birthday whether or not you are alive.'
              }
              checked={plan.onlyAfterDeath === true}
              onChange={(onlyAfterDeath) => answer({ onlyAfterDeath })}
            />
          </Card>
        </>
      );
    case 'birthday':
      return (
        <>
          <TimeField
            label="At this time, on their clock"
            value={plan.time ?? MORNING}
            onChange={(time) => answer({ time })}
          />
          <Card rows>
            <Toggle
              label="Every year"
              checked={plan.everyYear === true}
              onChange={(everyYear) => answer({ everyYear })}
            />
          </Card>
        </>
      );
    default:
      return null;
  }
}

export function WhoStep(props: StepProps) {
  const { plan, change } = props;
  return (
    <>
      {!plan.source && <TemplateQuestions {...props} />}
      <PersonPicker
        needsBirthDate={makesOneEach(plan)}
        selectedIds={plan.recipientIds}
        onChange={(recipientIds) => change((before) => withRecipients(before, recipientIds))}
      />
    </>
  );
}
