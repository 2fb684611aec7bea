import * as z from 'zod';
import { secrets } from '@/security/secrets';

const ACCOUNT = 'sealpost.account.v1';
const FAILED_UNLOCKS = 'sealpost.failed-unlocks';

const accountSchema = z.object({
  server: z.string(),
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string() }),
  hasVault: z.boolean(),
  /** `changed`: it was on until a fingerprint or face was added. */
  biometrics: z.enum(['off', 'on', 'changed']),
});

export type Account = z.infer<typeof accountSchema>;

/** Who is signed in on this device. */
export const storedAccount = {
  /** Null also when the keystore can no longer read it, which signing in again puts right. */
  async load(): Promise<Account | null> {
    try {
      return accountSchema.parse(JSON.parse((await secrets.read(ACCOUNT)) ?? ''));
    } catch {
      return null;
    }
  },
  save: (account: Account) => secrets.write(ACCOUNT, JSON.stringify(account)),
  async clear() {
    await secrets.remove(ACCOUNT);
    await secrets.remove(FAILED_UNLOCKS);
  },

  failedUnlocks: async () => Number(await secrets.read(FAILED_UNLOCKS)),
  setFailedUnlocks: (count: number) => secrets.write(FAILED_UNLOCKS, String(count)),
};
