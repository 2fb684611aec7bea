import { visitStopLink } from '@sealpost/client/roles';
import type { MailStop } from '@sealpost/contract/links';
import { useState } from 'preact/hooks';
import { Button } from './parts/controls';
import { Failure, Loaded, Notice, Screen } from './parts/layout';
import { useTask } from './parts/use-task';
import { counted } from './parts/wording';

function Choice({ mail }: { mail: Awaited<ReturnType<typeof visitStopLink>> }) {
  const [{ stopped, childrenStopped, isCarer, isVerifier, resent }, setStop] = useState<
    MailStop & { resent?: number }
  >(mail);
  const saving = useTask();
  const sender = <bdi>{mail.senderName}</bdi>;
  const choose = (stop: boolean, children = false) =>
    saving.run(async () => setStop(await mail.setStopped(stop, { children })));
  return (
    <Screen
      key={`${stopped} ${childrenStopped}`}
      icon={stopped ? 'done' : 'letter'}
      title={stopped ? <>Mail from {sender} is stopped</> : <>Stop mail from {sender}?</>}
    >
      <p>
        {stopped
          ? 'We will send nothing more that they meant for you. If you allow it again, you get what has waited. Keep the email that brought you here, in case you change your mind.'
          : 'You would get nothing more that they meant for you, including anything they have prepared for later years.'}
      </p>
      {resent !== undefined && (!stopped || resent > 0) && (
        <Notice tone="success">
          {!stopped && 'Their mail is allowed again. '}
          {resent > 0 ? `We are sending ${counted(resent, 'email')} that had waited.` : 'Nothing had waited.'}
        </Notice>
      )}
      {isVerifier && (
        <Notice tone="info">
          {sender} has named you as someone who can confirm their death. While their mail is stopped, we
          cannot ask you when it is reported, and without your answer what they have left for others may never
          be sent.
        </Notice>
      )}
      <Failure error={saving.error} />
      <Button look={stopped ? 'plain' : 'danger'} busy={saving.busy} onPress={() => choose(!stopped)}>
        {stopped ? 'Allow their mail again' : 'Stop their mail'}
      </Button>
      {(isCarer || childrenStopped) && (
        <section class="card stack">
          <h2>Mail for children in your care</h2>
          {childrenStopped ? (
            <p>
              That is stopped too. Nothing that {sender} has prepared for them can reach them through you.
            </p>
          ) : (
            <p>
              That still comes to you, even when your own is stopped. If you stop it too, they get nothing
              more from {sender} through you, not even what was written for their birthdays. Nobody else would
              get it for them, and {sender} may not be there to change that.
            </p>
          )}
          <Button look="plain" onPress={() => choose(true, !childrenStopped)}>
            {childrenStopped
              ? 'Allow only the children’s mail'
              : stopped
                ? 'Stop the children’s mail too'
                : 'Stop mine and the children’s'}
          </Button>
        </section>
      )}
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
