import { checkInRoutes, type LookIn } from '@sealpost/contract/check-ins';
import { Button } from '../parts/controls';
import { Failure, Notice } from '../parts/layout';
import { useTask } from '../parts/use-task';
import type { SectionProps } from '../trusted/section';

/** Shown only while the owner has left their check-ins unanswered. */
export function LookInSection({ visit, pass, lookIn }: SectionProps & { lookIn: LookIn }) {
  const saying = useTask();
  const sender = <bdi>{visit.senderName}</bdi>;
  if (!lookIn.isAsked) return null;
  return (
    <section class="card stack">
      <h2>Could you look in on {sender}?</h2>
      {saying.result ? (
        <Notice tone="success">
          Thank you. Please ask {sender} to open Sealpost and check the address that we write to.
        </Notice>
      ) : (
        <>
          <p>
            Our emails to {sender} have gone unanswered. It may only be a changed address.{' '}
            {lookIn.leadsToSend &&
              'Unless someone says that they are alive, what they prepared for a long silence can be sent.'}
          </p>
          <Button
            busy={saying.busy}
            onPress={() => saying.run(() => visit.call(checkInRoutes.sayAlive, pass, {}))}
          >
            They are alive
          </Button>
          <Failure error={saying.error} />
        </>
      )}
    </section>
  );
}
