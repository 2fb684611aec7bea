// A second reader of docs/file-format.md that shares no code with the first.
import { createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import v1 from '../vectors/v1.json';
import { joinPieces, sealFile, webCryptoAes } from '.';

const bytes = (text) => Buffer.from(text, 'base64url');
const expand = (key, info) => createHmac('sha256', key).update(`sealpost/1/${info}\x01`).digest();

function decrypt(key, nonce, sealed, associated = '') {
  const cipher = createDecipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(associated));
  cipher.setAuthTag(sealed.subarray(-16));
  return Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
}

function openRecord(key, purpose, rowId, text) {
  const sealed = bytes(text);
  expect(sealed[0]).toBe(1);
  return decrypt(
    expand(key, purpose),
    sealed.subarray(1, 13),
    sealed.subarray(13),
    `sealpost/1/${purpose}/${rowId}`,
  );
}

function openFile(itemKey, file) {
  const header = file.subarray(0, 40);
  expect(header.toString('latin1', 0, 8)).toBe('SEALPST\x01');
  const key = Buffer.from(
    hkdfSync('sha256', itemKey, header, `sealpost/1/file/${v1.itemId}/${v1.versionId}`, 32),
  );
  const chunks = [];
  for (let at = 40; at < file.length; at += 262_160) {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(chunks.length, 7);
    nonce[11] = at + 262_160 >= file.length ? 1 : 0;
    chunks.push(decrypt(key, nonce, file.subarray(at, at + 262_160)));
  }
  return Buffer.concat(chunks);
}

test('node:crypto alone gets from a link secret and key card to the letter', () => {
  const secret = expand(bytes(v1.linkSecret), `recipient-secret/${v1.recipientId}`);
  const card = expand(bytes(v1.masterKey), `key-card/${v1.recipientId}`).subarray(0, 16);
  const both = createHmac('sha256', card).update(secret).digest();
  const packageKey = openRecord(both, 'link-package-key', v1.packageId, v1.keyCardWrap);
  const itemKey = openRecord(packageKey, 'packaged-item-key', v1.itemId, v1.packagedItemKey);

  expect(openRecord(secret, 'link-package-key', v1.packageId, v1.linkOnlyWrap)).toEqual(packageKey);
  expect(JSON.parse(openRecord(itemKey, 'item-title', v1.itemId, v1.sealedTitle).toString())).toBe(v1.title);
  expect(openFile(itemKey, bytes(v1.sealedLetter)).toString()).toBe(v1.letter);
});

test.each([0, 1, 262_144, 262_145, 3_000_000])(
  'node:crypto alone opens a new file of %i bytes',
  async (size) => {
    const plain = randomBytes(size);
    const itemKey = randomBytes(32);
    const sealed = await joinPieces(sealFile(webCryptoAes, { ...v1, itemKey }, [plain]));
    expect(openFile(itemKey, Buffer.from(sealed)).equals(plain)).toBe(true);
  },
);
