import { ageIfKnown, clockAt, CONDITION_LIMITS, personIn } from '@sealpost/conditions';
import { View } from 'react-native';
import { Stepper, Toggle } from '@/components/kit';
import { ClockFields } from './ClockFields';
import type { EditorProps } from './editor';
import { WhoseBirthday } from './WhoseBirthday';

const USUAL_LAST_AGE = 21;

export function BirthdaysEditor({ params, onChange, ...shared }: EditorProps<'birthdays'>) {
  const { context, errorOf } = shared;
  const { recipientId, fromAge, toAge } = params;
  const change = (changes: Partial<typeof params>) => onChange({ ...params, ...changes });
  const today = clockAt(context.now, context.reader.timeZone).date;
  const age = ageIfKnown(personIn(context, recipientId)?.birthDate, today) ?? 0;
  const { min, max } = CONDITION_LIMITS.age;
  const firstAge = fromAge ?? Math.max(min, Math.min(age + 1, toAge ?? max));
  const lastAge = firstAge < USUAL_LAST_AGE ? USUAL_LAST_AGE : Math.min(firstAge + 10, max);
  return (
    <>
      <WhoseBirthday
        {...shared}
        personId={recipientId}
        needsYear={fromAge !== undefined || toAge !== undefined}
        onChoose={({ id, timeZone }) => change({ recipientId: id, timeZone })}
      />
      <View>
        <Toggle
          label="Start at an age"
          hint={fromAge === undefined ? 'Otherwise it starts with their next birthday.' : undefined}
          checked={fromAge !== undefined}
          onChange={(on) => change({ fromAge: on ? firstAge : undefined })}
        />
        {fromAge !== undefined && (
          <Stepper
            label="First birthday"
            unit="years old"
            value={fromAge}
            {...CONDITION_LIMITS.age}
            error={fromAge < min || fromAge > max ? errorOf('age-out-of-range') : undefined}
            onChange={(years) => change({ fromAge: years })}
          />
        )}
        <Toggle
          label="Stop at an age"
          hint={toAge === undefined ? 'Otherwise it goes on until you stop it.' : undefined}
          checked={toAge !== undefined}
          onChange={(on) => change({ toAge: on ? lastAge : undefined })}
        />
        {toAge !== undefined && (
          <Stepper
            label="Last birthday"
            unit="years old"
            value={toAge}
            {...CONDITION_LIMITS.age}
            error={errorOf(
              'age-out-of-range',
              'repeat-ends-before-start',
              'repeat-never-falls',
              'time-passed',
            )}
            onChange={(years) => change({ toAge: years })}
          />
        )}
      </View>
      <ClockFields {...shared} withUsualHours clock={params} onChange={change} />
    </>
  );
}
