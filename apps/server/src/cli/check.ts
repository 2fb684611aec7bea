import { eq, gt, inArray, sql } from 'drizzle-orm';
import { LIVE_STATES } from '@sealpost/contract';
import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { checkMail } from '../platform/mail/check';
import { forEachBlob } from '../platform/blobs/for-each-blob';
import type { Context } from '../platform/context';
import { presentCourierKeyId, sealedToOtherKey } from '../courier/key-check';
import { awaitsSending, deliveries, deliveryWraps, snapshotItems } from '../features/deliveries/tables';
import { items, itemVersions } from '../features/items/tables';
import { readFact } from '../platform/operations/facts';
import { heldSince } from '../platform/operations/hold';
import { counted, progress, type Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';
import { packageItems, packageRecipients, packages } from '../features/packages/tables';
import { fingerprint, isNewVault } from './keys';
import { readCodeKey } from './parts';
import { requireAddressKept } from './public-address';

/** Resolves to what it found in order, or rejects with what is wrong. */
type Check = (context: Context, say: Say) => Promise<string>;

const LISTED = 20;
const listed = (names: string[]) =>
  [...names.slice(0, LISTED), ...(names.length > LISTED ? [`and ${names.length - LISTED} more`] : [])]
    .map((name) => `\n        ${name}`)
    .join('');

const isLive = inArray(packages.state, LIVE_STATES);

const address: Check = async ({ db, settings }) => {
  await requireAddressKept(db, settings);
  return `links lead to ${settings.publicUrl}`;
};

const database: Check = async ({ settings }) =>
  settings.databaseUrl ? 'PostgreSQL' : `embedded, in ${settings.dataDir}`;

const mail: Check = ({ settings }) => checkMail(settings);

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
  const keyId = await presentCourierKeyId(context);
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
  const keyId = await presentCourierKeyId(context);
  const shut = new Set(waiting.filter(({ start }) => sealedToOtherKey(start, keyId)).map(({ name }) => name));
  if (shut.size > 0) throw new Error(`the courier cannot open those of:${listed([...shut])}`);
  return `${counted(waiting.length, 'envelope')} waiting, none sealed to another key`;
};

const blobs: Check = async (context, say) => {
  const { db } = context;
  const inLivePackages = db
    .select({ id: items.versionId })
    .from(packageItems)
    .innerJoin(packages, eq(packages.id, packageItems.packageId))
    .innerJoin(items, eq(items.id, packageItems.itemId))
    .where(isLive);
  const inUnsentDeliveries = db
    .select({ id: snapshotItems.versionId })
    .from(deliveries)
    .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
    .innerJoin(snapshotItems, eq(snapshotItems.snapshotId, deliveryWraps.snapshotId))
    .where(awaitsSending);
  const versions = await db
    .select({
      itemId: itemVersions.itemId,
      key: itemVersions.blobKey,
      size: itemVersions.receivedBytes,
      awaited: sql<boolean>`${inArray(itemVersions.id, inLivePackages)} or ${inArray(itemVersions.id, inUnsentDeliveries)}`,
    })
    .from(itemVersions)
    .where(gt(itemVersions.receivedBytes, 0));

  const tell = progress(say);
  const lost: string[] = [];
  let seen = 0;
  await forEachBlob(versions, async ({ itemId, key, size, awaited }) => {
    tell(`Looking for blobs: ${seen++} of ${versions.length}`);
    if ((await context.blobs.size(key)) >= size) return;
    lost[awaited ? 'unshift' : 'push'](
      `${key} of item ${itemId}${awaited ? ', which a pending delivery needs' : ''}`,
    );
  });
  if (lost.length > 0) throw new Error(`missing or cut short:${listed(lost)}`);
  return `${counted(versions.length, 'blob')}, none missing or cut short`;
};

const hold: Check = async ({ db }) => {
  if (await heldSince(db)) throw new Error('held since a restore; see “sealpost held”');
  return 'not held';
};

const checks = {
  Settings: address,
  Database: database,
  Mail: mail,
  Storage: storage,
  Keys: keys,
  Envelopes: envelopes,
  Blobs: blobs,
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
