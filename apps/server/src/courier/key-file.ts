import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFileOnce, unlessMissing } from '../platform/disk';
import { readBounces } from '../platform/mail/bounces';
import type { Mailer } from '../platform/mail/mailer';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { type CourierParts, localCourier, newCourierKeyFile } from './local-courier';

type Extras = Pick<CourierParts, 'open' | 'memory'>;

export const courierKeyPath = (settings: Settings) => join(settings.keysDir, 'courier.key');

export const createCourierKey = (settings: Settings) =>
  createFileOnce(courierKeyPath(settings), `${newCourierKeyFile()}\n`);

export const courierWithKey = (
  keyFile: string | null,
  mail: Mailer,
  settings: Settings,
  extras: Extras = {},
) =>
  localCourier({
    keyFile,
    mail,
    bounces: (after) => readBounces(settings, after),
    ...extras,
    // A server on a free port learns its address only once it is listening.
    get publicUrl() {
      return settings.publicUrl;
    },
  });

/** Without its key file the courier still answers, and holds every delivery. */
export async function courierFromKeyFile(mail: Mailer, settings: Settings, extras: Extras = {}) {
  const path = courierKeyPath(settings);
  const keyFile = await unlessMissing(readFile(path, 'utf8'));
  return courierWithKey(keyFile ?? null, mail, settings, extras).catch(() => {
    throw new OperatorError(`${path} is not a courier key. Put back the copy from your backup.`);
  });
}
