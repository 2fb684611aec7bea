import { movedId, type Key } from '@sealpost/sealing';
import { CopyError } from '../copies/errors';
import type { VaultContents } from '../copies/format';
import type { Copy } from '../copies/reading/copy';
import { contentsReader } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { carriedStateSchema } from './state';

/** A whole-vault copy, and what its passphrase or recovery words opened. */
export interface OpenedCopy {
  copy: Copy;
  masterKey: Key;
  contents: VaultContents;
}

export type OldVault = ReturnType<typeof oldVaultIn>;

/** The vault in a copy, decrypted, with the ids that its rows get in this account. */
export function oldVaultIn(session: VaultSession, { copy, masterKey, contents: held }: OpenedCopy) {
  const { manifest } = copy;
  if (manifest.kind !== 'vault') throw new CopyError('wrong-kind');
  const { data: state, error } = carriedStateSchema.safeParse(held.state);
  if (!state) throw new CopyError('damaged', error);
  const { items, people, packages, verifications } = state;
  const contents = contentsReader(masterKey)({
    ...session.sealedVault,
    items,
    people,
    packages,
    verifications,
  });
  const newId = (oldId: string) => movedId(session.masterKey, oldId);
  const copied = new Set(held.items.map(({ id }) => id));
  return {
    copy,
    manifest,
    masterKey,
    state,
    contents,
    ownerName: held.ownerName,
    /** Those whose content the copy was made with, oldest first. */
    items: contents.items.filter(({ id }) => copied.has(id)).reverse(),
    newId,
    /** It follows the version, so that a later copy's edit of a letter never continues an earlier copy's upload. */
    newItemId: (oldId: string) => newId(contents.itemsById.get(oldId)?.versionId ?? oldId),
  };
}
