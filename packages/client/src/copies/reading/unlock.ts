import {
  keyFromText,
  openRecord,
  openWithPassphrase,
  openWithRecoveryWords,
  parseSlip,
  SealingError,
  sendKey,
  type Key,
  type Platform,
} from '@sealpost/sealing';
import { CopyError } from '../errors';
import { sendSchema, vaultContentsSchema, type CopiedItem, type SendRecord } from '../format';
import type { Copy } from './copy';

export type CopySecret = { passphrase: string } | { recoveryWords: string };

type KeyedItem = CopiedItem & { itemKey: Key; createdAt: string };

export async function openVaultCopy(platform: Platform, { manifest }: Copy, secret: CopySecret) {
  if (manifest.kind !== 'vault') throw new CopyError('wrong-kind');
  const { id, accountId, keys, encContents } = manifest;
  const masterKey =
    'passphrase' in secret
      ? await openWithPassphrase(platform, accountId, keys, secret.passphrase)
      : openWithRecoveryWords(accountId, keys, secret.recoveryWords);
  return { masterKey, contents: openRecord(masterKey, 'vault-copy', id, encContents, vaultContentsSchema) };
}

function trySend(key: Key, copyId: string, encSend: string): SendRecord[] {
  try {
    return [openRecord(key, 'send', copyId, encSend, sendSchema)];
  } catch (error) {
    if (error instanceof SealingError) return [];
    throw error;
  }
}

/** The one send that a slip's words open. */
export function openSend(
  { manifest }: Copy,
  words: string,
): Omit<SendRecord, 'items'> & { items: KeyedItem[] } {
  const key = sendKey(parseSlip(words), manifest.id);
  if (manifest.kind !== 'sealed') throw new CopyError('wrong-slip');
  const [send] = manifest.encSends.flatMap((encSend) => trySend(key, manifest.id, encSend));
  if (!send) throw new CopyError('wrong-slip');
  const rows = new Map(manifest.items.map((row) => [row.id, row]));
  const items = send.items.map(({ id, key, createdAt }) => {
    const row = rows.get(id);
    if (!row) throw new CopyError('damaged');
    return { ...row, createdAt, itemKey: keyFromText(key) };
  });
  return { ...send, items };
}
