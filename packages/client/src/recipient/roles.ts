// Apart from index.ts, so that a recipient's first screen does not load them.
export { actAsConfirmer, type NamedEvent } from './confirmer';
export { actAsDeputy, type Appointment, type Deputation, type DeputyView, type LookedAfter } from './deputy';
export {
  operatorOf,
  requestVerifierLinks,
  visitAliveLink,
  visitCheckInLink,
  visitHoldLink,
  visitStopLink,
  visitTrusted,
  type TrustedVisit,
  type VerifierAnswer,
} from './visits';
