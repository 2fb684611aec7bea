// What a recipient can do with a link.
import {
  type LinkContents,
  type LinkSummary,
  Refusal,
  type Renewal,
  RENEWAL_WAIT_DAYS,
} from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { lockOwner } from '../../features/accounts/owner-lock';
import { among } from '../../platform/database/many-rows';
import { requestCode } from '../../features/accounts/codes';
import { exchangeCode, requirePass } from '../../features/accounts/passes';
import { hashToken } from '../../platform/tokens';
import type { Context, Database, Transaction } from '../../platform/context';
import type { BlobReply } from '../../platform/http/blob-reply';
import { items } from '../../features/items/tables';
import { thumbnailOf } from '../../features/items/thumbnails';
import { maskedAddress } from '../../platform/mail/masked-address';
import { heldSince } from '../../platform/operations/hold';
import { DAY, HOUR, later } from '../../platform/time';
import { isOwnerGone } from '../../features/verification/reports';
import { mayHaveBeenRead, recordEvents } from '../../features/deliveries/history';
import { expiryOfLinkSent, firstReminderAt, STUCK_AFTER_MS } from '../../features/deliveries/link-mail';
import { tellOfRenewal } from './link-notices';
import { mailAgain } from '../../features/deliveries/reissue';
import { selectSnapshotItems, selectWhole } from '../../features/deliveries/snapshots';
import { checkStuck } from './stuck';
import { deliveries, links, snapshotItems } from '../../features/deliveries/tables';

const invalid = () => new Refusal('link_invalid', { canRenew: false });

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

/** The owner has a say only over a second look at what may have been read, and only while they are there to have it. */
async function needsOwner(db: Database, { delivery, expiresAt }: Link, now: Date): Promise<boolean> {
  const { id, codeEnteredAt, ownerId } = delivery;
  // A renewal has been granted, and its mail may have been lost.
  const isGranted = codeEnteredAt === null && (delivery.expiresAt === null || now < expiresAt);
  return !isGranted && (await mayHaveBeenRead(db, id)) && !(await isOwnerGone(db, ownerId));
}

async function liveLink({ db, clock }: Context, token: string): Promise<Link> {
  const link = await findLink(db, token, clock.now());
  if (link.isLive) return link;
  const { occurrence, renewsAt } = link.delivery;
  if (occurrence === null) throw invalid();
  const asksSender = await needsOwner(db, link, clock.now());
  const awaited = asksSender ? renewsAt?.toISOString() : undefined;
  throw new Refusal('link_invalid', { canRenew: true, asksSender, renewsAt: awaited });
}

async function openedLink(context: Context, token: string, pass: string): Promise<Link> {
  const link = await liveLink(context, token);
  await requirePass(context, link.subject, pass);
  return link;
}

/** Reads the link again under its owner's lock, as a revoke or a resend may have come in between. */
function withLink<Result>(
  context: Context,
  token: string,
  { delivery }: Link,
  change: (tx: Transaction, link: Link, now: Date) => Promise<Result>,
) {
  return context.db.transaction(async (tx) => {
    await context.clock.hold(tx);
    await lockOwner(tx, delivery.ownerId);
    const now = context.clock.now();
    return change(tx, await findLink(tx, token, now), now);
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
    await recordEvents(tx, now, [{ ...delivery, kind: 'code_entered' }]);
    if (delivery.codeEnteredAt) return;
    // The mail has arrived, whatever its mail server said.
    const followUpAt = delivery.followUpAt ?? firstReminderAt(sentAt);
    await tx
      .update(deliveries)
      .set({ status: 'sent', failReason: null, sentAt, expiresAt, followUpAt, codeEnteredAt: now })
      .where(eq(deliveries.id, delivery.id));
    const { id, ownerId, round, occurrence } = delivery;
    if (occurrence !== null)
      await context.jobs.add(tx, checkStuck, [{ id, ownerId, round }], later(now, STUCK_AFTER_MS));
  });
  return granted;
}

/** Only the recipient's browser can tell that the package has been decrypted. */
export async function markOpened(context: Context, token: string, pass: string): Promise<void> {
  await withLink(
    context,
    token,
    await openedLink(context, token, pass),
    async (tx, { isLive, delivery }, now) => {
      if (!isLive) throw invalid();
      await recordEvents(tx, now, [{ ...delivery, kind: 'opened' }]);
      await tx
        .update(deliveries)
        .set({ status: 'opened', openedAt: delivery.openedAt ?? now })
        .where(eq(deliveries.id, delivery.id));
    },
  );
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
      storedAt: version.touchedAt.toISOString(),
    })),
  };
}

async function linkItem(context: Context, token: string, pass: string, itemId: string) {
  const link = await openedLink(context, token, pass);
  const [item] = await itemsBehind(context.db, link, [itemId]);
  if (!item) throw new Refusal('not_found');
  return { ...item, ownerId: link.delivery.ownerId };
}

export const linkBlob = async (
  context: Context,
  token: string,
  pass: string,
  itemId: string,
): Promise<BlobReply> => (await linkItem(context, token, pass, itemId)).version;

export async function linkThumbnail(context: Context, token: string, pass: string, itemId: string) {
  const { ownerId } = await linkItem(context, token, pass, itemId);
  return thumbnailOf(context.db, ownerId, itemId);
}

/** Asking twice sends once, so whoever holds an old link can flood neither the recipient nor the owner. */
export async function renewLink(context: Context, token: string): Promise<Renewal> {
  const found = await findLink(context.db, token, context.clock.now());
  return withLink(context, token, found, async (tx, link, now) => {
    const { delivery } = link;
    const { id, status, sentAt, occurrence } = delivery;
    if (link.isLive) return { renewsAt: null };
    if (occurrence === null) throw invalid();
    if (await needsOwner(tx, link, now)) {
      const renewsAt = delivery.renewsAt ?? later(now, RENEWAL_WAIT_DAYS * DAY);
      await tx.update(deliveries).set({ renewsAt, followUpAt: renewsAt }).where(eq(deliveries.id, id));
      if (!delivery.renewsAt) {
        await recordEvents(tx, now, [{ ...delivery, kind: 'renewal_asked' }]);
        await tellOfRenewal(context, tx, delivery);
      }
      return { renewsAt: renewsAt.toISOString() };
    }
    const justSent = sentAt !== null && now < later(sentAt, HOUR);
    if (status !== 'pending' && !justSent) await mailAgain(context, tx, [{ id }], 'renewal');
    return { renewsAt: null };
  });
}
