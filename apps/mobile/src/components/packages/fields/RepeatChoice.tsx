import { REPEAT_CONTENTS, type RepeatContents } from '@sealpost/contract';
import { Card, Choice, Column, SectionHeading } from '@/components/kit';

export const REPEAT_WORDS: Record<RepeatContents, { label: string; hint: string }> = {
  everything: {
    label: 'Everything',
    hint: 'They get the whole package each time, with anything you have added.',
  },
  new: { label: 'Only what is new', hint: 'Each send holds what you added since the last one.' },
  next: { label: 'The next item', hint: 'Each send holds one item, in order, such as a letter a year.' },
  planned: {
    label: 'What I plan for that day',
    hint: 'Each item has a day of its own, and goes then or not at all. A day with nothing is skipped.',
  },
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
