import { openingAdvice, type PackageDraft } from '@sealpost/client';
import { Card, Choice, Column, SectionHeading, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { KeyCards } from '../cards/KeyCards';

const TITLE = 'How it opens';

interface OpeningChoiceProps {
  packages: PackageDraft[];
  /** Undefined until the owner has chosen. */
  keyCards: boolean | undefined;
  onChange: (choice: { keyCards: boolean; openingChosen: true }) => void;
}

export function OpeningChoice({ packages, keyCards, onChange }: OpeningChoiceProps) {
  const contents = useContents((all) => all);
  const { operator } = contents.server;
  const advice = openingAdvice(packages, contents, useNow());
  return (
    <Column>
      <SectionHeading title={TITLE} />
      <Card rows role="radiogroup" aria-label={TITLE}>
        <Choice
          kind="radio"
          icon="link-outline"
          label="Link only"
          hint="They need only their email. The risk: whoever runs this server, or can read their email, could open it too."
          checked={keyCards === false}
          onChange={() => onChange({ keyCards: false, openingChosen: true })}
        />
        <Choice
          kind="radio"
          icon="key-outline"
          tone="accent"
          label="Link and key card"
          hint="They also need a card that you print and hand over, which the server does not have. The risk: if it is lost after you are gone, nobody can open this."
          checked={keyCards === true}
          onChange={() => onChange({ keyCards: true, openingChosen: true })}
        />
      </Card>
      {operator && (
        <Text variant="small" colour="muted">
          This server is run by {operator.name} ({operator.email}).
        </Text>
      )}
      <Text variant="small" colour="muted">
        For this one we suggest {advice.keyCards ? 'a key card' : 'link only'}. {advice.reason}
      </Text>
      {keyCards && (
        <KeyCards recipientIds={[...new Set(packages.flatMap(({ recipientIds }) => recipientIds))]} />
      )}
    </Column>
  );
}
