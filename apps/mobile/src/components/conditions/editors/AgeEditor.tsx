import { BIRTHDAY_TIME, CONDITION_LIMITS } from '@sealpost/conditions';
import { ChipGroup, Column, Stepper } from '@/components/kit';
import { ClockFields } from './ClockFields';
import { type EditorProps, MILESTONE_AGES } from './editor';
import { WhoseBirthday } from './WhoseBirthday';

const AGES = MILESTONE_AGES.map((years) => ({ value: years, label: String(years) }));

export function AgeEditor({ params, onChange, ...shared }: EditorProps<'age'>) {
  const change = (changes: Partial<typeof params>) => onChange({ ...params, ...changes });
  const setYears = (years: number) => change({ years });
  return (
    <>
      <WhoseBirthday
        {...shared}
        personId={params.recipientId}
        needsYear
        onChoose={({ id, timeZone }) => change({ recipientId: id, timeZone })}
      />
      <Column gap="sm">
        <Stepper
          label="Age"
          unit="years old"
          value={params.years}
          {...CONDITION_LIMITS.age}
          error={shared.errorOf('age-out-of-range', 'already-that-age')}
          onChange={setYears}
        />
        <ChipGroup label="Milestone ages" options={AGES} value={params.years} fill onChange={setYears} />
      </Column>
      <ClockFields
        {...shared}
        withUsualHours
        clock={{ time: params.time ?? BIRTHDAY_TIME, timeZone: params.timeZone }}
        onChange={change}
      />
    </>
  );
}
