import {
  CHUNK_BYTES,
  joinPieces,
  newId,
  nobleArgon2id,
  openFile,
  randomKey,
  sealFile,
  webCryptoAes,
} from '@sealpost/sealing';
import { isRunningInExpoGo } from 'expo';
import { randomBytes, webcrypto } from 'node:crypto';
import { platform, platformWithProgress } from './platform';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn(() => false) }));

// On Android its decryption can return more bytes than were sealed.
const phoneAes = platform.aes;

/** The browser's cipher, given Web Crypto only while it picks that up. */
function browserAes(key) {
  const phoneCrypto = globalThis.crypto;
  globalThis.crypto = webcrypto;
  const cipher = webCryptoAes(key);
  globalThis.crypto = phoneCrypto;
  return cipher;
}

const binding = { itemKey: randomKey(), itemId: newId(), versionId: newId() };

describe.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1])('a file of %i bytes', (size) => {
  const plain = randomBytes(size);

  test.each([
    ['on the phone opens in the browser', phoneAes, browserAes],
    ['in the browser opens on the phone', browserAes, phoneAes],
  ])('sealed %s', async (_, sealing, opening) => {
    const sealed = await joinPieces(sealFile(sealing, binding, [plain]));
    const opened = await joinPieces(openFile(opening, binding, [sealed]));
    expect(plain.equals(opened)).toBe(true);
  });
});

test('the phone refuses an altered file', async () => {
  const sealed = await joinPieces(sealFile(phoneAes, binding, [randomBytes(100)]));
  sealed[60] ^= 1;
  await expect(joinPieces(openFile(phoneAes, binding, [sealed]))).rejects.toMatchObject({
    name: 'SealingError',
  });
});

test('keys are random', () => {
  expect(randomKey()).not.toEqual(randomKey());
});

test('a phone build and Expo Go derive the same key, and Expo Go reports progress', async () => {
  const input = [randomKey(), randomKey(), { memoryKiB: 256, iterations: 3, parallelism: 1 }];
  const onProgress = jest.fn();
  const expected = await nobleArgon2id(...input);

  expect(await platformWithProgress(onProgress).argon2id(...input)).toEqual(expected);
  expect(onProgress).not.toHaveBeenCalled();

  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(await platformWithProgress(onProgress).argon2id(...input)).toEqual(expected);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
