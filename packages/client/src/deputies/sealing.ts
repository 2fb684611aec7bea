import { Refusal, routes } from '@sealpost/contract';
import { type DeputyEdit, type DeputyEnvelope, serialAfter } from '@sealpost/contract/deputies';
import { courierKeyId, deputySecret, sealWard, toFragment } from '@sealpost/sealing';
import { pinnedCourierKey } from '../packages/courier-trust';
import { envelopes } from '../packages/sealing';
import type { Contents, Person } from '../vault/contents';
import type { PersonRecord } from '../vault/owner-records';
import type { VaultSession } from '../vault/session';
import { deputiesOf, requireSettled } from './changes';

type Appointment = NonNullable<PersonRecord['appointments']>[number];

export interface DeputyOptions {
  /** Those to keep, if not all that the person has. */
  appointments?: Appointment[];
  adding?: Appointment;
  /** The address in this save is the owner's last word, and ends every change that deputies have made so far. */
  settles?: boolean;
}

/** Every deputy once, however many people they look after. */
export const everyDeputy = (contents: Contents) => [
  ...new Map(
    contents.people.flatMap((ward) => deputiesOf(ward, contents)).map((one) => [one.id, one]),
  ).values(),
];

async function sealDeputy(
  session: VaultSession,
  deputyId: string,
  { name, email: address, epoch = 0 }: PersonRecord,
): Promise<DeputyEnvelope> {
  if (address === null)
    throw new Refusal('invalid_request', {}, `${name} needs an email address to be a deputy.`);
  const courierKey = await pinnedCourierKey(session);
  const secret = toFragment(deputySecret(session.masterKey, deputyId));
  const content = { address, secret, name, greeting: '', epoch };
  const envelope = await (await envelopes()).sealEnvelope(courierKey, { deputyId }, content);
  return { address, epoch, envelope, courierKeyId: courierKeyId(courierKey) };
}

/** The part of a person's record that concerns deputies, as it is to be saved. */
export function deputyRecordOf(
  session: VaultSession,
  seen: Person | null,
  { email, careOfId }: Pick<PersonRecord, 'email' | 'careOfId'>,
  { appointments = seen?.appointments, adding, settles }: DeputyOptions,
): Pick<PersonRecord, 'epoch' | 'appointments'> {
  if (!seen) return {};
  const isSettled = settles || seen.email !== email || seen.careOfId !== careOfId;
  if (!isSettled) requireSettled(session.masterKey, seen);
  // The server may drop a deputy from this list, but it cannot add one.
  const kept = (appointments ?? []).filter(({ id }) => seen.deputies?.some((row) => row.id === id));
  const named = adding ? [...kept, adding] : kept;
  return {
    epoch: isSettled ? serialAfter(seen.epoch ?? 0, session.now()) : seen.epoch,
    appointments: named.length > 0 ? named : undefined,
  };
}

export async function sealDeputies(
  session: VaultSession,
  seen: Person,
  changed: Person,
): Promise<DeputyEdit> {
  const { masterKey, contents } = session;
  const { name, epoch = 0 } = changed;
  const serving = everyDeputy(contents);
  const edit: DeputyEdit = {
    epoch,
    seenChangeIds: seen.addressChanges?.map(({ id }) => id) ?? [],
    deputies: [],
    ownEnvelopes: [],
  };
  for (const { id, personId } of changed.appointments ?? []) {
    const unsealed = serving.some((one) => one.id === id) ? undefined : contents.peopleById.get(personId);
    const encWard = sealWard(deputySecret(masterKey, id), changed.id, { name, epoch });
    edit.deputies.push({
      id,
      personId,
      encWard,
      sealing: unsealed && (await sealDeputy(session, id, unsealed)),
    });
  }
  if (changed.email !== null && changed.email !== seen.email) {
    for (const { id } of serving.filter(({ person }) => person.id === seen.id))
      edit.ownEnvelopes.push({ id, sealing: await sealDeputy(session, id, changed) });
  }
  return edit;
}

/** Seals deputies' envelopes to another courier key. A role that has moved stays where it is. */
export async function resealDeputies(session: VaultSession, keyId: string): Promise<void> {
  for (const { id, person, epoch, courierKeyId: sealedTo } of everyDeputy(session.contents)) {
    if (sealedTo === keyId) continue;
    const body = await sealDeputy(session, id, { ...person, epoch });
    await session.call(routes.resealDeputy, { params: { id }, body });
  }
}
