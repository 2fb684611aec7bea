import { Refusal, routes } from '@sealpost/contract';
import { type AddressChangeRow, MAX_DEPUTIES } from '@sealpost/contract/deputies';
import { newId } from '@sealpost/sealing';
import type { OnProgress } from '../packages/sealing';
import { peopleActions } from '../people/actions';
import type { Person } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { deputiesOf, type Deputy, isGenuine, unsettledChangeOf } from './changes';
import { everyDeputy } from './sealing';

export function deputyActions(session: VaultSession) {
  const people = peopleActions(session);
  const { masterKey } = session;

  /** The server has already stopped it. New envelopes make the courier refuse it too. */
  async function sealAfterStop({ id }: Person, done: string, settles: boolean): Promise<void> {
    await session.refresh();
    const ward = session.contents.peopleById.get(id);
    // Keeping or undoing that change seals everything again.
    if (!ward || unsettledChangeOf(masterKey, ward)) return;
    try {
      await people.update(ward, {}, { settles });
    } catch (error) {
      const why = error instanceof Error ? error.message : '';
      throw new Refusal(
        'wrong_state',
        {},
        `${done} But ${ward.name}’s packages could not be sealed again. ${why}`,
      );
    }
  }

  return {
    isGenuine: (ward: Person, change: AddressChangeRow) => isGenuine(masterKey, ward, change),

    /** Seals the ward's packages again, with a key for the deputy in each envelope. */
    async name(ward: Person, { id: personId, name }: Person, onProgress?: OnProgress): Promise<Person> {
      const named = deputiesOf(ward, session.contents);
      if (named.some(({ person }) => person.id === personId))
        throw new Refusal('already_exists', {}, `${name} is already a deputy for ${ward.name}.`);
      if (named.length >= MAX_DEPUTIES)
        throw new Refusal('invalid_request', {}, `${ward.name} already has two deputies. Remove one first.`);
      // One secret serves all whom they look after, unless the role has moved and someone else may hold it.
      const held = everyDeputy(session.contents).find(
        (one) => one.person.id === personId && one.changes.length === 0,
      );
      await people.update(ward, {}, { adding: { id: held?.id ?? newId(), personId }, onProgress });
      await session.refresh();
      return session.contents.peopleById.get(ward.id) ?? ward;
    },

    async remove(ward: Person, { id: deputyId }: Pick<Deputy, 'id'>): Promise<void> {
      await session.call(routes.removeDeputy, { params: { id: ward.id, deputyId } });
      await sealAfterStop(ward, 'The deputy is removed.', false);
    },

    async stop(ward: Person, { id, subjectId }: AddressChangeRow): Promise<void> {
      await session.call(routes.stopAddressChange, { params: { id } });
      await (subjectId === ward.id ? sealAfterStop(ward, 'The change is stopped.', true) : session.refresh());
    },

    /** Makes a deputy's address the owner's own record, whether or not its wait is over. */
    keep(ward: Person, change: AddressChangeRow, onProgress?: OnProgress): Promise<Person> {
      if (change.subjectId !== ward.id || !isGenuine(masterKey, ward, change))
        throw new Refusal('wrong_state', {}, 'No deputy of yours asked for that address.');
      const carer = session.contents.people.find(
        ({ id, email }) => id !== ward.id && email === change.address,
      );
      const address =
        change.forAnother && carer
          ? { email: null, careOfId: carer.id }
          : { email: change.address, careOfId: null };
      return people.update(ward, address, { settles: true, onProgress });
    },

    /** Goes back to the address in the owner's record, and ends the links that went to any other. */
    undo: (ward: Person, onProgress?: OnProgress) => people.update(ward, {}, { settles: true, onProgress }),
  };
}
