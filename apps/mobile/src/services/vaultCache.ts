import { sealedVaultSchema, type SealedVault } from '@sealpost/contract';
import { deviceStore } from './deviceStore';

const LISTS = ['items', 'people', 'packages'] as const;

/** What this device has seen of the vault. Unlike the cache it stays after a sign-out, which a server can bring about. */
export const vaultMemory = (accountId: string) => deviceStore('memory', accountId);

/** The server's sealed vault, kept as it came, so that the vault opens with no connection. */
export function vaultCache(accountId: string) {
  const rows = deviceStore('cache', accountId);
  let saved: SealedVault | undefined;
  return {
    async save(sealedVault: SealedVault) {
      const { server, user, verifications } = sealedVault;
      const head: [string, string] = ['head', JSON.stringify({ server, user, verifications })];
      const recordsUnchanged = LISTS.every((list) => saved?.[list] === sealedVault[list]);
      const records = () =>
        LISTS.flatMap((list) =>
          sealedVault[list].map((row) => [`${list}.${row.id}`, JSON.stringify(row)] as const),
        );
      saved = undefined;
      await (recordsUnchanged ? rows.change([head]) : rows.replace(new Map([head, ...records()])));
      saved = sealedVault;
    },

    /** Undefined if there is none, or it is damaged: the server has the original. */
    async load(): Promise<SealedVault | undefined> {
      try {
        const held = [...(await rows.read())];
        const under = (prefix: string): object[] =>
          held.filter(([key]) => key.startsWith(prefix)).map(([, text]) => JSON.parse(text));
        return sealedVaultSchema.parse({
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
