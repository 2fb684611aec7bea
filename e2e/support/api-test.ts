import { test as base } from 'vitest';
import type { Owner } from './owner';
import { startWorld, type World } from './world';

export { describe, expect } from 'vitest';

/** vitest's `test`, with a server of its own as `world` and, if asked for, an `owner` on it. */
export const test = base.extend<{ world: World; owner: Owner }>({
  world: async ({ onTestFinished }, provide) => {
    const world = await startWorld();
    onTestFinished(() => world.close());
    await provide(world);
  },
  owner: async ({ world }, provide) => provide(await world.newOwner()),
});
