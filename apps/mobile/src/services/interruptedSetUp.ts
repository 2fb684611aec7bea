import { vaultKeysSchema } from '@sealpost/contract';
import type { StoredKeys } from '@sealpost/sealing';
import { deviceStore } from './deviceStore';

const keysSchema = vaultKeysSchema.omit({ encTrusted: true });

/**
 * The keys of a vault whose recovery words have been shown but not yet confirmed, locked by its passphrase.
 * With them a reload, or a phone that ends the app while the words are being copied, shows the same words again.
 */
export function interruptedSetUp(accountId: string) {
  const rows = deviceStore('set-up', accountId);
  return {
    save: (keys: StoredKeys) => rows.change([['keys', JSON.stringify(keys)]]),
    async load(): Promise<StoredKeys | undefined> {
      return keysSchema.safeParse(JSON.parse((await rows.read()).get('keys') ?? 'null')).data;
    },
    clear: rows.clear,
  };
}
