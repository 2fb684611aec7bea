import type { intake as onPhone } from './intake';

/** A browser reads the originals where they are, and loses sight of them when the page closes. */
export const intake: typeof onPhone = {
  hasCopy: () => false,
  wipeCopy() {},
  async remember() {},
  async forget() {},
  interrupted: async () => [],
};
