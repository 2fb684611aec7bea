// The server sees the password and must never see the passphrase, so neither may become the other.
// Both checks run on the device, against what the server already holds: it is sent nothing to compare.
import { normalisePassword, routes, type User } from '@sealpost/contract';
import {
  matchesHash,
  normalisePassphrase,
  openWithPassphrase,
  SealingError,
  type Platform,
} from '@sealpost/sealing';
import type { Api } from '../http/api';

export class SameSecret extends Error {
  override readonly name = 'SameSecret';
}

export async function refusePasswordAsPassphrase(
  { call, platform }: { call: Api['call']; platform: Platform },
  passphrase: string,
): Promise<void> {
  const { hash } = await call(routes.getPasswordHash, {});
  if (!hash) return;
  // A passphrase ignores more than a password does, such as the space that autocomplete appends.
  const plain = normalisePassphrase(passphrase);
  for (const spelling of new Set([normalisePassword(passphrase), plain, `${plain} `])) {
    if (await matchesHash(platform, spelling, hash)) {
      throw new SameSecret(
        'Choose something other than your password. The server sees your password, and must never see this.',
      );
    }
  }
}

export async function refusePassphraseAsPassword(
  platform: Platform,
  { id, keys }: Pick<User, 'id' | 'keys'>,
  password: string,
): Promise<void> {
  if (!keys) return;
  try {
    await openWithPassphrase(platform, id, keys, password);
  } catch (error) {
    if (error instanceof SealingError && error.fault === 'wrong-passphrase') return;
    throw error;
  }
  throw new SameSecret(
    'Choose something other than your vault’s passphrase. The server sees your password, and must never see that.',
  );
}
