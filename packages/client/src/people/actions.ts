import { birthDateSchema, timeZoneSchema } from '@sealpost/conditions';
import {
  emailSchema,
  isRefusal,
  knownAsSchema,
  limitPassed,
  nameSchema,
  Refusal,
  routes,
} from '@sealpost/contract';
import { newId, toWords } from '@sealpost/sealing';
import * as z from 'zod';
import type { Person } from '../vault/contents';
import type { PersonRecord } from '../vault/owner-records';
import type { SaveOptions } from '../packages/actions';
import { resealsFor, type NewConditions } from './reseals';
import { personSecrets } from './secrets';
import { withRows } from '../vault/changes';
import { checked } from '../typed-input';
import type { VaultSession } from '../vault/session';
import { type DeputyOptions, deputyRecordOf, sealDeputies } from '../deputies/sealing';

export const personDraftSchema = z
  .object({
    name: nameSchema,
    knownAs: knownAsSchema.optional(),
    email: emailSchema.nullable(),
    careOfId: z.string().nullable(),
    birthDate: birthDateSchema.nullable(),
    timeZone: timeZoneSchema,
    isVerifier: z.boolean(),
  })
  .refine(({ email, careOfId }) => (email === null) !== (careOfId === null), {
    path: ['careOfId'],
    error: 'Give an email address, or choose an adult to receive their mail.',
  });

export type PersonDraft = z.infer<typeof personDraftSchema>;

interface PersonOptions extends SaveOptions, DeputyOptions {
  conditions?: NewConditions;
  printed?: PersonRecord['printed'];
}

const ROOM_FOR_ONE =
  'Your plan has room for one more person, and a child with a new adult takes two. ' +
  'An adult who is already among your people takes no more room.';

export function peopleActions(session: VaultSession) {
  async function save(id: string, seen: Person | null, typed: PersonDraft, options: PersonOptions = {}) {
    const { name, knownAs, ...open } = checked(personDraftSchema, typed);
    const record: PersonRecord = {
      name,
      knownAs: knownAs || undefined,
      email: open.email,
      careOfId: open.careOfId,
      printed: seen ? seen.printed : options.printed,
      ...deputyRecordOf(session, seen, open, options),
    };
    const { person, packages } = await session.call(routes.savePerson, {
      params: { id },
      body: {
        revision: seen?.revision ?? 0,
        fields: { ...open, encRecord: session.sealOwnerRecord('person', id, record) },
        ...(seen ? await resealsFor(session, seen, { ...seen, ...record }, options) : { reseals: [] }),
        deputies: seen ? await sealDeputies(session, seen, { ...seen, ...record }) : undefined,
        sendAtOnce: options.sendAtOnce,
      },
    });
    session.apply((sealedVault) => withRows('packages', packages)(withRows('people', [person])(sealedVault)));
    return session.contents.peopleById.get(id) as Person;
  }

  /** Throws the refusal that adding one more person would meet. */
  function checkRoom() {
    const { account, usage } = session.contents;
    const limit = limitPassed(account.plan, usage, { people: 1 });
    if (limit) throw new Refusal(limit);
  }

  return {
    checkRoom,

    /** For an adult who is added on the way to adding a child, and must not take the child's place. */
    checkRoomForTwo() {
      checkRoom();
      const { account, usage } = session.contents;
      const limit = limitPassed(account.plan, usage, { people: 2 });
      if (limit) throw new Refusal(limit, {}, ROOM_FOR_ONE);
    },

    async add(draft: PersonDraft, id: string = newId(), printed?: PersonRecord['printed']) {
      checkRoom();
      return save(id, null, draft, { printed });
    },

    /** A changed name or address seals their packages again, in the same transaction. */
    update(seen: Person, changes: Partial<PersonDraft>, options?: PersonOptions) {
      const saving = () => save(seen.id, seen, { ...seen, ...changes }, options);
      // A delivery that fell due during the sealing needs sealing too, and is no change of the owner's.
      return saving().catch((error) =>
        isRefusal(error, 'stale') && error.details.deliveryId ? saving() : Promise.reject(error),
      );
    },

    async remove({ id }: Pick<Person, 'id'>) {
      await session.call(routes.deletePerson, { params: { id } });
      await session.refresh();
    },

    keyCardWords: ({ id }: Pick<Person, 'id'>) =>
      toWords(personSecrets(session.masterKey, session.contents.peopleById.get(id) ?? { id }).card),
  };
}
