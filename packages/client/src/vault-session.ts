import { isRefusal, routes, type Snapshot, type StoredKeys } from '@sealpost/contract';
import { keyProof, sealRecord, type Key, type Platform } from '@sealpost/sealing';
import type { Api } from './api';
import { contentsReader, type Contents } from './contents';
import type { OwnerRecords } from './owner-records';
import { reusing, type Change } from './snapshot-changes';

export interface Connection {
  api: Api;
  platform: Platform;
}

export function storedKeysOf({ user }: Snapshot): StoredKeys {
  if (!user.keys) throw new Error('This account has no vault yet.');
  return user.keys;
}

/** The keys and the copy of the vault that all of an owner's actions share. */
export class VaultSession {
  readonly api: Api;
  readonly platform: Platform;
  readonly masterKey: Key;
  snapshot: Snapshot;

  private readonly read: (snapshot: Snapshot) => Contents;
  private readonly listeners = new Set<() => void>();
  private clockOffsetMs = 0;
  private lastRefresh: Promise<unknown> = Promise.resolve();
  private nextRefresh?: Promise<void>;
  /** As the server last had it, without this copy's changes since. */
  private lastFetched?: Snapshot & { tag: string };
  private changesDuringRefresh: Change[] | null = null;

  constructor({ api, platform }: Connection, masterKey: Key, snapshot: Snapshot) {
    this.api = api;
    this.platform = platform;
    this.masterKey = masterKey;
    this.snapshot = snapshot;
    this.read = contentsReader(masterKey);
  }

  get contents(): Contents {
    return this.read(this.snapshot);
  }

  /** The server's time, which is the one that sends. The device's clock may be wrong. */
  now = (): Date => new Date(Date.now() + this.clockOffsetMs);

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Every record that says what goes to whom is sealed here. */
  sealOwnerRecord<Kind extends keyof OwnerRecords>(
    kind: Kind,
    id: string,
    record: OwnerRecords[Kind],
  ): string {
    return sealRecord(this.masterKey, kind, id, record);
  }

  apply(change: Change): void {
    this.changesDuringRefresh?.push(change);
    this.snapshot = change(this.snapshot);
    this.listeners.forEach((listener) => listener());
  }

  /** All who ask while one is on its way share the one after it, so a slow line builds up no queue. */
  refresh = (): Promise<void> => {
    this.nextRefresh ??= this.lastRefresh.then(() => {
      this.nextRefresh = undefined;
      return this.fetchSnapshot();
    });
    this.lastRefresh = this.nextRefresh.catch(() => undefined);
    return this.nextRefresh;
  };

  private async fetchSnapshot(): Promise<void> {
    // The answer may predate a change made while it was on its way, so such changes are applied again.
    const changes: Change[] = (this.changesDuringRefresh = []);
    const known = this.lastFetched;
    const answer = await this.api
      .call(routes.sync, { query: { known: known?.tag } })
      .finally(() => (this.changesDuringRefresh = null));
    const { items, people, packages } = answer.tag === known?.tag ? known : answer;
    const fresh = reusing(this.snapshot, { ...answer, items, people, packages });
    this.lastFetched = { ...fresh, tag: answer.tag };
    this.clockOffsetMs = Date.parse(fresh.server.now) - Date.now();
    this.apply((old) =>
      reusing(
        old,
        changes.reduce((snapshot, change) => change(snapshot), fresh),
      ),
    );
  }

  /** Proves the master key when the server asks, and catches up when this copy turns out to be behind. */
  call: Api['call'] = async (route, request, options) => {
    const send = () => this.api.call(route, request, options);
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
