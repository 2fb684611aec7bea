export { likelyMeant } from './people/address-typos';
export { birthDateOf, type Contact } from './people/contacts';
export { createApi, Unreachable, type Api, type Post } from './http/api';
export {
  mailAddressOf,
  type Contents,
  type Item,
  type ItemDetails,
  type Package,
  type Person,
} from './vault/contents';
export type { Slip } from './copies/actions';
export type { PreparedCopy } from './copies/packing';
export { sendsFor, type HeldBack, type PlannedSend } from './copies/sends';
export { awaitsNewCourier } from './packages/courier-trust';
export {
  fetchSealedVault,
  requestSignInCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signOut,
  unlockVault,
  type VaultSecret,
} from './accounts/entry';
export * from './items';
export * from './moving';
export { createVault, type UnstoredVault } from './accounts/new-vault';
export { SameSecret } from './accounts/secrets-apart';
export type { OpenVault } from './open-vault';
export { arrivalOutlook, risksOf, waitsLong, type Risk } from './packages/arrival';
export { blockersOf, conditionContext, outcomeOf } from './packages/outlook';
export { packageDraftSchema, type PackageDraft, type SaveOptions } from './packages/actions';
export { deputiesOf, wardsOf, type Deputy } from './deputies/changes';
export { personDraftSchema, type PersonDraft } from './people/actions';
export {
  inCareOf,
  movedByBirthDate,
  packagesMailedTo,
  packagesNeeding,
  type MovedDelivery,
} from './people/outlook';
export * from './packages/planning';
export type { MemoryStore } from './vault/rollback/device-memory';
export { NeedsReview } from './vault/rollback/watch';
export { describeDifferences, type DifferenceWords } from './vault/rollback/wording';
export type { Connection } from './vault/session';
export { distinctNames, savedNameOf } from './items/file-names';
export { mapYielding } from './yielding';
export * from './packages/consent';
export * from './people/consent';
export { reviewDeathReports } from './verification/consent';
export { describeStanding, reportStanding, whoReported } from './verification/wording';
