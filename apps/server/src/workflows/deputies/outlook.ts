// What a deputy may know of their wards' deliveries. The page and the mail both go by this.
import { changePackage, LIVE_STATES } from '@sealpost/contract';
import type { WardView } from '@sealpost/contract/deputies';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { minBy } from 'es-toolkit';
import { deliveries, isSealedSince, isSend, type StoredDelivery } from '../../features/deliveries/tables';
import type { Arrangements } from '../../features/deputies/rows';
import type { StoredWard } from '../../features/deputies/tables';
import { type WholePackage, withContents } from '../../features/packages/contents';
import { birthDatesFor, scheduled } from '../../features/packages/schedule';
import { packageRecipients, packages } from '../../features/packages/tables';
import { addressesOf, storedPeople } from '../../features/people/rows';
import type { Person } from '../../features/people/tables';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';

/** A planned repeat skips its empty occasions, so the next that is due need not be the next that sends. */
const OCCASIONS_LOOKED_AT = 60;

const TROUBLE_OF = { failed: 'failed', sent: 'unopened', expired: 'expired' } as const;

async function nextSendOf(db: Database, planned: WholePackage): Promise<Date | null> {
  const birthDates = await birthDatesFor(db, [planned]);
  for (let row = planned, looks = 0; row.nextDueAt && looks < OCCASIONS_LOOKED_AT; looks++) {
    const { after, sentItemIds } = changePackage(row, { kind: 'time' }, birthDates, row.nextDueAt);
    if (sentItemIds?.length) return row.nextDueAt;
    row = { ...after, ...scheduled(after, birthDates, row.nextDueAt) };
  }
  return null;
}

/** The owner's people who are, or may be, the deputy at this address. */
function selvesAt(address: string, everyone: Person[], all: Arrangements): string[] {
  const held = all.deputiesAt(address);
  const named = held.filter(({ isHandedOver }) => !isHandedOver);
  // A ward may share the address of the deputy whom the owner chose. A successor may be the ward, grown up.
  const others = named.flatMap(({ id }) => all.wardsOf(id).map(({ personId }) => personId));
  const there = everyone.filter(({ id, email }) => {
    const moved = all.done(id);
    return !others.includes(id) && (email === address || (moved?.address === address && !moved.forAnother));
  });
  return [...named.map(({ personId }) => personId), ...there.map(({ id }) => id)];
}

export interface WardOutlook extends Pick<
  WardView,
  'address' | 'inCare' | 'timeZone' | 'hasUndated' | 'troubles'
> {
  ward: StoredWard;
  nextDueAt: Date | null;
  /** The next send of each package that has one. */
  dueTimes: Date[];
}

const troubleOf = ({ id, status, sentAt, createdAt }: StoredDelivery) =>
  status in TROUBLE_OF
    ? {
        deliveryId: id,
        kind: TROUBLE_OF[status as keyof typeof TROUBLE_OF],
        since: (sentAt ?? createdAt).toISOString(),
      }
    : [];

/** The wards of the deputy at an address, leaving out every package of which that deputy is a recipient. */
export async function outlookAt(
  db: Database,
  { ownerId, address }: { ownerId: string; address: string },
  all: Arrangements,
): Promise<WardOutlook[]> {
  const everyone = await storedPeople(db, ownerId);
  const addresses = addressesOf(everyone);
  const selves = selvesAt(address, everyone, all);
  const { packageId, recipientId } = packageRecipients;
  const packagesFor = (personIds: string[]) =>
    db.select({ packageId }).from(packageRecipients).where(among(recipientId, personIds));
  // A package that has gone may since have lost its recipients, but its deliveries still name them.
  const sentToSelf = await db
    .selectDistinct({ packageId: deliveries.packageId })
    .from(deliveries)
    .where(among(deliveries.recipientId, selves));
  const hidden = new Set([...(await packagesFor(selves)), ...sentToSelf].map((row) => row.packageId));

  const outlooks: WardOutlook[] = [];
  for (const ward of all.deputiesAt(address).flatMap(({ id }) => all.wardsOf(id))) {
    const person = everyone.find(({ id }) => id === ward.personId);
    if (!person) continue;
    const live = await db
      .select()
      .from(packages)
      .where(and(inArray(packages.id, packagesFor([person.id])), inArray(packages.state, LIVE_STATES)));
    const shown = await withContents(
      db,
      live.filter(({ id }) => !hidden.has(id)),
    );
    const dueTimes: Date[] = [];
    for (const planned of shown) dueTimes.push(...[await nextSendOf(db, planned)].flatMap((at) => at ?? []));
    const unopened = await db
      .select()
      .from(deliveries)
      .where(
        and(
          eq(deliveries.recipientId, person.id),
          isSend,
          isNull(deliveries.openedAt),
          isSealedSince(ward.namedAt),
        ),
      )
      .orderBy(deliveries.createdAt, deliveries.id);
    const moved = all.done(person.id);
    outlooks.push({
      ward,
      address: moved?.address ?? addresses.get(person.id) ?? '',
      inCare: moved ? moved.forAnother : person.careOfId !== null,
      timeZone: person.timeZone,
      dueTimes,
      nextDueAt: minBy(dueTimes, Number) ?? null,
      hasUndated: dueTimes.length < shown.length,
      troubles: unopened.filter((row) => !hidden.has(row.packageId)).flatMap(troubleOf),
    });
  }
  return outlooks;
}
