import { fetchSealedVault, unlockVault, type OpenVault, type VaultSecret } from '@sealpost/client';
import { routes } from '@sealpost/contract';
import { SealingError, type Platform } from '@sealpost/sealing';
import { biometrics } from '@/security/biometrics';
import { interruptedSetUp } from '@/services/interruptedSetUp';
import { storedAccount, type Account } from '@/services/storedAccount';
import { vaultCache, vaultMemory } from '@/services/vaultCache';
import { keepDeviceCopy, openDrafts } from './deviceCopy';
import {
  apiOf,
  currentAccount,
  onForget,
  prepareToEnter,
  signOut,
  updateAccount,
  useSession,
} from './session';

export const UNLOCK_TRIES = 5;

onForget((accountId) => interruptedSetUp(accountId).clear());

const isCurrent = ({ token }: Account) => useSession.getState().account?.token === token;

/** Unlock names the address before any record is opened, so the device keeps a copy of it. */
async function followAddress({ id, email }: Account['user']) {
  const { account } = useSession.getState();
  if (account?.user.id === id && account.user.email !== email) await updateAccount({ user: { id, email } });
}

/** Learns, before anything is typed, whether the session has ended or the vault's keys have changed. */
export async function checkSession() {
  const account = currentAccount();
  const user = await apiOf(account).call(routes.getAccount, {});
  const cache = vaultCache(user.id);
  const cached = await cache.load();
  if (!isCurrent(account) || useSession.getState().vault || !user.keys) return;
  if (!account.hasVault) await updateAccount({ hasVault: true });
  const { wrappedMasterKey, recoveryWrappedMasterKey } = cached?.user.keys ?? user.keys;
  if (
    cached &&
    (wrappedMasterKey !== user.keys.wrappedMasterKey ||
      recoveryWrappedMasterKey !== user.keys.recoveryWrappedMasterKey)
  )
    await cache.save({ ...cached, user });
}

export async function enterVault(vault: OpenVault, account: Account) {
  await prepareToEnter();
  const drafts = await openDrafts(vault);
  await storedAccount.setFailedUnlocks(0);
  // The session may have ended, or biometrics may have won, while the key was being worked out.
  if (!isCurrent(account) || useSession.getState().vault) return;
  keepDeviceCopy(vault, drafts);
  useSession.setState({ vault, signInNews: undefined });
  vault.subscribe(() => void followAddress(vault.sealedVault.user));
  if (!account.hasVault) await updateAccount({ hasVault: true });
  await interruptedSetUp(account.user.id).clear();
}

export const connectionOf = (account: Account, platform: Platform) => ({
  api: apiOf(account),
  platform,
  memoryStore: vaultMemory(account.user.id),
});

/** From the device's copy when there is one, so that no connection is needed. */
async function opener(account: Account, platform: Platform) {
  const connection = connectionOf(account, platform);
  const sealedVault = (await vaultCache(account.user.id).load()) ?? (await fetchSealedVault(connection.api));
  return (secret: VaultSecret) => unlockVault(connection, sealedVault, secret);
}

/** Gives the number of tries left after a wrong passphrase. With none left, the owner has been signed out. */
export async function unlockWithPassphrase(
  passphrase: string,
  platform: Platform,
): Promise<number | undefined> {
  const account = currentAccount();
  const open = await opener(account, platform);
  const failed = await storedAccount.failedUnlocks();
  if (failed < UNLOCK_TRIES) {
    // Counted beforehand, so that closing the app in the middle of a try does not give it back.
    await storedAccount.setFailedUnlocks(failed + 1);
    try {
      await enterVault(await open({ passphrase }), account);
      return undefined;
    } catch (failure) {
      if (!(failure instanceof SealingError && failure.fault === 'wrong-passphrase')) {
        await storedAccount.setFailedUnlocks(failed);
        throw failure;
      }
    }
  }
  const triesLeft = Math.max(0, UNLOCK_TRIES - failed - 1);
  if (triesLeft === 0) await signOut('failed-unlocks');
  return triesLeft;
}

export async function unlockWithBiometrics(platform: Platform) {
  const account = currentAccount();
  const recalled = await biometrics.recall();
  if (recalled === 'changed') await updateAccount({ biometrics: 'changed' });
  else if (recalled !== 'declined')
    await enterVault(await (await opener(account, platform))(recalled), account);
}

export async function resetPassphrase(recoveryWords: string, passphrase: string, platform: Platform) {
  const account = currentAccount();
  const vault = await (await opener(account, platform))({ recoveryWords });
  await vault.account.setPassphrase(passphrase);
  await enterVault(vault, account);
}

export async function setBiometricUnlock(vault: OpenVault, wanted: boolean) {
  if (!wanted) await biometrics.forget();
  else if (!(await biometrics.keep(vault.deviceKey()))) return;
  await updateAccount({ biometrics: wanted ? 'on' : 'off' });
  // The device's own setting is the one that counts, so this may fail quietly when offline.
  vault.account.update({ biometricEnabled: wanted }).catch(() => undefined);
}
