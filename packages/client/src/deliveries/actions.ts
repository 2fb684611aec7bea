import { nothingToResend, routes, type Delivery, type DeliveryFilter } from '@sealpost/contract';
import { resendDeliveries } from './sealing';
import type { VaultSession } from '../vault/session';

export function deliveryActions(session: VaultSession) {
  return {
    list: (query: DeliveryFilter = {}) => session.call(routes.listDeliveries, { query }),

    async resend({ id }: Pick<Delivery, 'id'>) {
      const [resent] = await resendDeliveries(session, { deliveryId: id });
      if (!resent) throw nothingToResend();
      return resent;
    },

    revoke: ({ id }: Pick<Delivery, 'id'>) => session.call(routes.revokeDelivery, { params: { id } }),

    /** The people who would lose something if this item or package, or the whole account, were deleted. */
    async linkHolders(query: { itemId?: string; packageId?: string } = {}) {
      const { recipientIds } = await session.call(routes.listLinkHolders, { query });
      return recipientIds.flatMap((id) => session.contents.peopleById.get(id) ?? []);
    },
  };
}
