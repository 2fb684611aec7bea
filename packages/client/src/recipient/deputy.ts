// A deputy's side. Their secrets come from the link's fragment, and never leave the page.
import { type DeputyPage, deputyRoutes, type WardView } from '@sealpost/contract/deputies';
import { emailSchema } from '@sealpost/contract/links';
import { addressKey, type Key, openWard, parseFragments, proveChange, SealingError } from '@sealpost/sealing';
import { checked } from '../typed-input';
import type { TrustedVisit } from './visits';

export type Deputation = ReturnType<typeof actAsDeputy>;
export type DeputyView = Awaited<ReturnType<Deputation['read']>>;
export type Appointment = DeputyView['appointments'][number];
export type LookedAfter = Appointment['wards'][number];

interface NewAddress {
  address: string;
  /** It is a carer's or, for the role, a successor's. */
  forAnother: boolean;
}

export function actAsDeputy({ call, fragment }: TrustedVisit, pass: string) {
  const secrets = parseFragments(fragment);

  /** Empty if this link's secrets are not the ones for this ward. */
  const opened = ({ personId, encWard }: Pick<WardView, 'personId' | 'encWard'>) =>
    secrets.flatMap((secret) => {
      try {
        return { ...openWard(secret, personId, encWard), secret };
      } catch (error) {
        if (error instanceof SealingError) return [];
        throw error;
      }
    });

  function viewOf({ appointments, offers }: DeputyPage) {
    return {
      appointments: appointments.map((appointment) => ({
        ...appointment,
        wards: appointment.wards.map((ward) => ({
          ...ward,
          deputyId: appointment.id,
          known: opened(ward)[0],
        })),
      })),
      offers: offers.map((offer) => ({
        ...offer,
        names: offer.wards.flatMap(opened).map(({ name }) => name),
      })),
    };
  }

  async function ask(
    secret: Key | undefined,
    about: { deputyId: string; subjectId: string; epoch: number; counter: number },
    { address, forAnother }: NewAddress,
  ) {
    if (!secret)
      throw new Error('This link cannot change an address. Please use the one in your deputy email.');
    const change = { ...about, address: checked(emailSchema, address), forAnother };
    const body = { ...change, proof: proveChange(addressKey(secret, about.subjectId), change) };
    return viewOf(await call(deputyRoutes.askForAddressChange, pass, { body }));
  }

  type View = ReturnType<typeof viewOf>['appointments'][number];
  return {
    read: () => call(deputyRoutes.getDeputyPage, pass, {}).then(viewOf),

    giveAddress: ({ deputyId, personId, known, nextCounter }: View['wards'][number], to: NewAddress) =>
      ask(
        known?.secret,
        { deputyId, subjectId: personId, epoch: known?.epoch ?? 0, counter: nextCounter },
        to,
      ),

    moveRole: ({ id, epoch, nextCounter, wards }: View, to: NewAddress) =>
      ask(wards[0]?.known?.secret, { deputyId: id, subjectId: id, epoch, counter: nextCounter }, to),

    stop: (changeId: string) =>
      call(deputyRoutes.stopChangeAsDeputy, pass, { params: { changeId } }).then(viewOf),
    takeOver: (changeId: string) =>
      call(deputyRoutes.acceptDeputyOffer, pass, { body: { changeId } }).then(viewOf),
    resend: (deliveryId: string) =>
      call(deputyRoutes.resendAsDeputy, pass, { body: { deliveryId } }).then(viewOf),
  };
}
