import { type WhatIf, type WhatIfQuestion, yearsAfter } from '@sealpost/conditions';
import { View } from 'react-native';
import { Column, Text, Toggle } from '@/components/kit';
import { DateField } from '../fields/DateTimeFields';
import { DateJumps } from '../fields/DateJumps';

interface WhatIfsProps {
  questions: WhatIfQuestion[];
  today: string;
  whatIf: WhatIf;
  /** The day of the next send on these suppositions, if there is one. */
  nextDay?: string;
  onChange: (whatIf: WhatIf) => void;
}

export function WhatIfs({ questions, today, whatIf, nextDay, onChange }: WhatIfsProps) {
  return (
    <View>
      <Text variant="strong" level={3}>
        What if…
      </Text>
      <Text variant="small" colour="muted">
        Try a day and see what changes. Nothing is saved or sent.
      </Text>
      {questions.map(({ key, label, dayLabel }) => {
        const day = whatIf[key];
        const suppose = (supposed?: string) => onChange({ ...whatIf, [key]: supposed });
        return (
          <View key={key}>
            <Toggle
              label={label}
              checked={day !== undefined}
              onChange={(on) => suppose(on ? yearsAfter(today, 1) : undefined)}
            />
            {day !== undefined && (
              <Column gap="sm">
                <DateField label={dayLabel} value={day} min={today} onChange={suppose} />
                <DateJumps today={today} years={[1, 5, 15]} value={day} onChange={suppose} />
                {/* On a phone the line is out of sight by now. */}
                <Text variant="label" aria-live="polite">
                  {nextDay ? `It would next send on ${nextDay}.` : 'It would still have no date.'}
                </Text>
              </Column>
            )}
          </View>
        );
      })}
    </View>
  );
}
