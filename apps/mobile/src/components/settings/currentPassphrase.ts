import { SealingError } from '@sealpost/sealing';
import * as z from 'zod';

export const currentPassphraseSchema = z.object({ current: z.string().min(1, 'Enter your passphrase.') });

export const blameCurrentPassphrase = (failure: Error) =>
  failure instanceof SealingError && failure.fault === 'wrong-passphrase' && 'current';
