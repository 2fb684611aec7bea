import type { Settings } from '../settings';
import { readBackupKey } from './key';
import { openPlace, placeName } from './place';
import { sealedPlace } from './sealed-place';

/** Undefined where no place is set, or the first backup has yet to make the key. */
export async function openOffSite(settings: Settings) {
  const key = placeName(settings) && (await readBackupKey(settings));
  return key ? sealedPlace(await openPlace(settings), key) : undefined;
}
