import { clockAt, isBornAfter } from '@sealpost/conditions';
import { Refusal, type PersonFields } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { withOwner } from '../../features/accounts/owner-lock';
import { requireRoom } from '../usage';
import type { Context } from '../../platform/context';
import { readInParts } from '../../platform/database/many-rows';
import { followPersonChange, type PersonEdit } from './follow-change';
import { personRows } from './rows';
import { dropUnusedItemKeys } from './staging';
import { addressBookOf } from '../../features/packages/checks';
import { detachPerson } from '../packages/dependents';
import { packageRows, PACKAGES_AT_A_READ } from '../packages/rows';
import { followNames } from '../../features/verification/review';
import { storedHouseholds } from '../../features/people/rows';
import { people, type Person } from '../../features/people/tables';
import { followDeputies, requireNoDeputy, saveDeputies } from '../deputies/appointments';

const invalid = (message: string) => new Refusal('invalid_request', {}, message);

function requireNobodyInCare(id: string, household: Person[]): void {
  const personIds = household.filter(({ careOfId }) => careOfId === id).map((person) => person.id);
  if (personIds.length > 0)
    throw new Refusal('in_use', { personIds }, 'Someone else’s mail goes care of this person.');
}

/** Care is one step deep, so everyone's mail always has an address to go to. */
function requireAddress(
  id: string,
  { email, careOfId, isVerifier }: PersonFields,
  household: Person[],
): void {
  if ((email === null) === (careOfId === null)) {
    throw invalid('Give either an email address or someone whose care the mail goes to.');
  }
  if (email !== null) return;
  if (isVerifier) throw invalid('A verifier needs an email address of their own.');
  if (careOfId === id || !household.find((person) => person.id === careOfId)?.email) {
    throw invalid('Mail can only go care of another person who has an email address.');
  }
  requireNobodyInCare(id, household);
}

/** The first zone to reach each day, so that a child born today anywhere is accepted. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

function requirePastBirth({ birthDate }: PersonFields, now: Date): void {
  if (birthDate !== null && isBornAfter(birthDate, clockAt(now, EARLIEST_ZONE).date)) {
    throw invalid('That birth date is in the future. Check the year.');
  }
}

async function storePerson(context: Context, ownerId: string, id: string, edit: PersonEdit) {
  const courierKeyId = await context.courier.keyId();
  return withOwner(context, ownerId, async (tx, owner) => {
    const { revision, fields } = edit;
    const now = context.clock.now();
    const household = await storedHouseholds(tx, ownerId, [id, fields.careOfId ?? id]);
    const before = household.find((person) => person.id === id);
    if (revision !== (before?.revision ?? 0)) throw new Refusal(before ? 'stale' : 'not_found');
    requireAddress(id, fields, household);
    requirePastBirth(fields, now);

    const after = {
      ...fields,
      id,
      ownerId,
      revision: revision + 1,
      checkedAt: now,
      sealedCopy: before?.sealedCopy ?? null,
      createdAt: before?.createdAt ?? now,
    };
    let changedIds: string[] = [];
    if (before) {
      const oldBook = await addressBookOf(tx, ownerId);
      await tx.update(people).set(after).where(eq(people.id, id));
      await saveDeputies(context, tx, { before, after }, edit.deputies, courierKeyId);
      changedIds = await followPersonChange(context, tx, after, oldBook, edit, courierKeyId);
    } else {
      await requireRoom(tx, owner, { people: 1 });
      const created = await tx
        .insert(people)
        .values(after)
        .onConflictDoNothing()
        .returning({ id: people.id });
      if (created.length === 0) throw new Refusal('already_exists');
    }

    const [person] = await personRows(tx, ownerId, now, [id]);
    if (!person) throw new Error('The person was not stored.');
    return { person, changedIds };
  });
}

/** A thousand packages may have changed, so whatever can wait until after the transaction does. */
export async function savePerson(context: Context, ownerId: string, id: string, edit: PersonEdit) {
  const { person, changedIds } = await storePerson(context, ownerId, id, edit);
  if (edit.staged) await dropUnusedItemKeys(context.db);
  const packages = await readInParts(context.db, changedIds, PACKAGES_AT_A_READ, (tx, ids) =>
    packageRows(tx, ownerId, ids),
  );
  return { person, packages };
}

export const deletePerson = (context: Context, ownerId: string, id: string) =>
  withOwner(context, ownerId, async (tx) => {
    const household = await storedHouseholds(tx, ownerId, [id]);
    if (!household.some((person) => person.id === id)) throw new Refusal('not_found');
    requireNobodyInCare(id, household);
    await requireNoDeputy(tx, id, 'This person is a deputy for someone.');
    await detachPerson(tx, ownerId, id, context.clock.now());
    await tx.delete(people).where(eq(people.id, id));
    await followNames(context, tx, ownerId);
    await followDeputies(context, tx, ownerId);
  });
