import { requestVerifierLinks } from '@sealpost/client/roles';
import { isRefusal } from '@sealpost/contract/links';
import { useState } from 'preact/hooks';
import { Button, Field, Form } from '../parts/controls';
import { Failure, Notice, Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';

export function ReportPage() {
  const [address, setAddress] = useState('');
  const asking = useTask<boolean>();
  const isLimited = isRefusal(asking.error, 'rate_limited');
  return (
    <Screen icon="person" title="Report a death">
      <p>
        If someone named you in Sealpost, as a verifier or in any other role, we emailed you a link at the
        time. Enter the address they had for you, and we will send it again. This step reports nothing.
      </p>
      <Form
        onSubmit={() => asking.run(() => requestVerifierLinks(location.origin, address).then(() => true))}
      >
        <Field
          label="Your email address"
          kind="email"
          value={address}
          onInput={setAddress}
          error={!isLimited && asking.error}
        />
        <Button busy={asking.busy}>Email me my link</Button>
      </Form>
      <Failure error={isLimited && asking.error} />
      {asking.result && (
        <Notice tone="success">
          If that address has been named, its link is on the way. If nothing comes, look in your junk folder
          or try an older address.
        </Notice>
      )}
    </Screen>
  );
}
