import { Unreachable } from '@sealpost/client';
import type * as routes from '@/components/routes';

export type Routes = typeof routes;

export const unlockedCode: { routes?: Routes } = {};

/** Fetches the screens of an unlocked vault, once. */
export async function fetchUnlockedCode(): Promise<void> {
  unlockedCode.routes ??= await import('@/components/routes').catch((cause: unknown) =>
    Promise.reject(new Unreachable(cause)),
  );
}
