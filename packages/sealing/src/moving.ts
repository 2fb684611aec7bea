// A vault that moves gets a new master key and new ids, so that it collides with nothing and the old server can follow none of it.
import { idFrom, deriveKey, type Bytes, type Key } from './keys';

/** The same each time, so a move that was cut short finds what it had brought. */
export const movedId = (masterKey: Key, oldId: string): string =>
  idFrom(deriveKey(masterKey, 'moved-id', oldId).slice(0, 16));

/** A moved version is sealed under one salt however often it is begun, which is safe because its content cannot change. */
export const movedSalt = (itemKey: Key, versionId: string): Bytes =>
  deriveKey(itemKey, 'moved-salt', versionId);

/** All the slips of one person's sealed copies are derived from this. */
export const slipRoot = (masterKey: Key, personId: string): Key =>
  deriveKey(masterKey, 'slip-root', personId);
