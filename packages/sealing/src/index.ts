export { confirmerSecret, openEventNames, sealEventNames } from './confirmers';
export { courierKeyId } from './courier-key-id';
export {
  addressKey,
  deputySecret,
  isProvedBy,
  openWard,
  parseFragments,
  proveChange,
  sealWard,
  type AddressChange,
  type Ward,
} from './deputies';
export { SealingError, type SealingFault } from './errors';
export {
  CHUNK_BYTES,
  openFile,
  openFileRange,
  plainSize,
  sealedSize,
  sealFile,
  type FileBinding,
} from './files';
export { fromText as keyFromText, toText as keyToText } from './format';
export {
  KEY_CARD_WORD_COUNT,
  keyCard,
  keyCardWords,
  parseKeyCard,
  previewCard,
  previewWords,
} from './key-cards';
export { newId, randomKey, type Bytes, type Key } from './keys';
export {
  openLinkName,
  parseFragment,
  recipientSecret,
  sealLinkName,
  toFragment,
  unwrapPackageKey,
  wrapPackageKey,
} from './links';
export { movedId, movedSalt, slipRoot } from './moving';
export { nobleArgon2id } from './noble-argon2id';
export { MIN_PASSPHRASE_LENGTH, normalisePassphrase } from './passphrase';
export { matchesHash } from './password-match';
export { joinPieces, type Pieces } from './pieces';
export { nobleAes, webCryptoAes, type Aes, type Argon2id, type KdfParams, type Platform } from './platform';
export {
  digestOf,
  openRecord,
  openThumbnail,
  sealRecord,
  sealThumbnail,
  unwrapKey,
  wrapKey,
} from './records';
export { parseSlip, sendKey, SLIP_WORD_COUNT, slipOf, slipWords } from './slips';
export {
  createRecoveryKey,
  createVaultKeys,
  KDF_PARAMS,
  keyProof,
  openWithPassphrase,
  openWithRecoveryWords,
  RECOVERY_WORD_COUNT,
  showRecoveryWords,
  wrapUnderPassphrase,
  type PassphraseWrap,
  type StoredKeys,
} from './vault-keys';
export { toWords } from './words';
