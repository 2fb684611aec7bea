import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { courierFromKeyFile, courierKeyPath, createCourierKey } from '../courier/key-file';
import { memoryIn } from '../courier/memory';
import { courierSite } from '../courier/remote';
import { openingInThreads } from '../courier/threads';
import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { backUpKeysAdvice } from './keys';
import { explainListenFailure, stopOnSignal } from './lifetime';
import { openMail } from './parts';

export async function serveCourier(settings: Settings, { newKey = false }): Promise<void> {
  if (!settings.courierToken || !settings.smtp || !settings.hasPublicUrl) {
    throw new OperatorError(
      'The courier needs COURIER_TOKEN, SMTP_URL, and the vault’s address as PUBLIC_URL.',
    );
  }
  // The courier cannot see whether envelopes are waiting for an older key, so it makes one only when told to.
  if (!existsSync(courierKeyPath(settings))) {
    if (!newKey) {
      throw new OperatorError(
        `There is no key at ${courierKeyPath(settings)}. Put it there, or pass --new-key for a new vault.`,
      );
    }
    await createCourierKey(settings);
    console.error(`Made the courier’s key. ${backUpKeysAdvice(settings)}`);
  }
  const log = createLog(settings.logLevel);
  const courier = await courierFromKeyFile(openMail(settings), settings, {
    open: openingInThreads(),
    memory: memoryIn(join(settings.keysDir, 'moved')),
  });
  const site = await courierSite(courier, settings.courierToken, settings, log);
  const { port, host } = settings;
  const address = await site.listen({ port, host }).catch(explainListenFailure('PORT', port));
  stopOnSignal(() => site.close(), log);
  console.log(`\n  Sealpost courier  ${address}\n`);
}
