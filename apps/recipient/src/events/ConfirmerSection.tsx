import { actAsConfirmer, type NamedEvent } from '@sealpost/client/roles';
import { useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Failure, Notice, Waiting } from '../parts/layout';
import { useLoaded, useTask } from '../parts/use-task';
import { counted } from '../parts/wording';
import type { SectionProps } from '../trusted/section';

type Confirmer = ReturnType<typeof actAsConfirmer>;

function EventCard({
  initial,
  confirmer,
  senderName,
}: {
  initial: NamedEvent;
  confirmer: Confirmer;
  senderName: string;
}) {
  const [event, setEvent] = useState(initial);
  const [isAsking, setAsking] = useState(false);
  const answering = useTask();
  const { name, stage, holdDays, isOwn } = event;
  const sender = <bdi>{senderName}</bdi>;

  const answer = (hasHappened: boolean) => () =>
    answering.run(async () => {
      const events = await confirmer.answer(event, hasHappened);
      setEvent(
        events.find((one) => one.packageId === event.packageId && one.nodeId === event.nodeId) ?? event,
      );
      setAsking(false);
    });

  return (
    <section class="card stack">
      <h2>
        <bdi>{name || 'The day that you agreed on'}</bdi>
      </h2>
      {stage === 'awaited' && !isAsking && (
        <>
          <p>
            {sender} has prepared something for this day. When it has come, tell us here. Until then there is
            nothing to do.
          </p>
          <Button look="plain" onPress={() => setAsking(true)}>
            This has happened
          </Button>
        </>
      )}
      {stage === 'awaited' && isAsking && (
        <>
          <p>
            {holdDays > 0 ? (
              <>
                We will tell {sender}, who has {counted(holdDays, 'day')} to stop it in case of a mistake.
                Then what was prepared can be sent.
              </>
            ) : (
              'What was prepared may be sent straight away, and you cannot take this back.'
            )}
          </p>
          <Button busy={answering.busy} onPress={answer(true)}>
            Yes, it has happened
          </Button>
          <Button look="quiet" onPress={() => setAsking(false)}>
            Not yet
          </Button>
        </>
      )}
      {stage !== 'awaited' && (
        <Notice tone="success">
          {isOwn ? 'Thank you for telling us.' : 'Someone has told us that this has happened.'}{' '}
          {stage === 'held' ? (
            <>We wait in case {sender} wants to stop it.</>
          ) : (
            'There is nothing more to do.'
          )}
        </Notice>
      )}
      {stage === 'held' && isOwn && (
        <Button look="plain" busy={answering.busy} onPress={answer(false)}>
          Take that back
        </Button>
      )}
      <Failure error={answering.error} />
    </section>
  );
}

/** Nobody is asked to confirm something whose name they cannot read. */
function LinkNeeded({ confirmer, senderName }: { confirmer: Confirmer; senderName: string }) {
  const mailing = useTask<boolean>();
  return (
    <section class="card stack">
      <h2>When a day comes</h2>
      <p>
        <bdi>{senderName}</bdi> asked you to tell us when something has happened. What it is stays private, so
        only the link in the email about it can show it.
      </p>
      {mailing.result ? (
        <Notice tone="success">That link is on its way to you.</Notice>
      ) : (
        <Button
          look="plain"
          busy={mailing.busy}
          onPress={() => mailing.run(() => confirmer.mailLink().then(() => true))}
        >
          Email me that link
        </Button>
      )}
      <Failure error={mailing.error} />
    </section>
  );
}

export function ConfirmerSection({ visit, pass }: SectionProps) {
  const confirmer = actAsConfirmer(visit, pass);
  const { result: events, error } = useLoaded(confirmer.events);
  if (!events) return error ? <Failure error={error} /> : <Waiting />;
  const shared = { confirmer, senderName: visit.senderName };
  return (
    <>
      {events
        .filter(({ name }) => name !== undefined)
        .map((event) => (
          <EventCard key={`${event.packageId} ${event.nodeId}`} initial={event} {...shared} />
        ))}
      {events.some(({ name }) => name === undefined) && <LinkNeeded {...shared} />}
    </>
  );
}
