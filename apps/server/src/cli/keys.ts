import { like } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { users } from '../features/accounts/tables';
import type { Database } from '../platform/context';
import { courierKeyPath, createCourierKey } from '../courier/key-file';
import { readFact, writeFact } from '../platform/operations/facts';
import { serverFacts } from '../platform/operations/tables';
import type { Settings } from '../platform/settings';
import { createCodeKey, readCodeKey } from './parts';

export const backUpKeysAdvice = ({ keysDir }: Settings) =>
  `Keep a copy of ${keysDir}, apart from the data and its backups. Without the courier’s key, no scheduled delivery can be sent.`;

export const fingerprint = (key: Uint8Array) => createHash('sha256').update(key).digest('hex').slice(0, 16);

export const isNewVault = async (db: Database) =>
  !(await readFact(db, 'courier_key_made')) && (await db.$count(users)) === 0;

/** A new key over old data would look healthy while every stored envelope stayed shut, so only a new vault gets one. */
export async function prepareCourierKey(db: Database, settings: Settings): Promise<string[]> {
  const isNew = await isNewVault(db);
  const isMissing = !settings.courierUrl && !existsSync(courierKeyPath(settings));
  if (isMissing && isNew) await createCourierKey(settings);
  if (isNew) await writeFact(db, 'courier_key_made', 'yes');
  if (!isMissing) return [];
  if (isNew) return [`Made the courier’s key. ${backUpKeysAdvice(settings)}`];
  return [
    `The courier’s key is missing, so deliveries are held. Put it back at ${courierKeyPath(settings)} and restart.`,
  ];
}

const rememberCodeKey = (db: Database, print: string) => writeFact(db, `code_key:${print}`, print);

/** The fingerprints of every code key that this vault has had. */
export async function knownCodeKeys(db: Database): Promise<string[]> {
  const facts = await db.select().from(serverFacts).where(like(serverFacts.name, 'code_key%'));
  return facts.map(({ value }) => value);
}

/** Owners must be able to sign in whatever was lost, so a missing code key is replaced, and the loss reported. */
export async function prepareCodeKey(
  db: Database,
  settings: Settings,
): Promise<{ codeKey: Uint8Array; notes: string[] }> {
  const codeKey = await readCodeKey(settings);
  if (!codeKey) {
    const made = randomBytes(32);
    // The database learns of a key before its file exists, so no crash or second process finds a key that looks foreign.
    await rememberCodeKey(db, fingerprint(made));
    await createCodeKey(settings, made);
    return prepareCodeKey(db, settings);
  }
  const known = await readFact(db, 'code_key');
  if (known === fingerprint(codeKey)) return { codeKey, notes: [] };
  if (known) await rememberCodeKey(db, known);
  await writeFact(db, 'code_key', fingerprint(codeKey));
  const changed = `code.key in ${settings.keysDir} is not the one last used with this database. Codes and stop links already mailed no longer work, and all processes need the same file.`;
  return { codeKey, notes: known ? [changed] : [] };
}
