import { clockAt, daysAfter, instantOf, isCalendarDate } from '@sealpost/conditions';
import { CHECK_IN_MONTHS, MOST_AWAY_DAYS } from '@sealpost/contract/check-ins';
import { useState } from 'react';
import { DateField } from '@/components/conditions/fields/DateTimeFields';
import { Button, Sheet, Stepper, Text, toast, Toggle, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';

export function CheckInSheet({ onClose }: { onClose: () => void }) {
  const vault = useVault();
  const now = useNow();
  const { timeZone } = useReader();
  const saved = useContents(({ account }) => account.checkIns);
  const [months, setMonths] = useState(saved.months);
  const [awayUntil, setAwayUntil] = useState(
    saved.awayUntil && new Date(saved.awayUntil) > now
      ? clockAt(new Date(saved.awayUntil), timeZone).date
      : '',
  );
  const today = clockAt(now, timeZone).date;
  // The last day must end within the server's limit, whatever the hour now.
  const lastDay = daysAfter(today, MOST_AWAY_DAYS - 2);
  const isDayValid =
    awayUntil === '' || (isCalendarDate(awayUntil) && awayUntil >= today && awayUntil <= lastDay);

  const save = useAction(async () => {
    if (!isDayValid) return;
    const until = awayUntil ? instantOf(awayUntil, '23:59', timeZone).toISOString() : null;
    await vault.events.setCheckIns({ months, awayUntil: until });
    toast.success('Check-ins saved');
    onClose();
  });

  return (
    <Sheet
      title="Check-ins"
      onClose={onClose}
      footer={<Button label="Save" busy={save.busy} onPress={() => void save.run()} />}
    >
      <Text colour="muted">
        While a package waits on your death, we ask “Still there?” if you stay away. After three unanswered
        emails, your verifiers and deputies are asked to look in on you. That alone sends nothing.
      </Text>
      <Toggle
        label="Ask if I am still there"
        hint={months === null ? 'A package with “If I stop answering” still asks before it goes.' : undefined}
        checked={months !== null}
        onChange={(on) => setMonths(on ? CHECK_IN_MONTHS.usual : null)}
      />
      {months !== null && (
        <Stepper
          label="When I have been away for"
          unit={months === 1 ? 'month' : 'months'}
          value={months}
          min={CHECK_IN_MONTHS.min}
          max={CHECK_IN_MONTHS.max}
          onChange={setMonths}
        />
      )}
      <DateField
        optional
        label="Away until"
        hint="For a voyage or a stay in hospital. The months are counted from this day."
        error={isDayValid ? undefined : 'Choose a day within the coming year.'}
        value={awayUntil}
        min={today}
        max={lastDay}
        onChange={setAwayUntil}
      />
    </Sheet>
  );
}
