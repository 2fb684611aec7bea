import { snapshotSchema, type Snapshot } from '@sealpost/contract';
import { deviceStore } from './deviceStore';

const LISTS = ['items', 'people', 'packages'] as const;

/** What this device has seen of the vault. Unlike the cache it stays after a sign-out, which a server can bring about. */
export const vaultMemory = (accountId: string) => deviceStore('memory', accountId);

/** The server's encrypted snapshot, kept as it came, so that the vault opens with no connection. */
export function vaultCache(accountId: string) {
  const rows = deviceStore('cache', accountId);
  let saved: Snapshot | undefined;
  return {
    async save(snapshot: Snapshot) {
      const { server, user, verifications } = snapshot;
      const head: [string, string] = ['head', JSON.stringify({ server, user, verifications })];
      const recordsUnchanged = LISTS.every((list) => saved?.[list] === snapshot[list]);
      const records = () =>
        LISTS.flatMap((list) =>
          snapshot[list].map((row) => [`${list}.${row.id}`, JSON.stringify(row)] as const),
        );
      saved = undefined;
      await (recordsUnchanged ? rows.change([head]) : rows.replace(new Map([head, ...records()])));
      saved = snapshot;
    },

    /** Undefined if there is none, or it is damaged: the server has the original. */
    async load(): Promise<Snapshot | undefined> {
      try {
        const held = [...(await rows.read())];
        const under = (prefix: string): object[] =>
          held.filter(([key]) => key.startsWith(prefix)).map(([, text]) => JSON.parse(text));
        return snapshotSchema.parse({
          ...under('head')[0],
          ...Object.fromEntries(LISTS.map((list) => [list, under(list)])),
        });
      } catch {
        return undefined;
      }
    },

    clear: rows.clear,
  };
}
