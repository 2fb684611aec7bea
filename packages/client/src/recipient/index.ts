export { Unreachable } from '../http/api';
export { distinctNames, savedNameOf } from '../items/file-names';
export { actAsConfirmer, type NamedEvent } from './confirmer';
export type { DeliveredItem } from './delivered-items';
export { IncompleteLink, renewDelivery, visitDelivery, type Delivery, type OpenDelivery } from './delivery';
export { actAsDeputy, type Appointment, type Deputation, type DeputyView, type LookedAfter } from './deputy';
export { pathOfLink, readDeliveryLink } from './link-text';
export {
  requestVerifierLinks,
  visitAliveLink,
  visitCheckInLink,
  visitHoldLink,
  visitStopLink,
  visitTrusted,
  type TrustedVisit,
  type VerifierAnswer,
} from './visits';
