import type { VerifierStatus } from '@sealpost/contract/links';
import { counted, dayAndTime } from '../parts/wording';

/** Where the report stands, and what happens next. */
export function Standing({ senderName, status }: { senderName: string; status: VerifierStatus }) {
  const sender = <bdi>{senderName}</bdi>;
  const { confirmationsNeeded: count, waitingUntil } = status;
  const needed = (noun: string) => <strong>{counted(count, noun)} needed.</strong>;
  const wait = counted(status.waitingDays, 'day');
  const news = status.answer === 'none' && (
    <p>We are sorry to ask. Someone has reported that {sender} has died.</p>
  );

  switch (status.stage) {
    case 'paused':
      return (
        <p>{sender} has put this on hold, so there is nothing to answer for now. Please keep the email.</p>
      );
    case 'quiet':
    case 'gathering':
      return (
        <>
          {status.stage === 'quiet' ? (
            <p>No report is open. If {sender} is alive, there is nothing for you to do.</p>
          ) : (
            news
          )}
          <p>
            {needed(status.stage === 'quiet' ? 'confirmation' : 'more confirmation')} Then we wait {wait}, in
            case there has been a mistake, before anything is sent.
          </p>
        </>
      );
    case 'waiting':
      return (
        <>
          {news}
          <p>
            <strong>No more confirmations are needed.</strong> We now wait{' '}
            {waitingUntil ? `until ${dayAndTime(waitingUntil)}` : wait}, in case there has been a mistake.
            After that, what {sender} prepared is sent as they wished.
          </p>
        </>
      );
    case 'confirmed':
      return (
        <p>The wait is over, and what {sender} prepared is sent as they wished. Nothing more is needed.</p>
      );
  }
}
