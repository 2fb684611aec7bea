import { IncompleteLink, visitDelivery, type Delivery } from '@sealpost/client/recipient';
import { CodeGate } from '../parts/CodeGate';
import { Loaded, Notice, Screen } from '../parts/layout';
import { day, dayAndTime } from '../parts/wording';
import { OpenedPackage } from './OpenedPackage';
import { KeyCardGate } from './KeyCardGate';
import { CutLink, InvalidLink } from './link-trouble';

function Arrival({ delivery }: { delivery: Delivery }) {
  const sender = <bdi>{delivery.senderName}</bdi>;
  return (
    <CodeGate
      visit={delivery}
      before={(steps) => (
        <Screen icon="letter" lead={<>{sender} has sent you</>} title={<bdi>{delivery.packageName}</bdi>}>
          <p class="muted">Prepared on {day(delivery.preparedAt)}</p>
          {delivery.isPreview && (
            <Notice tone="info">This is a preview. Nothing has gone to your recipient.</Notice>
          )}
          {steps}
          {delivery.keyCard && !delivery.isPreview && (
            <p>You will also need the key card that {sender} gave you.</p>
          )}
          <p class="muted">
            You need no account or app. We never ask for a password or payment. This link works until{' '}
            {dayAndTime(delivery.expiresAt)}.
          </p>
        </Screen>
      )}
    >
      {(pass) =>
        delivery.keyCard ? (
          <KeyCardGate delivery={delivery} pass={pass} />
        ) : (
          <Loaded load={() => delivery.open(pass)}>
            {(opened) => <OpenedPackage delivery={delivery} {...opened} />}
          </Loaded>
        )
      }
    </CodeGate>
  );
}

export const DeliveryPage = () => (
  <Loaded
    load={() => visitDelivery(location.href)}
    whenInvalid={(details) => <InvalidLink {...details} />}
    explain={(error) => error instanceof IncompleteLink && <CutLink />}
  >
    {(delivery) => <Arrival delivery={delivery} />}
  </Loaded>
);
