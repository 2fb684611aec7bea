import type { AddressChangeRow, DeputyRow, ProvedChange } from '@sealpost/contract/deputies';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { DAY, later } from '../../platform/time';
import { trustOf } from '../trusted/roles';
import type { TrustedPerson } from '../trusted/tables';
import { addressChanges, deputies, type Deputy, type StoredChange, wards } from './tables';

/** All of one owner's deputies, wards and changes. There are few, so rules look them up in memory. */
export async function arrangementsOf(db: Database, ownerId: string) {
  const all = {
    deputies: await db.select().from(deputies).where(eq(deputies.ownerId, ownerId)).orderBy(deputies.id),
    wards: await db.select().from(wards).where(eq(wards.ownerId, ownerId)).orderBy(wards.namedAt, wards.id),
    changes: await db
      .select()
      .from(addressChanges)
      .where(eq(addressChanges.ownerId, ownerId))
      .orderBy(addressChanges.counter, addressChanges.id),
  };
  const changesOf = (subjectId: string) => all.changes.filter((change) => change.subjectId === subjectId);
  const wardsOf = (deputyId: string) => all.wards.filter((ward) => ward.deputyId === deputyId);
  const deputiesFor = (personId: string) =>
    all.deputies.filter(({ id }) => wardsOf(id).some((ward) => ward.personId === personId));
  return {
    ...all,
    changesOf,
    wardsOf,
    deputiesFor,
    deputiesAt: (address: string) => all.deputies.filter((deputy) => deputy.address === address),
    offersTo: (address: string) =>
      all.changes.filter((one) => one.stage === 'offered' && one.address === address),
    done: (subjectId: string) => changesOf(subjectId).find(({ stage }) => stage === 'done'),
    underWay: (subjectId: string) => changesOf(subjectId).find(({ stage }) => stage !== 'done'),

    /** The deputies who are told of a change and can stop it: all who share a ward with it. */
    watchersOf({ subjectId, deputyId }: Pick<StoredChange, 'subjectId' | 'deputyId'>): Deputy[] {
      const personIds =
        subjectId === deputyId ? wardsOf(deputyId).map(({ personId }) => personId) : [subjectId];
      return [...new Set(personIds.flatMap(deputiesFor))];
    },
  };
}

export type Arrangements = Awaited<ReturnType<typeof arrangementsOf>>;

export const provedPart = ({ subjectId, epoch, counter, address, forAnother, proof }: ProvedChange) =>
  ({ subjectId, epoch, counter, address, forAnother, proof }) satisfies ProvedChange;

/** The addresses that deputies have given these people, by person id. */
export async function changesInForce(db: Database, personIds: string[]): Promise<Map<string, ProvedChange>> {
  const rows = await db
    .select()
    .from(addressChanges)
    .where(and(among(addressChanges.subjectId, personIds), eq(addressChanges.stage, 'done')));
  return new Map(rows.map((row) => [row.subjectId, provedPart(row)]));
}

export function changeRow(change: StoredChange, now: Date): AddressChangeRow {
  const { id, deputyId, stage, daysLeft, nextStepAt, doneAt } = change;
  const effectiveAt = doneAt ?? later(nextStepAt ?? later(now, DAY), (daysLeft - 1) * DAY);
  return { ...provedPart(change), id, deputyId, stage, effectiveAt: effectiveAt.toISOString() };
}

/** What the owner is shown of one person's deputies. */
export function deputyRowsFor(
  personId: string,
  all: Arrangements,
  trusted: TrustedPerson[],
  now: Date,
): DeputyRow[] {
  return all.deputiesFor(personId).flatMap(({ id, address, epoch, courierKeyId }) => {
    const holder = trusted.find((one) => one.address === address);
    const changes = all.changesOf(id).map((change) => changeRow(change, now));
    return holder ? { id, address, epoch, courierKeyId, trust: trustOf(holder), changes } : [];
  });
}
