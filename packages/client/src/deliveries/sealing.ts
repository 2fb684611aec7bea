import { Refusal, routes, type DeliverySealing, type SentSnapshot } from '@sealpost/contract';
import { courierKeyId, digestOf, randomKey } from '@sealpost/sealing';
import { pinnedCourierKey } from '../packages/courier-trust';
import { openPackageKeys, openPackageRecord } from '../vault/owner-records';
import { sealLink, type SealingOptions } from '../packages/sealing';
import { editionOfRecord } from '../vault/rollback/stamps';
import type { VaultSession } from '../vault/session';

interface Choice extends Pick<SealingOptions, 'people'> {
  /** Without one, the choice is among all that are pending or failed. */
  deliveryId?: string;
  where?: (delivery: SentSnapshot['deliveries'][number]) => boolean;
}

/** Gives deliveries a new link secret, made out to their people's present addresses. Each shows what it did before. */
export async function sealDeliveries(
  session: VaultSession,
  { deliveryId, where = () => true, people = session.contents.peopleById }: Choice,
) {
  const { masterKey } = session;
  const { snapshots } = await session.call(routes.listSnapshots, { query: { deliveryId } });
  const sealed: { deliveryId: string; sealing: DeliverySealing }[] = [];
  for (const { packageId: id, encRecord, wrappedKeys, deliveries } of snapshots) {
    const chosen = deliveries.filter(where);
    if (chosen.length === 0) continue;
    const courierKey = await pinnedCourierKey(session);
    const record = openPackageRecord(masterKey, id, encRecord);
    const { packageKey, madeFor } = openPackageKeys(masterKey, id, wrappedKeys);
    if (madeFor && madeFor.record !== digestOf(encRecord)) {
      throw new Refusal(
        'wrong_state',
        {},
        'The server’s copy of this delivery is not the one that you sealed.',
      );
    }
    // A card is asked for as the owner wants it now. An older record, put back, cannot take that away.
    const shown = session.contents.packagesById.get(id);
    const isLater =
      shown && editionOfRecord(masterKey, id, shown.encRecord) > editionOfRecord(masterKey, id, encRecord);
    const keyCards = isLater ? shown.keyCards : record.keyCards || shown?.keyCards === true;
    for (const { id: chosenId, recipientId } of chosen) {
      // The server's word on who it is for counts only if the owner's own record agrees.
      if (recipientId === null || !record.recipientIds.includes(recipientId)) continue;
      const keys = { secret: randomKey(), packageKey, courierKey };
      const link = await sealLink(masterKey, { ...record, id, keyCards }, { ...keys, recipientId, people });
      sealed.push({
        deliveryId: chosenId,
        sealing: { ...link, keyCards, courierKeyId: courierKeyId(courierKey) },
      });
    }
  }
  return sealed;
}

/** Mails the chosen deliveries again, and gives them as they then are. */
export async function resendDeliveries(session: VaultSession, choice: Choice, requestId?: string) {
  const resent = [];
  for (const { deliveryId: id, sealing } of await sealDeliveries(session, choice)) {
    resent.push(await session.call(routes.resendDelivery, { params: { id }, body: { sealing, requestId } }));
  }
  return resent;
}
