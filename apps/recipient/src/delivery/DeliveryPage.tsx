import { IncompleteLink, visitDelivery, type Delivery } from '@sealpost/client/recipient';
import type { ComponentChildren } from 'preact';
import { CodeGate } from '../parts/CodeGate';
import { Loaded, Notice, useStartHere } from '../parts/layout';
import { Heading } from '../reading/Heading';
import { KeyCardGate } from './KeyCardGate';
import { CutLink, InvalidLink } from './link-trouble';
import { openedPage } from './opening';
import { originOf } from './origin';

/** What can be seen before the code. */
function Envelope({ delivery, children }: { delivery: Delivery; children: ComponentChildren }) {
  const { packageName, from, isPreview, keyCard } = delivery;
  return (
    <div class="screen">
      <div class="envelope">
        <Heading title={packageName} from={from} note="" heading={useStartHere()} />
        <p class="muted">{originOf(delivery)}</p>
      </div>
      {isPreview && <Notice tone="info">This is a preview. Nothing has gone to your recipient.</Notice>}
      {children}
      {keyCard && !isPreview && (
        <p>
          You will also need the key card that <bdi>{from}</bdi> gave you.
        </p>
      )}
      <p class="muted">
        You need no account or app. We never ask for a password or payment.{' '}
        <a href="/about" target="_blank">
          About Sealpost, and who runs this server
        </a>
      </p>
    </div>
  );
}

const Arrival = ({ delivery }: { delivery: Delivery }) => (
  <CodeGate visit={delivery} before={(steps) => <Envelope delivery={delivery}>{steps}</Envelope>}>
    {(pass) =>
      delivery.keyCard ? (
        <KeyCardGate delivery={delivery} pass={pass} />
      ) : (
        <Loaded load={() => openedPage(delivery, pass)}>{(page) => page}</Loaded>
      )
    }
  </CodeGate>
);

export const DeliveryPage = () => (
  <Loaded
    load={() => visitDelivery(location.href)}
    whenInvalid={(details) => <InvalidLink {...details} />}
    explain={(error) => error instanceof IncompleteLink && <CutLink />}
  >
    {(delivery) => <Arrival delivery={delivery} />}
  </Loaded>
);
