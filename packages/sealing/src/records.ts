import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { cannotOpen } from './errors';
import { checkVersion, FORMAT_VERSION, fromText, label, NONCE_BYTES, toText } from './format';
import { deriveKey, randomBytes, type Bytes, type Key } from './keys';

/** These names are part of the stored format: add to them, never rename one. */
type WrapPurpose =
  //                          under                     bound to
  | 'master-key' //           passphrase key            account id
  | 'recovery-master-key' //  recovery key              account id
  | 'recovery-key' //         master key                account id
  | 'item-key' //             master key                item id
  | 'packaged-item-key' //    package key               item id
  | 'link-package-key'; //    recipient's secret        package id

type RecordPurpose =
  | 'item-title' //           item key                  item id
  | 'item-meta' //            item key                  item id
  | 'item-first-line' //      item key                  version id
  | 'person' //               master key                person id
  | 'package' //              master key                package id
  | 'package-keys' //         master key                package id
  | 'package-note' //         package key               package id
  | 'link-name' //            recipient's secret        package id
  | 'event-names' //          confirmer's secret        package id
  | 'ward' //                 deputy's secret           person id
  | 'trusted' //              master key                account id
  | 'move' //                 master key                account id
  | 'deletion' //             master key                the deleted row's id
  | 'vault-copy' //           master key                copy id
  | 'send' //                 a slip's send key         copy id
  | 'known-row' //            master key                the row's kind and id
  | 'draft'; //               master key                the draft's name

/** Any zod schema fits. */
interface Schema<T> {
  parse(value: unknown): T;
}

const PADDING_BYTES = 32;
const SPACE = 0x20;

const cipher = (key: Key, purpose: string, rowId: string, nonce: Bytes) =>
  gcm(deriveKey(key, purpose), nonce, label(purpose, rowId));

function seal(key: Key, purpose: string, rowId: string, plain: Bytes): string {
  const nonce = randomBytes(NONCE_BYTES);
  const sealed = cipher(key, purpose, rowId, nonce).encrypt(plain);
  return toText(concatBytes(Uint8Array.of(FORMAT_VERSION), nonce, sealed));
}

function open(key: Key, purpose: string, rowId: string, text: string): Bytes {
  const bytes = fromText(text);
  checkVersion(bytes[0]);
  try {
    return cipher(key, purpose, rowId, bytes.subarray(1, 1 + NONCE_BYTES)).decrypt(
      bytes.subarray(1 + NONCE_BYTES),
    );
  } catch {
    throw cannotOpen();
  }
}

export const wrapKey: (under: Key, purpose: WrapPurpose, rowId: string, key: Key) => string = seal;

export const unwrapKey: (under: Key, purpose: WrapPurpose, rowId: string, wrapped: string) => Key = open;

const THUMBNAIL_PADDING_BYTES = 1024;

/** A JPEG, padded with zeros so that its length says little about the picture. Decoders stop at its end marker. */
export function sealThumbnail(itemKey: Key, itemId: string, jpeg: Bytes): string {
  const padded = new Uint8Array(Math.ceil(jpeg.length / THUMBNAIL_PADDING_BYTES) * THUMBNAIL_PADDING_BYTES);
  padded.set(jpeg);
  return seal(itemKey, 'item-thumbnail', itemId, padded);
}

export const openThumbnail = (itemKey: Key, itemId: string, sealed: string): Bytes =>
  open(itemKey, 'item-thumbnail', itemId, sealed);

/** JSON, padded with spaces so that the length of the ciphertext doesn't give away a short name. */
export function paddedJson(value: unknown): Bytes {
  const json = utf8ToBytes(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BYTES) * PADDING_BYTES).fill(SPACE);
  padded.set(json);
  return padded;
}

/** The SHA-256 of a text, by which one record names another. */
export const digestOf = (text: string): string => toText(sha256(utf8ToBytes(text)));

export const sealRecord = (key: Key, purpose: RecordPurpose, rowId: string, value: unknown): string =>
  seal(key, purpose, rowId, paddedJson(value));

export const openRecord = <T>(
  key: Key,
  purpose: RecordPurpose,
  rowId: string,
  sealed: string,
  schema: Schema<T>,
): T => schema.parse(JSON.parse(bytesToUtf8(open(key, purpose, rowId, sealed))));
