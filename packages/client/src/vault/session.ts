import {
  isRefusal,
  Refusal,
  routes,
  type Route,
  type SealedVault,
  type StoredKeys,
} from '@sealpost/contract';
import { keyProof, sealRecord, type Key, type Platform } from '@sealpost/sealing';
import type { Api } from '../http/api';
import { contentsReader, type Contents } from './contents';
import type { OwnerRecords } from './owner-records';
import { DeviceMemory, type MemoryStore } from './rollback/device-memory';
import { NeedsReview, RollbackWatch } from './rollback/watch';
import { caughtUp, reusing, type Change } from './changes';

export interface Connection {
  api: Api;
  platform: Platform;
  /** Where the device keeps what it has seen of this account's vault. Without it, that lasts until the vault locks. */
  memoryStore?: MemoryStore;
}

/** Calls that need no sealing, yet set going what was sealed or begin a reseal. */
const SENDING = new Set<Route>([
  routes.activatePackage,
  routes.resumePackage,
  routes.approvePackage,
  routes.sendPackageToday,
  routes.listSnapshots,
]);

export function storedKeysOf({ user }: SealedVault): StoredKeys {
  if (!user.keys) throw new Error('This account has no vault yet.');
  return user.keys;
}

/** The keys and the copy of the vault that all of an owner's actions share. */
export class VaultSession {
  readonly api: Api;
  readonly platform: Platform;
  readonly masterKey: Key;
  readonly watch: RollbackWatch;
  sealedVault: SealedVault;

  private readonly read: (sealedVault: SealedVault) => Contents;
  private readonly listeners = new Set<() => void>();
  private clockOffsetMs = 0;
  private lastRefresh: Promise<unknown> = Promise.resolve();
  private nextRefresh?: Promise<void>;
  /** As the server last had it, without this copy's changes since. */
  private lastFetched?: SealedVault & { tag: string };
  private changesDuringRefresh: Change[] | null = null;

  constructor({ api, platform, memoryStore }: Connection, masterKey: Key, sealedVault: SealedVault) {
    this.api = api;
    this.platform = platform;
    this.masterKey = masterKey;
    this.sealedVault = sealedVault;
    this.read = contentsReader(masterKey);
    this.watch = new RollbackWatch(masterKey, new DeviceMemory(masterKey, memoryStore), sealedVault);
  }

  get contents(): Contents {
    return this.read(this.sealedVault);
  }

  /** The server's time, which is the one that sends. The device's clock may be wrong. */
  now = (): Date => new Date(Date.now() + this.clockOffsetMs);

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Throws unless this copy is at least as recent as all that the device has seen. */
  requireNoRollback(): void {
    const { suspected, confirmed } = this.watch.differencesIn(this.sealedVault);
    if (confirmed.length > 0) throw new NeedsReview();
    if (suspected.length === 0) return;
    this.refresh().catch(() => undefined);
    throw new Refusal('stale');
  }

  /** Every record that says what goes to whom is sealed here, with a stamp that puts it after the earlier ones. */
  sealOwnerRecord<Kind extends keyof OwnerRecords>(
    kind: Kind,
    id: string,
    record: OwnerRecords[Kind],
  ): string {
    this.requireNoRollback();
    const stamp = this.watch.stampFor(kind, id, this.sealedVault);
    return sealRecord(this.masterKey, kind, id, { ...record, stamp });
  }

  apply(change: Change): void {
    const changed = change(this.sealedVault);
    this.watch.learnFrom(changed);
    this.changesDuringRefresh?.push(change);
    this.sealedVault = changed;
    this.listeners.forEach((listener) => listener());
    const { suspected, confirmed } = this.watch.differencesIn(changed);
    if (suspected.length > confirmed.length) this.refresh().catch(() => undefined);
  }

  /** All who ask while one is on its way share the one after it, so a slow line builds up no queue. */
  refresh = (): Promise<void> => {
    this.nextRefresh ??= this.lastRefresh.then(() => {
      this.nextRefresh = undefined;
      return this.fetchSealedVault();
    });
    this.lastRefresh = this.nextRefresh.catch(() => undefined);
    return this.nextRefresh;
  };

  private async fetchSealedVault(): Promise<void> {
    await this.watch.memory.load();
    const knownBefore = this.watch.memory.rows;
    // The answer may predate a change made while it was on its way, so such changes are applied again.
    const changes: Change[] = (this.changesDuringRefresh = []);
    try {
      const known = this.lastFetched;
      const { gone, ...answer } = await this.api.call(routes.sync, {
        query: { known: known?.tag, partial: 'true' },
      });
      this.clockOffsetMs = answer.server.clockInDoubt ? 0 : Date.parse(answer.server.now) - Date.now();
      // The whole of it is judged, so a server gains nothing by what it leaves out.
      const fresh = reusing(this.sealedVault, known && gone ? caughtUp(known, answer, gone) : answer);
      const verdict = await this.watch.judge(this.api, fresh, knownBefore);
      this.lastFetched = { ...fresh, tag: answer.tag };
      this.changesDuringRefresh = null;
      this.watch.settle(verdict);
      this.apply((old) =>
        reusing(
          old,
          changes.reduce((sealedVault, change) => change(sealedVault), fresh),
        ),
      );
    } finally {
      this.changesDuringRefresh = null;
    }
  }

  /** Proves the master key when the server asks, and catches up when this copy turns out to be behind. */
  call: Api['call'] = async (route, request, options) => {
    if (SENDING.has(route)) this.requireNoRollback();
    const send = () => this.watch.calling(this.api, route, request, options);
    try {
      return await send().catch(async (error: unknown) => {
        if (!isRefusal(error, 'locked')) throw error;
        await this.api.call(routes.proveKey, { body: { keyProof: keyProof(this.masterKey) } });
        return send();
      });
    } catch (error) {
      if (isRefusal(error, 'stale', 'wrong_state', 'not_found', 'not_ready', 'courier_changed')) {
        await this.refresh().catch(() => undefined);
      }
      throw error;
    }
  };
}
