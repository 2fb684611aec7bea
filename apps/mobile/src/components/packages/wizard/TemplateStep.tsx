import { TEMPLATE_IDS, TEMPLATES, type TemplateId } from '@sealpost/client';
import { Card, Column, Row } from '@/components/kit';
import type { Look } from '../look';

const LOOKS: Record<TemplateId, Look> = {
  'grow-up': { icon: 'school-outline', tone: 'accent' },
  death: { icon: 'leaf-outline', tone: 'success' },
  anniversaries: { icon: 'heart-outline', tone: 'error' },
  birthday: { icon: 'balloon-outline', tone: 'warning' },
  monthly: { icon: 'repeat-outline', tone: 'primary' },
  manual: { icon: 'paper-plane-outline', tone: 'primary' },
  blank: { icon: 'options-outline', tone: 'neutral' },
};

export function TemplateStep({ onChoose }: { onChoose: (template: TemplateId) => void }) {
  return (
    <Column gap="sm">
      {TEMPLATE_IDS.map((id) => (
        <Card key={id} rows>
          <Row
            {...LOOKS[id]}
            title={TEMPLATES[id].title}
            subtitle={TEMPLATES[id].hint}
            onPress={() => onChoose(id)}
          />
        </Card>
      ))}
    </Column>
  );
}
