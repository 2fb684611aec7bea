import { keyToText } from '@sealpost/sealing';
import { deputiesOf, isGenuine, unsettledChangeOf } from '../deputies/changes';
import { peopleActions, type PersonDraft } from '../people/actions';
import { personSecrets } from '../people/secrets';
import type { Person } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import type { OldVault } from './old-vault';
import type { MoveRecord, PersonNote } from './record';

/** Where their mail was going, which is a deputy's address once that has taken effect. */
function addressIn(old: OldVault, person: Person): Pick<PersonDraft, 'email' | 'careOfId'> {
  const change = unsettledChangeOf(old.masterKey, person);
  if (change) {
    const carer = old.contents.people.find(({ email }) => email === change.address);
    return carer && change.forAnother && person.careOfId
      ? { email: null, careOfId: old.newId(carer.id) }
      : { email: change.address, careOfId: null };
  }
  // A damaged record has neither. Its packages are then not as they were sealed, and wait for the owner's look.
  const hasRecord = person.email !== null || person.careOfId !== null;
  const { email, careOfId } = (!hasRecord && old.state.people.find(({ id }) => id === person.id)) || person;
  return { email, careOfId: careOfId && old.newId(careOfId) };
}

/** Nobody is mailed: roles begin when a package is resumed or a deputy is named. */
export async function bringPeople(session: VaultSession, old: OldVault, onEach: () => void): Promise<void> {
  const people = peopleActions(session);
  const carersFirst = old.contents.people
    .map((person) => ({ person, address: addressIn(old, person) }))
    .sort((a, b) => Number(a.address.email === null) - Number(b.address.email === null));
  for (const { person, address } of carersFirst) {
    const id = old.newId(person.id);
    const { card, slipRoot } = personSecrets(old.masterKey, person);
    const printed = { card: keyToText(card), slipRoot: keyToText(slipRoot) };
    if (!session.contents.peopleById.has(id)) await people.add({ ...person, ...address }, id, printed);
    onEach();
  }
}

const hasMoved = ({ changes }: ReturnType<typeof deputiesOf>[number]) =>
  changes.some(({ stage }) => stage === 'done');

export function aboutPeople(old: OldVault): Pick<MoveRecord, 'deputies' | 'personNotes'> {
  const about: Pick<MoveRecord, 'deputies' | 'personNotes'> = { deputies: [], personNotes: [] };
  for (const person of old.contents.people) {
    const wardId = old.newId(person.id);
    const deputies = deputiesOf(person, old.contents);
    const changes = (person.addressChanges ?? []).filter((change) =>
      isGenuine(old.masterKey, person, change),
    );
    const applies: Record<PersonNote, boolean> = {
      'address-moved': unsettledChangeOf(old.masterKey, person) !== undefined,
      'address-waiting': changes.some(({ stage }) => stage !== 'done'),
      'mail-stopped': person.mailStopped,
      'deputy-moved': deputies.some(hasMoved),
    };
    for (const note of Object.keys(applies) as PersonNote[])
      if (applies[note]) about.personNotes.push([wardId, note]);
    for (const deputy of deputies)
      if (!hasMoved(deputy)) about.deputies.push({ wardId, personId: old.newId(deputy.person.id) });
  }
  return about;
}
