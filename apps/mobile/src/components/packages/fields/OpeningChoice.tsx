import { Card, Choice, Column, SectionHeading } from '@/components/kit';
import { KeyCards } from '../cards/KeyCards';

const TITLE = 'How it opens';

interface OpeningChoiceProps {
  keyCards: boolean;
  recipientIds: string[];
  onChange: (keyCards: boolean) => void;
}

export function OpeningChoice({ keyCards, recipientIds, onChange }: OpeningChoiceProps) {
  return (
    <Column>
      <SectionHeading title={TITLE} />
      <Card rows role="radiogroup" aria-label={TITLE}>
        <Choice
          kind="radio"
          icon="link-outline"
          label="Link only"
          hint="Nothing for them to keep. Whoever runs this server, or can read their email, could open it too."
          checked={!keyCards}
          onChange={() => onChange(false)}
        />
        <Choice
          kind="radio"
          icon="key-outline"
          tone="accent"
          label="Link and key card"
          hint="They also need a card that you print and hand over. No server ever holds it."
          checked={keyCards}
          onChange={() => onChange(true)}
        />
      </Card>
      {keyCards && <KeyCards recipientIds={recipientIds} />}
    </Column>
  );
}
