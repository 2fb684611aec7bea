// The backup key is 160 random bits, written as people can copy them from paper: Crockford's base 32, in fours.
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFileOnce, unlessMissing } from '../disk';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const inFours = (characters: string) => characters.replace(/.{4}(?=.)/g, '$&-');

export const newBackupKey = () =>
  inFours(Array.from(randomBytes(32), (byte) => ALPHABET[byte % 32]).join(''));

/** Its one spelling. Case, spaces and the letters that look like 0 and 1 make no difference. */
export function parseBackupKey(typed: string): string {
  const characters = typed
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  if (!new RegExp(`^[${ALPHABET}]{32}$`).test(characters))
    throw new OperatorError('A backup key is 8 groups of 4 letters and digits.');
  return inFours(characters);
}

export const backupKeyPath = ({ keysDir }: Settings) => join(keysDir, 'backup.key');

export async function readBackupKey(settings: Settings): Promise<string | undefined> {
  const text = await unlessMissing(readFile(backupKeyPath(settings), 'utf8'));
  return text === undefined ? undefined : parseBackupKey(text);
}

/** Never replaces a key. */
export const storeBackupKey = (settings: Settings, key: string) =>
  createFileOnce(backupKeyPath(settings), `${key}\n`);
