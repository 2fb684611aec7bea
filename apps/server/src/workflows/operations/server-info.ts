import type { ServerInfo } from '@sealpost/contract';
import type { Context } from '../../platform/context';

export async function serverInfo({ clock, courier, settings }: Context): Promise<ServerInfo> {
  return {
    courierKey: await courier.publicKey(),
    now: clock.now().toISOString(),
    clockInDoubt: clock.doubt() !== undefined,
    mailboxUrl: settings.mailboxUrl ?? null,
    selfServePlans: settings.selfServePlans,
    publicUrl: settings.publicUrl,
    operator: settings.operator,
  };
}
