// A proof never expires, and the vault may have kept old envelopes. So a courier that runs apart remembers how far
// each changed address has come, and mails nothing to an earlier one.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { digestOf } from '@sealpost/sealing';
import pLimit from 'p-limit';
import * as z from 'zod';
import { unlessMissing } from '../platform/disk';
import type { Destination } from './addresses';

export interface AddressMemory {
  /** False if mail has gone to a later address. With `isTentative`, this one is not remembered. */
  admits(subjectId: string, destination: Destination, options?: { isTentative: boolean }): Promise<boolean>;
}

const markSchema = z.object({ epoch: z.number(), counter: z.number(), digest: z.string() });

/** One small file for each person or deputy whose address a deputy has changed. It holds no address. */
export function memoryIn(folder: string): AddressMemory {
  const inTurn = pLimit(1);
  return {
    admits: (subjectId, { epoch, counter, address }, options) =>
      inTurn(async () => {
        const path = join(folder, subjectId.toLowerCase());
        const stored = await unlessMissing(readFile(path, 'utf8'));
        const last = stored === undefined ? undefined : markSchema.parse(JSON.parse(stored));
        const digest = digestOf(`${subjectId} ${address}`);
        const lead = last ? epoch - last.epoch || counter - last.counter : counter;
        if (lead < 0) return digest === last?.digest;
        if (lead > 0 && !options?.isTentative) {
          await mkdir(folder, { recursive: true, mode: 0o700 });
          await writeFile(`${path}.new`, JSON.stringify({ epoch, counter, digest }), { flush: true });
          await rename(`${path}.new`, path);
        }
        return true;
      }),
  };
}
