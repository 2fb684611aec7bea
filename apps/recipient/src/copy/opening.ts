import {
  itemOpener,
  openSend,
  openVaultCopy,
  type Copy,
  type CopySecret,
  type OpenedItem,
  type VaultContents,
} from '@sealpost/client/copies';
import { nobleAes, nobleArgon2id, unwrapKey, webCryptoAes, type Platform } from '@sealpost/sealing';
import type { Cover } from '../reading/Arrangement';

export interface Opened extends Cover {
  items: OpenedItem[];
  /** What there is to keep besides the items. */
  words: { title: string; text: string };
  leftOut: VaultContents['leftOut'];
}

const platform: Platform = {
  // Some phones open a file under an address for which browsers withhold WebCrypto.
  aes: 'subtle' in crypto ? webCryptoAes : nobleAes,
  argon2id: (password, salt, params) => nobleArgon2id(password, salt, params),
};

export async function openWithSecret(copy: Copy, secret: CopySecret): Promise<Opened> {
  const { masterKey, contents } = await openVaultCopy(platform, copy, secret);
  const open = itemOpener(platform.aes, copy);
  return {
    title: 'Everything in the vault',
    from: contents.ownerName || 'its owner',
    note: '',
    items: contents.items.map((item) =>
      open(item, () => unwrapKey(masterKey, 'item-key', item.id, item.wrappedItemKey)),
    ),
    words: { title: 'People and packages', text: contents.overview },
    leftOut: contents.leftOut,
  };
}

export function openWithSlip(copy: Copy, words: string): Opened {
  const { packageName, senderName, note, items, leftOut } = openSend(copy, words);
  const open = itemOpener(platform.aes, copy);
  return {
    title: packageName,
    from: senderName,
    note,
    items: items.map((item) => open(item, () => item.itemKey)),
    words: { title: `A note from ${senderName}`, text: note },
    leftOut,
  };
}
