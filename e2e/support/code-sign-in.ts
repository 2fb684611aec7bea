import { createApi, requestSignInCode, signInWithCode } from '@sealpost/client';
import { nodePlatform } from './platform';
import type { World } from './world';

export const visitorOf = ({ url }: World) => createApi({ baseUrl: url });

/** Signs in by code. With `via`, the code is asked for at that second address. */
export async function enterByCode(world: World, email: string, via?: string) {
  const code = await world.codeAfter(via ?? email, () =>
    requestSignInCode(visitorOf(world), email, via ? 'second' : 'main'),
  );
  const session = await signInWithCode(visitorOf(world), { email, code });
  const api = createApi({ baseUrl: world.url, token: session.token });
  return { ...session, api, connection: { api, platform: nodePlatform } };
}
