import { REPEAT_CONTENTS, type RepeatContents } from '@sealpost/contract';
import { Card, Choice, Column, SectionHeading } from '@/components/kit';

export const REPEAT_WORDS: Record<RepeatContents, { label: string; hint: string }> = {
  everything: { label: 'Everything', hint: 'Each send holds all that is in the package by then.' },
  new: { label: 'Only what is new', hint: 'Each send holds what you added since the last one.' },
  next: { label: 'The next item', hint: 'Each send holds one item, in order, such as a letter a year.' },
};

const TITLE = 'Each time, send';

export function RepeatChoice({
  value,
  onChange,
}: {
  value: RepeatContents;
  onChange: (value: RepeatContents) => void;
}) {
  return (
    <Column>
      <SectionHeading title={TITLE} />
      <Card rows role="radiogroup" aria-label={TITLE}>
        {REPEAT_CONTENTS.map((contents) => (
          <Choice
            key={contents}
            kind="radio"
            {...REPEAT_WORDS[contents]}
            checked={contents === value}
            onChange={() => onChange(contents)}
          />
        ))}
      </Card>
    </Column>
  );
}
