import { visitAliveLink } from '@sealpost/client/recipient';
import { Button } from '../parts/controls';
import { Failure, Loaded, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { dayAndTime } from '../parts/wording';

function Cancelling({ report }: { report: Awaited<ReturnType<typeof visitAliveLink>> }) {
  const cancelling = useTask<boolean>();
  if (cancelling.result) {
    return (
      <Screen key="cancelled" icon="done" title="The report is cancelled">
        <p>
          Nothing will be sent because of it, and we are telling your verifiers. In the Sealpost app you can
          see who made the report, and remove them.
        </p>
      </Screen>
    );
  }
  return (
    <Screen
      icon="alert"
      lead={
        <>
          For <bdi>{report.senderName}</bdi>
        </>
      }
      title="Someone has reported your death"
    >
      <p>
        {report.waitingUntil ? (
          <>
            Unless you cancel by <strong>{dayAndTime(report.waitingUntil)}</strong>, we will treat the report
            as true.
          </>
        ) : (
          'If enough of your verifiers confirm it and you don’t cancel, we will treat the report as true.'
        )}{' '}
        What you prepared for after your death would then be sent.
      </p>
      <Failure error={cancelling.error} />
      <Button busy={cancelling.busy} onPress={() => cancelling.run(() => report.cancel().then(() => true))}>
        I’m alive: cancel this
      </Button>
    </Screen>
  );
}

export const AlivePage = () => (
  <Loaded
    load={() => visitAliveLink(location.href)}
    whenInvalid={() => (
      <>
        <p>
          The report was cancelled, or its wait is over. Unlock your vault to check: there you can cancel
          until the moment of sending.
        </p>
        <a class="button primary" href="/">
          Open Sealpost
        </a>
      </>
    )}
  >
    {(report) => <Cancelling report={report} />}
  </Loaded>
);
