export { likelyMeant } from './address-typos';
export { createApi, Unreachable, type Api, type Post } from './api';
export {
  mailAddressOf,
  type Contents,
  type Item,
  type ItemDetails,
  type Package,
  type Person,
} from './contents';
export { awaitsNewCourier } from './courier-trust';
export {
  fetchSnapshot,
  requestSignInCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signOut,
  unlockVault,
  type VaultSecret,
} from './entry';
export * from './items';
export { createVault, type UnstoredVault } from './new-vault';
export { SameSecret } from './secrets-apart';
export type { OpenVault } from './open-vault';
export { blockersOf, conditionContext, outcomeOf } from './package-outlook';
export { packageDraftSchema, type PackageDraft, type SaveOptions } from './packages';
export { personDraftSchema, type PersonDraft } from './people';
export {
  inCareOf,
  movedByBirthDate,
  packagesMailedTo,
  packagesNeeding,
  type MovedDelivery,
} from './person-outlook';
export * from './planning';
export type { MemoryStore } from './rollback/device-memory';
export { NeedsReview } from './rollback/watch';
export { describeDifferences, type DifferenceWords } from './rollback/wording';
export type { Connection } from './vault-session';
export { savedNameOf } from './file-names';
export { mapYielding } from './yielding';
