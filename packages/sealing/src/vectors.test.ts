// The vectors are frozen: if one of these fails, people's stored data no longer opens. Fix the code.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import * as sealing from '.';
import v1 from '../vectors/v1.json';
import { loadCourierKey } from './envelopes';

const { keyFromText: bytes, keyToText: text } = sealing;
const masterKey = bytes(v1.masterKey);
const binding = { itemKey: bytes(v1.itemKey), itemId: v1.itemId, versionId: v1.versionId };
const open = (sealed, aes = sealing.webCryptoAes) =>
  sealing.joinPieces(sealing.openFile(aes, binding, [sealed]));

test('a version 1 vault opens by passphrase and by recovery words', async () => {
  const platform = { aes: sealing.webCryptoAes, argon2id: sealing.nobleArgon2id };
  expect(sealing.normalisePassphrase(v1.passphrase)).toBe(v1.normalisedPassphrase);
  expect(await sealing.openWithPassphrase(platform, v1.accountId, v1.stored, v1.passphrase)).toEqual(
    masterKey,
  );
  expect(sealing.openWithRecoveryWords(v1.accountId, v1.stored, v1.recoveryWords)).toEqual(masterKey);
  expect(sealing.showRecoveryWords(v1.accountId, v1.stored, masterKey).join(' ')).toBe(v1.recoveryWords);
  expect(sealing.keyProof(masterKey)).toBe(v1.keyProof);
});

test('version 1 wraps and records open', () => {
  expect(text(sealing.unwrapKey(masterKey, 'item-key', v1.itemId, v1.wrappedItemKey))).toBe(v1.itemKey);
  const title = sealing.openRecord(binding.itemKey, 'item-title', v1.itemId, v1.sealedTitle, {
    parse: String,
  });
  expect(title).toBe(v1.title);
});

test('a version 1 link and key card open their package', () => {
  const secret = sealing.recipientSecret(bytes(v1.linkSecret), v1.recipientId);
  const card = sealing.parseKeyCard(v1.keyCardWords);
  expect(sealing.toFragment(secret)).toBe(v1.fragment);
  expect(sealing.keyCardWords(masterKey, v1.recipientId).join(' ')).toBe(v1.keyCardWords);
  expect(sealing.openLinkName(secret, v1.packageId, v1.sealedLinkName)).toEqual({ name: v1.packageName });
  expect(text(sealing.unwrapPackageKey(secret, v1.packageId, v1.linkOnlyWrap))).toBe(v1.packageKey);
  expect(text(sealing.unwrapPackageKey(secret, v1.packageId, v1.keyCardWrap, card))).toBe(v1.packageKey);
});

test('a version 1 envelope opens', async () => {
  const courier = await loadCourierKey(v1.courierKey);
  expect(courier.keyId).toBe(v1.courierKeyId);
  expect(await courier.open(v1, v1.envelope)).toEqual(v1.envelopeContent);
});

test.each(['webCryptoAes', 'nobleAes'])('version 1 files open with %s', async (name) => {
  const twoChunks = readFileSync(new URL('../vectors/v1-two-chunks.sealed', import.meta.url));
  const plain = await open(twoChunks, sealing[name]);
  expect(plain.length).toBe(sealing.CHUNK_BYTES + 1);
  expect(plain.every((byte, at) => byte === at % 251)).toBe(true);
  expect(new TextDecoder().decode(await open(bytes(v1.sealedLetter), sealing[name]))).toBe(v1.letter);
  expect(await open(bytes(v1.sealedEmptyFile), sealing[name])).toHaveLength(0);
});
