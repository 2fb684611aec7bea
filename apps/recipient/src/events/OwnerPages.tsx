// The pages behind an owner's one-button mails. Each acts only when its button is pressed, since scanners open links.
import { visitCheckInLink, visitHoldLink } from '@sealpost/client/roles';
import type { HoldStatus } from '@sealpost/contract/events';
import { Button } from '../parts/controls';
import { Failure, Loaded, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { dayAndTime } from '../parts/wording';

const OpenApp = () => (
  <a class="button plain" href="/">
    Open Sealpost
  </a>
);

const forOwner = (name: string) => (
  <>
    For <bdi>{name}</bdi>
  </>
);

const HOLD_TITLES: Record<HoldStatus['state'], string> = {
  running: 'Has the day come?',
  stopped: 'It is stopped',
  over: 'The time to stop it is over',
};

function Holding({ link }: { link: Awaited<ReturnType<typeof visitHoldLink>> }) {
  const stopping = useTask<HoldStatus>();
  const { state, confirmedBy, endsAt, senderName } = stopping.result ?? link;
  return (
    <Screen
      key={state}
      icon={state === 'stopped' ? 'done' : 'alert'}
      lead={forOwner(senderName)}
      title={HOLD_TITLES[state]}
    >
      {state === 'running' && (
        <p>
          {confirmedBy ?? 'Someone you named'} says that something which one of your packages waits for has
          happened. If that is right, there is nothing to do.{' '}
          {endsAt && (
            <>
              If not, stop it by <strong>{dayAndTime(endsAt)}</strong>.
            </>
          )}
        </p>
      )}
      {state === 'stopped' && (
        <p>This report sends nothing. If anyone says again that the day has come, it starts afresh.</p>
      )}
      {state === 'over' && <p>Unlock Sealpost to stop whatever has not gone, or to revoke whatever has.</p>}
      <Failure error={stopping.error} />
      <div class="stack">
        {state === 'running' && (
          <Button busy={stopping.busy} onPress={() => stopping.run(link.stop)}>
            Not yet: stop it
          </Button>
        )}
        <OpenApp />
      </div>
    </Screen>
  );
}

export const HoldPage = () => (
  <Loaded load={() => visitHoldLink(location.href)} whenInvalid={OpenApp}>
    {(link) => <Holding link={link} />}
  </Loaded>
);

function CheckingIn({ link }: { link: Awaited<ReturnType<typeof visitCheckInLink>> }) {
  const answering = useTask();
  const lead = forOwner(link.senderName);
  if (link.isAsked && !answering.result) {
    return (
      <Screen key="asking" icon="person" lead={lead} title="Still there?">
        <p>Press the button, and we will leave you in peace for a while.</p>
        <Failure error={answering.error} />
        <Button busy={answering.busy} onPress={() => answering.run(link.answer)}>
          I’m still here
        </Button>
      </Screen>
    );
  }
  return (
    <Screen
      key="answered"
      icon="done"
      lead={lead}
      title={answering.result ? 'Good to hear from you' : 'This check-in is over'}
    >
      <p>
        {answering.result
          ? 'There is nothing more to do.'
          : 'We had word after this email was sent. If you have had a newer one since, please answer that, or open Sealpost.'}
      </p>
      <OpenApp />
    </Screen>
  );
}

export const CheckInPage = () => (
  <Loaded load={() => visitCheckInLink(location.href)} whenInvalid={OpenApp}>
    {(link) => <CheckingIn link={link} />}
  </Loaded>
);
