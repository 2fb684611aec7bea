import {
  createApi,
  fetchSealedVault,
  signInWithPassword,
  unlockVault,
  type MemoryStore,
} from '@sealpost/client';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Owner } from './owner';
import { nodePlatform } from './platform';
import type { World } from './world';

/** One of the owner's devices. Each vault that it opens, as after a restart or in another tab, shares its storage. */
export function newDevice(owner: Owner) {
  const stored = new Map<string, string>();
  const memoryStore: MemoryStore = {
    read: async (prefix = '') => new Map([...stored].filter(([name]) => name.startsWith(prefix))),
    change: async (rows) => rows.forEach(([name, text]) => stored.set(name, text)),
  };

  /** Signs in and unlocks, from `cached` if it is given. Nothing is refreshed yet. */
  async function unlock({ url }: World, cached?: Parameters<typeof unlockVault>[1]) {
    const { token } = await signInWithPassword(createApi({ baseUrl: url }), owner.email, owner.password);
    const api = createApi({ baseUrl: url, token });
    const secret = { deviceKey: owner.vault.deviceKey() };
    return unlockVault(
      { api, platform: nodePlatform, memoryStore },
      cached ?? (await fetchSealedVault(api)),
      secret,
    );
  }

  async function open(world: World) {
    const vault = await unlock(world);
    await vault.refresh();
    return vault;
  }

  return { stored, unlock, open };
}

/** Copies a row of the database, and gives the function with which a dishonest server would put it back. */
export async function copyRow({ context: { db } }: World, table: PgTable & { id: PgColumn }, id: string) {
  const [row = {}] = await db.select().from(table).where(eq(table.id, id));
  return async (lies: object = {}) => {
    const values = { ...row, ...lies };
    await db.insert(table).values(values).onConflictDoUpdate({ target: table.id, set: values });
  };
}
