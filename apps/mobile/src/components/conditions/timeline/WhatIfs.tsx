import { type WhatIf, yearsAfter } from '@sealpost/conditions';
import { View } from 'react-native';
import { Column, Text, Toggle } from '@/components/kit';
import { DateField } from '../fields/DateTimeFields';
import { DateJumps } from '../fields/DateJumps';

const QUESTIONS = {
  death: { toggle: 'My death is confirmed', field: 'Day my verifiers confirm it' },
  manual: { toggle: 'I tap Send now', field: 'Day I tap it' },
};

interface WhatIfsProps {
  kinds: (keyof WhatIf)[];
  today: string;
  whatIf: WhatIf;
  /** The day of the next send on these suppositions, if there is one. */
  nextDay?: string;
  onChange: (whatIf: WhatIf) => void;
}

export function WhatIfs({ kinds, today, whatIf, nextDay, onChange }: WhatIfsProps) {
  return (
    <View>
      <Text variant="strong" level={3}>
        What if…
      </Text>
      <Text variant="small" colour="muted">
        Try a day and see what changes. Nothing is saved or sent.
      </Text>
      {kinds.map((kind) => {
        const day = whatIf[kind];
        const suppose = (supposed?: string) => onChange({ ...whatIf, [kind]: supposed });
        return (
          <View key={kind}>
            <Toggle
              label={QUESTIONS[kind].toggle}
              checked={day !== undefined}
              onChange={(on) => suppose(on ? yearsAfter(today, 1) : undefined)}
            />
            {day !== undefined && (
              <Column gap="sm">
                <DateField label={QUESTIONS[kind].field} value={day} min={today} onChange={suppose} />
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
