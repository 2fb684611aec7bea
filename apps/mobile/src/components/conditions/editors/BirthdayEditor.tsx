import type { Person } from '@sealpost/client';
import {
  clockAt,
  isClockTime,
  isTimeZone,
  LAST_DATE,
  nextBirthdayYear,
  personIn,
} from '@sealpost/conditions';
import { Stepper } from '@/components/kit';
import { ClockFields } from './ClockFields';
import type { EditorProps } from './editor';
import { WhoseBirthday } from './WhoseBirthday';

const yearOf = (date: string) => Number(date.slice(0, 4));

export function BirthdayEditor({ params, onChange, ...shared }: EditorProps<'birthday'>) {
  const { context, errorOf } = shared;
  const change = (changes: Partial<typeof params>) => onChange({ ...params, ...changes });
  const nextYear = (birthDate: string | null | undefined, timeZone: string) =>
    birthDate && isClockTime(params.time) && isTimeZone(timeZone)
      ? nextBirthdayYear(birthDate, { time: params.time, timeZone }, context.now)
      : undefined;
  const toNextOf = ({ id, birthDate }: Person, timeZone: string) =>
    change({ recipientId: id, timeZone, year: nextYear(birthDate, timeZone) ?? params.year });
  const next = nextYear(personIn(context, params.recipientId)?.birthDate, params.timeZone);
  return (
    <>
      <WhoseBirthday
        {...shared}
        personId={params.recipientId}
        needsYear={false}
        onChoose={(person) => toNextOf(person, person.timeZone)}
        onBirthDate={(person) => toNextOf(person, params.timeZone)}
      />
      <Stepper
        label="Which year"
        unit={params.year === next ? 'their next birthday' : undefined}
        value={params.year}
        min={Math.min(params.year, next ?? yearOf(clockAt(context.now, context.reader.timeZone).date))}
        max={yearOf(LAST_DATE)}
        error={errorOf('no-such-date', 'time-passed')}
        onChange={(year) => change({ year })}
      />
      <ClockFields {...shared} withUsualHours clock={params} onChange={change} />
    </>
  );
}
