import { createApi, signOut as endServerSession, Unreachable, type OpenVault } from '@sealpost/client';
import { isRefusal, type Session } from '@sealpost/contract';
import { create } from 'zustand';
import { biometrics } from '@/security/biometrics';
import { storedAccount, type Account } from '@/services/storedAccount';
import { vaultCache } from '@/services/vaultCache';
import { useAppearance } from './appearance';
import { useConnection } from './connection';
import { otherTabs } from './otherTabs';
import { dismissPrompts } from './prompts';
import { IDLE_TIMEOUT_MS, serverAddress } from './server';

export type SignOutReason = 'ended' | 'failed-unlocks' | 'deleted' | 'deleted-elsewhere';

/** What became of a password that was typed with a code, for an account that already existed. */
export interface SignInNews {
  meantToSignUp: boolean;
  password: 'replaced' | 'was-passphrase';
}

interface SessionState {
  /** Whether the stored account has been read. */
  ready: boolean;
  account: Account | null;
  vault: OpenVault | null;
  /** Why Welcome is showing, if the owner did not just sign out. */
  signedOutBecause?: SignOutReason;
  /** Where the owner was when the vault locked. */
  returnTo?: string;
  /** Shown from sign-in to unlock. */
  signInNews?: SignInNews;
}

export const useSession = create<SessionState>(() => ({ ready: false, account: null, vault: null }));

export function stageOf({ account, vault }: SessionState) {
  if (!account) return 'signed-out';
  if (vault) return 'unlocked';
  return account.hasVault ? 'locked' : 'new';
}

const lockListeners = new Set<() => unknown>();
const forgetListeners = new Set<(accountId: string) => unknown>();

const preparations: (() => Promise<void>)[] = [];

/** Must succeed before a vault is entered. It is first tried when the app is shown, so it may run again. */
export const beforeEntering = (prepare: () => Promise<void>) => void preparations.push(prepare);

export const prepareToEnter = () => Promise.all(preparations.map((prepare) => prepare()));

/** Runs at every lock and sign-out, to wipe whatever was decrypted. */
export function onLock(listener: () => unknown) {
  lockListeners.add(listener);
  return () => void lockListeners.delete(listener);
}

/** Runs when an account is deleted. A mere sign-out keeps its sealed drafts and queued uploads. */
export function onForget(listener: (accountId: string) => unknown) {
  forgetListeners.add(listener);
  return () => void forgetListeners.delete(listener);
}

export function currentAccount(): Account {
  const { account } = useSession.getState();
  if (!account) throw new Error('Please sign in again.');
  return account;
}

export const apiOf = ({ server, token }: Pick<Account, 'server' | 'token'>) =>
  createApi({
    baseUrl: server,
    token,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    onOutcome(failure) {
      if (useSession.getState().account?.token !== token) return;
      useConnection.setState({ online: !(failure instanceof Unreachable) });
      if (isRefusal(failure, 'signed_out'))
        void signOut(failure.details.accountErased ? 'deleted-elsewhere' : 'ended');
    },
  });

export async function restoreSession() {
  useSession.setState({ account: await storedAccount.load(), ready: true });
}

export async function startSession({ token, user }: Session, signInNews?: SignInNews) {
  const account: Account = {
    server: serverAddress(),
    token,
    user: { id: user.id, email: user.email },
    hasVault: user.keys !== null,
    biometrics: 'off',
  };
  await storedAccount.save(account);
  if (account.hasVault) useAppearance.setState({ theme: user.theme });
  useConnection.setState({ online: true });
  useSession.setState({ account, signInNews, signedOutBecause: undefined });
}

export async function updateAccount(change: Partial<Pick<Account, 'user' | 'hasVault' | 'biometrics'>>) {
  const account = { ...currentAccount(), ...change };
  useSession.setState({ account });
  await storedAccount.save(account);
}

export function lock() {
  dismissPrompts();
  useSession.setState({ vault: null });
  // One listener's failure must not leave another's plaintext behind.
  return Promise.allSettled([...lockListeners].map(async (listener) => listener()));
}

/** For an owner who asks for the lock, and means every tab of this browser. */
export function lockEveryTab() {
  otherTabs.tell({ kind: 'locked' });
  return lock();
}

otherTabs.listen((news) => {
  const isThisSession = news.kind === 'signed-out' && news.token === useSession.getState().account?.token;
  void (isThisSession ? signOut(news.reason) : lock());
});

export async function signOut(reason?: SignOutReason) {
  const { account } = useSession.getState();
  if (!account) return;
  otherTabs.tell({ kind: 'signed-out', token: account.token, reason });
  useSession.setState({
    account: null,
    signedOutBecause: reason,
    returnTo: undefined,
    signInNews: undefined,
  });
  const deleted = reason === 'deleted' || reason === 'deleted-elsewhere';
  // Without a connection the server's session simply lapses: its token is gone from here either way.
  if (reason !== 'ended' && !deleted) endServerSession(apiOf(account)).catch(() => undefined);
  await Promise.all([
    lock(),
    storedAccount.clear(),
    biometrics.forget(),
    vaultCache(account.user.id).clear(),
  ]);
  if (deleted) await Promise.all([...forgetListeners].map((listener) => listener(account.user.id)));
}
