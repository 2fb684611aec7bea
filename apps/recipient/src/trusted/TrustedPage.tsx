import { type TrustedVisit, visitTrusted } from '@sealpost/client/roles';
import { checkInRoutes, type LookIn } from '@sealpost/contract/check-ins';
import type { VerifierStatus } from '@sealpost/contract/links';
import type { TrustedPage as Page } from '@sealpost/contract/trusted';
import { useState } from 'preact/hooks';
import { CodeGate } from '../parts/CodeGate';
import { Button } from '../parts/controls';
import { Loaded, Screen } from '../parts/layout';
import { Answering } from '../verifier/Answering';
import { Acceptance } from './Acceptance';
import { DeputySection } from './DeputySection';
import type { SectionProps } from './section';
import { ConfirmerSection } from '../events/ConfirmerSection';
import { LookInSection } from '../events/LookInSection';

const lostLink = () => (
  <>
    <p>If you are still named, we can email you a link that works.</p>
    <a class="button primary" href="/report">
      Get my link again
    </a>
  </>
);

/** One section for each role but the verifier's, whose question takes the head of the page when it is put. */
const Sections = (props: SectionProps) => (
  <>
    {props.page.roles.includes('confirmer') && <ConfirmerSection {...props} />}
    {props.page.roles.includes('deputy') && <DeputySection {...props} />}
  </>
);

interface RolesProps extends SectionProps {
  /** Null for someone who is no verifier. */
  status: VerifierStatus | null;
  lookIn: LookIn;
}

function Roles({ status, lookIn, ...props }: RolesProps) {
  const { visit, pass, page } = props;
  const isReported = status?.stage === 'gathering' || status?.stage === 'waiting';
  // Someone who was asked only to look in must not be met with “Has she died?”.
  const [isAnswering, setAnswering] = useState(isReported || (page.roles.length === 1 && !lookIn.isAsked));
  const sender = <bdi>{visit.senderName}</bdi>;

  if (status && isAnswering) {
    return (
      <div class="screen">
        <Answering verifier={visit} pass={pass} initial={status} />
        <LookInSection {...props} lookIn={lookIn} />
        {!isReported && !page.isOwnerGone && <Acceptance {...props} />}
        <Sections {...props} />
      </div>
    );
  }
  return (
    <Screen icon="person" title={<>What {sender} has asked of you</>}>
      {page.isOwnerGone && <p>Thank you for seeing to this for {sender}. Take your time.</p>}
      <LookInSection {...props} lookIn={lookIn} />
      <Acceptance {...props} />
      <Sections {...props} />
      {status && (!page.isOwnerGone || status.canConfirm) && status.stage !== 'confirmed' && (
        <section class="card stack">
          <h2>If {sender} dies</h2>
          <p>
            You are one who can tell us, so that what they prepared can be sent. Until then there is nothing
            to do.
          </p>
          <Button look="plain" onPress={() => setAnswering(true)}>
            Go to that question
          </Button>
        </section>
      )}
    </Screen>
  );
}

async function load(visit: TrustedVisit, pass: string) {
  const page: Page = await visit.page(pass);
  const lookIn = await visit.call(checkInRoutes.getLookIn, pass, {});
  return { page, lookIn, status: page.roles.includes('verifier') ? await visit.status(pass) : null };
}

export const TrustedPage = () => (
  <Loaded load={() => visitTrusted(location.href)} whenInvalid={lostLink}>
    {(visit) => (
      <CodeGate
        visit={visit}
        before={(steps) => (
          <Screen
            icon="person"
            title={
              <>
                <bdi>{visit.senderName}</bdi> named you as someone they trust
              </>
            }
          >
            <p>
              They prepared something in Sealpost, and asked for your help with it. Opening this page reports
              nothing.
            </p>
            {steps}
          </Screen>
        )}
      >
        {(pass) => (
          <Loaded load={() => load(visit, pass)} whenInvalid={lostLink}>
            {(loaded) => <Roles visit={visit} pass={pass} {...loaded} />}
          </Loaded>
        )}
      </CodeGate>
    )}
  </Loaded>
);
