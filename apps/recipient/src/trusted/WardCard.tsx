import type { LookedAfter } from '@sealpost/client/roles';
import { CHANGE_WAIT_DAYS } from '@sealpost/contract/deputies';
import { useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import { day } from '../parts/wording';
import { type Act, ActButton, UnderWay } from './acts';
import { AddressForm } from './AddressForm';

const TROUBLES = {
  failed: (on: string) => `What was due on ${on} could not be delivered.`,
  unopened: (on: string) => `What we sent on ${on} has not been opened yet.`,
  expired: (on: string) => `What we sent on ${on} was not opened, and its link has run out.`,
};

/** One person whom the reader looks after. */
export function WardCard({ ward, act }: { ward: LookedAfter; act: Act }) {
  const [giving, setGiving] = useState<{ forAnother: boolean }>();
  const [isResent, setResent] = useState(false);
  const { known, nextDueAt, hasUndated, change, otherDeputyChange } = ward;
  const name = known?.name ?? 'this person';

  return (
    <section class="card stack">
      <h2>
        <bdi>{known?.name ?? 'Someone you look after'}</bdi>
      </h2>
      <p>
        {nextDueAt ? (
          <>
            The next delivery is on <strong>{day(nextDueAt, ward.timeZone)}</strong>.
            {hasUndated && ' More is waiting for a day that has no date yet.'}
          </>
        ) : hasUndated ? (
          'Something is waiting for a day that has no date yet.'
        ) : (
          'There is no coming delivery to show you.'
        )}{' '}
        We write to <strong>{ward.address}</strong>
        {ward.inCare && ', the address of the adult who cares for them'}.
      </p>
      {isResent && <Notice tone="success">We are sending it again, with a new link.</Notice>}
      {ward.troubles.map(({ deliveryId, kind, since }) => (
        <div class="stack" key={deliveryId}>
          <Notice tone={kind === 'unopened' ? 'info' : 'error'}>{TROUBLES[kind](day(since))}</Notice>
          <ActButton onPress={() => act((deputy) => deputy.resend(deliveryId)).then(() => setResent(true))}>
            Send it again
          </ActButton>
        </div>
      ))}
      {otherDeputyChange && (
        <UnderWay change={otherDeputyChange} what="The other deputy’s role" isRole act={act} />
      )}
      {change && <UnderWay change={change} what="Their deliveries" act={act} />}
      {!change && known && giving && (
        <AddressForm
          label={giving.forAnother ? 'The adult’s new address' : `${name}’s own address`}
          onSubmit={(address) => act((deputy) => deputy.giveAddress(ward, { ...giving, address }))}
          onClose={() => setGiving(undefined)}
        >
          We wait {CHANGE_WAIT_DAYS} days in case of a mistake. Then anything that has not been opened goes
          there by itself, and so does all that is still to come.
        </AddressForm>
      )}
      {!change && known && !giving && (
        <>
          <Button look="plain" onPress={() => setGiving({ forAnother: false })}>
            <span>
              Give <bdi>{name}</bdi> {ward.inCare ? 'an address of their own' : 'a new address'}
            </span>
          </Button>
          {ward.inCare && (
            <Button look="quiet" onPress={() => setGiving({ forAnother: true })}>
              The adult has a new address
            </Button>
          )}
        </>
      )}
    </section>
  );
}
