import { emailSchema, routes, type Mailbox, type Plan, type User } from '@sealpost/contract';
import {
  createRecoveryKey,
  openWithPassphrase,
  showRecoveryWords,
  wrapUnderPassphrase,
} from '@sealpost/sealing';
import { trustedOf } from '../packages/courier-trust';
import { refusePassphraseAsPassword, refusePasswordAsPassphrase } from './secrets-apart';
import { storedKeysOf, type VaultSession } from '../vault/session';

export function accountActions(session: VaultSession) {
  const { platform, masterKey } = session;
  const { id } = session.sealedVault.user;

  async function keep(saving: Promise<User>) {
    const user = await saving;
    session.apply((sealedVault) => ({ ...sealedVault, user }));
  }

  /** Throws a SealingError for a wrong one. */
  async function checkPassphrase(passphrase: string) {
    await openWithPassphrase(platform, id, storedKeysOf(session.sealedVault), passphrase);
  }

  return {
    checkPassphrase,

    update: (
      body: Partial<Pick<User, 'displayName' | 'theme' | 'biometricEnabled'> & { timeZone: string }>,
    ) => keep(session.call(routes.updateAccount, { body })),

    setPlan: (plan: Plan) => keep(session.call(routes.setPlan, { body: { plan } })),

    /** Ends the other sessions. The caller has checked the old passphrase or the recovery words. */
    async setPassphrase(passphrase: string) {
      await refusePasswordAsPassphrase(session, passphrase);
      const body = await wrapUnderPassphrase(platform, id, masterKey, passphrase);
      await keep(session.call(routes.changePassphrase, { body }));
    },

    async recoveryWords(passphrase: string) {
      await checkPassphrase(passphrase);
      return showRecoveryWords(id, storedKeysOf(session.sealedVault), masterKey);
    },

    /** The old words work until `confirm`, which also ends the other sessions. The caller has checked the passphrase. */
    newRecoveryWords() {
      const { recoveryWords, wraps } = createRecoveryKey(id, masterKey);
      return {
        words: recoveryWords,
        confirm: () => keep(session.call(routes.replaceRecoveryKey, { body: wraps })),
      };
    },

    /** Ends the other sessions. The caller has checked the passphrase. */
    async setPassword(password: string) {
      await refusePassphraseAsPassword(platform, session.sealedVault.user, password);
      await session.call(routes.changePassword, { body: { password } });
    },

    requestAddressCode: (mailbox: Mailbox, email: string) =>
      session.call(routes.requestAddressCode, { body: { mailbox, email } }),

    /** Ends the other sessions if it replaces an address. */
    async setAddress(mailbox: Mailbox, typed: string, code: string) {
      const email = emailSchema.parse(typed);
      let encTrusted: string | undefined;
      if (mailbox === 'main') {
        // The record also holds the courier's key, which another device may have pinned meanwhile.
        await session.refresh();
        // An earlier try was stored, although its answer was lost.
        if (session.contents.account.email === email && trustedOf(session).email === email) return;
        encTrusted = session.sealOwnerRecord('trusted', id, { ...trustedOf(session), email });
      }
      await keep(session.call(routes.changeAddress, { body: { mailbox, email, code, encTrusted } }));
    },

    removeSecondAddress: () => keep(session.call(routes.removeSecondAddress, {})),

    async cancelDeathReports() {
      await session.call(routes.cancelDeathReports, {});
      await session.refresh();
    },

    async reviewDeathReports(reportIds: string[], { revoke = false } = {}) {
      await session.call(routes.reviewDeathReports, { body: { reportIds, revoke } });
      await session.refresh();
    },

    notices: async (after: number) => (await session.call(routes.listNotices, { query: { after } })).notices,

    remove: () => session.call(routes.deleteAccount, {}),
  };
}
