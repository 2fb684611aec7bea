import { isRefusal, Refusal, routes, type RequestOf, type Route, type SealedVault } from '@sealpost/contract';
import { openRecord, SealingError, sealRecord, type Key } from '@sealpost/sealing';
import * as z from 'zod';
import type { Api, CallOptions } from '../../http/api';
import { compare, movedOn, nextStamp, type Difference } from './compare';
import type { DeviceMemory, KnownRows } from './device-memory';
import { keyOf, versionsIn, type Kind } from './versions';

export class NeedsReview extends Error {
  override readonly name = 'NeedsReview';

  constructor() {
    super('Your vault has gone back to an earlier state. Review what differs first.');
  }
}

interface Verdict {
  differences: Difference[];
  /** Those of them that another device has proved to be deletions. */
  deleted: Difference[];
}

interface Write {
  params?: { id: string };
  body?: { fields?: { encRecord?: string }; encTrusted?: string };
}

const NONE: Difference[] = [];

const DELETES = new Map<Route, Kind>([
  [routes.deleteItem, 'item'],
  [routes.deletePerson, 'person'],
  [routes.deletePackage, 'package'],
]);

/** Holds a session's copy of the vault against what the device knows. */
export class RollbackWatch {
  readonly memory: DeviceMemory;
  private readonly masterKey: Key;
  /** The copy that the vault was unlocked from, which may be old, until the server has been heard. */
  private opening?: SealedVault;
  private confirmedKeys = new Set<string>();
  private last?: {
    sealedVault: SealedVault;
    rows: KnownRows;
    suspected: Difference[];
    confirmed: Difference[];
  };

  constructor(masterKey: Key, memory: DeviceMemory, opening: SealedVault) {
    this.masterKey = masterKey;
    this.memory = memory;
    this.opening = opening;
  }

  /**
   * A copy can be behind the memory for honest reasons: a reply came late, or another tab saved a change. So a
   * difference is only `suspected` until a fetch that began after the device knew better has shown it too.
   */
  differencesIn(sealedVault: SealedVault): { suspected: Difference[]; confirmed: Difference[] } {
    const { rows } = this.memory;
    if (this.last?.sealedVault === sealedVault && this.last.rows === rows) return this.last;
    const suspected = compare(this.masterKey, rows, versionsIn(sealedVault)).differences;
    const confirmed = suspected.filter(({ key }) => this.confirmedKeys.has(key));
    this.confirmedKeys = new Set(confirmed.map(({ key }) => key));
    this.last = { sealedVault, rows, suspected, confirmed: confirmed.length > 0 ? confirmed : NONE };
    return this.last;
  }

  learnFrom(sealedVault: SealedVault): void {
    const versions = versionsIn(sealedVault);
    const old = this.opening && versionsIn(this.opening);
    const { learned } = compare(this.masterKey, this.memory.rows, versions);
    this.memory.set(learned.filter(([key]) => !old || old.get(key) !== versions.get(key)));
  }

  /** Judges a fetched vault by what was known when it was asked for. */
  async judge(api: Api, fetched: SealedVault, knownBefore: KnownRows): Promise<Verdict> {
    const { differences } = compare(this.masterKey, knownBefore, versionsIn(fetched));
    const missing = differences.filter(({ change }) => change === 'missing');
    const { proofs } = missing.length > 0 ? await api.call(routes.listDeletionProofs, {}) : { proofs: [] };
    const proofsById = new Map(proofs.map(({ id, proof }) => [id, proof]));
    return { differences, deleted: missing.filter(({ id }) => this.provesDeletion(id, proofsById.get(id))) };
  }

  /** Call it in the same turn as the fetched vault is put to use. */
  settle({ differences, deleted }: Verdict): void {
    this.memory.set(deleted.map(({ key, accepted }) => [key, accepted]));
    this.confirmedKeys = new Set(differences.map(({ key }) => key));
    this.opening = this.last = undefined;
  }

  stampFor(kind: Kind, id: string, sealedVault: SealedVault) {
    const key = keyOf(kind, id);
    return nextStamp(this.masterKey, versionsIn(sealedVault).get(key), this.memory.rows.get(key));
  }

  /** Makes a call, and sees to it that the device comes to know what the call wrote or deleted. */
  async calling<R extends Route>(api: Api, route: R, request: RequestOf<R>, options?: CallOptions) {
    const { params, body } = request as Write;
    const deletedKind = DELETES.get(route);
    if (deletedKind && params) await this.leaveProof(api, params.id);
    const answer = await api.call(route, request, options);
    if (deletedKind && params) this.forget(keyOf(deletedKind, params.id));

    // The device learns from the answer, so an old record there would hide that the new one was dropped.
    const written = body?.fields?.encRecord ?? body?.encTrusted;
    if (written && !JSON.stringify(answer ?? null).includes(written)) {
      throw new Refusal('server_error', {}, 'The server did not keep this change. Please try again.');
    }
    return answer;
  }

  private async leaveProof(api: Api, id: string): Promise<void> {
    const body = { id, proof: sealRecord(this.masterKey, 'deletion', id, true) };
    await api.call(routes.addDeletionProof, { body }).catch((error: unknown) => {
      // Deleting is how room is made.
      if (!isRefusal(error, 'disk_full')) throw error;
    });
  }

  private forget(key: string): void {
    const known = this.memory.rows.get(key);
    if (known && !known.gone) this.memory.set([[key, movedOn(this.masterKey, known)]]);
  }

  private provesDeletion(id: string, proof = ''): boolean {
    try {
      return openRecord(this.masterKey, 'deletion', id, proof, z.literal(true));
    } catch (error) {
      if (error instanceof SealingError) return false;
      throw error;
    }
  }
}
