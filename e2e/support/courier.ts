import { courierWithKey } from '@sealpost/server/courier/key-file';
import type { World } from './world';

/** As if the server had been restarted with this key file, or with none. */
export async function giveCourier({ context }: World, keyFile: string | null) {
  context.courier = await courierWithKey(keyFile, context.mail, context.settings);
}
