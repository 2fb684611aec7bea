import { routes, type Plan, type User } from '@sealpost/contract';
import { openWithPassphrase, showRecoveryWords, wrapUnderPassphrase } from '@sealpost/sealing';
import { storedKeysOf, type VaultSession } from './vault-session';

export function accountActions(session: VaultSession) {
  const { platform, masterKey } = session;
  const { id } = session.snapshot.user;

  async function keep(saving: Promise<User>) {
    const user = await saving;
    session.apply((snapshot) => ({ ...snapshot, user }));
  }

  /** Throws a SealingError for a wrong one. */
  async function checkPassphrase(passphrase: string) {
    await openWithPassphrase(platform, id, storedKeysOf(session.snapshot), passphrase);
  }

  return {
    checkPassphrase,

    update: (body: Partial<Pick<User, 'displayName' | 'theme' | 'biometricEnabled'>>) =>
      keep(session.call(routes.updateAccount, { body })),

    setPlan: (plan: Plan) => keep(session.call(routes.setPlan, { body: { plan } })),

    /** Ends the other sessions. The caller has checked the old passphrase or the recovery words. */
    async setPassphrase(passphrase: string) {
      const body = await wrapUnderPassphrase(platform, id, masterKey, passphrase);
      await keep(session.call(routes.changePassphrase, { body }));
    },

    async recoveryWords(passphrase: string) {
      await checkPassphrase(passphrase);
      return showRecoveryWords(id, storedKeysOf(session.snapshot), masterKey);
    },

    async cancelDeathReports() {
      await session.call(routes.cancelDeathReports, {});
      await session.refresh();
    },

    notices: async (after: number) => (await session.call(routes.listNotices, { query: { after } })).notices,

    remove: () => session.call(routes.deleteAccount, {}),
  };
}
