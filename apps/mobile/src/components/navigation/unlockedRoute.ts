import * as routes from '@/components/routes';

/** A phone has every screen installed. */
export const unlockedRoute = (name: keyof typeof routes) => routes[name];
