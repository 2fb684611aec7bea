// What a move leaves for its review, on any device. It is part of the stored format.
import { openRecord, sealRecord } from '@sealpost/sealing';
import * as z from 'zod';
import type { VaultSession } from '../vault/session';

const PACKAGE_NOTES = [
  'was-paused',
  'not-as-sealed',
  'lost-items',
  'death-report',
  'event-held',
  'unsent',
] as const;
const PERSON_NOTES = ['address-moved', 'address-waiting', 'mail-stopped', 'deputy-moved'] as const;

const moveRecordSchema = z.object({
  copyId: z.string(),
  madeAt: z.string(),
  /** The rest is known once all has arrived. */
  deputies: z.array(z.object({ wardId: z.string(), personId: z.string() })).default([]),
  packageNotes: z.array(z.tuple([z.string(), z.enum(PACKAGE_NOTES)])).default([]),
  personNotes: z.array(z.tuple([z.string(), z.enum(PERSON_NOTES)])).default([]),
  lostTitles: z.array(z.string()).default([]),
});

export type MoveRecord = z.infer<typeof moveRecordSchema>;
export type PackageNote = (typeof PACKAGE_NOTES)[number];
export type PersonNote = (typeof PERSON_NOTES)[number];

export const sealMoveRecord = (
  { masterKey, sealedVault }: VaultSession,
  record: z.input<typeof moveRecordSchema>,
) => sealRecord(masterKey, 'move', sealedVault.user.id, record);

export function moveRecordOf({ masterKey, sealedVault: { user } }: VaultSession): MoveRecord | undefined {
  return user.move
    ? openRecord(masterKey, 'move', user.id, user.move.encRecord, moveRecordSchema)
    : undefined;
}
