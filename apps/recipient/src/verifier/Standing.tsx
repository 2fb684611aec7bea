import type { VerifierStatus } from '@sealpost/contract/links';
import { counted, dayAndTime } from '../parts/wording';

/** Where the report stands, and what happens next. Each line tells one fact, since several can hold at once. */
export function Standing({ senderName, status }: { senderName: string; status: VerifierStatus }) {
  const sender = <bdi>{senderName}</bdi>;
  const { stage, confirmationsNeeded: count, waitingUntil, waitEnded, hasSent, isNeeded } = status;
  const wait = <>Then we wait {counted(status.waitingDays, 'day')}, in case there has been a mistake.</>;

  if (stage === 'paused')
    return (
      <p>{sender} has put this on hold, so there is nothing to answer for now. Please keep the email.</p>
    );
  if (stage === 'closed') return <p>Nothing that {sender} prepared is waiting for your answer any more.</p>;
  if (stage === 'quiet') {
    return (
      <>
        <p>No report is open. If {sender} is alive, there is nothing for you to do.</p>
        <p>
          <strong>{counted(count, 'confirmation')} needed.</strong> {wait}
        </p>
      </>
    );
  }

  const isPartlyMet = waitEnded || hasSent || waitingUntil !== null;
  return (
    <>
      {status.answer === 'none' && stage !== 'confirmed' && (
        <p>We are sorry to ask. Someone has reported that {sender} has died.</p>
      )}
      {count === 0 ? (
        <p>
          <strong>No more confirmations are needed.</strong>
        </p>
      ) : (
        <p>
          <strong>
            {counted(count, 'more confirmation')} needed
            {isPartlyMet && <> for part of what {sender} prepared</>}.
          </strong>{' '}
          {isNeeded && 'Yours would count.'} {wait}
        </p>
      )}
      {stage === 'confirmed' ? (
        <p>The wait is over, and what {sender} prepared is sent at the times they chose.</p>
      ) : hasSent ? (
        <p>Some of what they prepared has already been sent.</p>
      ) : (
        <p>{waitEnded ? 'One wait is over, but nothing has been sent yet.' : 'Nothing has been sent.'}</p>
      )}
      {waitingUntil && (
        <p>
          {count > 0 ? 'For a part that has enough confirmations, we wait' : 'We now wait'} until{' '}
          {dayAndTime(waitingUntil)}
          {hasSent ? ' before more is sent' : ''}, so that {sender} can stop it if this is wrong.
        </p>
      )}
    </>
  );
}
