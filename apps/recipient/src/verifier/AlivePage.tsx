import { visitAliveLink } from '@sealpost/client/roles';
import { isRefusal, type AliveStatus } from '@sealpost/contract/links';
import { useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Failure, Loaded, Notice, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { counted, dayAndTime } from '../parts/wording';

const TITLES: Record<AliveStatus['state'], string> = {
  running: 'Someone has reported your death',
  another: 'Your death has been reported again',
  over: 'The wait is over',
  cancelled: 'The report is cancelled',
  closed: 'The report is closed',
};

const OpenApp = ({ look }: { look: 'primary' | 'plain' }) => (
  <a class={`button ${look}`} href="/">
    Open Sealpost
  </a>
);

function WhatHasGone({ packagesSent, liveLinks }: AliveStatus) {
  if (packagesSent === 0) return <p>Nothing has been sent because of it.</p>;
  return (
    <p>
      <strong>
        {counted(packagesSent, 'package')} {packagesSent === 1 ? 'has' : 'have'} already been sent because of
        it.
      </strong>{' '}
      {liveLinks === 0 && 'Every link is revoked.'}
    </p>
  );
}

function WhatComesNext({ waitingUntil, waitEnded, packagesSent }: AliveStatus) {
  const then = `${packagesSent > 0 ? 'more of ' : ''}what you prepared for after your death can be sent.`;
  if (waitingUntil) {
    return (
      <p>
        Unless you cancel by <strong>{dayAndTime(waitingUntil)}</strong>, {then}
      </p>
    );
  }
  return waitEnded ? (
    <p>A wait has ended, so we treat the report as true. Unless you cancel, {then}</p>
  ) : (
    <p>If enough of your verifiers confirm it and you don’t cancel, {then}</p>
  );
}

function Cancelling({ link }: { link: Awaited<ReturnType<typeof visitAliveLink>> }) {
  const [status, setStatus] = useState<AliveStatus>(link);
  const [isMailed, setMailed] = useState(false);
  const acting = useTask();
  const { state, liveLinks, canRevoke } = status;
  const isEnded = state === 'cancelled' || state === 'closed';

  const act = (work: () => Promise<unknown>) => () =>
    acting.run(() =>
      work().catch(async (error: unknown) => {
        // Things have moved on since the page was loaded, and the screen for how they stand now says how.
        if (!isRefusal(error, 'link_invalid')) throw error;
        setStatus(await link.status());
      }),
    );

  return (
    <Screen
      key={`${state} ${canRevoke}`}
      icon={isEnded ? 'done' : 'alert'}
      lead={
        <>
          For <bdi>{status.senderName}</bdi>
        </>
      }
      title={TITLES[state]}
    >
      {state === 'another' && <p>The report in this email is over, but a newer one is running.</p>}
      <WhatHasGone {...status} />
      {(state === 'running' || state === 'another') && <WhatComesNext {...status} />}
      {state === 'running' && liveLinks > 0 && (
        <p>Once you cancel, you can revoke the links that have gone.</p>
      )}
      {state === 'over' && (
        <p>
          This link can no longer cancel the report. If you are alive, unlock Sealpost: there you can still
          cancel whatever has not gone, and revoke whatever has.
        </p>
      )}
      {state === 'cancelled' && (
        <p>It will send nothing now. In the Sealpost app you can see who made the report, and remove them.</p>
      )}
      {state === 'closed' && <p>No report of your death is running.</p>}
      {isEnded && liveLinks > 0 && (
        <p>
          {canRevoke ? 'Revoking ends' : 'In the app you can revoke'} {counted(liveLinks, 'link')}. That
          cannot take back what has been read or saved.
        </p>
      )}
      {state === 'another' && isMailed && (
        <Notice tone="success">A link that cancels it is on its way to you.</Notice>
      )}
      <Failure error={acting.error} />
      <div class="stack">
        {state === 'running' && (
          <Button busy={acting.busy} onPress={act(() => link.cancel().then(setStatus))}>
            I’m alive: cancel this
          </Button>
        )}
        {state === 'another' && !isMailed && (
          <Button busy={acting.busy} onPress={act(() => link.requestNewLink().then(() => setMailed(true)))}>
            Email me a link to cancel it
          </Button>
        )}
        {canRevoke && (
          <Button look="danger" busy={acting.busy} onPress={act(() => link.revoke().then(setStatus))}>
            Revoke what was sent
          </Button>
        )}
        {state !== 'running' && <OpenApp look={state === 'over' ? 'primary' : 'plain'} />}
      </div>
    </Screen>
  );
}

export const AlivePage = () => (
  <Loaded
    load={() => visitAliveLink(location.href)}
    whenInvalid={() => (
      <>
        <p>
          Unlock your vault to see whether a report is running. There you can cancel until the moment of
          sending.
        </p>
        <OpenApp look="primary" />
      </>
    )}
  >
    {(link) => <Cancelling link={link} />}
  </Loaded>
);
