import { createElement } from 'react';
import { type Routes, unlockedCode } from '@/services/unlockedCode.web';

/** No vault is entered before this code has come, so a screen never waits for it. */
export const unlockedRoute = (name: keyof Routes) =>
  function UnlockedRoute() {
    return unlockedCode.routes ? createElement(unlockedCode.routes[name]) : null;
  };
