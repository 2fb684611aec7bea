export type { IncomingVault } from './actions';
export { type CopyStanding, sealedCopyStanding, vaultCopyStanding } from './marks';
export type { OpenedCopy } from './old-vault';
export type { PackageNote, PersonNote } from './record';
export type { MoveReview, ReviewedPackage } from './review';
