import { snapshotSchema, type Snapshot } from '@sealpost/contract';
import { shelf } from './shelf';

const LISTS = ['items', 'people', 'packages'] as const;

/** The server's encrypted snapshot, kept as it came, so that the vault opens with no connection. */
export function vaultCache(accountId: string) {
  const rows = shelf('cache', accountId);
  return {
    save({ items, people, packages, ...head }: Snapshot) {
      const lists = { items, people, packages };
      const records = LISTS.flatMap((list) => lists[list].map((row) => [`${list}.${row.id}`, JSON.stringify(row)] as const));
      return rows.replace(new Map([['head', JSON.stringify(head)], ...records]));
    },

    /** Undefined if there is none, or it is damaged: the server has the original. */
    async load(): Promise<Snapshot | undefined> {
      try {
        const held = [...(await rows.read())];
        const under = (prefix: string): object[] => held.filter(([key]) => key.startsWith(prefix)).map(([, text]) => JSON.parse(text));
        return snapshotSchema.parse({ ...under('head')[0], ...Object.fromEntries(LISTS.map((list) => [list, under(list)])) });
      } catch {
        return undefined;
      }
    },

    clear: rows.clear,
  };
}
