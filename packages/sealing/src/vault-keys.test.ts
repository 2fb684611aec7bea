import { hashRaw } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import {
  createVaultKeys,
  KDF_PARAMS,
  newId,
  normalisePassphrase,
  openWithPassphrase,
  openWithRecoveryWords,
  webCryptoAes,
  wrapUnderPassphrase,
} from '.';
import v1 from '../vectors/v1.json';

const platform = {
  aes: webCryptoAes,
  argon2id: (password, salt, { memoryKiB, iterations, parallelism }) =>
    hashRaw(password, { salt, memoryCost: memoryKiB, timeCost: iterations, parallelism }),
};
const accountId = newId();
const passphrase = `Zoé's "secret" door`;
const { masterKey, recoveryWords: words, stored } = await createVaultKeys(platform, accountId, passphrase);
const unlock = (typed, changed = {}) =>
  openWithPassphrase(platform, accountId, { ...stored, ...changed }, typed);
const recover = (typed) => openWithRecoveryWords(accountId, stored, typed);

test('a second Argon2id implementation opens the frozen vault', async () => {
  const opened = await openWithPassphrase(platform, v1.accountId, v1.stored, v1.passphrase);
  expect(Buffer.from(opened).toString('base64url')).toBe(v1.masterKey);
});

test.each([
  ['a decomposed accent', passphrase.normalize('NFD')],
  ["a phone's curly quotes", 'Zoé’s “secret” door'],
  ['German quotes', 'Zoé’s „secret“ door'],
  ['the space that autocomplete adds', `${passphrase} `],
  ['a non-breaking space', passphrase.replace(' ', '\u00a0')],
])('the passphrase unlocks when typed with %s', async (_, typed) => {
  expect(await unlock(typed)).toEqual(masterKey);
});

test("a phone's long dash is the two hyphens that were typed", () => {
  expect(normalisePassphrase('one—two…')).toBe('one--two...');
});

test('another passphrase is refused, and so is a short new one', async () => {
  await expect(unlock(passphrase.toLowerCase())).rejects.toMatchObject({ fault: 'wrong-passphrase' });
  await expect(createVaultKeys(platform, accountId, '🎂'.repeat(11))).rejects.toThrow('at least 12');
});

test('after a change only the new passphrase unlocks', async () => {
  const changed = await wrapUnderPassphrase(platform, accountId, masterKey, 'a different door');
  expect(await unlock('a different door', changed)).toEqual(masterKey);
  await expect(unlock(passphrase, changed)).rejects.toMatchObject({ fault: 'wrong-passphrase' });
});

test.each([
  { memoryKiB: 8 },
  { iterations: 1 },
  { memoryKiB: 2 ** 30 },
  { iterations: 1e6 },
  { parallelism: 0 },
])('the server cannot impose %o', async (params) => {
  const unlocking = unlock(passphrase, { kdfParams: { ...KDF_PARAMS, ...params } });
  await expect(unlocking).rejects.toMatchObject({ fault: 'unsafe-parameters' });
});

const numbered = words.map((word, at) => `${at + 1}. ${word}`);

test.each([
  [
    'a list numbered in Arabic',
    words.map((word, at) => `${(at + 1).toLocaleString('ar-EG')}. ${word}`).join('\n'),
  ],
  ['a numbered list', numbered.join('\n')],
  ['commas and a trailing space', `${words.join(', ')} `],
  ['capitals', words.join(' ').toUpperCase()],
  [
    'two columns',
    numbered
      .slice(0, 12)
      .map((left, at) => `${left}\t${numbered[at + 12]}`)
      .join('\r\n'),
  ],
  ['a heading and a date', `My 24 recovery words, 6 January\n${numbered.join('\n')}`],
])('recovery words are accepted with %s', (_, typed) => {
  expect(recover(typed)).toEqual(masterKey);
});

test('mistakes in recovery words are named', () => {
  expect(() => recover(words.with(6, 'aplpe').join(' '))).toThrow('Word 7 ');
  expect(() => recover(numbered.with(6, '7. aplpe').join(' '))).toThrow('Word 7 ');
  expect(() => recover(words.slice(1).join(' '))).toThrow('There should be 24 words, and this has 23.');
  expect(() => recover('abandon '.repeat(24))).toThrow('wrong or out of order');
  expect(() => recover(v1.recoveryWords)).toThrow('not the recovery key for this vault');
});
