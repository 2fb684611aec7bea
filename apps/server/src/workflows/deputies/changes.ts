// A deputy's change of address, from the asking to the day on which deliveries follow it.
import { Refusal } from '@sealpost/contract';
import { CHANGE_WAIT_DAYS, type ProvedChange, serialAfter } from '@sealpost/contract/deputies';
import { and, eq, lte, min, ne } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { toEachMailbox } from '../../features/accounts/mailboxes';
import { notifyOwner } from '../../features/accounts/notices';
import { lockOwner, withOwner } from '../../features/accounts/owner-lock';
import { beginMailings } from '../../features/deliveries/history';
import { isUnsent } from '../../features/deliveries/link-mail';
import { mailAgain } from '../../features/deliveries/reissue';
import { deliveries, deliveryWraps, isSealedSince, isSend } from '../../features/deliveries/tables';
import { changeMail, handedOverMail } from '../../features/deputies/notices';
import { type Arrangements, arrangementsOf, provedPart } from '../../features/deputies/rows';
import { addressChanges, deputies, type StoredChange, wards } from '../../features/deputies/tables';
import { afterDay } from '../../features/deputies/waits';
import { isOwnerGone } from '../../features/verification/reports';
import type { Context, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import type { Duty } from '../../platform/feature';
import type { Reader } from '../../platform/mail/readers';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { endChanges, followDeputies } from './appointments';
import { mailDeputies } from './mail';

/** Each one alarms the owner and the other deputy. Stopping one is never limited. */
const CHANGES_A_DAY = 5;

/** The caller holds the owner's lock. */
export async function askForChange(
  context: Context,
  tx: Transaction,
  { ownerId, address }: Reader,
  asked: ProvedChange & { deputyId: string },
): Promise<void> {
  const { subjectId, deputyId, counter } = asked;
  const all = await arrangementsOf(tx, ownerId);
  const deputy = all.deputiesAt(address).find(({ id }) => id === deputyId);
  const subject =
    subjectId === deputyId ? deputy : all.wardsOf(deputyId).find((one) => one.personId === subjectId);
  if (!deputy || !subject) throw new Refusal('not_found');
  const underWay = all.underWay(subjectId);
  if (underWay?.proof === asked.proof) return;
  if (underWay) throw new Refusal('stale', {}, 'Another change is already under way. Stop that one first.');
  const latest = serialAfter(subject.counter, context.clock.now());
  if (asked.epoch !== subject.epoch || counter <= subject.counter || counter > latest)
    throw new Refusal(
      'stale',
      {},
      'This has changed since the page was opened. Please reload it and try again.',
    );
  if (subject === deputy && asked.address === address)
    throw new Refusal('invalid_request', {}, 'That is the address that we already write to.');
  if ((await countUse(context, `address-changes:${subjectId}:${deputyId}`, DAY, tx)).count > CHANGES_A_DAY)
    throw new Refusal(
      'rate_limited',
      {},
      'You have asked for many changes today. Please try again tomorrow.',
    );

  const changeId = randomUUID();
  const watchers = all.watchersOf(asked);
  const mailboxes = (await isOwnerGone(tx, ownerId)) ? [] : await toEachMailbox(tx, [{ ownerId, changeId }]);
  await tx.insert(addressChanges).values({
    ...asked,
    id: changeId,
    ownerId,
    stage: 'waiting',
    awaited: uniq([...mailboxes.map(({ mailbox }) => mailbox), ...watchers.map((one) => one.address)]),
    daysLeft: CHANGE_WAIT_DAYS,
  });
  if (subject === deputy) await tx.update(deputies).set({ counter }).where(eq(deputies.id, deputyId));
  else await tx.update(wards).set({ counter }).where(eq(wards.personId, subjectId));
  await changeMail.queue(context, tx, mailboxes);
  await mailDeputies(context, tx, watchers, { kind: 'change', changeId });
  if (mailboxes.length > 0) await notifyOwner(context, tx, { ownerId, kind: 'address_change' });
}

/** It takes place under the owner's lock, so it comes wholly before the change takes effect or is refused. */
export async function stopChange(context: Context, tx: Transaction, ownerId: string, changeId: string) {
  const [ended] = await endChanges(context, tx, ownerId, eq(addressChanges.id, changeId));
  if (!ended) throw new Refusal('not_found', {}, 'That change has already been stopped.');
  if (ended.stage === 'done') throw new Refusal('stale', {}, 'That change has already taken effect.');
  await followDeputies(context, tx, ownerId);
}

export const stopChangeAsOwner = (context: Context, ownerId: string, changeId: string) =>
  withOwner(context, ownerId, (tx) => stopChange(context, tx, ownerId, changeId));

async function markDone(context: Context, tx: Transaction, { id, subjectId }: StoredChange): Promise<void> {
  await tx
    .delete(addressChanges)
    .where(and(eq(addressChanges.subjectId, subjectId), ne(addressChanges.id, id)));
  await tx
    .update(addressChanges)
    .set({ stage: 'done', daysLeft: 0, nextStepAt: null, doneAt: context.clock.now() })
    .where(eq(addressChanges.id, id));
}

/**
 * What never opened goes to the new address by itself. What did open is not sent again, but its codes and renewals
 * follow, so the old mailbox opens nothing more.
 */
async function moveDeliveries(context: Context, tx: Transaction, change: StoredChange, all: Arrangements) {
  const ward = all.wardsOf(change.deputyId).find(({ personId }) => personId === change.subjectId);
  if (!ward) throw new Error(`Change ${change.id} has no ward.`);
  const moved = await tx
    .update(deliveries)
    .set({ address: change.address })
    .where(
      and(
        eq(deliveries.recipientId, ward.personId),
        isSend,
        ne(deliveries.status, 'revoked'),
        isSealedSince(ward.namedAt),
      ),
    )
    .returning();
  await tx
    .update(deliveryWraps)
    .set({ change: provedPart(change) })
    .where(among(deliveryWraps.id, moved));
  const unopened = moved.filter((row) => row.openedAt === null || isUnsent(row));
  await mailAgain(context, tx, unopened, 'delivery');
  await beginMailings(tx, unopened, { cause: 'new_address', at: context.clock.now() });
}

/** A mistyped address would lose the role for good, so it moves only when someone there accepts it. */
async function offerRole(context: Context, tx: Transaction, change: StoredChange): Promise<void> {
  await tx
    .update(addressChanges)
    .set({ stage: 'offered', daysLeft: 0, nextStepAt: null, doneAt: context.clock.now() })
    .where(eq(addressChanges.id, change.id));
  await followDeputies(context, tx, change.ownerId);
  await mailDeputies(context, tx, [change], { kind: 'offered', changeId: change.id });
}

/** The caller holds the owner's lock. */
export async function takeOverRole(
  context: Context,
  tx: Transaction,
  { ownerId, address }: Reader,
  changeId: string,
) {
  const all = await arrangementsOf(tx, ownerId);
  const change = all.changes.find(({ id }) => id === changeId);
  const deputy = all.deputies.find(({ id }) => id === change?.subjectId);
  if (!deputy || change?.address !== address || change.stage === 'waiting')
    throw new Refusal('not_found', {}, 'This is no longer asked of you.');
  if (change.stage === 'done') return;
  await markDone(context, tx, change);
  await tx
    .update(deputies)
    .set({ address, isHandedOver: deputy.isHandedOver || change.forAnother })
    .where(eq(deputies.id, deputy.id));
  await followDeputies(context, tx, ownerId);
  await handedOverMail.queue(context, tx, [{ ownerId, from: deputy.address, to: address }]);
}

async function step(context: Context, tx: Transaction, { id, ownerId }: StoredChange): Promise<void> {
  await context.clock.hold(tx);
  await lockOwner(tx, ownerId);
  const now = context.clock.now();
  // Read again under the lock: a stop or another server may have come first.
  const all = await arrangementsOf(tx, ownerId);
  const change = all.changes.find((one) => one.id === id);
  if (!change?.nextStepAt || change.nextStepAt > now) return;
  const wait = afterDay(change, now);
  if (wait.daysLeft > 0) {
    await tx.update(addressChanges).set(wait).where(eq(addressChanges.id, id));
  } else if (change.subjectId === change.deputyId) {
    await offerRole(context, tx, change);
  } else {
    await markDone(context, tx, change);
    await moveDeliveries(context, tx, change, all);
  }
}

export const stepChanges: Duty = {
  name: 'step-address-changes',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(addressChanges.nextStepAt) }).from(addressChanges);
    return row?.at ?? null;
  },
  async run(context) {
    const { db, clock } = context;
    const due = await db
      .select()
      .from(addressChanges)
      .where(lte(addressChanges.nextStepAt, clock.now()))
      .limit(100);
    for (const change of due) await db.transaction((tx) => step(context, tx, change));
  },
};
