import { actAsDeputy, type Appointment, type DeputyView } from '@sealpost/client/roles';
import { CHANGE_WAIT_DAYS } from '@sealpost/contract/deputies';
import { useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Loaded, Notice } from '../parts/layout';
import { listed } from '../parts/wording';
import { type Act, ActButton, UnderWay } from './acts';
import { AddressForm } from './AddressForm';
import type { SectionProps } from './section';
import { WardCard } from './WardCard';

function OwnRole({ appointment, act }: { appointment: Appointment; act: Act }) {
  const [moving, setMoving] = useState<{ forAnother: boolean }>();
  const { change, wards } = appointment;
  const names = wards.flatMap(({ known }) => known?.name ?? []);
  if (!change && names.length === 0) return null;
  return (
    <section class="card stack">
      <h2>Your role as deputy</h2>
      {change ? (
        <UnderWay change={change} what="Your role" isRole act={act} />
      ) : moving ? (
        <AddressForm
          label={moving.forAnother ? 'The address of whoever would take over' : 'Your new address'}
          onSubmit={(address) => act((deputy) => deputy.moveRole(appointment, { ...moving, address }))}
          onClose={() => setMoving(undefined)}
        >
          We wait {CHANGE_WAIT_DAYS} days in case of a mistake, and then write to that address. You stay the
          deputy until it is accepted there. Anything else that was asked of you stays at this address.
        </AddressForm>
      ) : (
        <>
          <p>
            You look after deliveries to <bdi>{listed(names)}</bdi>. You are not shown what is sent, and
            cannot change when it goes.
          </p>
          <Button look="plain" onPress={() => setMoving({ forAnother: false })}>
            I have a new address
          </Button>
          <Button look="plain" onPress={() => setMoving({ forAnother: true })}>
            Pass this on to someone else
          </Button>
        </>
      )}
    </section>
  );
}

function Offer({ offer: { changeId, from, names }, act }: { offer: DeputyView['offers'][number]; act: Act }) {
  // Turning it down may end this link, so there is no page to show after it.
  const [isRefused, setRefused] = useState(false);
  if (isRefused)
    return <Notice tone="success">We have told them. Nothing more is asked of you for this.</Notice>;
  return (
    <section class="card stack">
      <h2>Will you take over as deputy?</h2>
      <p>
        The deputy at <strong>{from}</strong> has asked that you look after deliveries
        {names.length > 0 && (
          <>
            {' '}
            to <bdi>{listed(names)}</bdi>
          </>
        )}
        . We would tell you when one is coming or has not arrived, and you could give us a new address.
      </p>
      <ActButton look="primary" onPress={() => act((deputy) => deputy.takeOver(changeId))}>
        Yes, I will take over
      </ActButton>
      <ActButton
        look="quiet"
        onPress={() =>
          act(async (deputy) => {
            const view = await deputy.stop(changeId);
            setRefused(true);
            return { ...view, offers: [...view.offers, { changeId, from, names, wards: [] }] };
          })
        }
      >
        I would rather not take over
      </ActButton>
    </section>
  );
}

function Duties({ visit, pass, initial }: SectionProps & { initial: DeputyView }) {
  const [{ appointments, offers }, setView] = useState(initial);
  const act: Act = (work) => work(actAsDeputy(visit, pass)).then(setView);
  const wards = appointments.flatMap((appointment) => appointment.wards);
  return (
    <>
      {offers.map((offer) => (
        <Offer key={offer.changeId} offer={offer} act={act} />
      ))}
      {wards.some(({ known }) => !known) && (
        <Notice tone="info">
          To see names and change an address, open the link in one of your emails about being a deputy, or{' '}
          <a href="/report">have it sent again</a>.
        </Notice>
      )}
      {wards.map((ward) => (
        <WardCard key={ward.deputyId + ward.personId} ward={ward} act={act} />
      ))}
      {appointments.map((appointment) => (
        <OwnRole key={appointment.id} appointment={appointment} act={act} />
      ))}
    </>
  );
}

export const DeputySection = (props: SectionProps) => (
  <Loaded load={actAsDeputy(props.visit, props.pass).read}>
    {(initial) => <Duties {...props} initial={initial} />}
  </Loaded>
);
