import * as z from 'zod';
import { deriveKey, type Key } from './keys';
import { openRecord, sealRecord } from './records';

/** By address, so that one link serves every event, and the link of an address that was replaced opens no later name. */
export const confirmerSecret = (masterKey: Key, address: string): Key =>
  deriveKey(masterKey, 'confirmer-secret', address);

/** Pairs of a condition's id and its event's name. */
const namesSchema = z.array(z.tuple([z.string(), z.string()]));
type EventNames = z.infer<typeof namesSchema>;

export const sealEventNames = (secret: Key, packageId: string, names: EventNames): string =>
  sealRecord(secret, 'event-names', packageId, names);

export const openEventNames = (secret: Key, packageId: string, sealed: string): EventNames =>
  openRecord(secret, 'event-names', packageId, sealed, namesSchema);
