import { pathOfLink, readDeliveryLink, renewDelivery } from '@sealpost/client/recipient';
import { LINK_DAYS } from '@sealpost/contract/links';
import { useState } from 'preact/hooks';
import { Button, Field, Form } from '../parts/controls';
import { Failure, Notice, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';

export function InvalidLink({ canRenew }: { canRenew: boolean }) {
  const renewal = useTask<boolean>();
  if (!canRenew) {
    return <p>Look for a newer email from Sealpost, or ask the person who sent this to send it again.</p>;
  }
  return (
    <>
      <p>Links last {LINK_DAYS} days, but what was sent to you is still here.</p>
      <Failure error={renewal.error} />
      {renewal.result ? (
        <Notice tone="success">A new link is on its way to the same address. You can close this page.</Notice>
      ) : (
        <Button
          busy={renewal.busy}
          onPress={() => renewal.run(() => renewDelivery(location.href).then(() => true))}
        >
          Email me a new link
        </Button>
      )}
    </>
  );
}

export function CutLink() {
  const [pasted, setPasted] = useState('');
  const opening = useTask();

  async function follow() {
    const link = readDeliveryLink(pasted);
    if (!link) throw new Error('That is not a Sealpost link. Copy it from the email and try again.');
    if (!link.secret) throw new Error('That link is cut short too. Copy it right to its end.');
    if (pathOfLink(link) === location.pathname + location.hash) {
      throw new Error('That is the same link, and part of it is wrong. Copy it again from the first email.');
    }
    location.assign(pathOfLink(link));
  }

  return (
    <Screen icon="key" title="This page cannot decrypt your package">
      <p>
        The end of the link holds the key, and it is missing or damaged. Some mail programs cut long links.
        Nothing is lost: copy the whole link from the email and paste it here.
      </p>
      <Form onSubmit={() => opening.run(follow)}>
        <Field label="The whole link" kind="lines" value={pasted} onInput={setPasted} error={opening.error} />
        <Button>Open this link</Button>
      </Form>
    </Screen>
  );
}
