import {
  nothingToResend,
  routes,
  type Delivery,
  type DeliveryFilter,
  type SentItem,
} from '@sealpost/contract';
import { newId } from '@sealpost/sealing';
import { resendDeliveries } from './sealing';
import { titleOf } from '../vault/contents';
import type { VaultSession } from '../vault/session';

export function deliveryActions(session: VaultSession) {
  /** The id of each delivery's resend that has had no answer, so that trying again mails no second link. */
  const unanswered = new Map<string, string>();

  /** Its package shows what has not been mailed, so that is read again. */
  function changed(delivery: Delivery): Delivery {
    session.refresh().catch(() => undefined);
    return delivery;
  }

  const titlesOf = (items: SentItem[]) =>
    items.flatMap(({ id, encTitle }) => {
      const item = session.contents.itemsById.get(id);
      return item ? titleOf(session.masterKey, item, encTitle) : [];
    });

  return {
    list: (query: DeliveryFilter = {}) => session.call(routes.listDeliveries, { query }),

    async resend({ id }: Pick<Delivery, 'id'>) {
      const requestId = unanswered.get(id) ?? newId();
      unanswered.set(id, requestId);
      const [resent] = await resendDeliveries(session, { deliveryId: id }, requestId);
      unanswered.delete(id);
      if (!resent) throw nothingToResend();
      return changed(resent);
    },

    revoke: ({ id }: Pick<Delivery, 'id'>) =>
      session.call(routes.revokeDelivery, { params: { id } }).then(changed),

    /** The titles that the log lists for a delivery, as they were when it was sent. */
    firstTitles: ({ items }: Pick<Delivery, 'items'>) => titlesOf(items),

    allTitles: async ({ id }: Pick<Delivery, 'id'>) =>
      titlesOf((await session.call(routes.listSentItems, { params: { id } })).items),

    /** The people who would lose something if this item or package, or the whole account, were deleted. */
    async linkHolders(query: { itemId?: string; packageId?: string } = {}) {
      const { recipientIds } = await session.call(routes.listLinkHolders, { query });
      return recipientIds.flatMap((id) => session.contents.peopleById.get(id) ?? []);
    },
  };
}
