import { bytesToHex, bytesToUtf8, concatBytes } from '@noble/ciphers/utils.js';
import { AEAD_AES_256_GCM, KDF_HKDF_SHA256, KEM_MLKEM768_X25519 } from '@panva/hpke-noble';
import { CipherSuite } from 'hpke';
import * as z from 'zod';
import { courierKeyId, fingerprint, KEY_ID_BYTES } from './courier-key-id';
import { cannotOpen, SealingError } from './errors';
import { checkVersion, FORMAT_VERSION, fromText, label, toText } from './format';
import { randomKey } from './keys';
import { paddedJson } from './records';

const contentSchema = z.object({
  address: z.string(),
  /** The link's fragment, ready to follow the `#`. */
  secret: z.string(),
  name: z.string(),
  greeting: z.string(),
  /** What the recipient calls the sender, such as "Mum". */
  knownAs: z.string().optional(),
  /** The key of the occasion that the owner chose for the subject. */
  specialDay: z.string().optional(),
  /** The adult who has this address, when the recipient is a child in their care. */
  careOfName: z.string().optional(),
  /** When the owner last settled this address. A change of address from an earlier epoch is void. */
  epoch: z.number().optional(),
  /** One for each of the recipient's deputies. A change of address must be proved by one of them. */
  addressKeys: z.array(z.string()).optional(),
  /** The address is the owner's own, and says nothing of where the recipient is. */
  isPreview: z.boolean().optional(),
});

export type EnvelopeContent = z.infer<typeof contentSchema>;

/** A recipient's envelope in one package, a deputy's, or a confirmer's in one package. No kind opens as another. */
export type EnvelopeBinding =
  { packageId: string; recipientId: string } | { deputyId: string } | { confirmerOf: string };

export interface CourierKey {
  publicKey: string;
  keyId: string;
  open(binding: EnvelopeBinding, envelope: string): Promise<EnvelopeContent>;
}

// A post-quantum hybrid, because an envelope may wait in a database for decades.
const suite = new CipherSuite(KEM_MLKEM768_X25519, KDF_HKDF_SHA256, AEAD_AES_256_GCM);
const KEY_ID_END = 1 + KEY_ID_BYTES;
const SECRET_KEY_PREFIX = 'sealpost-courier-key-1:';

const boundTo = (binding: EnvelopeBinding) => ({
  info:
    'deputyId' in binding
      ? label('deputy-envelope', binding.deputyId)
      : 'confirmerOf' in binding
        ? label('confirmer-envelope', binding.confirmerOf)
        : label('envelope', binding.packageId, binding.recipientId),
});

/** The id of the key that an envelope was sealed to. */
export const envelopeKeyId = (envelope: string): string =>
  bytesToHex(fromText(envelope).subarray(1, KEY_ID_END));

/** One line of text: the content of the courier's key file. */
export const generateCourierKey = (): string => SECRET_KEY_PREFIX + toText(randomKey());

export async function sealEnvelope(publicKey: string, binding: EnvelopeBinding, content: EnvelopeContent) {
  const keyBytes = fromText(publicKey);
  const key = await suite.DeserializePublicKey(keyBytes);
  const { encapsulatedSecret, ciphertext } = await suite.Seal(key, paddedJson(content), boundTo(binding));
  return toText(
    concatBytes(Uint8Array.of(FORMAT_VERSION), fingerprint(keyBytes), encapsulatedSecret, ciphertext),
  );
}

export async function loadCourierKey(keyFile: string): Promise<CourierKey> {
  const seed = new RegExp(`^${SECRET_KEY_PREFIX}([\\w-]{43})$`).exec(keyFile.trim())?.[1];
  if (!seed) throw new SealingError('wrong-courier-key', 'This is not a Sealpost courier key.');
  const pair = await suite.DeriveKeyPair(fromText(seed));
  const publicKey = toText(await suite.SerializePublicKey(pair.publicKey));
  const keyId = courierKeyId(publicKey);

  async function open(binding: EnvelopeBinding, envelope: string) {
    const bytes = fromText(envelope);
    checkVersion(bytes[0]);
    if (bytesToHex(bytes.subarray(1, KEY_ID_END)) !== keyId) {
      throw new SealingError('wrong-courier-key', 'This envelope was sealed to another courier key.');
    }
    const sealedAt = KEY_ID_END + suite.KEM.Nenc;
    const plain = await suite
      .Open(pair, bytes.subarray(KEY_ID_END, sealedAt), bytes.subarray(sealedAt), boundTo(binding))
      .catch(() => Promise.reject(cannotOpen()));
    return contentSchema.parse(JSON.parse(bytesToUtf8(plain)));
  }

  return { publicKey, keyId, open };
}
