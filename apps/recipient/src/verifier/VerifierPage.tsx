import { visitVerifier } from '@sealpost/client/recipient';
import { CodeGate } from '../parts/CodeGate';
import { Loaded, Screen } from '../parts/layout';
import { Answering } from './Answering';

const lostLink = () => (
  <>
    <p>If you are still named as a verifier, we can email you a link that works.</p>
    <a class="button primary" href="/report">
      Get my link again
    </a>
  </>
);

export const VerifierPage = () => (
  <Loaded load={() => visitVerifier(location.href)} whenInvalid={lostLink}>
    {(verifier) => (
      <CodeGate
        visit={verifier}
        before={(steps) => (
          <Screen
            icon="person"
            title={
              <>
                <bdi>{verifier.senderName}</bdi> named you as someone they trust
              </>
            }
          >
            <p>
              They asked that you tell us if they die, so that what they prepared can be sent. Opening this
              page reports nothing.
            </p>
            {steps}
          </Screen>
        )}
      >
        {(pass) => (
          <Loaded load={() => verifier.status(pass)} whenInvalid={lostLink}>
            {(status) => <Answering verifier={verifier} pass={pass} initial={status} />}
          </Loaded>
        )}
      </CodeGate>
    )}
  </Loaded>
);
