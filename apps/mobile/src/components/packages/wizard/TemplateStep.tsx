import { TEMPLATE_IDS, TEMPLATES, type TemplateId } from '@sealpost/client';
import { CONDITION_LOOKS } from '@/components/conditions/kinds';
import { Card, Column, Row } from '@/components/kit';
import type { Look } from '../look';

const LOOKS: Record<TemplateId, Look> = {
  birthdays: CONDITION_LOOKS.birthdays,
  'grow-up': CONDITION_LOOKS.age,
  death: CONDITION_LOOKS.death,
  'day-to-come': CONDITION_LOOKS.event,
  'open-when': { icon: 'mail-open-outline', tone: 'accent' },
  anniversaries: { icon: 'heart-outline', tone: 'error' },
  birthday: { icon: 'balloon-outline', tone: 'primary' },
  monthly: CONDITION_LOOKS.recurring,
  manual: CONDITION_LOOKS.manual,
  blank: { icon: 'options-outline', tone: 'neutral' },
};

export function TemplateStep({ onChoose }: { onChoose: (template: TemplateId) => void }) {
  return (
    <Column gap="sm">
      {TEMPLATE_IDS.map((id) => (
        <Card key={id} rows>
          <Row
            icon={LOOKS[id].icon}
            tone={LOOKS[id].tone}
            title={TEMPLATES[id].title}
            subtitle={TEMPLATES[id].hint}
            onPress={() => onChoose(id)}
          />
        </Card>
      ))}
    </Column>
  );
}
