import type { Item, PackageDraft, Person } from '@sealpost/client';
import { allOf, birthdaysCondition, type ConditionNode } from '@sealpost/conditions';
import { deliveries, deliveryWraps, snapshotItems } from '@sealpost/server/features/deliveries/tables';
import { eq } from 'drizzle-orm';
import type { Owner } from './owner';
import type { World } from './world';

/** At 09:00 UTC. */
export const birthdaysOf = ({ id }: Person, fromAge: number, toAge: number) =>
  birthdaysCondition({ recipientId: id, time: '09:00', timeZone: 'UTC', fromAge, toAge });

/** An active planner with a letter for each of these ages, titled as in "Lily 5". */
export async function planFor(
  owner: Owner,
  child: Person,
  ages: number[],
  conditions: ConditionNode[],
  more: Partial<PackageDraft> = {},
) {
  const letters: Item[] = [];
  for (const age of ages) letters.push(await owner.addMessage(`${child.name} ${age}`));
  const planner = await owner.activatePackage({
    name: `Birthday letters for ${child.name}`,
    recipientIds: [child.id],
    conditionTree: allOf(...conditions),
    repeatContents: 'planned',
    itemIds: letters.map(({ id }) => id),
    ties: Object.fromEntries(letters.map(({ id }, index) => [id, `age-${ages[index]}`])),
    ...more,
  });
  return { planner, letters };
}

/** A line for each delivery of these packages, oldest first: "2027-09-06T09:00 Lily 5". */
export async function sendsOf(world: World, { vault }: Owner, ...packages: { id: string }[]) {
  await world.settle();
  const rows = await world.context.db
    .select({ delivery: deliveries, versionId: snapshotItems.versionId })
    .from(deliveries)
    .innerJoin(deliveryWraps, eq(deliveryWraps.id, deliveries.id))
    .innerJoin(snapshotItems, eq(snapshotItems.snapshotId, deliveryWraps.snapshotId))
    .orderBy(deliveries.createdAt, deliveries.occurrence, snapshotItems.position);
  const lines = new Map<string, string>();
  for (const { delivery, versionId } of rows) {
    if (!packages.some(({ id }) => id === delivery.packageId)) continue;
    const title = vault.contents.items.find((item) => item.versionId === versionId)?.title;
    lines.set(
      delivery.id,
      `${lines.get(delivery.id) ?? delivery.createdAt.toISOString().slice(0, 16)} ${title}`,
    );
  }
  return [...lines.values()];
}
