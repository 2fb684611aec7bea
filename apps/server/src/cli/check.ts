import { eq, inArray, sql } from 'drizzle-orm';
import { LIVE_STATES } from '@sealpost/contract';
import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { checkMail } from '../platform/mail/check';
import type { Context } from '../platform/context';
import { sealedToOtherKey } from '../courier/key-check';
import { awaitsSending, deliveries, deliveryWraps } from '../features/deliveries/tables';
import { openPlace, placeName, testPlace } from '../platform/off-site/place';
import { readFact } from '../platform/operations/facts';
import { heldSince } from '../platform/operations/hold';
import { counted, listed, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { packageRecipients, packages } from '../features/packages/tables';
import { clockProblem } from '../workflows/operations/clock';
import { checkBlobs } from './blobs';
import { fingerprint, isNewVault } from './keys';
import { requireOwnKeys } from './own-vault';
import { readCodeKey } from './parts';
import { requireMailSettingsKept } from './kept-settings';

/** Resolves to what it found in order, or rejects with what is wrong. */
type Check = (context: Context, say: Say) => Promise<string>;

const isLive = inArray(packages.state, LIVE_STATES);

const address: Check = async ({ db, settings }) => {
  await requireMailSettingsKept(db, settings);
  return `links lead to ${settings.publicUrl}`;
};

const database: Check = async ({ settings }) =>
  settings.databaseUrl ? 'PostgreSQL' : `embedded, in ${settings.dataDir}`;

const clock: Check = async (context) => {
  const problem = await clockProblem(context);
  if (problem) throw new Error(problem);
  return `it is ${context.clock.now().toISOString()}`;
};

const mail: Check = ({ settings }) => checkMail(settings);

const bounces: Check = async ({ courier }) => {
  const report = await courier.bounces();
  if (report.status === 'unreachable') throw new Error(`the mailbox cannot be read: ${report.reason}`);
  return {
    read: 'the mailbox was read',
    unset: 'not read, since IMAP_URL is not set',
    no_courier: 'not read, since the courier is away or of an earlier release',
  }[report.status];
};

const backups: Check = async ({ settings }) => {
  if (!placeName(settings)) return 'none go off site, since no place is set';
  await testPlace(await openPlace(settings));
  return `a test file was written to ${placeName(settings)}, read and removed`;
};

const storage: Check = async ({ blobs }) => {
  const [key, written] = [randomUUID(), randomBytes(64)];
  await blobs.append(key, 0, written);
  const read = await buffer(await blobs.read(key, 0, written.length));
  await blobs.remove(key);
  if (!written.equals(read)) throw new Error('a test blob came back changed');
  return 'a test blob was written, read and removed';
};

const keys: Check = async (context) => {
  const { db, settings } = context;
  if (!settings.courierUrl && (await isNewVault(db))) return 'none yet: the first start makes them';
  await requireOwnKeys(db, settings);
  const keyId = await context.courier.keyId();
  if (!keyId && settings.courierUrl)
    throw new Error('the courier does not answer, refuses COURIER_TOKEN, or has no key');
  if (!keyId) throw new Error(`courier.key is missing from ${settings.keysDir}`);
  const known = await readFact(db, 'code_key');
  const codeKey = await readCodeKey(settings);
  if (known && known !== (codeKey && fingerprint(codeKey))) {
    throw new Error(`code.key in ${settings.keysDir} is missing, or is not the one that this vault uses`);
  }
  return `the courier’s key is ${keyId}`;
};

const envelopes: Check = async (context) => {
  const { db } = context;
  const waiting = [
    ...(await db
      .select({
        name: sql<string>`'package ' || ${packages.id}`,
        start: sql<string | null>`left(${packageRecipients.envelope}, 24)`,
      })
      .from(packages)
      .leftJoin(packageRecipients, eq(packageRecipients.packageId, packages.id))
      .where(isLive)),
    ...(await db
      .select({
        name: sql<string>`'delivery ' || ${deliveries.id}`,
        start: sql<string | null>`left(${deliveryWraps.envelope}, 24)`,
      })
      .from(deliveries)
      .leftJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
      .where(awaitsSending)),
  ];
  const keyId = await context.courier.keyId();
  const shut = new Set(waiting.filter(({ start }) => sealedToOtherKey(start, keyId)).map(({ name }) => name));
  if (shut.size > 0) throw new Error(`the courier cannot open those of:${listed([...shut])}`);
  return `${counted(waiting.length, 'envelope')} waiting, none sealed to another key`;
};

const hold: Check = async ({ db }) => {
  if (await heldSince(db)) throw new Error('held since a restore; see “sealpost held”');
  return 'not held';
};

const checks = {
  Settings: address,
  Database: database,
  Clock: clock,
  Mail: mail,
  Bounces: bounces,
  Storage: storage,
  Backups: backups,
  Keys: keys,
  Envelopes: envelopes,
  Blobs: checkBlobs,
  Deliveries: hold,
};

export async function checkVault(context: Context, say: Say): Promise<void> {
  let failed = 0;
  for (const [name, check] of Object.entries(checks)) {
    try {
      say(`ok    ${name}: ${await check(context, say)}`);
    } catch (error) {
      failed++;
      say(`FAIL  ${name}: ${error instanceof Error ? error.message || error.name : error}`);
    }
  }
  if (failed > 0) throw new OperatorError(`${counted(failed, 'check')} failed.`);
}
