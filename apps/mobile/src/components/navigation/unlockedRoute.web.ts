import { Unreachable } from '@sealpost/client';
import { createElement } from 'react';
import type * as screens from '@/components/routes';
import { beforeEntering } from '@/store/session';

let routes: typeof screens | undefined;

// The screens of an unlocked vault are fetched apart. No vault is entered without them, so none of them ever waits.
beforeEntering(async () => {
  routes ??= await import('@/components/routes').catch((cause: unknown) =>
    Promise.reject(new Unreachable(cause)),
  );
});

export const unlockedRoute = (name: keyof typeof screens) =>
  function UnlockedRoute() {
    return routes ? createElement(routes[name]) : null;
  };
