import { conditionsOfKind } from '@sealpost/conditions';
import { confirmersOf, Refusal } from '@sealpost/contract';
import { confirmerSecret, sealEventNames, toFragment, type Key } from '@sealpost/sealing';
import type { sealEnvelope } from '@sealpost/sealing/envelopes';
import { mailAddressOf, type Contents, type Package } from '../vault/contents';
import { mapYielding } from '../yielding';
import { eventNamesIn } from './names';

interface ConfirmerSealing {
  masterKey: Key;
  courierKey: string;
  people: Contents['peopleById'];
  seal: typeof sealEnvelope;
}

/** For each confirmer, the names of their events, and the envelope that brings them the secret to open those. */
export function sealConfirmers(
  planned: Pick<Package, 'id' | 'conditionTree'>,
  { masterKey, courierKey, people, seal }: ConfirmerSealing,
) {
  const events = conditionsOfKind(planned.conditionTree, 'event');
  return mapYielding(confirmersOf(planned), async (personId) => {
    const person = people.get(personId);
    const address = person && mailAddressOf(person, people);
    if (!address) throw new Refusal('not_ready', { problems: [{ code: 'unknown-person', personId }] });
    const secret = confirmerSecret(masterKey, address);
    const theirs = events.filter(({ params }) => params.confirmerIds.includes(personId));
    const { name } = people.get(person.careOfId ?? personId) ?? person;
    const content = { address, secret: toFragment(secret), name, greeting: '' };
    return {
      personId,
      address,
      encNames: sealEventNames(secret, planned.id, eventNamesIn(theirs)),
      envelope: await seal(courierKey, { confirmerOf: planned.id }, content),
    };
  });
}
