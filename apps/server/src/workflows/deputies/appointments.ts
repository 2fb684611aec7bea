// What the owner does about deputies. The caller holds the owner's lock, unless a function takes it.
import { Refusal } from '@sealpost/contract';
import type { DeputyEdit, DeputyEnvelope } from '@sealpost/contract/deputies';
import { and, eq, lt, notInArray, type SQL, sql } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import { arrangementsOf } from '../../features/deputies/rows';
import { addressChanges, deputies, wards } from '../../features/deputies/tables';
import { requireCourierKey } from '../../features/packages/checks';
import { storedHouseholds } from '../../features/people/rows';
import { people, type Person } from '../../features/people/tables';
import { setRole } from '../../features/trusted/roles';
import type { Context, Transaction } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { mailDeputies } from './mail';

const invalid = (message: string) => new Refusal('invalid_request', {}, message);

/** Ends what has lost its ground: a deputy with no ward, a change with no deputy, and the links of both. */
export async function followDeputies(context: Context, tx: Transaction, ownerId: string): Promise<void> {
  const all = await arrangementsOf(tx, ownerId);
  const subjectIds = all.changes.map(({ subjectId }) => subjectId);
  const personIds = new Set((await storedHouseholds(tx, ownerId, subjectIds)).map(({ id }) => id));
  const serving = all.deputies.filter(({ id }) => all.wardsOf(id).length > 0);
  const standing = all.changes.filter(({ subjectId, deputyId, stage }) => {
    if (subjectId === deputyId) return serving.some(({ id }) => id === deputyId);
    return stage === 'done'
      ? personIds.has(subjectId)
      : all.deputiesFor(subjectId).some(({ id }) => id === deputyId);
  });
  const dropped = <Row>(rows: Row[], kept: Row[]) => rows.filter((row) => !kept.includes(row));
  await tx.delete(deputies).where(among(deputies.id, dropped(all.deputies, serving)));
  await tx.delete(addressChanges).where(among(addressChanges.id, dropped(all.changes, standing)));
  const holders = [...serving, ...standing.filter(({ stage }) => stage === 'offered')];
  await setRole(
    context,
    tx,
    ownerId,
    'deputy',
    holders.map(({ address }) => address),
  );
}

/** Deletes changes, and tells the deputies who asked for those that had not taken effect. */
export async function endChanges(context: Context, tx: Transaction, ownerId: string, which: SQL | undefined) {
  const ended = await tx
    .delete(addressChanges)
    .where(and(eq(addressChanges.ownerId, ownerId), which))
    .returning();
  for (const { subjectId, deputyId, address: to } of ended.filter(({ stage }) => stage !== 'done')) {
    const authors = await tx.select().from(deputies).where(eq(deputies.id, deputyId));
    await mailDeputies(context, tx, authors, {
      kind: 'stopped',
      personId: subjectId === deputyId ? null : subjectId,
      to,
    });
  }
  return ended;
}

export async function requireNoDeputy(tx: Transaction, personId: string, message: string): Promise<void> {
  const theirs = await tx
    .select({ id: wards.personId })
    .from(wards)
    .innerJoin(deputies, eq(deputies.id, wards.deputyId))
    .where(eq(deputies.personId, personId));
  if (theirs.length > 0) throw new Refusal('in_use', { personIds: theirs.map(({ id }) => id) }, message);
}

function checkedEnvelope(deputy: Person, sealing: DeputyEnvelope | undefined, courierKeyId: string | null) {
  if (!sealing || sealing.address !== deputy.email) throw new Refusal('stale');
  requireCourierKey(sealing, courierKeyId);
  return sealing;
}

/** The owner's word on a deputy's address replaces the deputy's own. A role that was handed over is no longer theirs. */
async function followOwnAddress(
  context: Context,
  tx: Transaction,
  person: Person,
  edit: DeputyEdit | undefined,
  courierKeyId: string | null,
) {
  const { id: personId, ownerId, email } = person;
  if (email === null) return requireNoDeputy(tx, personId, 'A deputy needs an email address of their own.');
  const held = await tx
    .select()
    .from(deputies)
    .where(and(eq(deputies.personId, personId), eq(deputies.isHandedOver, false)));
  for (const { id } of held) {
    const sealing = edit?.ownEnvelopes.find((one) => one.id === id)?.sealing;
    await tx
      .update(deputies)
      .set(checkedEnvelope(person, sealing, courierKeyId))
      .where(eq(deputies.id, id));
    await endChanges(context, tx, ownerId, eq(addressChanges.subjectId, id));
    await mailDeputies(context, tx, [{ ownerId, address: email }], { kind: 'named' });
  }
}

async function nameDeputies(
  context: Context,
  tx: Transaction,
  ward: Person,
  { epoch, deputies: named }: DeputyEdit,
  courierKeyId: string | null,
) {
  const { id: personId, ownerId } = ward;
  const all = await arrangementsOf(tx, ownerId);
  const candidates = await storedHouseholds(
    tx,
    ownerId,
    named.map((one) => one.personId),
  );
  const now = context.clock.now();
  const ids = named.map(({ id }) => id);
  if (new Set(ids).size < ids.length) throw invalid('A deputy is listed twice.');
  await tx.delete(wards).where(and(eq(wards.personId, personId), notInArray(wards.deputyId, ids)));

  const counter = Math.max(
    0,
    ...all.wards.filter((one) => one.personId === personId).map((one) => one.counter),
  );
  for (const { id, personId: deputyPersonId, encWard, sealing } of named) {
    const person = candidates.find((one) => one.id === deputyPersonId);
    if (!person) throw new Refusal('not_found');
    if (person.id === personId) throw invalid('Nobody can be their own deputy.');
    if (person.email === null) throw invalid('A deputy needs an email address of their own.');
    let deputy = all.deputies.find((one) => one.id === id);
    if (!deputy) {
      const fresh = {
        ...checkedEnvelope(person, sealing, courierKeyId),
        id,
        ownerId,
        personId: person.id,
      };
      [deputy] = await tx.insert(deputies).values(fresh).onConflictDoNothing().returning();
    }
    if (deputy?.personId !== person.id) throw new Refusal('already_exists');

    const isNew = !all.wardsOf(id).some((one) => one.personId === personId);
    // The owner means the person whom they chose, and not whoever is taking over from them.
    if (isNew && (deputy.isHandedOver || all.underWay(id))) throw new Refusal('stale');
    await tx
      .insert(wards)
      .values({ deputyId: id, personId, ownerId, encWard, epoch, counter, namedAt: now, toldUntil: now })
      .onConflictDoUpdate({ target: [wards.deputyId, wards.personId], set: { encWard, epoch } });
    if (isNew) await mailDeputies(context, tx, [deputy], { kind: 'named' });
  }
}

/** Call it once a person who already existed is written. A later epoch, or another address, ends what deputies had changed. */
export async function saveDeputies(
  context: Context,
  tx: Transaction,
  { before, after }: { before: Person; after: Person },
  edit: DeputyEdit | undefined,
  courierKeyId: string | null,
): Promise<void> {
  const { id, ownerId } = after;
  const hasMoved = before.email !== after.email || before.careOfId !== after.careOfId;
  const outdated = hasMoved ? undefined : lt(addressChanges.epoch, edit?.epoch ?? 0);
  const ended = await endChanges(context, tx, ownerId, and(eq(addressChanges.subjectId, id), outdated));
  if (!ended.every((change) => edit?.seenChangeIds.includes(change.id))) throw new Refusal('stale');
  if (before.email !== after.email) await followOwnAddress(context, tx, after, edit, courierKeyId);
  if (edit) await nameDeputies(context, tx, after, edit, courierKeyId);
  await followDeputies(context, tx, ownerId);
}

export const removeWard = (context: Context, ownerId: string, which: SQL | undefined) =>
  withOwner(context, ownerId, async (tx) => {
    const removed = await tx
      .delete(wards)
      .where(and(eq(wards.ownerId, ownerId), which))
      .returning();
    if (removed.length === 0) throw new Refusal('not_found');
    // Otherwise a device that has not heard of it would name the deputy again with its next save.
    await tx
      .update(people)
      .set({ revision: sql`${people.revision} + 1` })
      .where(
        among(
          people.id,
          removed.map(({ personId }) => personId),
        ),
      );
    await followDeputies(context, tx, ownerId);
  });

export async function resealDeputy(
  context: Context,
  ownerId: string,
  id: string,
  sealing: Pick<DeputyEnvelope, 'courierKeyId' | 'envelope'>,
) {
  const courierKeyId = await context.courier.keyId();
  await withOwner(context, ownerId, async (tx) => {
    const theirs = and(eq(deputies.ownerId, ownerId), eq(deputies.id, id));
    if ((await tx.$count(deputies, theirs)) === 0) throw new Refusal('not_found');
    requireCourierKey(sealing, courierKeyId);
    await tx.update(deputies).set(sealing).where(theirs);
  });
}
