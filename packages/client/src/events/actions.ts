import { routes } from '@sealpost/contract';
import type { CheckInChoices } from '@sealpost/contract/check-ins';
import type { Package } from '../vault/contents';
import type { VaultSession } from '../vault/session';

export const eventActions = (session: VaultSession) => ({
  /** "It has not happened." The confirmers can say so again when it has. */
  async stop({ id: packageId }: Pick<Package, 'id'>, nodeId: string) {
    await session.call(routes.stopEvent, { body: { packageId, nodeId } });
    await session.refresh();
  },

  async setCheckIns(body: Partial<CheckInChoices>) {
    const checkIns = await session.call(routes.setCheckIns, { body });
    session.apply((sealedVault) => ({ ...sealedVault, user: { ...sealedVault.user, checkIns } }));
  },
});
