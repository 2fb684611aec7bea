import type { TrustedVisit, VerifierAnswer } from '@sealpost/client/roles';
import {
  DEATH_CONFIRMATION,
  isDeathConfirmation,
  type Answered,
  type VerifierStatus,
} from '@sealpost/contract/links';
import { useState } from 'preact/hooks';
import { Button, Field, Form } from '../parts/controls';
import { Failure, Notice, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { Standing } from './Standing';

interface AnsweringProps {
  verifier: TrustedVisit;
  pass: string;
  initial: VerifierStatus;
}

export function Answering({ verifier, pass, initial }: AnsweringProps) {
  const [status, setStatus] = useState<VerifierStatus & Partial<Answered>>(initial);
  const [typed, setTyped] = useState<string>();
  const sending = useTask();
  const sender = <bdi>{verifier.senderName}</bdi>;
  const standing = (
    <>
      {status.effect === 'not_counted' && (
        <Notice tone="error">
          Your confirmation was not recorded, because this changed while the page was open.
          {status.stage === 'paused' && ' It is needed again if the hold is lifted.'}
        </Notice>
      )}
      {status.effect === 'too_late' && (
        <Notice tone="info">
          Your confirmation is taken back, but the wait had ended and something had already been sent. Only{' '}
          {sender} can revoke that, and we have written to them. If you can, ask them to open Sealpost.
        </Notice>
      )}
      <section class="card stack">
        <Standing senderName={verifier.senderName} status={status} />
      </section>
    </>
  );

  const send = (answer: VerifierAnswer) =>
    sending.run(async () => {
      if (answer.answer === 'died' && !isDeathConfirmation(answer.typed)) {
        throw new Error(`Please type the two words “${DEATH_CONFIRMATION}”.`);
      }
      setStatus(await verifier.answer(pass, answer));
      setTyped(undefined);
    });

  function ask(next: string | undefined) {
    sending.stop();
    setTyped(next);
  }

  if (typed !== undefined) {
    return (
      <Screen key="typing" icon="person" title={<>Confirm that {sender} has died</>}>
        <p>
          Please confirm only if you know this yourself. We write to {sender} as well, in case of a mistake.
        </p>
        <Form onSubmit={() => send({ answer: 'died', typed })}>
          <Field
            label={`Type “${DEATH_CONFIRMATION}”`}
            kind="text"
            value={typed}
            onInput={setTyped}
            error={sending.error}
          />
          <Button busy={sending.busy}>Confirm</Button>
          <Button look="quiet" onPress={() => ask(undefined)}>
            Go back
          </Button>
        </Form>
      </Screen>
    );
  }

  const confirming = (
    <Button onPress={() => ask('')}>
      <span>I confirm {sender} has died</span>
    </Button>
  );

  if (status.answer !== 'none') {
    return (
      <Screen key="answered" icon="done" title="Thank you for telling us">
        <p>
          {status.answer === 'died' ? (
            <>You confirmed that {sender} has died. We are sorry for your loss.</>
          ) : status.stage === 'quiet' ? (
            'You answered “Not true”.'
          ) : (
            <>
              You answered “Not true”. That does not stop a report: if you can, ask {sender} to open Sealpost
              and cancel it.
            </>
          )}
        </p>
        {standing}
        <Failure error={sending.error} />
        <div class="stack">
          {status.answer === 'not_true' && status.isNeeded && status.waitEnded && confirming}
          <Button look="plain" busy={sending.busy} onPress={() => send({ answer: 'none' })}>
            Withdraw my answer
          </Button>
        </div>
      </Screen>
    );
  }

  const answerable = status.canConfirm && status.stage !== 'confirmed';
  return (
    <Screen key="asking" icon="person" title={answerable ? <>Has {sender} died?</> : 'Nothing to answer'}>
      {standing}
      <Failure error={sending.error} />
      {answerable && (
        <div class="stack">
          {confirming}
          <Button look="plain" busy={sending.busy} onPress={() => send({ answer: 'not_true' })}>
            Not true
          </Button>
        </div>
      )}
    </Screen>
  );
}
