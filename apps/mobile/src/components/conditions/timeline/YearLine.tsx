import { titlesOf } from '@sealpost/client';
import {
  buildTimeline,
  canSendAgain,
  clockAt,
  factsOf,
  findProblems,
  type TimelineSend,
  type WhatIf,
  whatIfQuestions,
  whyUndated,
} from '@sealpost/conditions';
import { useState } from 'react';
import { Button, Card, Column, Divider, Inline, StateChip, Text } from '@/components/kit';
import { useConditionContext } from '@/hooks/useConditionContext';
import { useContents } from '@/hooks/useContents';
import type { PlanProps } from '../plan';
import { Line } from './Line';
import { WhatIfs } from './WhatIfs';

const SHOWN_AT_FIRST = 3;

function SendRow({ send, isNext, isPaused }: { send: TimelineSend; isNext: boolean; isPaused: boolean }) {
  const items = useContents(({ itemsById }) => itemsById);
  const label = send.isEmpty ? 'Nothing to send yet' : isPaused ? 'Only if you resume' : send.countdown;
  return (
    <Column role="listitem" gap="xs">
      <Inline spread>
        <Text variant="strong">{send.day}</Text>
        <StateChip label={label} tone={isNext && label === send.countdown ? 'primary' : 'neutral'} />
      </Inline>
      {send.itemIds && <Text variant="label">{titlesOf(send.itemIds, items)}</Text>}
      <Text variant="small" colour="muted">
        {send.clocks.join('\n')}
      </Text>
    </Column>
  );
}

/** The next sends on a line of years, with "What if…" for whatever has no date. */
export function YearLine({ tree, recipientIds, saved }: PlanProps) {
  const context = useConditionContext(tree, recipientIds, saved);
  const [whatIf, setWhatIf] = useState<WhatIf>({});
  const [showsAll, setShowsAll] = useState(false);

  const timeline = buildTimeline(tree, context, whatIf);
  const { sends, continues } = timeline;
  const facts = factsOf(context);
  const undated = whatIfQuestions(tree, facts);
  const mayYetSend = undated.length > 0 && canSendAgain(tree, facts);

  if (findProblems(tree, context).some(({ severity }) => severity === 'error')) {
    return (
      <Card>
        <Text colour="muted">Dates appear here once the problems with the conditions are fixed.</Text>
      </Card>
    );
  }
  return (
    <Card>
      {(sends.length > 0 || timeline.supposed.length > 0) && <Line {...timeline} />}
      {sends.length === 0 ? (
        <Text colour="muted">{mayYetSend ? whyUndated(undated) : 'Nothing is left to send.'}</Text>
      ) : (
        <Column role="list" aria-label="Next sends">
          {sends.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((send, index) => (
            <SendRow
              key={send.at.getTime()}
              send={send}
              isNext={index === 0}
              isPaused={saved?.state === 'paused'}
            />
          ))}
        </Column>
      )}
      {showsAll && continues && (
        <Text variant="small" colour="muted">
          More follow after these.
        </Text>
      )}
      {sends.length > SHOWN_AT_FIRST && (
        <Button
          variant="text"
          compact
          label={showsAll ? 'Show fewer' : `Show the next ${sends.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {mayYetSend && (
        <>
          <Divider />
          <WhatIfs
            questions={undated}
            today={clockAt(context.now, context.reader.timeZone).date}
            whatIf={whatIf}
            nextDay={sends[0]?.day}
            onChange={setWhatIf}
          />
        </>
      )}
    </Card>
  );
}
