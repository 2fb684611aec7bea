import { pathOfLink, readDeliveryLink, renewDelivery } from '@sealpost/client/recipient';
import { LINK_DAYS, type RefusalDetails, type Renewal, RENEWAL_WAIT_DAYS } from '@sealpost/contract/links';
import { useState } from 'preact/hooks';
import { Button, Field, Form } from '../parts/controls';
import { Failure, Notice, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { dayAndTime } from '../parts/wording';

const Asked = ({ renewsAt }: Renewal) => (
  <Notice tone="success">
    {renewsAt
      ? `We have asked the sender. Unless they refuse, a new link comes to the same address by ${dayAndTime(renewsAt)}.`
      : 'A new link is on its way to the same address.'}{' '}
    You can close this page.
  </Notice>
);

export function InvalidLink({ canRenew, asksSender, renewsAt }: RefusalDetails) {
  const renewal = useTask<Renewal>();
  if (!canRenew) {
    return <p>Look for a newer email from Sealpost, or ask the person who sent this to send it again.</p>;
  }
  const asked = renewal.result ?? (renewsAt && { renewsAt });
  return (
    <>
      <p>Links last {LINK_DAYS} days, but what was sent to you is still here.</p>
      <Failure error={renewal.error} />
      {asked ? (
        <Asked {...asked} />
      ) : (
        <>
          {asksSender && (
            <p>
              Its code has been entered before, so we check with the sender first. Unless they refuse, you
              have a new link within {RENEWAL_WAIT_DAYS} days.
            </p>
          )}
          <Button busy={renewal.busy} onPress={() => renewal.run(() => renewDelivery(location.href))}>
            {asksSender ? 'Ask for a new link' : 'Email me a new link'}
          </Button>
        </>
      )}
      <p class="muted">If you have a newer email about this package, its link may still work.</p>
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
