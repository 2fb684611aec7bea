import { visitStopLink } from '@sealpost/client/recipient';
import { useState } from 'preact/hooks';
import { Button } from './parts/controls';
import { Failure, Loaded, Screen } from './parts/layout';
import { useTask } from './parts/use-task';

function Choice({ mail }: { mail: Awaited<ReturnType<typeof visitStopLink>> }) {
  const [stopped, setStopped] = useState(mail.stopped);
  const saving = useTask();
  const sender = <bdi>{mail.senderName}</bdi>;
  const change = () => saving.run(async () => setStopped((await mail.setStopped(!stopped)).stopped));
  return (
    <Screen
      key={stopped}
      icon={stopped ? 'done' : 'letter'}
      title={stopped ? <>Mail from {sender} is stopped</> : <>Stop mail from {sender}?</>}
    >
      <p>
        {stopped
          ? 'We will send you nothing more from them. Keep the email that brought you here, in case you change your mind.'
          : 'You would get nothing more from them through Sealpost, including anything they have prepared for later years.'}
      </p>
      <Failure error={saving.error} />
      <Button look={stopped ? 'plain' : 'danger'} busy={saving.busy} onPress={change}>
        {stopped ? 'Allow their mail again' : 'Stop their mail'}
      </Button>
    </Screen>
  );
}

export const StopPage = () => (
  <Loaded
    load={() => visitStopLink(location.href)}
    whenInvalid={() => <p>To stop someone’s mail, use the link at the end of their newest email.</p>}
  >
    {(mail) => <Choice mail={mail} />}
  </Loaded>
);
