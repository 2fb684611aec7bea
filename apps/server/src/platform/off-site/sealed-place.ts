// Every object in the backup place is a 12-byte nonce, then AES-256-GCM with the object's name as associated data.
// So its holder reads nothing, and can neither change an object nor pass one off as another.
import { hkdfSync, randomBytes, subtle } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { hasCode } from '../disk';
import { OperatorError } from '../operator-error';
import type { Place } from './place';

/** A long stream is cut into objects of this size, so that little is in memory and a broken upload is short. */
export const PIECE_BYTES = 2 * 1024 * 1024;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** An object that is missing or has changed, or was sealed under another key. */
export class BadCopy extends OperatorError {}

/** The objects that a stream of this size is kept in. */
export const piecesOf = (prefix: string, size: number) =>
  Array.from({ length: Math.ceil(size / PIECE_BYTES) }, (_, index) => {
    const start = index * PIECE_BYTES;
    const end = Math.min(start + PIECE_BYTES, size);
    return { name: `${prefix}${index}`, start, end, storedSize: NONCE_BYTES + end - start + TAG_BYTES };
  });

export const blobPrefix = ({ key, size }: { key: string; size: number }) => `blobs/${key}.${size}/`;

const isLost = ({ cause }: Error) =>
  hasCode(cause, 'ENOENT', 'EIO') || (cause instanceof Error && cause.name === 'NoSuchKey');

export type SealedPlace = Awaited<ReturnType<typeof sealedPlace>>;

export async function sealedPlace(place: Place, backupKey: string) {
  const raw = hkdfSync('sha256', backupKey, '', 'sealpost off-site backup 1', 32);
  const key = await subtle.importKey('raw', raw, 'AES-GCM', false, ['encrypt', 'decrypt']);
  const cipher = (name: string, iv: Uint8Array) => ({
    name: 'AES-GCM',
    iv: Buffer.from(iv),
    additionalData: Buffer.from(name),
  });

  async function put(name: string, plain: Uint8Array) {
    const nonce = randomBytes(NONCE_BYTES);
    const sealed = await subtle.encrypt(cipher(name, nonce), key, plain as Uint8Array<ArrayBuffer>);
    await place.put(name, Buffer.concat([nonce, new Uint8Array(sealed)]));
  }

  async function get(name: string): Promise<Buffer> {
    const bad = new BadCopy(`${name} in ${place.name} is missing or damaged.`);
    const stored = await place.get(name).catch((error) => Promise.reject(isLost(error) ? bad : error));
    const sealed = stored.subarray(NONCE_BYTES) as Uint8Array<ArrayBuffer>;
    return subtle.decrypt(cipher(name, stored.subarray(0, NONCE_BYTES)), key, sealed).then(
      (plain) => Buffer.from(plain),
      () => Promise.reject(bad),
    );
  }

  return {
    ...place,
    put,
    get,
    putJson: async (name: string, value: object) => put(name, await promisify(gzip)(JSON.stringify(value))),
    getJson: async (name: string): Promise<unknown> =>
      JSON.parse((await promisify(gunzip)(await get(name))).toString()),
    async *read(prefix: string, size: number): AsyncGenerator<Buffer> {
      for (const { name } of piecesOf(prefix, size)) yield await get(name);
    },
  };
}

/** Resolves to undefined where the copy is bad, and still rejects where the place is out of reach. */
export const unlessBad = <T>(reading: Promise<T>) =>
  reading.catch((error) => (error instanceof BadCopy ? undefined : Promise.reject(error)));
