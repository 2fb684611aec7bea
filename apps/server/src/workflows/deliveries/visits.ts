// What a recipient can do with a link.
import { type LinkContents, type LinkSummary, Refusal } from '@sealpost/contract';
import { and, eq, sql } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { among, idArray } from '../../platform/database/many-rows';
import { requestCode } from '../../features/accounts/codes';
import { exchangeCode, requirePass } from '../../features/accounts/passes';
import { hashToken } from '../../platform/tokens';
import type { Context, Database, Transaction } from '../../platform/context';
import type { BlobReply } from '../../platform/http/blob-reply';
import { items } from '../../features/items/tables';
import { maskedAddress } from '../../platform/mail/masked-address';
import { heldSince } from '../../platform/operations/hold';
import { HOUR, later } from '../../platform/time';
import { isDeathConfirmed } from '../../features/verification/reports';
import { expiryOfLinkSent } from '../../features/deliveries/link-mail';
import { mailAgain } from '../../features/deliveries/reissue';
import { selectSnapshotItems, selectWhole } from '../../features/deliveries/snapshots';
import { deliveries, links, snapshotItems } from '../../features/deliveries/tables';

const invalid = (canRenew = false) => new Refusal('link_invalid', { canRenew });

async function findLink(db: Database, token: string, now: Date) {
  const [link] = await db
    .select()
    .from(links)
    .where(eq(links.tokenHash, hashToken(token)));
  const [whole] = link ? await selectWhole(db, eq(deliveries.id, link.deliveryId)) : [];
  if (!link || !whole || whole.delivery.status === 'revoked') throw invalid();
  const { delivery } = whole;
  // A mail can arrive before its sending is written down, or although it seemed to fail.
  const sentAt = delivery.sentAt ?? link.createdAt;
  const expiresAt = delivery.expiresAt ?? expiryOfLinkSent(sentAt);
  const isLive = link.round === delivery.round && now < expiresAt;
  return { ...whole, sentAt, expiresAt, isLive, subject: `link:${delivery.id}:${link.round}` };
}

type Link = Awaited<ReturnType<typeof findLink>>;

const itemsBehind = (db: Database, { snapshot }: Link, itemIds?: string[]) =>
  selectSnapshotItems(
    db,
    and(eq(snapshotItems.snapshotId, snapshot.id), itemIds && among(items.id, itemIds)),
  );

/** A dead owner cannot resend, and nobody should lose what they never got. */
async function isRenewable(db: Database, link: Link, now: Date): Promise<boolean> {
  const { occurrence, status, fetchedItemIds, ownerId } = link.delivery;
  const newerLinkInUse = status === 'opened' && now < link.expiresAt;
  if (occurrence === null || newerLinkInUse) return false;
  const fetched = new Set(fetchedItemIds);
  return (await itemsBehind(db, link)).some(({ id }) => !fetched.has(id)) || isDeathConfirmed(db, ownerId);
}

async function liveLink({ db, clock }: Context, token: string): Promise<Link> {
  const link = await findLink(db, token, clock.now());
  if (!link.isLive) throw invalid(await isRenewable(db, link, clock.now()));
  return link;
}

async function openedLink(context: Context, token: string, pass: string): Promise<Link> {
  const link = await liveLink(context, token);
  await requirePass(context, link.subject, pass);
  return link;
}

/** Reads the link again under its owner's lock, as a revoke or a resend may have come in between. */
function withLink(
  context: Context,
  token: string,
  { delivery }: Link,
  change: (tx: Transaction, link: Link, now: Date) => Promise<void>,
) {
  return context.db.transaction(async (tx) => {
    await lockOwner(tx, delivery.ownerId);
    const now = context.clock.now();
    await change(tx, await findLink(tx, token, now), now);
  });
}

export async function summariseLink(context: Context, token: string): Promise<LinkSummary> {
  const { delivery, wraps, snapshot, recipient, senderName, expiresAt } = await liveLink(context, token);
  return {
    senderName,
    packageId: delivery.packageId,
    recipientId: recipient.id,
    encName: wraps.encName,
    maskedAddress: maskedAddress(delivery.address),
    keyCard: wraps.keyCards,
    isPreview: delivery.occurrence === null,
    preparedAt: snapshot.preparedAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function requestLinkCode(context: Context, token: string): Promise<void> {
  const { subject, delivery } = await liveLink(context, token);
  // The link may have been revoked since the backup that this vault was restored from.
  if (await heldSince(context.db))
    throw new Refusal('unavailable', {}, 'This server is being restored. Please try your link again later.');
  await requestCode(context, { subject, address: delivery.address, ownerId: delivery.ownerId });
}

export async function enterLinkCode(
  context: Context,
  token: string,
  code: string,
): Promise<{ pass: string }> {
  const link = await liveLink(context, token);
  const granted = await exchangeCode(context, link.subject, code);
  await withLink(context, token, link, async (tx, { isLive, delivery, sentAt, expiresAt }, now) => {
    if (!isLive) throw invalid();
    await tx
      .update(deliveries)
      .set({ status: 'opened', failReason: null, sentAt, expiresAt, openedAt: delivery.openedAt ?? now })
      .where(eq(deliveries.id, delivery.id));
  });
  return granted;
}

export async function linkContents(context: Context, token: string, pass: string): Promise<LinkContents> {
  const link = await openedLink(context, token, pass);
  return {
    wrappedPackageKey: link.wraps.wrappedPackageKey,
    encNote: link.snapshot.encNote,
    items: (await itemsBehind(context.db, link)).map(({ version, ...item }) => ({
      ...item,
      versionId: version.id,
      sizeBytes: version.sizeBytes,
      encMeta: version.encMeta,
    })),
  };
}

export async function linkBlob(
  context: Context,
  token: string,
  pass: string,
  itemId: string,
): Promise<BlobReply> {
  const link = await openedLink(context, token, pass);
  const [item] = await itemsBehind(context.db, link, [itemId]);
  if (!item) throw new Refusal('not_found');
  return item.version;
}

/** Only the page can tell that an item was had: bytes that left the server may be a glimpse, or never reach a disk. */
export async function confirmReceipt(context: Context, token: string, pass: string, itemIds: string[]) {
  const link = await openedLink(context, token, pass);
  const received = await itemsBehind(context.db, link, itemIds);
  const added = idArray(received.map(({ id }) => id));
  await context.db
    .update(deliveries)
    .set({ fetchedItemIds: sql`array(select distinct unnest(${deliveries.fetchedItemIds} || ${added}))` })
    .where(and(eq(deliveries.id, link.delivery.id), eq(deliveries.round, link.delivery.round)));
}

export async function renewLink(context: Context, token: string): Promise<void> {
  const found = await findLink(context.db, token, context.clock.now());
  await withLink(context, token, found, async (tx, link, now) => {
    if (link.isLive) return;
    if (!(await isRenewable(tx, link, now))) throw invalid();
    // Asking twice sends once, so whoever holds an old link cannot flood the mailbox.
    const { id, status, sentAt } = link.delivery;
    const justSent = sentAt !== null && now < later(sentAt, HOUR);
    if (status !== 'pending' && !justSent) await mailAgain(context, tx, [{ id }], 'renewal');
  });
}
